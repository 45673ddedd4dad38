import { sumBy } from '../../domain/collections.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
} from '../layout/index.js';
import { isPreTax } from './deductions.js';
import { locateFigures } from './totals.js';

/** Builds the year-to-date gross field, on the same footing as this pay's gross, or returns null. */
export function buildYtdGrossField(items, reading) {
  const usedFigures = reading.gross?.items.map(item => item.amount) ?? [];
  const ytdItems = items.filter(
    item => item.ytd?.isMoney && !usedFigures.includes(item.ytd),
  );
  const lineSum = sumYtdLines(ytdItems);
  const fromTaxable = restateTaxable(ytdItems, reading);
  const printed = findPrinted(ytdItems, reading);
  const candidate = printed ?? lineSum ?? fromTaxable;
  if (!candidate) {
    return null;
  }
  const span = locateFigures(candidate.figures);
  const isVerified = [lineSum, fromTaxable].some(
    other => other !== candidate && other?.cents === candidate.cents,
  );
  const isPlausible =
    printed?.isComplete && !(candidate.cents < reading.gross?.cents);
  const unverifiedConfidence = isPlausible
    ? getReadingConfidence(span)
    : CONFIDENCE.uncertain;
  return buildMoneyField(
    'ytdGross',
    candidate.cents,
    isVerified ? CONFIDENCE.verified : unverifiedConfidence,
    span,
  );
}

function sumYtd(items) {
  return sumBy(items, item => Math.abs(item.ytd?.cents ?? 0));
}

function findPrinted(ytdItems, { gross }) {
  const totals = ytdItems.filter(
    item => item.role === 'earning' && item.isTotal && !item.category,
  );
  const item =
    ytdItems.find(
      other => other.role === 'gross' && gross?.items.includes(other),
    ) ??
    ytdItems.find(other => other.role === 'gross') ??
    totals.find(
      total =>
        gross?.items.includes(total) || total.amount?.cents === gross?.cents,
    ) ??
    totals.find(total => !total.amount);
  if (!item) {
    return null;
  }
  const isRestated = item.amount && item.amount.cents !== gross?.cents;
  const { added = [], removed = [] } = (isRestated && gross) || {};
  return {
    cents: sumYtd([item, ...added]) - sumYtd(removed),
    figures: [item.ytd],
    isComplete: [...added, ...removed].every(line => line.ytd),
  };
}

// Pay items that were not paid this period may be missing from the column, so the sum can be short.
function sumYtdLines(ytdItems) {
  const figures = ytdItems
    .filter(item => item.role === 'earning' && !item.isTotal)
    .map(item => item.ytd);
  return figures.length > 0
    ? { cents: sumBy(figures, figure => figure.cents), figures }
    : null;
}

function restateTaxable(ytdItems, { deductions }) {
  const item = ytdItems.find(other => other.role === 'taxableGross');
  const preTaxLines = deductions.filter(isPreTax);
  return item && preTaxLines.every(line => line.ytd)
    ? { cents: item.ytd.cents + sumYtd(preTaxLines), figures: [item.ytd] }
    : null;
}
