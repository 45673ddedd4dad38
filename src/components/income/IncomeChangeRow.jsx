import { formatDollars } from '../../../functions/domain/money';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

/** The assessed income before and after a change that is not yet saved. */
export function IncomeChangeRow({ fromCents, toCents }) {
  return (
    <ValueRow
      label="Assessed income"
      value={
        <Text color="textSecondary" tabular>
          {fromCents !== toCents && `${formatDollars(fromCents)} → `}
          <Text weight="semibold" tabular>
            {formatDollars(toCents)}
          </Text>
        </Text>
      }
    />
  );
}
