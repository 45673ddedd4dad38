import {
  toBoundingBox,
  toRectangle,
  uniteRectangles,
} from '../extraction/readers/geometry.js';
import { buildLines, getTextAbove, getWordsInRange } from './lines.js';
import {
  hasTaxDocumentTitle,
  holdsTaxFileNumber,
  listCandidates,
  MIN_PAYMENT_REFERENCE_LENGTH,
  repeatsNumber,
} from './rules.js';

const MASK_CHARACTER = '*';
const MIN_NUMBER_LENGTH = 8;
// In text heights. The vertical padding is small so that the next row stays legible.
const HORIZONTAL_PADDING = 0.3;
const VERTICAL_PADDING = 0.1;
const MIN_BARCODE_HEIGHT = 2;
const MAX_BARCODE_HEIGHT = 7;

/**
 * Locates the tax file numbers of one file.
 * @param {Page[]} pages From `readPages`.
 * @returns {{ boxes: { pageNumber: number, boundingBox: object }[], maskText: (text: string) => string }}
 *   `maskText` replaces their digits with asterisks in text taken from these pages.
 *   The numbers themselves are never returned.
 */
export function scanTaxFileNumbers(pages) {
  const findings = selectFindings(
    pages.map(page => ({ page, lines: buildLines(page.words) })),
  );
  const knownNumbers = listKnownNumbers(findings);
  return {
    boxes: findings.map(finding => ({
      pageNumber: finding.page.pageNumber,
      boundingBox: getRedactionBox(finding),
    })),
    maskText: text => maskNumbers(text, knownNumbers),
  };
}

/** Returns the `boxes` of `scanTaxFileNumbers`. */
export function findTaxFileNumbers(pages) {
  return scanTaxFileNumbers(pages).boxes;
}

/** A number found once is then found everywhere in the file, labelled or not. */
function selectFindings(linedPages) {
  const isTaxDocument = linedPages.some(({ lines }) =>
    hasTaxDocumentTitle(lines),
  );
  const candidates = linedPages
    .flatMap(({ page, lines }) => [
      ...listLineCandidates(page, lines),
      ...listAngledCandidates(page),
    ])
    .map(candidate => ({
      ...candidate,
      isMatch: holdsTaxFileNumber(candidate, {
        ...candidate.context,
        isTaxDocument,
      }),
    }));
  const knownNumbers = listKnownNumbers(
    candidates.filter(candidate => candidate.isMatch),
  );
  return candidates.filter(
    ({ isMatch, digits }) =>
      isMatch || knownNumbers.some(known => repeatsNumber(digits, known)),
  );
}

function listLineCandidates(page, lines) {
  return lines.flatMap((line, lineIndex) =>
    listCandidates(line.text).map(candidate => {
      const words = getWordsInRange(line, candidate);
      const textAbove = getTextAbove(lines, lineIndex, words);
      return {
        ...candidate,
        page,
        words,
        context: { lineText: line.text, textAbove },
      };
    }),
  );
}

function listAngledCandidates(page) {
  return (page.angledTexts ?? []).flatMap(angledText =>
    listCandidates(angledText.text).map(candidate => ({
      ...candidate,
      page,
      words: [angledText],
      context: { lineText: angledText.text, textAbove: '' },
    })),
  );
}

function listKnownNumbers(findings) {
  const numbers = new Set(findings.map(finding => finding.digits));
  return [...numbers].filter(digits => digits.length >= MIN_NUMBER_LENGTH);
}

function maskNumbers(text, knownNumbers) {
  const context = { lineText: text, textAbove: '', isTaxDocument: false };
  let maskedText = text;
  for (const candidate of listCandidates(text)) {
    if (
      holdsTaxFileNumber(candidate, context) ||
      knownNumbers.some(known => repeatsNumber(candidate.digits, known))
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

function getRedactionBox({ page, words, digits }) {
  const { left, top, right, bottom } = uniteRectangles(
    words.map(word => toRectangle(word.boundingBox, page)),
  );
  const textHeight = Math.min(right - left, bottom - top);
  const rectangle = {
    left: left - textHeight * HORIZONTAL_PADDING,
    top: top - textHeight * VERTICAL_PADDING,
    right: right + textHeight * HORIZONTAL_PADDING,
    bottom: bottom + textHeight * VERTICAL_PADDING,
  };
  if (digits.length >= MIN_PAYMENT_REFERENCE_LENGTH)
    rectangle.top = findBarcodeTop(page, rectangle, textHeight);
  return toBoundingBox(rectangle, page);
}

/** A tall wordless space above a payment reference may hold a barcode that encodes it. */
function findBarcodeTop(page, rectangle, textHeight) {
  const bottomsAbove = page.words
    .map(word => toRectangle(word.boundingBox, page))
    .filter(
      ({ left, top, right }) =>
        top < rectangle.top && left < rectangle.right && right > rectangle.left,
    )
    .map(({ bottom }) => bottom);
  const barcodeTop = Math.max(
    rectangle.top - textHeight * MAX_BARCODE_HEIGHT,
    ...bottomsAbove,
  );
  return rectangle.top - barcodeTop >= textHeight * MIN_BARCODE_HEIGHT
    ? barcodeTop
    : rectangle.top;
}
