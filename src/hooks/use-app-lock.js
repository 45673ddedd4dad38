import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePreferences } from '../contexts/preferences-context';
import { useServices } from '../contexts/services-context';
import { useSession } from '../contexts/session-context';

/** On Android the camera, pickers and share sheet put the app in the background, which should not lock it. */
const GRACE_PERIOD_MS = 60_000;

/**
 * Locks at launch and after GRACE_PERIOD_MS in the background, when the setting is on.
 * The app is covered as soon as it leaves the screen, so no frame shows before the check.
 */
export function useAppLock() {
  const { appState, biometrics } = useServices();
  const { isBiometricLockEnabled } = usePreferences();
  const [isCheckRequired, setIsCheckRequired] = useState(
    isBiometricLockEnabled,
  );
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundedAtMs = useRef(null);
  // The end of a session turns the setting off, even while the app is locked.
  if (isCheckRequired && !isBiometricLockEnabled) {
    setIsCheckRequired(false);
  }

  const unlock = useCallback(
    () =>
      biometrics
        .authenticate()
        .then(isOwner =>
          setIsCheckRequired(isRequired => isRequired && !isOwner),
        ),
    [biometrics],
  );

  useEffect(() => {
    return appState.subscribe(state => {
      if (state === 'background') {
        backgroundedAtMs.current ??= Date.now();
        setIsInBackground(true);
      } else if (state === 'active' && backgroundedAtMs.current !== null) {
        // The absolute value also locks when the clock was set back.
        if (
          Math.abs(Date.now() - backgroundedAtMs.current) > GRACE_PERIOD_MS &&
          isBiometricLockEnabled
        ) {
          setIsCheckRequired(true);
        }
        backgroundedAtMs.current = null;
        setIsInBackground(false);
      }
    });
  }, [appState, isBiometricLockEnabled]);

  const isSignedIn = useSession().status === 'signedIn';
  useEffect(() => {
    if (isCheckRequired && isSignedIn) {
      Keyboard.dismiss();
      unlock();
    }
  }, [isCheckRequired, isSignedIn, unlock]);

  return {
    isLocked: isBiometricLockEnabled && (isCheckRequired || isInBackground),
    unlock,
  };
}
