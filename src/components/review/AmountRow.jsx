import { formatDate } from '../../../functions/domain/dates';
import { FREQUENCY_LABELS } from '../../../functions/domain/documents';
import { formatCents } from '../../../functions/domain/money';
import { getLineCategoryLabel } from '../../../functions/domain/review';
import { ReviewRow } from './ReviewRow';
import { ValueButton } from './ValueButton';
import { ValueStatus } from './ValueStatus';

function describeLine(line) {
  const hasRate = line.hours !== null && line.rateCents !== null;
  return [
    getLineCategoryLabel(line),
    hasRate && `${line.hours} × ${formatCents(line.rateCents)}`,
    FREQUENCY_LABELS[line.frequency],
    line.isPreTax && 'Before tax',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A line or transaction of the document. Its amount opens the editor when `onEdit` is given. */
export function AmountRow({ item, isSelected, onSelect, onEdit }) {
  const { target, value: row } = item;
  const label =
    (target === 'line' ? row.label : row.description) || 'No description';
  return (
    <ReviewRow
      label={label}
      detail={target === 'line' ? describeLine(row) : formatDate(row.date)}
      status={<ValueStatus item={item} />}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <ValueButton
        label={label}
        text={formatCents(row.amountCents, {
          isSigned: target === 'transaction',
        })}
        isStruckOut={row.removed}
        onPress={onEdit}
      />
    </ReviewRow>
  );
}
