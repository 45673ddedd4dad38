import { getPrintedCents } from './row-parts.js';
import { CREDIT_HINTS, DEBIT_HINTS, DIRECTION_WORDS } from './vocabulary.js';

const SIGN_BY_KEY = { debit: -1, credit: 1 };

/**
 * Sets `amountCents` and `signBasis` on each entry that has an amount.
 * 'printed' is beyond doubt, so the running balance may not change it;
 * 'implied' follows from position or from the absence of a mark;
 * 'guessed' rests on the description alone.
 */
export function applySigns(entries) {
  const amounts = entries
    .filter(entry => entry.amount && entry.membership === 'regular')
    .map(entry => entry.amount);
  const conventions = {
    unmarkedSign: findUnmarkedSign(amounts),
    hasBothSections: ['debit', 'credit'].every(key =>
      entries.some(entry => entry.sectionKey === key),
    ),
    areDebitsMarked: isMostlyNegative(
      amounts.filter(({ key }) => key === 'debit'),
    ),
  };
  for (const entry of entries.filter(({ amount }) => amount)) {
    const { sign, signBasis } = findSign(entry, conventions);
    entry.amountCents = sign * entry.amount.magnitudeCents || 0;
    entry.signBasis = signBasis;
  }
}

function isNegative(figure) {
  return getPrintedCents(figure) < 0;
}

function isMostlyNegative(figures) {
  return figures.filter(isNegative).length * 2 > figures.length;
}

// A single column marks one direction, and its unmarked amounts go the other way.
function findUnmarkedSign(amounts) {
  const marked = amounts.filter(
    ({ key, signMarker }) => key === 'amount' && signMarker,
  );
  if (marked.length === 0) {
    return null;
  }
  return marked.every(isNegative) ? 1 : -1;
}

function findSign(entry, conventions) {
  const { amount } = entry;
  if (amount.key !== 'amount') {
    return findColumnSign(amount, conventions);
  }
  if (amount.signMarker) {
    return { sign: isNegative(amount) ? -1 : 1, signBasis: 'printed' };
  }
  const statedSign = findStatedSign(entry, conventions);
  const sign = statedSign ?? conventions.unmarkedSign;
  if (sign && !amount.span.isOcr) {
    return {
      sign,
      signBasis: statedSign ? 'implied' : 'printed',
    };
  }
  const hintedSign = findHintedSign(entry.description);
  // OCR loses about one minus sign in seven.
  const isMarkLost = !statedSign && sign === 1 && hintedSign === -1;
  return sign && !isMarkLost
    ? { sign, signBasis: 'implied' }
    : { sign: hintedSign ?? -1, signBasis: 'guessed' };
}

// Where no amount is marked, a "Withdrawal" cell or the section's heading gives the direction.
function findStatedSign(
  { lines, sectionKey },
  { unmarkedSign, hasBothSections },
) {
  if (hasBothSections && SIGN_BY_KEY[sectionKey]) {
    return SIGN_BY_KEY[sectionKey];
  }
  const cells = unmarkedSign ? [] : lines.flatMap(({ row }) => row.cells);
  const match = cells
    .map(({ text }) => DIRECTION_WORDS.matchWhole(text))
    .find(Boolean);
  return SIGN_BY_KEY[match?.key] ?? null;
}

// A minus in a column of unsigned amounts is a reversal.
function findColumnSign(amount, { areDebitsMarked }) {
  const isClear = amount.isCertain && !amount.span.isOcr;
  const isReversal =
    isNegative(amount) &&
    (amount.key === 'credit' || (isClear && !areDebitsMarked));
  return {
    sign: SIGN_BY_KEY[amount.key] * (isReversal ? -1 : 1),
    signBasis: isClear ? 'printed' : 'implied',
  };
}

/** Returns 1 or -1 when the words of `description` imply a direction, else null. */
export function findHintedSign(description) {
  if (CREDIT_HINTS.matchWithin(description)) {
    return 1;
  }
  return DEBIT_HINTS.matchWithin(description) ? -1 : null;
}
