import { findCellAbove, getLineGap, sliceSpan } from '../layout/index.js';
import { isAddressLine } from '../text/index.js';

const MAX_NAME_LINE_COUNT = 3;
const MAX_LINE_GAP_LINES = 1.5;
const MAX_EDGE_OFFSET_POINTS = 8;
const ADDRESSEE_SCORE = 1.1;
const GREETING_SCORE = 1;
// "Dear Ms Okafor" gives only part of a name.
const GREETED_NAME =
  /(?<=^(?:Dear|Hello|Hi|Welcome(?: back)?|I(?=,)|To:),? )(?!(?:M(?:rs?|s|iss|x)|Dr)\.? \S+$)\p{Lu}[^,!:<]*[^,!:< ]/u;
export const OFFICE_HOLDER =
  /^the (?:director|manager|secretary|trustee|partner|proprietor|treasurer|public officer)s?$/i;
const PREMISES_LINE =
  /^(?:(?:unit|level|suite|shop|lot|apt|flat) ?)?\d|^c\/[o-]/i;

function findLineAbove(page, cell) {
  const above = findCellAbove(page, cell);
  const isInBlock =
    above &&
    getLineGap(above, cell) <= MAX_LINE_GAP_LINES &&
    Math.min(
      Math.abs(above.left - cell.left),
      Math.abs(above.right - cell.right),
    ) <= MAX_EDGE_OFFSET_POINTS;
  return isInBlock ? above : null;
}

function isPartOfAddress({ text }) {
  return isAddressLine(text) || PREMISES_LINE.test(text);
}

/**
 * Finds the postal address blocks of `page` and returns, for each, the lines
 * directly above the address that `isName` accepts, from the top down.
 * @returns {Span[][]}
 */
export function findAddressees(page, isName) {
  const blocks = new Map();
  const cells = page.rows.flatMap(row => row.cells);
  for (const cell of cells.filter(({ text }) => isAddressLine(text))) {
    let line = cell;
    while (line && isPartOfAddress(line)) {
      line = findLineAbove(page, line);
    }
    const lines = [];
    while (
      line &&
      isName(line.text) &&
      !OFFICE_HOLDER.test(line.text) &&
      lines.length < MAX_NAME_LINE_COUNT
    ) {
      lines.unshift(line);
      line = findLineAbove(page, line);
    }
    if (lines.length > 0) {
      blocks.set(lines[0], lines);
    }
  }
  return [...blocks.values()];
}

/**
 * Lists as name candidates whom `page` is addressed to: above a postal address
 * or, less surely, in a greeting or declaration. `isName(text)` accepts a name.
 */
export function listRecipients(page, isName) {
  const greeted = page.rows
    .flatMap(row => row.cells)
    .flatMap(cell => {
      const match = GREETED_NAME.exec(cell.text);
      return match && isName(match[0])
        ? sliceSpan(cell, match.index, match.index + match[0].length)
        : [];
    });
  return [
    ...findAddressees(page, isName).map(([span]) => ({
      text: span.text,
      span,
      score: ADDRESSEE_SCORE,
    })),
    ...greeted.map(span => ({
      text: span.text,
      span,
      score: GREETING_SCORE,
      mayBePartial: true,
    })),
  ];
}
