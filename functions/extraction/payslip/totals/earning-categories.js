import { OCCUPATIONS } from '../vocabulary/detail-labels.js';
import { sumEarnings } from './earnings.js';

const MAX_ALLOWANCE_SHARE = 0.1;
const MIN_PENALTY_RATE_RATIO = 1.15;
const RATE_RATIO_TOLERANCE = 0.01;
const PENALTY_MULTIPLIER =
  /(?<![\d.$]|(?:level|grade|step|band) )(?:1\.[2-9]\d*|2\.[05]0*|[x×t] ?2|2 ?[x×]|(?:1[5-9]|2\d)\d ?%|1\/2)(?![\d./]| ?h)/i;
const PENALTY_DAY = /pub(?:lic)?\.? ?hol|\bp\/?h(?:ol)?\b|\b(?:sat|sun)/i;
// Payrolls append a workplace or team after a separator: "Ordinary - Arrears Team".
const NAME_SUFFIX = /[-–(@:] ?[a-z]+ [a-z]+/i;
const PENALTY_ON_LEAVE =
  /^(?=.*\b(?:penalt|pens?\b|overtime|shift))(?=.*\b(?:leave|lve|a\/l|lsl)\b)/i;

/**
 * Returns the category of an earnings line from its label, its heading, and its rate beside that of
 * the ordinary hours among `lines`. `isGuess` is true when none of them decides.
 */
export function categoriseEarning(item, lines) {
  const baseLines = lines.filter(
    line => line.labelCategory === 'base' && !PENALTY_DAY.test(line.label),
  );
  const rateRatio =
    getPaidRate(item) /
    getPaidRate(baseLines.find(line => !/load|ldg/i.test(line.label)));
  const hasPenaltyRate = rateRatio >= MIN_PENALTY_RATE_RATIO;
  const hasBaseRate = Math.abs(rateRatio - 1) < RATE_RATIO_TOLERANCE;
  const hasMultiplier = PENALTY_MULTIPLIER.test(item.label);
  const category = getWordedCategory(item);
  // Penalties that are paid during leave can replace either worked penalties or leave loading.
  if (category !== 'other' && PENALTY_ON_LEAVE.test(item.label)) {
    return { category: 'overtime', isGuess: true };
  }
  // A public holiday or weekend day is base pay unless it was worked at a penalty rate.
  const penaltySignCount = [
    PENALTY_DAY.test(item.label),
    hasPenaltyRate,
    hasMultiplier,
  ].filter(Boolean).length;
  if ((category === 'base' || !category) && penaltySignCount >= 2) {
    return { category: 'overtime', isGuess: false };
  }
  if (
    category === 'overtime' &&
    hasBaseRate &&
    /ordinary|additional|extra/i.test(item.label)
  ) {
    return { category: 'base', isGuess: true };
  }
  // Back pay and payouts are 'other' whichever category they are for.
  if (
    category === 'other' &&
    item.competition?.matchStrength === 'weak' &&
    NAME_SUFFIX.test(item.label)
  ) {
    return { category, isGuess: true };
  }
  if (
    item.competition &&
    category === item.labelCategory &&
    category !== 'other'
  ) {
    return chooseBetweenCategories(item.competition, category, {
      hasBaseRate,
      hasPenaltyRate: hasPenaltyRate || hasMultiplier,
    });
  }
  // The largest line of a payslip with no ordinary hours is usually its base, whatever it is called.
  const isMainPay =
    lines.every(line => line.amount.cents <= item.amount.cents) &&
    baseLines.every(line => /leave|lve/i.test(line.label));
  if (category) {
    const mayBeBase =
      (isMainPay && ['allowance', 'overtime'].includes(category)) ||
      (hasBaseRate && category === 'allowance');
    return { category, isGuess: item.isAmbiguous || mayBeBase };
  }
  if (hasMultiplier || hasPenaltyRate) {
    return { category: 'overtime', isGuess: true };
  }

  if (hasBaseRate || isMainPay) {
    return {
      category: 'base',
      isGuess:
        !item.isProduct && !item.labelRole && !isClassification(item.label),
    };
  }
  const isTimeWorked =
    /\b(?:hours|hrs|day|taken)\b/i.test(item.label) && !(rateRatio < 1);
  if (isTimeWorked || item.amount.cents < 0) {
    return { category: 'base', isGuess: true };
  }
  const isSmall =
    item.amount.cents > 0 &&
    item.amount.cents < MAX_ALLOWANCE_SHARE * sumEarnings(lines);
  const isAbbreviated = /\ball\.?$/i.test(item.label);
  return {
    category: isSmall || isAbbreviated ? 'allowance' : 'other',
    isGuess: !isAbbreviated,
  };
}

// The competing category wins when the label only suggests `category`, and does so weakly or against
// the rate. Either choice is a guess, except for ordinary hours at a penalty rate.
function chooseBetweenCategories(
  { competingCategory, matchStrength },
  category,
  { hasBaseRate, hasPenaltyRate },
) {
  if (
    category === 'overtime' &&
    competingCategory === 'base' &&
    hasPenaltyRate
  ) {
    return { category, isGuess: matchStrength === 'weak' };
  }
  const hasMatchingRate =
    (competingCategory === 'base' && hasBaseRate) ||
    (competingCategory === 'overtime' && hasPenaltyRate);
  const isOverridden =
    matchStrength === 'weak' ||
    (matchStrength === 'suggested' && hasMatchingRate);
  return {
    category: isOverridden ? competingCategory : category,
    isGuess: true,
  };
}

function getWordedCategory({
  labelRole,
  labelCategory,
  sectionRole,
  sectionCategory,
  label,
}) {
  const category = labelRole === 'earning' ? labelCategory : null;
  const isGeneric =
    !category || (category === 'base' && !/leave|ordinary|salary/i.test(label));
  return (
    (isGeneric && sectionRole === 'earning' && sectionCategory) || category
  );
}

// Some systems name base pay by the job or its grade.
function isClassification(label) {
  return (
    OCCUPATIONS.matchWithin(label) !== null ||
    /\b(?:level|grade|band|step|year) \d/i.test(label)
  );
}

function getPaidRate(item) {
  return item?.hours?.value
    ? Math.abs(item.amount.value / item.hours.value)
    : NaN;
}
