import { findBest } from '../amounts.js';
import { AMOUNT_ROLES } from './figure-roles.js';

// Some systems print the ordinary rate on an overtime line and leave the multiplier to its label.
const MULTIPLIERS = [1, 1.5, 2, 2.5];
const MAX_FACTOR_DISTANCE = 3;
const MAX_ROUNDED_QUANTITY = 200;

/**
 * Finds three of `figures` such that hours × rate = amount. Timesheet days and multipliers form
 * products too, so one in the amount column is preferred, then the largest that does not multiply by one.
 * @returns {{ hours, rate, amount }|undefined}
 */
export function findProduct(figures) {
  const products = figures.flatMap((amount, index) =>
    listProducts(
      amount,
      figures.slice(Math.max(index - MAX_FACTOR_DISTANCE, 0), index),
    ),
  );
  const hasAmountColumn = figures.some(figure =>
    AMOUNT_ROLES.includes(figure.role),
  );
  const getSize = ({ hours, rate, amount }) =>
    hours.value === 1 || rate.value === 1 ? 0 : Math.abs(amount.cents);
  return (
    products.find(({ amount }) => amount.role) ??
    findBest(
      products.filter(({ amount }) => !(hasAmountColumn && amount.column)),
      getSize,
    )
  );
}

function listProducts(amount, factors) {
  if (
    factors.length < 2 ||
    !amount.isMoney ||
    ![null, ...AMOUNT_ROLES].includes(amount.role)
  ) {
    return [];
  }
  return [factors.slice(-2), [factors[0], factors.at(-1)], factors.slice(0, 2)]
    .map(([first, second]) =>
      first.role === 'rate' || second.role === 'hours'
        ? { hours: second, rate: first, amount }
        : { hours: first, rate: second, amount },
    )
    .filter(isProduct);
}

/** Reports whether hours × rate = amount. A rate is rounded, so each hour allows half a cent. */
export function isProduct({ hours, rate, amount }) {
  const toleranceDollars =
    0.011 + 0.005 * Math.min(Math.abs(hours.value), MAX_ROUNDED_QUANTITY);
  const getError = multiplier =>
    Math.abs(hours.value * rate.value * multiplier) - Math.abs(amount.value);
  return (
    amount.value !== 0 &&
    MULTIPLIERS.some(
      multiplier => Math.abs(getError(multiplier)) <= toleranceDollars,
    )
  );
}
