import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { getLines } from '../../../functions/domain/documents';
import { formatAmountText, formatCents } from '../../../functions/domain/money';
import { BottomSheet } from '../ui/BottomSheet';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** Offers each way to make a payslip's earnings lines and its gross pay agree. */
export function EarningsMismatchSheet({
  document,
  mismatch,
  onChangeLine,
  onAddLine,
  onChangeGross,
  onClose,
}) {
  const { grossCents, earningsCents, differenceCents } = mismatch;
  const adjustableLines = getLines(document, 'earning').filter(
    line => line.amountCents + differenceCents >= 0,
  );

  return (
    <BottomSheet
      visible
      title="Which line needs correcting?"
      message={`Income is counted from the earnings lines. They add up to ${formatCents(earningsCents)}, but gross pay is ${formatCents(grossCents)}.`}
      onClose={onClose}
    >
      {adjustableLines.length > 0 && (
        <ListCard>
          {adjustableLines.map(line => {
            const amountCents = line.amountCents + differenceCents;
            return (
              <ListRow
                key={line.id}
                aria-label={`Change ${line.label} to ${formatCents(amountCents)}`}
                icon={Pencil}
                title={line.label}
                subtitle={
                  <>
                    {formatCents(line.amountCents)} →{' '}
                    <Text weight="semibold">{formatCents(amountCents)}</Text>
                  </>
                }
                showChevron
                onPress={() => onChangeLine({ ...line, amountCents })}
              />
            );
          })}
        </ListCard>
      )}
      <ListCard>
        <ListRow
          size="compact"
          icon={Plus}
          tone="neutral"
          title={`Add a missing line of ${formatCents(differenceCents)}`}
          onPress={() =>
            onAddLine({
              line: { type: 'earning', amountCents: differenceCents },
              lineTypes: ['earning'],
            })
          }
        />
        <ListRow
          size="compact"
          icon={Equal}
          tone="neutral"
          title={`Set gross pay to ${formatCents(earningsCents)}`}
          onPress={() => onChangeGross(formatAmountText(earningsCents))}
        />
      </ListCard>
    </BottomSheet>
  );
}
