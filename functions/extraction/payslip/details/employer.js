import {
  buildTextField,
  CONFIDENCE,
  getHeight,
  getReadingConfidence,
} from '../../layout/index.js';
import {
  cleanName,
  hasLegalSuffix,
  scorePersonName,
} from '../../text/index.js';
import { isOtherPartyText } from './abn.js';
import { findBest } from '../amounts.js';
import { readBusinessName, scoreEmployerWording } from './business-names.js';
import {
  isSamePosition,
  listCells,
  listCellsAbove,
  listFirstValues,
} from './pairs.js';
import { computeWeightedScore } from './weighted-score.js';
import { findNextLine, findPreviousLine } from './wrapped-names.js';
import { classifyLabel } from '../labels.js';

const WEIGHTS = {
  isLabelled: 2.5,
  businessWording: 2.5,
  isNearAbn: 1.2,
  isInLetterhead: 0.7,
  isLargeHeading: 0.5,
  personalWording: -1,
  // A name capitalises each word, and a label such as "Employing department" only its first.
  isSentenceCase: -1.5,
  // "Government of Victoria" is printed over the name of the agency that employs.
  isGovernmentBanner: -1,
  isOtherParty: -2.5,
};
const MIN_SCORE = 1.2;
const MIN_CONFIDENT_SCORE = 2.6;
const MIN_CONFIDENT_LEAD = 0.5;
const LETTERHEAD_ROW_COUNT = 4;
const MAX_ROWS_ABOVE_ABN = 4;
const MIN_LARGE_TEXT_RATIO = 1.2;
const EXPLICIT_LABEL = /employ|legal/i;
const UNIT_LABEL = /^(?:organi[sz]ation|business|agency|entity|company)$/i;

/**
 * Builds the employer's name field from labels, legal suffixes and closeness to the employer's
 * `abn`, which may be null. Returns null when no text reads as an employer.
 */
export function buildEmployerField(pages, pairs, abn) {
  const context = {
    labelledValues: listLabelledValues(pairs),
    // A bare "Name" can stand under either party's heading.
    otherValues: listFirstValues(pairs, [
      'otherParty',
      'otherDetail',
      'employee',
    ]).filter(
      ({ label, text }) =>
        !(/^name$/i.test(label.text) && hasLegalSuffix(text)),
    ),
    abnCells: abn ? listCellsNearAbn(abn.cell) : [],
  };
  const candidates = listCells(pages)
    .map(cell => readCandidate(cell, context))
    .filter(candidate => candidate?.score >= MIN_SCORE);
  const best = findBest(candidates, candidate => candidate.score);
  if (!best) {
    return null;
  }
  const isConfident =
    best.score >= MIN_CONFIDENT_SCORE &&
    candidates.every(
      other =>
        isSameName(other, best) ||
        best.score - other.score >= MIN_CONFIDENT_LEAD,
    );
  // A letterhead often shows the short form of a legal name that is printed in full elsewhere.
  const { name, span, cell } =
    [best, ...candidates].find(
      other => isSameName(other, best) && hasLegalSuffix(other.name),
    ) ?? best;
  const wholeName = joinWrappedLine(name, cell, context);
  // The extent of a wrapped or dashed name is a guess.
  const hasClearExtent = wholeName === name && !/\s[–—-]\s/.test(name);
  return buildTextField(
    'employerName',
    addTradingName(wholeName, pairs),
    isConfident && hasClearExtent
      ? getReadingConfidence(span)
      : CONFIDENCE.uncertain,
    span,
  );
}

// Beside a label that says "employer", one such as "Organisation" names a unit of that employer.
function listLabelledValues(pairs) {
  const values = listFirstValues(pairs, ['employer']);
  const hasExplicitLabel = values.some(
    ({ label, text }) =>
      EXPLICIT_LABEL.test(label.text) &&
      isPlausibleValue(text) &&
      scoreEmployerWording(text) > 0,
  );
  const isUnit = ({ label, text }) =>
    UNIT_LABEL.test(label.text) && !hasLegalSuffix(text);
  return hasExplicitLabel ? values.filter(value => !isUnit(value)) : values;
}

