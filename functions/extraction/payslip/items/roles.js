import { groupByBlock } from '../amounts.js';
import { isSummaryRole } from '../labels.js';
import { MAX_HOURS } from './figure-roles.js';
import {
  dropRowSubtotals,
  markAnnualSalaries,
  markGrossLines,
  markSubtotals,
  markYtdTotals,
  MIN_ANNUAL_SALARY_CENTS,
} from './magnitudes.js';
import { inferUnknownLabels } from './unknown-labels.js';

const WORKED_TIME = /^(?:ordinary|normal|overtime)\b/i;
const LINE_ROLES = new Set([
  'earning',
  'deduction',
  'tax',
  'super',
  'reimbursement',
  'payment',
]);

/**
 * Resolves each item's `role` and `category` from its label, its section and its position in its
 * table. What the label alone said stays in `labelRole` and `labelCategory`. The role 'unassigned'
 * marks a probable leave balance or detail, which counts only if a sum needs it.
 */
export function resolveRoles(items) {
  const resolvedItems = groupByBlock(items).flatMap(block =>
    markSubtotals(resolveBlock(markGrossLines(dropRowSubtotals(block)))),
  );
  return markAnnualSalaries(inferUnknownLabels(markYtdTotals(resolvedItems)));
}

// Tables run from earnings through gross to tax and deductions, so an unknown label takes its role
// from the point in that order where it stands.
function resolveBlock(items) {
  const resolvedItems = [];
  let impliedRole = items.some(
    item => item.role === 'earning' || item.isProduct,
  )
    ? 'earning'
    : null;
  // A heading such as "Earnings" no longer applies after the line that closes its table.
  let isPastSection = hasUnrelatedHeading(items);
  for (const item of items) {
    const isFromHeading = item.sectionRole === item.block.key?.role;
    const sectionRole =
      isPastSection && isFromHeading ? null : item.sectionRole;
    const role = resolveRole({ ...item, sectionRole }, impliedRole);
    const hasEarnings = resolvedItems.some(other => other.role === 'earning');
    const isClosing =
      role === 'net' ||
      (hasEarnings && ['gross', 'taxableGross', 'tax'].includes(role));
    isPastSection ||= isClosing;
    impliedRole =
      role === 'gross' && !hasEarnings
        ? impliedRole
        : getNextImpliedRole(role, impliedRole);
    resolvedItems.push({
      ...item,
      role,
      labelRole: item.role,
      labelCategory: item.category,
      sectionRole,
      category:
        role === item.role ? item.category : getOverriddenCategory(item, role),
    });
  }
  return resolvedItems;
}

// "Coastal Super" among the employee's details is no heading for the wages under it.
function hasUnrelatedHeading([first, ...others]) {
  return (
    ['super', 'payment', 'tax'].includes(first.block.key?.role) &&
    first.category === 'base' &&
    (first.isProduct || others.some(item => item.role === 'gross'))
  );
}

function getNextImpliedRole(role, impliedRole) {
  if (['gross', 'taxableGross', 'tax', 'deduction'].includes(role)) {
    return 'deduction';
  }
  if (role === 'earning') {
    return role;
  }
  return ['net', 'super', 'payment'].includes(role) ? null : impliedRole;
}

function resolveRole(item, impliedRole) {
  const { role, category, sectionRole, label, timing, isProduct, block } = item;
  // "Total payments" under the bank accounts is net pay.
  if (
    role === 'gross' &&
    sectionRole === 'payment' &&
    !/gross|earn/i.test(label)
  ) {
    return 'payment';
  }
  if (
    ((role === 'ignored' || role === 'annualSalary') &&
      (isProduct || isPaidLine(item))) ||
    isWorkedTime(item)
  ) {
    return 'earning';
  }
  if (
    isSummaryRole(role) ||
    role === 'ignored' ||
    role === 'tax' ||
    category === 'guarantee'
  ) {
    return role;
  }
  // Super that the employee pays is a deduction.
  if (role === 'super' && sectionRole !== 'super') {
    const isFromPay =
      category === 'voluntary' || timing || sectionRole === 'deduction';
    return isFromPay && !/employer/i.test(label) ? 'deduction' : 'super';
  }
  if (['leave', 'details', 'history'].includes(sectionRole)) {
    const isNamedLine =
      role !== 'earning' ||
      isProduct ||
      block.isDetached ||
      (sectionRole !== 'leave' && item.amount?.text.includes('$'));
    return role && isNamedLine ? role : 'unassigned';
  }
  if (LINE_ROLES.has(sectionRole) && !isLabelDecisive(item)) {
    return sectionRole;
  }
  // After tax, "Meals" or "Uniform" is a charge and not an allowance.
  const isCharge =
    category === 'allowance' &&
    impliedRole === 'deduction' &&
    !isProduct &&
    !/\ball/i.test(label);
  return (
    (isCharge ? null : role) ??
    (item.isEmpty && !isProduct ? null : impliedRole)
  );
}

// "Base rate" and "Annual salary" name the wage itself when they stand in the amount column.
function isPaidLine({ label, sectionRole, amount, block }) {
  return (
    /base rate|ordinary rate|hourly rate|salary/i.test(label) &&
    sectionRole === 'earning' &&
    amount?.column?.bottom > block.top &&
    amount.cents < MIN_ANNUAL_SALARY_CENTS
  );
}

// Hours at a rate under "Earnings" are earnings whatever work they name: "Ordinary - Help Desk".
function isWorkedTime({
  label,
  role,
  category,
  sectionRole,
  isProduct,
  hours,
  amount,
}) {
  return (
    ['tax', 'super', 'deduction', 'net'].includes(role) &&
    category !== 'guarantee' &&
    sectionRole === 'earning' &&
    WORKED_TIME.test(label) &&
    isProduct &&
    hours.value <= MAX_HOURS &&
    amount.cents > 0
  );
}

// Reports whether an item keeps the role of its label against that of its section.
function isLabelDecisive({
  role,
  category,
  sectionRole,
  block,
  isTotal,
  label,
}) {
  // An allowance is earnings even when it is not taxed.
  if (sectionRole === 'reimbursement' && category === 'allowance') {
    return block.key?.timing === 'postTax' && /\ball/i.test(label);
  }
  if (role === 'reimbursement') {
    return sectionRole !== 'deduction' && sectionRole !== 'super';
  }
  const isNamedDeduction =
    sectionRole === 'tax' ||
    isTotal ||
    (sectionRole === 'earning' && category !== 'other');
  return (
    (role === 'deduction' && isNamedDeduction) ||
    (role !== null && block.isDetached)
  );
}

// The category of an item whose section overrides its label.
function getOverriddenCategory(item, role) {
  if (role === 'deduction') {
    return item.role === 'super' && item.timing === 'preTax'
      ? 'salarySacrifice'
      : 'other';
  }
  return role === 'super' && item.role === 'deduction' ? 'voluntary' : null;
}
