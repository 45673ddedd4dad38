import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { TabBar } from '../components/layout/TabBar';
import { useSession } from '../contexts/session-context';
import { TeamScreen } from '../screens/admin/TeamScreen';
import { ApplicantsScreen } from '../screens/main/ApplicantsScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { SCREEN_OPTIONS } from './stack';

const Tab = createBottomTabNavigator();

export function HomeTabs({ navigation }) {
  const { isAdmin } = useSession();
  const action = {
    label: 'New applicant',
    onPress: () => navigation.navigate('ApplicantForm'),
  };

  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} action={action} />}
    >
      <Tab.Screen
        name="Applicants"
        component={ApplicantsScreen}
        options={{ icon: FolderOpen }}
      />
      {isAdmin && (
        <Tab.Screen
          name="Team"
          component={TeamScreen}
          options={{ icon: Users }}
        />
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ icon: Settings }}
      />
    </Tab.Navigator>
  );
}
