import { hasLegalSuffix } from '../text/index.js';
import { memoiseByText } from '../text/memoise.js';
import {
  AMBIGUOUS_PHRASE,
  BASIS_PHRASE,
  CATEGORY_NAMES,
  SCOPE_WORDS,
  TIMING_WORDS,
  TOTAL_WORDS,
  WEAK_PHRASE,
  WHOLE_LABELS,
} from './vocabulary/amount-labels.js';
import {
  CATEGORY_HEADINGS,
  COLUMN_HEADINGS,
  SECTION_RULES,
} from './vocabulary/headings.js';
import { LABEL_RULES } from './vocabulary/label-rules.js';

const MAX_HEADING_WORD_COUNT = 6;
// "2026-27", "Totals for the 2026/27 year" and "since 01/07/2026", but not "Bonus 2025/26".
const DATED_YEAR =
  /(?<=^|(?:totals?|earnings|gross|tax|summary) )(?:for (?:the )?)?20\d\d ?[/–-] ?(?:20)?[2-9]\d(?: year)?\W*$|since 0?1[/.-]0?7\S*/i;
const LEAVE_LOADING_RATE = /loading\W+17\.50? ?%?|17\.50? ?% loading/i;
const DATED_WEEKDAY =
  /\b(?:sat|sun)[a-z]*,? \d\d?(?:\/\d|\w* (?:jan|feb|ma|apr|ju|aug|sep|oct|nov|dec))/gi;
// The vocabulary reads digits as the letters that OCR mistakes for them, so "551" would be "SSL".
const NUMBER = /\b(?:member (?:no\W+|number )?(?=\d{4}))?\d+\b/gi;
// Pay items and tax settings that are printed without an amount look like headings.
const NOT_A_HEADING =
  /^\W*(?:tax (?:scale|code|file|free|table|status)|(?:annual|sick|personal|long service|carer).{0,12}leave(?: loading)?\W*$)/i;
const LINE_ROLES = new Set(['earning', 'deduction', 'tax', 'payment']);
// "Tax (incl. STSL)" is tax and "Overtime (exempt from super)" is overtime.
const QUALIFIER =
  /(?<=\w\W+)(?:(?:inc|incl|includes|including|ex|excl|excludes|excluding)\b|exempt from|net of|no (?:super|loading)|non[- ]super|(?:not )?subject to|(?:before|after) (?:salary|deductions|sacrifice|packaging)|(?:\d+(?:\.\d+)? ?% )?(?:on|of) (?:gross|taxable|ordinary|OTE)).*/i;

/**
 * A second earnings category that a label supports, beside that of its first matching rule.
 * @typedef {object} Competition
 * @property {string} competingCategory
 * @property {'named'|'suggested'|'weak'} matchStrength How the label supports the rule's category:
 *   by one of CATEGORY_NAMES, by another phrase, or only by a WEAK_PHRASE.
 */

/**
 * Says what an amount's label means.
 * @returns {{ label: string, role: string|null, category: string|null, isTotal: boolean, isAmbiguous: boolean,
 *   scope: 'period'|'ytd'|null, timing: 'preTax'|'postTax'|null, isEmpty: boolean,
 *   competition: Competition|null }}
 *   `isEmpty` is true when the label has no words besides its scope.
 */
export const classifyLabel = memoiseByText(readLabel);

function readLabel(text) {
  const scope = findScope(text);
  const subject = removeMatch(text, scope)
    .replace(QUALIFIER, '')
    .replace(LEAVE_LOADING_RATE, 'leave loading')
    .replace(DATED_WEEKDAY, ' ')
    .replace(NUMBER, ' ');
  const timing = TIMING_WORDS.matchWithin(subject);
  const name = removeTiming(subject);
  const wholeRole = matchWholeLabel(subject) ?? matchWholeLabel(name);
  const {
    role = null,
    category = null,
    phrase = '',
    context,
  } = wholeRole ? { role: wholeRole } : (findRule(name) ?? {});
  // "FY26 bonus" is paid now, for a past year.
  const isAwardYear = category === 'bonus' && /^fy$|year$/.test(scope?.phrase);
  return {
    label: text,
    role,
    category,
    isTotal:
      LINE_ROLES.has(wholeRole) ||
      (role === 'deduction' && !category) ||
      TOTAL_WORDS.matchWithin(name) !== null,
    isAmbiguous: !context && AMBIGUOUS_PHRASE.test(phrase),
    competition:
      role === 'earning' && category && !context ? findCompetition(name) : null,
    scope: (!isAwardYear && scope?.key) || null,
    timing: timing?.key ?? null,
    isEmpty: !/[a-z]/i.test(subject),
  };
}

/** Returns the earnings category that `text` mentions, whatever else it says, or null. */
export function findEarningCategory(text) {
  return (
    listRules(text).find(rule => rule.role === 'earning')?.category ?? null
  );
}

/** Reports whether `role` is that of a figure for the whole payslip, as against one of its lines. */
export function isSummaryRole(role) {
  return ['gross', 'taxableGross', 'net', 'annualSalary'].includes(role);
}

