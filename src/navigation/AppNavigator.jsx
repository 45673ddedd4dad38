import { HomeTabs } from './HomeTabs';
import { FORM_OPTIONS, SCREEN_OPTIONS, Stack } from './stack';

/** Every screen of a signed-in user with an active plan. `getComponent` keeps a screen's modules out of the launch. */
export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="ApplicantDetail"
        getComponent={() => require('./ApplicantTabs').ApplicantTabs}
      />
      <Stack.Screen
        name="DocumentReview"
        getComponent={() =>
          require('../screens/main/DocumentReviewScreen').DocumentReviewScreen
        }
      />
      <Stack.Screen
        name="PageViewer"
        getComponent={() =>
          require('../screens/main/PageViewerScreen').PageViewerScreen
        }
      />
      <Stack.Screen
        name="Comparison"
        getComponent={() =>
          require('../screens/main/ComparisonScreen').ComparisonScreen
        }
      />
      <Stack.Screen
        name="ReportPreview"
        getComponent={() =>
          require('../screens/main/ReportPreviewScreen').ReportPreviewScreen
        }
      />
      <Stack.Screen
        name="AuditTrail"
        getComponent={() =>
          require('../screens/main/AuditTrailScreen').AuditTrailScreen
        }
      />
      <Stack.Screen
        name="PdfViewer"
        getComponent={() =>
          require('../screens/main/PdfViewerScreen').PdfViewerScreen
        }
      />
      <Stack.Screen
        name="LenderPack"
        getComponent={() =>
          require('../screens/main/LenderPackScreen').LenderPackScreen
        }
      />
      <Stack.Screen
        name="LenderPolicies"
        getComponent={() =>
          require('../screens/admin/LenderPoliciesScreen').LenderPoliciesScreen
        }
      />
      <Stack.Screen
        name="DataHandling"
        getComponent={() =>
          require('../screens/main/DataHandlingScreen').DataHandlingScreen
        }
      />
      <Stack.Screen
        name="AboutAi"
        getComponent={() =>
          require('../screens/main/AboutAiScreen').AboutAiScreen
        }
      />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen
          name="ApplicantForm"
          getComponent={() =>
            require('../screens/main/ApplicantFormScreen').ApplicantFormScreen
          }
        />
        <Stack.Screen
          name="PolicyForm"
          getComponent={() =>
            require('../screens/admin/PolicyFormScreen').PolicyFormScreen
          }
        />
        <Stack.Screen
          name="Upload"
          getComponent={() =>
            require('../screens/main/UploadScreen').UploadScreen
          }
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
