import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountErrorGate } from './src/components/device/AccountErrorGate';
import { AppLock } from './src/components/device/AppLock';
import { ErrorBoundary } from './src/components/device/ErrorBoundary';
import { NetworkProvider } from './src/contexts/network-context';
import {
  PreferencesProvider,
  usePreferences,
} from './src/contexts/preferences-context';
import { ServicesProvider, useServices } from './src/contexts/services-context';
import {
  SessionProvider,
  useSessionWatcher,
} from './src/contexts/session-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeProvider, useThemeFonts } from './src/theme';

function AppContent({ session }) {
  const { diagnostics, screenPrivacy, splashScreen } = useServices();
  const { appearance } = usePreferences();

  useEffect(() => {
    splashScreen.hide();
    screenPrivacy.enable();
    return () => {
      screenPrivacy.disable();
    };
  }, [screenPrivacy, splashScreen]);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary onError={diagnostics.reportError}>
        <SessionProvider session={session}>
          <AppLock>
            <AccountErrorGate>
              <RootNavigator />
            </AccountErrorGate>
          </AppLock>
        </SessionProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** Starts every load in its first render, so that the fonts, preferences, session and safe area do not wait for each other. */
function AppLoader() {
  const fonts = useThemeFonts();
  const preferences = usePreferences();
  const session = useSessionWatcher();
  const isLoading = fonts.isLoading || preferences.isLoading;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {!isLoading && <AppContent session={session} />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The whole app. Its entry point supplies the backend and the device's features as `services`. */
export function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <NetworkProvider>
        <PreferencesProvider>
          <AppLoader />
        </PreferencesProvider>
      </NetworkProvider>
    </ServicesProvider>
  );
}
