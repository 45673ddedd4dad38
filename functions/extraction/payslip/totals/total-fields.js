import { sumBy } from '../../../domain/collections.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpansOnFirstPage,
} from '../../layout/index.js';
import { getMagnitude, MIN_YTD_RATIO } from '../amounts.js';
import { RANK } from './candidates.js';
import { isPreTax } from './deductions.js';
import { sumEarnings } from './earnings.js';

// A larger gap suggests a figure from the wrong row or column, and not a line that was missed.
const MAX_RELATIVE_ERROR = 0.25;

/** Builds the gross, tax, net and taxable gross fields of a Reading. */
export function buildTotalFields(items, reading) {
  return [
    buildTotalField('grossPay', 'gross', reading),
    buildTotalField('taxWithheld', 'tax', reading),
    buildTotalField('netPay', 'net', reading),
    buildTaxableGrossField(items, reading),
  ];
}

/** Returns the confidence of the `role` total of `reading`: 'gross', 'tax' or 'net'. */
export function getTotalConfidence(role, reading) {
  const candidate = reading[role];
  // Taxable gross leads to net pay as well as gross does, so only the earnings can tell them apart.
  const isFromTaxable = candidate.items[0].role === 'taxableGross';
  const isBalanced = isFromTaxable
    ? reading.isNetBalanced && reading.isGrossBalanced
    : reading.isNetBalanced || (role === 'gross' && reading.isGrossBalanced);
  const hasConflictingCandidate = reading.candidates[role].some(
    other =>
      other !== candidate &&
      other.rank === RANK.labelled &&
      other.cents > 0 &&
      !isSubtotal(other, reading.earnings) &&
      other.cents < MIN_YTD_RATIO * candidate.cents,
  );

  if (
    (role === 'tax' && reading.isTaxInDoubt) ||
    (role === 'gross' && hasUncountedEarnings(reading)) ||
    isGrossCumulative(reading)
  ) {
    return CONFIDENCE.uncertain;
  }
  // Tax has parts that are labelled like the whole, so a different tax candidate is not a conflict.
  if (isBalanced && (!hasConflictingCandidate || role === 'tax')) {
    return CONFIDENCE.verified;
  }
  if (!reading.isPlausible || candidate.rank <= RANK.derived) {
    return CONFIDENCE.doubtful;
  }
  return candidate.rank === RANK.labelled &&
    !hasConflictingCandidate &&
    !isFromTaxable &&
    reading.relativeError <= MAX_RELATIVE_ERROR &&
    candidate.items.every(isClearlyPrinted)
    ? CONFIDENCE.likely
    : CONFIDENCE.uncertain;
}

// Each of several positions or weeks can have a "Gross" of its own.
function isSubtotal({ cents, items: [total] }, earnings) {
  const parts = earnings.filter(item => item.block === total.block);
  return parts.length < earnings.length && sumEarnings(parts) === cents;
}

// Net pay balances just as well when an allowance is taken for a reimbursement.
function hasUncountedEarnings({ gross, reimbursements }) {
  return reimbursements.some(
    item =>
      item.role !== 'reimbursement' &&
      (item.labelRole === 'earning' || gross.rank < RANK.labelled),
  );
}

// Year-to-date totals balance among themselves too, so only the earnings lines expose them.
function isGrossCumulative({ gross, earnings }) {
  const earningsCents = sumEarnings(earnings);
  return earningsCents > 0 && gross?.cents >= MIN_YTD_RATIO * earningsCents;
}

// Reports whether a total that fails the arithmetic is certainly what the document prints.
function isClearlyPrinted({ amount, labelRole, isTotal }) {
  return !amount.isOcr && !amount.isRepaired && (labelRole !== null || isTotal);
}

function buildTotalField(name, role, reading) {
  const candidate = reading[role];
  if (!candidate) {
    return null;
  }
  const span = joinSpansOnFirstPage(candidate.items.map(item => item.amount));
  return buildMoneyField(
    name,
    candidate.cents,
    getTotalConfidence(role, reading),
    span,
  );
}

function buildTaxableGrossField(items, { gross, deductions }) {
  const figures = items
    .filter(item => item.role === 'taxableGross' && item.amount)
    .map(item => item.amount);
  const expectedCents =
    gross?.cents - sumBy(deductions.filter(isPreTax), getMagnitude);
  const verified = figures.find(figure => figure.cents === expectedCents);
  const figure =
    verified ??
    figures.find(({ cents }) => !(cents > MIN_YTD_RATIO * gross?.cents));
  if (!figure) {
    return null;
  }
  const confidence = verified
    ? CONFIDENCE.verified
    : getReadingConfidence(figure);
  return buildMoneyField('taxableGross', figure.cents, confidence, figure);
}
