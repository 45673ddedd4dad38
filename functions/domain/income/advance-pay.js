// A payslip can pay for more than one cycle, usually because leave is paid before it is taken.
import { sortBy, sumBy } from '../collections.js';
import { WEEKS_PER_YEAR, countPeriodDays } from '../dates.js';
import { PERIODS_PER_YEAR, getCents, sumAmounts } from '../documents/index.js';
import { applyPercent, isWithinPercent } from '../money.js';
import { BASE_TOLERANCE_PCT, getAnnualBaseCents } from './pay-periods.js';
import { getCycleDayCount, getEarningLines } from './payslip.js';

const LEAVE_PATTERN = /\b(leave|holiday pay|hols|lsl|a\/l)\b/i;
const FULL_TIME_WEEKLY_HOURS = 35;
// A smaller excess can be a pay rise.
const MIN_EXCESS_PCT = 20;

/** The number of whole pay cycles in `period`, or 1 when its length is not within a day of a multiple. */
function countCycles(period) {
  const dayCount = countPeriodDays(period);
  const cycleDayCount = getCycleDayCount(period.frequency);
  const cycleCount = Math.max(1, Math.round(dayCount / cycleDayCount));
  return Math.abs(dayCount - cycleCount * cycleDayCount) <= 1 ? cycleCount : 1;
}

/** The annualised base of one cycle of `period`. `isFull` is false when leave may have replaced some of its hours. */
function getOwnCycleBase(period) {
  const cycleCount = countCycles(period);
  if (cycleCount > 1) {
    return {
      cents: Math.round(getAnnualBaseCents(period) / cycleCount),
      isFull: true,
    };
  }

  const multiplier = PERIODS_PER_YEAR[period.frequency];
  const lines = getEarningLines(period.payslip, 'base');
  const leaveLines = lines.filter(line => LEAVE_PATTERN.test(line.label));
  const workedHours = sumBy(
    lines.filter(line => !leaveLines.includes(line)),
    line => line.hours ?? 0,
  );
  return {
    cents: (period.amounts.base - sumAmounts(leaveLines)) * multiplier,
    isFull: workedHours * multiplier >= FULL_TIME_WEEKLY_HOURS * WEEKS_PER_YEAR,
  };
}

/**
 * Returns `{ period, fullBaseCents }` when the highest base of `periods` pays for more
 * than one cycle, else null. `fullBaseCents` is the base of one full cycle, annualised.
 */
export function findAdvancePay(periods) {
  const period = sortBy(periods, getAnnualBaseCents).at(-1);
  const ownCycle = getOwnCycleBase(period);
  const salaryCents = getCents(period.payslip, 'annualSalary') ?? 0;
  const cycleAmounts = periods.map(other =>
    other === period ? ownCycle.cents : getAnnualBaseCents(other),
  );
  const fullBaseCents = Math.max(salaryCents, ...cycleAmounts);
  const isFullBase = cents =>
    cents > 0 && isWithinPercent(cents, fullBaseCents, BASE_TOLERANCE_PCT);
  const isCorroborated =
    ownCycle.isFull ||
    isFullBase(salaryCents) ||
    cycleAmounts.filter(isFullBase).length >= 2;
  const hasExcess = applyPercent(fullBaseCents, 100 + MIN_EXCESS_PCT).lt(
    getAnnualBaseCents(period),
  );
  return isCorroborated && hasExcess ? { period, fullBaseCents } : null;
}
