import {
  buildTextField,
  CONFIDENCE,
  findCellAbove,
  findCellBelow,
  findCellOf,
  findPairs,
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import { compilePhrases, findAbns, hasLegalSuffix } from '../text/index.js';
import { takeLeadingName } from './name-choice.js';

const MAX_HEADING_DISTANCE_ROWS = 5;
const MAX_HEADING_WORD_COUNT = 12;
const MAX_LABEL_OFFSET_CHARACTERS = 5;
const MAX_WRAP_GAP_LINES = 0.7;
const NAME_ENDING = /^(?:\p{L}+ )?(?:pty\.? )?(?:ltd\.?|limited|trust)$/iu;

/** Whom a label or heading is about. */
const PARTY_WORDS = compilePhrases(
  {
    employer: `employer, employers, payer, payers, salary or wages,
    salary and wages`,
    employee: 'employee, employees, payee, payees',
    adviser: `agent, agents, accountant, accountants, accounting, tax partners,
    advisory, advisers, prepared by, preparer, bookkeeping, cpa, taxation,
    tax services`,
    relative: `spouse, spouses, dependant, beneficiary, beneficiaries, trustee,
    partner, distribution, public officer, financial institution, bank,
    holding company, parent company`,
    subject: `personal details, your details, taxpayer, client, business details,
      main business, sole trader, business schedule, business and professional,
      self employment, your abn, your business, your australian business number, business abn,
      abn of business, company abn, trust abn, partnership abn, entity abn`,
  },
  { isExact: true },
);

const FORM_CAPTIONS = compilePhrases(
  {
    caption: `abn, acn, tfn, australian business number, tax file number,
    financial year, income year, year, period, status, date of birth, address,
    postal address, business address, occupation, industry, branch, title,
    main business activity, tax withheld, total gross, gross payments`,
  },
  { isExact: true },
);
const SENTENCE_CASE = /^\p{Lu}[\p{Ll}'’]+(?: \p{Ll}{2,}){2,}$/u;

// In a row of captions, the cell beside one caption is the next caption, not its value.
function isCaption(text) {
  return (
    /:$|^\p{Ll}+ \p{Ll}+:/u.test(text) ||
    SENTENCE_CASE.test(text) ||
    Boolean(FORM_CAPTIONS.matchWhole(text.replace(/\(.*\)/, '')))
  );
}

/** Returns the key of PARTY_WORDS for `text`, or null. */
export function findParty(text) {
  return PARTY_WORDS.matchWithin(text)?.key ?? null;
}

/** Returns whom the nearest heading or label above `span` is about, or null. */
function findPartyAbove(page, span) {
  const firstIndex = Math.max(span.rowIndex - MAX_HEADING_DISTANCE_ROWS, 0);
  return (
    page.rows
      .slice(firstIndex, span.rowIndex)
      .flatMap(row => row.cells)
      .filter(
        cell =>
          cell.words.length <= MAX_HEADING_WORD_COUNT &&
          !cell.text.endsWith('.') &&
          findAbns(cell.text).length === 0 &&
          getHorizontalOverlap(cell, span) > 0,
      )
      .map(cell => findParty(cell.text))
      .findLast(Boolean) ?? null
  );
}

/**
 * Lists the names that follow a label of `vocabulary` at the start of a cell.
 * `isName(text, key)` accepts a value. `party` is whom the heading above is about.
 * @returns {{ key: string, label: string, text: string, span: Span, party: string|null, isSeparated: boolean }[]}
 *   `isSeparated` is true when a colon or a gap in the row parts the label from the name.
 */
export function findLabelledNames(pages, vocabulary, isName) {
  return pages.flatMap(page =>
    findPairs(page, vocabulary).flatMap(({ key, label, values }) => {
      const cell = findCellOf(page, label);
      const offset = cell.text.indexOf(label.text);
      const hasColon = cell.text[offset + label.text.length] === ':';
      const isLabel = hasColon || offset <= MAX_LABEL_OFFSET_CHARACTERS;
      const spans = listValueSpans(page, cell, label, values).filter(
        ({ text }) =>
          !vocabulary.matchWhole(text) &&
          !isCaption(text) &&
          isName(takeLeadingName(text), key),
      );
      const wholeSpans = spans.map(span => joinWrappedName(page, label, span));
      const span =
        wholeSpans.find(({ text }) => hasLegalSuffix(text)) ?? wholeSpans[0];
      if (!isLabel || !span) {
        return [];
      }
      const party = findPartyAbove(page, label);
      return {
        key,
        label: label.text,
        text: takeLeadingName(span.text),
        span,
        party,
        isSeparated: hasColon || span.relation === 'right',
      };
    }),
  );
}

// Words after a phrase make it another label ("Name of bank"), unless they are a note in brackets.
function listValueSpans(page, cell, label, values) {
  const inline = values.find(({ relation }) => relation === 'inline');
  if (!inline) {
    return values;
  }
  return inline.text.startsWith('(')
    ? [...values, findCellBelow(page, label)].filter(Boolean)
    : [completeName(inline, cell)];
}

// A name can hold a label's word, as "Hart Family Trust" does. A second label has a colon or a number after it.
function completeName(inline, cell) {
  const rest = sliceSpan(cell, cell.text.lastIndexOf(inline.text));
  return /[:\d]/.test(takeLeadingName(rest.text))
    ? inline
    : { ...inline, ...rest };
}

// A name wraps when the line close under it completes it and has no label of its own.
function joinWrappedName(page, label, span) {
  const below = findCellBelow(page, { rowIndex: label.rowIndex, ...span });
  if (!below || getLineGap(span, below) > MAX_WRAP_GAP_LINES) {
    return span;
  }
  const hasOwnLabel = page.rows[below.rowIndex].cells.some(
    cell => cell.right > label.left && cell.left < below.left,
  );
  const isEnding =
    !/\b(?:ltd|limited)\b/i.test(span.text) && NAME_ENDING.test(below.text);
  return isEnding && !hasOwnLabel ? joinSpans([span, below]) : span;
}

/**
 * Lists the ABNs on `pages`. `context` is the text before and above each, and
 * `party` is whom its label (`labelParty`), or else the heading above, is about.
 * `valueAbove` is the text directly over the number.
 * @returns {{ abn, isValid, span, row, context, valueAbove, labelParty, party }[]}
 */
export function listAbns(pages) {
  return pages.flatMap(page =>
    page.rows.flatMap(row =>
      findAbns(row.text).map(({ abn, isValid, start, end }) => {
        const span = sliceSpan(row, start, end);
        const leadingCells = row.cells.filter(cell => cell.left < span.left);
        const label = leadingCells.at(-1) ?? { ...span, rowIndex: row.index };
        const textBefore = row.text.slice(0, start);
        const labelParty = findParty(label.text) ?? findParty(textBefore);
        const textAbove = findCellAbove(page, label)?.text ?? '';
        return {
          abn,
          isValid,
          span,
          row,
          context: `${textAbove} ${textBefore}`,
          valueAbove:
            findCellAbove(page, { ...span, rowIndex: row.index })?.text ?? '',
          labelParty,
          party: labelParty ?? findPartyAbove(page, label),
        };
      }),
    ),
  );
}

/**
 * Builds the field `name` from the first of `candidates`, or returns null.
 * It is uncertain when they differ, or when OCR may have broken its checksum.
 */
export function buildAbnField(name, candidates) {
  const legible = candidates.filter(
    ({ isValid, span }) => isValid || !span.isOcr,
  );
  const best = legible[0] ?? candidates[0];
  if (!best) {
    return null;
  }
  const isClear =
    legible.length > 0 && legible.every(({ abn }) => abn === best.abn);
  const clearConfidence = best.isValid
    ? CONFIDENCE.verified
    : CONFIDENCE.printed;
  const confidence = isClear ? clearConfidence : CONFIDENCE.uncertain;
  return buildTextField(name, best.abn, confidence, best.span);
}

/** Narrows `abns` to those printed beside one of `names`, when there are any. */
export function preferNamedAbns(abns, names) {
  const named = abns.filter(({ context }) =>
    names.some(
      name => name && context.toLowerCase().includes(name.toLowerCase()),
    ),
  );
  return named.length > 0 ? named : abns;
}
