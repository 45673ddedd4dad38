import { groupBy } from '../../domain/collections.js';
import { INCOME_KEYS, NET_KEYS } from './business-items.js';
import {
  areCentsClose,
  buildFigure,
  replaceCents,
  selectItems,
  sumItems,
  testLabel,
} from './figures.js';

const SUBTOTAL_KEYS = [...INCOME_KEYS, 'grossProfit', 'otherIncome'];

/**
 * Finds the expenses that lenders add back, among the keyed `items` that follow `income`.
 * @returns {{ depreciation: Figure|null, interestExpense: Figure|null }}
 */
export function findAddBackExpenses(items, income) {
  const expenses = items
    .filter(
      item =>
        item.amount &&
        !isIncomeLine(item, income) &&
        !isOtherIncomeLine(item, items),
    )
    .map(removeSign);
  return {
    depreciation:
      findExpense(expenses, 'totalDepreciation', 'depreciation') ??
      findExpense(expenses, 'addedDepreciation'),
    interestExpense:
      findExpense(expenses, 'totalInterest', 'interest') ??
      findExpense(expenses, 'addedInterest'),
  };
}

// Income lines precede their total, unless they are in a panel to its left.
function isIncomeLine(item, income) {
  return item.index <= income?.index && item.amount.span.right > income.left;
}

// Under the heading "Other income", a bare "Interest" was received.
function isOtherIncomeLine(item, items) {
  if (item.key !== 'interest' || /expense|paid|loan/i.test(item.label)) {
    return false;
  }
  const heading = items.findLast(
    other =>
      other.index < item.index &&
      (!other.amount || /^total/i.test(other.label)),
  );
  return heading?.key === 'otherIncome' && !heading.amount;
}

// Reports print expenses with a sign or without.
function removeSign(item) {
  return replaceCents(item, Math.abs(item.amount.cents));
}

// Lines of one list add up ("Interest: loan", "Interest: overdraft"); a later list repeats them.
function findExpense(expenses, totalKey, lineKey) {
  const [total] = selectItems(expenses, totalKey);
  const printedLines = expenses.filter(item => item.key === lineKey);
  const hasAmount = ({ amount }) => amount.cents !== 0;
  const lines = printedLines.some(hasAmount)
    ? printedLines.filter(hasAmount)
    : printedLines;
  if (total || lines.length === 0) {
    return total ? buildFigure([total], testLabel(total, expenses)) : null;
  }
  const listEnd = expenses.find(
    item => item.index > lines[0].index && NET_KEYS.includes(item.key),
  );
  const distinctLines = groupBy(
    lines.filter(item => !(item.index > listEnd?.index)),
    item => `${item.label} ${item.amount.cents}`,
  ).map(([item]) => item);
  // Only their total shows that several lines are expenses of one list.
  const isAgreed =
    testExpenseTotal(expenses, lines[0]) ??
    (distinctLines.length > 1 ? false : null);
  return buildFigure(distinctLines, isAgreed);
}

// Looks for a run of lines that includes `line` and sums to the total under it.
function testExpenseTotal(expenses, line) {
  const total = expenses.find(
    item =>
      item.index > line.index &&
      ['totalExpenses', 'otherExpenses'].includes(item.key),
  );
  if (!total) {
    return null;
  }
  const lines = expenses.filter(
    item =>
      item.index < total.index &&
      !SUBTOTAL_KEYS.includes(item.key) &&
      !/^total/i.test(item.label),
  );
  const isAgreed = lines.some(
    (first, index) =>
      first.index <= line.index &&
      areCentsClose(sumItems(lines.slice(index)), total.amount.cents),
  );
  // A text layer is not misread, so there a failed sum says nothing about this line.
  return isAgreed || (line.amount.span.isOcr ? false : null);
}
