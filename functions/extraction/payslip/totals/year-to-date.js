import { sumBy } from '../../../domain/collections.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpansOnFirstPage,
} from '../../layout/index.js';
import { sumYtd } from '../amounts.js';
import { isPreTax } from './deductions.js';
import { findPrintedYtd } from './printed-ytd.js';

/**
 * @typedef {object} YtdCandidate
 * @property {number} cents
 * @property {object[]} figures The printed figures that it is read from.
 * @property {boolean} [isComplete] It certainly covers every kind of earnings.
 * @property {boolean} [isInDoubt] It may be another total, which arithmetic would not show.
 */

/** Builds the year-to-date gross field, on the same basis as this pay's gross, or returns null. */
export function buildYtdGrossField(items, reading) {
  const usedFigures = reading.gross?.items.map(item => item.amount) ?? [];
  const ytdItems = items.filter(
    item => item.ytd?.isMoney && !usedFigures.includes(item.ytd),
  );
  const lineSum = sumYtdLines(ytdItems, reading);
  const fromTaxable = restateTaxable(ytdItems, reading);
  const printed = findPrintedYtd(ytdItems, reading.gross);
  const candidate = printed ?? lineSum ?? fromTaxable;
  if (!(candidate?.cents > 0)) {
    return null;
  }
  const isVerified = [lineSum, fromTaxable].some(
    other => other !== candidate && other?.cents === candidate.cents,
  );
  const span = joinSpansOnFirstPage(candidate.figures);
  const confidence = getYtdConfidence(
    { ...candidate, span, isVerified },
    ytdItems,
    reading,
  );
  return buildMoneyField('ytdGross', candidate.cents, confidence, span);
}

function getYtdConfidence(candidate, ytdItems, reading) {
  if (
    candidate.isInDoubt ||
    !exceedsGross(candidate.cents, ytdItems, reading)
  ) {
    return CONFIDENCE.uncertain;
  }
  if (candidate.isVerified) {
    return CONFIDENCE.verified;
  }
  return candidate.isComplete && isLargest(candidate.cents, ytdItems)
    ? getReadingConfidence(candidate.span)
    : CONFIDENCE.uncertain;
}

// The year to date equals gross only in the first pay of a year, as its tax then shows.
function exceedsGross(cents, ytdItems, { gross, tax }) {
  const isFirstPay = ytdItems.some(
    item =>
      item.role === 'tax' &&
      (item.amount || gross?.items[0].role === 'gross') &&
      sumYtd([item]) <= tax?.cents,
  );
  return !gross || cents > gross.cents || (cents === gross.cents && isFirstPay);
}

function isLargest(cents, ytdItems) {
  return ytdItems
    .filter(item =>
      ['earning', 'taxableGross', 'tax', 'net'].includes(item.role),
    )
    .every(item => sumYtd([item]) <= cents);
}

// Some systems print a year to date for each pay item but no total.
function sumYtdLines(ytdItems, { earnings, isGrossBalanced, isNetBalanced }) {
  const lines = ytdItems.filter(
    item =>
      item.role === 'earning' &&
      !item.isTotal &&
      (!item.isEmpty || earnings.includes(item)),
  );
  // OCR drops and inserts minus signs, so there the sign is that of this pay's amount.
  const getCents = ({ ytd, amount }) =>
    ytd.isOcr ? Math.abs(ytd.cents) * (amount?.cents < 0 ? -1 : 1) : ytd.cents;
  if (lines.length === 0) {
    return null;
  }
  return {
    cents: sumBy(lines, getCents),
    figures: lines.map(item => item.ytd),
    isComplete:
      (isGrossBalanced || isNetBalanced) &&
      earnings.every(item => lines.includes(item) && !item.ytd.isOcr),
  };
}

function restateTaxable(ytdItems, { deductions }) {
  const item = ytdItems.find(other => other.role === 'taxableGross');
  const preTaxLines = deductions.filter(isPreTax);
  return item && preTaxLines.every(line => line.ytd)
    ? { cents: item.ytd.cents + sumYtd(preTaxLines), figures: [item.ytd] }
    : null;
}
