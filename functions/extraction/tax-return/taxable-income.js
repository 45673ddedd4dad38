import {
  areCentsClose,
  buildFigure,
  selectItems,
  testLabel,
} from '../forms/figures.js';
import { RETURN_LABELS } from './vocabulary.js';

/**
 * Finds taxable income. Total income less deductions and losses confirms it,
 * as does a second printing; either can supply a loss marker that was missed.
 * @param {Figure|null} entityNet The business result of a company, trust or partnership.
 * @returns {Figure|null}
 */
export function findTaxableIncome(items, entityNet) {
  const labelled = selectItems(items, 'amendedTaxable', 'taxable', 'entityNet');
  const own = labelled.filter(item => item.sectionKey !== 'spouse');
  const captioned = items.flatMap(listCaptionedAmounts);
  const candidates =
    [own, captioned, labelled].find(tier => tier.length > 0) ?? [];
  const results = listResults(items);
  const findResult = ({ amount }) =>
    results.find(cents =>
      areCentsClose(Math.abs(cents), Math.abs(amount.cents)),
    );
  const best = candidates.find(findResult) ?? candidates[0];
  if (!best) {
    return null;
  }
  const magnitude = Math.abs(best.amount.cents);
  const others = candidates
    .filter(item => item !== best && item.key === best.key)
    .map(item => item.amount.cents);
  const confirmations = [findResult(best), ...others].filter(cents =>
    areCentsClose(Math.abs(cents), magnitude),
  );
  const isLoss =
    /taxable loss/i.test(best.label) ||
    [best.amount.cents, ...confirmations].some(cents => cents < 0);
  const cents = isLoss && magnitude > 0 ? -magnitude : magnitude;
  const signed = { ...best, amount: { ...best.amount, cents } };
  const mayHaveLostSign =
    best.amount.span.isOcr && cents > 0 && entityNet?.cents < 0;
  if (confirmations.length > 0 && !mayHaveLostSign) {
    return buildFigure([signed], true);
  }
  const isContradicted = ['totalIncome', 'totalDeductions'].every(
    key => selectItems(items, key).length > 0,
  );
  const isDoubtful =
    isContradicted || mayHaveLostSign || best.sectionKey === 'spouse';
  return buildFigure(
    [signed],
    isDoubtful ? false : testLabel(best, candidates),
  );
}

// Returns one item for each amount of `item` that has taxable income as its column heading.
function listCaptionedAmounts(item) {
  return item.captions.flatMap((caption, index) =>
    RETURN_LABELS.matchWhole(caption)?.key === 'taxable'
      ? {
          ...item,
          key: 'taxable',
          isWholeLabel: true,
          amount: item.amounts[index],
        }
      : [],
  );
}

function listResults(items) {
  const listCents = key => [
    ...selectItems(items, key).map(item => Math.abs(item.amount.cents)),
    0,
  ];
  return selectItems(items, 'totalIncome').flatMap(income =>
    listCents('totalDeductions').flatMap(deductionCents =>
      listCents('lossesClaimed').map(
        lossCents => income.amount.cents - deductionCents - lossCents,
      ),
    ),
  );
}
