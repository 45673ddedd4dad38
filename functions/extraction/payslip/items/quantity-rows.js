import { getHorizontalOverlap } from '../../layout/index.js';
import { classifyLabel, getColumnKey } from '../labels.js';
import { isProduct } from './products.js';

const HOURS_PER_DAY = 24;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)/i;

/** Returns 'hours' or 'rate' for such a row of a table with a column for each pay item, else null. */
export function getQuantityRowKey({ label, figures }) {
  if (!label || figures.filter(isUnderPayItem).length <= figures.length / 2) {
    return null;
  }
  const key = getColumnKey(label.text);
  if (key === 'hours' || key === 'rate') {
    return key;
  }
  const isTimesheetDay =
    WEEKDAY.test(label.text) &&
    figures.every(
      ({ value, text }) => value <= HOURS_PER_DAY && !text.includes('$'),
    );
  return isTimesheetDay ? 'hours' : null;
}

/** Finds the hours and rate in the rows of `table` over `amount`, if they multiply to it. */
export function findColumnFactors(amount, table) {
  const [hours, rate] = ['hours', 'rate'].map(key =>
    table
      .findLast(entry => getQuantityRowKey(entry) === key)
      ?.figures.find(figure => getHorizontalOverlap(figure, amount) > 0),
  );
  return hours && rate && isProduct({ hours, rate, amount })
    ? { hours, rate, isProduct: true }
    : null;
}

function isUnderPayItem({ heading }) {
  const { role, category } = classifyLabel(heading?.text ?? '');
  return role === 'earning' && category !== null && !getColumnKey(heading.text);
}
