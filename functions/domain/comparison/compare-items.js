import { Big } from 'big.js';
import { listUnique, sortBy, sumBy } from '../collections.js';
import { LINE_CATEGORY_LABELS } from '../documents/index.js';
import { formatPercentOf, isWithinPercent, roundToCents } from '../money.js';

export const HIGHLIGHT_THRESHOLD_PCT = 10;

const FIGURE_LABELS = {
  ...LINE_CATEGORY_LABELS.earning,
  gross: 'Gross pay',
  tax: 'Tax withheld',
  net: 'Net pay',
  deposits: 'Bank deposits',
  withdrawals: 'Withdrawals',
  businessIncome: 'Business income',
  businessNet: 'Business net',
  depreciation: 'Depreciation',
  interest: 'Interest',
  addBacks: 'Add-backs',
  businessTotal: 'Year total',
  taxableIncome: 'Taxable income',
};
const TOTAL_KEYS = ['gross', 'net', 'businessTotal', 'taxableIncome'];
const ONE_OFF_KEYS = ['bonus', 'other'];
// These include the effect of one-off pay, and the payslip does not say how much of each it is.
const AFTER_TAX_KEYS = ['tax', 'net', 'deposits'];

/** One-off pay is never multiplied, since a $5,000 bonus is not $130,000 a year. */
function annualiseFigure({ figures, periodsPerYear }, key) {
  const cents = figures[key] ?? null;
  const oneOffCents = sumBy(ONE_OFF_KEYS, oneOffKey => figures[oneOffKey] ?? 0);
  if (cents === null || ONE_OFF_KEYS.includes(key)) return cents;
  if (oneOffCents !== 0 && AFTER_TAX_KEYS.includes(key)) return null;

  const unscaledCents = key === 'gross' ? oneOffCents : 0;
  return roundToCents(
    Big(cents - unscaledCents)
      .times(periodsPerYear)
      .plus(unscaledCents),
  );
}

function compareValues(previousCents, cents) {
  if (previousCents == null || cents === null) return null;
  const differenceCents = cents - previousCents;
  return {
    differenceCents,
    percentText:
      previousCents === 0
        ? null
        : formatPercentOf(differenceCents, previousCents),
    isHighlighted: !isWithinPercent(
      cents,
      previousCents,
      HIGHLIGHT_THRESHOLD_PCT,
    ),
  };
}

function createRow(key, values) {
  return {
    key,
    label: FIGURE_LABELS[key],
    isTotal: TOTAL_KEYS.includes(key),
    values,
    changes: values.map((cents, index) =>
      compareValues(
        values.slice(0, index).findLast(previous => previous !== null),
        cents,
      ),
    ),
  };
}

/**
 * Puts comparison items side by side, oldest first. Items of different
 * frequency are annualised. In each row, `changes[i]` compares `values[i]` with the
 * nearest earlier value, and is null when either is absent; `percentText` is null from zero.
 */
export function compareItems(selectedItems) {
  const items = sortBy(
    selectedItems,
    item => item.date,
    item => item.id,
  );
  const isAnnualised =
    listUnique(items.map(item => item.periodsPerYear)).length > 1;
  const getFigure = (item, key) =>
    isAnnualised ? annualiseFigure(item, key) : (item.figures[key] ?? null);

  const rows = Object.keys(FIGURE_LABELS)
    .map(key =>
      createRow(
        key,
        items.map(item => getFigure(item, key)),
      ),
    )
    .filter(row => row.values.some(Boolean));
  return {
    items,
    rows,
    isAnnualised,
    isAnnual: isAnnualised || items.every(item => item.periodsPerYear === 1),
    highlightedCount: rows
      .flatMap(row => row.changes)
      .filter(change => change?.isHighlighted).length,
  };
}
