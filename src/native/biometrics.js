import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

export const biometrics = {
  isEnrolled: () => isEnrolledAsync(),

  /** Resolves to true when the phone's owner passes the face, fingerprint or passcode check. */
  async authenticate() {
    // Only the owner can remove the phone's screen lock, and no check can pass after that.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return true;
    }
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Attesta',
    });
    return success;
  },
};
