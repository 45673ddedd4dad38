import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { PercentChange } from './Difference';

/** A comparison with one block per figure, for when its columns do not fit side by side. */
export function StackedComparison({
  comparison: { items, rows },
  hasTitles,
  describeRow,
  formatAmount,
}) {
  const styles = useStyles();
  return (
    <ListCard>
      {rows.map(row => (
        <View
          key={row.key}
          accessible
          aria-label={describeRow(row)}
          style={styles.figure}
        >
          <Text weight="semibold" style={styles.label}>
            {row.label}
          </Text>
          {items.map((item, index) => {
            const change = row.changes[index];
            return (
              <View
                key={item.id}
                style={[
                  styles.entry,
                  change?.isHighlighted && styles.highlighted,
                ]}
              >
                <Text
                  variant="bodySmall"
                  color="textSecondary"
                  style={styles.itemLabel}
                >
                  {hasTitles
                    ? `${item.title}, ${item.columnLabel}`
                    : item.columnLabel}
                </Text>
                <View style={styles.amounts}>
                  <Text variant="bodySmall" weight="semibold" tabular>
                    {row.values[index] === null
                      ? '—'
                      : formatAmount(row.values[index])}
                  </Text>
                  {change && change.differenceCents !== 0 && (
                    <PercentChange change={change} />
                  )}
                </View>
              </View>
            );
          })}
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    figure: { gap: 2, paddingHorizontal: 6, paddingVertical: 10 },
    label: { paddingHorizontal: spacing.sm },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: spacing.sm,
    },
    highlighted: { backgroundColor: colors.warningSubtle },
    itemLabel: { flex: 1 },
    amounts: { alignItems: 'flex-end' },
  }),
);
