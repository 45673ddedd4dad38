import { Big } from 'big.js';
import { YTD_TOLERANCE_PCT } from '../checks/year-to-date.js';
import { sumBy } from '../collections.js';
import { PERIODS_PER_YEAR, getCents } from '../documents/index.js';
import { annualiseAverage } from '../income/annualise.js';
import { listDistinctDocuments } from '../income/distinct-documents.js';
import { listEmployers } from '../income/employers.js';
import { countPaysElapsed, findYtdPayslip } from '../income/year-to-date.js';
import {
  formatDollars,
  formatPercentOf,
  isWithinPercent,
  roundToCents,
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

function compareYtd(employer, payslipAnnual) {
  const period = employer.countedPeriods.filter(findYtdPayslip).at(-1);
  if (!period || payslipAnnual.eq(0))
    return createNotRunRow('Not printed on the payslips');

  const annual = Big(getCents(findYtdPayslip(period), 'ytdGross'))
    .times(PERIODS_PER_YEAR[period.frequency])
    .div(countPaysElapsed(employer, period).payCount);
  const percentText = formatPercentOf(
    annual.minus(payslipAnnual),
    payslipAnnual,
  );
  return {
    detail: 'Gross, annualised',
    valueCents: roundToCents(annual),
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
      const { annual } = annualiseAverage(
        employer.countedPeriods,
        period => period.grossCents,
      );
      return {
        sourceKey,
        name: employer.name,
        rows: [
          {
            key: 'payslips',
            label: 'Payslips',
            detail: 'Gross, annualised',
            valueCents: roundToCents(annual),
            status: 'baseline',
            differenceText: null,
          },
          {
            key: 'ytd',
            label: 'Year to date',
            ...compareYtd(employer, annual),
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
