import { getHorizontalOverlap, getLineGap } from './spans.js';

const MAX_INDENT_POINTS = 25;
const MAX_BLOCK_GAP_LINES = 3;

/**
 * A block of entries with nothing between them but small gaps.
 * @typedef {object} Section
 * @property {string|null} key The key of its heading, or null under an unrecognised one.
 * @property {string|null} parentKey The key of a heading stacked directly above its own.
 * @property {number} top Where its heading begins, in points.
 * @property {boolean} isDetached True when a wide gap separates it from that heading.
 */

/**
 * Returns the section of `entry` by searching upwards within its own horizontal extent, so that
 * tables standing side by side each keep their heading.
 * @param {object[]} upperRows The rows above, nearest first, each with `entries` and `headings`.
 */
export function findSection(entry, upperRows, getSectionKey) {
  const extent = { left: entry.left - MAX_INDENT_POINTS, right: entry.right };
  const isAbove = span => getHorizontalOverlap(span, extent) > 0;
  const keys = [];
  let hasHeader = false;
  let { top } = entry;
  for (const row of upperRows) {
    const headings = row.headings.filter(isAbove);
    const key = findHeadingKey(headings, entry, getSectionKey);
    if (key) {
      keys.push(key);
      top = headings[0].top;
    }
    hasHeader ||= headings.some(heading => heading.key);
    const neighbour = findNeighbour(row.entries, entry);
    if (neighbour && keys.length === 0 && !hasHeader) {
      return getLineGap(neighbour, entry) > MAX_BLOCK_GAP_LINES
        ? { ...neighbour.section, isDetached: true }
        : neighbour.section;
    }
    if (neighbour || (keys.length > 0 && !key && headings.length > 0)) {
      break;
    }
  }
  return {
    key: keys[0] ?? null,
    parentKey: keys[1] ?? null,
    top,
    isDetached: false,
  };
}

/** Returns the one of `spans` that shares the most width with `extent`, or null. */
export function findNeighbour(spans, extent) {
  const getOverlap = span => getHorizontalOverlap(span, extent);
  const [neighbour = null] = spans
    .filter(span => getOverlap(span) > 0)
    .sort((first, second) => getOverlap(second) - getOverlap(first));
  return neighbour;
}

// In a header row only the cells over the labels can name the section. The rest name columns.
function findHeadingKey(headings, entry, getSectionKey) {
  const labelRight = (entry.label ?? entry).right;
  const isTitle = heading =>
    heading.left < labelRight || !heading.key || headings.length === 1;
  return headings
    .filter(isTitle)
    .map(heading => getSectionKey(heading.text))
    .find(Boolean);
}
