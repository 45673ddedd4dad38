const HOUR_MS = 60 * 60_000;
const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;
const AEST_OFFSET_HOURS = 10;

function getDateAtOffset(now, offsetHours) {
  return new Date(now.getTime() + offsetHours * HOUR_MS)
    .toISOString()
    .slice(0, 10);
}

/**
 * Returns `localDate` if it is today in some time zone, and otherwise today in
 * eastern Australia, so that a wrong device clock cannot hide a stale payslip.
 */
export function resolveAssessmentDate(localDate, now = new Date()) {
  const isToday =
    localDate >= getDateAtOffset(now, MIN_UTC_OFFSET_HOURS) &&
    localDate <= getDateAtOffset(now, MAX_UTC_OFFSET_HOURS);
  return isToday ? localDate : getDateAtOffset(now, AEST_OFFSET_HOURS);
}
