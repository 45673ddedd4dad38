import { hasOverlap } from '../../../domain/collections.js';
import { getHorizontalOverlap } from '../../layout/index.js';
import { classifyLabel } from '../labels.js';

/** The roles of a figure that is this pay's amount, the most explicit first. */
export const AMOUNT_ROLES = ['period', 'amount', 'earning', 'deduction'];
export const MAX_HOURS = 250;

const QUANTITY_WORD = /\b(?:hours|hrs|units|qty|rate)\b/i;
const QUANTITY_SUFFIX =
  /^(?:(?:hours?|hrs?|h|days?|units?|weeks?|shifts?|kms?|x|at)\b|[@×])/i;
const RATE_SUFFIX =
  /^(?:\/ ?[a-z]|(?:per|an) (?:hour|hr|day|km|shift|unit)|p\/?h\b|each\b)/i;
const YTD_SUFFIX = /^\(?(?:ytd|year to date)\)?$/i;
const RATE_INTRODUCTION =
  /(?:(\d+(?:\.\d+)?) ?[a-z]* ?)?(?:[@×]|\bat|(?<![a-z])x)$/i;

/**
 * Returns the figures of `entry`, each with the `role` that its unit or its column gives it:
 * 'hours', 'rate', 'ytd', 'ignored', one of AMOUNT_ROLES, or null.
 */
export function listFigureRoles(entry) {
  const ownFigures = dropPercentageBase(entry);
  const figures = ownFigures.map((figure, index) => {
    const isFactor = /(?:[@×x]|\bat)$/.test(
      ownFigures[index - 1]?.suffix?.text ?? '',
    );
    const column =
      isOwnColumn(figure.column, entry) &&
      !isUnderMergedHeading(figure, ownFigures[index + 1])
        ? figure.column
        : null;
    return {
      ...figure,
      column,
      role:
        getUnitRole(figure) ??
        (isFactor ? 'rate' : getColumnRole(column, figure)),
    };
  });
  const dropColumn = figure => ({
    ...figure,
    column: null,
    role: getUnitRole(figure),
  });
  return addLabelQuantity(
    fitsHeader(figures, entry) ? figures : figures.map(dropColumn),
    entry.label,
  );
}

/** Returns the role that the words after `figure` give it, as in "$40.00 per hour", or null. */
export function getUnitRole({ text, suffix }) {
  const unit =
    suffix && (suffix.isInline || suffix.words.length === 1) ? suffix.text : '';
  if (QUANTITY_SUFFIX.test(unit) && !text.includes('$')) {
    return 'hours';
  }
  if (RATE_SUFFIX.test(unit)) {
    return 'rate';
  }
  return hasYtdSuffix({ suffix }) && suffix.isLast ? 'ytd' : null;
}

/** Reports whether a figure is printed as "$34,100.00 YTD". */
export function hasYtdSuffix({ suffix }) {
  return Boolean(suffix?.isInline) && YTD_SUFFIX.test(suffix.text);
}

// The first figure of "Commission (2% of $90,000.00)  $1,800.00" is part of its label.
function dropPercentageBase({ label, figures }) {
  const isBase =
    figures.length > 1 &&
    figures[0].isInline &&
    /\b(?:of|on)$/i.test(label?.text);
  return isBase ? figures.slice(1) : figures;
}

// A heading that starts over the labels is the table's title.
function isOwnColumn(column, { label }) {
  return !(
    ['earning', 'deduction'].includes(column?.key) && column.left < label?.right
  );
}

// "Amount" and "YTD" close together read as the one heading "Amount YTD", over two figures.
function isUnderMergedHeading({ column }, nextFigure) {
  return column?.key === 'ytd' && nextFigure?.column === column;
}

function getColumnRole(column, figure) {
  const { key = null, groupKey, rowKeys } = column ?? {};
  // "Period to date" is this pay, unless another column is.
  if (key === 'periodToDate') {
    return rowKeys.includes('period') || rowKeys.includes('amount')
      ? 'ignored'
      : 'period';
  }
  if (groupKey === 'ytd' && key !== 'period' && key !== 'ytd') {
    return AMOUNT_ROLES.includes(key) ? 'ytd' : 'ignored';
  }
  if (column && !key && getHorizontalOverlap(column, figure) > 0) {
    return guessColumnRole(column);
  }
  return key === 'description' || key === 'type' ? null : key;
}

// One word of an unknown heading can decide: "Week total", "Total so far".
function guessColumnRole({ text, rowKeys }) {
  if (QUANTITY_WORD.test(text)) {
    return null;
  }
  const role =
    classifyLabel(text).scope ??
    (/\b(?:total|amount)\b/i.test(text) ? 'amount' : null);
  const takenKeys = role === 'ytd' ? ['ytd'] : ['period', 'amount'];
  return hasOverlap(rowKeys, takenKeys) ? null : role;
}

// A header stays in force down the page, so it can reach entries that are no part of its table.
function fitsHeader(figures, { section }) {
  const roles = figures.map(figure => figure.role);
  const isMismatched = ({ column, role, value, text }) =>
    column?.bottom < section.top &&
    (column.key === 'description' ||
      (role === 'hours' &&
        (Math.abs(value) > MAX_HOURS || text.includes('$'))));
  const isPartlyRead =
    roles.includes('rate') &&
    roles.includes(null) &&
    roles.every(role => !role || role === 'rate');
  const isRunningText = figures.some(({ suffix }) => suffix?.text === '/');
  const hasFullRow =
    roles.includes('ytd') || (roles.includes('rate') && roles.length > 2);
  return (
    !isPartlyRead &&
    !isRunningText &&
    (hasFullRow || !figures.some(isMismatched))
  );
}

// In "76 hrs @ $40.00" the quantity is part of the label, and the first figure is its rate.
function addLabelQuantity(figures, label) {
  const [rate, ...others] = figures;
  const match = rate.isInline && label && RATE_INTRODUCTION.exec(label.text);
  // The only figure of "Overtime 2x $300.00" is its amount.
  if (!match || (others.length === 0 && match.index > 0)) {
    return figures;
  }
  const quantities = match[1]
    ? [{ ...label, value: Number(match[1]), cents: null, role: 'hours' }]
    : [];
  return [...quantities, { ...rate, role: 'rate' }, ...others];
}
