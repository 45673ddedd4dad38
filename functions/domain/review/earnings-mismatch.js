import { getCents, getLines, sumAmounts } from '../documents/index.js';

// Payroll systems round each line, so printed lines can miss the printed gross by cents.
const TOLERANCE_CENTS = 100;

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
    lines.length === 0
  ) {
    return null;
  }

  const earningsCents = sumAmounts(lines);
  const differenceCents = grossCents - earningsCents;
  return Math.abs(differenceCents) > TOLERANCE_CENTS
    ? { grossCents, earningsCents, differenceCents }
    : null;
}
