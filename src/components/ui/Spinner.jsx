import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { Icon } from './Icon';

/** Shows work in progress. Give it a `label` unless text beside it says the same. */
export function Spinner({ size = 20, color = 'primary', label }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible={Boolean(label)}
      role={label ? 'progressbar' : undefined}
      aria-label={label}
      style={[
        { width: size, height: size },
        animations.repeat,
        isMotionReduced ? animations.pulse : animations.rotate,
      ]}
    >
      <Icon icon={LoaderCircle} size={size} color={color} strokeWidth={2.25} />
    </Animated.View>
  );
}

const animations = css.create({
  repeat: {
    animationDuration: durationsMs.pulse,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
  rotate: {
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    },
  },
  pulse: { animationName: { '50%': { opacity: 0.4 } } },
});
