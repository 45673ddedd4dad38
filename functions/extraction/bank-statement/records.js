import { addCalendarDays } from '../../domain/dates.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getBoundingBox,
  getReadingConfidence,
} from '../layout/index.js';
import { findDates } from '../text/index.js';
import { deriveBalances } from './balances.js';
import { isReadingReliable } from './reconciliation.js';
import { findHintedSign } from './signs.js';

// A card purchase can be dated a few days before the period in which it posts.
const MAX_POSTING_DELAY_DAYS = 7;
const MIN_DATED_SHARE = 0.9;

function getAmountConfidence(entry, isBreakPrinted) {
  if (entry.outcome === 'confirmed') {
    return CONFIDENCE.verified;
  }
  if (entry.outcome === 'contradicted' && isBreakPrinted) {
    return CONFIDENCE.printed;
  }
  const mayHaveLostSign =
    entry.amount?.span.isOcr &&
    entry.amount.key === 'amount' &&
    entry.signBasis === 'implied' &&
    entry.amountCents > 0 &&
    findHintedSign(entry.description) !== 1;
  const isClear =
    entry.outcome === 'untested' &&
    entry.membership === 'regular' &&
    entry.signBasis !== 'guessed' &&
    entry.feeCents === 0 &&
    !(entry.amount.isPlain && entry.amount.span.isOcr) &&
    !mayHaveLostSign;
  return isClear
    ? getReadingConfidence(entry.amount.span)
    : CONFIDENCE.uncertain;
}

// A table that prints one date for each day never prints the same date on consecutive rows.
function isEveryRowDated(transactions, dates) {
  const ownDates = dates.filter((_, index) => transactions[index].hasOwnDate);
  const repeatCount = ownDates.filter(
    (date, index) => date === ownDates[index - 1],
  ).length;
  const undatedCount = dates.length - ownDates.length;
  return (
    repeatCount > undatedCount ||
    ownDates.length > MIN_DATED_SHARE * dates.length
  );
}

// Balances test amounts only, so dates are tested against the period and each other.
function listDateDoubts(transactions, dates, period) {
  const earliestDate =
    period && addCalendarDays(period.startDate, -MAX_POSTING_DELAY_DAYS);
  const isDateExpected = isEveryRowDated(transactions, dates);
  return transactions.map((entry, index) => {
    const date = dates[index];
    const isOutsidePeriod =
      Boolean(period) && (date < earliestDate || date > period.endDate);
    // Credits and debits can be listed apart, each in date order.
    const getNeighbourDate = offset =>
      transactions[index + offset]?.sectionKey === entry.sectionKey
        ? dates[index + offset]
        : date;
    const isOutOfOrder =
      date < getNeighbourDate(-1) || date > getNeighbourDate(1);
    const isUnread = isDateExpected && !entry.hasOwnDate;
    const isEstimated = entry.dates[0].month === null;
    const { isOcr } = entry.lines[0].row;
    const mayBeOtherDate =
      isOutOfOrder && findDates(entry.description).length > 0;
    return (
      isEstimated ||
      isOutsidePeriod ||
      mayBeOtherDate ||
      (isOcr && (isOutOfOrder || isUnread))
    );
  });
}

function getEntryBox({ lines }) {
  const { pageNumber } = lines.at(-1).row;
  const words = lines
    .filter(({ row }) => row.pageNumber === pageNumber)
    .flatMap(({ row }) => [row.words[0], row.words.at(-1)]);
  return getBoundingBox({ words });
}

/**
 * Builds the Transaction records of `account`, in printed order.
 * `dates` holds the calendar date of each of its transactions.
 */
export function buildTransactions(account, { dates, period, isIncomplete }) {
  const isBreakPrinted = !isIncomplete && isReadingReliable(account);
  const dateDoubts = listDateDoubts(account.transactions, dates, period);
  const drafts = account.transactions
    .map((entry, index) => ({
      entry,
      date: dates[index],
      confidence: dateDoubts[index]
        ? CONFIDENCE.uncertain
        : getAmountConfidence(entry, isBreakPrinted),
    }))
    .filter(({ date }) => date);
  const printedDrafts = account.isNewestFirst ? drafts.reverse() : drafts;
  return printedDrafts.map(({ entry, date, confidence }, index) => ({
    id: `transaction-${index + 1}`,
    date,
    description: entry.description,
    amountCents: entry.amountCents,
    balanceCents: entry.balanceCents,
    confidence,
    pageNumber: entry.lines.at(-1).row.pageNumber,
    boundingBox: getEntryBox(entry),
    corrected: false,
    original: null,
    removed: false,
  }));
}

/**
 * Builds the opening and closing balance fields. When the rows between them
 * may have been misread or missed, the closing balance is uncertain, so an
 * incomplete reading is never presented as complete.
 */
export function buildBalanceFields(account, { isIncomplete, accounts }) {
  const { opening, closing, transactions } = account;
  const { openingCents, closingCents } = deriveBalances(transactions);
  const isDoubtful = isIncomplete || mayBeMisread(account);
  // A misreading anywhere may have put the ends of this account in the wrong rows.
  const derivedConfidence =
    isIncomplete || accounts.some(mayBeMisread) || hasDoubtfulEnd(transactions)
      ? CONFIDENCE.uncertain
      : CONFIDENCE.likely;
  const balanceSpans = transactions
    .map(entry => entry.balance?.span)
    .filter(Boolean);
  // A balance that the rows contradict is either altered or another figure, wrongly taken.
  const isTested = balanceSpans.length > 0 || Boolean(opening && closing);
  const buildPrinted = (name, printed, isCapped) =>
    buildMoneyField(
      name,
      printed.cents,
      isCapped ? CONFIDENCE.uncertain : getBalanceConfidence(printed, isTested),
      printed.span,
    );
  const buildDerived = (name, cents, span) =>
    cents === null
      ? null
      : buildMoneyField(name, cents, derivedConfidence, span);
  return [
    opening
      ? buildPrinted(
          'openingBalance',
          opening,
          isIncomplete && opening.key !== 'opening',
        )
      : buildDerived('openingBalance', openingCents, balanceSpans[0]),
    closing
      ? buildPrinted('closingBalance', closing, isDoubtful)
      : buildDerived('closingBalance', closingCents, balanceSpans.at(-1)),
  ];
}

// No balance tests the sign of the first row, or whether rows after the last balance have posted.
function hasDoubtfulEnd(transactions) {
  return transactions.some(
    ({ outcome, signBasis, balance }, index) =>
      outcome === 'untested' &&
      (signBasis === 'guessed' ||
        (!balance && index === transactions.length - 1)),
  );
}

function mayBeMisread(account) {
  return account.breaks.length > 0 && !isReadingReliable(account);
}

function getBalanceConfidence(
  { isConfirmed, hasConflictingCandidate, key, span },
  isTested,
) {
  if (isConfirmed) {
    return CONFIDENCE.verified;
  }
  const isUnambiguous =
    ['opening', 'closing'].includes(key) && !hasConflictingCandidate;
  return isUnambiguous && !isTested && !span.isOcr
    ? CONFIDENCE.printed
    : CONFIDENCE.uncertain;
}
