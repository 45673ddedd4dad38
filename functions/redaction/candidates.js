import { isValidAbn } from '../domain/abn.js';
import { passesChecksum } from './checksum.js';
import { isCertainLabel, TAX_FILE_NUMBER_LABEL } from './labels.js';
import { CELL_SEPARATOR } from './lines.js';

// Digits in groups, unless they belong to an amount, a date or a time. Nine together belong to none.
const NUMBER =
  /(?<![\d$]|\d[.,/:])\d(?:(?: ?[|_·–—-] ?\d|\] ?\[\d| ?\d){6,}|\d\d([./])\d{3}\1\d{3})(?!\d|[.,/:]\d)|(?<![\d$]|\d\.)\d{9}(?!\.?\d)/g;
const GROUPED_ABN = /(?:ABN\W{0,3})?\b\d\d \d{3} \d{3} \d{3}(?= \d{3})/g;
// What OCR may make of a tax file number: look-alike letters, specks and box borders.
const MISREAD_NUMBER =
  /(?<![\w$])[\dOIlSB](?:[\s.,|/-]{0,3}[\dOoIlSB]){6,}(?!\w)/g;
// Nine digits with commas are no plausible amount: OCR took specks for the commas.
const AMOUNT_OR_DATE =
  /\.\d\d$|^(?:\d{1,2},)?\d{3},\d{3}$|^\d{1,2}([/.-])\d{1,2}\1\d{2,4}$|^20\d\d ?[–-] ?(?:20\d\d|\d\d-\d\d)$/;
const LAST_DIGIT_GROUPS = /(?<=[a-z][:,)]? \(?)\d{2,3}(?:[ -]\d{3})?-?$/gi;
const FIRST_DIGIT_GROUPS = /^\d{3}(?:[ -]\d{3})?(?!\d|[.,/:]\d)/g;

const DIGIT_GROUP_CELL = /(?<=^|\t)\d{3}(?:[ -]\d{3})?-?(?=\t|$)/g;
const MIN_MISREAD_DIGIT_COUNT = 6;
const MAX_LABEL_CHARACTERS = 60;
const LEADER = /[\s._…·-]{3,}/g;

/**
 * @typedef {object} Candidate A number that may be, or may contain, a tax file number.
 * @property {string} text As printed.
 * @property {string} digits
 * @property {number} start With `end`: its range in the line.
 * @property {string} label The text that leads up to it on its line.
 */

/** @returns {Candidate[]} */
export function listCandidates(printedText) {
  const lineText = blankLeadingAbns(printedText);
  const candidates = matchCandidates(lineText, NUMBER);
  if (!TAX_FILE_NUMBER_LABEL.test(lineText)) return candidates;
  const validCandidates = candidates.filter(({ digits }) =>
    passesChecksum(digits),
  );
  const misreadCandidates = matchCandidates(lineText, MISREAD_NUMBER).filter(
    misread =>
      misread.digits.length >= MIN_MISREAD_DIGIT_COUNT &&
      isCertainLabel(misread.label) &&
      !validCandidates.some(valid => containsRange(misread, valid)),
  );
  return [
    ...misreadCandidates,
    ...candidates.filter(
      candidate =>
        !misreadCandidates.some(misread => containsRange(misread, candidate)),
    ),
  ];
}

/**
 * Finds a valid number that prose wraps from `lineText` onto `nextLineText`.
 * @returns {Candidate[]} None, or one for each line, both with the whole number's `digits`.
 */
export function listWrappedCandidates(lineText, nextLineText) {
  const [firstPart] = matchCandidates(lineText, LAST_DIGIT_GROUPS);
  const [lastPart] = matchCandidates(nextLineText, FIRST_DIGIT_GROUPS);
  return firstPart && lastPart ? joinParts(firstPart, lastPart) : [];
}

/**
 * Finds the valid numbers that a narrow column may wrap from a cell of `lineText` into one of `nextLineText`.
 * @returns {Candidate[][]} Pairs, as `listWrappedCandidates` returns them.
 */
export function listStackedCandidates(lineText, nextLineText) {
  return matchCandidates(lineText, DIGIT_GROUP_CELL)
    .flatMap(firstPart =>
      matchCandidates(nextLineText, DIGIT_GROUP_CELL).map(lastPart =>
        joinParts(firstPart, lastPart),
      ),
    )
    .filter(parts => parts.length > 0);
}

function joinParts(firstPart, lastPart) {
  const digits = firstPart.digits + lastPart.digits;
  if (!passesChecksum(digits)) return [];
  const text = `${firstPart.text} ${lastPart.text}`.replace(/\D+/g, ' ');
  const { label } = firstPart;
  return [firstPart, lastPart].map(part => ({ ...part, text, digits, label }));
}

/** An ABN in the column before a number would otherwise join it, and label it. Offsets are kept. */
function blankLeadingAbns(text) {
  return text.replace(GROUPED_ABN, match =>
    isValidAbn(match.replace(/\D/g, '')) ? ' '.repeat(match.length) : match,
  );
}

function containsRange(outer, inner) {
  return outer.start <= inner.start && inner.end <= outer.end;
}

function matchCandidates(lineText, pattern) {
  // Most lines have no match, and `matchAll` clones its pattern on every call.
  if (lineText.search(pattern) === -1) return [];
  return Array.from(
    lineText.matchAll(pattern),
    ({ 0: text, index: start }) => ({
      text,
      digits: text.replace(/\D/g, ''),
      start,
      end: start + text.length,
      label: getLabel(lineText.slice(0, start)),
    }),
  ).filter(({ text }) => !AMOUNT_OR_DATE.test(text));
}

/** Returns the nearest cell of `precedingText` that holds a word, with what follows it. */
function getLabel(precedingText) {
  const cells = precedingText.split(CELL_SEPARATOR);
  const labelIndex = cells.findLastIndex(cell => /[a-z]\.?[a-z]/i.test(cell));
  return cells
    .slice(Math.max(0, labelIndex))
    .join(' ')
    .replace(LEADER, ' ')
    .slice(-MAX_LABEL_CHARACTERS);
}
