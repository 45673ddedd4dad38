import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

/** Puts a label above any control, and its `error` or else its `hint` below. */
export function Field({
  label,
  labelDetail,
  isOptional = false,
  hint,
  error,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="bodySmall" weight="semibold">
            {label}
            {isOptional && <Text color="textSecondary"> (optional)</Text>}
          </Text>
          {labelDetail ? (
            <Text variant="bodySmall" color="textSecondary">
              {labelDetail}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }) {
  // iOS ignores `aria-live`.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <FadeInView accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={15} color="danger" style={styles.icon} />
      <Text
        variant="bodySmall"
        weight="semibold"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  error: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1.5 },
  message: { flex: 1 },
});
