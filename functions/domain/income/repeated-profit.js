// An entity's profit reappears on its owner's documents as a share, a distribution or a dividend.
import { formatFinancialYear } from '../dates.js';
import { getText, isEntityReturn } from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { formatDollars, isWithinPercent, roundToCents } from '../money.js';
import { listOrganisationKeys } from '../names.js';
import { listBusinessNames } from './businesses.js';

export const REPEATED_PROFIT_REASON = 'Already counted as business profit';

const PASS_THROUGH_SUBTYPES = ['partnershipReturn', 'trustReturn'];
const SHARE_TOLERANCE_PCT = 1;
const PROFIT_PAYMENT_PATTERN =
  /\b(dividends?|frank(ed|ing)|distributions?|drawings|partnership|trust)\b/i;

/**
 * What one business adds to the income. `year` is its latest, and `included` is exact cents.
 *
 * @typedef {{ name: string, documents: object[], year: object, included: Big }} Profit
 */

/** The counted partnership or trust of `profits` whose result an individual return's business `year` repeats, or undefined. */
export function findSharedProfit(year, profits) {
  const abn = getText(year.document, 'abn');
  return profits.find(
    ({ year: entityYear, included }) =>
      !included.eq(0) &&
      PASS_THROUGH_SUBTYPES.includes(entityYear.document.subtype) &&
      entityYear.financialYear === year.financialYear &&
      (isWithinPercent(year.net, entityYear.net, SHARE_TOLERANCE_PCT) ||
        (abn && abn === getText(entityYear.document, 'abn'))),
  );
}

/** The counted business of `profits` that may have paid the other income `line` from its profit, or undefined. */
export function findDistributedProfit(line, profits) {
  if (line.category !== 'other') return undefined;

  const countedProfits = profits.filter(profit => profit.included.gt(0));
  const labelKey = listOrganisationKeys(line.label).join('');
  const isNamed = ({ documents }) =>
    documents
      .flatMap(listBusinessNames)
      .flatMap(listOrganisationKeys)
      .some(key => labelKey.includes(key));
  const isPossiblePayer = ({ documents }) =>
    PROFIT_PAYMENT_PATTERN.test(line.label) && documents.some(isEntityReturn);
  return countedProfits.find(isNamed) ?? countedProfits.find(isPossiblePayer);
}

/** `amount` is `{ document, sourceKeys, label, cents, location }`: the annual amount that repeats `profit`. */
export function createRepeatedProfitFinding(amount, profit) {
  const { document, sourceKeys, label, cents, location } = amount;
  const { financialYear, net } = profit.year;
  return createFinding({
    code: 'profitRepeated',
    severity: 'info',
    title: 'Business profit appears twice',
    message: `“${label}” is ${formatDollars(cents)} a year here, and the applicant’s ${formatDollars(net)} from ${profit.name} in ${formatFinancialYear(financialYear)} is already counted. They are usually the same money, so this amount’s default is 0%. Is it separate income? If so, include it on the Income tab.`,
    document,
    subjects: sourceKeys,
    values: [cents, roundToCents(net)],
    evidence: [
      createEvidence(document, { label, valueCents: cents, location }),
      createFieldEvidence(profit.year.document, 'businessNet'),
    ],
  });
}
