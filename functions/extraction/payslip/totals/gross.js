import { sumBy } from '../../../domain/collections.js';
import { getMagnitude } from '../amounts.js';
import {
  listMisplaced,
  listPrinted,
  RANK,
  rankCandidates,
} from './candidates.js';
import { isPreTax, listLines } from './deductions.js';
import { listEarnings, selectEarnings, sumEarnings } from './earnings.js';

/** Lists the possible values of gross pay, before salary sacrifice and without reimbursements. */
export function listGrossCandidates(items) {
  const earnings = listEarnings(items);
  const preTaxCents = sumBy(
    listLines(items, 'deduction').filter(isPreTax),
    getMagnitude,
  );
  const untaxedCents = sumEarnings(
    earnings.filter(item => item.timing === 'postTax'),
  );
  const printed = [
    ...listPrinted(items, item => item.role === 'gross', RANK.labelled),
    ...listPrinted(
      items,
      item => item.role === 'earning' && item.isTotal,
      RANK.implied,
    ),
  ].map(candidate => restateGross(candidate, items));
  const taxable = listPrinted(
    items,
    item => item.role === 'taxableGross',
    RANK.derived,
  ).map(candidate => ({
    ...candidate,
    cents: candidate.cents + preTaxCents + untaxedCents,
  }));
  const [first, ...others] = [...printed, ...taxable];
  const isPromoted =
    first && printed.length <= 1 && isGrandTotal(first, earnings, items);
  return rankCandidates([
    ...(isPromoted
      ? [{ ...first, rank: RANK.labelled }, ...others]
      : [...printed, ...taxable]),
    ...listSums(earnings, items),
    ...listMisplaced(items, 'gross'),
  ]);
}

// "Tools" or "Meals" after the tax line may be a charge or an allowance. Net pay shows which.
function listSums(earnings, items) {
  const lateLines = items.filter(
    item =>
      item.amount &&
      item.labelRole === 'earning' &&
      item.role === 'deduction' &&
      !item.sectionRole,
  );
  const lineSets =
    lateLines.length > 0 ? [earnings, [...earnings, ...lateLines]] : [earnings];
  return lineSets.map(lines => ({
    cents: sumEarnings(lines),
    rank: RANK.derived,
    items: lines,
    isSum: true,
  }));
}

// The one total of the only earnings table is as good as a label that says "Gross".
function isGrandTotal({ cents, items: [total] }, earnings, items) {
  const isLast =
    total.role === 'earning' &&
    items.indexOf(total) > items.indexOf(earnings.at(-1));
  return (
    !total.category &&
    earnings.length > 0 &&
    earnings.every(line => line.block.top === total.block.top) &&
    (isLast || cents >= sumEarnings(earnings))
  );
}

// Some systems print gross after salary sacrifice, or with reimbursements in it. The earnings lines
// show which, to the cent.
function restateGross(candidate, items) {
  const deductions = listLines(items, 'deduction');
  const reimbursements = listLines(items, 'reimbursement');
  const inTable = deductions.filter(item => item.sectionRole === 'earning');
  const inSuperTable = listLines(items, 'super').filter(isPreTax);
  const restatements = [
    [],
    deductions.filter(isPreTax),
    inTable,
    inSuperTable,
  ].flatMap(added =>
    [[], reimbursements].map(removed => ({
      ...candidate,
      cents:
        candidate.cents +
        sumBy(added, getMagnitude) -
        sumBy(removed, getMagnitude),
      added,
      removed,
    })),
  );
  const isExact = ({ cents }) => {
    const { isBalanced, changeCount } = selectEarnings(items, cents);
    return isBalanced && changeCount === 0;
  };
  return restatements.find(isExact) ?? candidate;
}