/** Returns the meaning of a column heading, or null. */
export function getColumnKey(text) {
  if (/^\(?A?\$\)?$/.test(text)) {
    return 'amount';
  }
  if (/^(?:unit ?\$|\$ ?\/ ?\w+|@)$/i.test(text)) {
    return 'rate';
  }
  return (
    COLUMN_HEADINGS.matchWhole(
      text.replace(/\(?\bAUD\b\)?(?<=.{5})|20\d\d\W\d+$/, ''),
    )?.key ?? null
  );
}

/** Returns `{ role, scope, timing, category, isTopLevel }` for a section heading, or null for other text. */
export function getSectionKey(text) {
  const scope = findScope(text);
  const subject = removeMatch(text, scope).replace(/\(.*/, '');
  const wordCount = subject.match(/[a-z]{2,}/gi)?.length ?? 0;
  const isLabelledValue = !scope && /:\s*\w/.test(subject);
  // "YTD gross" names one figure.
  const isCaption = scope !== null && isSummaryRole(classifyLabel(text).role);
  if (
    wordCount > MAX_HEADING_WORD_COUNT ||
    isCaption ||
    isLabelledValue ||
    NOT_A_HEADING.test(text) ||
    hasLegalSuffix(text)
  ) {
    return null;
  }
  const role = /^tax deductions$/i.test(text)
    ? 'tax'
    : SECTION_RULES.map(rule => rule.matchWithin(subject)).find(Boolean)?.key;
  const timing = TIMING_WORDS.matchWithin(text)?.key ?? null;
  const category = CATEGORY_HEADINGS.matchWhole(subject)?.key ?? null;
  return role || scope
    ? {
        role: role ?? null,
        scope: scope?.key ?? null,
        timing,
        category,
        isTopLevel: scope !== null,
      }
    : null;
}

// A category that is only suggested does not compete with one that is named: "Weekend bonus".
function findCompetition(text) {
  const [match] = listRules(text);
  const namedCategories = CATEGORY_NAMES.flatMap(
    names => names.matchWithin(text)?.key ?? [],
  );
  const isNamed = namedCategories.includes(match.category);
  const competingCategory = [
    ...namedCategories,
    ...(isNamed ? [] : listSuggestedCategories(text, match)),
  ].find(category => category !== match.category);
  if (!competingCategory) {
    return null;
  }
  const unnamedStrength = isWeakMatch(text, match) ? 'weak' : 'suggested';
  return {
    competingCategory,
    matchStrength: isNamed ? 'named' : unnamedStrength,
  };
}

function isWeakMatch(text, match) {
  return (
    WEAK_PHRASE.test(match.phrase) &&
    findEarningCategory(removeMatch(text, match)) !== match.category
  );
}

// Lists the categories of the words outside `match`. A BASIS_PHRASE competes only with a weak match.
function listSuggestedCategories(text, match) {
  return listRules(removeMatch(text, match))
    .filter(
      ({ role, phrase }) => role === 'earning' && !WEAK_PHRASE.test(phrase),
    )
    .filter(
      ({ phrase }) => isWeakMatch(text, match) || !BASIS_PHRASE.test(phrase),
    )
    .map(({ category }) => category);
}

function findScope(text) {
  const match = SCOPE_WORDS.matchWithin(text);
  // "O/T pay" is overtime, not "T/pay".
  if (match && !/\b[a-z][/.]$/i.test(text.slice(0, match.start))) {
    return match;
  }
  const year = DATED_YEAR.exec(text);
  return (
    year && { key: 'ytd', start: year.index, end: year.index + year[0].length }
  );
}

function removeMatch(text, match) {
  return match
    ? `${text.slice(0, match.start)} ${text.slice(match.end)}`
    : text;
}

function removeTiming(text) {
  const match = TIMING_WORDS.matchWithin(text);
  return match ? removeTiming(removeMatch(text, match)) : text;
}

function matchWholeLabel(text) {
  return WHOLE_LABELS.matchWhole(text.replace(/^\W*(?:less|plus|add)\b/i, ''))
    ?.key;
}

// "Tax on bonus", "Bonus tax" and "Super on commission" are not the earnings that they mention.
function findRule(text) {
  const [first, ...others] = listRules(text);
  const isSubject = ({ role, start, end }) =>
    ['tax', 'super'].includes(role) &&
    ((start === 0 && /^ (?:on|for|[-–(])/i.test(text.slice(end))) ||
      (role === 'tax' &&
        /\w (?:tax|payg)\W*$/i.test(text) &&
        first.category !== 'allowance'));
  return (first?.role === 'earning' && others.find(isSubject)) || first;
}

// An approximate match is overridden by a closer one of the same words in a later rule.
function listRules(text) {
  const matches = LABEL_RULES.flatMap(rule => {
    const match = rule.vocabulary.matchWithin(text);
    return match && (!rule.context || rule.context.matchWithin(text))
      ? { ...rule, ...match }
      : [];
  });
  const isOverridden = match =>
    matches.some(
      other =>
        other.distance < match.distance &&
        other.start <= match.start &&
        other.end >= match.end,
    );
  return matches.filter(match => !isOverridden(match));
}
