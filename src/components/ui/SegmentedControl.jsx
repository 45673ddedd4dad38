import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useHaptics } from '../../hooks/use-haptics';
import {
  createThemedStyles,
  durationsMs,
  heights,
  radii,
  spacing,
} from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TRACK_PADDING = 3;

// Two or three segments look equal unless a label needs more; four are sized by their labels.
const MIN_WIDTHS_BY_COUNT = { 2: '49%', 3: '28%' };

/**
 * Picks one of `options` (`{ value, label, icon }`). `label` names the group
 * for screen readers only. Segments wrap when their labels don't fit.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled = false,
  style,
}) {
  const styles = useStyles();
  const haptics = useHaptics();
  const [layouts, setLayouts] = useState({});
  const selectedIndex = options.findIndex(option => option.value === value);

  function selectOption(option) {
    if (option.value === value) return;
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {layouts[selectedIndex] && (
        <Indicator layout={layouts[selectedIndex]} disabled={disabled} />
      )}
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected && !disabled ? 'primary' : 'textSecondary';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            disabled={disabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => selectOption(option)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(current => ({ ...current, [index]: layout }))
            }
            style={[
              styles.segment,
              { minWidth: MIN_WIDTHS_BY_COUNT[options.length] },
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={15} color={color} />}
            <Text variant="bodySmall" weight="semibold" color={color}>
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

function Indicator({ layout, disabled }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.indicator,
        disabled && styles.disabledIndicator,
        {
          left: layout.x,
          top: layout.y,
          width: layout.width,
          height: layout.height,
          transitionProperty: ['left', 'top', 'width'],
          transitionDuration: isMotionReduced ? 0 : durationsMs.indicator,
        },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: TRACK_PADDING,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: heights.touchTarget - 2 * TRACK_PADDING,
      padding: spacing.xs,
    },
    indicator: {
      position: 'absolute',
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: radii.control - TRACK_PADDING,
      backgroundColor: colors.surface,
    },
    disabledIndicator: { borderColor: colors.borderStrong },
  }),
);
