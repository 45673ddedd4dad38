import {
  createSpan,
  findCellAbove,
  findCellBelow,
  findCellOf,
  findPairs,
  getAlignmentError,
  getHeight,
  sliceSpan,
} from '../../layout/index.js';
import { hasLegalSuffix } from '../../text/index.js';
import { DETAIL_LABELS, PARTY_HEADINGS } from '../vocabulary/detail-labels.js';

const MAX_STACK_OFFSET_POINTS = 6;
const MAX_COLUMN_OFFSET_POINTS = 1.5;
const MAX_ROWS_BELOW_HEADING = 2;

/**
 * Finds the labels of names, dates and terms on a page. Each pair also holds its `page`. A label and
 * its value are either both among `sidebarCells` or both outside them.
 */
export function readDetailPairs(page, sidebarCells) {
  const isInSidebar = span =>
    sidebarCells.some(cell => isSamePosition(cell, span));
  return findPairs(page, DETAIL_LABELS).map(({ key, label, values }) => ({
    key: findPartyKey({ ...label, page }) ?? key,
    label,
    page,
    values: values
      .map(value => ({ rowIndex: label.rowIndex, ...value, page }))
      .filter(value => isInSidebar(value) === isInSidebar(label))
      .map(value => completeValue(trimToColumn(value, label))),
  }));
}

/** Lists every cell of `pages`, each with its `page`. */
export function listCells(pages) {
  return pages.flatMap(page =>
    page.rows.flatMap(row => row.cells.map(cell => ({ ...cell, page }))),
  );
}

/**
 * Lists the text values that labels with `key` introduce, most probable first for each label.
 * A neighbouring label is no value, and a label word in the middle of a name is no label.
 */
export function listTextValues(pairs, key) {
  return pairs
    .filter(pair => pair.key === key && isFreestanding(pair))
    .flatMap(({ label, values }) => {
      const inlineValues = values.filter(
        value => value.relation === 'inline' && /[a-z]{2}/i.test(value.text),
      );
      return (inlineValues.length > 0 ? inlineValues : values)

        .filter(value => value.relation === 'inline' || !isLabel(value.text))
        .filter(
          (value, index) =>
            index === 0 ||
            isStacked(label, value) ||
            value.relation === 'right',
        )
        .map((value, index) => ({
          ...value,
          label,
          isFirstChoice: index === 0,
        }));
    });
}

/** Lists the most probable value of each label with one of `keys`. */
export function listFirstValues(pairs, keys) {
  return keys
    .flatMap(key => listTextValues(pairs, key))
    .filter(value => value.isFirstChoice);
}

/** Lists up to `count` cells stacked under `cell`, nearest first. */
export function listCellsBelow(cell, count) {
  return followCells(cell, count, findCellBelow);
}

/** Lists up to `count` cells stacked over `cell`, nearest first. */
export function listCellsAbove(cell, count) {
  return followCells(cell, count, findCellAbove);
}

/** Returns the cell that holds `span`, which needs `page` and `rowIndex`. */
export function findOwnCell(span) {
  return { ...findCellOf(span.page, span), page: span.page };
}

/** Reports whether two spans of cells overlap on the page. */
export function isSamePosition(first, second) {
  return (
    first.pageNumber === second.pageNumber &&
    first.rowIndex === second.rowIndex &&
    first.left < second.right &&
    second.left < first.right
  );
}

// "Name" belongs to the party of the heading over it.
function findPartyKey(label) {
  if (!/^(?:legal |full )?name$/i.test(label.text)) {
    return undefined;
  }
  const hasValue = cell => {
    const next = label.page.rows[cell.rowIndex].cells.find(
      other => other.left > cell.right,
    );
    return next && !isLabel(next.text) && !/details$/i.test(next.text);
  };
  const cellsAbove = listCellsAbove(label, MAX_ROWS_BELOW_HEADING);
  // "Company" with a company's name under it is a caption, not a heading.
  if (cellsAbove.length > 0 && hasLegalSuffix(cellsAbove[0].text)) {
    return undefined;
  }
  return cellsAbove
    .filter(cell => !hasValue(cell))
    .map(({ text }) => PARTY_HEADINGS.matchWhole(text)?.key)
    .find(Boolean);
}

function followCells(cell, count, findNext) {
  const next = count > 0 ? findNext(cell.page, cell) : null;
  const nextCell = next && { ...next, page: cell.page };
  return nextCell
    ? [nextCell, ...followCells(nextCell, count - 1, findNext)]
    : [];
}

function isLabel(cellText) {
  const text = cellText.replace(/^\d+\. /, '');
  const match = DETAIL_LABELS.matchStart(text);
  return (
    /^[^:]{2,30}:/.test(text) ||
    (match !== null && !/[a-z]{2}/i.test(text.slice(match.end)))
  );
}

function isStacked(label, value) {
  return getAlignmentError(label, value) <= MAX_STACK_OFFSET_POINTS;
}

// "Department of Health" and "Team Logistics" begin with label words but are names.
function isFreestanding({ key, page, label }) {
  const text = findOwnCell({ ...label, page }).text.replace(/^[^a-z]+/i, '');
  const hasMoreWords = /[a-z]{2}/i.test(text.slice(label.text.length));
  const isPlainLabel =
    key === 'employee' ||
    /employer|name|occ|position|role|client|fund|^prop$/i.test(label.text);
  return (
    (text.startsWith(label.text) && (!hasMoreWords || isPlainLabel)) ||
    text.replace(/[ ).]+:/g, ':').includes(`${label.text}:`) ||
    /\b(?:for|to|by|of|with|as)$/i.test(label.text)
  );
}

// Names and ranges hold label words ("… Trading Company", "1 July to 14 July"), so only a label
// with a colon ends a value.
function completeValue(value) {
  if (value.relation !== 'inline') {
    return value;
  }
  const cell = findOwnCell(value);
  const start = cell.text.indexOf(value.text);
  const isEnded = /^[a-z .]+:(?! ?\d\d?\W\w+\W\d\d)/i.test(
    cell.text.slice(start + value.text.length),
  );
  return isEnded ? value : { ...value, ...sliceSpan(cell, start) };
}

// Values under a tight row of labels run together. The next begins where its label does.
function trimToColumn(value, label) {
  const nextWord = value.page.rows[label.rowIndex].words.find(
    word => word.left >= label.right,
  );
  const index = value.words.findIndex(
    word => Math.abs(word.left - nextWord?.left) <= MAX_COLUMN_OFFSET_POINTS,
  );
  const isOtherColumn =
    value.relation === 'below' &&
    index > 1 &&
    nextWord.left - label.right > getHeight(label);
  return isOtherColumn
    ? { ...value, ...createSpan(value.words.slice(0, index), value) }
    : value;
}
