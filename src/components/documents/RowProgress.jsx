import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A progress bar with a short `text` beside it, in place of a row's subtitle. */
export function RowProgress({ text, ...barProps }) {
  return (
    <View style={styles.row}>
      <Text
        variant="bodySmall"
        color="textSecondary"
        tabular
        style={styles.text}
      >
        {text}
      </Text>
      <ProgressBar {...barProps} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { minWidth: 30 },
  bar: { flex: 1 },
});
