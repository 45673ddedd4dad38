import { KIND_CUES } from './vocabulary.js';

const MAX_PAGE_COUNT = 2;
const MIN_CUE_COUNT = 3;
const MIN_LEAD_RATIO = 2;

/**
 * Returns the kind that `pages` plainly are, or null when their wording does
 * not clearly indicate one. Each distinct phrase counts once, so a statement full
 * of "net pay" deposits is still a statement.
 */
export function detectKind(pages) {
  const phrasesByKind = new Map();
  const cells = pages
    .slice(0, MAX_PAGE_COUNT)
    .flatMap(page => page.rows)
    .flatMap(row => row.cells);
  for (const cell of cells) {
    const match = KIND_CUES.matchWithin(cell.text);
    if (match) {
      const phrases = phrasesByKind.get(match.key) ?? new Set();
      phrasesByKind.set(match.key, phrases.add(match.phrase));
    }
  }
  const [best, runnerUp] = [...phrasesByKind]
    .map(([kind, phrases]) => ({ kind, cueCount: phrases.size }))
    .sort((first, second) => second.cueCount - first.cueCount);
  const isPlain =
    best?.cueCount >= MIN_CUE_COUNT &&
    best.cueCount > MIN_LEAD_RATIO * (runnerUp?.cueCount ?? 0);
  return isPlain ? best.kind : null;
}
