import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/use-haptics';
import { createThemedStyles, heights, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { formatInteger } from './number-format';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (heights.touchTarget - CHIP_HEIGHT) / 2;
const LABEL_COLORS = {
  unselected: 'textPrimary',
  selected: 'onPrimary',
  removable: 'primary',
  disabled: 'textSecondary',
};

function getChipState({ selected, disabled, isRemovable }) {
  if (disabled) return 'disabled';
  if (isRemovable) return 'removable';
  return selected ? 'selected' : 'unselected';
}

/** A pill that filters a list. With `onRemove` it shows a cross, and a press removes it. */
export function FilterChip({
  label,
  count,
  icon,
  selected = false,
  disabled = false,
  onPress,
  onRemove,
}) {
  const styles = useStyles();
  const haptics = useHaptics();
  const isRemovable = Boolean(onRemove);
  const chipState = getChipState({ selected, disabled, isRemovable });
  const color = LABEL_COLORS[chipState];
  const description = count == null ? label : `${label}, ${count}`;

  function handlePress() {
    haptics.playSelection();
    (onRemove ?? onPress)?.();
  }

  return (
    <PressableScale
      aria-label={isRemovable ? `Remove ${label}` : description}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={handlePress}
      style={[styles.chip, styles[chipState]]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text
        variant="bodySmall"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count != null && (
        <Text
          variant="bodySmall"
          weight="semibold"
          color={selected ? color : 'textSecondary'}
        >
          {formatInteger(count)}
        </Text>
      )}
      {isRemovable && <Icon icon={X} size={15} color={color} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      maxWidth: '100%',
      minHeight: CHIP_HEIGHT,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.transparent,
      borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
    unselected: { borderColor: colors.border, backgroundColor: colors.surface },
    selected: { backgroundColor: colors.primary },
    removable: { backgroundColor: colors.primarySubtle },
    disabled: { backgroundColor: colors.surfaceMuted },
  }),
);
