import { sumBy } from '../../../domain/collections.js';
import {
  dropRepeats,
  getMagnitude,
  groupByBlock,
  isWholeDollars,
} from '../amounts.js';
import {
  listMisplaced,
  listPrinted,
  RANK,
  rankCandidates,
} from './candidates.js';

const MIN_LOAN_TO_TAX_RATIO = 0.05;

/** Lists the possible values of all tax withheld, study loan repayments included. */
export function listTaxCandidates(items) {
  const { paygGroups, loans } = listTaxLines(items);
  const totals = listPrinted(
    items,
    item => isTaxTotal(item, items),
    RANK.labelled,
  );
  const payg = paygGroups.map(group => ({
    cents: sumWithheld(group),
    items: group,
  }));
  const addLoans = ({ cents, items: lines }) => ({
    cents: cents + sumBy(loans, getMagnitude),
    items: [...lines, ...loans],
  });
  const isTotalCertain = totals.some(
    ({ items: [{ amount, isInferredTotal }] }) =>
      amount.isMoney && !amount.isOcr && !isInferredTotal,
  );
  // "Tax" may or may not include a study loan that is printed beside it. Net pay shows which.
  const variants = loans.length > 0 ? [...payg, ...totals.map(addLoans)] : [];
  return rankCandidates([
    ...totals,
    ...payg.map(candidate => ({
      ...addLoans(candidate),
      rank: isTotalCertain ? RANK.derived : RANK.labelled,
    })),
    ...variants.map(candidate => ({
      ...candidate,
      rank: RANK.implied,
      isVariant: true,
    })),
    ...listMisplaced(items, 'tax'),
  ]);
}

/**
 * Lists the lines that add up to `taxCents`. A study loan is a commitment, so it is listed even
 * when no such lines exist.
 */
export function listTaxParts(items, taxCents) {
  const { paygGroups, loans } = listTaxLines(items);
  return (
    paygGroups
      .map(group => [...group, ...loans])
      .find(parts => sumBy(parts, getMagnitude) === taxCents) ?? loans
  );
}

/**
 * Reports whether a tax figure is printed that `taxCents` does not explain, whether it includes a
 * line that no label calls tax, or whether the line after it may be a study loan. Net pay balances
 * in each case.
 */
export function isTaxInDoubt(items, taxCents) {
  const parts = listTaxParts(items, taxCents);
  const isConflictingCandidate = item =>
    getMagnitude(item) > taxCents && item.sectionRole === 'summary';
  const isUnnamed = item =>
    item.labelRole !== 'tax' &&
    (parts.length > 1 || item.sectionRole !== 'tax');
  const hasLabelledTotal = items.some(
    item =>
      item.labelRole === 'tax' &&
      item.isTotal &&
      item.amount &&
      getMagnitude(item) === taxCents,
  );
  return (
    items.some(
      item =>
        item.role === 'tax' && item.amount && isConflictingCandidate(item),
    ) ||
    (!hasLabelledTotal &&
      parts.some(part => isUnnamed(part) || precedesPossibleLoan(part, items)))
  );
}

function precedesPossibleLoan(part, items) {
  const block = items.filter(
    item => item.block === part.block && item.amount?.cents,
  );
  const next = block[block.indexOf(part) + 1];
  return (
    part.category !== 'studyLoan' &&
    next?.role === 'deduction' &&
    !next.labelRole &&
    !next.isTotal &&
    isWholeDollars(next) &&
    getMagnitude(next) >= MIN_LOAN_TO_TAX_RATIO * getMagnitude(part)
  );
}

// Each PAYG group is one way to read income tax: the adjacent lines of a table, or one line alone.
function listTaxLines(items) {
  const lines = items.filter(
    item => item.role === 'tax' && item.amount && !item.isTotal,
  );
  const paygLines = lines.filter(item => item.category !== 'studyLoan');
  return {
    loans: dropRepeats(
      lines.filter(
        item => item.category === 'studyLoan' && item.amount.cents !== 0,
      ),
    ),
    paygGroups: groupByBlock(paygLines).flatMap(block => [
      ...(isContiguous(block, items) ? [block] : []),
      ...block
        .filter(item => block.length > 1 && item.labelRole === 'tax')
        .map(item => [item]),
    ]),
  };
}

// The one tax figure of a summary is a total. A bare "Total" under a tax heading is not, when the
// table has other lines too.
function isTaxTotal(
  { role, labelRole, category, sectionRole, isTotal, block },
  items,
) {
  const roles = items
    .filter(item => item.block === block && item.amount)
    .map(item => item.role);
  if (role !== 'tax' || category === 'studyLoan') {
    return false;
  }
  return isTotal
    ? labelRole === 'tax' ||
        !(roles.includes('deduction') || roles.includes('super'))
    : sectionRole === 'summary' &&
        roles.indexOf('tax') === roles.lastIndexOf('tax');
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
