import { buildLayoutPages } from '../layout/index.js';

const SPECKS = /^[.,:;'"`*·•°!]+$/;
const LEADING_SPECKS = /^[.,:;'"`*·]+/;
const CENTS_BOX = /^[.,]\d\d\W*$/;
const SPECKS_AFTER_CENTS = /(?<=[.,]\d\d|[CD]R)[.,:;'"`*·]+$/;

/** Removes the punctuation that OCR reads into the dust on a scan. */
export function removeSpecks(page) {
  if (page.textSource !== 'ocr') {
    return page;
  }
  const words = page.rows.flatMap(row =>
    row.words.filter(word => !SPECKS.test(word.text)).map(trimWord),
  );
  return buildLayoutPages([{ ...page, words }])[0];
}

function trimWord(word, index, words) {
  const text = word.text.replace(SPECKS_AFTER_CENTS, '');
  const isCents =
    CENTS_BOX.test(text) && /\d$/.test(words[index - 1]?.text ?? '');
  return { ...word, text: isCents ? text : text.replace(LEADING_SPECKS, '') };
}
