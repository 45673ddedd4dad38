import { formatFinancialYear } from '../dates.js';
import {
  getCents,
  getNumber,
  getText,
  isEntityReturn,
} from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { formatDollars, formatPercentOf, roundToCents } from '../money.js';
import {
  MAX_AVERAGED_CHANGE_PCT,
  findSharePct,
  getTrend,
} from './business-years.js';
import { getBusinessYear, isProfitAndLoss } from './businesses.js';

function describeYear(year) {
  return `${formatDollars(year.total)} in ${formatFinancialYear(year.financialYear)}`;
}

function createYearsFinding(business, years, content) {
  return createFinding({
    document: years.at(-1).document,
    subjects: business.sourceKeys,
    fieldNames: ['businessNet'],
    values: years.map(year => [year.financialYear, year.total.toString()]),
    evidence: years.map(({ document, financialYear, total }) =>
      createEvidence(document, {
        label: `${formatFinancialYear(financialYear)} total`,
        valueCents: roundToCents(total),
        location: document.fields.businessNet,
      }),
    ),
    ...content,
  });
}

function findTrend(business, years) {
  if (years.length === 1) {
    return createYearsFinding(business, years, {
      code: 'singleTaxYear',
      severity: 'warning',
      title: 'Only one tax year',
      message: `${business.name} shows ${describeYear(years[0])}, and lenders usually ask for two years. The business may be new, or the earlier return not yet supplied.`,
    });
  }

  const [prior, latest] = years.slice(-2);
  const trend = getTrend(prior, latest);
  if (trend === 'steady') return null;

  const change = latest.total.minus(prior.total);
  const size = prior.total.eq(0)
    ? formatDollars(change.abs())
    : formatPercentOf(change, prior.total);
  const comparison = `from ${describeYear(prior)} to ${describeYear(latest)}`;
  const content =
    trend === 'declined'
      ? {
          code: 'incomeDeclined',
          severity: 'warning',
          title: latest.total.lt(0)
            ? 'Latest year is a loss'
            : `Latest year is ${size} lower`,
          message: `Business income fell ${comparison}. The fall is over ${MAX_AVERAGED_CHANGE_PCT}%, so only the latest year is used. A one-off cost or time away from work often explains this.`,
        }
      : {
          code: 'incomeIncreased',
          severity: 'info',
          title: `Latest year is ${size} higher`,
          message: `Business income rose ${comparison}. This is common in a young or growing business; a lender may ask whether it will last.`,
        };
  return createYearsFinding(business, [prior, latest], {
    ...content,
    differenceCents: roundToCents(change),
  });
}

function createInactivityFinding(business, latest) {
  return createYearsFinding(business, [latest], {
    code: 'businessInactive',
    severity: 'info',
    title: 'Business may have ceased',
    message: `${business.name} shows ${describeYear(latest)} and no figure for ${formatFinancialYear(business.latestYearOnFile)}. It may have closed or changed its structure. It is listed at 0%: include it if it still trades.`,
  });
}

function findMissingYear(business, years) {
  const [latest, prior] = [...years].reverse();
  const missingYear = latest.financialYear - 1;
  if (!prior || prior.financialYear === missingYear) return null;

  return createYearsFinding(business, [prior, latest], {
    code: 'taxYearMissing',
    severity: 'info',
    title: `No figure for ${formatFinancialYear(missingYear)}`,
    message: `The two latest years on file, ${describeYear(prior)} and ${describeYear(latest)}, are not consecutive. Ask for the ${formatFinancialYear(missingYear)} return, which may change the income.`,
  });
}

function createUnauditedFinding(business, year) {
  const isShareAssumed =
    business.documents.every(isProfitAndLoss) &&
    findSharePct(year.document, business) === null;
  const sentences = [
    `The ${describeYear(year)} comes from a profit and loss statement, as there is no tax return for that year. The return may not be lodged yet.`,
    !getText(year.document, 'periodEnd') &&
      'No period dates were found: enter them if it covers less than a year.',
    isShareAssumed &&
      'All of it is counted: enter the applicant’s share if the business has other owners.',
  ];
  return createYearsFinding(business, [year], {
    code: 'unauditedFigures',
    severity: 'info',
    title: 'Unaudited figures used',
    message: sentences.filter(Boolean).join(' '),
    subjects: [year.document.id],
  });
}

function createConflictFinding(business, year) {
  const [other] = year.alternatives;
  return createYearsFinding(business, [other, year], {
    code: 'yearFiguresDiffer',
    severity: 'info',
    title: `Two figures for ${formatFinancialYear(year.financialYear)}`,
    message: `One document shows ${describeYear(year)} and another ${formatDollars(other.total)}, and the lower counts. One may be a draft or an amendment. If they are separate businesses, enter each one’s ABN.`,
    subjects: [year.document.id],
  });
}

function createOwnershipFinding(business, document) {
  const netCents = getCents(document, 'businessNet');
  const result = `${formatDollars(Math.abs(netCents))} ${netCents < 0 ? 'loss' : 'profit'}`;
  return createFinding({
    code: 'ownershipUnconfirmed',
    severity: 'warning',
    title: 'Ownership share not entered',
    message: `All of the ${result} of ${business.name} in ${formatFinancialYear(getBusinessYear(document))} is counted until you enter the applicant’s share.`,
    document,
    fieldNames: ['ownershipPct'],
    values: [netCents],
    evidence: [createFieldEvidence(document, 'businessNet')],
  });
}

/** The findings of one business. The trend of a business that adds nothing to the income is not reported. */
export function listBusinessFindings({ business, years, isCounted }) {
  return [
    !business.isActive && createInactivityFinding(business, years.at(-1)),
    isCounted && findTrend(business, years),
    isCounted && findMissingYear(business, years),
    ...years
      .slice(-2)
      .filter(year => isProfitAndLoss(year.document))
      .map(year => createUnauditedFinding(business, year)),
    ...years
      .filter(year => year.alternatives.length > 0)
      .map(year => createConflictFinding(business, year)),
    ...business.documents
      .filter(
        document =>
          isEntityReturn(document) &&
          getNumber(document, 'ownershipPct') === null,
      )
      .map(document => createOwnershipFinding(business, document)),
  ].filter(Boolean);
}
