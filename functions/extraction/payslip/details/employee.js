import {
  buildTextField,
  CONFIDENCE,
  getLineGap,
  getReadingConfidence,
  joinSpans,
} from '../../layout/index.js';
import { isAddressLine } from '../../text/index.js';
import { findBest } from '../amounts.js';
import {
  findOwnCell,
  isSamePosition,
  listCells,
  listCellsBelow,
  listFirstValues,
  listTextValues,
} from './pairs.js';
import { weighEvidence } from './evidence.js';
import { classifyLabel } from '../labels.js';
import { isSamePerson, listPersonNames } from './person-names.js';
import { DETAIL_LABELS, OCCUPATIONS } from '../vocabulary/detail-labels.js';

const LABEL_SCORE = 2;
const LABELLED_WEIGHTS = {
  nameWording: 1,
  isFirstChoice: 0.25,
  isLabelSpecific: 0.4,
};
const UNLABELLED_WEIGHTS = {
  nameWording: 1,
  headsAddress: 0.8,
  isAddressee: 0.5,
  fillsCell: 0.2,
  depthOnPage: -0.4,
  payrollWordShare: -0.8,
  hasOtherUse: -1.5,
};
const MAX_WRAP_GAP_LINES = 0.6;
const REPEAT_SCORE = 0.2;
const MIN_SCORE = 0.25;
const MIN_CONFIDENT_SCORE = 0.65;
const MIN_CONFIDENT_LEAD = 0.3;

/** Builds the employee's name field, or returns null. `employerName` may be undefined. */
export function buildEmployeeField(pages, pairs, employerName = '') {
  const reading =
    readSplitName(pairs) ??
    chooseName(pages, pairs, employerName) ??
    readUnusualName(pairs);
  return (
    reading &&
    buildTextField(
      'employeeName',
      reading.span.text,
      reading.confidence,
      reading.span,
    )
  );
}

function readSplitName(pairs) {
  const [givenName] = listFirstValues(pairs, ['givenName']);
  const [familyName] = listFirstValues(pairs, ['familyName']);
  if (!givenName || !familyName || isSamePosition(givenName, familyName)) {
    return null;
  }
  const span = joinSpans([givenName, familyName]);
  return { span, confidence: getReadingConfidence(span) };
}

function chooseName(pages, pairs, employerName) {
  const context = {
    otherValues: listFirstValues(pairs, [
      'otherParty',
      'otherDetail',
      'employer',
      'from',
    ]),
    // "To" and "Paid to" introduce a person as well as the end of a period.
    addressees: listFirstValues(pairs, ['to', 'periodEnd']).filter(
      ({ label }) => /to$/i.test(label.text),
    ),
  };
  const candidates = [
    ...listTextValues(pairs, 'employee')
      .filter(value => !isPayItemName(value))
      .flatMap(value => listPersonNames(joinWrappedName(value)).slice(0, 1))
      .map(scoreLabelled),
    ...listCells(pages)
      .flatMap(listPersonNames)
      .filter(
        ({ span }) =>
          !employerName.toLowerCase().includes(span.text.toLowerCase()),
      )
      .map(name => scoreUnlabelled(name, context)),
  ].filter(({ score }) => score >= MIN_SCORE);
  const isSame = (first, second) =>
    isSamePerson(first.span.text, second.span.text);
  const isRepeated = name =>
    candidates.some(
      other => isSame(other, name) && other.span.top !== name.span.top,
    );
  const getScore = name => name.score + (isRepeated(name) ? REPEAT_SCORE : 0);
  const best = findBest(candidates, getScore);
  if (!best) {
    return null;
  }
  const isConfident =
    getScore(best) >= MIN_CONFIDENT_SCORE &&
    candidates.every(
      other =>
        isSame(other, best) ||
        getScore(best) - getScore(other) >= MIN_CONFIDENT_LEAD,
    );
  // An address block may print "T Okafor" for a name that is printed in full elsewhere.
  const { span } =
    [best, ...candidates].find(
      name => isSame(name, best) && hasGivenName(name.span.text),
    ) ?? best;
  return {
    span,
    confidence: isConfident ? getReadingConfidence(span) : CONFIDENCE.uncertain,
  };
}

