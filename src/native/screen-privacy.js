import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. Android does this with FLAG_SECURE, which also blocks screenshots. */
export const screenPrivacy = Platform.select({
  ios: {
    enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => disableAppSwitcherProtectionAsync(),
  },
  android: {
    enable: () => preventScreenCaptureAsync(),
    disable: () => allowScreenCaptureAsync(),
  },
});
