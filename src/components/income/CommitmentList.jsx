import { formatDollars } from '../../../functions/domain/money';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

/** Regular deductions found on payslips, which a lender asks about. They do not change the income. */
export function CommitmentList({ commitments }) {
  if (commitments.length === 0) return null;
  return (
    <>
      <SectionHeader title="Commitments" detail="Per year · not deducted" />
      <ListCard>
        {commitments.map(commitment => (
          <ListRow
            key={commitment.id}
            title={commitment.label}
            subtitle={`${commitment.summary} · ${commitment.sourceName}`}
            trailing={
              <Text weight="semibold" tabular>
                {formatDollars(commitment.annualCents)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
