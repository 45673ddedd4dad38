import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, heights, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** A value that opens its editor. Without `onPress` it is plain text, for a read-only file. */
export function ValueButton({
  label,
  text,
  placeholder,
  hasChevron = false,
  isStruckOut = false,
  align = 'right',
  onPress,
}) {
  const styles = useStyles();
  const valueText = (
    <Text
      weight={text ? 'semibold' : 'regular'}
      color={text && !isStruckOut ? 'textPrimary' : 'textSecondary'}
      align={align}
      tabular
      style={[styles.text, isStruckOut && styles.struckOut]}
    >
      {text || placeholder}
    </Text>
  );
  if (!onPress) return <View style={styles.readOnly}>{valueText}</View>;

  return (
    <PressableScale
      aria-label={`Edit ${label}`}
      aria-valuetext={text || placeholder}
      onPress={onPress}
      style={styles.button}
    >
      {valueText}
      {hasChevron && (
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      minHeight: heights.touchTarget,
      paddingHorizontal: 10,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    readOnly: { flexDirection: 'row', paddingRight: spacing.xs },
    text: { flex: 1 },
    struckOut: { textDecorationLine: 'line-through' },
  }),
);
