import { findCellBelow } from '../../layout/index.js';
import { isFreeText } from './entry-labels.js';
import { MAX_HOURS } from './figure-roles.js';
import { classifyLabel, getColumnKey, isSummaryRole } from '../labels.js';

// A row with a meaningful label of its own is a summary only under this many different headings.
const MIN_LABELLED_ROW_WIDTH = 3;

/**
 * Reads a row whose figures are named by the text over or under each: "Gross | Tax | Net", or tiles.
 * @returns {{ figure: object, meaning: object }[]|null} Null when the row's own label names it.
 */
export function readSummaryRow(entry, rowMeaning, page) {
  const isUnlabelled =
    !entry.label || (rowMeaning.isEmpty && rowMeaning.scope !== null);
  if (
    !isUnlabelled &&
    rowMeaning.role &&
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
  const meanings = entry.figures.map(figure => classifyFigure(figure, page));
  const isSummary = isUnlabelled
    ? countKinds(meanings) > (entry.figures.length > 2 ? 1 : 0)
    : isLabelledSummary(rowMeaning, meanings);
  if (!isSummary) {
    return null;
  }
  return meanings.map((meaning, index) => ({
    figure: entry.figures[index],
    meaning: { ...meaning, scope: rowMeaning.scope ?? meaning.scope },
  }));
}

function countKinds(meanings) {
  const known = meanings.filter(({ role }) => role && role !== 'ignored');
  return new Set(known.map(({ role, category }) => `${role} ${category}`)).size;
}

function isLabelledSummary({ role, label, isTotal }, meanings) {
  const hasRole = expected =>
    meanings.some(meaning => meaning.role === expected);
  if (role) {
    return hasRole('net') && countKinds(meanings) >= MIN_LABELLED_ROW_WIDTH;
  }
  const isAmountRow =
    isTotal || getColumnKey(label) === 'amount' || hasRole('gross');
  return hasRole('annualSalary') || (countKinds(meanings) > 1 && isAmountRow);
}

function classifyFigure(figure, page) {
  const [above, below] = [figure.heading, findCellBelow(page, figure)].map(
    cell =>
      classifyLabel(
        figure.isMoney && cell && isFreeText(cell, page) ? cell.text : '',
      ),
  );
  const isCaptioned =
    !above.role &&
    (isSummaryRole(below.role) || ['tax', 'super'].includes(below.role));
  const meaning = isCaptioned ? below : above;
  const isQuantity =
    /\b(?:hours|hrs|rate|units)\W*$/i.test(meaning.label) &&
    figure.value <= MAX_HOURS;
  return isQuantity ? { ...meaning, role: 'ignored' } : meaning;
}
