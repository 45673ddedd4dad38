import {
  buildTextField,
  CONFIDENCE,
  getHeight,
  getReadingConfidence,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import {
  cleanName,
  findDates,
  hasLegalSuffix,
  isAddressLine,
  scoreBusinessName,
  scorePersonName,
} from '../text/index.js';
import { OTHER_PARTY } from './abn.js';
import { findBest } from './amounts.js';
import {
  findOwnCell,
  isSamePosition,
  listCells,
  listCellsAbove,
  listCellsBelow,
  listTextValues,
} from './details.js';
import { classifyLabel } from './labels.js';
import { repairName } from './name-repair.js';
import { DETAIL_LABELS } from './vocabulary/detail-labels.js';

const LETTERHEAD_ROW_COUNT = 4;
const MIN_SCORE = 1.2;
const MIN_CONFIDENT_SCORE = 2.6;
const MIN_CONFIDENT_LEAD = 0.5;

const TITLE = String.raw`(?:(?:employee )?pay ?slip|(?:pay|payment|payroll|salary|remittance) (?:advice|statement))`;
const LEADING_NOISE = new RegExp(
  String.raw`^(?:.*\b(?:on behalf of|copy of|from|by)\b:?|[^:]*:|${TITLE}\W+|©[ \d]*)\s*`,
  'i',
);
const TRAILING_NOISE = new RegExp(
  String.raw`\W+${TITLE}.*$|\s[·•–—-]\s.*$|,? (?:(?:level|unit|suite|po box) )?\d+[a-z]?\b[ ,/].*$`,
  'i',
);
const LINK = String.raw`(?:t\/as?|trading as|atf|as trustee for)`;
const HAS_LINK = new RegExp(String.raw`\w ${LINK} \w`, 'i');
const PUBLIC_BODY =
  /^(?:(?:City|Shire|Office|Diocese|Ministry) of [A-Z]|(?!Payroll|Head|Registered)(?:[A-Z]\w+ ){2,}(?:Office|Commission|District|Police|Board|Network)$)/;
const ENDS_UNFINISHED = new RegExp(
  String.raw`(?:\b(?:${LINK}|pty|of|and|the|for|trading)|&)$`,
  'i',
);
const STARTS_AS_CONTINUATION = new RegExp(
  String.raw`^\(?(?:${LINK}|pty|ltd|limited|(?:\w+ )?trust$)\b`,
  'i',
);
const AFTER_LEGAL_SUFFIX = new RegExp(
  String.raw`(?<=\b(?:ltd|limited))\b(?!.*\b(?:${LINK}|partnership|ltd)).*$`,
  'i',
);

/**
 * Builds the employer's name field from labels, legal suffixes and closeness to the employer's
 * `abn`, which may be null. Returns null when no text reads as an employer.
 */
export function buildEmployerField(pages, pairs, abn) {
  const labelledValues = listTextValues(pairs, 'employer').filter(
    value => value.isFirstChoice,
  );
  const context = {
    labelledValues,
    otherValues: ['otherParty', 'otherDetail', 'employee']
      .flatMap(key => listTextValues(pairs, key))
      .filter(value => value.isFirstChoice),
    abnCells: abn ? listCellsNearAbn(abn.cell) : [],
  };
  const candidates = listCells(pages)
    .map(cell => readName(cell, labelledValues))
    .filter(
      candidate =>
        /[a-z]{2}/i.test(candidate.name) &&
        !DETAIL_LABELS.matchWhole(candidate.name),
    )
    .map(candidate => ({
      ...candidate,
      score: scoreEmployer(candidate, context),
    }))
    .filter(candidate => candidate.score >= MIN_SCORE);
  const best = findBest(candidates, candidate => candidate.score);
  if (!best) {
    return null;
  }
  const isRivalled = candidates.some(
    other =>
      !isSameName(other, best) && best.score - other.score < MIN_CONFIDENT_LEAD,
  );
  const fullest = findBest(
    candidates.filter(other => isSameName(other, best)),
    other => Number(hasLegalSuffix(other.name)) + Number(other === best) / 2,
  );
  const confidence =
    best.score >= MIN_CONFIDENT_SCORE && !isRivalled
      ? getReadingConfidence(fullest.span)
      : CONFIDENCE.uncertain;
  const [tradingName] = listTextValues(pairs, 'tradingName').map(value =>
    cleanName(value.text),
  );
  const name =
    tradingName && !fullest.name.includes(tradingName)
      ? `${fullest.name} trading as ${tradingName}`
      : fullest.name;
  return buildTextField('employerName', name, confidence, fullest.span);
}

function listCellsNearAbn(cell) {
  const rowCells = cell.page.rows[cell.rowIndex].cells
    .filter(other => other.left <= cell.left)
    .slice(-2)
    .map(other => ({ ...other, page: cell.page }));
  const labelCell =
    rowCells.findLast(other => /[a-z]/i.test(other.text)) ?? cell;
  return [
    ...rowCells,
    ...listCellsAbove(cell, 4),
    ...listCellsAbove(labelCell, 4),
  ];
}

function readName(cell, labelledValues) {
  const inlineValue = labelledValues.find(
    value =>
      value.relation === 'inline' && isSamePosition(findOwnCell(value), cell),
  );
  const start = inlineValue ? cell.text.indexOf(inlineValue.text) : 0;
  const [cellBelow] = listCellsBelow(cell, 1);
  const isWrapped =
    cellBelow &&
    (ENDS_UNFINISHED.test(cell.text) ||
      STARTS_AS_CONTINUATION.test(cellBelow.text));
  const whole = sliceSpan(
    joinSpans(isWrapped ? [cell, cellBelow] : [cell]),
    start,
  );
  const name = cleanName(
    cleanName(whole.text.replace(/^.*on behalf of/i, ''))
      .replace(LEADING_NOISE, '')
      .replace(AFTER_LEGAL_SUFFIX, '')
      .replace(TRAILING_NOISE, ''),
  );
  const offset = whole.text.indexOf(name);
  return {
    cell,
    name: repairName(name, cell),
    span:
      (offset >= 0 && sliceSpan(whole, offset, offset + name.length)) || whole,
  };
}

function scoreEmployer(
  { cell, name },
  { labelledValues, otherValues, abnCells },
) {
  const isAmong = spans => spans.some(span => isSamePosition(span, cell));
  const isLabelled = isAmong(labelledValues);
  const wordingScore = Math.max(
    scoreBusinessName(name),
    HAS_LINK.test(name) ? 1 : 0,
    PUBLIC_BODY.test(name) ? 0.7 : 0,
  );
  const isOtherParty = OTHER_PARTY.test(cell.text) || isAmong(otherValues);
  if (
    isAddressLine(name) ||
    findDates(name).length > 0 ||
    STARTS_AS_CONTINUATION.test(name) ||
    (wordingScore === 0 && !isLabelled)
  ) {
    return 0;
  }
  const isLetterhead = cell.rowIndex < LETTERHEAD_ROW_COUNT;
  const isLarge =
    getHeight(cell) >
    1.2 * getHeight(cell.page.rows[Math.floor(cell.page.rows.length / 2)]);
  return (
    2.5 * wordingScore +
    (isLabelled &&
    /^[A-Z\d]/.test(name) &&
    (hasLegalSuffix(name) || !isSuperWording(name))
      ? 2.5
      : 0) +
    (isAmong(abnCells) ? 1.2 : 0) +
    (isLetterhead ? 0.7 : 0) +
    (isLetterhead && isLarge ? 0.5 : 0) -
    (isOtherParty && !isLabelled ? 2.5 : 0) -
    scorePersonName(name) ** 2 -
    (/^government of|government$/i.test(name) ? 1 : 0)
  );
}

// A letterhead often shows the short form of a legal name that is printed in full elsewhere.
function isSameName(first, second) {
  const [firstKey, secondKey] = [first, second].map(({ name }) =>
    name.toLowerCase().replace(/\W/g, ''),
  );
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

// "Employer" also heads the employer's super contribution.
function isSuperWording(text) {
  return classifyLabel(`employer ${text}`).role === 'super';
}
