import { findCellAbove, findCellBelow, getLineGap } from '../layout/index.js';
import { findAbns } from '../text/index.js';
import { readProseLabel } from './prose-labels.js';

const MAX_WRAP_GAP_LINES = 0.6;
const MAX_CAPTION_GAP_LINES = 1;
const BARE_TOTAL = /^(?:sub-?)?total:?$/i;
// The first subtotal under such a heading is not the result that it names.
const RESULT_HEADING = /profit|\bloss|taxable income/i;
const UNFINISHED_LABEL =
  /\b(?:and|or|of|from|on|for|before|taxable|[a-z]+ (?:total|net))$/i;

/**
 * Labels the amounts of one item of `row`. A label can be in the row, wrap
 * around it, stand above each amount as in a tile, or be left out of a subtotal.
 * @param {object[][]} rowItems `splitRowItems` of each row of `page`.
 * @returns {{ label: string, amounts: object[], left?: number, isTile?: boolean, sentence?: string }[]}
 */
export function labelItem(item, row, page, rowItems) {
  const proseLabels = item.amounts.map(({ span }) =>
    readProseLabel(page, span),
  );
  if (!proseLabels.some(Boolean)) {
    return labelByPosition(item, row, page, rowItems);
  }
  // An amount beside a paragraph belongs to another panel.
  return item.amounts.flatMap((amount, index) =>
    proseLabels[index]
      ? { ...proseLabels[index], amounts: [amount] }
      : labelByPosition(
          { labelSpan: null, amounts: [amount] },
          row,
          page,
          rowItems,
        ),
  );
}

function labelByPosition({ labelSpan, amounts }, row, page, rowItems) {
  const ownText = labelSpan?.text ?? '';
  if (amounts.length === 0) {
    return [{ label: ownText, amounts, left: labelSpan?.left }];
  }
  const readWrappedLine = (index, maxGap) => {
    const other = page.rows[index];
    const [item] = rowItems[index] ?? [];
    const isWrapped =
      item?.labelSpan &&
      item.amounts.length === 0 &&
      Math.max(getLineGap(other, row), getLineGap(row, other)) < maxGap &&
      (labelSpan || item.labelSpan.right < amounts[0].span.left);
    return isWrapped ? item.labelSpan.text.split('. ').at(-1) : '';
  };
  const textAbove = readWrappedLine(row.index - 1, MAX_WRAP_GAP_LINES);
  const textBelow = readWrappedLine(
    row.index + 1,
    ownText ? MAX_WRAP_GAP_LINES : 0,
  );
  const label = [
    continuesLine(textAbove, ownText) ? textAbove : '',
    ownText,
    continuesLine(ownText, textBelow) ? textBelow : '',
  ]
    .join(' ')
    .trim();
  const upperRowItems = rowItems.slice(0, row.index);
  if (BARE_TOTAL.test(label)) {
    return [{ label: findSubtotalLabel(upperRowItems) || label, amounts }];
  }
  if (label || findAbns(row.text).length > 0) {
    return [{ label, amounts, left: labelSpan?.left }];
  }
  const captions = amounts.map(
    ({ span }) => findCaption(page, span, rowItems)?.text ?? '',
  );
  if (!captions.some(caption => /\p{L}{3}/u.test(caption))) {
    return [{ label: findSubtotalLabel(upperRowItems), amounts }];
  }
  return amounts.map((amount, index) => ({
    label: captions[index],
    amounts: [amount],
    isTile: true,
  }));
}

/** Returns the text over `span`, joined with the line that it wraps from; '' when there is none. */
export function readCaptionText(page, span) {
  const cell = findCellAbove(page, span);
  const upper = cell && findCellAbove(page, cell);
  const isWrapped =
    upper &&
    getLineGap(upper, cell) < MAX_WRAP_GAP_LINES &&
    continuesLine(upper.text, cell.text);
  return isWrapped ? `${upper.text} ${cell.text}` : (cell?.text ?? '');
}

function continuesLine(upperText, lowerText) {
  return (
    !upperText || !/^[^a-z]/.test(lowerText) || UNFINISHED_LABEL.test(upperText)
  );
}

// A caption is over its amount, unless a label with no amount of its own is much nearer under it.
function findCaption(page, span, rowItems) {
  const above = findCellAbove(page, span);
  const below = findCellBelow(page, span);
  const isCaptionBelow =
    below &&
    rowItems[below.rowIndex].every(item => item.amounts.length === 0) &&
    getLineGap(span, below) < MAX_CAPTION_GAP_LINES &&
    (!above || 2 * (below.top - span.bottom) < span.top - above.bottom);
  return isCaptionBelow ? below : above;
}

// Under a list, an amount with no label or a bare "Total" is the total of the list's heading.
function findSubtotalLabel(upperRowItems) {
  const items = upperRowItems.flat();
  const heading = items.findLast(item => item.amounts.length === 0);
  const isUnderList =
    heading?.labelSpan &&
    heading !== items.at(-1) &&
    !RESULT_HEADING.test(heading.labelSpan.text);
  return isUnderList
    ? `Total ${heading.labelSpan.text.replace(/^less:? /i, '')}`
    : '';
}
