import { getAlignmentError, getHorizontalOverlap } from '../layout/index.js';
import { findBest } from './amounts.js';

const AMOUNT_COLUMN_KEYS = ['period', 'amount', 'earning', 'deduction'];
export const MAX_HOURS = 400;
const PENALTY_MULTIPLIERS = [1, 1.5, 2, 2.5];
const QUANTITY_SUFFIX =
  /^(?:(?:hours?|hrs?|h|days?|units?|weeks?|shifts?|kms?|x)\b|[@×])/i;
const RATE_SUFFIX =
  /^(?:\/ ?[a-z]|(?:per|an) (?:hour|hr|day|km|shift|unit)|p\/?h\b|each\b)/i;
const RATE_INTRODUCTION =
  /(?:(\d+(?:\.\d+)?) ?[a-z]* ?)?(?:[@×]|\bat|(?<![a-z])x)$/i;
const YTD_SUFFIX = /^\(?(?:ytd|year to date)\)?$/i;

/**
 * Decides which figures of `entry` are its hours, rate, amount and year to date. Column headings
 * decide where there are any; otherwise hours × rate does, here or in the `siblings` of its block.
 * @returns {{ hours, rate, amount, ytd, isProduct: boolean }} Each figure may be undefined.
 */
export function assignFigures(entry, siblings) {
  const figures = addLabelQuantity(dropStaleColumns(entry), entry.label);
  const product = findProduct(figures);
  const findByRole = role =>
    findBestAligned(figures.filter(figure => getRole(figure) === role));
  const hours = product?.hours ?? findByRole('hours');
  const rate = product?.rate ?? findByRole('rate');
  const isBeforeQuantity = figure =>
    getRole(figure) === 'amount' &&
    figure.left < hours?.left &&
    figures.at(-1).left > (rate ?? hours).left;
  const moneyFigures = figures.filter(
    figure =>
      figure.cents !== null &&
      figure !== hours &&
      figure !== rate &&
      !isBeforeQuantity(figure),
  );
  const findMoney = role =>
    findBestAligned(moneyFigures.filter(figure => getRole(figure) === role));
  const ytd = findMoney('ytd');
  const amount =
    product && product.amount !== ytd
      ? product.amount
      : AMOUNT_COLUMN_KEYS.map(findMoney).find(Boolean);
  const unplaced = moneyFigures.filter(
    figure => figure.isMoney && !getRole(figure),
  );
  return {
    hours,
    rate,
    isProduct: Boolean(product),
    ...assignUnplaced({ amount, ytd }, unplaced, siblings),
  };
}

// A header from an earlier section does not govern an entry that plainly does not fit it.
function dropStaleColumns({ figures, section }) {
  const isMisfit = ({ column, value, text }) =>
    column?.bottom < section.top &&
    (column.key === 'description' ||
      (column.key === 'hours' &&
        (Math.abs(value) > MAX_HOURS || text.includes('$'))));
  const roles = figures.map(getRole);
  // A rate with no quantity, amount or year to date beside it shows a header that was partly read.
  const isPartial =
    roles.includes('rate') &&
    roles.includes(null) &&
    roles.every(role => !role || role === 'rate');
  const isStale =
    isPartial || (figures.some(isMisfit) && !roles.includes('ytd'));
  return isStale
    ? figures.map(figure => ({ ...figure, column: null }))
    : figures;
}

// In "76 hrs @ $40.00" the quantity is part of the label, and the first figure is its rate.
function addLabelQuantity(figures, label) {
  const match =
    figures.length > 1 && label && RATE_INTRODUCTION.exec(label.text);
  if (!match || !figures[0].isInline) {
    return figures;
  }
  const [rate, ...others] = figures;
  const quantities = match[1]
    ? [{ ...label, value: Number(match[1]), cents: null, role: 'hours' }]
    : [];
  return [...quantities, { ...rate, role: 'rate' }, ...others];
}

