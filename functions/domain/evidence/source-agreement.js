import { Big } from 'big.js';
import { YTD_TOLERANCE_PCT } from '../checks/year-to-date.js';
import { sumBy } from '../collections.js';
import { getFinancialYear } from '../dates.js';
import { PERIODS_PER_YEAR, getCents } from '../documents/index.js';
import { annualiseAverage } from '../income/annualise.js';
import { listDistinctDocuments } from '../income/distinct-documents.js';
import { listEmployers } from '../income/employers.js';
import { sumPayItemYtd } from '../income/pay-items.js';
import {
  EARNING_CATEGORIES,
  getEarningCents,
  getPaidOn,
} from '../income/payslip.js';
import { applyUnpaidPeriods } from '../income/unpaid-periods.js';
import { isOneOffPay, listAveragedPeriods } from '../income/variable-pay.js';
import { countPaysElapsed, findYtdPayslip } from '../income/year-to-date.js';
import {
  formatDollars,
  formatPercentOf,
  isWithinPercent,
  roundToCents,
  sumExact,
} from '../money.js';

const TRACEABLE_STATUSES = ['matched', 'partial', 'missing'];
const UNTRACED_REASON_BY_STATUS = {
  noStatement: 'No bank statement',
  notCovered: 'No statement covers the pay',
  uncertain: 'A value needs checking first',
};

function createNotRunRow(detail) {
  return { detail, valueCents: null, status: 'notRun', differenceText: null };
}

function listOneOffCategories(periods) {
  return EARNING_CATEGORIES.filter(category => isOneOffPay(periods, category));
}

function describeAnnualGross({ annual, oneOffCents }) {
  return {
    detail:
      oneOffCents === 0
        ? 'Gross, annualised'
        : `Gross, annualised\nIncludes a ${formatDollars(oneOffCents)} one-off`,
    valueCents: roundToCents(annual),
  };
}

/** Annual gross with one-off pay counted once. A period with only one-off pay is left out of the average. */
function annualisePayslips(employer) {
  const periods = employer.countedPeriods;
  const categories = listOneOffCategories(periods);
  const getOneOffCents = period =>
    sumBy(categories, category => period.amounts[category]);
  const getRegularCents = period => period.grossCents - getOneOffCents(period);
  const regularPeriods = periods.filter(
    period => getRegularCents(period) !== 0 || getOneOffCents(period) === 0,
  );
  const annualiseCategory = category =>
    annualiseAverage(
      listAveragedPeriods(regularPeriods, category),
      period => period.amounts[category],
    );
  const regularAnnual = sumExact(
    EARNING_CATEGORIES.filter(
      category =>
        !categories.includes(category) &&
        regularPeriods.some(period => period.amounts[category] !== 0),
    ).map(
      category =>
        applyUnpaidPeriods(annualiseCategory(category), employer).annual,
    ),
  );
  const oneOffCents = sumBy(periods, getOneOffCents);
  return { annual: regularAnnual.plus(oneOffCents), oneOffCents };
}

/** The one-off pay within the year-to-date gross of `period`: as the lines print it, else as seen in that financial year. */
function sumYtdOneOffCents({ countedPeriods }, period) {
  const periods = countedPeriods.slice(0, countedPeriods.indexOf(period) + 1);
  const ytdDate = getPaidOn(findYtdPayslip(period));
  const payslips = periods
    .flatMap(earlier => earlier.payslips)
    .filter(
      payslip =>
        getPaidOn(payslip) <= ytdDate &&
        getFinancialYear(getPaidOn(payslip)) === getFinancialYear(ytdDate),
    );
  return sumBy(
    listOneOffCategories(countedPeriods),
    category =>
      sumPayItemYtd(periods, category) ??
      sumBy(payslips, payslip => getEarningCents(payslip, category)),
  );
}

/** Annual gross from the year to date of `period`, with one-off pay counted once. */
function annualiseYtdGross(employer, period) {
  const oneOffCents = sumYtdOneOffCents(employer, period);
  const annual = Big(getCents(findYtdPayslip(period), 'ytdGross'))
    .minus(oneOffCents)
    .times(PERIODS_PER_YEAR[period.frequency])
    .div(countPaysElapsed(employer, period).payCount)
    .plus(oneOffCents);
  return { annual, oneOffCents };
}

function compareYtd(employer, payslipAnnual) {
  const period = employer.countedPeriods.filter(findYtdPayslip).at(-1);
  if (!period || payslipAnnual.eq(0))
    return createNotRunRow('Not printed on the payslips');

  const ytdGross = annualiseYtdGross(employer, period);
  const { annual } = ytdGross;
  const percentText = formatPercentOf(
    annual.minus(payslipAnnual),
    payslipAnnual,
  );
  return {
    ...describeAnnualGross(ytdGross),
    status: isWithinPercent(annual, payslipAnnual, YTD_TOLERANCE_PCT)
      ? 'agrees'
      : 'differs',
    differenceText:
      percentText === '0.0%'
        ? 'Same'
        : `${annual.lt(payslipAnnual) ? '−' : '+'}${percentText}`,
  };
}

function compareDeposits(matches) {
  const traceable = matches.filter(match =>
    TRACEABLE_STATUSES.includes(match.status),
  );
  if (traceable.length === 0)
    return createNotRunRow(
      UNTRACED_REASON_BY_STATUS[matches[0]?.status] ?? 'No net pay found',
    );

  const netCents = sumBy(traceable, match => match.netCents);
  const depositCents = sumBy(traceable, match => match.depositCents ?? 0);
  const isMatched = traceable.every(match => match.status === 'matched');
  const difference = formatDollars(depositCents - netCents, { isSigned: true });
  const mismatchText = difference === '$0' ? 'No match' : difference;
  return {
    detail:
      traceable.length < matches.length
        ? `${traceable.length} of ${matches.length} pays checked`
        : `Of ${formatDollars(netCents)} net pay`,
    valueCents: depositCents,
    status: isMatched ? 'agrees' : 'differs',
    differenceText: isMatched ? 'Match' : mismatchText,
  };
}

/**
 * For each employer, whether payslips, year-to-date gross and bank deposits agree.
 *
 * @param depositMatches From `runChecks` on the same documents.
 */
export function compareSources({ applicant, documents, depositMatches }) {
  return listEmployers(applicant, listDistinctDocuments(documents))
    .filter(employer => employer.countedPeriods.length > 0)
    .map(employer => {
      const [sourceKey] = employer.sourceKeys;
      const payslipGross = annualisePayslips(employer);
      return {
        sourceKey,
        name: employer.name,
        rows: [
          {
            key: 'payslips',
            label: 'Payslips',
            ...describeAnnualGross(payslipGross),
            status: 'baseline',
            differenceText: null,
          },
          {
            key: 'ytd',
            label: 'Year to date',
            ...compareYtd(employer, payslipGross.annual),
          },
          {
            key: 'deposits',
            label: 'Bank deposits',
            ...compareDeposits(
              depositMatches.filter(match => match.sourceKey === sourceKey),
            ),
          },
        ],
      };
    });
}
