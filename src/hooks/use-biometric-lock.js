import { useQuery } from '@tanstack/react-query';
import { usePreferences } from '../contexts/preferences-context';
import { useServices } from '../contexts/services-context';

/** Returns the state of the biometric lock setting. Changing it takes a successful check, so it cannot lock the user out. */
export function useBiometricLock() {
  const { biometrics } = useServices();
  const { isBiometricLockEnabled, setPreference } = usePreferences();
  const { data: isEnrolled = false } = useQuery({
    queryKey: ['biometricEnrollment'],
    queryFn: () => biometrics.isEnrolled(),
    staleTime: 0,
  });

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
