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

function readPreferences(storage) {
  return storage.getItem(STORAGE_NAME).then(
    json => ({ ...DEFAULT_PREFERENCES, ...JSON.parse(json) }),
    // The stored choice is unknown, so the lock fails closed.
    () => ({ ...DEFAULT_PREFERENCES, isBiometricLockEnabled: true }),
  );
}

/**
 * Holds this device's settings, which are undefined while `isLoading`.
 * It runs crash reporting only while `isDiagnosticsEnabled` is on.
 */
export function PreferencesProvider({ children }) {
  const { storage, diagnostics } = useServices();
  const [preferences, setPreferences] = useState(null);
  const isDiagnosticsEnabled = preferences?.isDiagnosticsEnabled;

  useEffect(() => {
    // A reset during the read takes precedence over the stored values.
    readPreferences(storage).then(storedPreferences =>
      setPreferences(current => current ?? storedPreferences),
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
      isLoading: preferences === null,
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

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
