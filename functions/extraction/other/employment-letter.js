import { buildFigureFields } from '../forms/figures.js';
import { buildAbnField, listAbns, preferNamedAbns } from '../forms/parties.js';
import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  markUncertain,
  sliceSpan,
} from '../layout/index.js';
import { findDates, listMatches } from '../text/index.js';
import { findLetterParties } from './letter-parties.js';
import { findAnnualSalary } from './letter-salary.js';
import { addContexts, listCueKeys, listSentences } from './sentences.js';
import {
  EMPLOYMENT_BASES,
  HIRE_EVENTS,
  START_DATE_CUES,
} from './vocabulary.js';

const EMPTY_CHECKBOX = /(?:[☐□]|\[ ?\]) ?$/;
const HIRE_CLAUSE =
  /\b(?:joined(?! the .*\bteam)|was hired|(?:commenced|started|began) (?:\w+ )?(?:employment|work(?:ing)?|service))\b/i;
const CURRENT_ROLE =
  /\b(?:current|present|this|new|in) (?:role|position)|promot|\b(?:has|have) held\b|\b(?:moved|transferred|converted)\b/i;

/** Reads an employment letter, whether it is written as prose or as a table. */
export function readEmploymentLetter(pages) {
  const sentences = listSentences(pages);
  const { employerName, employeeName } = findLetterParties(pages, sentences);
  const employmentBasis = findEmploymentBasis(sentences);
  const annualSalary = findAnnualSalary(sentences, {
    isCasual: employmentBasis?.valueText === 'casual',
  });
  const abns = preferNamedAbns(listAbns(pages), [employerName?.valueText]);
  return {
    fields: [
      employerName,
      employeeName,
      buildAbnField('employerAbn', abns),
      ...buildFigureFields({ annualSalary }),
      findStartDate(pages, sentences),
      employmentBasis,
    ],
  };
}

// The first candidate is taken, and is uncertain when another differs from it.
function buildFirstCandidateField(name, candidates) {
  if (candidates.length === 0) {
    return null;
  }
  const [{ value, span }] = candidates;
  const confidence = candidates.every(other => other.value === value)
    ? getReadingConfidence(span)
    : CONFIDENCE.uncertain;
  return buildTextField(name, value, confidence, span);
}

// A service history prints each date before its event.
function listHireEventDates(pages) {
  return pages
    .flatMap(page => page.rows)
    .flatMap(({ text, cells: [dateCell, ...otherCells] }) => {
      const dates = findDates(text);
      const isHireRow =
        dates.length === 1 &&
        dates[0].start === 0 &&
        dates[0].date &&
        otherCells.some(cell => HIRE_EVENTS.matchWhole(cell.text));
      return isHireRow ? { value: dates[0].date, span: dateCell } : [];
    });
}

// In "On 4 November 2019 she joined us", the cue follows the date.
function getCueText({ textBefore, textAfter }) {
  return textBefore === 'On ' && HIRE_CLAUSE.test(textAfter)
    ? textAfter
    : textBefore;
}

function findStartDate(pages, sentences) {
  const mentions = sentences
    .flatMap(sentence => addContexts(sentence, findDates(sentence.text)))
    .filter(({ date }) => date)
    .map(mention => ({
      ...mention,
      value: mention.date,
      keys: listCueKeys(getCueText(mention), START_DATE_CUES),
    }));
  const stated = mentions.filter(
    ({ keys }) => keys.findLast(key => key !== 'weak') === 'start',
  );
  const implied = mentions.filter(
    ({ keys, sentence }) =>
      keys.at(-1) === 'weak' &&
      !keys.includes('unrelated') &&
      /employ|position|role|appoint|served|worked/i.test(sentence.text),
  );
  const hireDates = [
    ...stated.filter(mention => !CURRENT_ROLE.test(getCueText(mention))),
    ...listHireEventDates(pages),
  ];
  if (hireDates.length > 0) {
    return buildFirstCandidateField('startDate', hireDates);
  }
  // Any other date may be that of a later role or pay rate.
  const field = buildFirstCandidateField('startDate', [...stated, ...implied]);
  return field && markUncertain(field);
}

function findEmploymentBasis(sentences) {
  const candidates = sentences.flatMap(sentence =>
    listMatches(sentence.text, EMPLOYMENT_BASES)
      .filter(
        ({ key, start }) =>
          key !== 'unrelated' &&
          !EMPTY_CHECKBOX.test(sentence.text.slice(0, start)),
      )
      .map(({ key, start, end }) => ({
        value: key,
        span: sliceSpan(sentence, start, end),
      })),
  );
  const field = buildFirstCandidateField('employmentBasis', candidates);
  const mayHaveConverted =
    field?.valueText === 'casual' &&
    sentences.some(({ text }) => /\bpermanent\b/i.test(text));
  return mayHaveConverted ? markUncertain(field) : field;
}