function hasGivenName(text) {
  return (
    text.replace(/^(?:mrs?|ms|miss|mx|dr)\b/i, '').match(/[\p{L}'’-]{2,}/gu)
      ?.length > 1
  );
}

// One word is not a whole name, so the line under it holds the rest.
function joinWrappedName(value) {
  const [cellBelow] = listCellsBelow(value, 1);
  const isWrapped =
    cellBelow &&
    /^\p{Lu}[\p{L}'’-]+$|\p{L}[,-]$/u.test(value.text) &&
    getLineGap(value, cellBelow) < MAX_WRAP_GAP_LINES;
  return isWrapped
    ? { ...value, ...joinSpans([value, cellBelow]), isFirstChoice: false }
    : value;
}

// A labelled value that is not written like a name, such as one in lower case or partly misread.
function readUnusualName(pairs) {
  const isPayrollText = text =>
    classifyLabel(text).role ||
    DETAIL_LABELS.matchWithin(text) ||
    /pay|advice|details|copy|service/i.test(text);
  const span = listFirstValues(pairs, ['employee']).find(
    ({ text }) =>
      /^[\p{L}'’,-]+(?: [\p{L}'’-]+){1,3}$/u.test(text) && !isPayrollText(text),
  );
  return span ? { span, confidence: CONFIDENCE.doubtful } : null;
}

function scoreLabelled({ source, span, nameWording }) {
  const evidence = {
    nameWording,
    isFirstChoice: source.isFirstChoice,
    isLabelSpecific: !/^name$/i.test(source.label.text),
  };
  return {
    span,
    score: LABEL_SCORE + weighEvidence(LABELLED_WEIGHTS, evidence),
  };
}

function scoreUnlabelled(
  { source: cell, span, nameWording },
  { otherValues, addressees },
) {
  const isAmong = values => values.some(value => isSamePosition(value, span));
  const score = weighEvidence(UNLABELLED_WEIGHTS, {
    nameWording,
    headsAddress: isOverAddress(cell),
    isAddressee:
      isAmong(addressees) || /^pay ?(?:slip|advice) ?[:–—·-]/i.test(cell.text),
    fillsCell: span.text === cell.text.split(/ [·•] /)[0],
    depthOnPage: cell.rowIndex / cell.page.rows.length,
    payrollWordShare: getPayrollWordShare(span.text),
    hasOtherUse:
      isAddressLine(cell.text) || isAmountLabel(cell) || isAmong(otherValues),
  });
  return { span, score };
}

// A street line starts with a number, whether or not its street type is a known one.
function isOverAddress(cell) {
  const [street = '', locality = ''] = listCellsBelow(cell, 2).map(
    other => other.text,
  );
  const isNumbered = text => /^\d{1,4}\b/.test(text);
  return (
    !isNumbered(cell.text) &&
    (isAddressLine(street) || (isNumbered(street) && isAddressLine(locality)))
  );
}

// "Employee Share Plan  13.41" begins with a label word but names no employee.
function isPayItemName(value) {
  const cell = findOwnCell(value);
  return (
    value.relation === 'inline' &&
    !cell.text.includes(':') &&
    (isAmountLabel(cell) || getPayrollWordShare(value.text) === 1)
  );
}

// Surnames such as Banks and Hand are payroll words too, so one such word is weak evidence.
function getPayrollWordShare(text) {
  const isPayrollText = part =>
    Boolean(classifyLabel(part).role ?? OCCUPATIONS.matchWithin(part));
  const words = text.split(' ');
  const share = words.filter(isPayrollText).length / words.length;
  return share || Number(isPayrollText(text));
}

function isAmountLabel(cell) {
  const hasAmount = text => /\d\.\d\d\b(?!\.)/.test(text);
  const nextText =
    cell.page.rows[cell.rowIndex].cells.find(other => other.left > cell.right)
      ?.text ?? '';
  return (
    hasAmount(cell.text) || (hasAmount(nextText) && !/[a-z]{3}/i.test(nextText))
  );
}
