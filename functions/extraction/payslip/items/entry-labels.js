import { findCellBelow, getLineGap } from '../../layout/index.js';
import {
  classifyLabel,
  getColumnKey,
  getSectionKey,
  isSummaryRole,
} from '../labels.js';
import { LINE_TYPES } from '../vocabulary/headings.js';

const MAX_WRAP_GAP_LINES = 0.6;
const QUANTITY_WORDS =
  /(?<![a-z])(?:hours?|hrs?|h|days?|units?|at|x)(?![a-z])/gi;
const LABEL_FRAGMENT = /^(?:[a-z(][^/@]*|Loading|Allowance|Penalty)$/;

/**
 * Classifies the words that describe an entry, which may be before its figures, over them, after
 * them or wrapped onto the next line.
 */
export function classifyEntry(entry, page) {
  const { label, labelCells, figures } = entry;
  const { suffix } = figures.at(-1);
  const own = classifyOwnLabel(entry);
  const lastCell = classifyLabel(labelCells.at(-1)?.text ?? '');
  if (isSummaryRole(lastCell.role)) {
    return { ...lastCell, scope: own.scope };
  }
  const trailing = !label && suffix?.isLast ? classifyLabel(suffix.text) : null;
  return trailing?.role
    ? trailing
    : joinNextLine(joinCaption(own, entry), entry, page);
}

/** Reports whether `cell` is text that does not label a figure beside it. */
export function isFreeText(cell, page) {
  const nextCell = page.rows[cell.rowIndex]?.cells.find(
    other => other.left >= cell.right,
  );
  return (
    !/\d\.\d\d(?![\d.%])/.test(cell.text) &&
    !/^[-($S ]*\d[\d,.$ ]*(?:hours|hrs)?[-)]?$/.test(nextCell?.text ?? '')
  );
}

// The pay items' column can lack a heading, so that the table seems to begin at its "Type" column.
function classifyOwnLabel({ label, labelCells, leftCell }) {
  const isTypeOnly =
    labelCells.length > 0 &&
    labelCells.every(
      ({ text }) => LINE_TYPES.matchWhole(text) || !/[a-z]/i.test(text),
    );
  const isCutOff =
    isTypeOnly && leftCell && classifyLabel(leftCell.text).role === 'earning';
  return classifyLabel(isCutOff ? leftCell.text : (label?.text ?? ''));
}

function joinCaption(meaning, { caption, figures }) {
  if (!caption || getColumnKey(caption.text)) {
    return meaning;
  }
  if (!/[a-z]/i.test(meaning.label.replace(QUANTITY_WORDS, ''))) {
    return classifyLabel(caption.text);
  }
  if (
    /^[a-z(]/.test(meaning.label) ||
    (meaning.isEmpty && figures.length === 1)
  ) {
    return classifyLabel(`${caption.text} ${meaning.label}`);
  }
  // The name of a pay item can stand over a line that explains it.
  return !meaning.role && !meaning.isTotal && isPayItemName(caption.text)
    ? { ...classifyLabel(caption.text), isAmbiguous: true }
    : meaning;
}

function isPayItemName(text) {
  const { role, category } = classifyLabel(text);
  return (
    role === 'earning' &&
    category !== null &&
    !getSectionKey(text) &&
    !LABEL_FRAGMENT.test(text)
  );
}

// "Annual leave" with "loading" wrapped under it is not annual leave.
function joinNextLine(meaning, { label, caption, rowIndex }, page) {
  const isPayItem = ({ role, isTotal, isEmpty }) =>
    [null, 'earning', 'deduction', 'reimbursement', 'super'].includes(role) &&
    !isTotal &&
    !isEmpty;
  const firstLine = label ? { ...label, rowIndex } : caption;
  const cell =
    isPayItem(meaning) && firstLine && findCellBelow(page, firstLine);
  if (
    !cell ||
    getLineGap(firstLine, cell) > MAX_WRAP_GAP_LINES ||
    !isFreeText(cell, page)
  ) {
    return meaning;
  }
  const joined = classifyLabel(`${meaning.label} ${cell.text}`);
  const isFragment =
    LABEL_FRAGMENT.test(cell.text) ||
    (!meaning.role && joined.role && !getSectionKey(cell.text));
  return isFragment && isPayItem(joined) ? joined : meaning;
}
