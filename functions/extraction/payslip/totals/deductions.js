import { sumBy } from '../../../domain/collections.js';
import {
  dropRepeats,
  findClosingChanges,
  getMagnitude,
  groupByBlock,
} from '../amounts.js';

/**
 * Chooses the deductions and reimbursements whose difference is `gapCents`, which is gross less tax
 * less net. `countedItems` are those already counted in gross or net.
 * @returns {{ deductions: Item[], reimbursements: Item[], isBalanced: boolean, changeCount: number }}
 */
export function selectDeductions(
  items,
  { countedItems, gapCents, isGrossLabelled },
) {
  const isCounted = item =>
    countedItems.some(other => other.figures === item.figures);
  const available = items.filter(
    item => item.amount?.isMoney && item.amount.cents !== 0 && !isCounted(item),
  );
  const deductions = listLines(available, 'deduction');
  const reimbursements = listLines(available, 'reimbursement');
  const getSign = item =>
    Number(deductions.includes(item)) - Number(reimbursements.includes(item));
  const buildChange = (group, sign) => ({
    items: group,
    sign,
    deltaCents: sumBy(
      group,
      item => (sign - getSign(item)) * getMagnitude(item),
    ),
  });
  const others = available.filter(item => getSign(item) === 0);
  const possibleDeductions = others.filter(isPossibleDeduction);
  const changes = findClosingChanges(
    [
      ...[...deductions.filter(isRemovable), ...reimbursements].map(item =>
        buildChange([item], 0),
      ),
      ...groupByBlock(possibleDeductions.filter(item => !item.isTotal)).map(
        block => buildChange(block, 1),
      ),
      ...possibleDeductions.map(item => buildChange([item], 1)),
      ...others
        .filter(item => isPossibleAddition(item, isGrossLabelled))
        .map(item => buildChange([item], -1)),
      ...deductions
        .filter(item => isPossibleRefund(item, deductions))
        .map(item => buildChange([item], -1)),
    ],
    gapCents - sumBy(available, item => getSign(item) * getMagnitude(item)),
  );
  const getFinalSign = item =>
    changes?.find(change => change.items.includes(item))?.sign ?? getSign(item);
  return {
    deductions: available.filter(item => getFinalSign(item) === 1),
    reimbursements: available.filter(item => getFinalSign(item) === -1),
    isBalanced: changes !== null,
    changeCount: changes?.length ?? 0,
  };
}

/** Lists this pay's lines of `role`, each once. */
export function listLines(items, role) {
  const lines = items.filter(
    item =>
      item.role === role &&
      !item.isTotal &&
      item.amount?.isMoney &&
      item.amount.cents !== 0,
  );
  const itemised = lines.filter(item => item.sectionRole !== 'summary');
  return dropRepeats(itemised.length > 0 ? itemised : lines);
}

/** Reports whether a deduction comes out before tax, as salary sacrifice does unless marked. */
export function isPreTax(item) {
  return item.timing
    ? item.timing === 'preTax'
    : item.labelCategory === 'salarySacrifice';
}

/** Returns the Line category of an item that was selected as a deduction. */
export function categoriseDeduction(item) {
  if (item.labelRole === 'deduction') {
    return item.labelCategory ?? 'other';
  }
  return item.labelRole === 'super' && isPreTax(item)
    ? 'salarySacrifice'
    : 'other';
}

// Employer super is often listed among the deductions although it does not come out of the pay.
function isRemovable(item) {
  return (
    item.sectionRole !== 'deduction' ||
    item.isEmpty ||
    ![null, 'deduction'].includes(item.labelRole)
  );
}

function isPossibleDeduction({ role, labelRole, category, isTotal }) {
  if (role === 'tax' || role === 'payment') {
    return labelRole !== 'tax' && !isTotal;
  }
  if (role === 'super' || role === 'earning') {
    return category !== 'guarantee' && !isTotal;
  }
  return [null, 'unassigned', 'deduction', 'reimbursement'].includes(role);
}

// An untaxed allowance can be paid on top of gross, but a subtotal must not be accepted as gross by
// leaving earnings out of it.
function isPossibleAddition({ role, isTotal, timing }, isGrossLabelled) {
  return role === 'earning'
    ? timing === 'postTax' || (isGrossLabelled && !isTotal)
    : [null, 'unassigned', 'reimbursement'].includes(role);
}

function isPossibleRefund(item, deductions) {
  return (
    !['deduction', 'super'].includes(item.labelRole) ||
    deductions.some(
      other => Math.sign(other.amount.cents) !== Math.sign(item.amount.cents),
    )
  );
}
