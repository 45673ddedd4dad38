import { sumBy } from '../../domain/collections.js';
import { dropRepeats, getMagnitude, groupByBlock } from './amounts.js';
import { isPreTax, listLines } from './deductions.js';
import { listEarnings, selectEarnings, sumEarnings } from './earnings.js';

/** How directly the document states a candidate. */
export const RANK = { labelled: 3, implied: 2, derived: 1, misplaced: 0 };

const MAX_CANDIDATE_COUNT = 4;
const REPEAT_SCORE = 0.4;
const TOTAL_SCORE = 0.3;

/**
 * One possible value of a total.
 * @typedef {object} Candidate
 * @property {number} cents
 * @property {number} rank
 * @property {Item[]} items The printed amounts that it is read from.
 * @property {number} printCount How many places give this value.
 * @property {number} score
 */

/** Lists the possible values of gross pay, before salary sacrifice and without reimbursements. */
export function listGrossCandidates(items) {
  const preTaxCents = sumBy(
    listLines(items, 'deduction').filter(isPreTax),
    getMagnitude,
  );
  const labelled = listPrinted(
    items,
    item => item.role === 'gross',
    RANK.labelled,
  );
  const totals = listPrinted(
    items,
    item => item.role === 'earning' && item.isTotal,
    RANK.implied,
  );
  const taxable = listPrinted(
    items,
    item => item.role === 'taxableGross',
    RANK.derived,
  );
  const earnings = listEarnings(items);
  return rankCandidates([
    ...[...labelled, ...totals].map(candidate =>
      restateGross(candidate, items),
    ),
    ...taxable.map(candidate => ({
      ...candidate,
      cents: candidate.cents + preTaxCents,
    })),
    {
      cents: sumEarnings(earnings),
      rank: RANK.derived,
      items: earnings,
      isSum: true,
    },
    ...listMisplaced(items, 'gross'),
  ]);
}

/** Lists the possible values of all tax withheld, study loan repayments included. */
export function listTaxCandidates(items) {
  const lines = items.filter(
    item => item.role === 'tax' && item.amount && !item.isTotal,
  );
  const loans = dropRepeats(
    lines.filter(item => item.category === 'studyLoan'),
  );
  const paygLines = lines.filter(item => item.category !== 'studyLoan');
  const totals = listPrinted(
    items,
    item => item.role === 'tax' && item.isTotal,
    RANK.labelled,
  );
  const groups = [
    ...groupByBlock(paygLines).filter(
      block => block.length > 1 && isContiguous(block, items),
    ),
    ...paygLines.filter(item => item.labelRole === 'tax').map(item => [item]),
  ];
  return rankCandidates([
    ...totals,
    ...groups.map(group => ({
      cents: sumWithheld(group) + sumBy(loans, getMagnitude),
      rank: RANK.labelled,
      items: [...group, ...loans],
    })),
    ...(loans.length > 0 ? groups : []).map(group => ({
      ...sumCandidate(group, RANK.implied),
      isVariant: true,
    })),
    ...(loans.length > 0 ? totals : []).map(total => ({
      ...sumCandidate([...total.items, ...loans], RANK.implied),
      isVariant: true,
    })),
    ...listMisplaced(items, 'tax'),
  ]);
}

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
    ...listPrinted(
      items,
      item => (item.role === null || item.isTotal) && item.amount.isMoney,
      RANK.misplaced,
    ).reverse(),
  ]);
}

function listPrinted(items, isMatch, rank) {
  return items
    .filter(item => item.amount && isMatch(item))
    .map(item => sumCandidate([item], rank));
}

// A banner total can sit under the year-to-date column or section without belonging to it.
function listMisplaced(items, role) {
  return items
    .filter(
      item =>
        item.role === role && !item.amount && item.ytd && item.isYtdInferred,
    )
    .map(item =>
      sumCandidate(
        [{ ...item, amount: item.ytd, ytd: undefined }],
        RANK.misplaced,
      ),
    );
}

function sumCandidate(items, rank) {
  return { cents: sumBy(items, getMagnitude), rank, items };
}

// A tax line with the opposite sign to the others is a refund, unless OCR may have lost the sign.
function sumWithheld(lines) {
  return Math.abs(
    sumBy(lines, line =>
      line.amount.isOcr ? getMagnitude(line) : line.amount.cents,
    ),
  );
}

function isContiguous(block, items) {
  return items
    .slice(items.indexOf(block[0]), items.indexOf(block.at(-1)))
    .every(item => item.role === 'tax');
}

// Some systems print gross after salary sacrifice, or with reimbursements in it. The earnings lines
// show which, to the cent.
function restateGross(candidate, items) {
  const deductions = listLines(items, 'deduction');
  const reimbursements = listLines(items, 'reimbursement');
  const inTable = deductions.filter(item => item.sectionRole === 'earning');
  const restatements = [[], deductions.filter(isPreTax), inTable].flatMap(
    added =>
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

// Where the document labels a total, nothing computed may replace it: that would repair the document.
function rankCandidates(allCandidates) {
  const candidates = allCandidates
    .filter(candidate => candidate.items.length > 0)
    .map(candidate =>
      candidate.items.every(item => item.amount.isMoney)
        ? candidate
        : { ...candidate, rank: Math.min(candidate.rank, RANK.derived) },
    )
    .sort((first, second) => second.rank - first.rank);
  const isLabelled = candidates[0]?.rank === RANK.labelled;
  return candidates
    .filter(
      (candidate, index) =>
        candidates.findIndex(other => other.cents === candidate.cents) ===
        index,
    )
    .filter(
      candidate =>
        !isLabelled || candidate.rank === RANK.labelled || candidate.isVariant,
    )
    .map(candidate => {
      const printCount = candidates.filter(
        other => other.cents === candidate.cents,
      ).length;
      return {
        ...candidate,
        printCount,
        score:
          candidate.rank +
          REPEAT_SCORE * Math.min(printCount - 1, 2) +
          (candidate.items[0].isTotal ? TOTAL_SCORE : 0),
      };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}
