import { findNeighbour } from './sections.js';
import { getHorizontalOverlap } from './spans.js';

const MAX_EDGE_OFFSET_POINTS = 8;

/**
 * Drops those of the label `cells` that belong to a panel on the left, such as a sidebar or the
 * heading of another table. The rows above and below show where the table of `figures` begins.
 */
export function dropOtherPanelCells(cells, figures, nearRows, lowerTokens) {
  if (cells.length < 2) {
    return cells;
  }
  const extent = { left: cells.at(-1).left, right: figures.at(-1).right };
  const startsAtEdge = edges => cell =>
    edges.some(edge => Math.abs(cell.left - edge) <= MAX_EDGE_OFFSET_POINTS);
  const startIndexes = [
    cells.findIndex(startsAtEdge(listEdgesAbove(cells[0], extent, nearRows))),
    cells.findLastIndex(startsAtEdge(listEdgesBelow(lowerTokens))),
  ];
  return cells.slice(
    Math.max(countHeadings(cells, lowerTokens), ...startIndexes),
  );
}

/**
 * Reports whether `figure` begins a table with no labels on the right of `previousFigure`: the row
 * above has an entry over the one, and a run of headings over the other.
 */
export function startsUnlabelledPanel(figure, previousFigure, upperRow) {
  if (
    !previousFigure ||
    !upperRow ||
    figure.isInline ||
    !findNeighbour(upperRow.entries, previousFigure)
  ) {
    return false;
  }
  const headings = upperRow.freeCells.filter(
    cell => cell.left > previousFigure.right && /[a-z]{3}/i.test(cell.text),
  );
  return headings.length > 1 && findNeighbour(headings, figure) !== null;
}

// Two or more leading cells with an amount under each are the headings of a table on the left.
function countHeadings(cells, lowerTokens) {
  const count = cells.findIndex(
    cell =>
      !lowerTokens.some(
        token => token.figure?.isMoney && getHorizontalOverlap(token, cell) > 0,
      ),
  );
  return count > 1 ? count : 0;
}

function listEdgesAbove(firstCell, extent, nearRows) {
  for (const { entries, columns } of nearRows) {
    const entry = findNeighbour(entries, extent);
    if (entry) {
      return [entry.left, entry.section.left];
    }
    const title = columns.find(
      column => getHorizontalOverlap(column, extent) > 0,
    );
    if (title) {
      // A heading to the left of `firstCell` is the title of another panel.
      const isHeaderRow = columns.some(
        column =>
          column !== title && column.key && column.right > firstCell.left,
      );
      return [(isHeaderRow ? columns[0] : title).left];
    }
  }
  return [];
}

// A label between two amounts is the left edge of a second table.
function listEdgesBelow(tokens) {
  const isAmount = index => tokens[index]?.figure?.isMoney;
  return tokens
    .filter(
      (token, index) =>
        !token.figure &&
        !token.isInline &&
        isAmount(index - 1) &&
        isAmount(index + 1),
    )
    .map(token => token.left);
}
