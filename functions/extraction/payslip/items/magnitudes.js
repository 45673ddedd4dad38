import { groupBy, sumBy } from '../../../domain/collections.js';
import { getMagnitude, groupByBlock, MIN_YTD_RATIO } from '../amounts.js';
import { findEarningCategory, isSummaryRole } from '../labels.js';

export const MIN_ANNUAL_SALARY_CENTS = 1_500_000;
const MIN_SALARY_TO_NET_RATIO = 8;

/** A line that equals the sum of its neighbours is their total, whatever its label says. */
export function markSubtotals(items) {
  const lines = items.filter(item => item.amount?.cents && !item.isTotal);
  return items.map(item => {
    const index = lines.indexOf(item);
    if (index === -1 || item.isProduct || isSummaryRole(item.role)) {
      return item;
    }
    const earlier = lines.slice(0, index).reverse();
    const parts =
      findParts(item, earlier) ??
      findParts(
        item,
        earlier.filter(line => item.isEmpty && line.role === 'earning'),
      ) ??
      findParts(item, lines.slice(index + 1));
    return parts
      ? { ...item, role: parts[0].role, isTotal: true, isInferredTotal: true }
      : item;
  });
}

/** In ledger style a group's subtotal shares the row of its last line, and is no part of that line. */
export function dropRowSubtotals(items) {
  return items.map((item, index) => {
    const [own, subtotal] = item.figures
      .filter(figure => figure.isMoney)
      .slice(-2);
    const earlier = items
      .slice(0, index)
      .filter(other => other.amount && !other.ytd);
    const isSubtotal =
      subtotal?.column?.key !== 'ytd' &&
      earlier.some(
        (_, start) =>
          sumBy(earlier.slice(start), getMagnitude) + own?.cents ===
          subtotal?.cents,
      );
    const isOwnAmount =
      item.isProduct && item.amount?.cents === subtotal?.cents;
    return isSubtotal && own.cents !== 0 && !item.isTotal && !isOwnAmount
      ? { ...item, amount: own, ytd: undefined }
      : item;
  });
}

/**
 * "Gross salary", "Net commission" or "Lease allowance" is an earnings line when it adds up with the
 * other earnings to a later total. Single Touch Payroll calls ordinary pay just "Gross".
 */
export function markGrossLines(items) {
  const isLine = item =>
    item.amount &&
    !item.isTotal &&
    (item.role === 'earning' || isPossibleLine(item));
  const listParts = total =>
    items.slice(0, items.indexOf(total)).filter(isLine);
  const total = items.find(item => {
    const parts = item.role === 'gross' || item.isTotal ? listParts(item) : [];
    return (
      parts.length > 1 &&
      parts.some(part => ['earning', 'gross'].includes(part.role)) &&
      parts.every(part => part.amount.cents < item.amount?.cents) &&
      sumBy(parts, part => part.amount.cents) === item.amount.cents
    );
  });
  return items.map(item => {
    if (!isPossibleLine(item) || !total || !listParts(total).includes(item)) {
      return item;
    }
    return {
      ...item,
      role: 'earning',
      category: findEarningCategory(item.label) ?? 'base',
    };
  });
}

function isPossibleLine({ role, label }) {
  return (
    role === 'gross' ||
    (['net', 'tax', 'deduction'].includes(role) &&
      ['allowance', 'commission', 'bonus'].includes(findEarningCategory(label)))
  );
}

function findParts(total, neighbours) {
  const minCount = total.isEmpty ? 1 : 2;
  for (let count = minCount; count <= neighbours.length; count += 1) {
    const parts = neighbours.slice(0, count);
    const isOneKind = parts.every(
      part =>
        part.role === (total.labelRole ? total.role : parts[0].role) &&
        (part.role !== 'earning' ||
          !total.category ||
          part.category === total.category),
    );
    const isNamedDeduction = total.role === 'deduction' && !total.isEmpty;
    if (
      isOneKind &&
      !isNamedDeduction &&
      Math.abs(sumBy(parts, part => part.amount.cents)) === getMagnitude(total)
    ) {
      return parts;
    }
  }
  return null;
}

/**
 * A second set of totals, each much larger than the first, is the year to date under a heading
 * that was not recognised.
 */
export function markYtdTotals(items) {
  const getRowKey = ({ figures: [figure] }) =>
    `${figure.pageNumber} ${figure.rowIndex}`;
  const totals = items.filter(
    item =>
      item.amount?.cents &&
      (['gross', 'taxableGross', 'net'].includes(item.role) ||
        item.category === 'payg'),
  );
  const ytdItems = [...groupByBlock(items), ...groupBy(items, getRowKey)]
    .filter(group => isCumulative(group, totals))
    .flat();
  return items.map(item =>
    ytdItems.includes(item) && !item.ytd
      ? { ...item, amount: undefined, ytd: item.amount }
      : item,
  );
}

function isCumulative(group, totals) {
  const listPeers = item =>
    totals.filter(other => other.role === item.role && !group.includes(other));
  const comparable = group.filter(
    item => totals.includes(item) && listPeers(item).length > 0,
  );
  const larger = comparable.filter(
    item =>
      !item.ytd &&
      listPeers(item).every(
        peer => getMagnitude(item) > MIN_YTD_RATIO * getMagnitude(peer),
      ),
  );
  return larger.length > Math.max(1, comparable.length / 2);
}

/** "Salary: $78,000.00" among an employee's details is a yearly rate, not this pay's earnings. */
export function markAnnualSalaries(items) {
  const net = items.find(item => item.role === 'net' && item.amount?.cents > 0);
  const minCents = Math.max(
    MIN_ANNUAL_SALARY_CENTS,
    MIN_SALARY_TO_NET_RATIO * net?.amount.cents,
  );
  const isAnnual = item =>
    (item.category === 'base' ||
      /\b(?:base|pay) rate|salary\W*$/i.test(item.label)) &&
    item.figures.length === 1 &&
    item.amount?.cents >= minCents;
  return items.map(item =>
    isAnnual(item) ? { ...item, role: 'annualSalary', category: null } : item,
  );
}
