import { Text } from '../ui/Text';

/** The direction and percentage of a `change` from `compareItems`. */
export function PercentChange({
  change: { differenceCents, percentText, isHighlighted },
}) {
  return (
    <Text
      variant="bodySmall"
      weight={isHighlighted ? 'semibold' : 'regular'}
      color={isHighlighted ? 'warning' : 'textSecondary'}
      tabular
      numberOfLines={1}
    >
      {differenceCents > 0 ? '↑' : '↓'} {percentText ?? 'New'}
    </Text>
  );
}

/** The Difference cell of a pair: the percentage above the amount. */
export function Difference({ change, formatAmount }) {
  if (!change || change.differenceCents === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {change ? 'Same' : '—'}
      </Text>
    );
  }
  return (
    <>
      <PercentChange change={change} />
      <Text
        variant="caption"
        color={change.isHighlighted ? 'warning' : 'textSecondary'}
        tabular
        numberOfLines={1}
      >
        {formatAmount(change.differenceCents, { isSigned: true })}
      </Text>
    </>
  );
}
