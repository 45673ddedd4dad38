import { readColumns } from './columns.js';
import { attachHeadings, findFigureColumn } from './figure-headings.js';
import { dropOtherPanelCells, startsUnlabelledPanel } from './panels.js';
import { findNeighbour, findSection, isInGrid } from './sections.js';
import { getHorizontalOverlap, getLineGap, joinSpans } from './spans.js';
import { splitRow } from './tokens.js';

const MAX_CAPTION_GAP_LINES = 1.6;
const MAX_LOOKBACK_ROWS = 4;
// Text that stands between the figures of one entry: "76.00 hours @ $35.35 per hour = $2,686.60".
const UNIT_PATTERN =
  /^(?:[^a-z]|hours?|hourly|hrs?|h|days?|units?|weeks?|wks?|shifts?|kms?|each|ea|per|an|at|ph?|x)*$/i;

// "Hours: 76.00  Rate: $40.00  Amount: $3,040.00" is one entry too.
const STEP_LABEL = /^(?:rate|amount):$/i;
const MAX_FACTOR = 250;

/**
 * A label and the figures that follow it in one table.
 * @typedef {object} Entry
 * @property {Span|null} label All of `labelCells`.
 * @property {Span[]} labelCells
 * @property {Span|null} leftCell The text before `labelCells`, which seems to be another panel's.
 * @property {Span|null} caption Free text directly above: a tile's title or a wrapped label.
 * @property {(Span & { value, cents, isMoney, isRepaired, isInline, column, heading, suffix })[]} figures
 *   `suffix` is the span of text that follows the figure in its row.
 * @property {import('./sections.js').Section} section
 */

/**
 * Reads every figure of a page with its label, column and section.
 * `getColumnKey(text)` and `getSectionKey(text)` recognise the caller's headings, or return null.
 * @returns {(Span & Entry)[]} In reading order.
 */
export function readEntries(page, { getColumnKey, getSectionKey }) {
  const upperRows = [];
  const tokenRows = page.rows.map(splitRow);
  for (const [rowIndex, tokens] of tokenRows.entries()) {
    const entries = groupTokens(tokens, upperRows).map(group =>
      buildEntry(group, upperRows, tokenRows[rowIndex + 1] ?? []),
    );
    for (const [index, entry] of entries.entries()) {
      entry.section = isInGrid(entry, entries[index - 1], upperRows)
        ? entries[index - 1].section
        : findSection(entry, upperRows, getSectionKey);
    }
    const freeCells = tokens.filter(
      (token, index) =>
        !token.isInline &&
        !(tokens[index - 1]?.figure && UNIT_PATTERN.test(token.text)) &&
        entries.every(entry => getHorizontalOverlap(entry, token) <= 0),
    );
    // A heading that wraps beside single-line ones puts a row between its two lines.
    const upperCells = upperRows
      .slice(0, 2)
      .reverse()
      .flatMap(upper => upper.freeCells);
    const columns = readColumns(freeCells, upperCells, getColumnKey);
    upperRows.unshift({ entries, freeCells, columns });
  }
  return upperRows.reverse().flatMap(row => row.entries);
}

function groupTokens(tokens, upperRows) {
  const groups = [{ cells: [], figures: [] }];
  tokens.forEach((token, index) => {
    if (
      token.figure &&
      startsUnlabelledPanel(token, groups.at(-1).figures.at(-1), upperRows[0])
    ) {
      groups.push({ cells: [], figures: [] });
    }
    const group = groups.at(-1);
    const next = tokens[index + 1];
    const suffix =
      token.figure && next && !next.figure
        ? {
            ...next,
            column: findFigureColumn(next, upperRows),
            isLast: next === tokens.at(-1),
          }
        : null;
    if (token.figure && !isCode(token, suffix)) {
      const { figure, ...span } = token;
      group.figures.push({
        ...span,
        ...figure,
        suffix,
        column: findFigureColumn(token, upperRows),
      });
    } else if (group.figures.length === 0) {
      group.cells.push(token);
    } else if (isLabelContinued(group.figures, token)) {
      group.cells.push(group.figures.pop(), token);
    } else if (!isInsideEntry(token, group)) {
      groups.push({ cells: [token], figures: [] });
    }
  });
  return groups.filter(group => group.figures.length > 0);
}

// A whole number that text follows is a pay code or an item number.
function isCode({ figure }, suffix) {
  return (
    !figure.isMoney &&
    Number.isInteger(figure.value) &&
    !UNIT_PATTERN.test(suffix?.text ?? '')
  );
}

// "Overtime 1.50 weekday" is one label: a multiplier is no amount.
function isLabelContinued(figures, token) {
  return (
    figures.length === 1 &&
    figures[0].isInline &&
    token.isInline &&
    /^[0-3]\.\d+$/.test(figures[0].text) &&
    !UNIT_PATTERN.test(token.text)
  );
}

// Text does not begin a new entry while a bracket is open or only a rate has been printed.
function isInsideEntry(token, { cells, figures }) {
  const isBracketOpen = /\([^)]*$/.test(joinSpans([...cells, ...figures]).text);
  return (
    (!token.figure && UNIT_PATTERN.test(token.text)) ||
    (STEP_LABEL.test(token.text) &&
      figures.every(({ value }) => value <= MAX_FACTOR)) ||
    (token.isInline && isBracketOpen) ||
    (cells.length > 0 &&
      figures.at(-1).isPrecise &&
      figures.at(-1).column !== null)
  );
}

function buildEntry({ cells, figures }, upperRows, lowerTokens) {
  const nearRows = upperRows.slice(0, MAX_LOOKBACK_ROWS);
  const labelCells = dropOtherPanelCells(cells, figures, nearRows, lowerTokens);
  const span = joinSpans([...labelCells, ...figures]);
  return {
    ...span,
    rowIndex: figures[0].rowIndex,
    label: labelCells.length > 0 ? joinSpans(labelCells) : null,
    labelCells,
    leftCell: cells.at(-labelCells.length - 1) ?? null,
    caption: findCaption(
      labelCells.length > 0 ? span : { ...span, left: 0 },
      nearRows,
    ),
    figures: attachHeadings(figures, upperRows),
  };
}

function findCaption(extent, nearRows) {
  for (const { entries, freeCells } of nearRows) {
    if (findNeighbour(entries, extent)) {
      return null;
    }
    const cells = freeCells.filter(
      cell => getHorizontalOverlap(cell, extent) > 0,
    );
    if (cells.length > 0) {
      return cells.length === 1 &&
        getLineGap(cells[0], extent) <= MAX_CAPTION_GAP_LINES
        ? cells[0]
        : null;
    }
  }
  return null;
}
