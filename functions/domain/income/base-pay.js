import { Big } from 'big.js';
import { PERIODS_PER_YEAR, getCents } from '../documents/index.js';
import { formatCents, formatDollars, isWithinPercent } from '../money.js';
import { findAdvancePay } from './advance-pay.js';
import { annualiseAmount, annualiseAverage, appendStep } from './annualise.js';
import {
  BASE_TOLERANCE_PCT,
  getAnnualBaseCents,
  isRegularPeriod,
} from './pay-periods.js';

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

function annualiseBase(employer, periods) {
  const latest = annualiseAmount(
    periods.at(-1).amounts.base,
    periods.at(-1).frequency,
  );
  if (periods.every(period => latest.annual.eq(getAnnualBaseCents(period)))) {
    return { calculation: latest, isVarying: false };
  }

  const corroboration = findCorroboration(employer, periods);
  if (corroboration) {
    const step = `The latest base counts, as ${corroboration} agrees within ${BASE_TOLERANCE_PCT}%`;
    return {
      calculation: appendStep(latest, step),
      isVarying: false,
      isCorroborated: true,
    };
  }

  const average = annualiseAverage(periods, period => period.amounts.base);
  const calculation =
    periods.length === 2 && latest.annual.lt(average.annual)
      ? appendStep(
          latest,
          'Base varies. The latest counts, as it is below the average of the two',
        )
      : appendStep(average, 'Base varies, so the average counts');
  return { calculation, isVarying: true };
}

function annualiseFullCycle({ period, fullBaseCents }) {
  const { frequency, amounts } = period;
  const cycleCents = Big(fullBaseCents).div(PERIODS_PER_YEAR[frequency]);
  return appendStep(
    { ...annualiseAmount(cycleCents, frequency), annual: Big(fullBaseCents) },
    `One full period’s base counts, as the payslip with ${formatCents(amounts.base)} pays for more than one period`,
  );
}

/**
 * Annualises an employer's base pay. `advancePay` is the result of `findAdvancePay` when it lowered the amount.
 *
 * @returns {{ calculation: import('./annualise.js').Calculation, periods: object[], isVarying: boolean, advancePay?: object } | null}
 *   Null when no counted period pays base.
 */
export function calculateBase(employer) {
  const periods = employer.countedPeriods.filter(isRegularPeriod);
  if (periods.every(period => period.amounts.base === 0)) return null;

  const base = annualiseBase(employer, periods);
  const advancePay = findAdvancePay(periods);
  if (
    !advancePay ||
    base.isCorroborated ||
    base.calculation.annual.lte(advancePay.fullBaseCents)
  )
    return { ...base, periods };
  return {
    calculation: annualiseFullCycle(advancePay),
    periods,
    isVarying: false,
    advancePay,
  };
}
