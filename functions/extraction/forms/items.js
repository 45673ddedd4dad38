import { groupBy } from '../../domain/collections.js';
import { labelItem, readCaptionText } from './item-labels.js';
import { findItemCode, splitRowItems } from './row-amounts.js';
import {
  applyGroupHeadings,
  readValueColumns,
  selectAmount,
} from './value-columns.js';

const MAX_HEADING_WORD_COUNT = 10;
const THOUSANDS_UNIT = /\$ ?['’]?[0O]{3}\b|\bin (?:\$ ?|AUD )?thousands/i;
const YEAR = /20\d\d(?:[-–/]\d+)?/;
const TAX_FILE_NUMBER = /^(?:\d ?){8,9}$/;
const TAX_FILE_NUMBER_LABEL = /\bTFN\b|tax file n/i;
const IDENTIFIER_LABEL =
  /(?:\b(?:number|no|code|postcode|id|ref|reference|phone|branch|bsb|acn|agent|(?<!the |this )(?:income|financial|tax) year|year of \w+)|^year)\W*$/i;
const LABEL_PREFIX =
  /^(?:(?:item )?[A-Z]{0,2}\d{1,2}(?:\.\d)*[a-z]?[.)]?|[A-Z]|less:?|plus:?|to|by) /i;

/**
 * One labelled line of a form or report.
 * @typedef {object} Item
 * @property {number} index Its position among the document's items.
 * @property {object} row
 * @property {number} left The left edge of its label; 0 when the label is in another row.
 * @property {string} label Without item and box codes; '' when there is none.
 * @property {string[]} captions The text over each of `amounts`.
 * @property {string|null} code The number of the form's item, such as '1' or 'D5'.
 * @property {{ cents, isSigned, span }|null} amount This year's value.
 * @property {object[]} amounts Every amount.
 * @property {string|null} sentence The sentence around an amount in prose.
 * @property {boolean} isHeading
 * @property {boolean} isTile True when its label is over or under its amount.
 * @property {string|null} sectionKey The key of the last heading that `sections` recognised.
 */

/**
 * Reads every row of `pages` as items, with or without an amount.
 * @param sections A vocabulary of section headings.
 * @returns {Item[]}
 */
export function readItems(pages, sections) {
  const items = [];
  let columns = [];
  let sectionKey = null;
  let blockIndex = 0;
  for (const page of pages) {
    const rowItems = page.rows.map(splitRowItems);
    const pageAmounts = rowItems.flat().flatMap(item => item.amounts);
    restoreDecimalPoints(pageAmounts);
    scaleThousands(pageAmounts, page);
    for (const row of page.rows) {
      const header = readValueColumns(row);
      const headingKey = findSectionKey(
        row,
        rowItems[row.index],
        header,
        sections,
      );
      if (header || headingKey) {
        blockIndex += 1;
      }
      columns = header ? applyGroupHeadings(header, columns) : columns;
      sectionKey = headingKey ?? sectionKey;
      const parts = header
        ? [{ label: row.cells[0].text, amounts: [] }]
        : rowItems[row.index].flatMap(item =>
            labelItem(item, row, page, rowItems).map(removeIdentifiers),
          );
      for (const {
        label,
        amounts,
        left = 0,
        isTile = false,
        sentence = null,
      } of parts) {
        items.push({
          index: items.length,
          row,
          left,
          label: cleanLabel(label),
          captions: amounts.map(({ span }) => readCaptionText(page, span)),
          code: findItemCode(row),
          amounts,
          isHeading: Boolean(headingKey),
          isTile,
          sentence,
          sectionKey,
          columns: isTile || sentence ? [] : columns,
          blockIndex,
        });
      }
    }
  }
  return groupBy(items, item => item.blockIndex).flatMap(selectBlockAmounts);
}

// On a page that groups thousands, OCR's "57500" is "575.00" without its point.
function restoreDecimalPoints(amounts) {
  const isGrouped = amounts.some(({ span }) => /,\d{3}[. ]*00/.test(span.text));
  for (const amount of isGrouped ? amounts : []) {
    if (amount.span.isOcr && /^\$?\d{2,3}00$/.test(amount.span.text)) {
      amount.cents /= 100;
    }
  }
}

// A report can print its amounts in thousands of dollars. One with its own "$" is in dollars.
function scaleThousands(amounts, page) {
  const isInThousands = page.rows.some(row => THOUSANDS_UNIT.test(row.text));
  for (const amount of isInThousands ? amounts : []) {
    amount.cents *= amount.span.text.includes('$') ? 1 : 1000;
  }
}

// A tax file number, a code or a year has the format of whole dollars, and must never be summed into a figure.
function removeIdentifiers(part) {
  const isIdentifier = ({ span }) =>
    (TAX_FILE_NUMBER_LABEL.test(part.label) &&
      TAX_FILE_NUMBER.test(span.text)) ||
    (IDENTIFIER_LABEL.test(part.label) && /^[\d ]+$/.test(span.text));
  return {
    ...part,
    amounts: part.amounts.filter(amount => !isIdentifier(amount)),
  };
}

function cleanLabel(label) {
  return label
    .replace(LABEL_PREFIX, '')
    .replace(/^total for /i, 'Total ')
    .replace(/(?: [A-Z$]|[\s:=$])+$/, '');
}

function findSectionKey(row, items, header, sections) {
  const cells = row.cells.filter(cell => /\p{L}{2}/u.test(cell.text));
  const isHeading =
    (header || (cells.length === 1 && items[0].amounts.length === 0)) &&
    cells[0]?.words.length <= MAX_HEADING_WORD_COUNT;
  return isHeading
    ? sections.matchStart(cleanLabel(cells[0].text).replace(YEAR, ''))?.key
    : null;
}

// Column headings choose nothing in a block that has a single column of amounts.
function selectBlockAmounts(items) {
  const lastTableItem = items.findLast(
    (item, index) =>
      item.amounts.length > 1 ||
      (item.amounts.length > 0 && items[index - 1]?.row === item.row),
  );
  return items.map(({ blockIndex, columns, ...item }) => {
    // A lone amount after the table may lie under an ignored column by chance.
    const isAfterTable =
      item.index > lastTableItem?.index && item.amounts.length > 0;
    const fallback = isAfterTable
      ? { ...item.amounts[0], isGuessed: true }
      : null;
    return {
      ...item,
      amount:
        selectAmount(item.amounts, lastTableItem ? columns : []) ?? fallback,
    };
  });
}
