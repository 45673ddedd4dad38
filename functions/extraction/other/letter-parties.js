import { findAddressees } from '../forms/addressees.js';
import {
  chooseNameField,
  listNameWords,
  listTitleNames,
} from '../forms/name-choice.js';
import { sliceSpan } from '../layout/index.js';
import {
  cleanName,
  hasLegalSuffix,
  scoreBusinessName,
  scorePersonName,
} from '../text/index.js';
import { listLabelledParties } from './labelled-parties.js';

const SCORES = { cued: 1.4, legalName: 1.55, letterhead: 0.4 };

const WORD = String.raw`(?:\p{Lu}[\p{L}\d'’-]*|\(\p{Lu}\p{L}*\.?\))`;
const JOINER = String.raw`(?:(?<=\b(?:Mr|Mrs|Ms|Dr|Pty|St|\p{Lu}))\.)? (?:(?:&|de|da|di|van|von|der|den|la|le) )*`;
const SINGLE_WORD = new RegExp(WORD, 'gu');
// "OKAFOR, Thandiwe" is one name.
const FAMILY_NAME_COMMA = String.raw`(?<=\p{Lu}{3}), `;
const PERSON_RUN = new RegExp(
  `${WORD}(?:(?:${JOINER}|${FAMILY_NAME_COMMA})${WORD})+`,
  'gu',
);
const BUSINESS_RUN = new RegExp(
  `${WORD}(?:(?:${JOINER}| (?:and|trading as|t/as?|as trustee for) |(?<=Department|University|City|Shire|Bank|Institute|College) of )${WORD})*`,
  'gu',
);
const BEFORE_EMPLOYEE =
  /(?:\b(?:that|employment (?:of|for)|regarding|employee|employs|confirm|certify),?|^(?:re|subject)\b.*[:–—-]|^(?:re|subject)\b.*\b(?:for|of)|(?:employment|income|verification|confirmation) ?[:–—-]) ?$/i;
const AFTER_EMPLOYEE =
  /^,? ?(?:\(.*?\) )?(?:\(\W?(?:the \W?)?(?:employee|you)\W?\)|has been|has worked|is (?:currently |presently )?(?:employed|engaged|an? )|was employed|commenced|joined|started|began|works)/i;
// A contract gives a party's address before its role: 'of 1 High St ("Employee")'.
const EMPLOYEE_DEFINITION =
  /^,? of [^()]+\(\W?(?:the \W?)?(?:employee|you)\W?\)/i;
const BEFORE_EMPLOYER =
  /\b(?:(?:employed|engaged|employment|work(?:s|ed|ing)?|position|role|been|commenced|started)\b.{0,60}\b(?:by|with|at|for)|employee of|behalf of|join(?:ed|ing)?)(?: the)? ?$/i;
const SALUTATION = /^(?:Dear|Hi|Hello) (?:(?:Mr|Mrs|Ms|Miss|Mx|Dr)\.? )?$/;
const STREET_NUMBER = /\b\d{1,3} $/;
const POSTCODE = /^,? \d{4}\b/;
const SECOND_PERSON =
  /\byour (?:\w+ ){0,3}(?:employment|salary|position|role|remuneration|service|appointment)|offer you|\byou (?:are|were|will be|have been) (?:\w+ )?(?:employed|paid|appointed|engaged)|\byou (?:joined|commenced|started)/i;
const SIGN_OFF =
  /^(?:yours |kind |warm |best )?(?:sincerely|faithfully|regards|truly)\b/i;
const LENDER_NAME =
  /\b(?:bank|lend(?:er|ing)|mortgages?|brok(?:er|ing)|loans?)/i;

