import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A progress bar with a short `text` beside it, in place of a row's subtitle. */
export function RowProgress({ text, ...barProps }) {
  return (
    <View style={styles.row}>
      <ProgressBar {...barProps} style={styles.bar} />
      <Text variant="bodySmall" color="textSecondary" tabular>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
