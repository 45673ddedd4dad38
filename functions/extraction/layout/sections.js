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
 * @param {object[]} upperRows The rows above, nearest first, each with `entries`, `freeCells` and `columns`.
 */
export function findSection(entry, upperRows, getSectionKey) {
  const extent = { left: entry.left - MAX_INDENT_POINTS, right: entry.right };
  const isAbove = span => getHorizontalOverlap(span, extent) > 0;
  const keys = [];
  let hasHeader = false;
  let { top } = entry;
  for (const row of upperRows) {
    const headings = row.freeCells.filter(
      cell => isAbove(cell) && /[a-z]{2}|\$/i.test(cell.text),
    );
    const columns = row.columns.filter(column => column.key && isAbove(column));
    const key = findHeadingKey(headings, columns, entry, getSectionKey);
    if (key) {
      keys.push(key);
    }
    if (key || columns.length > 0) {
      top = (columns[0] ?? headings[0]).top;
    }
    hasHeader ||= columns.length > 0;
    const neighbour = findNeighbour(row.entries, entry);
    if (neighbour && keys.length === 0 && !hasHeader) {
      return getLineGap(neighbour, entry) > MAX_BLOCK_GAP_LINES
        ? { ...neighbour.section, isDetached: true }
        : neighbour.section;
    }
    const isPastHeading =
      (keys.length > 0 || hasHeader) &&
      !key &&
      columns.length === 0 &&
      headings.length > 0;
    if (neighbour || isPastHeading) {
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
function findHeadingKey(headings, columns, entry, getSectionKey) {
  const labelRight = (entry.label ?? entry).right;
  const isTitle = heading =>
    heading.left < labelRight ||
    !findNeighbour(columns, heading) ||
    headings.length === 1;
  return headings
    .filter(isTitle)
    .map(heading => getSectionKey(heading.text))
    .find(Boolean);
}
