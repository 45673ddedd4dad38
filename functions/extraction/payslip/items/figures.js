import { sumBy } from '../../../domain/collections.js';
import { getAlignmentError, getHorizontalOverlap } from '../../layout/index.js';
import { findBest, MIN_YTD_RATIO } from '../amounts.js';
import { AMOUNT_ROLES, listFigureRoles, MAX_HOURS } from './figure-roles.js';
import { classifyLabel } from '../labels.js';
import { findProduct } from './products.js';

/**
 * Decides which figures of each entry of one table are its hours, rate, amount and year to date.
 * Column headings decide where they are understood; otherwise hours × rate and size do.
 * @returns {{ hours, rate, amount, ytd, isProduct: boolean }[]} Each figure may be undefined.
 */
export function assignFigures(entries) {
  const rows = entries.map(entry => assignByRole(listFigureRoles(entry)));
  const anchor =
    rows.find(row => row.isProduct)?.amount ?? findBasePay(entries, rows);
  const assignedRows = addUnheadedYtd(
    rows.map(row => (row.amount ? row : assignByPosition(row, anchor))),
  );
  const fullRows = assignedRows.filter(row => row.amount && row.ytd);
  const hasYtdColumn = fullRows.length >= assignedRows.length / 2;
  return assignedRows.map(row =>
    hasYtdColumn && isYtdOnly(row, fullRows)
      ? { ...row, amount: undefined, ytd: row.amount }
      : row,
  );
}

// An item of an earlier pay has one figure, in line with the year to date of the other rows.
function isYtdOnly({ amount, ytd, isProduct }, fullRows) {
  const isAligned = figure => getHorizontalOverlap(figure, amount) > 0;
  return (
    amount &&
    !amount.role &&
    !ytd &&
    !isProduct &&
    fullRows.length > 1 &&
    fullRows.every(row => isAligned(row.ytd) && !isAligned(row.amount))
  );
}

function getSize(figure) {
  return Math.abs(figure.cents);
}

function assignByRole(figures) {
  const product = findProduct(figures);
  const hours = product?.hours ?? findByRole(figures, 'hours');
  const rate = product?.rate ?? findByRole(figures, 'rate');
  // An amount follows its quantity. One that precedes both is a salary or a total of hours.
  const isBeforeQuantity = figure =>
    figure.role !== 'ytd' &&
    figure.left < hours?.left &&
    figures.at(-1).left > (rate ?? hours).left &&
    figures.at(-1).role !== 'ytd';
  const rest = figures.filter(
    figure =>
      figure.cents !== null &&
      figure !== hours &&
      figure !== rate &&
      !isBeforeQuantity(figure),
  );
  const firstAmount =
    product?.amount ??
    AMOUNT_ROLES.map(role => findByRole(rest, role)).find(Boolean);
  const amount = findRowTotal(firstAmount, rest) ?? firstAmount;
  return {
    hours,
    rate,
    amount,
    ytd: findByRole(rest, 'ytd'),
    isProduct: Boolean(product),
    unassigned: rest.filter(
      figure => figure.isMoney && !figure.role && figure !== amount,
    ),
  };
}

// In "Current | Adjustment | Total", this pay is the total.
function findRowTotal(firstAmount, figures) {
  const amounts = figures.filter(
    ({ role }) => role !== 'hours' && role !== 'rate',
  );
  const parts = firstAmount ? amounts.slice(amounts.indexOf(firstAmount)) : [];
  return parts.find(
    (figure, index) =>
      index > 1 &&
      AMOUNT_ROLES.includes(figure.role) &&
      parts
        .slice(1, index)
        .every(part => !part.role || part.role === 'amount') &&
      sumBy(parts.slice(0, index), part => part.cents) === figure.cents,
  );
}

// Of two columns with one heading, the first holds this pay and the second adjustments.
function findByRole(figures, role) {
  const matches = figures.filter(figure => figure.role === role);
  return findBest(
    matches.filter(figure => figure.column === matches[0].column),
    figure => (figure.column ? -getAlignmentError(figure, figure.column) : 0),
  );
}

// "Ordinary 76.00 3040.00" with no header is hours and an amount, which locates the amount column.
function findBasePay(entries, rows) {
  const row = rows.find(
    ({ unassigned }, index) =>
      unassigned.length > 1 &&
      unassigned[0].value <= MAX_HOURS &&
      !unassigned[0].text.includes('$') &&
      classifyLabel(entries[index].label?.text ?? '').category === 'base',
  );
  return row?.unassigned.find(figure => figure.value > MAX_HOURS);
}

function assignByPosition(row, anchor) {
  const { unassigned, ytd } = row;
  const aligned = unassigned.find(
    figure => anchor && getHorizontalOverlap(figure, anchor) > 0,
  );
  if (aligned) {
    return {
      ...row,
      amount: aligned,
      unassigned: unassigned.filter(figure => figure !== aligned),
    };
  }
  const withSymbol = unassigned.filter(figure => /[$S]/.test(figure.text));
  const [smaller, larger] = (withSymbol.length > 0 ? withSymbol : unassigned)
    .slice(ytd ? -1 : -2)
    .sort((first, second) => getSize(first) - getSize(second));
  return { ...row, amount: smaller, ytd: ytd ?? larger, unassigned: [] };
}

// A column with no heading, or an unknown one, is the year to date when its sizes say so.
function addUnheadedYtd(rows) {
  const findLargest = ({ amount, ytd, unassigned }) =>
    amount && !ytd
      ? findBest(
          unassigned.filter(
            figure => figure.column || figure.left > amount.right,
          ),
          getSize,
        )
      : undefined;
  const ratios = rows
    .filter(findLargest)
    .map(row => getSize(findLargest(row)) / getSize(row.amount));
  const isCumulative =
    ratios.filter(ratio => ratio >= MIN_YTD_RATIO).length >= ratios.length / 2;
  return rows.map(({ unassigned, ...row }) => ({
    ...row,
    ytd:
      row.ytd ??
      (isCumulative ? findLargest({ ...row, unassigned }) : undefined),
  }));
}
