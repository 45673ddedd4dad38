import { sumBy } from '../../../domain/collections.js';
import { getHorizontalOverlap } from '../../layout/index.js';
import { getMagnitude, groupByBlock } from '../amounts.js';
import {
  listMisplaced,
  listPrinted,
  RANK,
  rankCandidates,
  sumCandidate,
} from './candidates.js';
import { listLines } from './deductions.js';

const OTHER_ROLES = ['gross', 'taxableGross', 'tax', 'annualSalary'];

/** Lists the possible values of net pay. */
export function listNetCandidates(items) {
  const payments = listLines(items, 'payment');
  return rankCandidates([
    ...listPrinted(items, item => item.role === 'net', RANK.labelled),
    ...listPrinted(
      items,
      item => item.role === 'payment' && item.isTotal,
      RANK.implied,
    ),
    ...groupByBlock(payments).map(block => sumCandidate(block, RANK.derived)),
    ...listMisplaced(items, 'net').map(candidate => ({
      ...candidate,
      rank: RANK.derived,
    })),
    ...listPrinted(items, isPossibleNet, RANK.misplaced).sort(
      (first, second) => second.cents - first.cents,
    ),
  ]);
}

function isPossibleNet({ role, labelRole, amount }) {
  return (
    amount.isMoney && !labelRole && !['earning', 'gross', 'tax'].includes(role)
  );
}

/**
 * Lists the parts of a net pay that is split over accounts: two or more consecutive amounts of one
 * column or row, used for nothing else, that add up to it. Their labels are often only account numbers.
 */
export function listSplitPayments(
  items,
  { net, earnings, deductions, reimbursements },
) {
  const usedFigures = [...earnings, ...deductions, ...reimbursements].map(
    item => item.figures,
  );
  const parts = items
    .filter(
      item =>
        !item.isTotal &&
        !OTHER_ROLES.includes(item.labelRole) &&
        !usedFigures.includes(item.figures),
    )
    .map(item => ({
      ...item,
      amount: item.amount ?? item.figures.at(-1),
      ytd: undefined,
    }))
    .filter(item => item.amount.isMoney && item.amount.cents !== 0);
  const columns = parts.map(({ amount }) =>
    parts.filter(other => getHorizontalOverlap(other.amount, amount) > 0),
  );
  return (
    [parts, ...columns].map(list => findRun(list, net?.cents)).find(Boolean) ??
    []
  );
}

function findRun(parts, totalCents) {
  for (let start = 0; start < parts.length; start += 1) {
    const runs = [2, 3, 4, 5].map(length => parts.slice(start, start + length));
    const run = runs.find(
      other => other.length > 1 && sumBy(other, getMagnitude) === totalCents,
    );
    if (run) {
      return run;
    }
  }
  return null;
}
