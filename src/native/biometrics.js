import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

// What iOS and Android report, in that order, for a phone with no screen lock.
const NO_SCREEN_LOCK_ERRORS = ['passcode_not_set', 'not_enrolled'];

export const biometrics = {
  isEnrolled: () => isEnrolledAsync(),

  /** Resolves to true when the phone's owner passes the face, fingerprint or passcode check. */
  async authenticate() {
    const { success, error } = await authenticateAsync({
      promptMessage: 'Unlock Attesta',
    });
    if (NO_SCREEN_LOCK_ERRORS.includes(error)) {
      // Only the owner can remove the screen lock, and no check can pass after that.
      return (await getEnrolledLevelAsync()) === SecurityLevel.NONE;
    }
    return success;
  },
};
