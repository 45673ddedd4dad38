import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileCheck from 'lucide-react-native/icons/file-check';
import Files from 'lucide-react-native/icons/files';
import { ApplicantFallback } from '../components/applicants/ApplicantFallback';
import { ApplicantHeader } from '../components/applicants/ApplicantHeader';
import { Screen } from '../components/layout/Screen';
import { TabBar } from '../components/layout/TabBar';
import { useApplicant } from '../hooks/use-applicant';
import { useEditAccess } from '../hooks/use-edit-access';
import { useIncomeComponents } from '../hooks/use-income-components';
import { DocumentsScreen } from '../screens/main/DocumentsScreen';
import { IncomeScreen } from '../screens/main/IncomeScreen';
import { ReportsScreen } from '../screens/main/ReportsScreen';
import { SCREEN_OPTIONS } from './stack';

const Tab = createBottomTabNavigator();

/** Applicant detail: one header above the Documents, Income and Reports tabs. */
export function ApplicantTabs({ navigation, route }) {
  const params = { applicantId: route.params.applicantId };
  const query = useApplicant(params.applicantId);
  const { canUpload } = useEditAccess(query.data);
  // This keeps the cached components in step with the cached total, whichever tab is open.
  useIncomeComponents(params.applicantId);
  if (!query.data) return <ApplicantFallback query={query} />;

  const action = canUpload
    ? { label: 'Upload', onPress: () => navigation.navigate('Upload', params) }
    : null;

  return (
    <Screen
      header={<ApplicantHeader applicant={query.data} />}
      scrollable={false}
    >
      <Tab.Navigator
        backBehavior="none"
        screenOptions={SCREEN_OPTIONS}
        tabBar={props => <TabBar {...props} action={action} />}
      >
        <Tab.Screen
          name="Documents"
          component={DocumentsScreen}
          initialParams={params}
          options={{ icon: Files }}
        />
        <Tab.Screen
          name="Income"
          component={IncomeScreen}
          initialParams={params}
          options={{ icon: ChartColumn }}
        />
        <Tab.Screen
          name="Reports"
          component={ReportsScreen}
          initialParams={params}
          options={{ icon: FileCheck }}
        />
      </Tab.Navigator>
    </Screen>
  );
}
