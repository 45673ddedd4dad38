import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { reorderRightToLeft } from './right-to-left.js';

const { resolve } = createRequire(import.meta.url);

function resolveGoogleFont(packageName, family) {
  const resolveWeight = weight =>
    resolve(
      `@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`,
    );
  return {
    normal: resolveWeight('400Regular'),
    bold: resolveWeight('600SemiBold'),
  };
}

/** pdfmake's font descriptors, in fallback order. It opens a file only when text uses it. */
export const FONTS = {
  // Shaping with the full font takes half of the render time: see font-files/README.md.
  InterSubset: {
    normal: resolve('./font-files/Inter_400Regular.subset.ttf'),
    bold: resolve('./font-files/Inter_600SemiBold.subset.ttf'),
  },
  Inter: resolveGoogleFont('inter', 'Inter'),
  NotoSansArabic: resolveGoogleFont('noto-sans-arabic', 'NotoSansArabic'),
  NotoSansDevanagari: resolveGoogleFont(
    'noto-sans-devanagari',
    'NotoSansDevanagari',
  ),
  NotoSansGurmukhi: resolveGoogleFont('noto-sans-gurmukhi', 'NotoSansGurmukhi'),
  NotoSansHebrew: resolveGoogleFont('noto-sans-hebrew', 'NotoSansHebrew'),
  NotoSansTamil: resolveGoogleFont('noto-sans-tamil', 'NotoSansTamil'),
  NotoSansThai: resolveGoogleFont('noto-sans-thai', 'NotoSansThai'),
  NotoSansSC: resolveGoogleFont('noto-sans-sc', 'NotoSansSC'),
  NotoSansKR: resolveGoogleFont('noto-sans-kr', 'NotoSansKR'),
  NotoEmoji: resolveGoogleFont('noto-emoji', 'NotoEmoji'),
};

const [PRIMARY_FAMILY] = Object.keys(FONTS);
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const openedFonts = new Map();

function hasGlyph(family, character) {
  if (!openedFonts.has(family))
    openedFonts.set(family, openSync(FONTS[family].normal));
  return openedFonts.get(family).hasGlyphForCodePoint(character.codePointAt(0));
}

function findFamily(character) {
  if (character === '\n') return PRIMARY_FAMILY;
  return Object.keys(FONTS).find(family => hasGlyph(family, character));
}

function normaliseText(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** True when `text` holds a character that no font has, and that is therefore printed as its code point. */
export function hasMissingGlyphs(text) {
  return [...new Set(normaliseText(text))].some(
    character => !findFamily(character),
  );
}

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

function splitIntoFontRuns(text) {
  const runs = [];
  for (const character of reorderRightToLeft(normaliseText(text))) {
    const family = findFamily(character);
    const font = family ?? PRIMARY_FAMILY;
    if (runs.at(-1)?.font !== font) runs.push({ text: '', font });
    runs.at(-1).text += family ? character : formatCodePoint(character);
  }
  return runs;
}

/**
 * Returns a pdfmake node in which each `text` string is split into runs by font.
 * pdfmake has no font fallback, and draws a missing glyph as an empty box.
 */
export function applyFontFallback(node) {
  if (Array.isArray(node)) return node.map(applyFontFallback);
  if (node === null || typeof node !== 'object') return node;
  if (typeof node.text === 'string') {
    return PRINTABLE_ASCII_PATTERN.test(node.text)
      ? node
      : { ...node, text: splitIntoFontRuns(node.text) };
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, applyFontFallback(value)]),
  );
}