// A legal suffix or "Trust" ends a name, so its other line can only be above.
function joinWrappedLine(name, cell, { labelledValues }) {
  if (!hasNameEnding(name)) {
    return cell.text.endsWith(name) ? joinLowerLines(name, cell) : name;
  }
  const startsCell = cell.text.startsWith(name) || name.startsWith(cell.text);
  const upper = startsCell && findPreviousLine(cell);
  const isFirstLine =
    upper &&
    !hasLegalSuffix(upper.text) &&
    (scorePersonName(upper.text) === 0 ||
      labelledValues.some(value => isSamePosition(value, upper)));
  return isFirstLine ? `${upper.text} ${name}` : name;
}

function hasNameEnding(name) {
  return hasLegalSuffix(name) || /\btrust$/i.test(name);
}

// The second line can have a continuation of its own.
function joinLowerLines(name, cell) {
  const lower = findNextLine(cell);
  const rest = lower && (readBusinessName(lower, 0)?.name ?? lower.text);
  return rest && scorePersonName(rest) === 0 ? `${name} ${rest}` : name;
}

function addTradingName(name, pairs) {
  const [tradingName] = listFirstValues(pairs, ['tradingName']).map(value =>
    cleanName(value.text),
  );
  return tradingName && !name.includes(tradingName)
    ? `${name} trading as ${tradingName}`
    : name;
}

// Lists the ABN's own cell, its label, the cell before that label and the cells over them.
function listCellsNearAbn(cell) {
  const rowCells = cell.page.rows[cell.rowIndex].cells
    .filter(other => other.left <= cell.left)
    .slice(/[a-z]/i.test(cell.text) ? -2 : -3)
    .map(other => ({ ...other, page: cell.page }));
  const labelCell =
    rowCells.findLast(other => /[a-z]/i.test(other.text)) ?? cell;
  return [
    ...rowCells,
    ...[cell, labelCell].flatMap(other =>
      listCellsAbove(other, MAX_ROWS_ABOVE_ABN),
    ),
  ];
}

function readCandidate(cell, context) {
  const value = context.labelledValues.find(other =>
    isSamePosition(other, cell),
  );
  const reading =
    /[a-z]{2}/i.test(cell.text) &&
    readBusinessName(
      cell,
      value ? Math.max(cell.text.indexOf(value.text), 0) : 0,
    );
  return reading
    ? { ...reading, cell, score: scoreEmployer(cell, reading.name, context) }
    : null;
}

function scoreEmployer(cell, name, { labelledValues, otherValues, abnCells }) {
  const isAmong = spans => spans.some(span => isSamePosition(span, cell));
  const isLabelled = isAmong(labelledValues) && isPlausibleValue(name);
  const businessWording = scoreEmployerWording(name);
  if (businessWording === 0 && !isLabelled) {
    return 0;
  }
  const { rows } = cell.page;
  const isInLetterhead = cell.rowIndex < LETTERHEAD_ROW_COUNT;
  const bodyHeight = getHeight(rows[Math.floor(rows.length / 2)]);
  return computeWeightedScore(WEIGHTS, {
    isLabelled,
    businessWording,
    isNearAbn: isAmong(abnCells),
    isInLetterhead,
    isLargeHeading:
      isInLetterhead && getHeight(cell) > MIN_LARGE_TEXT_RATIO * bodyHeight,
    // Squared, because most short business names have the bare shape of a person's.
    personalWording: scorePersonName(name) ** 2,
    isSentenceCase:
      /^[A-Z][a-z]+(?: [a-z]+)+$/.test(name) && !hasLegalSuffix(name),
    isGovernmentBanner: /^government of|government$/i.test(name),
    isOtherParty:
      !isLabelled && (isOtherPartyText(cell.text) || isAmong(otherValues)),
  });
}

// "Employer" also heads the employer's super contribution.
function isPlausibleValue(name) {
  return (
    /^[A-Z\d]/.test(name) &&
    (hasLegalSuffix(name) || classifyLabel(`employer ${name}`).role !== 'super')
  );
}

function isSameName(first, second) {
  const [firstKey, secondKey] = [first, second].map(({ name }) =>
    name.toLowerCase().replace(/\W/g, ''),
  );
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}
