import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpans,
} from '../../layout/index.js';
import { findBest } from '../amounts.js';
import { classifyLabel } from '../labels.js';
import { DETAIL_LABELS } from '../vocabulary/detail-labels.js';
import { listEmployeeCandidates } from './employee-candidates.js';
import { isSamePosition, listFirstValues } from './pairs.js';
import { isSamePerson, SURNAME } from './person-names.js';
import { findNextLine } from './wrapped-names.js';

const REPEAT_SCORE = 0.2;
const MIN_CONFIDENT_SCORE = 0.65;
const MIN_CONFIDENT_LEAD = 0.3;

/** Builds the employee's name field, or returns null. `employerName` may be undefined. */
export function buildEmployeeField(pages, pairs, employerName = '') {
  const reading =
    readSplitName(pairs) ??
    chooseName(listEmployeeCandidates(pages, pairs, employerName)) ??
    readUnusualName(pairs);
  return (
    reading &&
    buildTextField(
      'employeeName',
      reading.span.text,
      reading.confidence,
      reading.span,
    )
  );
}

function readSplitName(pairs) {
  const [givenName] = listFirstValues(pairs, ['givenName']);
  const [familyName] = listFirstValues(pairs, ['familyName']);
  if (!givenName || !familyName || isSamePosition(givenName, familyName)) {
    return null;
  }
  const span = joinSpans([givenName, familyName]);
  return { span, confidence: getReadingConfidence(span) };
}

function chooseName(candidates) {
  const isSame = (first, second) =>
    isSamePerson(first.span.text, second.span.text);
  const isRepeated = name =>
    candidates.some(
      other => isSame(other, name) && other.span.top !== name.span.top,
    );
  const getScore = name => name.score + (isRepeated(name) ? REPEAT_SCORE : 0);
  const best = findBest(candidates, getScore);
  if (!best) {
    return null;
  }
  const isConfident =
    getScore(best) >= MIN_CONFIDENT_SCORE &&
    candidates.every(
      other =>
        isSame(other, best) ||
        getScore(best) - getScore(other) >= MIN_CONFIDENT_LEAD,
    );
  // An address block may print "T Okafor" for a name that is printed in full elsewhere.
  const { span, source } =
    [best, ...candidates].find(
      name => isSame(name, best) && hasGivenName(name.span.text),
    ) ?? best;
  const nextLine = source.text.endsWith(span.text)
    ? findNextLine(source)
    : null;
  if (nextLine && SURNAME.test(nextLine.text)) {
    return {
      span: joinSpans([span, nextLine]),
      confidence: CONFIDENCE.uncertain,
    };
  }
  return {
    span,
    confidence: isConfident ? getReadingConfidence(span) : CONFIDENCE.uncertain,
  };
}

function hasGivenName(text) {
  return (
    text.replace(/^(?:mrs?|ms|miss|mx|dr)\b/i, '').match(/[\p{L}'’-]{2,}/gu)
      ?.length > 1
  );
}

// A labelled value that is not written like a name, such as one in lower case or partly misread.
function readUnusualName(pairs) {
  const isPayrollText = text =>
    classifyLabel(text).role ||
    DETAIL_LABELS.matchWithin(text) ||
    /pay|advice|details|copy|service/i.test(text);
  const span = listFirstValues(pairs, ['employee']).find(
    ({ text }) =>
      /^[\p{L}'’,-]+(?: [\p{L}'’-]+){1,3}$/u.test(text) && !isPayrollText(text),
  );
  return span ? { span, confidence: CONFIDENCE.doubtful } : null;
}
