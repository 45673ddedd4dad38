import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks and dims while pressed; with Reduce Motion it only dims. */
export function PressableScale({ style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        {
          opacity: isPressed ? 0.8 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durationsMs.press,
        },
        style,
      ]}
      {...pressableProps}
    />
  );
}
