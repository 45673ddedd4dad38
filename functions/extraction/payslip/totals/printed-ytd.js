import { PERIODS_PER_YEAR } from '../../../domain/documents/index.js';
import { sumYtd } from '../amounts.js';

/**
 * Finds the printed total of year-to-date gross among `ytdItems`, restated as `gross` was.
 * @returns {YtdCandidate|null}
 */
export function findPrintedYtd(ytdItems, gross) {
  const candidates = listYtdTotals(ytdItems, gross);
  const item =
    candidates[0] ??
    ytdItems.find(other => other.role === 'gross') ??
    findSoleWages(ytdItems);
  if (!item) {
    return null;
  }
  const isRestated = item.amount && item.amount.cents !== gross?.cents;
  const { added = [], removed = [] } = (isRestated && gross) || {};
  return {
    cents: sumYtd([item, ...added]) - sumYtd(removed),
    figures: [item.ytd],
    isInDoubt:
      candidates.some(other => isConflictingCandidate(other, item)) ||
      isAnnualised(item),
    isComplete:
      isGrossTotal(item, gross) &&
      [...added, ...removed].every(line => line.ytd),
  };
}

// Each preference narrows the list, unless no total meets it.
function listYtdTotals(ytdItems, gross) {
  const totals = [
    ...ytdItems.filter(item => item.role === 'gross'),
    ...ytdItems.filter(
      item => item.role === 'earning' && item.isTotal && !item.category,
    ),
  ].filter(item => isGrossTotal(item, gross));
  const preferences = [
    // This pay's own total can sit under the year-to-date column of the table above it.
    item => item.ytd.cents !== gross?.cents,
    isStatedYtd,
    item => item.scope === 'ytd',
  ];
  return preferences.reduce(
    (items, isPreferred) =>
      items.some(isPreferred) ? items.filter(isPreferred) : items,
    totals,
  );
}

// A total whose amount for this pay is not gross has a year to date that is not gross either.
function isGrossTotal(item, gross) {
  return (
    !item.amount ||
    gross?.items.includes(item) ||
    item.amount.cents === gross?.cents
  );
}

function isConflictingCandidate(other, item) {
  const isSameTotal =
    item.role === 'gross' ? other.role === 'gross' : other.label === item.label;
  return isSameTotal && other.ytd.cents !== item.ytd.cents;
}

// Size alone cannot tell the year to date from a total of earlier pays.
function isStatedYtd({ scope, ytd, block }) {
  return [scope, ytd.role, block.key?.scope, block.parentKey?.scope].includes(
    'ytd',
  );
}

// A column of yearly equivalents adds up just as the year to date does.
function isAnnualised(item) {
  return (
    !isStatedYtd(item) &&
    Object.values(PERIODS_PER_YEAR).some(
      count => Math.round(item.ytd.cents / count) === item.amount?.cents,
    )
  );
}

// "Wages" is the whole of gross in a year-to-date panel that lists no other earnings.
function findSoleWages(ytdItems) {
  const [line, otherLine] = ytdItems.filter(item => item.role === 'earning');
  return line && !otherLine && !line.amount && /wages|salary/i.test(line.label)
    ? line
    : undefined;
}