function listRuns(sentences, pattern) {
  return sentences.flatMap(sentence =>
    [...sentence.tabbedText.matchAll(pattern)].map(match => {
      const end = match.index + match[0].length;
      return {
        text: cleanName(
          match[0].replace(
            /^(?:Dear|Hi|Hello|Congratulations|Between|BETWEEN|And|AND|For|FOR|At|With|Re|RE) |['’]s$/g,
            '',
          ),
        ),
        span: sliceSpan(sentence, match.index, end),
        isSalutation: match[0].startsWith('Dear '),
        textBefore: sentence.text.slice(0, match.index),
        textAfter: sentence.text.slice(end),
      };
    }),
  );
}

// After giving the full name once, a letter calls the employee "June" or "Ms Ashby".
function listShortNames(sentences, isToEmployee) {
  return listRuns(sentences, SINGLE_WORD)
    .filter(
      ({ textBefore, textAfter }) =>
        AFTER_EMPLOYEE.test(textAfter) ||
        (isToEmployee && SALUTATION.test(textBefore)),
    )
    .flatMap(({ text }) => listNameWords(text));
}

// The addressee is the employee only in a letter that refers to "your" employment.
function listEmployees(pages, sentences) {
  const signOffIndex = sentences.findIndex(({ text }) => SIGN_OFF.test(text));
  const body =
    signOffIndex === -1 ? sentences : sentences.slice(0, signOffIndex);
  const isToEmployee = body.some(({ text }) => SECOND_PERSON.test(text));
  const addresseeScore = isToEmployee ? SCORES.cued : 0;
  const shortNames = listShortNames(body, isToEmployee);
  const runs = listRuns(body, PERSON_RUN)
    .filter(
      ({ text, textBefore, textAfter }) =>
        scorePersonName(text) > 0 &&
        !STREET_NUMBER.test(textBefore) &&
        !POSTCODE.test(textAfter),
    )
    .map(run => {
      const isCued =
        BEFORE_EMPLOYEE.test(run.textBefore) ||
        AFTER_EMPLOYEE.test(run.textAfter) ||
        EMPLOYEE_DEFINITION.test(run.textAfter) ||
        listNameWords(run.text).some(word => shortNames.includes(word));
      const salutationScore = run.isSalutation ? addresseeScore / 2 : 0;
      const cueScore = isCued ? SCORES.cued : salutationScore;
      return { ...run, score: cueScore + scorePersonName(run.text) / 4 };
    });
  const addressees = findAddressees(
    pages[0],
    text => scorePersonName(text) > 0,
  ).map(([span]) => ({
    text: span.text,
    span,
    score: addresseeScore + scorePersonName(span.text) / 4,
  }));
  return [...addressees, ...runs];
}

function listEmployers(pages, sentences) {
  const runs = listRuns(sentences, BUSINESS_RUN).flatMap(run => {
    const nameScore = scoreBusinessName(run.text);
    if (nameScore > 0 && BEFORE_EMPLOYER.test(run.textBefore)) {
      return { ...run, score: SCORES.cued / 2 + nameScore };
    }
    return hasLegalSuffix(run.text) && !LENDER_NAME.test(run.text)
      ? { ...run, score: SCORES.legalName }
      : [];
  });
  const letterheads = listTitleNames(pages.slice(0, 1), scoreBusinessName)
    .filter(({ span }) => span.top <= pages[0].rows[1]?.bottom)
    .map(name => ({ ...name, score: name.score + SCORES.letterhead }));
  return [...runs, ...letterheads];
}

/** Finds the employer and the employee of a letter, by label, wording and position. */
export function findLetterParties(pages, sentences) {
  const { employers, employees } = listLabelledParties(pages);
  const employerName = chooseNameField('employerName', [
    ...employers,
    ...listEmployers(pages, sentences).filter(({ text }) =>
      employees.every(employee => employee.text !== text),
    ),
  ]);
  const employerText = employerName?.valueText.toLowerCase() ?? '';
  const people = [...employees, ...listEmployees(pages, sentences)].filter(
    ({ text }) => !employerText.includes(text.toLowerCase()),
  );
  return {
    employerName,
    employeeName: chooseNameField('employeeName', people),
  };
}
