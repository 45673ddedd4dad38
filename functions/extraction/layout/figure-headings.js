import { findColumn } from './columns.js';
import { findNeighbour } from './sections.js';
import {
  createSpan,
  getAlignmentError,
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
} from './spans.js';

const MAX_WRAP_GAP_LINES = 0.5;
const MAX_WRAP_OFFSET_POINTS = 4;
const MAX_HEADING_GAP_LINES = 4;
const MIN_GRID_WIDTH = 3;

/** Returns the column over `figure`. It stays in force down the page until a header row replaces it. */
export function findFigureColumn(figure, upperRows) {
  const index = upperRows.findIndex(row => findRowColumn(row, figure));
  // A header can be spread over two rows, with the heading directly over the figure in the upper.
  const columns =
    index === -1
      ? []
      : upperRows
          .slice(index, index + 2)
          .map(row => findRowColumn(row, figure));
  const isDirectlyOver = column =>
    column && getHorizontalOverlap(column, figure) > 0;
  return (
    (!isDirectlyOver(columns[0]) &&
    columns[1]?.key &&
    isDirectlyOver(columns[1])
      ? columns[1]
      : columns[0]) ?? null
  );
}

/**
 * Adds to each of `figures` the `heading` printed directly over it, whatever its wording: the title
 * of a tile, or one of "Gross | Tax | Net". A figure under another shares its heading.
 */
export function attachHeadings(figures, upperRows) {
  const gridFigures = figures.length >= MIN_GRID_WIDTH ? figures : [];
  const headings = figures.map(figure =>
    findHeading(figure, gridFigures, upperRows),
  );
  return figures.map((figure, index) => {
    const heading = headings[index];
    const siblingFigures = figures.filter(
      (_, other) => heading && headings[other]?.words[0] === heading.words[0],
    );
    return {
      ...figure,
      heading:
        siblingFigures.length > 1
          ? takeOwnWords(heading, figure, siblingFigures)
          : heading,
    };
  });
}

function findRowColumn({ columns, entries }, figure) {
  const keyCount = columns.filter(column => column.key).length;
  const column =
    keyCount > 0 && !findNeighbour(entries, figure)
      ? findColumn(columns, figure)
      : null;
  const isHeaderRow =
    keyCount > 1 || (entries.length === 0 && columns.length > 2);
  return column?.key || isHeaderRow ? column : null;
}

// A column of a grid can be blank for several rows, so the distance to its heading is measured from
// the highest row that has a figure over one of `gridFigures`.
function findHeading(figure, gridFigures, upperRows) {
  let gridTop = figure;
  for (const [index, { entries, freeCells }] of upperRows.entries()) {
    const isNear = span => getLineGap(span, gridTop) <= MAX_HEADING_GAP_LINES;
    const upperSpan = findNeighbour(
      entries.flatMap(entry => [...entry.labelCells, ...entry.figures]),
      figure,
    );
    if (upperSpan) {
      return (isNear(upperSpan) && upperSpan.heading) || null;
    }
    const cell = findColumn(freeCells, figure);
    if (
      cell &&
      (freeCells.length > 2 || getHorizontalOverlap(cell, figure) > 0)
    ) {
      return isNear(cell)
        ? joinUpperLine(cell, upperRows.slice(index + 1, index + 3))
        : null;
    }
    gridTop =
      entries.find(
        entry =>
          isNear(entry) &&
          gridFigures.some(other => findNeighbour(entry.figures, other)),
      ) ?? gridTop;
  }
  return null;
}

function joinUpperLine(cell, upperRows) {
  const upperCell = upperRows
    .flatMap(row => row.freeCells)
    .find(
      other =>
        getLineGap(other, cell) <= MAX_WRAP_GAP_LINES &&
        getAlignmentError(other, cell) <= MAX_WRAP_OFFSET_POINTS,
    );
  return upperCell ? joinSpans([upperCell, cell]) : cell;
}

// The headings of narrow columns run together in one cell.
function takeOwnWords(heading, figure, siblingFigures) {
  const words = heading.words.filter(word =>
    siblingFigures.every(
      other =>
        getHorizontalOverlap(word, other) <= getHorizontalOverlap(word, figure),
    ),
  );
  return words.length > 0 ? createSpan(words, heading) : null;
}
