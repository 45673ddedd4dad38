import { Big } from 'big.js';
import { listUnique, sumBy } from '../collections.js';
import { formatDate, getFinancialYear } from '../dates.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { isNextPeriod } from '../income/pay-periods.js';
import { getGrossCents, listPossiblePayDates } from '../income/payslip.js';
import {
  countPaysElapsed,
  findYtdPayslip,
  getYtdCents,
  isIncludedIn,
  measureYtdAdvance,
} from '../income/year-to-date.js';
import {
  formatCents,
  formatPercentOf,
  isWithinOneDollar,
  isWithinPercent,
} from '../money.js';
import { formatCount } from '../text.js';
import {
  AWAITING_CONFIRMATION,
  NO_PAYSLIP_REASON,
  PASSED,
  UNKNOWN_FREQUENCY,
  hasUncertainReading,
  skipSubject,
  summariseCheck,
} from './check-result.js';

export const YTD_TOLERANCE_PCT = 5;
const NO_YTD = skipSubject('No year-to-date gross is printed');

function isUncertain(payslip) {
  const { ytdGross, grossPay, payDate } = payslip.fields;
  return hasUncertainReading(payslip, [ytdGross, grossPay, payDate]);
}

function explainMismatch(employer, ytdCents, payCount) {
  const { periods, unpaidPeriods } = employer;
  if (unpaidPeriods)
    return 'This job does not pay every period, which is the likely cause.';

  const average = Big(
    sumBy(
      periods.flatMap(period => period.payslips),
      getGrossCents,
    ),
  ).div(periods.length);
  return periods.length > 1 &&
    isWithinPercent(ytdCents, average.times(payCount), YTD_TOLERANCE_PCT)
    ? `The average gross of ${formatCents(average)} over ${periods.length} pay periods does agree, so varying pay is the likely cause.`
    : 'A recent start, a pay change, a bonus or unpaid leave usually explains this.';
}

function compareYtd(employer, period) {
  const payslip = findYtdPayslip(period);
  if (!payslip) return NO_YTD;
  if (!period.frequency) return UNKNOWN_FREQUENCY;

  const ytdCents = getYtdCents(payslip);
  const grossCents = sumBy(
    period.payslips.filter(other => isIncludedIn(other, payslip)),
    getGrossCents,
  );
  if (grossCents <= 0) return skipSubject('The period has no gross pay');

  const { sinceDate, payCount, acceptedPayCounts } = countPaysElapsed(
    employer,
    period,
  );
  if (
    acceptedPayCounts.some(count =>
      isWithinPercent(ytdCents, grossCents * count, YTD_TOLERANCE_PCT),
    )
  )
    return PASSED;
  if (isUncertain(payslip)) return AWAITING_CONFIRMATION;

  const expectedCents = grossCents * payCount;
  const differenceCents = ytdCents - expectedCents;
  const product = `${formatCents(grossCents)} × ${formatCount(payCount, 'pay')} since ${formatDate(sinceDate)}`;
  return createFinding({
    code: 'ytdMismatch',
    severity: 'warning',
    title: 'Year to date doesn’t agree',
    message: `${formatCents(ytdCents)} is ${formatPercentOf(differenceCents, expectedCents)} ${differenceCents < 0 ? 'below' : 'above'} ${product} (${formatCents(expectedCents)}). The limit is ${YTD_TOLERANCE_PCT}%. ${explainMismatch(employer, ytdCents, payCount)}`,
    document: payslip,
    fieldNames: ['ytdGross'],
    values: [ytdCents, grossCents, payCount],
    evidence: [
      createEvidence(payslip, {
        label: 'Expected year to date',
        detail: product,
        valueCents: expectedCents,
        location: payslip.fields.grossPay,
      }),
      createFieldEvidence(payslip, 'ytdGross'),
    ],
    differenceCents,
  });
}

/** One high pay can be atypical or altered; year-to-date gross shows what the whole year has paid. */
export function checkYtdAgreement({ employers }) {
  return summariseCheck({
    code: 'ytdMismatch',
    title: `Year-to-date gross agrees within ${YTD_TOLERANCE_PCT}%`,
    subjectNoun: 'pay period',
    noSubjectReason: NO_PAYSLIP_REASON,
    outcomes: employers.flatMap(employer =>
      employer.periods.map(period => compareYtd(employer, period)),
    ),
  });
}

function compareAdvance(earlierPeriod, laterPeriod) {
  const advance = measureYtdAdvance(earlierPeriod, laterPeriod);
  if (!advance) return NO_YTD;

  const { earlier, later, grossCents, advanceCents } = advance;
  if (isWithinOneDollar(advanceCents, grossCents)) return PASSED;

  // Year to date restarts when the last period of June is paid in July.
  const possibleYears = listPossiblePayDates(later).map(getFinancialYear);
  if (listUnique(possibleYears).length > 1)
    return skipSubject('With no pay date, the financial year is not known');
  if (
    isUncertain(later) ||
    hasUncertainReading(earlier, [earlier.fields.ytdGross])
  )
    return AWAITING_CONFIRMATION;

  return createFinding({
    code: 'ytdDiscontinuity',
    severity: 'warning',
    title: 'Year to date doesn’t follow on',
    message: `Year-to-date gross moved by ${formatCents(advanceCents)} since the previous payslip, but gross pay was ${formatCents(grossCents)}. An off-cycle pay or a payroll adjustment usually explains this.`,
    document: later,
    fieldNames: ['ytdGross', 'grossPay'],
    values: [getYtdCents(earlier), getYtdCents(later), grossCents],
    evidence: [
      createFieldEvidence(earlier, 'ytdGross'),
      createFieldEvidence(later, 'grossPay'),
      createFieldEvidence(later, 'ytdGross'),
    ],
    differenceCents: advanceCents - grossCents,
  });
}

/** Payroll software advances year to date by exactly each gross, and an altered payslip rarely does. */
export function checkYtdContinuity({ employers }) {
  const pairs = employers
    .flatMap(({ periods }) =>
      periods.slice(1).map((later, index) => [periods[index], later]),
    )
    .filter(
      ([earlier, later]) =>
        isNextPeriod(earlier, later) &&
        getFinancialYear(earlier.payDate) === getFinancialYear(later.payDate),
    );
  return summariseCheck({
    code: 'ytdDiscontinuity',
    title: 'Year to date advances by each gross',
    subjectNoun: 'consecutive pair',
    noSubjectReason: 'No consecutive payslips in one financial year',
    outcomes: pairs.map(([earlier, later]) => compareAdvance(earlier, later)),
  });
}
