import { findDates } from './dates.js';

const YEAR_SPAN =
  /(?<![\d/.-])(?:FY ?(?:20)?|20)(\d\d) ?(?:[-‐-―−/]|to) ?(?:20)?(\d\d)(?!\d|[-/.]\d)/gi;
const ABBREVIATED_YEAR = /\bFYE? ?['’]?(?:20)?(\d\d)(?!\d| ?[-‐-―−/] ?\d)/gi;

function locateYear(match, digits) {
  return {
    year: 2000 + Number(digits),
    start: match.index,
    end: match.index + match[0].length,
  };
}

/**
 * Finds the Australian financial years that `text` names ("2025–26",
 * "2025/2026", "FY26", "30 June 2026"), each as the year in which it ends.
 * A bare year is not reported, since only its context gives it that meaning.
 *
 * @returns {{ year: number, start: number, end: number }[]}
 */
export function findFinancialYears(text) {
  const spans = [...text.matchAll(YEAR_SPAN)]
    .filter(match => Number(match[2]) === Number(match[1]) + 1)
    .map(match => locateYear(match, match[2]));
  const abbreviations = [...text.matchAll(ABBREVIATED_YEAR)].map(match =>
    locateYear(match, match[1]),
  );
  const yearEnds = findDates(text)
    .filter(({ date }) => date?.endsWith('-06-30'))
    .map(({ year, start, end }) => ({ year, start, end }));
  return [...spans, ...abbreviations, ...yearEnds].sort(
    (first, second) => first.start - second.start,
  );
}
