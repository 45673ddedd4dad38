import { buildLayoutPages } from '../layout/index.js';

const NOISE = /^[.,:;'"`*·•°!]+$/;
const LEADING_NOISE = /^[.,:;'"`*·]+/;
const CENTS_BOX = /^[.,]\d\d\W*$/;
const NOISE_AFTER_CENTS = /(?<=[.,]\d\d|[CD]R)[.,:;'"`*·]+$/;

/** Removes the punctuation that OCR produces from scan noise. */
export function removeScanNoise(page) {
  if (page.textSource !== 'ocr') {
    return page;
  }
  const words = page.rows.flatMap(row =>
    row.words.filter(word => !NOISE.test(word.text)).map(trimWord),
  );
  return buildLayoutPages([{ ...page, words }])[0];
}

function trimWord(word, index, words) {
  const text = word.text.replace(NOISE_AFTER_CENTS, '');
  const isCents =
    CENTS_BOX.test(text) && /\d$/.test(words[index - 1]?.text ?? '');
  return { ...word, text: isCents ? text : text.replace(LEADING_NOISE, '') };
}
