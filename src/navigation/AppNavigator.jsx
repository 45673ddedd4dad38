import { LenderPoliciesScreen } from '../screens/admin/LenderPoliciesScreen';
import { PolicyFormScreen } from '../screens/admin/PolicyFormScreen';
import { AboutAiScreen } from '../screens/main/AboutAiScreen';
import { ApplicantFormScreen } from '../screens/main/ApplicantFormScreen';
import { AuditTrailScreen } from '../screens/main/AuditTrailScreen';
import { ComparisonScreen } from '../screens/main/ComparisonScreen';
import { DataHandlingScreen } from '../screens/main/DataHandlingScreen';
import { DocumentReviewScreen } from '../screens/main/DocumentReviewScreen';
import { LenderPackScreen } from '../screens/main/LenderPackScreen';
import { PageViewerScreen } from '../screens/main/PageViewerScreen';
import { PdfViewerScreen } from '../screens/main/PdfViewerScreen';
import { ReportPreviewScreen } from '../screens/main/ReportPreviewScreen';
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
      <Stack.Screen name="DocumentReview" component={DocumentReviewScreen} />
      <Stack.Screen name="PageViewer" component={PageViewerScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="AuditTrail" component={AuditTrailScreen} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      <Stack.Screen name="LenderPack" component={LenderPackScreen} />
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
