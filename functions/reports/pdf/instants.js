import { formatDate } from '../../domain/dates.js';

/** Returns a function from an ISO instant to `{ date: '8 Dec 2026', time: '9:41 am AEDT' }` in the IANA `timeZone`. */
export function createInstantFormatter(timeZone) {
  const format = new Intl.DateTimeFormat('en-AU', {
    timeZone,
    timeZoneName: 'short',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: 'numeric',
    minute: '2-digit',
  });
  return instant => {
    const parts = Object.fromEntries(
      format
        .formatToParts(new Date(instant))
        .map(part => [part.type, part.value]),
    );
    return {
      date: formatDate(`${parts.year}-${parts.month}-${parts.day}`),
      time: `${parts.hour}:${parts.minute} ${parts.dayPeriod} ${parts.timeZoneName}`,
    };
  };
}
