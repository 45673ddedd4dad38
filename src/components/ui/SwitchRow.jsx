import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useHaptics } from '../../hooks/use-haptics';
import { createThemedStyles, durationsMs, radii } from '../../theme';
import { ListRow } from './ListRow';

/** A ListRow that acts as one switch, for touch and for screen readers. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled = false,
}) {
  const haptics = useHaptics();

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      size="compact"
      title={title}
      subtitle={subtitle}
      icon={icon}
      disabled={disabled}
      onPress={handlePress}
      trailing={<SwitchIndicator isOn={value} disabled={disabled} />}
    />
  );
}

// React Native's own Switch still has the Material 2 shape on Android.
function SwitchIndicator({ isOn, disabled }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const transition = {
    transitionProperty: ['backgroundColor', 'marginLeft'],
    transitionDuration: isMotionReduced ? 0 : durationsMs.indicator,
  };
  return (
    <Animated.View
      style={[
        styles.track,
        isOn && styles.trackOn,
        disabled && styles.disabled,
        transition,
      ]}
    >
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, transition]}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.borderStrong,
    },
    trackOn: { backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
    thumb: {
      width: 24,
      height: 24,
      marginLeft: 0,
      borderRadius: radii.pill,
      backgroundColor: colors.paper,
    },
    thumbOn: { marginLeft: 20, backgroundColor: colors.onPrimary },
  }),
);
