import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { createThemedStyles, heights, spacing } from '../../theme';
import { FieldError } from '../ui/Field';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

const CONTROL_WIDTH = 132;

/**
 * The layout of one value under review: a label that shows the value on the page
 * when pressed, its `status`, and a control. `isWide` puts the control underneath.
 */
export function ReviewRow({
  label,
  detail,
  status,
  error,
  isSelected,
  isWide = false,
  onSelect,
  children,
}) {
  const styles = useStyles();
  const isStacked = useIsLargeText() || isWide;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <PressableScale
          aria-selected={isSelected}
          accessibilityHint="Shows this value on the page"
          hitSlop={spacing.md}
          onPress={onSelect}
          style={[styles.texts, !isStacked && styles.inlineTexts]}
        >
          <Text weight="semibold" numberOfLines={isSelected ? undefined : 2}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
          {status}
        </PressableScale>
        <View style={!isStacked && styles.inlineControl}>{children}</View>
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      gap: 6,
      paddingLeft: spacing.card,
      paddingRight: 10,
      paddingVertical: 7,
    },
    selected: { backgroundColor: colors.primarySubtle },
    inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    stacked: { gap: 6, paddingVertical: spacing.xs },
    texts: { justifyContent: 'center', gap: 1 },
    inlineTexts: { flex: 1, minHeight: heights.touchTarget },
    inlineControl: { width: CONTROL_WIDTH },
  }),
);
