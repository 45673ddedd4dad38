import { addCalendarDays, countDaysBetween } from '../../domain/dates.js';
import { inferDate } from '../text/index.js';
import { estimateDate } from './illegible-dates.js';

const DAYS_PER_YEAR = 365;
const MAX_DAYS_BETWEEN_ROWS = 300;
// Every month counts as 31 days, which preserves order.
const ORDINALS_PER_YEAR = 12 * 31;

// Compares day and month only, taking the shorter way round the year.
function compareDays(first, second) {
  const difference = (first.month - second.month) * 31 + first.day - second.day;
  const crossesNewYear = Math.abs(difference) > ORDINALS_PER_YEAR / 2;
  return Math.sign(crossesNewYear ? -difference : difference);
}

function countSteps(dates) {
  const steps = dates
    .slice(1)
    .map((date, index) => compareDays(date, dates[index]));
  return {
    forwardCount: steps.filter(step => step > 0).length,
    backwardCount: steps.filter(step => step < 0).length,
  };
}

/** Reports whether the dates of `entries` mostly run backwards. */
export function areDatesDescending(entries) {
  const dates = entries.map(entry => entry.dates[0]).filter(Boolean);
  const { forwardCount, backwardCount } = countSteps(dates);
  return backwardCount > forwardCount;
}

// Of two date columns, the posting date is the one by which the rows are sorted.
function selectPostingDates(transactions) {
  const firstDates = transactions.map(({ dates }) => dates[0]);
  const lastDates = transactions.map(({ dates }) => dates.at(-1));
  const isLastSorted =
    countSteps(lastDates).backwardCount * 2 <
    countSteps(firstDates).backwardCount;
  return isLastSorted ? lastDates : firstDates;
}

/**
 * Returns the calendar date of each of `transactions`, which are oldest first.
 * Years that are not printed come from `period`; where it is longer than a
 * year or has no `startDate`, from the next transaction, counting back from
 * `endDate`. A date is null when nothing gives its year.
 */
export function resolveDates(transactions, { startDate, endDate }) {
  const printedDates = selectPostingDates(transactions);
  // In a table without years, the "24" of "9 Dec 24 Hour Gym" is description.
  const hasYears =
    printedDates.filter(({ date }) => date).length * 2 > printedDates.length;
  const isWithinOneYear =
    startDate &&
    endDate &&
    countDaysBetween(startDate, endDate) < DAYS_PER_YEAR;
  let nextDate = endDate ?? printedDates.findLast(({ date }) => date)?.date;
  const dates = printedDates.toReversed().map(printed => {
    if (printed.month === null) {
      return null;
    }
    if (hasYears && printed.date) {
      nextDate = printed.date;
    } else if (isWithinOneYear) {
      nextDate = inferDate(printed, { startDate, endDate });
    } else if (nextDate) {
      nextDate = inferDate(printed, {
        startDate: addCalendarDays(nextDate, -MAX_DAYS_BETWEEN_ROWS),
        endDate: nextDate,
      });
    }
    return nextDate ?? null;
  });
  return estimateIllegibleDates(dates.reverse(), printedDates, {
    startDate,
    endDate,
  });
}

// An illegible date lies between those of its neighbours.
function estimateIllegibleDates(dates, printedDates, period) {
  return dates.map((date, index) => {
    if (printedDates[index].month !== null) {
      return date;
    }
    const earliest =
      dates.slice(0, index).findLast(Boolean) ?? period.startDate;
    const latest = dates.slice(index).find(Boolean) ?? period.endDate;
    const { span } = printedDates[index];
    return span && earliest && latest
      ? estimateDate(span.text, earliest, latest)
      : (earliest ?? latest);
  });
}
