import Animated, { css } from 'react-native-reanimated';
import { durationsMs } from '../../theme';

/** A view that fades in when it mounts. Change its `key` to replay the fade. */
export function FadeInView({ style, ...viewProps }) {
  return <Animated.View style={[animations.fadeIn, style]} {...viewProps} />;
}

const animations = css.create({
  fadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: durationsMs.message,
  },
});
