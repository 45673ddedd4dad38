// A document with only the employer's ABN shares no key with one that has only
// its name. As two sources, they would count one job twice.
import { isValidAbn } from '../abn.js';
import { sortBy } from '../collections.js';
import { getFinancialYear } from '../dates.js';
import { getCents, getText } from '../documents/index.js';
import { listPayAdjustments } from './pay-adjustments.js';
import {
  getAnnualBaseCents,
  getDateSpan,
  isNextPeriod,
  isOverlapping,
  listPayPeriods,
} from './pay-periods.js';
import { isUsablePayslip } from './payslip.js';
import { getComponentId, getEmploymentSourceKey } from './source-keys.js';

const MAX_SIMILAR_PAY_DIFFERENCE = 0.2;

function hasName({ items }) {
  return items.some(document => getText(document, 'employerName'));
}

function hasValidAbn({ items }) {
  return items.some(document =>
    isValidAbn(getText(document, 'employerAbn') ?? ''),
  );
}

function isExcludedByUser({ keys }, { inclusionOverrides }) {
  return keys
    .map(key => getComponentId(getEmploymentSourceKey(key), 'base'))
    .some(id => inclusionOverrides?.[id] === 0);
}

function listBasePeriods({ items }) {
  const payslips = items.filter(isUsablePayslip);
  return listPayPeriods(payslips, listPayAdjustments(payslips)).filter(
    period => period.frequency && period.amounts.base > 0,
  );
}

/** Each `[earlier, later]` pair of one period from each list. */
function listPeriodPairs(leftPeriods, rightPeriods) {
  return leftPeriods.flatMap(left =>
    rightPeriods.map(right =>
      sortBy([left, right], period => period.periodEnd),
    ),
  );
}

/** The difference between two periods' base rates, as a fraction of the higher. */
function getPayDifference(pair) {
  const amounts = pair.map(getAnnualBaseCents);
  return 1 - Math.min(...amounts) / Math.max(...amounts);
}

function hasDifferentPay(pair) {
  return getPayDifference(pair) > MAX_SIMILAR_PAY_DIFFERENCE;
}

function hasYtdFall([earlier, later]) {
  const [earlierCents, laterCents] = [earlier, later].map(({ payslip }) =>
    getCents(payslip, 'ytdGross'),
  );
  return (
    laterCents !== null &&
    laterCents < earlierCents &&
    getFinancialYear(earlier.payDate) === getFinancialYear(later.payDate)
  );
}

/** True when the pay periods show two jobs held at once, or a change of job. */
function isSeparateJob(leftPeriods, rightPeriods) {
  const pairs = listPeriodPairs(leftPeriods, rightPeriods);
  if (pairs.length === 0) return false;

  if (isOverlapping(getDateSpan(leftPeriods), getDateSpan(rightPeriods)))
    return pairs.some(pair => hasDifferentPay(pair) && isOverlapping(...pair));
  return (
    pairs.some(hasYtdFall) ||
    pairs.every(pair => hasDifferentPay(pair) && !isNextPeriod(...pair))
  );
}

/** Of the groups that `group` could belong to, the one with the closest pay. */
function findMatchingGroup(group, groups, applicant) {
  const periods = listBasePeriods(group);
  const candidates = groups.filter(
    other =>
      other !== group &&
      !(hasValidAbn(group) && hasValidAbn(other)) &&
      // A merged source takes the lowest override, so 0% on one part would exclude the whole job.
      isExcludedByUser(group, applicant) ===
        isExcludedByUser(other, applicant) &&
      !isSeparateJob(periods, listBasePeriods(other)),
  );
  return sortBy(
    candidates,
    other =>
      Math.min(
        ...listPeriodPairs(periods, listBasePeriods(other)).map(
          getPayDifference,
        ),
      ),
    other => other.keys[0],
  )[0];
}

/**
 * Merges each `{ keys, items }` group that names no employer into one that nothing
 * distinguishes it from. The result lists such documents in `assumedDocuments`.
 */
export function mergeAbnOnlyGroups(groups, applicant) {
  const abnOnlyGroups = groups.filter(group => !hasName(group));
  for (const group of sortBy(
    abnOnlyGroups,
    hasValidAbn,
    ({ keys }) => keys[0],
  )) {
    const match = findMatchingGroup(group, groups, applicant);
    if (!match) continue;

    const merged = {
      keys: [...match.keys, ...group.keys].sort(),
      items: [...match.items, ...group.items],
      assumedDocuments: [...(match.assumedDocuments ?? []), ...group.items],
    };
    const otherGroups = groups.filter(other => ![group, match].includes(other));
    return mergeAbnOnlyGroups([...otherGroups, merged], applicant);
  }
  return groups;
}
