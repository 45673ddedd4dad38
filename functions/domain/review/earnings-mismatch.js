import { getCents, getLines, sumAmounts } from '../documents/index.js';
import { isGrossExplainedByLines } from '../income/payslip.js';

/**
 * Compares a payslip's gross pay with its earnings lines. Income is counted from
 * the lines, so a correction of the gross alone would leave it unchanged.
 *
 * @returns {{ grossCents: number, earningsCents: number, differenceCents: number } | null}
 */
export function findEarningsMismatch(document) {
  const grossCents = getCents(document, 'grossPay');
  const lines = getLines(document, 'earning');
  if (
    document.kind !== 'payslip' ||
    grossCents === null ||
    lines.length === 0 ||
    isGrossExplainedByLines(document)
  ) {
    return null;
  }

  const earningsCents = sumAmounts(lines);
  const differenceCents = grossCents - earningsCents;
  return { grossCents, earningsCents, differenceCents };
}
