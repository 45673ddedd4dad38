import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ToastHost } from '../components/ui/ToastHost';
import { useSession } from '../contexts/session-context';
import { SheetProvider } from '../contexts/sheet-context';
import { usePlan } from '../hooks/use-plan';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';
import { PlanGateNavigator } from './PlanGateNavigator';
import { SignInNavigator } from './SignInNavigator';

const FLOWS = {
  launch: LaunchScreen,
  signIn: SignInNavigator,
  displayName: DisplayNameScreen,
  planGate: PlanGateNavigator,
  app: AppNavigator,
};

function getFlowName({ status, user }, plan) {
  if (status === 'loading') return 'launch';
  if (status === 'signedOut') return 'signIn';
  if (!user.displayName) return 'displayName';
  if (plan.isLoading) return 'launch';
  return plan.planStatus === 'active' ? 'app' : 'planGate';
}

/** Shows the flow that the session and the plan allow. Each flow starts with an empty history. */
export function RootNavigator() {
  const { navigationTheme, isDark } = useTheme();
  const flowName = getFlowName(useSession(), usePlan());
  const Flow = FLOWS[flowName];

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer key={flowName} theme={navigationTheme}>
        <SheetProvider>
          <Flow />
        </SheetProvider>
      </NavigationContainer>
      <ToastHost />
    </>
  );
}
