import { sumBy } from '../../../domain/collections.js';
import { findBest, getMagnitude, isWholeDollars } from '../amounts.js';

const MIN_TAX_TO_GROSS_RATIO = 0.03;
const MAX_TAX_TO_GROSS_RATIO = 0.5;

/** Finds gross, tax and net by arithmetic and size where the vocabulary lacks their labels. */
export function inferUnknownLabels(items) {
  return markNet(markTax(markGross(items)));
}

function listEarningLines(items) {
  return items.filter(
    item => item.role === 'earning' && !item.isTotal && item.amount?.cents,
  );
}

function findGross(items) {
  return items.find(
    item =>
      item.amount?.cents &&
      (item.role === 'gross' || (item.role === 'earning' && item.isTotal)),
  );
}

// The year to date of a total is often a separate item with the same label.
function updateByLabel(items, match, changes) {
  const hasSameLabel = item =>
    match &&
    !match.isEmpty &&
    !match.isTotal &&
    !item.amount &&
    item.label === match.label;
  return items.map(item =>
    item === match || hasSameLabel(item) ? { ...item, ...changes } : item,
  );
}

function markGross(items) {
  const lines = listEarningLines(items);
  const grossCents = findGross(items)?.amount.cents;
  const total = items.findLast(item => {
    const parts = lines.filter(line => line !== item);
    const cents = item.amount?.cents;
    return (
      !item.isProduct &&
      (!item.labelRole ||
        (item.labelCategory === 'base' &&
          parts.some(part => part.labelCategory === 'base') &&
          parts.length > 1)) &&
      parts.some(part => part.labelRole) &&
      cents === (grossCents ?? cents) &&
      cents === sumBy(parts, part => part.amount.cents)
    );
  });
  return updateByLabel(items, total, {
    role: 'earning',
    category: null,
    isTotal: true,
  });
}

// The ATO's schedules round withholding to the dollar, and it is usually the largest outgoing.
function markTax(items) {
  if (
    items.some(
      item =>
        item.role === 'tax' && item.category !== 'studyLoan' && item.amount,
    )
  ) {
    return items;
  }
  const grossCents =
    findGross(items)?.amount.cents ??
    sumBy(listEarningLines(items), getMagnitude);
  const candidates = items.filter(
    item =>
      item.amount?.isMoney &&
      !item.labelRole &&
      !item.isEmpty &&
      !item.isTotal &&
      [null, 'deduction'].includes(item.role) &&
      isWholeDollars(item) &&
      getMagnitude(item) >= MIN_TAX_TO_GROSS_RATIO * grossCents &&
      getMagnitude(item) <= MAX_TAX_TO_GROSS_RATIO * grossCents,
  );
  return updateByLabel(items, findBest(candidates, getMagnitude), {
    role: 'tax',
    category: 'payg',
  });
}

// The figure that earnings less tax and deductions arrive at is net pay.
function markNet(items) {
  if (items.some(item => item.role === 'net' && item.amount)) {
    return items;
  }
  const lines = items.filter(item => item.amount?.cents);
  const net = lines.find((item, index) => {
    const earlier = lines.slice(0, index).filter(line => !line.isTotal);
    return (
      earlier.some(line => line.role === 'tax') &&
      sumBy(earlier, getNetEffect) === getMagnitude(item)
    );
  });
  return updateByLabel(items, net, { role: 'net' });
}

function getNetEffect(item) {
  const sign = { reimbursement: 1, tax: -1, deduction: -1 }[item.role] ?? 0;
  return item.role === 'earning'
    ? item.amount.cents
    : sign * getMagnitude(item);
}
