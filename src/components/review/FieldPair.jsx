import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { spacing } from '../../theme';

/** Puts two fields side by side, or one above the other at large text sizes. */
export function FieldPair({ children }) {
  const isLargeText = useIsLargeText();
  const [first, second] = children;
  if (isLargeText) return children;
  return (
    <View style={styles.pair}>
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
