import { addDays, format, parseISO } from 'date-fns';

const toCalendarDate = date => format(date, 'yyyy-MM-dd');

export function shiftDate(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function getDateDaysAgo(dayCount) {
  return toCalendarDate(addDays(new Date(), -dayCount));
}

/** Returns the year in which the financial year of `date` ends. */
export function getFinancialYear(date) {
  return Number(date.slice(0, 4)) + (date.slice(5) >= '07-01' ? 1 : 0);
}
