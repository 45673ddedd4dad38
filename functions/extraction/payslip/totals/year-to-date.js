import { sumBy } from '../../../domain/collections.js';
import { PERIODS_PER_YEAR } from '../../../domain/documents/index.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
} from '../../layout/index.js';
import { findBest } from '../amounts.js';
import { isPreTax } from './deductions.js';
import { locateFigures } from './total-fields.js';

/** Builds the year-to-date gross field, on the same footing as this pay's gross, or returns null. */
export function buildYtdGrossField(items, reading) {
  const usedFigures = reading.gross?.items.map(item => item.amount) ?? [];
  const ytdItems = items.filter(
    item => item.ytd?.isMoney && !usedFigures.includes(item.ytd),
  );
  const lineSum = sumYtdLines(ytdItems, reading);
  const fromTaxable = restateTaxable(ytdItems, reading);
  const printed = findPrinted(ytdItems, reading);
  const candidate =
    printed ?? lineSum ?? fromTaxable ?? findUnlabelled(ytdItems, reading);
  if (!(candidate?.cents > 0)) {
    return null;
  }
  const span = locateFigures(candidate.figures);
  const isVerified = [lineSum, fromTaxable].some(
    other => other !== candidate && other?.cents === candidate.cents,
  );
  const isPlausible =
    candidate.isComplete && isLargest(candidate.cents, ytdItems, reading);
  const unverifiedConfidence = isPlausible
    ? getReadingConfidence(span)
    : CONFIDENCE.uncertain;
  const confidence = isVerified ? CONFIDENCE.verified : unverifiedConfidence;
  return buildMoneyField(
    'ytdGross',
    candidate.cents,
    candidate.isInDoubt ? CONFIDENCE.uncertain : confidence,
    span,
  );
}

// Year-to-date gross exceeds this pay's gross and each of its own parts.
function isLargest(cents, ytdItems, { gross, tax }) {
  const parts = ytdItems.filter(item =>
    ['earning', 'taxableGross', 'tax', 'net'].includes(item.role),
  );
  const isFirstPay = parts.some(
    item => item.role === 'tax' && sumYtd([item]) <= tax?.cents,
  );
  const exceedsGross =
    !gross || cents > gross.cents || (cents === gross.cents && isFirstPay);
  return exceedsGross && parts.every(item => sumYtd([item]) <= cents);
}

function sumYtd(items) {
  return sumBy(items, item => Math.abs(item.ytd?.cents ?? 0));
}

function findPrinted(ytdItems, { gross }) {
  // A total whose amount for this pay is not gross has a year to date that is not gross either.
  const isGrossTotal = item =>
    !item.amount ||
    gross?.items.includes(item) ||
    item.amount.cents === gross?.cents;
  const labelled = ytdItems.filter(item => item.role === 'gross');
  const totals = ytdItems.filter(
    item => item.role === 'earning' && item.isTotal && !item.category,
  );
  const grossTotals = [...labelled, ...totals].filter(isGrossTotal);
  const contenders =
    [other => other.scope === 'ytd', isStatedYtd]
      .map(isMatch => grossTotals.filter(isMatch))
      .find(matches => matches.length > 0) ?? grossTotals;
  const item = contenders[0] ?? labelled[0] ?? findSoleWages(ytdItems);
  if (!item) {
    return null;
  }
  const hasRival = contenders.some(
    other =>
      other.role === item.role &&
      (item.role === 'gross' || other.label === item.label) &&
      other.ytd.cents !== item.ytd.cents,
  );
  const isRestated = item.amount && item.amount.cents !== gross?.cents;
  const { added = [], removed = [] } = (isRestated && gross) || {};
  return {
    cents: sumYtd([item, ...added]) - sumYtd(removed),
    figures: [item.ytd],
    isInDoubt: hasRival || isAnnualised(item),
    isComplete:
      isGrossTotal(item) && [...added, ...removed].every(line => line.ytd),
  };
}

// Size alone cannot tell the year to date from a total of earlier pays.
function isStatedYtd({ scope, ytd, block }) {
  return [scope, ytd.role, block.key?.scope, block.parentKey?.scope].includes(
    'ytd',
  );
}

// A column of yearly equivalents adds up just as the year to date does.
function isAnnualised(item) {
  return (
    !isStatedYtd(item) &&
    Object.values(PERIODS_PER_YEAR).some(
      count => Math.round(item.ytd.cents / count) === item.amount?.cents,
    )
  );
}

// "Wages" is the whole of gross in a year-to-date panel that lists no other earnings.
function findSoleWages(ytdItems) {
  const [line, otherLine] = ytdItems.filter(item => item.role === 'earning');
  return line && !otherLine && !line.amount && /wages|salary/i.test(line.label)
    ? line
    : undefined;
}

// Some systems print a year to date for each pay item but no total.
function sumYtdLines(ytdItems, { earnings, isGrossBalanced, isNetBalanced }) {
  const lines = ytdItems.filter(
    item => item.role === 'earning' && !item.isTotal,
  );
  // OCR loses and invents minus signs, so there the sign is that of this pay's amount.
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

// Beside year-to-date tax, the largest figure under an unknown label is probably gross.
function findUnlabelled(ytdItems, reading) {
  const item = findBest(ytdItems, other => other.ytd.cents);
  const isGross =
    item &&
    !item.labelRole &&
    !item.amount &&
    ytdItems.some(
      other => other.role === 'tax' && other.block === item.block,
    ) &&
    isLargest(item.ytd.cents, ytdItems, reading);
  return isGross ? { cents: item.ytd.cents, figures: [item.ytd] } : null;
}
