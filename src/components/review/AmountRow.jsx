import { memo } from 'react';
import { formatDate } from '../../../functions/domain/dates';
import { FREQUENCY_LABELS } from '../../../functions/domain/documents';
import { formatCents } from '../../../functions/domain/money';
import { getLineCategoryLabel } from '../../../functions/domain/review';
import { ReviewRow } from './ReviewRow';
import { ValueButton } from './ValueButton';
import { ValueStatus } from './ValueStatus';

function describeLine(line) {
  const hasRate = line.hours !== null && line.rateCents !== null;
  const categoryLabel = getLineCategoryLabel(line);
  return [
    categoryLabel !== line.label && categoryLabel,
    hasRate && `${line.hours} × ${formatCents(line.rateCents)}`,
    FREQUENCY_LABELS[line.frequency],
    line.isPreTax && 'Before tax',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A line or transaction of the document. A press calls `onSelect(item)`, and a press on its amount also calls any `onEdit(row)`. */
export const AmountRow = memo(function AmountRow({
  item,
  isSelected,
  onSelect,
  onEdit,
}) {
  const { target, value: row } = item;
  const label =
    (target === 'line' ? row.label : row.description) || 'No description';

  function editRow() {
    onSelect(item);
    onEdit(row);
  }

  return (
    <ReviewRow
      label={label}
      detail={target === 'line' ? describeLine(row) : formatDate(row.date)}
      status={<ValueStatus item={item} />}
      isSelected={isSelected}
      onSelect={() => onSelect(item)}
    >
      <ValueButton
        label={label}
        text={formatCents(row.amountCents, {
          isSigned: target === 'transaction',
        })}
        isStruckOut={row.removed}
        onPress={onEdit && editRow}
      />
    </ReviewRow>
  );
});
