/**
 * A run of words with its extent in points. Rows, cells, labels and values are all spans.
 * @typedef {object} Span
 * @property {string} text The words joined by single spaces.
 * @property {object[]} words
 * @property {number} left
 * @property {number} top
 * @property {number} right
 * @property {number} bottom
 * @property {number} pageNumber
 * @property {boolean} isOcr
 */

/** Creates the span of `words` on the page of `parent`, which is any other span of that page. */
export function createSpan(words, parent) {
  let { text, left, top, right, bottom } = words[0];
  for (let index = 1; index < words.length; index += 1) {
    const word = words[index];
    text += ` ${word.text}`;
    left = Math.min(left, word.left);
    top = Math.min(top, word.top);
    right = Math.max(right, word.right);
    bottom = Math.max(bottom, word.bottom);
  }
  const { pageNumber, isOcr } = parent;
  return { text, words, left, top, right, bottom, pageNumber, isOcr };
}

/** Joins one or more spans of a page, in the order given. */
export function joinSpans(spans) {
  return createSpan(
    spans.flatMap(span => span.words),
    spans[0],
  );
}

/**
 * Returns the characters [start, end) of `span.text` as a span, or null when the range holds no
 * text. A word that the range cuts keeps a proportional part of its width.
 */
export function sliceSpan(span, start, end = span.text.length) {
  const words = [];
  let offset = 0;
  for (const word of span.words) {
    const from = Math.max(start - offset, 0);
    const to = Math.min(end - offset, word.text.length);
    if (from < to) {
      words.push(sliceWord(word, from, to));
    }
    offset += word.text.length + 1;
  }
  return words.length > 0 ? createSpan(words, span) : null;
}

/** Returns the characters [start, end) of `word`. Its bounding box stays that of the whole word. */
export function sliceWord(word, start, end) {
  if (end - start === word.text.length) {
    return word;
  }
  const characterWidth = (word.right - word.left) / word.text.length;
  return {
    ...word,
    text: word.text.slice(start, end),
    left: word.left + start * characterWidth,
    right: word.left + end * characterWidth,
  };
}

export function getHeight(span) {
  return span.bottom - span.top;
}

/** Returns the width that two spans share, or the negated gap between them. */
export function getHorizontalOverlap(first, second) {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

/** Returns how far two spans are from being left-aligned, centred or right-aligned. */
export function getAlignmentError(first, second) {
  const leftError = first.left - second.left;
  const rightError = first.right - second.right;
  return Math.min(
    Math.abs(leftError),
    Math.abs(rightError),
    Math.abs(leftError + rightError) / 2,
  );
}

/** Returns the white space from `upper` down to `lower`, in heights of the smaller of the two. */
export function getLineGap(upper, lower) {
  return (
    (lower.top - upper.bottom) / Math.min(getHeight(upper), getHeight(lower))
  );
}

/** Joins those of `spans` that share a page with the first. */
export function joinSpansOnFirstPage(spans) {
  return joinSpans(
    spans.filter(span => span.pageNumber === spans[0].pageNumber),
  );
}
