import { listUnique } from '../../domain/collections.js';
import { selectItems } from '../forms/figures.js';
import { CONFIDENCE, markUncertain } from '../layout/index.js';

export const ALLOWANCE_LABEL = /^allowance/i;
const MAX_INCOME_LINE_COUNT = 8;

/**
 * Reports whether a total income among `items` is `cents` plus some of the
 * other income lines. The rest of those lines repeat or detail others.
 */
export function explainsTotalIncome(cents, items) {
  const otherCents = items
    .filter(
      item => item.key === 'otherIncome' || ALLOWANCE_LABEL.test(item.label),
    )
    .map(item => item.amount?.cents)
    .filter(Boolean);
  let sums = [cents];
  for (const lineCents of listUnique(otherCents).slice(
    0,
    MAX_INCOME_LINE_COUNT,
  )) {
    sums = sums.flatMap(sum => [sum, sum + lineCents]);
  }
  return selectItems(items, 'totalIncome').some(total =>
    sums.includes(total.amount.cents),
  );
}

/**
 * A loss can be shown only by its colour or a ticked box. Returns `businessNet`
 * as an uncertain loss when total income adds up only with it subtracted, and as
 * uncertain when nothing verifies it and taxable income is no more than the salary.
 */
export function checkBusinessSign(
  { businessNet, salaryAndWages, taxableIncome },
  items,
) {
  if (
    !(businessNet?.cents > 0) ||
    businessNet.confidence === CONFIDENCE.verified
  ) {
    return businessNet;
  }
  const { cents } = businessNet;
  const salaryCents = salaryAndWages?.cents ?? 0;
  const otherItems = items.filter(
    item => item.amount?.cents !== cents || item.key === 'totalIncome',
  );
  if (explainsTotalIncome(salaryCents + cents, otherItems)) {
    return businessNet;
  }
  if (explainsTotalIncome(salaryCents - cents, otherItems)) {
    return markUncertain({ ...businessNet, cents: -cents });
  }
  return taxableIncome?.cents <= salaryCents
    ? markUncertain(businessNet)
    : businessNet;
}
