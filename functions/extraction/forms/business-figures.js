import { groupBy } from '../../domain/collections.js';
import {
  BUSINESS_LABELS,
  WHOLE_BUSINESS_LABELS,
} from './business-vocabulary.js';
import {
  areCentsClose,
  buildFigure,
  keyItems,
  selectItems,
  sumItems,
} from './figures.js';

const INCOME_KEYS = ['businessIncome', 'totalIncome', 'totalSales', 'sales'];
const NET_KEYS = ['businessNet', 'preTaxNet', 'net', 'netPart', 'interimNet'];
const SUBTOTAL_KEYS = [...INCOME_KEYS, 'grossProfit', 'otherIncome'];
const LOSS_LABEL = /^(?!.*(?:profit|income|surplus)).*\b(?:loss|deficit)/i;

/**
 * Finds the income, net result, depreciation and interest of a business among
 * `businessItems`. Income less expenses confirms the first two, and the sum of
 * the expense lines the others.
 * @returns {{ businessIncome, businessNet, depreciation, interestExpense }} Each a Figure or null.
 */
export function findBusinessFigures(businessItems) {
  const items = keyBusinessItems(businessItems);
  const incomes = selectItems(items, ...INCOME_KEYS);
  const nets = selectItems(items, ...NET_KEYS).map(applyLossLabel);
  const results = incomes.flatMap(income =>
    listResults(income, items).map(cents => ({ income, cents })),
  );
  const findResult = net =>
    results.find(({ cents }) =>
      areCentsClose(Math.abs(cents), Math.abs(net.amount.cents)),
    );
  const agreedResult = nets.map(findResult).find(Boolean);
  const income = chooseIncome(incomes, agreedResult, items);
  const isAgreed =
    results.length > 0 && nets.length > 0 ? Boolean(agreedResult) : null;
  // With no result printed, a bare "Business income" may be the net figure.
  const mayBeNet = income?.key === 'sales' && nets.length === 0;
  const expenses = items
    .filter(item => item.amount && !isIncomeLine(item, income))
    .map(removeSign);
  return {
    businessIncome: buildFigure(
      income ? [income] : [],
      mayBeNet ? false : isAgreed,
    ),
    businessNet: buildNetFigure(nets, findResult, isAgreed),
    depreciation: findExpense(expenses, 'totalDepreciation', 'depreciation'),
    interestExpense: findExpense(expenses, 'totalInterest', 'interest'),
  };
}

/** Lists the items between a business's income and its total expenses or result. */
export function listExpenseItems(items) {
  const expenses = [];
  let startIndex = null;
  keyBusinessItems(items).forEach(
    ({ key, amount, isHeading, sectionKey }, index) => {
      if (isHeading && sectionKey !== 'business') {
        startIndex = null;
      } else if (amount ? INCOME_KEYS.includes(key) : key === 'totalExpenses') {
        startIndex = index + 1;
      } else if (
        startIndex !== null &&
        ['totalExpenses', ...NET_KEYS].includes(key)
      ) {
        expenses.push(...items.slice(startIndex, index + 1));
        startIndex = key === 'totalExpenses' ? index + 1 : null;
      }
    },
  );
  return expenses;
}

function keyBusinessItems(items) {
  return keyItems(items, BUSINESS_LABELS).map(item => {
    const key = WHOLE_BUSINESS_LABELS.matchWhole(item.label)?.key;
    return key && !item.isWholeLabel ? { ...item, key } : item;
  });
}

// Income lines precede their total, unless they are in a panel to its left.
function isIncomeLine(item, income) {
  return item.index <= income?.index && item.amount.span.right > income.left;
}

function replaceCents(item, cents) {
  return { ...item, amount: { ...item.amount, cents } };
}

// Reports print expenses with a sign or without.
function removeSign(item) {
  return replaceCents(item, Math.abs(item.amount.cents));
}

function applyLossLabel(item) {
  const label = item.label.replace(/income tax/i, '');
  return LOSS_LABEL.test(label)
    ? replaceCents(item, -Math.abs(item.amount.cents))
    : item;
}

// Cost of sales and the "other" totals may or may not be inside the main totals.
function listResults(income, items) {
  const listCents = key =>
    selectItems(items, key)
      .slice(0, 3)
      .map(item => Math.abs(item.amount.cents));
  let results = listCents('totalExpenses').map(
    cents => income.amount.cents - cents,
  );
  for (const [key, sign] of [
    ['costOfSales', -1],
    ['otherExpenses', -1],
    ['otherIncome', 1],
  ]) {
    results = results.flatMap(result =>
      [0, ...listCents(key)].map(cents => result + sign * cents),
    );
  }
  return results;
}

// A "Total income" under the gross profit is net of the cost of sales.
function chooseIncome(incomes, agreedResult, items) {
  const income = agreedResult?.income ?? incomes[0];
  const [grossProfit] = selectItems(items, 'grossProfit');
  return grossProfit?.index < income?.index
    ? (incomes.find(({ index }) => index < grossProfit.index) ?? income)
    : income;
}

function buildNetFigure(nets, findResult, isAgreed) {
  const net = nets.find(item => item.amount.cents !== 0) ?? nets[0];
  if (!net) {
    return null;
  }
  const parts = nets.filter(
    item => item.key === 'netPart' && item.amount.cents !== 0,
  );
  if (net.key === 'netPart' && parts[1] && parts[1].label !== net.label) {
    return buildFigure(parts.slice(0, 2), null);
  }
  const { cents, isSigned, span } = net.amount;
  const result = findResult(net);
  if (!result) {
    // Tax adjustments can separate the final result from the one that agrees.
    const isLossElsewhere = nets.some(item => item.amount.cents < 0);
    const mayHaveLostSign = span.isOcr && cents > 0 && isLossElsewhere;
    const isDoubtful = isAgreed === false || mayHaveLostSign;
    return buildFigure([net], isDoubtful ? false : null);
  }
  // A loss box is easily missed, so the arithmetic signs an unmarked result.
  const signedCents = isSigned
    ? cents
    : Math.sign(result.cents) * Math.abs(cents);
  return buildFigure(
    [replaceCents(net, signedCents)],
    areCentsClose(signedCents, result.cents),
  );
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
