import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useServices } from './services-context';

const STORAGE_NAME = 'preferences';
const DEFAULT_PREFERENCES = {
  appearance: 'system',
  isDiagnosticsEnabled: false,
  isBiometricLockEnabled: false,
};

const PreferencesContext = createContext(null);

/** Holds this device's settings, and runs crash reporting only while `isDiagnosticsEnabled` is on. */
export function PreferencesProvider({ children }) {
  const { storage, diagnostics } = useServices();
  const [preferences, setPreferences] = useState(null);
  const isDiagnosticsEnabled = preferences?.isDiagnosticsEnabled;

  useEffect(() => {
    storage.getItem(STORAGE_NAME).then(
      json => setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json) }),
      // The stored choice is unknown, so the lock fails closed.
      () =>
        setPreferences({
          ...DEFAULT_PREFERENCES,
          isBiometricLockEnabled: true,
        }),
    );
  }, [storage]);

  useEffect(() => {
    if (!isDiagnosticsEnabled) {
      return undefined;
    }
    diagnostics.start();
    return () => {
      diagnostics.stop();
    };
  }, [diagnostics, isDiagnosticsEnabled]);

  const resetPreferences = useCallback(() => {
    setPreferences(DEFAULT_PREFERENCES);
    storage.removeItem(STORAGE_NAME).catch(diagnostics.reportError);
  }, [storage, diagnostics]);

  const value = useMemo(
    () => ({
      ...preferences,
      resetPreferences,
      setPreference(name, preferenceValue) {
        const nextPreferences = { ...preferences, [name]: preferenceValue };
        setPreferences(nextPreferences);
        // A control must not show a setting that was not stored.
        storage
          .setItem(STORAGE_NAME, JSON.stringify(nextPreferences))
          .catch(() => setPreferences(preferences));
      },
    }),
    [preferences, resetPreferences, storage],
  );

  return (
    preferences && (
      <PreferencesContext value={value}>{children}</PreferencesContext>
    )
  );
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
