import { listMatches } from '../text/index.js';
import {
  getAlignmentError,
  getHorizontalOverlap,
  getLineGap,
  sliceSpan,
} from './spans.js';

const MAX_VALUE_GAP_LINES = 2.2;
const MAX_LOOKAHEAD_ROWS = 4;
// An optional plural, as in "Name(s):", belongs to the label.
const LEADING_SEPARATORS = /^(?:\(s\)|\/s\b)?(?:[\s:;.,=#)?]|[–—-](?![$\d]))*/i;

/**
 * Finds each label of `vocabulary` on a page, with the spans where its value may be: the rest of
 * its cell, the next cell and the cell below. The caller takes the first that parses as its type.
 * @returns {{ key, label: Span, values: (Span & { relation: 'inline'|'right'|'below' })[] }[]}
 */
export function findPairs(page, vocabulary) {
  return page.rows.flatMap(row =>
    row.cells.flatMap((cell, cellIndex) =>
      listMatches(cell.text, vocabulary).map((match, index, matches) => {
        const separatorLength = LEADING_SEPARATORS.exec(
          cell.text.slice(match.end),
        )[0].length;
        const nextMatch = matches[index + 1];
        const inlineValue = sliceSpan(
          cell,
          match.end + separatorLength,
          nextMatch?.start,
        );
        const label = {
          ...sliceSpan(cell, match.start, match.end),
          rowIndex: row.index,
        };
        const rightCell = row.cells
          .slice(cellIndex + 1)
          .find(other => /\w/.test(other.text));
        const values = [
          [inlineValue, 'inline'],
          [nextMatch ? null : rightCell, 'right'],
          [inlineValue ? null : findCellBelow(page, label), 'below'],
        ]
          .filter(([span]) => span)
          .map(([span, relation]) => ({ ...span, relation }));
        return { key: match.key, label, values };
      }),
    ),
  );
}

/** Returns the cell that holds `span`, which needs a `rowIndex`. */
export function findCellOf(page, span) {
  return page.rows[span.rowIndex].cells.findLast(
    cell => cell.left <= span.left,
  );
}

/** Returns the cell directly under `span`, which needs a `rowIndex`, or null. */
export function findCellBelow(page, span) {
  const rows = page.rows.slice(
    span.rowIndex + 1,
    span.rowIndex + 1 + MAX_LOOKAHEAD_ROWS,
  );
  const cell = findAlignedCell(rows, span);
  return cell && getLineGap(span, cell) <= MAX_VALUE_GAP_LINES ? cell : null;
}

/** Returns the cell directly over `span`, which needs a `rowIndex`, or null. */
export function findCellAbove(page, span) {
  const rows = page.rows.slice(
    Math.max(span.rowIndex - MAX_LOOKAHEAD_ROWS, 0),
    span.rowIndex,
  );
  const cell = findAlignedCell(rows.reverse(), span);
  return cell && getLineGap(cell, span) <= MAX_VALUE_GAP_LINES ? cell : null;
}

function findAlignedCell(rows, span) {
  for (const row of rows) {
    const [cell] = row.cells
      .filter(other => getHorizontalOverlap(other, span) > 0)
      .sort(
        (first, second) =>
          getAlignmentError(first, span) - getAlignmentError(second, span),
      );
    if (cell) {
      return cell;
    }
  }
  return null;
}
