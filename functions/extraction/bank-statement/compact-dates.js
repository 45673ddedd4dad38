import { createSpan } from '../layout/index.js';
import { findDates } from '../text/index.js';
import { removeLeadingSpan } from './row-parts.js';

// Each pattern has the replacement that rewrites it day first, with slashes.
const COMPACT_FORMATS = [
  [/^(20\d\d)(0\d|1[0-2])(\d\d)$/, '$3/$2/$1'],
  [/^(\d\d)(\d\d)((?:20)?\d\d)$/, '$1/$2/$3'],
  [/^(\d\d)[.-](\d\d)\.?$/, '$1/$2'],
];

/**
 * Dates the rows that start with "20261103", "031126" or "03.11". Alone, each
 * could be a code or an amount, so most rows with a figure must start that way.
 */
export function addCompactDates(rowParts) {
  const dates = rowParts.map(readCompactDate);
  const figureRowCount = rowParts.filter(
    ({ figures }) => figures.length > 0,
  ).length;
  if (dates.filter(Boolean).length * 2 <= figureRowCount) {
    return rowParts;
  }
  return rowParts.map((parts, index) =>
    dates[index]
      ? {
          ...removeLeadingSpan(parts, dates[index].span),
          dates: [dates[index]],
        }
      : parts,
  );
}

function readCompactDate({ row, dates }) {
  const [word] = row.words;
  const format =
    dates.length === 0 &&
    COMPACT_FORMATS.find(([pattern]) => pattern.test(word.text));
  const [date] = format ? findDates(word.text.replace(...format)) : [];
  return date ? { ...date, span: createSpan([word], row) } : null;
}
