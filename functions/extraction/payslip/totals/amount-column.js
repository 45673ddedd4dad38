import { getHorizontalOverlap } from '../../layout/index.js';
import { groupByBlock } from '../amounts.js';
import { listEarnings, selectEarnings, sumEarnings } from './earnings.js';

/**
 * When the earnings do not add up to the printed gross, looks for another column of their table
 * that does, since its headings may have been misread. A stated year to date is never taken.
 */
export function correctAmountColumn(items) {
  const grossAmounts = items
    .filter(item => item.role === 'gross' && item.amount?.cents)
    .map(item => item.amount.cents);
  if (grossAmounts.every(cents => !selectEarnings(items, cents).isBalanced)) {
    const earnings = items.filter(
      item => item.role === 'earning' && !item.isTotal,
    );
    for (const block of groupByBlock(earnings)) {
      const corrected = block[0].figures
        .map(anchor =>
          items.map(item =>
            block.includes(item) ? takeAlignedAmount(item, anchor) : item,
          ),
        )
        .find(others =>
          grossAmounts.includes(sumEarnings(listEarnings(others))),
        );
      if (corrected) {
        return corrected;
      }
    }
  }
  return items;
}

function takeAlignedAmount(item, anchor) {
  const isAligned = figure =>
    figure && getHorizontalOverlap(figure, anchor) > 0;
  return {
    ...item,
    amount: item.figures.find(
      figure =>
        isAligned(figure) && figure.isMoney && figure.column?.key !== 'ytd',
    ),
    ytd: isAligned(item.ytd) ? undefined : item.ytd,
  };
}
