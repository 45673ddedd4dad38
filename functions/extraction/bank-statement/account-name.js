import { findAddressees, OFFICE_HOLDER } from '../forms/addressees.js';
import {
  chooseNameField,
  isNamePart,
  listNameWords,
  listTitleNames,
  takeLeadingName,
} from '../forms/name-choice.js';
import {
  findCellBelow,
  findPairs,
  getLineGap,
  joinSpans,
} from '../layout/index.js';
import { scoreBusinessName, scorePersonName } from '../text/index.js';
import { HOLDER_LABELS } from './vocabulary.js';

const ADDRESSED_LABEL_SCORE = 1.2;
const LABEL_SCORE = 0.7;
const ADDRESS_SCORE = 0.5;
// Alone, the shape of a name is not enough: products and banks have it too.
const UNLABELLED_PENALTY = 0.3;
const MIN_NAME_SCORE = 0.4;
const MAX_WRAP_GAP_LINES = 0.7;
const MAX_HOLDER_GAP_LINES = 1.5;
const HOLDER_SEPARATOR = /\s*(?:&|\band\b|;|\/)\s*/i;
const BANK_NAME =
  /\bbank(?:ing)?\b|credit union|building society|\bmutual\b|\bafsl\b/i;
// "Account name" can also label the product.
const PRODUCT_NAME =
  /\b(?:account|everyday|saver|savings|access|offset|freedom|choice|advantage|plus|complete|spend(?:ing)?|essentials?|cheque|visa)\b/i;

function scoreHolderName(text) {
  if (BANK_NAME.test(text) || OFFICE_HOLDER.test(text)) {
    return 0;
  }
  const businessScore = scoreBusinessName(text);
  if (businessScore === 1) {
    return 0.8;
  }
  if (PRODUCT_NAME.test(text) || /\d/.test(text)) {
    return 0;
  }
  return Math.max(
    ...text.split(HOLDER_SEPARATOR).map(scorePersonName),
    ...text.split(', ').map(scorePersonName),
    businessScore - 0.2,
  );
}

function isHolderName(text) {
  return scoreHolderName(takeLeadingName(text)) >= MIN_NAME_SCORE;
}

// Joint holders are printed one to a line, with or without a conjunction.
function buildCandidate(lines, positionScore) {
  const names = lines.map(line => takeLeadingName(line.text));
  const areWholeNames = names.every(name => scorePersonName(name) > 0);
  const isJoined = names.some(name => /^and\b|\band$/i.test(name));
  return {
    text: names.join(areWholeNames && !isJoined ? ' & ' : ' '),
    span: joinSpans(lines),
    // A title shows that a line is a name, not that it is the fullest one.
    score: Math.min(scoreHolderName(names[0]), 0.75) + positionScore,
  };
}

function isWrappedSurname(upper, lower) {
  return (
    lower.words.length === 1 &&
    isNamePart(lower.text) &&
    isHolderName(`${upper.text} ${lower.text}`)
  );
}

function findLabelledLines(page) {
  return findPairs(page, HOLDER_LABELS)
    .filter(pair => pair.key === 'holder')
    .flatMap(({ label, values }) => {
      const value = values.find(({ text }) => isHolderName(text));
      if (!value) {
        return [];
      }
      const below = findCellBelow(page, { rowIndex: label.rowIndex, ...value });
      const isContinued =
        below &&
        getLineGap(value, below) <= MAX_WRAP_GAP_LINES &&
        (isHolderName(below.text) || isWrappedSurname(value, below)) &&
        !page.rows[below.rowIndex].cells.some(
          cell =>
            cell !== below && cell.right > label.left && cell.left < below.left,
        );
      return [isContinued ? [value, below] : [value]];
    });
}

// Each joint holder can have a label of their own, one close after the other.
function joinJointHolders(lineGroups) {
  const [[first] = [], [second] = []] = lineGroups;
  const areJoint =
    second &&
    getLineGap(first, second) <= MAX_HOLDER_GAP_LINES &&
    [first, second].every(
      ({ text }) => scorePersonName(text) > MIN_NAME_SCORE,
    ) &&
    listNameWords(first.text)[0] !== listNameWords(second.text)[0];
  return areJoint ? [[first, second], ...lineGroups.slice(2)] : lineGroups;
}

/** Finds the account holders by their label, above their address or, failing those, alone. */
export function findAccountName(pages) {
  const addressees = pages
    .flatMap(page => findAddressees(page, isHolderName))
    .map(lines => buildCandidate(lines, ADDRESS_SCORE));
  const addressedWords = addressees.flatMap(({ text }) => listNameWords(text));
  // The address block can shorten the names or leave out a joint holder.
  const getLabelScore = lines =>
    listNameWords(lines[0].text).some(word => addressedWords.includes(word))
      ? ADDRESSED_LABEL_SCORE
      : LABEL_SCORE;
  const labelled = pages
    .flatMap(page => joinJointHolders(findLabelledLines(page)))
    .map(lines => buildCandidate(lines, getLabelScore(lines)));
  const unlabelled = listTitleNames(
    pages,
    text => scoreHolderName(text) - UNLABELLED_PENALTY,
    Infinity,
  );
  return chooseNameField('accountName', [
    ...labelled,
    ...addressees,
    ...unlabelled,
  ]);
}
