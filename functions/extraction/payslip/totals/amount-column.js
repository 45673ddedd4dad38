import { getHorizontalOverlap } from '../../layout/index.js';
import { groupByBlock } from '../amounts.js';
import { listEarnings, selectEarnings, sumEarnings } from './earnings.js';

/**
 * When the earnings do not add up to the printed gross, looks for another column of their table
 * that does, since its headings may have been misread.
 */
export function correctAmountColumn(items) {
  const isGross = item =>
    item.role === 'gross' ||
    (item.role === 'earning' && item.isTotal && item.sectionRole === 'summary');
  const grossAmounts = items
    .filter(item => isGross(item) && item.amount?.cents)
    .map(item => item.amount.cents);
  if (grossAmounts.some(cents => selectEarnings(items, cents).isBalanced)) {
    return items;
  }
  const blocks = groupByBlock(
    items.filter(item => item.role === 'earning' && !item.isTotal),
  );
  const variants = blocks.flatMap(block =>
    listAnchors(block).map(anchor =>
      items.map(item =>
        block.includes(item) ? takeAlignedAmount(item, anchor) : item,
      ),
    ),
  );
  return (
    variants.find(variant =>
      grossAmounts.includes(sumEarnings(listEarnings(variant))),
    ) ?? items
  );
}

// Taking the year to date in place of printed amounts would repair the first pay of a year.
function listAnchors(block) {
  const hasAmounts = block.some(item => item.amount);
  return block[0].figures.filter(
    ({ column }) => !(hasAmounts && column?.key === 'ytd'),
  );
}

function takeAlignedAmount(item, anchor) {
  const isAligned = figure =>
    figure && getHorizontalOverlap(figure, anchor) > 0;

  return {
    ...item,
    amount: item.figures.find(figure => isAligned(figure) && figure.isMoney),
    ytd: isAligned(item.ytd) ? undefined : item.ytd,
  };
}
