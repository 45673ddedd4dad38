import Animated, { css } from 'react-native-reanimated';
import { durationsMs, radii, useTheme } from '../../theme';

/** A pulsing placeholder for content that is loading. */
export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.control,
  style,
}) {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        animations.pulse,
        { width, height, borderRadius: radius },
        { backgroundColor: colors.border },
        style,
      ]}
    />
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
    animationDuration: durationsMs.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
