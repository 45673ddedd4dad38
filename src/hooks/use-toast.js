import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useHaptics } from './use-haptics';

/**
 * Returns `showToast({ tone, title, message })`, which also plays the tone's
 * haptic and announces the text to screen readers.
 */
export function useToast() {
  const haptics = useHaptics();
  return useCallback(
    ({ tone = 'success', title, message }) => {
      if (tone === 'success') haptics.playSuccess();
      if (tone === 'danger') haptics.playError();
      AccessibilityInfo.announceForAccessibility(
        message ? `${title}. ${message}` : title,
      );
      Toast.show({
        type: 'countdown',
        props: { tone, title, message, shownAt: Date.now() },
      });
    },
    [haptics],
  );
}
