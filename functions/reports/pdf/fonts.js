import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** pdfmake's font descriptors, in fallback order. It opens a file only when text uses it. */
export const FONTS = {
  // Shaping with the full font takes half of the render time: see font-files/README.md.
  InterSubset: {
    normal: resolve('./font-files/Inter_400Regular.subset.ttf'),
    bold: resolve('./font-files/Inter_600SemiBold.subset.ttf'),
  },
  Inter: {
    normal: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    bold: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  },
  NotoSansSC: {
    normal: resolve(
      '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    ),
    bold: resolve(
      '@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
    ),
  },
  NotoSansKR: {
    normal: resolve(
      '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
    ),
    bold: resolve(
      '@expo-google-fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
    ),
  },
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

function listCharacters(text) {
  return [
    ...text
      .normalize('NFC')
      .replace(/\r\n?/g, '\n')
      .replace(/[^\S\n]/g, ' ')
      .replace(/\p{Default_Ignorable_Code_Point}/gu, ''),
  ];
}

/** True when `text` holds a character that no font has, and that is therefore printed as its code point. */
export function hasMissingGlyphs(text) {
  return [...new Set(listCharacters(text))].some(
    character => !findFamily(character),
  );
}

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

function splitIntoFontRuns(text) {
  const runs = [];
  for (const character of listCharacters(text)) {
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
