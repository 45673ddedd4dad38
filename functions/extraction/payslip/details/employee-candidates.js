import { getLineGap, joinSpans } from '../../layout/index.js';
import { isAddressLine } from '../../text/index.js';
import { classifyLabel } from '../labels.js';
import { OCCUPATIONS } from '../vocabulary/detail-labels.js';
import { computeWeightedScore } from './weighted-score.js';
import {
  findOwnCell,
  isSamePosition,
  listCells,
  listCellsBelow,
  listFirstValues,
  listTextValues,
} from './pairs.js';
import { listPersonNames } from './person-names.js';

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
  isGreeted: 0.8,
  fillsCell: 0.2,
  depthOnPage: -0.4,
  payrollWordShare: -0.8,
  hasOtherUse: -1.5,
};
const MIN_SCORE = 0.25;
const MAX_WRAP_GAP_LINES = 0.6;
const TITLE_PREFIX = /^pay ?(?:slip|advice) ?[:–—·-]/i;
const GREETED_NAME = /(?<=^(?:Hi|Hello|Dear) )\p{Lu}[\p{L}'’-]+(?=[,!]|$)/u;
const UNFINISHED_NAME = /^\p{Lu}[\p{L}'’-]+$|\p{L}[,-]$/u;

/**
 * Lists the names that could be the employee's, each scored by its label, wording and position.
 * @returns {{ source: Span, span: Span, score: number }[]}
 */
export function listEmployeeCandidates(pages, pairs, employerName) {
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
    greetedNames: listCells(pages).flatMap(
      ({ text }) => text.match(GREETED_NAME) ?? [],
    ),
  };
  const labelled = listTextValues(pairs, 'employee')
    .filter(value => !isPayItemName(value))
    .flatMap(value => listPersonNames(completeName(value)).slice(0, 1))
    .map(name => ({ ...name, score: scoreLabelled(name) }));
  const unlabelled = listCells(pages)
    .flatMap(listPersonNames)
    .filter(
      ({ span }) =>
        !employerName.toLowerCase().includes(span.text.toLowerCase()),
    )
    .map(name => ({ ...name, score: scoreUnlabelled(name, context) }));
  return [...labelled, ...unlabelled].filter(({ score }) => score >= MIN_SCORE);
}

// One word is not a whole name, so the line under it holds the rest.
function completeName(value) {
  const [cellBelow] = listCellsBelow(value, 1);
  const isWrapped =
    cellBelow &&
    UNFINISHED_NAME.test(value.text) &&
    getLineGap(value, cellBelow) < MAX_WRAP_GAP_LINES;
  return isWrapped
    ? { ...value, ...joinSpans([value, cellBelow]), isFirstChoice: false }
    : value;
}

function scoreLabelled({ source, nameWording }) {
  const evidence = {
    nameWording,
    isFirstChoice: source.isFirstChoice,
    isLabelSpecific: !/^name$/i.test(source.label.text),
  };
  return LABEL_SCORE + computeWeightedScore(LABELLED_WEIGHTS, evidence);
}

function scoreUnlabelled(
  { source: cell, span, nameWording },
  { otherValues, addressees, greetedNames },
) {
  const isAmong = values => values.some(value => isSamePosition(value, span));
  return computeWeightedScore(UNLABELLED_WEIGHTS, {
    nameWording,
    headsAddress: isOverAddress(cell),
    isAddressee: isAmong(addressees) || TITLE_PREFIX.test(cell.text),
    isGreeted: greetedNames.includes(span.words[0].text),
    fillsCell: [cell.text, cell.text.split(/ [·•] |, /)[0]].includes(span.text),
    depthOnPage: cell.rowIndex / cell.page.rows.length,
    payrollWordShare: getPayrollWordShare(span.text),
    hasOtherUse:
      isAddressLine(cell.text) || isAmountLabel(cell) || isAmong(otherValues),
  });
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
