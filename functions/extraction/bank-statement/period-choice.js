import { countDaysBetween } from '../../domain/dates.js';
import { markUncertain } from '../layout/index.js';

const MIN_INSIDE_SHARE = 0.85;
const MAX_INACTIVE_DAY_COUNT = 45;

/**
 * Chooses the first of `periods` that holds most of the transactions, whose
 * dates in a given period `listDates` returns. It is uncertain when an equally
 * credible period differs, or when it has no label and the dates do not fit it.
 * When none holds them, the first labelled one is uncertain; else null.
 */
export function choosePeriod(periods, listDates) {
  const containsDates = candidate => {
    const dates = listDates(candidate);
    const insideCount = dates.filter(
      date => date >= candidate.startDate && date <= candidate.endDate,
    ).length;
    return insideCount >= MIN_INSIDE_SHARE * dates.length;
  };
  const period = periods.find(containsDates);
  if (!period) {
    const fallback = periods.find(candidate => candidate.isLabelled);
    return fallback ? markUncertain(fallback) : null;
  }
  const isClear =
    (isStated(period) || fitsDates(period, listDates(period))) &&
    !periods.some(
      other => isConflictingCandidate(other, period) && containsDates(other),
    );
  return isClear ? period : markUncertain(period);
}

function isStated({ isLabelled, isImplied }) {
  return isLabelled && !isImplied;
}

function isConflictingCandidate(other, period) {
  return (
    isStated(other) &&
    other.confidence >= period.confidence &&
    // An opening balance can be dated the day before the period starts.
    ['startDate', 'endDate'].some(
      name => Math.abs(countDaysBetween(other[name], period[name])) > 1,
    )
  );
}

// Reports whether `dates` stay within the period and reach near both of its ends.
function fitsDates({ startDate, endDate }, dates) {
  const sortedDates = dates.filter(Boolean).sort();
  return (
    sortedDates.length > 0 &&
    [
      countDaysBetween(startDate, sortedDates[0]),
      countDaysBetween(sortedDates.at(-1), endDate),
    ].every(dayCount => dayCount >= 0 && dayCount <= MAX_INACTIVE_DAY_COUNT)
  );
}
