import { sumBy } from '../../../domain/collections.js';
import { findBest, getMagnitude } from '../amounts.js';
import { RANK } from './candidates.js';
import { selectDeductions } from './deductions.js';
import { selectEarnings } from './earnings.js';
import { listGrossCandidates } from './gross.js';
import { listNetCandidates } from './net.js';
import { isTaxInDoubt, listTaxCandidates } from './tax.js';

const BALANCE_SCORE = 3;
const CHANGE_PENALTY = 0.6;
const IMPLAUSIBLE_PENALTY = 2;
const MISPLACED_PENALTY = 1;
const MAX_TAX_TO_GROSS_RATIO = 0.65;
const MAX_PAID_TO_GROSS_RATIO = 1.35;

/**
 * One consistent choice of totals and lines.
 * @typedef {object} Reading
 * @property {Candidate} [gross]
 * @property {Candidate} [tax]
 * @property {Candidate} [net]
 * @property {Item[]} earnings
 * @property {Item[]} deductions
 * @property {Item[]} reimbursements
 * @property {boolean} isGrossBalanced The earnings add up to a gross that is printed apart from them.
 * @property {boolean} isNetBalanced Gross − tax − deductions + reimbursements is net.
 * @property {boolean} isPlausible Tax and net are not too large for gross.
 * @property {number} relativeError How far net is from balancing, as a fraction of gross, or NaN.
 * @property {boolean} isTaxInDoubt
 * @property {{ gross, tax, net }} candidates Every Candidate that was considered.
 */

/** Tries each combination of candidate totals and returns the Reading that adds up best. */
export function reconcileItems(items) {
  const candidates = {
    gross: listGrossCandidates(items),
    tax: listTaxCandidates(items),
    net: listNetCandidates(items),
  };
  const readings = listOptions(candidates.gross).flatMap(gross => {
    const earnings = selectEarnings(items, gross?.cents ?? NaN);
    return listOptions(candidates.tax).flatMap(tax =>
      listOptions(candidates.net).map(net =>
        buildReading(items, { gross, tax, net }, earnings),
      ),
    );
  });
  const best = findBest(readings, reading => reading.score);
  return {
    ...best,
    candidates,
    isTaxInDoubt: isTaxInDoubt(items, best.tax?.cents),
  };
}

// Leaving a total empty competes with the candidates that only arithmetic could justify.
function listOptions(candidates) {
  return candidates.some(candidate => candidate.rank > RANK.misplaced)
    ? candidates
    : [undefined, ...candidates];
}

function buildReading(items, totals, earnings) {
  const { gross, tax, net } = totals;
  const gapCents = gross?.cents - (tax?.cents ?? 0) - net?.cents;
  const outgoings = selectDeductions(items, {
    countedItems: [...earnings.items, ...(net?.items ?? [])],
    gapCents,
    isGrossLabelled: gross?.rank === RANK.labelled,
  });
  const { deductions, reimbursements } = outgoings;
  const isNetBalanced =
    outgoings.isBalanced && !isTrivialBalance(totals, deductions);
  const isGrossBalanced = earnings.isBalanced && !gross.isSum;
  const isPlausible = !(
    tax?.cents > MAX_TAX_TO_GROSS_RATIO * gross?.cents ||
    net?.cents + (tax?.cents ?? 0) > MAX_PAID_TO_GROSS_RATIO * gross?.cents
  );
  const errorCents =
    gapCents -
    sumBy(deductions, getMagnitude) +
    sumBy(reimbursements, getMagnitude);
  const relativeError = Math.abs(errorCents / gross?.cents);
  const score =
    sumBy([gross, tax, net].filter(Boolean), scoreCandidate) +
    (isGrossBalanced ? scoreBalance(earnings) / 2 : 0) +
    (isNetBalanced ? scoreBalance(outgoings) : 0) -
    (isPlausible ? 0 : IMPLAUSIBLE_PENALTY) -
    (relativeError < 1 ? relativeError : 1);
  return {
    ...totals,
    earnings: earnings.items,
    deductions,
    reimbursements,
    isGrossBalanced,
    // With both an unlabelled total and changed lines, too many sums exist for a match to prove anything.
    isNetBalanced:
      isNetBalanced &&
      ((isLabelledNet(net) && !gross.isSum) || outgoings.changeCount < 2),
    isPlausible,
    relativeError,
    score,
  };
}

function isLabelledNet(net) {
  return net.items[0].labelRole === 'net';
}

// A column of zeros always balances. With no label for net pay, so does a second printing of gross
// when tax is missing, and any deduction that is exchanged with the true net pay.
function isTrivialBalance({ gross, tax, net }, deductions) {
  return (
    gross.cents === 0 ||
    (!isLabelledNet(net) &&
      (!tax || deductions.some(item => getMagnitude(item) > net.cents)))
  );
}

function scoreCandidate(candidate) {
  return (
    candidate.score -
    (candidate.rank === RANK.misplaced ? MISPLACED_PENALTY : 0)
  );
}

function scoreBalance({ changeCount }) {
  return BALANCE_SCORE - CHANGE_PENALTY * changeCount;
}
