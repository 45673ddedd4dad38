import { groupBy, sortBy, sumBy } from '../collections.js';
import {
  DAYS_PER_YEAR,
  countPeriodDays,
  formatDate,
  formatDateRange,
  formatFinancialYear,
  getFinancialYearRange,
} from '../dates.js';
import {
  PERIODS_PER_YEAR,
  describeDocument,
  getCents,
  getDocumentPeriod,
  getText,
  getTransactions,
  isAnalysed,
  sumAmounts,
} from '../documents/index.js';
import {
  EARNING_CATEGORIES,
  getEarningCents,
  getGrossCents,
  getPaidOn,
  getTaxCents,
} from '../income/payslip.js';

/**
 * One column of a comparison: a pay period, a tax year or a document.
 *
 * @typedef {object} ComparisonItem
 * @property {string} id
 * @property {string} groupKey Equal for items that are naturally compared with each other.
 * @property {string} type A document's subtype or kind, or 'taxYear'.
 * @property {string} title The source's name or the document's title.
 * @property {string|null} period
 * @property {string|null} shortPeriod
 * @property {string} columnLabel
 * @property {string} date Orders the columns.
 * @property {number|null} periodsPerYear
 * @property {Object<string, number|null>} figures Cents by the keys of FIGURE_LABELS.
 */

/** The sum over `items`, or null when the value of any of them is unknown. */
function sumKnown(items, getValue) {
  const values = items.map(getValue);
  return values.length === 0 || values.includes(null)
    ? null
    : sumBy(values, value => value);
}

/** Null unless the pay was matched: otherwise `depositCents` can be the closest credit, which the table cannot mark. */
function getMatchedDepositCents(match) {
  return match?.status === 'matched' ? match.depositCents : null;
}

function createPayPeriodItem(source, period, { documents, depositMatches }) {
  const payslips = documents.filter(({ id }) =>
    period.documentIds.includes(id),
  );
  const matches = depositMatches.filter(({ documentId }) =>
    period.documentIds.includes(documentId),
  );
  return {
    id: `${source.sourceKey}:${period.periodEnd}`,
    groupKey: source.sourceKey,
    type: 'payslip',
    title: source.name,
    period: formatDateRange(period.periodStart, period.periodEnd),
    shortPeriod: formatDateRange(period.periodStart, period.periodEnd, {
      hasYear: false,
    }),
    columnLabel: formatDate(period.periodEnd, { hasYear: false }),
    date: period.periodEnd,
    periodsPerYear: PERIODS_PER_YEAR[period.frequency],
    figures: {
      ...period.amounts,
      gross: period.grossCents,
      tax: sumKnown(payslips, getTaxCents),
      net: sumKnown(payslips, payslip => getCents(payslip, 'netPay')),
      deposits: sumKnown(matches, getMatchedDepositCents),
    },
  };
}

function createTaxYearItem(source, year) {
  const period = formatFinancialYear(year.financialYear);
  return {
    id: `${source.sourceKey}:${year.financialYear}`,
    groupKey: source.sourceKey,
    type: 'taxYear',
    title: source.name,
    period,
    shortPeriod: period,
    columnLabel: period,
    date: getFinancialYearRange(year.financialYear).periodEnd,
    periodsPerYear: 1,
    figures: {
      businessNet: year.netCents,
      addBacks: year.addBackCents,
      businessTotal: year.totalCents,
    },
  };
}

/** @returns {ComparisonItem[]} The pay periods and tax years of each source of `assessment`. */
export function listPeriodItems({ assessment, documents, depositMatches }) {
  return assessment.sources.flatMap(source => [
    ...source.periods.map(period =>
      createPayPeriodItem(source, period, { documents, depositMatches }),
    ),
    ...source.years.map(year => createTaxYearItem(source, year)),
  ]);
}

function readPayslip(payslip, depositMatches) {
  const date = getText(payslip, 'periodEnd') ?? getPaidOn(payslip);
  const earnings = EARNING_CATEGORIES.map(category => [
    category,
    getEarningCents(payslip, category),
  ]);
  return {
    ...(date && { date, columnLabel: formatDate(date, { hasYear: false }) }),
    periodsPerYear: PERIODS_PER_YEAR[getText(payslip, 'payFrequency')] ?? null,
    figures: {
      ...Object.fromEntries(earnings),
      gross: getGrossCents(payslip),
      tax: getTaxCents(payslip),
      net: getCents(payslip, 'netPay'),
      deposits: getMatchedDepositCents(
        depositMatches.find(({ documentId }) => documentId === payslip.id),
      ),
    },
  };
}

function readStatement(statement) {
  const { periodStart, periodEnd } = getDocumentPeriod(statement);
  const hasPeriod =
    periodStart !== null && periodEnd !== null && periodStart <= periodEnd;
  const transactions = getTransactions(statement);
  return {
    ...(periodEnd && {
      columnLabel: formatDate(periodEnd, { hasYear: false }),
    }),
    periodsPerYear: hasPeriod
      ? DAYS_PER_YEAR / countPeriodDays({ periodStart, periodEnd })
      : null,
    figures: {
      deposits: sumAmounts(transactions.filter(row => row.amountCents > 0)),
      withdrawals: Math.abs(
        sumAmounts(transactions.filter(row => row.amountCents < 0)),
      ),
    },
  };
}

/** A profit and loss statement may cover part of a year; every other document here is annual. */
function readAnnualDocument(document) {
  const { periodStart, periodEnd } = getDocumentPeriod(document);
  const dayCount =
    periodStart && periodEnd
      ? countPeriodDays({ periodStart, periodEnd })
      : DAYS_PER_YEAR;
  return {
    periodsPerYear: dayCount > 0 ? Math.max(DAYS_PER_YEAR / dayCount, 1) : null,
    figures: {
      base: getCents(document, 'annualSalary'),
      gross:
        getCents(document, 'grossPay') ?? getCents(document, 'salaryAndWages'),
      tax: getCents(document, 'taxWithheld'),
      businessIncome: getCents(document, 'businessIncome'),
      businessNet: getCents(document, 'businessNet'),
      depreciation: getCents(document, 'depreciation'),
      interest: getCents(document, 'interestExpense'),
      taxableIncome: getCents(document, 'taxableIncome'),
    },
  };
}

const READERS_BY_KIND = {
  payslip: readPayslip,
  bankStatement: readStatement,
  taxReturn: readAnnualDocument,
  other: readAnnualDocument,
};

/** @returns {ComparisonItem[]} The analysed documents that have a figure and a known length of period. */
export function listDocumentItems({ documents, depositMatches }) {
  const items = documents.filter(isAnalysed).map(document => {
    const { title, period, shortPeriod } = describeDocument(document);
    const type = document.subtype ?? document.kind;
    return {
      id: document.id,
      groupKey: type,
      type,
      title,
      period,
      shortPeriod,
      columnLabel: shortPeriod ?? 'Yearly',
      date: getDocumentPeriod(document).periodEnd ?? '',
      ...READERS_BY_KIND[document.kind](document, depositMatches),
    };
  });
  return sortBy(
    items.filter(
      item =>
        item.periodsPerYear !== null &&
        Object.values(item.figures).some(Boolean),
    ),
    item => item.type !== 'payslip',
    item => item.type,
    item => item.date,
  );
}

/** The two latest items of the first group that has two, else the first two items. */
export function selectDefaultItems(items) {
  const group = groupBy(items, item => item.groupKey).find(
    ({ length }) => length > 1,
  );
  return group ? group.slice(-2) : items.slice(0, 2);
}
