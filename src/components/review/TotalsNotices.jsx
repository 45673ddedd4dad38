import { formatCents } from '../../../functions/domain/money';
import { findEarningsMismatch } from '../../../functions/domain/review';
import { Banner } from '../ui/Banner';

function describeRisk({ differenceCents }) {
  return differenceCents
    ? `See the ${formatCents(Math.abs(differenceCents))} difference`
    : 'See the evidence behind this risk';
}

/** Under a document's totals: a correction that left gross pay and earnings apart, and each open risk. */
export function TotalsNotices({
  document,
  openFlags,
  onSelectFlag,
  onFixMismatch,
}) {
  const mismatch = findEarningsMismatch(document);
  const hasCorrectedEarnings =
    document.fields.grossPay?.corrected ||
    document.lines.some(line => line.type === 'earning' && line.corrected);

  return (
    <>
      {mismatch && hasCorrectedEarnings && (
        <Banner
          tone="warning"
          title="Gross pay and earnings don’t match"
          message={`Income is counted from the earnings lines, which add up to ${formatCents(mismatch.earningsCents)}.`}
          onPress={onFixMismatch}
        />
      )}
      {openFlags
        .filter(flag => flag.severity === 'risk')
        .map(flag => (
          <Banner
            key={flag.id}
            tone="danger"
            title={flag.title}
            message={describeRisk(flag)}
            onPress={() => onSelectFlag(flag)}
          />
        ))}
    </>
  );
}
