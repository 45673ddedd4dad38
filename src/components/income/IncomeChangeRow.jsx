import { formatDollars } from '../../../functions/domain/money';
import { ValueChangeRow } from '../ui/ValueChangeRow';

/** The assessed income before and after a change that is not yet saved. */
export function IncomeChangeRow({ fromCents, toCents }) {
  return (
    <ValueChangeRow
      label="Assessed income"
      fromText={formatDollars(fromCents)}
      toText={formatDollars(toCents)}
    />
  );
}
