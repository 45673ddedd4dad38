import { transformRectangle } from '../geometry.js';
import { isAngled } from './angled-text.js';
import { OUTPUT, pdfium, readOutputDouble, readOutputFloat } from './pdfium.js';

/** Stands for a glyph whose font does not say which character it is. */
export const UNMAPPED_CHARACTER = '\ufffd';

// Fonts declare very different ascents and descents, so a character's height is
// its font size, split around the baseline in fixed shares.
export const ASCENT_EM = 0.8;
// A Type 3 font scales its glyphs itself, so its nominal size can be meaningless.
const MAX_GLYPH_HEIGHT_EM = 3;

const SPACE_CODE = 0x20;
const LAST_ASCII_CODE = 0x7e;
const LAST_UNICODE_CODE = 0x10ffff;
const PDFIUM_LINE_END_HYPHEN_CODE = 0x02;

/**
 * Reads a page's characters, hidden ones included, in PDFium's order.
 * @param {Map<number, object>} texts The text objects of `listPageObjects`.
 * @returns {{ text, left, top, right, bottom, followsSpace, object }[]}
 */
export function readCharacters(pageHandle, viewport, texts) {
  const textPage = pdfium.FPDFText_LoadPage(pageHandle);
  try {
    const characters = [];
    const characterCount = pdfium.FPDFText_CountChars(textPage);
    let followsSpace = false;
    for (let index = 0; index < characterCount; index += 1) {
      const text = readText(textPage, index);
      if (text === ' ') {
        // PDFium's generated spaces are guesses; gaps are measured in words.js.
        followsSpace ||= !pdfium.FPDFText_IsGenerated(textPage, index);
        continue;
      }
      const object = texts.get(pdfium.FPDFText_GetTextObject(textPage, index));
      if (!object || text === '') continue;
      const { left, top, right, bottom } = readRectangle(
        textPage,
        index,
        viewport.matrix,
        object,
      );
      characters.push({ text, left, top, right, bottom, followsSpace, object });
      followsSpace = false;
    }
    return characters;
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

function readText(textPage, index) {
  const code = pdfium.FPDFText_GetUnicode(textPage, index);
  if (
    code >= SPACE_CODE &&
    code <= LAST_ASCII_CODE &&
    !pdfium.FPDFText_HasUnicodeMapError(textPage, index)
  ) {
    return String.fromCharCode(code);
  }
  if (
    pdfium.FPDFText_HasUnicodeMapError(textPage, index) ||
    code < 0 ||
    code > LAST_UNICODE_CODE
  ) {
    return UNMAPPED_CHARACTER;
  }
  if (code === PDFIUM_LINE_END_HYPHEN_CODE) return '-';
  return normaliseCharacter(String.fromCodePoint(code));
}

function normaliseCharacter(character) {
  if (/\s/.test(character)) return ' ';
  if (/[\u00ad\u2010\u2011\u2212]/.test(character)) return '-';
  if (/\p{Format}/u.test(character)) return '';
  if (/[\p{Control}\p{Private_Use}\p{Unassigned}]/u.test(character))
    return UNMAPPED_CHARACTER;
  const isLigature = /[\ufb00-\ufb06]/.test(character);
  return isLigature ? character.normalize('NFKC') : character;
}

function readRectangle(textPage, index, matrix, object) {
  pdfium.FPDFText_GetLooseCharBox(textPage, index, OUTPUT);
  const rectangle = transformRectangle(
    matrix,
    readOutputFloat(0),
    readOutputFloat(1),
    readOutputFloat(2),
    readOutputFloat(3),
  );
  if (isAngled(object)) return rectangle;
  const { fontSize } = object;
  const glyphHeight = rectangle.bottom - rectangle.top;
  const height =
    glyphHeight > fontSize * MAX_GLYPH_HEIGHT_EM ? glyphHeight : fontSize;
  pdfium.FPDFText_GetCharOrigin(textPage, index, OUTPUT, OUTPUT + 8);
  const baseline =
    matrix[1] * readOutputDouble(0) +
    matrix[3] * readOutputDouble(1) +
    matrix[5];
  rectangle.top = baseline - height * ASCENT_EM;
  rectangle.bottom = rectangle.top + height;
  return rectangle;
}
