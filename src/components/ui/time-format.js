import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import {
  countDaysBetween,
  formatDate,
  getLocalDate,
} from '../../../functions/domain/dates';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

function countDaysAgo(instant, now) {
  return countDaysBetween(getLocalDate(instant), getLocalDate(now));
}

function formatShortDate(instant, now) {
  return formatDate(getLocalDate(instant), {
    hasYear: !isSameYear(instant, now),
  });
}

/** "today at 9:40 am", "yesterday at 4:05 pm" or "4 Dec at 9:40 am". */
export function formatDayAndTime(instant, now = new Date()) {
  const day =
    ['today', 'yesterday'][countDaysAgo(instant, now)] ??
    formatShortDate(instant, now);
  return `${day} at ${format(instant, 'h:mm aaa')}`;
}

/** "Just now", "2 min ago", "1 hr ago", "Yesterday", "Mon" or "4 Dec". */
export function formatTimeAgo(instant, now = new Date()) {
  const minuteCount = differenceInMinutes(now, instant);
  const dayCount = countDaysAgo(instant, now);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} hr ago`;
  }
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < DAYS_PER_WEEK) return format(instant, 'EEE');
  return formatShortDate(instant, now);
}
