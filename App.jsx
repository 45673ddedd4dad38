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
import { SessionProvider } from './src/contexts/session-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeProvider } from './src/theme';

function AppContent() {
  const { diagnostics, screenPrivacy, splashScreen } = useServices();

  useEffect(() => {
    splashScreen.hide();
    screenPrivacy.enable();
    return () => {
      screenPrivacy.disable();
    };
  }, [screenPrivacy, splashScreen]);

  return (
    <ErrorBoundary onError={diagnostics.reportError}>
      <SessionProvider>
        <AppLock>
          <AccountErrorGate>
            <RootNavigator />
          </AccountErrorGate>
        </AppLock>
      </SessionProvider>
    </ErrorBoundary>
  );
}

function ThemedApp() {
  const { appearance } = usePreferences();
  return (
    <ThemeProvider appearance={appearance}>
      <AppContent />
    </ThemeProvider>
  );
}

/** The whole app. Its entry point supplies the backend and the device's features as `services`. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <NetworkProvider>
              <PreferencesProvider>
                <ThemedApp />
              </PreferencesProvider>
            </NetworkProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
