import { isValidAbn } from '../../domain/abn.js';
import { repairDigits } from './ocr-digits.js';

const ELEVEN_DIGITS = /(?<![\d$]|\d[.,])\d(?:[ .-]?\d){10}(?!\d|[.,]\d\d\b)/g;
const STANDARD_GROUPING = /^\d\d \d{3} \d{3} \d{3}$/;
const TRAILING_LABEL =
  /(?:A\.? ?[B8]\.? ?N|business ?number)\b[^\d]{0,32}$|ABN$/i;

/**
 * Finds the ABNs in `text`. Eleven digits count when they pass the checksum,
 * follow an ABN label or have the standard grouping: a printed ABN that fails
 * its checksum is evidence for the checks, so it is returned too.
 *
 * @returns {{ abn: string, isValid: boolean, isLabelled: boolean,
 *   start: number, end: number }[]}
 */
export function findAbns(text) {
  const repairedText = repairDigits(text);
  const abns = [];
  ELEVEN_DIGITS.lastIndex = 0;
  let match;
  while ((match = ELEVEN_DIGITS.exec(repairedText))) {
    const start = match.index;
    const abn = match[0].replace(/\D/g, '');
    const isValid = isValidAbn(abn);
    const isLabelled = TRAILING_LABEL.test(text.slice(0, start));
    if (isValid || isLabelled || STANDARD_GROUPING.test(match[0])) {
      const end = start + match[0].length;
      abns.push({ abn, isValid, isLabelled, start, end });
    } else {
      ELEVEN_DIGITS.lastIndex = start + 1;
    }
  }
  return abns;
}
