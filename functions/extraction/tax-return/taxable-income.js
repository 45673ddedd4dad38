import { applyLossLabel } from '../forms/business-figures.js';
import {
  areCentsClose,
  buildFigure,
  selectItems,
  testLabel,
} from '../forms/figures.js';
import { RETURN_LABELS } from './vocabulary.js';

const LOOSE_LABEL =
  /^(?!tax |.*\bno[nt]\b).*\b(?:income|amount|earnings|profit)\b.*\b(?:taxable|taxed|assessed)\b|^taxable\b(?! comp)|^tax loss\b/i;

/**
 * Finds taxable income. Total income less deductions and losses confirms it,
 * as does a second printing; either can supply a loss marker that was missed.
 * @param {Figure|null} entityNet The business result of a company, trust or partnership.
 * @returns {Figure|null}
 */
export function findTaxableIncome(items, entityNet) {
  const labelled = selectItems(items, 'finalTaxable', 'taxable', 'entityNet');
  const own = labelled.filter(item => item.sectionKey !== 'spouse');
  const captioned = items.flatMap(listCaptionedAmounts);
  const candidates =
    [own, captioned, labelled].find(tier => tier.length > 0) ?? [];
  const results = listResults(items);
  const findResult = ({ amount }) =>
    results.find(cents =>
      areCentsClose(Math.abs(cents), Math.abs(amount.cents)),
    );
  const best =
    candidates.find(item => item.key === 'finalTaxable') ??
    candidates.find(findResult) ??
    candidates[0];
  if (!best) {
    return buildFigure(
      [
        ...listUnlabelledResult(items),
        ...listLooselyLabelled(items, Boolean(entityNet)),
      ].slice(0, 1),
      false,
    );
  }
  if (isUnusedAmendment(best, candidates)) {
    return buildFigure(
      [candidates.find(item => item.amount.cents !== 0)],
      false,
    );
  }
  const magnitude = Math.abs(best.amount.cents);
  const others = candidates
    .filter(item => item !== best && item.key === best.key)
    .map(item => item.amount.cents);
  const confirmations = [findResult(best), ...others].filter(cents =>
    areCentsClose(Math.abs(cents), magnitude),
  );
  const isLoss =
    applyLossLabel(best).amount.cents < 0 ||
    [best.amount.cents, ...confirmations].some(cents => cents < 0);
  const cents = isLoss && magnitude > 0 ? -magnitude : magnitude;
  const signed = { ...best, amount: { ...best.amount, cents } };
  const mayHaveLostSign =
    best.amount.span.isOcr && cents > 0 && entityNet?.cents < 0;
  if (confirmations.length > 0 && !mayHaveLostSign) {
    return buildFigure([signed], !hasConflictingCandidate(best, candidates));
  }
  const isContradicted = ['totalIncome', 'totalDeductions'].every(key =>
    selectItems(items, key).some(item => item.isWholeLabel || !entityNet),
  );
  const isDoubtful =
    isContradicted || mayHaveLostSign || best.sectionKey === 'spouse';
  return buildFigure(
    [signed],
    isDoubtful ? false : testLabel(best, candidates),
  );
}

// A form prints 0 in its amendment field when nothing was amended.
function isUnusedAmendment(best, candidates) {
  return (
    best.key === 'finalTaxable' &&
    best.amount.cents === 0 &&
    candidates.some(item => item.amount.cents !== 0)
  );
}

// A superseded or earlier year's figure adds up just as the current one does.
function hasConflictingCandidate(best, candidates) {
  return candidates.some(
    ({ key, isWholeLabel, amount }) =>
      key === best.key &&
      isWholeLabel &&
      !amount.span.isOcr &&
      amount.cents !== 0 &&
      !areCentsClose(Math.abs(amount.cents), Math.abs(best.amount.cents)),
  );
}

// Under an unknown label, taxable income is the line that subtracts the deductions from the one above them.
function listUnlabelledResult(items) {
  const figures = items.filter(item => item.amount?.cents);
  return figures
    .filter((item, index) => {
      const [income, deductions] = [figures[index - 2], figures[index - 1]];
      return (
        deductions?.key === 'totalDeductions' &&
        !['business', 'investment'].includes(item.sectionKey) &&
        item.key !== 'otherIncome' &&
        income?.amount.cents - Math.abs(deductions.amount.cents) ===
          item.amount.cents
      );
    })
    .slice(-1);
}

// The taxable income of a trust or partnership is called its net income.
function listLooselyLabelled(items, isEntity) {
  const isLooseLabel = label =>
    LOOSE_LABEL.test(label) || (isEntity && /^net income$/i.test(label));
  return items
    .filter(({ key, amount, label }) => !key && amount && isLooseLabel(label))
    .map(applyLossLabel);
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
