import { groupBy, sumBy } from '../../domain/collections.js';
import { findAddBackExpenses } from '../forms/business-expenses.js';
import {
  applyLossLabel,
  findBusinessFigures,
} from '../forms/business-figures.js';
import {
  INCOME_KEYS,
  keyBusinessItems,
  NET_KEYS,
} from '../forms/business-items.js';
import {
  areCentsClose,
  buildFigure,
  selectItems,
  sumItems,
} from '../forms/figures.js';
import { CONFIDENCE, markUncertain } from '../layout/index.js';

const EXPENSE_WORDING = /dep|paid|expense|loan|financ/i;
const PERSONAL_WORDING = /\brent|work|invest|home|propert/i;

/**
 * Finds the business figures of a return, summed over its businesses. The sums
 * are uncertain unless the return also prints the total of their results.
 * @returns {{ businessIncome, businessNet, depreciation, interestExpense }} Each a Figure or null.
 */
export function findBusinessTotals(businessItems) {
  const items = keyBusinessItems(businessItems);
  const businesses = listBusinesses(items);
  if (businesses.length < 2) {
    const figures = findBusinessFigures(items);
    return {
      ...figures,
      businessNet: sumListedResults(items) ?? figures.businessNet,
    };
  }
  const netCents = sumBy(businesses, ({ businessNet }) => businessNet.cents);
  const isTotalPrinted = selectItems(items, ...NET_KEYS).some(({ amount }) =>
    areCentsClose(Math.abs(amount.cents), Math.abs(netCents)),
  );
  return Object.fromEntries(
    Object.keys(businesses[0]).map(name => [
      name,
      sumFigures(
        businesses.map(business => business[name]).filter(Boolean),
        isTotalPrinted,
      ),
    ]),
  );
}

/**
 * A summary can list depreciation and interest outside any schedule. Fills those
 * that `business` lacks from `otherItems`, as uncertain, since they may be personal.
 */
export function addUnscheduledExpenses(business, otherItems) {
  const { depreciation, interestExpense } = findAddBackExpenses(
    keyBusinessItems(otherItems.filter(mayBeBusinessExpense)),
  );
  return {
    ...business,
    depreciation:
      business.depreciation ?? (depreciation && markUncertain(depreciation)),
    interestExpense:
      business.interestExpense ??
      (interestExpense && markUncertain(interestExpense)),
  };
}

// Items D1 to D15 are personal deductions.
function mayBeBusinessExpense({ label, sectionKey, code }) {
  return (
    EXPENSE_WORDING.test(label) &&
    !PERSONAL_WORDING.test(label) &&
    !['investment', 'spouse'].includes(sectionKey) &&
    !code?.startsWith('D')
  );
}

// A return can list the result of each business, under its name, without their schedules.
function sumListedResults(items) {
  const results = groupBy(
    selectItems(items, 'businessNet')
      .map(applyLossLabel)
      .filter(({ amount }) => amount.cents !== 0),
    ({ amount }) => Math.abs(amount.cents),
  ).map(([item]) => item);
  if (results.length < 2) {
    return null;
  }
  const total = results.find(({ amount }) =>
    areCentsClose(amount.cents, sumItems(results) - amount.cents),
  );
  if (total) {
    return buildFigure([total], true);
  }
  return buildFigure(results[0].isWholeLabel ? [results[0]] : results, false);
}

// A summary repeats the income of one business, or gives the income of all.
function listBusinesses(items) {
  const schedules = splitSchedules(items)
    .map(findBusinessFigures)
    .filter(
      ({ businessIncome, businessNet }) => businessIncome?.cents && businessNet,
    );
  const countFigures = figures => Object.values(figures).filter(Boolean).length;
  const distinct = groupBy(schedules, ({ businessNet }) =>
    Math.abs(businessNet.cents),
  ).map(
    copies =>
      copies.sort(
        (first, second) => countFigures(second) - countFigures(first),
      )[0],
  );
  const incomeCents = sumBy(
    distinct,
    ({ businessIncome }) => businessIncome.cents,
  );
  return distinct.filter(
    ({ businessIncome }) =>
      !areCentsClose(businessIncome.cents, incomeCents - businessIncome.cents),
  );
}

// Another schedule starts at the first income after a result.
function splitSchedules(items) {
  const schedules = [[]];
  let hasResult = false;
  for (const item of items.filter(({ amount }) => amount)) {
    if (hasResult && INCOME_KEYS.includes(item.key)) {
      schedules.push([]);
      hasResult = false;
    }
    schedules.at(-1).push(item);
    hasResult ||= NET_KEYS.includes(item.key);
  }
  return schedules;
}

function sumFigures(figures, isTotalPrinted) {
  if (figures.length === 0) {
    return null;
  }
  return {
    cents: sumBy(figures, figure => figure.cents),
    span: figures[0].span,
    confidence: isTotalPrinted
      ? Math.min(...figures.map(figure => figure.confidence))
      : CONFIDENCE.uncertain,
  };
}
