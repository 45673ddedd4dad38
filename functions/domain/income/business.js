import { sortBy } from '../collections.js';
import { formatFinancialYear, getFinancialYearRange } from '../dates.js';
import {
  applyPercent,
  formatDollars,
  roundToCents,
  sumExact,
} from '../money.js';
import { formatCount } from '../text.js';
import { appendStep, createAnnualCalculation } from './annualise.js';
import { listBusinessFindings } from './business-findings.js';
import {
  ADD_BACK_KEYS,
  findGrowthExcess,
  getBusinessCents,
  listBusinessYears,
  selectYears,
} from './business-years.js';
import { isProfitAndLoss, listBusinesses } from './businesses.js';
import { resolveInclusion, sumIncluded } from './components.js';
import {
  REPEATED_PROFIT_REASON,
  createRepeatedProfitFinding,
  findSharedProfit,
} from './repeated-profit.js';

const STRUCTURE_LABELS = {
  companyReturn: 'Company',
  trustReturn: 'Trust',
  partnershipReturn: 'Partnership',
  profitAndLoss: 'Business',
};

function formatTerm({ document, sharePct, financialYear }, key) {
  const term = `${formatDollars(getBusinessCents(document, key))} in ${formatFinancialYear(financialYear)}`;
  return sharePct === 100 ? term : `${term} × ${sharePct}% share`;
}

function averageYears(usedYears, key) {
  const annual = sumExact(
    usedYears.map(year =>
      applyPercent(getBusinessCents(year.document, key), year.sharePct),
    ),
  ).div(usedYears.length);
  const terms = usedYears.map(year => formatTerm(year, key)).join(' + ');
  if (usedYears.length > 1) {
    return createAnnualCalculation(annual, 'Two-year average', [
      `(${terms}) ÷ 2 = ${formatDollars(annual)}`,
    ]);
  }

  const [{ document, financialYear, sharePct }] = usedYears;
  return createAnnualCalculation(
    annual,
    `${formatFinancialYear(financialYear)} ${isProfitAndLoss(document) ? 'profit and loss' : 'tax return'}`,
    [sharePct === 100 ? terms : `${terms} = ${formatDollars(annual)}`],
  );
}

/** The growth cap limits the business's total. All of the reduction is taken from its net figure. */
function calculateNet(years, { usedYears, reason }, policy) {
  const average = averageYears(usedYears, 'businessNet');
  const calculation = reason ? appendStep(average, reason) : average;
  const growth = findGrowthExcess(years, usedYears, policy);
  if (!growth) return calculation;

  const annual = calculation.annual.minus(growth.excess);
  return createAnnualCalculation(
    annual,
    `Growth capped at ${policy.growthCapPct}%`,
    [
      ...calculation.steps,
      growth.description,
      `${formatDollars(calculation.annual)} − ${formatDollars(growth.excess)} above the cap = ${formatDollars(annual)}`,
    ],
  );
}

/** "Company · 2 tax years · 60% share". */
function describeBusiness(business, years) {
  const { sharePct } = years.at(-1);
  return [
    STRUCTURE_LABELS[business.documents[0].subtype] ?? 'Sole trader',
    formatCount(years.length, 'tax year'),
    sharePct !== 100 && `${sharePct}% share`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function getExclusionReason(business, sharedProfit) {
  if (!business.isActive) return 'This business may have ceased';
  return sharedProfit ? REPEATED_PROFIT_REASON : null;
}

function createSharedProfitFinding({ sourceKeys }, { document, net }, profit) {
  return createRepeatedProfitFinding(
    {
      document,
      sourceKeys,
      label: 'Business net',
      cents: roundToCents(net),
      location: document.fields.businessNet,
    },
    profit,
  );
}

/** `entityProfits` are those of which a sole trader's figure may be the applicant's share. */
function assessBusiness(context, business, entityProfits = []) {
  const { sourceKeys } = business;
  const years = listBusinessYears(context, business);
  const selection = selectYears(years, context.policy);
  const { usedYears } = selection;
  const sharedProfit = findSharedProfit(years.at(-1), entityProfits);
  const exclusionReason = getExclusionReason(business, sharedProfit);
  const net = calculateNet(years, selection, context.policy);
  const netInclusion = resolveInclusion(context, {
    sourceKeys,
    key: 'businessNet',
    exclusionReason,
    isLoss: net.annual.lt(0),
  });
  const isNetIncluded = netInclusion.includePct > 0;
  const addBackExclusionReason =
    exclusionReason ??
    (isNetIncluded ? null : 'The business net is not included');
  const drafts = [
    { key: 'businessNet', calculation: net, exclusionReason },
    // An add-back of the prior year alone still moves the trend, so the user must be able to change it.
    ...ADD_BACK_KEYS.filter(key =>
      years.slice(-2).some(year => getBusinessCents(year.document, key) !== 0),
    ).map(key => ({
      key,
      calculation: averageYears(usedYears, key),
      exclusionReason: addBackExclusionReason,
    })),
  ].map(draft => ({
    ...draft,
    periodEnd: getFinancialYearRange(usedYears.at(-1).financialYear).periodEnd,
    documentIds: years.slice(-2).map(year => year.document.id),
  }));

  return {
    source: {
      type: 'business',
      sourceKeys,
      name: business.name,
      abn: business.abn,
      summary: describeBusiness(business, years),
      years: years.map(year => ({
        financialYear: year.financialYear,
        netCents: roundToCents(year.net),
        addBackCents: roundToCents(year.includedAddBacks),
        totalCents: roundToCents(year.total),
        isUsed: usedYears.includes(year),
        documentId: year.document.id,
      })),
    },
    drafts,
    findings: [
      ...listBusinessFindings({
        business,
        years,
        isCounted: !exclusionReason || isNetIncluded,
      }),
      sharedProfit &&
        createSharedProfitFinding(business, years.at(-1), sharedProfit),
    ].filter(Boolean),
    profit: {
      name: business.name,
      documents: business.documents,
      year: years.at(-1),
      included: sumIncluded(context, { source: business, drafts }),
    },
  };
}

/** Returns `{ source, drafts, findings, profit }` for each business of `documents`, active ones first. */
export function assessBusinesses(context, documents) {
  const businesses = sortBy(
    listBusinesses(documents),
    business => !business.isActive,
    business => business.sourceKeys[0],
  );
  const entityResults = new Map(
    businesses
      .filter(business => !business.isSoleTrader)
      .map(business => [business, assessBusiness(context, business)]),
  );
  const entityProfits = [...entityResults.values()].map(
    result => result.profit,
  );
  return businesses.map(
    business =>
      entityResults.get(business) ??
      assessBusiness(context, business, entityProfits),
  );
}