function getRole(figure) {
  if (figure.role) {
    return figure.role;
  }
  const suffix = figure.suffix?.text ?? '';
  const isAttached = figure.suffix?.isInline || /^\S+$/.test(suffix);
  if (
    isAttached &&
    QUANTITY_SUFFIX.test(suffix) &&
    !figure.text.includes('$')
  ) {
    return 'hours';
  }
  if (isAttached && RATE_SUFFIX.test(suffix)) {
    return 'rate';
  }
  if (
    figure.suffix?.isInline &&
    figure.suffix.isLast &&
    YTD_SUFFIX.test(suffix)
  ) {
    return 'ytd';
  }
  const { key = null, groupKey } = figure.column ?? {};
  if (groupKey === 'ytd' && key !== 'period' && key !== 'ytd') {
    return AMOUNT_COLUMN_KEYS.includes(key) ? 'ytd' : 'ignored';
  }
  return key === 'description' || key === 'type' ? null : key;
}

// Of two columns with one heading, the first holds this pay and the second adjustments.
function findBestAligned(figures) {
  const getError = figure =>
    figure.column ? getAlignmentError(figure, figure.column) : 0;
  return figures
    .filter(figure => figure.column === figures[0].column)
    .sort((first, second) => getError(first) - getError(second))[0];
}

function assignUnplaced({ amount, ytd }, figures, siblings) {
  if (figures.length === 0) {
    return { amount, ytd };
  }
  const anchor =
    amount ??
    siblings.map(entry => findProduct(entry.figures)?.amount).find(Boolean);
  const aligned =
    amount ??
    figures.find(figure => anchor && getHorizontalOverlap(figure, anchor) > 0);
  if (aligned) {
    const isCumulative = figure =>
      figure.left > aligned.right &&
      !figure.column &&
      Math.abs(figure.cents) >= Math.abs(aligned.cents);
    return { amount: aligned, ytd: ytd ?? figures.find(isCumulative) };
  }
  const withSymbol = figures.filter(figure => figure.text.includes('$'));
  const [smaller, larger] = (withSymbol.length > 0 ? withSymbol : figures)
    .slice(ytd ? -1 : -2)
    .sort((first, second) => Math.abs(first.cents) - Math.abs(second.cents));
  return { amount: smaller, ytd: ytd ?? larger };
}

// Timesheet days, multipliers and year-to-date hours form products too. The one in the amount
// column wins, then the largest that does not merely multiply by one.
function findProduct(figures) {
  const products = figures.flatMap((amount, index) => {
    const factors = figures.slice(Math.max(index - 3, 0), index);
    const isAmount =
      amount.isMoney && [null, ...AMOUNT_COLUMN_KEYS].includes(getRole(amount));
    const pairs =
      isAmount && factors.length > 1
        ? [factors.slice(-2), factors.slice(0, 2), [factors[0], factors.at(-1)]]
        : [];
    const pair = pairs.find(([first, second]) =>
      isProduct(first, second, amount),
    );
    const isRateFirst =
      pair && (getRole(pair[0]) === 'rate' || getRole(pair[1]) === 'hours');
    const [hours, rate] = isRateFirst ? [pair[1], pair[0]] : (pair ?? []);
    return pair ? { hours, rate, amount } : [];
  });
  const hasAmountColumn = figures.some(figure =>
    AMOUNT_COLUMN_KEYS.includes(getRole(figure)),
  );
  const getSize = ({ hours, rate, amount }) =>
    hours.value === 1 || rate.value === 1 ? 0 : Math.abs(amount.cents);
  return (
    products.find(({ amount }) => getRole(amount)) ??
    findBest(
      products.filter(({ amount }) => !(hasAmountColumn && amount.column)),
      getSize,
    )
  );
}

// A printed rate is rounded to the cent, so the error grows with the quantity.
function isProduct(first, second, amount) {
  const tolerance = 0.011 + 0.005 * Math.min(Math.abs(first.value), 200);
  return (
    amount.value !== 0 &&
    PENALTY_MULTIPLIERS.some(
      multiplier =>
        Math.abs(
          Math.abs(first.value * second.value * multiplier) -
            Math.abs(amount.value),
        ) <= tolerance,
    )
  );
}
