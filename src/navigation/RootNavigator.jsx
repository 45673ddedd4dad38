import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createElement } from 'react';
import { ToastHost } from '../components/ui/ToastHost';
import { useSession } from '../contexts/session-context';
import { SheetProvider } from '../contexts/sheet-context';
import { usePlan } from '../hooks/use-plan';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';

// A flow that a signed-in user's launch does not reach is loaded on first use.
const FLOW_LOADERS = {
  launch: () => LaunchScreen,
  signIn: () => require('./SignInNavigator').SignInNavigator,
  displayName: () =>
    require('../screens/auth/DisplayNameScreen').DisplayNameScreen,
  planGate: () => require('./PlanGateNavigator').PlanGateNavigator,
  app: () => AppNavigator,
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

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer key={flowName} theme={navigationTheme}>
        <SheetProvider>{createElement(FLOW_LOADERS[flowName]())}</SheetProvider>
      </NavigationContainer>
      <ToastHost />
    </>
  );
}
