import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, Android's back button calls `onBack` and does not navigate. */
export function useAndroidBack(onBack) {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  // BackHandler calls the latest subscriber first, so subscribe only on mount.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
