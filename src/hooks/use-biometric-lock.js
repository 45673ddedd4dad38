import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../contexts/preferences-context';
import { useServices } from '../contexts/services-context';

/** Returns the state of the biometric lock setting. Changing it takes a successful check, so it cannot lock the user out. */
export function useBiometricLock() {
  const { appState, biometrics } = useServices();
  const { isBiometricLockEnabled, setPreference } = usePreferences();
  const { data: isEnrolled = false, refetch } = useQuery({
    queryKey: ['biometricEnrollment'],
    queryFn: () => biometrics.isEnrolled(),
    staleTime: 0,
  });

  // The user enrols in the system's settings, while this screen stays mounted.
  useEffect(
    () =>
      appState.subscribe(state => {
        if (state === 'active') {
          refetch();
        }
      }),
    [appState, refetch],
  );

  return {
    isAvailable: isEnrolled || isBiometricLockEnabled,
    isEnabled: isBiometricLockEnabled,
    async setEnabled(isEnabled) {
      if (await biometrics.authenticate()) {
        setPreference('isBiometricLockEnabled', isEnabled);
      }
    },
  };
}
