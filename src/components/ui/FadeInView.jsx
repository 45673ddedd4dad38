import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';

const FADE_TIMING = {
  duration: durationsMs.message,
  reduceMotion: ReduceMotion.Never,
};

/**
 * A view that fades in when it mounts. It uses no CSS animation, whose end
 * event would bubble into a closing sheet's exit animation in a browser.
 */
export function FadeInView({ style, ...viewProps }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, FADE_TIMING));
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
