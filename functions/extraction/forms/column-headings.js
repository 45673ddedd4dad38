import { compilePhrases } from '../text/index.js';

const WHOLE_HEADINGS = compilePhrases({
  current: `this year, current year, current, cy, ty, latest, now, new, year to date, ytd,
    total, totals, full year, year total, annual total, annual, months, twelve months`,
  value: `amount, income, gross, gross income, gross payment, gross payments, actual, actuals,
    selected period, non primary production, taxpayer, you, this period, this pay, assessable,
    lodged, as lodged, as returned, per return, your return, estimated, ex gst, excl gst,
    excluding gst`,
  ignored: `py, ly, earlier, old, was, before, plan, change, difference, movement, adjustment,
    adjustments, note, notes, tax, tax credits, tax paid, tax assessed, assessed tax, month,
    this month, current month, this quarter, primary production, of sales, of income, spouse,
    your spouse, partner, gst, inc gst, incl gst, including gst`,
});

/** Words that decide a heading whatever else it says. The first vocabulary with a match decides. */
const HEADING_WORDS = [
  {
    ignored: `withheld, withholding, payg, paygw, budget, variance, forecast, projected,
      projection, target, benchmark, previous, previously, prev, prior, last year, last yr,
      last fy, original, originally, comparative, before amendment, first reported, average,
      running total`,
  },
  { value: 'gross, earnings, earned' },
  {
    current: `amended, revised, corrected, assessed, after amendment, this year, this yr,
      this fy, current year, current yr, current fy`,
  },
].map(textByKey => compilePhrases(textByKey));

/**
 * Returns what the heading `text` says of its column: 'current' (this year, the
 * final figure or the total), 'value', 'ignored' (a comparison, a forecast, a
 * note, tax withheld) or null.
 */
export function findHeadingKey(text) {
  if (text.includes('%')) {
    return 'ignored';
  }
  const match =
    WHOLE_HEADINGS.matchWhole(text.replace(/\d|AUD|FY/g, '')) ??
    HEADING_WORDS.map(words => words.matchWithin(text)).find(Boolean);
  return match?.key ?? null;
}
