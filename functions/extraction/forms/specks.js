import { buildLayoutPages } from '../layout/index.js';

const SPECKS = /^[.,:;'"`*·•°!]+$/;
// A leading point is kept where it starts the cents box of a form.
const LEADING_SPECKS = /^[.,:;'"`*·]+(?!\d\d\W*$)/;
const SPECKS_AFTER_CENTS = /(?<=[.,]\d\d|[CD]R)[.,:;'"`*·]+$/;

/** Removes the punctuation that OCR reads into the dust on a scan. */
export function removeSpecks(page) {
  if (page.textSource !== 'ocr') {
    return page;
  }
  const words = page.words
    .filter(word => !SPECKS.test(word.text))
    .map(word => ({
      ...word,
      text: word.text
        .replace(LEADING_SPECKS, '')
        .replace(SPECKS_AFTER_CENTS, ''),
    }));
  return buildLayoutPages([{ ...page, words }])[0];
}
