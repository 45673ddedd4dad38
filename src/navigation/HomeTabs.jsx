import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { TabBar } from '../components/layout/TabBar';
import { useSession } from '../contexts/session-context';
import { ApplicantsScreen } from '../screens/main/ApplicantsScreen';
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
          getComponent={() => require('../screens/admin/TeamScreen').TeamScreen}
          options={{ icon: Users }}
        />
      )}
      <Tab.Screen
        name="Settings"
        getComponent={() =>
          require('../screens/main/SettingsScreen').SettingsScreen
        }
        options={{ icon: Settings }}
      />
    </Tab.Navigator>
  );
}
