import { joinSpans, sliceSpan } from '../layout/index.js';
import { findAbns, parseAmount, repairDigits } from '../text/index.js';

const NUMBER = new RegExp(
  String.raw`(?<![\d,./]|[a-z\d]-?(?=\d)|[a-z\d](?=-))` +
    // Beside a label, a spaced dash is a separator or a bullet, not a sign.
    String.raw`(?<prefix>(?:^[-–(] (?!.*[a-z]{3})|[-–(]|<(?=[$\d,.]+>))?(?:(?:AUD? ?|A)?\$ ?(?:[-–(] ?)?|AUD |[-(])?)` +
    String.raw`(?<dollars>\d{1,3}(?:[,.] ?\d{3})+|\d{1,3}(?: \d{3})+(?![,\d])|\d+)` +
    // Forms print ".00" in a box of its own, and OCR can lose its point.
    String.raw`(?: ?[.,] ?(?<cents>\d\d)| ?00)?(?<suffix>\)|-(?!\S))?` +
    String.raw`(?![\d%a-z]|[.,/–-]\d| %)`,
  'g',
);
const LOSS_MARKER =
  /^(?:\s?[.,]?00)?\s?(?:DR(?! ?[A-Za-z])|[/1I]\s?L\b|\((?:L|loss|LOSS|Loss)\)|(?:L|loss|LOSS|Loss)(?=$| (?:\d\d? )?[A-Z]))/;
const BRACKETED_NOTE = /\([^()]*(?:\p{L}{3}|:)[^()]*\)/gu;
const NIL = /\bnil(?=\.?$)/i;
// As long as "nil", so that character offsets remain valid.
const ZERO_AMOUNT = '$ 0';
// An item number with its box letter, such as "6X".
const BOX_CODE = /(?<=^|[^.,$] )[1-9]\d?[A-Z](?!\S)/g;
const WRITTEN_AMOUNT = /\$|\d[,.] ?\d\d/;
const LEADING_ITEM_CODE = /^(?:item )?[A-Z]{0,2}\d{1,2}[a-z]?[.)]?\s/i;

/**
 * Splits a row into items: each is a label and the amounts that follow it.
 * Whole dollars and "Nil" count as amounts, and a loss marker makes one negative.
 * @returns {{ labelSpan: Span|null, amounts: { cents, isSigned, span }[] }[]}
 */
export function splitRowItems(row) {
  const items = [{ labelSpans: [], amounts: [] }];
  let rowOffset = 0;
  for (const cell of row.cells) {
    let offset = 0;
    for (const match of [...listAmountMatches(cell, row), null]) {
      const text = sliceSpan(cell, offset, match?.index);
      if (text && !isBoilerplate(text.text)) {
        if (items.at(-1).amounts.length > 0) {
          items.push({ labelSpans: [], amounts: [] });
        }
        items.at(-1).labelSpans.push(text);
      }
      if (match) {
        offset = match.index + match[0].length;
        const followingText = row.text.slice(rowOffset + offset);
        items.at(-1).amounts.push(...readAmount(match, cell, followingText));
      }
    }
    rowOffset += cell.text.length + 1;
  }
  return joinTrailingLabel(items).map(({ labelSpans, amounts }) => ({
    labelSpan: labelSpans.length > 0 ? joinSpans(labelSpans) : null,
    amounts,
  }));
}

// A summary can print each amount to the left of its label.
function joinTrailingLabel(items) {
  const [{ labelSpans, amounts }, second] = items;
  const isAmountFirst =
    items.length === 2 &&
    labelSpans.length === 0 &&
    second.amounts.length === 0 &&
    /[$,]|\d{3}\.\d\d/.test(amounts[0].span.text) &&
    /^\p{L}/u.test(second.labelSpans[0].text);
  return isAmountFirst ? [{ ...second, amounts }] : items;
}

/** Returns the number of the form's item that `row` starts ("1", "D5"), or null. */
export function findItemCode(row) {
  const code = LEADING_ITEM_CODE.exec(row.text)?.[0];
  const isBeforeText = code && /^\p{L}/u.test(row.text.slice(code.length));
  return isBeforeText ? code.trim() : null;
}

// Matches the boilerplate around a form's amounts: box codes, "$", ".00" and the loss box.
function isBoilerplate(text) {
  return !/\p{L}[\p{L}&]\p{L}|\p{L}\p{Ll}/u.test(
    text.replace(/AUD|loss|nil/gi, ''),
  );
}

// Among words, only a number that is written as money or follows a colon is an amount.
function listAmountMatches(cell, row) {
  const abns = findAbns(cell.text);
  const isItemCode = cell === row.cells[0] && findItemCode(row) !== null;
  const text = maskNotes(cell.isOcr ? repairDigits(cell.text) : cell.text, row)
    .replace(NIL, ZERO_AMOUNT)
    .replace(BOX_CODE, code => ' '.repeat(code.length));
  // OCR reads the letter of a box as a digit.
  const isBoxCode = cell.isOcr && /^[1-9]$/.test(text);
  const isRowYear =
    cell === row.cells[0] && row.cells.length > 1 && /^20\d\d$/.test(text);
  const isBare = isBoilerplate(text) && !isItemCode && !isBoxCode && !isRowYear;
  return [...text.matchAll(NUMBER)].filter(
    match =>
      (isBare || WRITTEN_AMOUNT.test(match[0]) || isLabelledValue(match)) &&
      !abns.some(({ start, end }) => match.index >= start && match.index < end),
  );
}

function isLabelledValue({ 0: text, index, input }) {
  return (
    /\p{L}(?::| =) $/u.test(input.slice(0, index)) &&
    index + text.length === input.length
  );
}

// In "Salary (tax withheld 13,660)  71,474", only the amount outside the brackets is the label's.
function maskNotes(text, row) {
  const hasOtherAmount = /\$ ?\d|\d,\d{3}|\d{3}$/.test(
    row.text.replace(BRACKETED_NOTE, ''),
  );
  return hasOtherAmount
    ? text.replace(BRACKETED_NOTE, note => note.replace(/\d/g, ' '))
    : text;
}

function readAmount(match, cell, followingText) {
  const { prefix, dollars, cents = '00', suffix = '' } = match.groups;
  const amount = parseAmount(`${dollars}.${cents}`);
  if (!amount || /^0\d/.test(dollars)) {
    return [];
  }
  const isSigned =
    /[-–()<]/.test(prefix + suffix) || LOSS_MARKER.test(followingText);
  const span = sliceSpan(cell, match.index, match.index + match[0].length);
  return [
    {
      cents: isSigned && amount.cents > 0 ? -amount.cents : amount.cents,
      isSigned,
      span: { ...span, rowIndex: cell.rowIndex },
    },
  ];
}
