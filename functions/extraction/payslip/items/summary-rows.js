import { classifyFigures } from './figure-captions.js';
import { hasYtdSuffix } from './figure-roles.js';
import { classifyLabel, getColumnKey } from '../labels.js';

// A row with a meaningful label of its own is a summary only under this many different headings.
const MIN_LABELLED_ROW_WIDTH = 3;

/**
 * Reads a row whose figures are named by the text over or under each: "Gross | Tax | Net", or tiles.
 * @returns {{ figure: object, meaning: object }[]|null} Null when the row's own label names it.
 */
export function readSummaryRow(entry, rowMeaning, page) {
  const isUnlabelled = !entry.label || isScopeOnly(rowMeaning);
  if (
    !isUnlabelled &&
    ![null, 'super', 'payment'].includes(rowMeaning.role) &&
    entry.figures.length < MIN_LABELLED_ROW_WIDTH
  ) {
    return null;
  }
  // Several figures under the one caption "Overtime" are its hours, rate and amount.
  if (
    isUnlabelled &&
    rowMeaning.role === 'earning' &&
    entry.figures.length > 1
  ) {
    return null;
  }
  const meanings = classifyFigures(entry, page);
  if ([rowMeaning.role, entry.section.key?.role].includes('super')) {
    const contributions = meanings.map(classifyContribution);
    if (isContributionRow(contributions)) {
      return pairWithFigures(contributions, entry, rowMeaning);
    }
  }
  const isSummary = isUnlabelled
    ? countKinds(meanings) > (entry.figures.length > 2 ? 1 : 0)
    : isLabelledSummary(rowMeaning, meanings);
  return isSummary ? pairWithFigures(meanings, entry, rowMeaning) : null;
}

// "This pay" or "YTD amount" says when, and leaves the headings to say what.
function isScopeOnly({ scope, isEmpty, role, label }) {
  return scope !== null && (isEmpty || (!role && getColumnKey(label) !== null));
}

function pairWithFigures(meanings, entry, rowMeaning) {
  // In "Gross YTD | Tax YTD | Net pay", the heading without a scope is for this pay.
  const defaultScope =
    meanings.filter(({ scope }) => scope === 'ytd').length > 1
      ? 'period'
      : null;
  return meanings.map((meaning, index) => {
    const figure = entry.figures[index];
    const scope =
      rowMeaning.scope ??
      meaning.scope ??
      (hasYtdSuffix(figure) ? 'ytd' : defaultScope);
    // The "Gross" of a row named "Overtime" is that pay item's amount.
    const { label } =
      meaning.role === 'gross' && rowMeaning.role === 'earning'
        ? rowMeaning
        : meaning;
    return { figure, meaning: { ...meaning, label, scope } };
  });
}

function countKinds(meanings) {
  const known = meanings.filter(({ role }) => role && role !== 'ignored');
  return new Set(known.map(({ role, category }) => `${role} ${category}`)).size;
}

// In a super table, the heading "Employer" means employer super.
function classifyContribution(meaning) {
  const isContributor = /^(?:employe[er]|company|member|personal|total)$/i.test(
    meaning.label,
  );
  return isContributor ? classifyLabel(`${meaning.label} super`) : meaning;
}

function isContributionRow(meanings) {
  return (
    countKinds(meanings) > 1 &&
    meanings.some(({ category }) => category === 'guarantee')
  );
}

function isLabelledSummary({ role, label, isTotal }, meanings) {
  const hasRole = expected =>
    meanings.some(meaning => meaning.role === expected);
  if (role && role !== 'payment') {
    return hasRole('net') && countKinds(meanings) >= MIN_LABELLED_ROW_WIDTH;
  }
  const isAmountRow =
    isTotal ||
    getColumnKey(label) === 'amount' ||
    hasRole('gross') ||
    hasRole('net');
  return hasRole('annualSalary') || (countKinds(meanings) > 1 && isAmountRow);
}
