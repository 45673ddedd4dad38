import {
  listCandidates,
  listStackedCandidates,
  listWrappedCandidates,
} from './candidates.js';
import { hasTaxDocumentTitle, hasTaxLabel } from './labels.js';
import { buildLines, getTextAbove, getWordsInRange } from './lines.js';
import { getRedactionBox } from './redaction-box.js';
import { holdsTaxFileNumber, repeatsNumber } from './rules.js';

const MASK_CHARACTER = '*';
const MIN_NUMBER_LENGTH = 8;

/**
 * @typedef {{ candidate: Candidate, context: Context, page: Page, words: Word[] }} Occurrence
 */

/**
 * Locates the tax file numbers of one file.
 * @param {Page[]} pages From `readPages`.
 * @returns {{ boxes: { pageNumber: number, boundingBox: object }[], maskText: (text: string) => string }}
 *   `maskText` replaces their digits with asterisks in text taken from these pages.
 *   The numbers themselves are never returned.
 */
export function scanTaxFileNumbers(pages) {
  const matches = selectMatches(listOccurrences(pages));
  const knownNumbers = listNumbers(matches);
  return {
    boxes: matches.map(match => ({
      pageNumber: match.page.pageNumber,
      boundingBox: getRedactionBox(match),
    })),
    maskText: text => maskNumbers(text, knownNumbers),
  };
}

/** Returns the `boxes` of `scanTaxFileNumbers`. */
export function findTaxFileNumbers(pages) {
  return scanTaxFileNumbers(pages).boxes;
}

/** A number found once is then found everywhere in the file, labelled or not. */
function selectMatches(occurrences) {
  const matches = new Set(
    occurrences.filter(({ candidate, context }) =>
      holdsTaxFileNumber(candidate, context),
    ),
  );
  const knownNumbers = listNumbers([...matches]);
  return occurrences.filter(
    occurrence =>
      matches.has(occurrence) || isKnown(occurrence.candidate, knownNumbers),
  );
}

/** @returns {Occurrence[]} */
function listOccurrences(pages) {
  const linesByPage = pages.map(page => buildLines(page.words));
  const isTaxDocument = linesByPage.some(hasTaxDocumentTitle);
  return pages.flatMap((page, index) => [
    ...listLineOccurrences(page, linesByPage[index], isTaxDocument),
    ...listHiddenOccurrences(page, isTaxDocument),
    ...listAngledOccurrences(page, isTaxDocument),
  ]);
}

function listLineOccurrences(page, lines, isTaxDocument) {
  const hasLabelByLine = lines.map(line => hasTaxLabel(line.text));
  const pageHasTaxLabel = hasLabelByLine.includes(true);
  const pageHasBsbLabel = lines.some(line => /\bBSB\b/i.test(line.text));
  const createOccurrence = (candidate, lineIndex) => {
    const words = getWordsInRange(lines[lineIndex], candidate);
    const context = {
      lineText: lines[lineIndex].text,
      textAbove: getTextAbove(lines, lineIndex, words),
      pageHasTaxLabel,
      pageHasBsbLabel,
      isTaxDocument,
    };
    return { candidate, context, page, words };
  };
  const occurrences = [];
  lines.forEach((line, lineIndex) => {
    for (const candidate of listCandidates(line.text))
      occurrences.push(createOccurrence(candidate, lineIndex));
    const nextLine = lines[lineIndex + 1];
    const followsTaxLabel =
      hasLabelByLine[lineIndex] || hasLabelByLine[lineIndex - 1];
    if (!pageHasTaxLabel || !nextLine) return;
    const wrappedParts = followsTaxLabel
      ? listWrappedCandidates(line.text, nextLine.text)
      : [];
    for (const parts of [wrappedParts, ...listStackedParts(line, nextLine)])
      parts.forEach((part, offset) =>
        occurrences.push(createOccurrence(part, lineIndex + offset)),
      );
  });
  return occurrences;
}

function listStackedParts(line, nextLine) {
  return listStackedCandidates(line.text, nextLine.text).filter(
    ([firstPart, lastPart]) => {
      const upperWords = getWordsInRange(line, firstPart);
      const lowerWords = getWordsInRange(nextLine, lastPart);
      return (
        upperWords[0].left < lowerWords.at(-1).right &&
        lowerWords[0].left < upperWords.at(-1).right
      );
    },
  );
}

/** Text too faint to see, as under a nearly opaque box, shows when the contrast is raised. */
function listHiddenOccurrences(page, isTaxDocument) {
  const hiddenWords = new Set(page.hiddenWords);
  if (hiddenWords.size === 0) return [];
  const lines = buildLines([...page.words, ...hiddenWords]);
  return listLineOccurrences(page, lines, isTaxDocument).filter(({ words }) =>
    words.some(word => hiddenWords.has(word)),
  );
}

function listAngledOccurrences(page, isTaxDocument) {
  return (page.angledTexts ?? []).flatMap(angledText =>
    listCandidates(angledText.text).map(candidate => ({
      candidate,
      context: createLoneTextContext(angledText.text, isTaxDocument),
      page,
      words: [angledText],
    })),
  );
}

function createLoneTextContext(lineText, isTaxDocument) {
  return {
    lineText,
    textAbove: '',
    pageHasTaxLabel: false,
    pageHasBsbLabel: false,
    isTaxDocument,
  };
}

function listNumbers(occurrences) {
  const numbers = new Set(occurrences.map(({ candidate }) => candidate.digits));
  return [...numbers].filter(digits => digits.length >= MIN_NUMBER_LENGTH);
}

function isKnown({ digits }, knownNumbers) {
  return knownNumbers.some(knownDigits => repeatsNumber(digits, knownDigits));
}

function maskNumbers(text, knownNumbers) {
  const context = createLoneTextContext(text, false);
  let maskedText = text;
  for (const candidate of listCandidates(text)) {
    if (
      holdsTaxFileNumber(candidate, context) ||
      isKnown(candidate, knownNumbers)
    ) {
      const mask = candidate.text.replace(/\w/g, MASK_CHARACTER);
      maskedText =
        maskedText.slice(0, candidate.start) +
        mask +
        maskedText.slice(candidate.end);
    }
  }
  return maskedText;
}
