import {
  areCentsClose,
  buildFigure,
  selectItems,
  sumItems,
  testLabel,
} from '../forms/figures.js';
import { getHorizontalOverlap } from '../layout/index.js';
import { findAbns, scoreBusinessName } from '../text/index.js';
import { ALLOWANCE_LABEL, explainsTotalIncome } from './total-income.js';

const SALARY_KEYS = ['salary', 'grossPayment'];
const NO_VALUE = /^(?:[-–—]|no|none|n\/a|not applicable)$/i;
const WAGE_EXPENSE_LABEL =
  /^(?:total )?(?:wages|salaries)(?: (?:and|&) \w+)?(?: paid| claimed| incurred)?$/i;
const MIN_PAYER_NAME_SCORE = 0.7;

/**
 * Finds salary and wages: a printed total, or the sum over the payers listed
 * under the salary item. The income lines summing to total income confirm it.
 * @param {{ businessIncome, businessNet }} business The return's business figures.
 * @returns {Figure|null}
 */
export function findSalary(items, { businessIncome, businessNet }) {
  const [total] = selectItems(items, 'totalSalary');
  const payments = total ? [total] : listFirstPayments(items);
  if (sumItems(payments) <= 0) {
    return null;
  }
  // Total income agrees with a sum that takes in another kind of income, so it cannot prove one.
  const mayIncludeOtherIncome =
    payments.length > 1 && !payments.every(isEvidentSalary);
  const isAgreed = mayIncludeOtherIncome
    ? false
    : testTotalIncome(items, payments, businessNet);
  const mayIncludeExpense = payments.some(item =>
    mayBeWageExpense(item, Boolean(businessIncome ?? businessNet)),
  );
  return buildFigure(payments, isAgreed ?? (mayIncludeExpense ? false : null));
}

// A list of employers counts only when no salary label has a payment.
function listFirstPayments(items) {
  const starts = [
    ...items.filter(item => SALARY_KEYS.includes(item.key)),
    ...items.filter(item => item.key === 'employerList'),
  ];
  for (const start of starts) {
    const payments = listPayments(items.slice(items.indexOf(start)));
    if (payments.length > 0) {
      return payments;
    }
  }
  return [];
}

// The wages that a business pays have the same labels as those that its owner earns.
function mayBeWageExpense(item, hasBusiness) {
  return (
    (hasBusiness && WAGE_EXPENSE_LABEL.test(item.label)) ||
    (item.sectionKey === 'business' && !isPayerRow(item))
  );
}

// A bank can be named like an employer, but it is listed with no ABN and withholds no tax.
function isEvidentSalary({ key, isSubtotalled, row, amounts }) {
  return (
    SALARY_KEYS.includes(key) ||
    isSubtotalled ||
    findAbns(row.text).length > 0 ||
    amounts.filter(({ cents }) => cents !== 0).length > 1
  );
}

function endsSalaryBlock(item, start) {
  if (SALARY_KEYS.includes(item.key)) {
    return false;
  }
  const isNextItem = item.code !== null && item.code !== start.code;
  return (
    isNextItem ||
    item.isHeading ||
    item.sentence !== null ||
    (!isPayerRow(item) &&
      ![null, 'employerList', 'payerDetail', 'unrelated'].includes(item.key))
  );
}

function isPayerRow({ key, label, row }) {
  return (
    key !== 'unrelated' &&
    (findAbns(row.text).length > 0 ||
      scoreBusinessName(label) >= MIN_PAYER_NAME_SCORE)
  );
}

function isInColumn(item, start) {
  return (
    item.amount && getHorizontalOverlap(item.amount.span, start.amount.span) > 0
  );
}

function listPayments([start, ...followingItems]) {
  if (start.sentence) {
    return [start];
  }
  if (!start.amount && NO_VALUE.test(start.row.cells.at(-1).text)) {
    return [];
  }
  const endIndex = followingItems.findIndex(item =>
    endsSalaryBlock(item, start),
  );
  const payments = [];
  let isUnderSalary = true;
  for (const item of followingItems.slice(
    0,
    endIndex === -1 ? undefined : endIndex,
  )) {
    const isSalary = SALARY_KEYS.includes(item.key);
    // Payers that are listed under "Allowances" paid those, not salary.
    isUnderSalary =
      isSalary || (isUnderSalary && !ALLOWANCE_LABEL.test(item.label));
    const isPayer = start.amount
      ? isPayerRow(item) && isInColumn(item, start)
      : isPayerRow(item) || item.key === null;
    if (item.amount && (isSalary || (isUnderSalary && isPayer))) {
      payments.push(item);
    }
  }
  return removeSubtotal(start.amount ? [start, ...payments] : payments);
}

// The first or last row of the block may be the total of the others.
function removeSubtotal(payments) {
  const [first, ...rest] = payments;
  if (rest.length === 0) {
    return payments;
  }
  const isSubtotal = (total, parts) =>
    areCentsClose(total.amount.cents, sumItems(parts));
  const markParts = parts =>
    parts.map(item => ({ ...item, isSubtotalled: true }));
  if (isSubtotal(first, rest)) {
    return markParts(rest);
  }
  if (first.key === 'salary' && rest[0].key === 'grossPayment') {
    return rest;
  }
  const leading = payments.slice(0, -1);
  return isSubtotal(payments.at(-1), leading) ? markParts(leading) : payments;
}

function testTotalIncome(items, payments, businessNet) {
  const isExplained = [0, businessNet?.cents ?? 0].some(netCents =>
    explainsTotalIncome(sumItems(payments) + netCents, items),
  );
  if (isExplained) {
    return true;
  }
  // Income that the known lines do not explain may be more salary.
  const isIdentified = payments.every(item => item.key || isPayerRow(item));
  if (!isIdentified || selectItems(items, 'totalIncome').length > 0) {
    return false;
  }
  const [first] = payments;
  const dependsOnLabel =
    payments.length === 1 && !first.isSubtotalled && !isPayerRow(first);
  return dependsOnLabel ? testLabel(first, items) : null;
}
