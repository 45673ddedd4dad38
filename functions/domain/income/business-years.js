import { Big } from 'big.js';
import { groupBy, sortBy } from '../collections.js';
import { formatFinancialYear } from '../dates.js';
import {
  getCents,
  getLines,
  getNumber,
  sumAmounts,
} from '../documents/index.js';
import {
  applyPercent,
  formatDollars,
  isWithinPercent,
  sumExact,
} from '../money.js';
import { getBusinessYear, isProfitAndLoss } from './businesses.js';
import { resolveInclusion } from './components.js';

export const MAX_AVERAGED_CHANGE_PCT = 20;

const ADD_BACKS = {
  depreciation: { fieldName: 'depreciation', lineCategory: 'depreciation' },
  interest: { fieldName: 'interestExpense', lineCategory: 'interest' },
  otherAddBack: { fieldName: null, lineCategory: 'other' },
};
export const ADD_BACK_KEYS = Object.keys(ADD_BACKS);

/** The whole business's amount for `key`: 'businessNet' or an add-back. */
export function getBusinessCents(document, key) {
  if (key === 'businessNet') return getCents(document, key);
  const { fieldName, lineCategory } = ADD_BACKS[key];
  const lines = getLines(document, 'addBack').filter(
    line => line.category === lineCategory,
  );
  return (getCents(document, fieldName) ?? 0) + sumAmounts(lines);
}

/**
 * The applicant's share as entered, or null. A profit and loss statement with none takes the
 * latest entered for its business up to its year, else the next. Of two for one year, the lower counts.
 */
export function findSharePct(document, business) {
  const getSharePct = source => getNumber(source, 'ownershipPct');
  if (getSharePct(document) !== null || !isProfitAndLoss(document))
    return getSharePct(document);

  const year = getBusinessYear(document);
  const [nearest] = sortBy(
    business.documents.filter(other => getSharePct(other) !== null),
    other => getBusinessYear(other) > year,
    other => Math.abs(getBusinessYear(other) - year),
    getSharePct,
  );
  return nearest ? getSharePct(nearest) : null;
}

function buildYear(context, business, document) {
  const sharePct = findSharePct(document, business) ?? 100;
  const getShare = key =>
    applyPercent(getBusinessCents(document, key), sharePct);
  const net = getShare('businessNet');
  const includedAddBacks = sumExact(
    ADD_BACK_KEYS.map(key =>
      applyPercent(
        getShare(key),
        resolveInclusion(context, { sourceKeys: business.sourceKeys, key })
          .includePct,
      ),
    ),
  );
  return {
    financialYear: getBusinessYear(document),
    document,
    sharePct,
    net,
    includedAddBacks,
    total: net.plus(includedAddBacks),
  };
}

/**
 * One entry per financial year, oldest first, in exact cents of the applicant's
 * share. A return wins over a profit and loss statement, then the lower total;
 * `alternatives` are the higher figures that lost to it.
 */
export function listBusinessYears(context, business) {
  const candidates = sortBy(
    business.documents.map(document => buildYear(context, business, document)),
    year => year.financialYear,
    year => isProfitAndLoss(year.document),
    year => year.total.toNumber(),
    year => year.net.toNumber(),
  );
  return groupBy(candidates, year => year.financialYear).map(
    ([year, ...others]) => ({
      ...year,
      alternatives: others.filter(
        other =>
          other.document.kind === year.document.kind &&
          !other.total.eq(year.total),
      ),
    }),
  );
}

/** 'declined' or 'increased' for a change of more than 20% of the prior year's absolute total, else 'steady'. */
export function getTrend(prior, latest) {
  if (isWithinPercent(latest.total, prior.total, MAX_AVERAGED_CHANGE_PCT))
    return 'steady';
  return latest.total.lt(prior.total) ? 'declined' : 'increased';
}

/** The years whose average counts under `businessMethod`, and the reason to show, or null. */
export function selectYears(years, { businessMethod }) {
  if (years.length === 1) return { usedYears: years, reason: null };

  const [prior, latest] = years.slice(-2);
  if (businessMethod === 'latest') {
    return { usedYears: [latest], reason: 'The policy uses the latest year' };
  }
  if (businessMethod === 'lower') {
    return {
      usedYears: [prior.total.lt(latest.total) ? prior : latest],
      reason: 'The policy uses the lower of the two latest years',
    };
  }
  if (getTrend(prior, latest) === 'declined') {
    return {
      usedYears: [latest],
      reason: `Only the latest year counts, as it is more than ${MAX_AVERAGED_CHANGE_PCT}% lower`,
    };
  }
  return { usedYears: [prior, latest], reason: null };
}

/** Returns `{ excess, description }` when the counted total exceeds the policy's growth cap, else null. */
export function findGrowthExcess(years, usedYears, { growthCapPct }) {
  if (growthCapPct === null || years.length === 1) return null;

  const prior = years.at(-2);
  // After a loss the limit is zero, so that the cap never turns a profit into a loss.
  const limit = prior.total.lt(0)
    ? Big(0)
    : applyPercent(prior.total, 100 + growthCapPct);
  const total = sumExact(usedYears.map(year => year.total)).div(
    usedYears.length,
  );
  if (total.lte(limit)) return null;
  return {
    excess: total.minus(limit),
    description: `Growth is capped at ${growthCapPct}% over the ${formatFinancialYear(prior.financialYear)} total of ${formatDollars(prior.total)}, which allows ${formatDollars(limit)}`,
  };
}
