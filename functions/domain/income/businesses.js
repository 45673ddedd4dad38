import { isValidAbn } from '../abn.js';
import {
  groupBy,
  groupBySharedKeys,
  hasOverlap,
  listUnique,
  sortBy,
} from '../collections.js';
import {
  addCalendarDays,
  countPeriodDays,
  getFinancialYear,
  getFinancialYearRange,
} from '../dates.js';
import {
  getCents,
  getDocumentPeriod,
  getNumber,
  getText,
  isEntityReturn,
  isIndividualReturn,
  isPeriodUnfinished,
} from '../documents/index.js';
import { UNNAMED_KEY, listIdentityKeys } from './source-keys.js';

// Accounts kept by the week close after 52 or 53 weeks.
const FULL_YEAR_DAYS = { min: 364, max: 371 };
const SOLE_TRADER_KEY = 'sole-trader';

export function isProfitAndLoss(document) {
  return document.subtype === 'profitAndLoss';
}

/**
 * The financial year that a return or a profit and loss statement stands for, or null.
 * Unless the user has set the year, it is the one that holds most of the printed
 * period: the twelve months to September 2026 are no year after 2025–26.
 */
export function getBusinessYear(document) {
  const financialYear = getNumber(document, 'financialYear');
  const periodEnd = getText(document, 'periodEnd');
  if (!periodEnd || (financialYear && document.fields.financialYear.corrected))
    return financialYear;

  const periodStart = getText(document, 'periodStart') ?? periodEnd;
  const halfDayCount = Math.floor(
    countPeriodDays({ periodStart, periodEnd }) / 2,
  );
  return getFinancialYear(addCalendarDays(periodStart, halfDayCount));
}

/** True when a dated document covers twelve months that had ended by its upload. With no start date, it starts on 1 July. */
export function isFullYear(document) {
  if (isPeriodUnfinished(document)) return false;

  const { periodStart, periodEnd } = getDocumentPeriod(document);
  const startDate =
    periodStart ?? getFinancialYearRange(getBusinessYear(document)).periodStart;
  const dayCount = countPeriodDays({ periodStart: startDate, periodEnd });
  return dayCount >= FULL_YEAR_DAYS.min && dayCount <= FULL_YEAR_DAYS.max;
}

/** The names under which a document's business trades or is registered, legal name first. */
export function listBusinessNames(document) {
  return [
    isEntityReturn(document) && getText(document, 'taxpayerName'),
    getText(document, 'businessName'),
  ].filter(Boolean);
}

export function listBusinessKeys(document) {
  const keys = listIdentityKeys(
    getText(document, 'abn'),
    listBusinessNames(document),
  );
  return keys.length > 0 ? keys : [UNNAMED_KEY];
}

function listValidAbns(documents) {
  return documents
    .map(document => getText(document, 'abn'))
    .filter(abn => abn && isValidAbn(abn));
}

/** Groups the returns of one subtype by entity. Two trusts can share a trustee's name, but not an ABN. */
function groupEntityReturns(returns) {
  const groups = groupBySharedKeys(returns, listBusinessKeys);
  const namedGroups = groups.filter(group => group.keys[0] !== UNNAMED_KEY);
  const linkedGroups =
    namedGroups.length <= 1 ? [returns] : groups.map(group => group.items);
  return linkedGroups.flatMap(group =>
    listValidAbns(group).length === group.length
      ? groupBy(group, document => getText(document, 'abn'))
      : [group],
  );
}

/** An employee's return can print 0 in the business boxes. */
function hasTrading(taxReturn) {
  return ['businessNet', 'businessIncome'].some(name =>
    getCents(taxReturn, name),
  );
}

/** A person has one ABN and reports all sole trading in one figure, so their own returns are one business. */
function groupReturns(documents) {
  const entityGroups = groupBy(
    documents.filter(isEntityReturn),
    document => document.subtype,
  ).flatMap(groupEntityReturns);
  const individualReturns = documents.filter(isIndividualReturn);
  return individualReturns.some(hasTrading)
    ? [individualReturns, ...entityGroups]
    : entityGroups;
}

/**
 * A profit and loss statement often prints a trading name that no return shows.
 * As its own source it would count the same profit twice, so only a different
 * ABN separates it from a business that is already on file.
 */
function addProfitAndLoss(groups, statement) {
  const [abn] = listValidAbns([statement]);
  const match = sortBy(
    groups.filter(
      group =>
        !abn ||
        listValidAbns(group).length === 0 ||
        listValidAbns(group).includes(abn),
    ),
    group => listValidAbns(group).includes(abn),
    group =>
      hasOverlap(group.flatMap(listBusinessKeys), listBusinessKeys(statement)),
    group => Math.max(...group.map(getBusinessYear)),
  ).at(-1);
  return match
    ? groups.map(group => (group === match ? [...group, statement] : group))
    : [...groups, [statement]];
}

function listGroupKeys(documents) {
  const keys = listUnique(documents.flatMap(listBusinessKeys)).sort();
  return documents.some(isIndividualReturn) ? [SOLE_TRADER_KEY, ...keys] : keys;
}

/** An entity's keys are repeated with its subtype, since a sole trader and their later company can share a name. */
function listCandidateKeys(documents) {
  const keys = listGroupKeys(documents);
  const entityKeys = isEntityReturn(documents[0])
    ? keys.map(key => `${documents[0].subtype}-${key}`)
    : [];
  return [...entityKeys, ...keys];
}

/** The keys that no other business has: a shared key would share their overrides. */
function listSourceKeys(documents, groups) {
  const otherKeys = groups
    .filter(group => group !== documents)
    .flatMap(listCandidateKeys);
  return listCandidateKeys(documents)
    .filter(key => !otherKeys.includes(key))
    .map(key => `business-${key}`);
}

/**
 * Groups the returns and full-year profit and loss statements that give a
 * business figure. `isActive` is false for a business with no figure for the
 * latest business year on file. For a sole trader, each of their own returns is
 * such a year, since it would show the business.
 *
 * @param allDocuments The output of `listDistinctDocuments`.
 */
export function listBusinesses(allDocuments) {
  const figureDocuments = sortBy(
    allDocuments.filter(
      document =>
        getCents(document, 'businessNet') !== null && getBusinessYear(document),
    ),
    getBusinessYear,
  );
  const statements = sortBy(
    figureDocuments.filter(
      document => isProfitAndLoss(document) && isFullYear(document),
    ),
    statement => listBusinessKeys(statement)[0],
  );
  const groups = statements.reduce(
    addProfitAndLoss,
    groupReturns(figureDocuments),
  );
  const returnsWithoutTrading = allDocuments.filter(
    document => isIndividualReturn(document) && !hasTrading(document),
  );

  return groups.map(documents => {
    const returns = documents.filter(document => !isProfitAndLoss(document));
    const [name] = [...returns.reverse(), ...documents].flatMap(
      listBusinessNames,
    );
    const isSoleTrader = documents.some(isIndividualReturn);
    const ownReturns = isSoleTrader ? returnsWithoutTrading : [];
    const latestYear = Math.max(
      ...[...groups.flat(), ...ownReturns].map(getBusinessYear).filter(Boolean),
    );
    return {
      sourceKeys: listSourceKeys(documents, groups),
      name:
        name ?? (isSoleTrader ? 'Sole trader business' : 'Unnamed business'),
      abn: listValidAbns(documents).at(-1) ?? null,
      documents,
      isSoleTrader,
      isActive: documents.some(
        document => getBusinessYear(document) === latestYear,
      ),
      latestYearOnFile: latestYear,
    };
  });
}
