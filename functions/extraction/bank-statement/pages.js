import { removeScanNoise } from '../forms/scan-noise.js';
import { findDateRange } from '../text/index.js';
import { addAmbiguousDates } from './ambiguous-dates.js';
import { findTableHeaders } from './columns.js';
import { completeDayNumbers } from './day-numbers.js';
import { splitMergedCells } from './merged-cells.js';
import {
  splitSidebar,
  splitSummarySidebar,
  splitSideBySideTables,
} from './panels.js';
import { findPeriods } from './period.js';
import { splitRowParts } from './row-parts.js';

const MAX_PREAMBLE_ROW_COUNT = 30;
const MARGIN_ROW_COUNT = 4;
const PAGE_NUMBER =
  /\bpage:? ?(\d+) ?(?:of|\/) ?(\d+)|^([1-9]\d*) ?(?:of|\/) ?([1-9]\d?)$/i;

/** Returns `page` with the rows that `isMasked` selects emptied, so that row indexes stay valid. */
export function maskRows(page, isMasked) {
  const rows = page.rows.map(row =>
    isMasked(row) ? { index: row.index, text: '', words: [], cells: [] } : row,
  );
  return { ...page, rows };
}

/**
 * Splits the pages of a file into statements. Another statement begins, after
 * some transactions, on a page that is numbered 1 or that heads itself with a
 * period outside the current one.
 * @returns {{ pages, rowParts, headers, isPageMissing: boolean }[]} A sidebar is a page of its own.
 */
export function splitStatements(pages) {
  const groups = [];
  for (const layout of pages.map(analysePageLayout)) {
    const group = groups.at(-1);
    if (!group || (group.hasTable && startsStatement(layout, group))) {
      groups.push({ layouts: [], period: null, hasTable: false });
    }
    const current = groups.at(-1);
    current.layouts.push(layout);
    current.period ??= layout.period;
    current.hasTable ||= layout.hasTable;
  }
  return groups.map(({ layouts }) => ({
    pages: layouts.flatMap(layout => layout.pages),
    rowParts: completeDayNumbers(layouts.flatMap(layout => layout.rowParts)),
    headers: new Map(layouts.flatMap(layout => layout.headers)),
    isPageMissing: layouts.some(
      layout => layout.numbering?.pageCount > layouts.length,
    ),
  }));
}

function readRows(page) {
  const printedParts = addAmbiguousDates(page.rows.map(splitRowParts));
  const headers = findTableHeaders(printedParts);
  return { page, rowParts: splitMergedCells(printedParts, headers), headers };
}

// Returns the page's tables, each with its rows, and the panels beside them.
function readPanels(page) {
  const whole = readRows(page);
  const [columns] = whole.headers.values();
  const tablePages = columns && splitSideBySideTables(page, columns);
  if (tablePages) {
    return { tables: tablePages.map(readRows), sidebarPages: [] };
  }
  const split = columns
    ? splitSidebar(page, whole.rowParts, columns)
    : splitSummarySidebar(page, whole.rowParts);
  return split
    ? { tables: [readRows(split.tablePage)], sidebarPages: [split.sidebarPage] }
    : { tables: [whole], sidebarPages: [] };
}

function analysePageLayout(printedPage) {
  const { tables, sidebarPages } = readPanels(removeScanNoise(printedPage));
  const [{ page, rowParts, headers }] = tables;
  const tableIndex = rowParts.findIndex(
    (parts, index) =>
      headers.has(parts) || startsTransaction(parts, rowParts[index + 1]),
  );
  const preambleRowCount =
    tableIndex === -1 ? MAX_PREAMBLE_ROW_COUNT : tableIndex;
  const preamble = maskRows(page, row => row.index >= preambleRowCount);
  return {
    pages: [...sidebarPages, ...tables.map(table => table.page)],
    rowParts: tables.flatMap(table => table.rowParts),
    headers: tables.flatMap(table => [...table.headers]),
    hasTable: tableIndex !== -1,
    period: [preamble, ...sidebarPages]
      .flatMap(findPeriods)
      .find(period => period.isLabelled || !period.isImplied),
    numbering: findNumbering([
      ...preamble.rows,
      ...page.rows.slice(-MARGIN_ROW_COUNT),
    ]),
  };
}

function startsTransaction({ row, dates, figures, texts }, nextParts) {
  const isDateFirst = dates[0]?.span.left === row.left;
  const isDateHeading = texts.length === 0 && nextParts?.figures.length > 0;
  return (
    isDateFirst &&
    (isDateHeading || figures.some(figure => !figure.isPlain)) &&
    !findDateRange(row.cells[0].text)
  );
}

function findNumbering(rows) {
  const match = rows
    .flatMap(row => row.cells)
    .map(cell => PAGE_NUMBER.exec(cell.text))
    .find(Boolean);
  if (!match) {
    return null;
  }
  const [pageNumber, pageCount] = match.slice(1).filter(Boolean).map(Number);
  return { pageNumber, pageCount };
}

function startsStatement({ period, numbering }, group) {
  if (numbering?.pageNumber === 1) {
    return true;
  }
  return (
    Boolean(period && group.period) &&
    (period.startDate >= group.period.endDate ||
      period.endDate <= group.period.startDate)
  );
}
