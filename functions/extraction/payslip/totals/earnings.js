import { sumBy } from '../../../domain/collections.js';
import { findClosingChanges, groupByBlock } from '../amounts.js';

/**
 * Chooses the earnings lines that add up to `grossCents`. A line of the earnings table is never
 * left out to make the sum work, because a wrong sum is what the checks look for.
 * @returns {{ items: Item[], isBalanced: boolean, changeCount: number }}
 */
export function selectEarnings(items, grossCents) {
  const lines = listEarnings(items);
  const others = items.filter(
    item => !lines.includes(item) && isPossibleEarning(item),
  );
  const blocks = groupByBlock(lines);
  const removable = [
    ...(blocks.length > 1
      ? blocks
          .reverse()
          .sort((first, second) => countDetails(first) - countDetails(second))
      : []),
    ...lines.filter(item => !isInEarningsTable(item)).map(item => [item]),
  ];
  const addable = [...groupByBlock(others), ...others.map(item => [item])];
  const changes = findClosingChanges(
    [
      ...removable.map(group => ({
        items: group,
        deltaCents: -sumEarnings(group),
      })),
      ...addable.map(group => ({
        items: group,
        deltaCents: sumEarnings(group),
      })),
      ...lines.filter(hasDoubtfulSign).map(item => ({
        items: [item],
        deltaCents: -2 * item.amount.cents,
        isNegation: true,
      })),
    ],
    grossCents - sumEarnings(lines),
  );
  const selected = items.flatMap(item => {
    const change = changes?.find(candidate => candidate.items.includes(item));
    if (change?.isNegation) {
      return { ...item, amount: { ...item.amount, cents: -item.amount.cents } };
    }
    return lines.includes(item) !== Boolean(change) ? item : [];
  });
  return {
    items: selected,
    isBalanced: changes !== null && selected.length > 0,
    changeCount: changes?.length ?? 0,
  };
}

/** Lists the items that read as this pay's earnings lines before any arithmetic. */
export function listEarnings(items) {
  const lines = items.filter(
    item =>
      item.role === 'earning' &&
      !item.isTotal &&
      item.amount?.isMoney &&
      item.amount.cents !== 0,
  );
  const summaryLines = lines.filter(item => item.sectionRole === 'summary');
  // Where columns name the pay items, the rows over their totals are days or shifts.
  const isShift = item =>
    !item.labelRole && summaryLines.some(other => other.block === item.block);
  const itemised = lines.filter(
    item => !summaryLines.includes(item) && !isShift(item),
  );
  // Beside a real table, an isolated "Base hours 38.00" counts only if the sum needs it.
  const tabulated = groupByBlock(itemised)
    .filter(block => block.some(isTabulated))
    .flat();
  return [tabulated, itemised].find(list => list.length > 0) ?? summaryLines;
}

export function sumEarnings(items) {
  return sumBy(items, item => item.amount.cents);
}

// Reports whether more than its label shows that `item` is an earnings line.
function isInEarningsTable(item) {
  return (
    (item.sectionRole === 'earning' || item.isProduct) &&
    item.timing !== 'postTax' &&
    !item.isEmpty
  );
}

function isTabulated(item) {
  return (
    isInEarningsTable(item) ||
    Boolean(item.amount.column?.key) ||
    (/[$,]/.test(item.amount.text) && !item.block.isProse)
  );
}

function countDetails(block) {
  return block.length + block.filter(isInEarningsTable).length;
}

function isPossibleEarning(item) {
  const isUnclaimed =
    item.role === null ||
    item.role === 'unassigned' ||
    item.labelRole === 'earning' ||
    (item.role === 'ignored' && item.sectionRole === 'earning') ||
    item.role === 'earning';
  const isImplied =
    item.role === 'deduction' &&
    item.sectionRole !== 'deduction' &&
    item.category === 'other';
  const isGrandTotal = item.isTotal && !item.labelCategory;
  return (
    item.amount?.isMoney &&
    item.amount.cents !== 0 &&
    !item.isEmpty &&
    !isGrandTotal &&
    (isUnclaimed || isImplied)
  );
}

// OCR loses minus signs, and some systems print unpaid leave without one.
function hasDoubtfulSign(item) {
  return (
    item.amount.isOcr ||
    /without pay|unpaid|lwop|reversal|\bless\b/i.test(item.label)
  );
}
