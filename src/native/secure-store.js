import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// iOS can wake the app for a finished upload while the phone is locked. The item never moves to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain or the Android Keystore. */
export const secureStore = {
  getItem: name => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  removeItem: name => deleteItemAsync(name, OPTIONS),
};
