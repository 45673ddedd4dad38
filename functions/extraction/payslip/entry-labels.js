import { findCellBelow, getLineGap } from '../layout/index.js';
import {
  classifyLabel,
  getColumnKey,
  getSectionKey,
  isSummaryRole,
} from './labels.js';

const MAX_WRAP_GAP_LINES = 0.6;
const MIN_SENTENCE_WORD_COUNT = 5;
// "$612.00 in tax was withheld": in a sentence the label can follow its amount.
const TRAILING_LABEL =
  /^(?:in|of|for|as|to|was|has been|gross|net|tax|PAYG)\b.*?(?=[,.;(]| and |$)/;
const QUANTITY_WORDS =
  /(?<![a-z])(?:hours?|hrs?|h|days?|units?|at|x)(?![a-z])/gi;

/**
 * Finds the words that describe an entry, which may be before its figures, over them, after them
 * or wrapped onto the next line.
 * @returns The result of `classifyLabel`, with those words as `label`.
 */
export function classifyEntry(entry, page) {
  const own = classifyText(joinSentenceStart(entry, page));
  const trailing = classifyText(getTrailingLabel(entry));
  const lastCell = classifyText(
    entry.labelCells.length > 1 ? entry.labelCells.at(-1).text : '',
  );
  if (
    trailing.role &&
    trailing.role !== 'payment' &&
    !isSummaryRole(own.role)
  ) {
    return { ...trailing, scope: trailing.scope ?? own.scope };
  }
  if (isSummaryRole(lastCell.role)) {
    return { ...lastCell, scope: own.scope };
  }
  return joinNextLine(joinCaption(own, entry), entry, page);
}

/** Classifies a figure by the heading over it, or else by the caption under it, as in a tile. */
export function classifyFigure(figure, page) {
  const [above, below] = [figure.heading, findCellBelow(page, figure)].map(
    cell =>
      classifyText(
        figure.isMoney && cell && isFreeText(cell, page) ? cell.text : '',
      ),
  );
  const meaning =
    above.role ||
    !(
      isSummaryRole(below.role) ||
      below.role === 'tax' ||
      below.role === 'super'
    )
      ? above
      : below;
  const isQuantity =
    /\b(?:hours|hrs|rate|units)\W*$/i.test(meaning.label) &&
    meaning.role !== 'annualSalary';
  return isQuantity ? { ...meaning, role: 'ignored' } : meaning;
}

// In a sentence only the clause next to the amount describes it.
function classifyText(text) {
  const clauses = isSentence(text) ? text.split(/[.,;] | and (?=[a-z]+ )/) : [];
  const label = clauses.findLast(clause => classifyLabel(clause).role) ?? text;
  const { scope } = classifyLabel(
    text.split(/\. (?=[A-Z][a-z]+ [a-z])/).at(-1),
  );
  return { ...classifyLabel(label), scope, label };
}

function isSentence(text) {
  return (text.match(/\b[a-z]+\b/g) ?? []).length >= MIN_SENTENCE_WORD_COUNT;
}

function joinSentenceStart({ label, rowIndex, figures }, page) {
  const previousText = page.rows[rowIndex - 1]?.text ?? '';
  const startsRow = (label ?? figures[0]).left === page.rows[rowIndex].left;
  const isInProse = figures[0].isInline || figures[0].suffix?.isInline;
  const isContinued =
    startsRow &&
    isInProse &&
    isSentence(previousText) &&
    /[a-z,]$/i.test(previousText);
  const start =
    isContinued && !label?.text.includes(':')
      ? previousText.split(/\d\.\d\d|\. /).at(-1)
      : '';
  return `${start} ${label?.text ?? ''}`.trim();
}

function getTrailingLabel({ label, figures }) {
  const { suffix } = figures.at(-1);
  if (suffix?.isInline && TRAILING_LABEL.test(suffix.text)) {
    return TRAILING_LABEL.exec(suffix.text)[0];
  }
  return !label && suffix?.isLast
    ? suffix.text.replace(QUANTITY_WORDS, '')
    : '';
}

function joinCaption(meaning, { caption }) {
  const hasNoWords = !/[a-z]/i.test(meaning.label.replace(QUANTITY_WORDS, ''));
  const isSecondLine = /^[a-z(]/.test(meaning.label);
  return caption &&
    (hasNoWords || isSecondLine) &&
    !getColumnKey(caption.text) &&
    !isSentence(caption.text)
    ? classifyText(
        hasNoWords ? caption.text : `${caption.text} ${meaning.label}`,
      )
    : meaning;
}

// "Annual leave" with "loading" wrapped under it is not annual leave.
function joinNextLine(meaning, { label, caption, rowIndex }, page) {
  const firstLine = label ? { ...label, rowIndex } : caption;
  const cell = firstLine && findCellBelow(page, firstLine);
  const isWrapped =
    cell &&
    /[a-z]{2}/i.test(cell.text) &&
    getLineGap(firstLine, cell) <= MAX_WRAP_GAP_LINES &&
    isFreeText(cell, page) &&
    !meaning.isTotal &&
    !meaning.isEmpty;
  const isFragment =
    isWrapped &&
    (/^(?:[a-z(]|Loading$|Allowance$|Penalty$)/.test(cell.text) ||
      (!meaning.role && !getSectionKey(cell.text)));
  const joined = isFragment
    ? classifyText(`${meaning.label} ${cell.text}`)
    : meaning;
  return [meaning, joined].some(
    ({ role }) => isSummaryRole(role) || role === 'tax' || role === 'ignored',
  )
    ? meaning
    : joined;
}

// Text that is not the label of a figure beside it.
function isFreeText(cell, page) {
  const nextCell = page.rows[cell.rowIndex]?.cells.find(
    other => other.left >= cell.right,
  );
  return (
    !/\d\.\d\d(?![\d.%])/.test(cell.text) &&
    !/^[-($S ]*\d[\d,.$ ]*(?:hours|hrs)?[-)]?$/.test(nextCell?.text ?? '')
  );
}
