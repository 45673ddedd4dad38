import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  // On Android, `selectionAsync` drives the vibrator directly instead of the system's touch feedback.
  playSelection: Platform.select({
    ios: () => selectionAsync(),
    android: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  }),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
};
