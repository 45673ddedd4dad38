import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import { isAddressLine, scorePersonName } from '../text/index.js';
import { findBest } from './amounts.js';
import {
  isSamePosition,
  listCells,
  listCellsBelow,
  listTextValues,
} from './details.js';
import { classifyLabel } from './labels.js';
import { repairName } from './name-repair.js';
import { DETAIL_LABELS, OCCUPATIONS } from './vocabulary/detail-labels.js';

const MIN_SCORE = 0.5;
const MIN_CONFIDENT_SCORE = 0.65;
const MIN_CONFIDENT_LEAD = 0.3;
// A run of capitalised words, with the particles and the comma that names can have.
const NAME_RUN =
  /(?<![\p{L}\d])(?:(?:van|von|de|der|den|da|di|del|la|le|du|bin|al) )*\p{Lu}[\p{L}'’.-]*(?:(?:, ?| )(?:(?:van|von|de|der|den|da|di|del|la|le|du|bin|al) )*(?:d['’])?\p{Lu}[\p{L}'’.-]*(?![\p{L}\d]))+/gu;

const AFTER_NAME =
  /(?<=\p{L}{4,} \p{L}{3,}), \p{Lu}\p{Ll}+ \p{Lu}|(?<=\p{L} ?\W? \S*\p{L})\W+(?:ID|Emp|Employee|Staff|Position|Pay|Period|Date|Dept)\b/u;

/** Builds the employee's name field, or returns null. `employerName` may be undefined. */
export function buildEmployeeField(pages, pairs, employerName = '') {
  const cells = listCells(pages);
  const labelledValues = listTextValues(pairs, 'employee');
  const otherValues = ['otherParty', 'otherDetail', 'employer', 'from']
    .flatMap(key => listTextValues(pairs, key))
    .filter(value => value.isFirstChoice);
  const candidates = [
    ...listSplitNames(pairs),
    ...labelledValues
      .flatMap(value => readNames(cutAfterName(value)).slice(0, 1))
      .map(scoreLabelled),
    ...['to', 'periodEnd']
      .flatMap(key => listTextValues(pairs, key))
      .filter(({ label }) => /to$/i.test(label.text))
      .flatMap(readNames)
      .map(name => ({ ...name, score: name.score + 0.5 })),
    ...cells.flatMap(readNames).map(name => scoreUnlabelled(name, otherValues)),
  ].filter(
    ({ span, score, isLabelled }) =>
      score >= MIN_SCORE &&
      (isLabelled || !getLetters(employerName).includes(getLetters(span.text))),
  );
  const countPrints = ({ span }) =>
    new Set(
      candidates
        .filter(other => isSameName(other.span, span))
        .map(other => other.span.top),
    ).size;
  const getScore = candidate =>
    candidate.score + (countPrints(candidate) > 1 ? 0.2 : 0);
  const best = findBest(candidates, getScore);
  if (!best) {
    return buildUnusualNameField(labelledValues);
  }
  const isRivalled = candidates.some(
    other =>
      !isSameName(other.span, best.span) &&
      getScore(best) - getScore(other) < MIN_CONFIDENT_LEAD,
  );
  const confidence =
    isRivalled || getScore(best) < MIN_CONFIDENT_SCORE
      ? CONFIDENCE.uncertain
      : getReadingConfidence(best.span);
  return buildTextField(
    'employeeName',
    best.span.text.replace(/(?<=\p{L}{2})\.$/u, ''),
    confidence,
    best.span,
  );
}

// A labelled value that is not written like a name, such as one in lower case or partly misread.
function buildUnusualNameField(labelledValues) {
  const value = labelledValues.find(
    ({ text }) =>
      /^[\p{L}'’,-]+(?: [\p{L}'’-]+){1,3}$/u.test(text) &&
      !classifyLabel(text).role &&
      !DETAIL_LABELS.matchWithin(text) &&
      !/pay|advice|details|copy/i.test(text),
  );
  return value
    ? buildTextField('employeeName', value.text, CONFIDENCE.doubtful, value)
    : null;
}

function readNames(source) {
  return [...repairName(source.text, source).matchAll(NAME_RUN)]
    .map(({ 0: text, index }) => ({
      source,
      span: { ...sliceSpan(source, index, index + text.length), text },
      score: scorePersonName(text),
    }))
    .filter(
      ({ span, score }) =>
        score > 0 &&
        !isLetterSpaced(span.text) &&
        !DETAIL_LABELS.matchWhole(span.text),
    );
}

// "Tarni Okafor, Forklift Driver" or "Tarni Okafor Employee No 4417"
function cutAfterName(value) {
  const end = value.text.search(AFTER_NAME);
  return end > 0 ? { ...value, ...sliceSpan(value, 0, end) } : value;
}

function isLetterSpaced(text) {
  return !/\p{Ll}|\p{Lu}{3}|,/u.test(text);
}

function listSplitNames(pairs) {
  const [givenName] = listTextValues(pairs, 'givenName');
  const [familyName] = listTextValues(pairs, 'familyName');
  const isSplit =
    givenName && familyName && !isSamePosition(givenName, familyName);
  return isSplit
    ? [{ span: joinSpans([givenName, familyName]), score: 4, isLabelled: true }]
    : [];
}

function scoreLabelled(name) {
  const isSpecific = !/^name$/i.test(name.source.label.text);
  return {
    ...name,
    isLabelled: true,
    score:
      name.score +
      (name.source.isFirstChoice ? 2.5 : 1.5) +
      (isSpecific ? 0.4 : 0),
  };
}

// Without a label, the name heads a postal address or stands alone near the top.
function scoreUnlabelled(name, otherValues) {
  const { source: cell, span } = name;
  const row = cell.page.rows[cell.rowIndex];
  const nextCell = row.cells.find(other => other.left > cell.right);
  const isAmountLabel = /\d\.\d\d\b(?!\.)/.test(
    `${cell.text} ${/[a-z]{3}/i.test(nextCell?.text) ? '' : nextCell?.text}`,
  );
  const isOtherText =
    isAddressLine(cell.text) ||
    isAmountLabel ||
    otherValues.some(value =>
      isSamePosition(value, { ...span, rowIndex: cell.rowIndex }),
    );
  const hasAddress = listCellsBelow(cell, 1).some(other =>
    isAddressLine(other.text),
  );
  const score =
    name.score +
    (hasAddress ? 0.8 : 0) +
    (span.text === cell.text ? 0.2 : 0) -
    (0.4 * cell.rowIndex) / cell.page.rows.length -
    (classifyLabel(span.text).role || OCCUPATIONS.matchWithin(span.text)
      ? 0.5
      : 0) -
    (isOtherText ? 1.5 : 0);
  return { ...name, score };
}

function getLetters(text) {
  return text.toLowerCase().replace(/\P{L}/gu, '');
}

// Titles, initials and order differ between the address block and the bank details.
function isSameName(first, second) {
  const [shorter, longer] = [first, second]
    .map(span => span.text.toLowerCase().match(/\p{L}{2,}/gu) ?? [])
    .sort((firstWords, secondWords) => firstWords.length - secondWords.length);
  return shorter.every(word => longer.includes(word));
}
