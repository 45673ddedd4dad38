import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../theme';
import { Text } from './Text';

/** A ListCard row with a label and its `value`, which is text or an element. */
export function ValueRow({ label, value, style }) {
  return (
    <View accessible style={[styles.row, style]}>
      <Text color="textSecondary">{label}</Text>
      {isValidElement(value) ? value : <Text weight="semibold">{value}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
    minHeight: heights.input,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
});
