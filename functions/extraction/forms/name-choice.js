import { hasOverlap } from '../../domain/collections.js';
import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import { cleanName, scorePersonName } from '../text/index.js';

const MAX_CANDIDATE_COUNT = 20;
const MIN_CLEAR_SCORE = 1;
const MIN_CANDIDATE_SCORE = 0.5;
const MIN_SCORE_WITH_CONFLICT = 1.3;
const MIN_LEAD_SCORE = 0.2;
const AGREEMENT_SCORE = 0.5;
const NAME_PARTS_SCORE = 2;
const MAX_TITLE_SCORE = 0.9;
// A name capitalises each word, and a heading such as "Trading result" only its first.
const SENTENCE_CASE = /^\p{Lu}\p{Ll}+(?: \p{Ll}+)+$/u;
const SENTENCE_CASE_WEIGHT = 0.5;
const TITLE_ROW_COUNT = 8;
const DOCUMENT_TITLE = String.raw`(?:summary|return|statement|report)(?: (?:FY)?[\d–/-]+)?`;
// The text between separators, as in "Tax summary – Sarah Nguyen".
const TITLE_PART = new RegExp(
  String.raw`(?<=^| [-–—·•] |: |${DOCUMENT_TITLE} for ).+?(?=$| [-–—·•] |: |['’]s (?=\S+ 20\d\d|20\d\d|tax|account|statement)|(?<=${DOCUMENT_TITLE}) for )`,
  'gi',
);
const NAME_END =
  /,? (?:by|here|this|is|(?<![Tt]rustees? )for|on|welcome|your)\b| [·•|–-] |!|,? of (?=\d|Unit )/;
const NAME_CONNECTORS =
  / (?:and|of|for|the|as|atf|trading|trustee|de[lnr]?|la|van|von)\b/g;
const LIST_NUMBER = /^\d ?[:.)–-] /;
const IGNORED_WORDS = /\b(?:mr|mrs|ms|miss|mx|dr|and|the|pty|ltd|limited)\b/g;

/** Lists the words of a name in lower case, without titles, initials and legal suffixes. */
export function listNameWords(text) {
  return (
    text
      .toLowerCase()
      .replace(IGNORED_WORDS, '')
      .match(/\p{L}{2,}/gu) ?? []
  );
}

function isRepeated(candidate, candidates) {
  const words = listNameWords(candidate.text);
  return candidates.some(
    other =>
      !other.span.words.some(word => candidate.span.words.includes(word)) &&
      words.every(word => listNameWords(other.text).includes(word)),
  );
}

// A greeting can have two given names and no family name.
function isPrefixOfOtherName({ text }, candidates) {
  const prefix = `${listNameWords(text).join(' ')} `;
  return candidates.some(
    other =>
      scorePersonName(other.text) >= MIN_CANDIDATE_SCORE &&
      listNameWords(other.text).join(' ').startsWith(prefix),
  );
}

/**
 * Builds the field `name` from the best of `candidates`, or returns null.
 * A candidate is `{ text, span, score }`, where a score of 1 or more is clear
 * evidence. One with `mayBePartial` is dropped when another extends it. A name
 * that is printed twice scores higher, and one whose score exceeds a different
 * name's by less than MIN_LEAD_SCORE is uncertain.
 */
export function chooseNameField(name, candidates) {
  const [best, ...others] = candidates
    .filter(
      candidate =>
        !(candidate.mayBePartial && isPrefixOfOtherName(candidate, candidates)),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(candidate => ({
      ...candidate,
      totalScore:
        candidate.score +
        (isRepeated(candidate, candidates) ? AGREEMENT_SCORE : 0),
    }))
    .sort((first, second) => second.totalScore - first.totalScore);
  if (!best) {
    return null;
  }
  const clearConfidence = isRepeated(best, candidates)
    ? CONFIDENCE.printed
    : getReadingConfidence(best.span);
  const confidence = isClearChoice(best, others)
    ? clearConfidence
    : CONFIDENCE.uncertain;
  return buildTextField(name, best.text, confidence, best.span);
}

// When a candidate in `others` competes, `best` needs a label or a second printing.
function isClearChoice(best, others) {
  const words = listNameWords(best.text);
  const competingCandidates = others.filter(
    ({ text, score }) => text !== best.text && score >= MIN_CANDIDATE_SCORE,
  );
  if (best.totalScore < MIN_CLEAR_SCORE) {
    return (
      competingCandidates.length === 0 && best.score >= MIN_CANDIDATE_SCORE
    );
  }
  return competingCandidates
    .filter(({ text }) => !hasOverlap(listNameWords(text), words))
    .every(
      ({ totalScore }) =>
        best.totalScore >=
        Math.max(MIN_SCORE_WITH_CONFLICT, totalScore + MIN_LEAD_SCORE),
    );
}

/**
 * Lists as candidates the unlabelled names at the top of `pages`, each scored
 * by `scoreName(text)`, so that it is clear only when repeated or when no other candidate competes.
 */
export function listTitleNames(pages, scoreName, rowCount = TITLE_ROW_COUNT) {
  return pages
    .flatMap(page => page.rows.slice(0, rowCount))
    .flatMap(row => row.cells)
    .flatMap(cell =>
      [...cell.text.matchAll(TITLE_PART)].map(match =>
        sliceSpan(cell, match.index, match.index + match[0].length),
      ),
    )
    .filter(Boolean)
    .map(span => {
      const text = cleanName(span.text);
      const weight = SENTENCE_CASE.test(text) ? SENTENCE_CASE_WEIGHT : 1;
      return { text, span, score: MAX_TITLE_SCORE * weight * scoreName(text) };
    })
    .filter(({ text, score }) => score > 0 && !isProse(text));
}

function isProse(text) {
  return text.replace(NAME_CONNECTORS, '').match(/ \p{Ll}{2}/gu)?.length > 1;
}

/** Reports whether `text` can be a given or family name on its own. */
export function isNamePart(text) {
  // A title makes a single word testable as a name.
  return scorePersonName(`Mx ${text}`) === 1;
}

/** Joins the given, middle and family names among labelled `names` into a list of one candidate, or of none. */
export function joinNameParts(names) {
  const [given, middle, family] = ['givenName', 'middleName', 'familyName'].map(
    key => names.find(name => name.key === key),
  );
  if (!given || !family) {
    return [];
  }
  const parts = [given, middle, family].filter(
    part => part?.span.pageNumber === given.span.pageNumber,
  );
  return [
    {
      text: parts.map(part => part.text).join(' '),
      span: joinSpans(parts.map(part => part.span)),
      score: NAME_PARTS_SCORE,
    },
  ];
}

/** Returns the name that starts `text`, without the words of a sentence that follow it. */
export function takeLeadingName(text) {
  return cleanName(text.replace(LIST_NUMBER, '').split(NAME_END)[0]);
}
