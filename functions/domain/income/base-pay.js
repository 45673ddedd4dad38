import { PERIODS_PER_YEAR, getCents } from '../documents/index.js';
import { formatDollars, isWithinPercent } from '../money.js';
import { annualiseAmount, annualiseAverage, appendStep } from './annualise.js';
import { isRegularPeriod } from './pay-periods.js';

const BASE_TOLERANCE_PCT = 1;

export function getAnnualBaseCents(period) {
  return period.amounts.base * PERIODS_PER_YEAR[period.frequency];
}

function listPrintedSalaries(employer, periods) {
  const listSalaries = documents =>
    documents
      .map(document => getCents(document, 'annualSalary'))
      .filter(cents => cents !== null);
  return [
    ...listSalaries(periods.map(period => period.payslip)).slice(-1),
    ...listSalaries(employer.letters),
  ];
}

/** Why the latest base can stand alone, or null when nothing corroborates it. */
function findCorroboration(employer, periods) {
  const latestCents = getAnnualBaseCents(periods.at(-1));
  const isCorroboratedBy = cents =>
    isWithinPercent(latestCents, cents, BASE_TOLERANCE_PCT);
  if (isCorroboratedBy(getAnnualBaseCents(periods.at(-2))))
    return 'the payslip before it';

  const salaryCents = listPrintedSalaries(employer, periods).find(
    isCorroboratedBy,
  );
  return salaryCents === undefined
    ? null
    : `the printed salary of ${formatDollars(salaryCents)}`;
}

/**
 * Annualises an employer's base pay.
 *
 * @returns {{ calculation: import('./annualise.js').Calculation, periods: object[], isVarying: boolean } | null}
 *   Null when no counted period pays base.
 */
export function calculateBase(employer) {
  const periods = employer.countedPeriods.filter(isRegularPeriod);
  if (periods.every(period => period.amounts.base === 0)) return null;

  const latest = annualiseAmount(
    periods.at(-1).amounts.base,
    periods.at(-1).frequency,
  );
  if (periods.every(period => latest.annual.eq(getAnnualBaseCents(period)))) {
    return { calculation: latest, periods, isVarying: false };
  }

  const corroboration = findCorroboration(employer, periods);
  if (corroboration) {
    const step = `The latest base counts, as ${corroboration} agrees within ${BASE_TOLERANCE_PCT}%`;
    return { calculation: appendStep(latest, step), periods, isVarying: false };
  }

  const average = annualiseAverage(periods, period => period.amounts.base);
  const calculation =
    periods.length === 2 && latest.annual.lt(average.annual)
      ? appendStep(
          latest,
          'Base varies. The latest counts, as it is below the average of the two',
        )
      : appendStep(average, 'Base varies, so the average counts');
  return { calculation, periods, isVarying: true };
}
