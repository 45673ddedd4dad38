import { findCellAbove, getLineGap } from '../layout/index.js';
import { findAbns } from '../text/index.js';

const MAX_WRAP_GAP_LINES = 0.6;

/**
 * Labels the amounts of one item of `row`. A label can be in the row, wrap
 * around it, stand above each amount as in a tile, or be left out of a subtotal.
 * @param {object[][]} rowItems `splitRowItems` of each row of `page`.
 * @returns {{ label: string, amounts: object[], left?: number, isTile?: boolean }[]}
 */
export function labelItem({ labelSpan, amounts }, row, page, rowItems) {
  const ownText = labelSpan?.text ?? '';
  if (amounts.length === 0 || /^[^a-z]/.test(ownText)) {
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
  const label = [
    readWrappedLine(row.index - 1, MAX_WRAP_GAP_LINES),
    ownText || readWrappedLine(row.index + 1, 0),
  ]
    .join(' ')
    .trim();
  if (label || findAbns(row.text).length > 0) {
    return [{ label, amounts }];
  }
  const captions = amounts.map(
    ({ span }) => findCellAbove(page, span)?.text ?? '',
  );
  if (!captions.some(caption => /\p{L}{3}/u.test(caption))) {
    return [
      { label: findSubtotalLabel(rowItems.slice(0, row.index)), amounts },
    ];
  }
  return amounts.map((amount, index) => ({
    label: captions[index],
    amounts: [amount],
    isTile: true,
  }));
}

// An unlabelled amount under a list is the total of the list's heading.
function findSubtotalLabel(upperRowItems) {
  const items = upperRowItems.flat();
  const heading = items.findLast(item => item.amounts.length === 0);
  const isUnderList = heading?.labelSpan && heading !== items.at(-1);
  return isUnderList
    ? `Total ${heading.labelSpan.text.replace(/^less:? /i, '')}`
    : '';
}
