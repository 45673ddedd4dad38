import { findAddBackExpenses } from './business-expenses.js';
import {
  INCOME_KEYS,
  keyBusinessItems,
  NET_KEYS,
  subtractLines,
} from './business-items.js';
import {
  areCentsClose,
  buildFigure,
  replaceCents,
  selectItems,
  sumItems,
  testLabel,
} from './figures.js';

const LOSS_LABEL =
  /^(?!.*(?:profit|inc|earnings|surplus|result)).*\b(?:loss|deficit)|^excess of expen/i;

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
    [
      ...listResults(income, items),
      ...nets.flatMap(net => subtractLines(income, net, items) ?? []),
      ...nets.flatMap(net => computeBalancingResult(income, net, items) ?? []),
    ].map(cents => ({ income, cents })),
  );
  const findResult = net =>
    results.find(({ cents }) =>
      areCentsClose(Math.abs(cents), Math.abs(net.amount.cents)),
    );
  const agreedResult = nets.map(findResult).find(Boolean);
  const income = chooseIncome(incomes, agreedResult, items);
  // Without a printed total, the listed expenses may be only some of them.
  const isTestable = [incomes, nets, selectItems(items, 'totalExpenses')].every(
    found => found.length > 0,
  );
  const isAgreed = agreedResult || isTestable ? Boolean(agreedResult) : null;
  return {
    businessIncome: income
      ? buildFigure(
          [income],
          isAgreed ?? testIncomeLabel(income, incomes, nets),
        )
      : null,
    businessNet: buildNetFigure(nets, { findResult, isAgreed, items }),
    ...findAddBackExpenses(items, income),
  };
}

// With no result printed, a bare "Business income" may be the net figure.
function testIncomeLabel(income, incomes, nets) {
  const mayBeNet = income.key === 'sales' && nets.length === 0;
  const isUnderNet = nets.some(net => net.amount.cents > income.amount.cents);
  return mayBeNet || isUnderNet ? false : testLabel(income, incomes);
}

/** Returns `item` with a negative amount when its label calls it a loss. */
export function applyLossLabel(item) {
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
  const grossProfits = selectItems(items, 'grossProfit').filter(profit =>
    areCentsClose(subtractLines(income, profit, items), profit.amount.cents),
  );
  let results = [income, ...grossProfits].flatMap(({ amount }) =>
    listCents('totalExpenses').map(cents => amount.cents - cents),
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

// In a two-sided account, `net` is the last line of the expense side, whose total then equals `income`.
function computeBalancingResult(income, net, items) {
  const netIndex = items.findIndex(({ index }) => index === net.index);
  const total = items[netIndex + 1];
  if (total === income || total?.amount?.cents !== income.amount.cents) {
    return null;
  }
  const upperItems = items.slice(0, netIndex);
  const headingIndex = upperItems.findLastIndex(({ amount }) => !amount);
  return income.amount.cents - sumItems(upperItems.slice(headingIndex + 1));
}

// A "Total income" under the gross profit is net of the cost of sales.
function chooseIncome(incomes, agreedResult, items) {
  const income = agreedResult?.income ?? incomes[0];
  const [grossProfit] = selectItems(items, 'grossProfit');
  return grossProfit?.index < income?.index
    ? (incomes.find(({ index }) => index < grossProfit.index) ?? income)
    : income;
}

// Arithmetic also confirms a result after income tax or drawings, or one that later lines still change.
function isOtherResult(net, items) {
  const figures = items.filter(item => item.amount?.cents);
  const isAfterAppropriation =
    ['net', 'interimNet'].includes(net.key) &&
    figures.some(
      item => item.key === 'appropriation' && item.index < net.index,
    );
  return (
    isAfterAppropriation ||
    (net.key === 'interimNet' && figures.some(item => item.index > net.index))
  );
}

function buildNetFigure(nets, { findResult, isAgreed, items }) {
  const net = nets.find(item => item.amount.cents !== 0) ?? nets[0];
  if (!net) {
    return null;
  }
  if (isOtherResult(net, items)) {
    return buildFigure([net], false);
  }
  const parts = nets.filter(
    item => item.key === 'netPart' && item.amount.cents !== 0,
  );
  if (net.key === 'netPart' && parts[1] && parts[1].label !== net.label) {
    const sum = replaceCents(net, sumItems(parts.slice(0, 2)));
    return buildFigure(parts.slice(0, 2), Boolean(findResult(sum)));
  }
  const { cents, isSigned } = net.amount;
  const result = findResult(net);
  if (!result) {
    // Tax adjustments can separate the final result from the one that agrees.
    const mayHaveLostSign =
      cents > 0 && nets.some(item => item.amount.cents < 0);
    const isDoubtful = isAgreed === false || mayHaveLostSign;
    return buildFigure([net], isDoubtful ? false : testLabel(net, nets));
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
