import { groupBy } from '../../domain/collections.js';
import { INCOME_KEYS, NET_KEYS } from './business-items.js';
import {
  areCentsClose,
  buildFigure,
  replaceCents,
  selectItems,
  sumItems,
} from './figures.js';

const SUBTOTAL_KEYS = [...INCOME_KEYS, 'grossProfit', 'otherIncome'];

/**
 * Finds the expenses that lenders add back, among the keyed `items` that follow `income`.
 * @returns {{ depreciation: Figure|null, interestExpense: Figure|null }}
 */
export function findAddBackExpenses(items, income) {
  const expenses = items
    .filter(item => item.amount && !isIncomeLine(item, income))
    .map(removeSign);
  return {
    depreciation: findExpense(expenses, 'totalDepreciation', 'depreciation'),
    interestExpense: findExpense(expenses, 'totalInterest', 'interest'),
  };
}

// Income lines precede their total, unless they are in a panel to its left.
function isIncomeLine(item, income) {
  return item.index <= income?.index && item.amount.span.right > income.left;
}

// Reports print expenses with a sign or without.
function removeSign(item) {
  return replaceCents(item, Math.abs(item.amount.cents));
}

// Lines of one list add up ("Interest: loan", "Interest: overdraft"); a later list repeats them.
function findExpense(expenses, totalKey, lineKey) {
  const [total] = selectItems(expenses, totalKey);
  const lines = expenses.filter(item => item.key === lineKey);
  if (total || lines.length === 0) {
    return buildFigure(total ? [total] : [], null);
  }
  const listEnd = expenses.find(
    item => item.index > lines[0].index && NET_KEYS.includes(item.key),
  );
  const distinctLines = groupBy(
    lines.filter(item => !(item.index > listEnd?.index)),
    item => item.amount.cents,
  ).map(([item]) => item);
  return buildFigure(distinctLines, testExpenseTotal(expenses, lines[0]));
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
