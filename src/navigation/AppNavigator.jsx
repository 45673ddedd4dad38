import { LenderPoliciesScreen } from '../screens/admin/LenderPoliciesScreen';
import { PolicyFormScreen } from '../screens/admin/PolicyFormScreen';
import { AboutAiScreen } from '../screens/main/AboutAiScreen';
import { ApplicantFormScreen } from '../screens/main/ApplicantFormScreen';
import { DataHandlingScreen } from '../screens/main/DataHandlingScreen';
import { UploadScreen } from '../screens/main/UploadScreen';
import { ApplicantTabs } from './ApplicantTabs';
import { HomeTabs } from './HomeTabs';
import { FORM_OPTIONS, SCREEN_OPTIONS, Stack } from './stack';

/** Every screen of a signed-in user with an active plan. */
export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="ApplicantDetail" component={ApplicantTabs} />
      <Stack.Screen name="LenderPolicies" component={LenderPoliciesScreen} />
      <Stack.Screen name="DataHandling" component={DataHandlingScreen} />
      <Stack.Screen name="AboutAi" component={AboutAiScreen} />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="ApplicantForm" component={ApplicantFormScreen} />
        <Stack.Screen name="PolicyForm" component={PolicyFormScreen} />
        <Stack.Screen name="Upload" component={UploadScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
