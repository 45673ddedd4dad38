import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useHaptics } from '../../hooks/use-haptics';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A card row that toggles a checkbox wherever it is pressed. */
export function CheckboxField({
  label,
  description,
  checked,
  onChange,
  isInvalid = false,
  disabled = false,
}) {
  const styles = useStyles();
  const haptics = useHaptics();

  function handlePress() {
    haptics.playSelection();
    onChange(!checked);
  }

  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={handlePress}
    >
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            isInvalid && styles.invalidBox,
            checked && styles.checkedBox,
            disabled && styles.disabledBox,
          ]}
        >
          {checked && (
            <Icon icon={Check} size={16} color="onPrimary" strokeWidth={3} />
          )}
        </View>
        <View style={styles.texts}>
          <Text weight="semibold">{label}</Text>
          {description ? (
            <Text variant="bodySmall" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
      </View>
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, padding: spacing.card },
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.borderStrong,
      borderRadius: 7,
    },
    invalidBox: { borderColor: colors.danger },
    checkedBox: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    disabledBox: { opacity: 0.5 },
    texts: { flex: 1, gap: 2, paddingTop: 2 },
  }),
);
