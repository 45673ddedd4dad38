import { Big } from 'big.js';
import { acceptValue, rejectInput } from './parse-result.js';

const CENTS_PER_DOLLAR = 100;
const MAX_TYPED_DOLLARS = 1_000_000_000;
const MINUS_SIGN = '−';

function roundToDollars(cents) {
  return Big(cents).div(CENTS_PER_DOLLAR).round(0, Big.roundHalfUp);
}

function formatCurrency(dollars, decimalCount, isSigned) {
  const digits = dollars
    .abs()
    .toFixed(decimalCount)
    .replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  if (dollars.lt(0)) return `${MINUS_SIGN}$${digits}`;
  return isSigned && dollars.gt(0) ? `+$${digits}` : `$${digits}`;
}

/** A document amount: "$3,450.00", "−$500.00". `isSigned` adds "+" to a positive difference. */
export function formatCents(cents, { isSigned = false } = {}) {
  const dollars = Big(cents).div(CENTS_PER_DOLLAR).round(2, Big.roundHalfUp);
  return formatCurrency(dollars, 2, isSigned);
}

/** An annual amount, rounded half-up to whole dollars: "$78,000". */
export function formatDollars(cents, { isSigned = false } = {}) {
  return formatCurrency(roundToDollars(cents), 0, isSigned);
}

/** The difference in cents between two amounts as `formatDollars` displays them, so that the three agree on screen. */
export function subtractDisplayedDollars(leftCents, rightCents) {
  return roundToCents(
    roundToDollars(leftCents)
      .minus(roundToDollars(rightCents))
      .times(CENTS_PER_DOLLAR),
  );
}

/** The canonical `valueText` of a money field: "3450.00". */
export function formatAmountText(cents) {
  return Big(cents).div(CENTS_PER_DOLLAR).toFixed(2);
}

/** `part` as an unsigned percentage of a non-zero `whole`: "14.9%". */
export function formatPercentOf(part, whole) {
  return `${Big(part).times(100).div(whole).abs().toFixed(1)}%`;
}

/**
 * Converts an exact amount to integer cents that display as the same whole
 * dollars. Plain rounding would round twice: 49.6 cents to 50, then to $1.
 */
export function roundToCents(exactCents) {
  const nearest = Big(exactCents).round(0, Big.roundHalfUp);
  const cents = roundToDollars(nearest).eq(roundToDollars(exactCents))
    ? nearest
    : Big(exactCents).round(0, Big.roundDown);
  // A small negative amount rounds to -0, which Firestore stores as a double.
  return cents.eq(0) ? 0 : cents.toNumber();
}

/** The exact sum of numbers or Big values. */
export function sumExact(amounts) {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0));
}

/** The exact value of `percent`% of `amount`. */
export function applyPercent(amount, percent) {
  return Big(amount).times(percent).div(100);
}

/** True when `actual` differs from `reference` by at most `percent`% of `reference`. */
export function isWithinPercent(actual, reference, percent) {
  const tolerance = applyPercent(reference, percent).abs();
  return Big(actual).minus(reference).abs().lte(tolerance);
}

export function isWithinOneDollar(leftCents, rightCents) {
  return Math.abs(leftCents - rightCents) <= CENTS_PER_DOLLAR;
}

/**
 * Parses an amount as people type it: "3,000", "$3000.00", "-500", "(500)".
 *
 * @returns {import('./parse-result.js').ParseResult} `value` is integer cents.
 */
export function parseTypedAmount(text) {
  const signedText = text
    .replace(/aud|a?\$/gi, '')
    .replace(/[−–]/g, '-')
    .trim();
  if (signedText === '') return rejectInput('Enter an amount');

  const negative = /^(?:-(.+)|(.+?)(?:-|dr)|\((.+)\))$/i.exec(signedText);
  const digits = (negative?.slice(1).find(Boolean) ?? signedText)
    .replace(/cr$/i, '')
    .trim()
    .replace(/\s(?=\d{3}\b)/g, ',');

  if (/^[\d.]+,\d{1,2}$/.test(digits)) {
    return rejectInput('Use a full stop for cents, such as 3,000.50');
  }
  if (!/^(\d[\d,]*\.?\d*|\.\d+)$/.test(digits)) {
    return rejectInput('Enter an amount such as 3,000.00');
  }
  if (digits.includes(',') && !/^[1-9]\d{0,2}(,\d{3})+(\.|$)/.test(digits)) {
    return rejectInput('Check the commas: each needs three digits after it');
  }
  if (/\.\d{3}/.test(digits)) {
    return rejectInput('Use two digits for cents, and a comma for thousands');
  }

  const dollars = Big(digits.replace(/,/g, ''));
  if (dollars.gte(MAX_TYPED_DOLLARS)) {
    return rejectInput('Enter an amount under $1 billion');
  }
  const cents = dollars.times(CENTS_PER_DOLLAR);
  return acceptValue(roundToCents(negative ? cents.neg() : cents));
}

/** Parses "50", "50%" or "33.33" to a number from 0 to 100. */
export function parseTypedPercent(text) {
  const match = /^(\d{1,3}(?:\.\d{1,2})?)\s*%?$/.exec(text.trim());
  return match && Number(match[1]) <= 100
    ? acceptValue(Number(match[1]))
    : rejectInput('Enter a percentage from 0 to 100');
}
