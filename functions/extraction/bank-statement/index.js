import { sumBy } from '../../domain/collections.js';
import { buildTextField, CONFIDENCE, indexFields } from '../layout/index.js';
import { findDates } from '../text/index.js';
import { findAccountName } from './account-name.js';
import { readAccounts } from './accounts.js';
import { isPartlyRead } from './completeness.js';
import { splitStatements } from './pages.js';
import {
  buildPeriods,
  findLatestDate,
  findPeriods,
  findUnlabelledPeriods,
} from './period.js';
import { choosePeriod } from './period-choice.js';
import { buildBalanceFields, buildTransactions } from './records.js';
import { resolveDates } from './transaction-dates.js';

const MAX_SUMMARY_ROW_COUNT = 4;

/**
 * Extracts one document for each account of each statement in `pages`.
 * @returns {{ subtype, firstPage, lastPage, fields, lines, transactions }[]}
 */
export function extractBankStatements(pages) {
  return splitStatements(pages).flatMap(extractStatement);
}

function extractStatement(statement) {
  const reading = readAccounts(statement);
  const { accounts, summaryPages } = reading;
  const accountName = findAccountName(summaryPages.slice(0, 2));
  const printedPeriods = summaryPages.flatMap(findPeriods);
  const isMostlyUnread =
    sumBy(accounts, ({ transactions }) => transactions.length) * 2 <
    statement.rowParts.filter(hasDatedAmount).length - MAX_SUMMARY_ROW_COUNT;
  return accounts.map(account => {
    const listDates = period => resolveDates(account.transactions, period);
    const period = choosePeriod(
      [
        ...printedPeriods.filter(({ isImplied }) => !isImplied),
        ...buildPeriods(account.opening?.date, account.closing?.date),
        ...printedPeriods.filter(({ isImplied }) => isImplied),
        ...findUnlabelledPeriods(summaryPages[0]),
      ],
      listDates,
    );
    const dates = listDates(
      period ?? { startDate: null, endDate: findLatestDate(statement.pages) },
    );
    const isIncomplete =
      isMostlyUnread ||
      dates.includes(null) ||
      isPartlyRead(account, reading, statement) ||
      (statement.isPageMissing && !account.closing?.isConfirmed);
    return {
      subtype: null,
      firstPage: statement.pages[0].pageNumber,
      lastPage: statement.pages.at(-1).pageNumber,
      fields: indexFields([
        accountName,
        ...buildPeriodFields(period ?? derivePeriod(dates), isIncomplete),
        ...buildBalanceFields(account, { isIncomplete, accounts }),
      ]),
      lines: [],
      transactions: buildTransactions(account, { dates, period, isIncomplete }),
    };
  });
}

function hasDatedAmount({ row, dates }) {
  return (
    /\d\.\d\d/.test(row.text) &&
    (dates.length > 0 || findDates(row.text).length > 0)
  );
}

// With no period printed, the transactions show the least that the statement covers.
function derivePeriod(dates) {
  const sortedDates = dates.filter(Boolean).sort();
  return {
    startDate: sortedDates[0],
    endDate: sortedDates.at(-1),
    confidence: CONFIDENCE.uncertain,
  };
}

// The deposit check trusts the period to be covered, so missing rows make `periodEnd` uncertain.
function buildPeriodFields(period, isIncomplete) {
  const { startDate, endDate, startSpan, endSpan, confidence } = period;
  if (!startDate) {
    return [];
  }
  const endConfidence = isIncomplete ? CONFIDENCE.uncertain : confidence;
  return [
    buildTextField('periodStart', startDate, confidence, startSpan),
    buildTextField('periodEnd', endDate, endConfidence, endSpan),
  ];
}
