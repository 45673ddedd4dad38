import { sumBy } from '../../../domain/collections.js';
import { getMagnitude } from '../amounts.js';

/** How directly the document states a candidate. */
export const RANK = { labelled: 3, implied: 2, derived: 1, misplaced: 0 };

const MAX_CANDIDATE_COUNT = 4;
const REPEAT_SCORE = 0.4;
const TOTAL_SCORE = 0.3;

/**
 * One possible value of a total.
 * @typedef {object} Candidate
 * @property {number} cents
 * @property {number} rank
 * @property {Item[]} items The printed amounts that it is read from.
 * @property {number} printCount How many times this value is printed.
 * @property {number} score
 */

/** Makes a Candidate of each item that `isMatch` accepts. */
export function listPrinted(items, isMatch, rank) {
  return items
    .filter(item => item.amount && isMatch(item))
    .map(item => sumCandidate([item], rank));
}

/** A banner total can sit under the year-to-date column or section without belonging to it. */
export function listMisplaced(items, role) {
  return items
    .filter(
      item =>
        item.role === role && !item.amount && item.ytd && item.scope !== 'ytd',
    )
    .map(item =>
      sumCandidate(
        [{ ...item, amount: item.ytd, ytd: undefined }],
        RANK.misplaced,
      ),
    );
}

/** Makes one Candidate of the sum of `items`. */
export function sumCandidate(items, rank) {
  return { cents: sumBy(items, getMagnitude), rank, items };
}

/**
 * Merges equal candidates and keeps the best few. Where the document labels a total, nothing
 * computed may replace it, since that would repair the document.
 */
export function rankCandidates(allCandidates) {
  const candidates = allCandidates
    .filter(candidate => candidate.items.length > 0)
    .map(candidate =>
      candidate.items.every(item => item.amount.isMoney)
        ? candidate
        : { ...candidate, rank: Math.min(candidate.rank, RANK.derived) },
    )
    .sort((first, second) => second.rank - first.rank);
  const isLabelled = candidates[0]?.rank === RANK.labelled;
  return candidates
    .filter(
      (candidate, index) =>
        candidates.findIndex(other => other.cents === candidate.cents) ===
        index,
    )
    .filter(
      candidate =>
        !isLabelled || candidate.rank === RANK.labelled || candidate.isVariant,
    )
    .map(candidate => {
      const printCount = candidates.filter(
        other => other.cents === candidate.cents,
      ).length;
      return {
        ...candidate,
        printCount,
        score:
          candidate.rank +
          REPEAT_SCORE * Math.min(printCount - 1, 2) +
          (candidate.items[0].isTotal ? TOTAL_SCORE : 0),
      };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}
