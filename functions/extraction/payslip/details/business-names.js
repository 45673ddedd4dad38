import { joinSpans, sliceSpan } from '../../layout/index.js';
import {
  cleanName,
  findDates,
  isAddressLine,
  scoreBusinessName,
} from '../../text/index.js';
import { listCellsBelow } from './pairs.js';
import { repairName } from './name-repair.js';
import { DETAIL_LABELS } from '../vocabulary/detail-labels.js';

const TITLE = String.raw`(?:(?:employee )?pay ?slip|(?:pay|payment|payroll|salary|remittance) (?:advice|statement))`;
// What joins a legal name to its trading name or trust.
const LINK = String.raw`(?:t\/as?|trading as|atf|as trustee for)`;

// Each pattern matches text that shares a cell with the name but is no part of it.
const SURROUNDING_TEXT = [
  // "Your payslip from …", "Employer: …", "Pay advice - …", "© 2026 …"
  String.raw`^(?:.*\b(?:(?:copy|a division|part|a member|name) of|(?:\w+ed|paid|sent) by|from)\b:?|[^:]*:|.*\bemployer(?: name)? |${TITLE}\W+|©[ \d]*)\s*`,
  // "… Pty Ltd paid you", but not "… Pty Ltd ATF Wattle Trust"
  String.raw`(?<=\b(?:ltd|limited))\b(?!.*\b(?:${LINK}|partnership|ltd)).*$`,
  // "is …", "Tarni Okafor · … Pty Ltd"
  String.raw`^(?:is |.*\s[·•]\s(?=.*\b(?:ltd|limited)\b))`,
  // "… Payslip", "… · Perth", but not "… - North Pty Ltd"
  String.raw`(?:\W+${TITLE}|\s[·•–—-]\s(?!.*\b(?:ltd|limited)\b)).*$`,
  // "…, Level 2, 4 Quay St"
  String.raw`,? (?:(?:level|unit|suite|po box) )?\d+[a-z]?[ ,/](?!.*\b(?:ltd|limited)\b).*$`,
].map(source => new RegExp(source, 'i'));
// The words of a sentence that lead up to a name: "Thank you for working with Wattle Freight Pty Ltd".
const LEADING_CLAUSE =
  /^.*\b[a-z]{2,} (?:.* )?(?!(?:of|and|the|for|as|atf|on|de|van) )[a-z]{2,} (?:(?:of|for) )?(?=[A-Z].* (?:Pty|Ltd|Limited))/;

const HAS_LINK = new RegExp(String.raw`\w ${LINK} \w`, 'i');
const ENDS_UNFINISHED = new RegExp(
  String.raw`(?:\b(?:${LINK}|pty|of|and|the|for|trading)|&)$`,
  'i',
);
const STARTS_AS_CONTINUATION = new RegExp(
  String.raw`^\(?(?:${LINK}|pty|ltd|limited|(?:\w+ )?trust$)\b`,
  'i',
);
const PUBLIC_BODY =
  /^(?:(?:City|Shire|Office|Diocese|Ministry) of [A-Z]|(?!Payroll|Head|Registered)(?:[A-Z]\w+ ){2,}(?:Office|Commission|District|Police|Board|Network)$)/;
const PARTNERSHIP =
  /^[A-Z]\.? ?[A-Z]?\.? & [A-Z]\.? ?[A-Z]?\.? [A-Z]\w+$|\w (?:& Sons?|Bros|Brothers)\b/;
const UNINCORPORATED_SCORE = 0.7;
// "Paid by" introduces a payment method as often as an employer.
const PAYMENT_METHOD =
  /^(?:eft|cash|cheque|(?:bank |electronic )?(?:funds )?transfer|direct (?:credit|deposit|entry))(?:$| (?:on|to|into)\b)/i;

/**
 * Reads the text of `cell` from character `start` as a business name, with its wrapped second line.
 * @returns {{ name: string, span: Span }|null} Null when the text is a label, an address or a date.
 */
export function readBusinessName(cell, start) {
  const [cellBelow] = listCellsBelow(cell, 1);
  const isWrapped =
    cellBelow &&
    (ENDS_UNFINISHED.test(cell.text) ||
      STARTS_AS_CONTINUATION.test(cellBelow.text));
  const whole = sliceSpan(
    joinSpans(isWrapped ? [cell, cellBelow] : [cell]),
    start,
  );
  const repairedText = repairName(whole.text, cell);
  const principal = cleanName(repairedText.replace(/^.*on behalf of/i, ''));
  const name = cleanName(
    SURROUNDING_TEXT.reduce(
      (text, pattern) => text.replace(pattern, ''),
      principal,
    ).replace(LEADING_CLAUSE, ''),
  );
  if (!isPossibleName(name)) {
    return null;
  }
  const offset = Math.max(repairedText.indexOf(name), 0);
  return {
    name,
    span: sliceSpan(whole, offset, offset + name.length),
  };
}

/** Scores from 0 to 1 how much `name` reads as that of an employer. */
export function scoreEmployerWording(name) {
  return Math.max(
    scoreBusinessName(name),
    Number(HAS_LINK.test(name)),
    PUBLIC_BODY.test(name) || PARTNERSHIP.test(name) ? UNINCORPORATED_SCORE : 0,
  );
}

function isPossibleName(text) {
  return (
    /[a-z]{2}/i.test(text) &&
    !DETAIL_LABELS.matchWhole(text) &&
    !STARTS_AS_CONTINUATION.test(text) &&
    !PAYMENT_METHOD.test(text) &&
    !isAddressLine(text) &&
    findDates(text).length === 0
  );
}
