import { getLineGap, sliceSpan } from '../layout/index.js';
import { findDates } from '../text/index.js';
import { splitRowAfter } from './row-parts.js';

const MAX_STACK_GAP_LINES = 0.5;
const DAY_NUMBER =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(\d\d?)(?:st|nd|rd|th)?(?= |$)/i;

// Returns the first cell of a row when it is a month alone, with or without a year.
function findMonthCell(parts) {
  const cell = parts?.row.cells[0];
  const text = `1 ${cell?.text}`;
  const [date] = findDates(text);
  return date?.start === 0 && date.end === text.length ? cell : null;
}

/**
 * Dates the rows of a table that prints only days of the month. The month is stacked
 * under the day, or else is the last one printed above it.
 */
export function completeDayNumbers(rowParts) {
  const datedCount = rowParts.filter(({ dates }) => dates.length > 0).length;
  const dayNumberCount = rowParts.filter(
    ({ row, dates }) => dates.length === 0 && DAY_NUMBER.test(row.text),
  ).length;
  if (dayNumberCount <= datedCount) {
    return rowParts;
  }
  let lastMonthCell = null;
  return rowParts.map((parts, index) => {
    const [cell] = parts.row.cells;
    if (findMonthCell(parts)) {
      lastMonthCell = cell;
      return splitRowAfter(parts.row, cell);
    }
    const match = DAY_NUMBER.exec(cell.text);
    const below = findMonthCell(rowParts[index + 1]);
    const isStacked =
      below?.words.length === 1 &&
      getLineGap(cell, below) < MAX_STACK_GAP_LINES;
    const monthCell = isStacked ? below : lastMonthCell;
    const [date] =
      match && monthCell ? findDates(`${match[1]} ${monthCell.text}`) : [];
    if (!date || parts.dates.length > 0) {
      return parts;
    }
    const span = sliceSpan(cell, 0, match[0].length);
    return { ...splitRowAfter(parts.row, span), dates: [{ ...date, span }] };
  });
}
