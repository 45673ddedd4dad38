import {
  findCellBelow,
  getLineGap,
  joinSpans,
  sliceSpan,
  splitRow,
} from '../../layout/index.js';
import { getUnitRole } from './figure-roles.js';
import { classifyLabel } from '../labels.js';

const MIN_SENTENCE_WORD_COUNT = 6;
const MAX_LINE_GAP_LINES = 1.2;
const SENTENCE_END = /(?<!\b(?:no|incl|excl|p\.a))\. (?=[A-Z])/g;
const CLAUSE_END =
  /[,;] | (?:and|plus|less|including|leaving|of which) (?!a half|training)/g;
const RATE_INTRODUCTION = /(?:\bat|[@×]|\bx|rate of)$/i;
// "Super of $194.75 accrued on earnings of $1,622.94": the second amount is only its base.
const BASE_INTRODUCTION = /\b(?:on|% of)(?: [a-z ]+ of)?$/i;

/** Finds the runs of cells that are sentences, as in a letter, an email or a note beside a table. */
export function findParagraphs(page) {
  const paragraphs = [];
  for (const cell of page.rows.flatMap(listRunningText)) {
    const paragraph = paragraphs.find(cells =>
      isContinuedBy(cells.at(-1), cell, page),
    );
    if (paragraph) {
      paragraph.push(cell);
    } else if (isSentence(cell.text)) {
      paragraphs.push([cell]);
    }
  }
  return paragraphs;
}

// "Total after tax and all other deductions: $2,725.00" is a label and its value, and so is any
// text with a figure in a later cell.
function listRunningText({ cells }) {
  return cells.filter(
    (cell, index) =>
      !/[:=] ?-?\$?[\d,.]+\d$/.test(cell.text) &&
      (cells.length === 1 ||
        cells
          .slice(index, index + 2)
          .every(({ text }) => /^\D*[a-z]{3}|[a-z]{3} [a-z]/i.test(text))),
  );
}

function isSentence(text) {
  const wordCount = text.match(/\b[a-z]+\b/g)?.length;
  const hasFullStop = /\$\d.*[a-z]{3}\.$/.test(text);
  return wordCount >= MIN_SENTENCE_WORD_COUNT / (hasFullStop ? 2 : 1);
}

function isContinuedBy(previous, cell, page) {
  const isEnded =
    /[.:]$/.test(previous.text) ||
    (/\.\d\d$/.test(previous.text) && /^[A-Z][a-z]/.test(cell.text));
  return (
    !isEnded &&
    getLineGap(previous, cell) <= MAX_LINE_GAP_LINES &&
    findCellBelow(page, previous) === cell
  );
}

/**
 * Reads the amounts of one paragraph, each described by its own clause.
 * @returns {{ figure: object, meaning: object }[]} `meaning` is a result of `classifyLabel`.
 */
export function readParagraphAmounts(cells) {
  return splitSpan(joinSpans(cells), SENTENCE_END).flatMap(sentence => {
    const amounts = [];
    let scope = null;
    let subject = null;
    for (const clause of splitSpan(sentence, CLAUSE_END)) {
      const meaning = classifyClause(clause.text);
      const clauseAmounts = readClauseAmounts(
        { ...clause, rowIndex: cells[0].rowIndex },
        meaning,
      );
      scope = meaning.scope ?? scope;
      // "You worked 76 ordinary hours, which comes to $3,040.00"
      for (const amount of clauseAmounts) {
        amounts.push({
          ...amount,
          meaning: {
            ...(amount.meaning.role ? amount.meaning : (subject ?? meaning)),
            scope,
          },
        });
      }
      subject = clauseAmounts.length === 0 && meaning.role ? meaning : null;
    }
    return amounts;
  });
}

function splitSpan(span, separator) {
  const matches = [...span.text.matchAll(separator)];
  const starts = [0, ...matches.map(match => match.index + match[0].length)];
  return starts
    .map((start, index) => sliceSpan(span, start, matches[index]?.index))
    .filter(Boolean);
}

function classifyClause(text) {
  const meaning = classifyLabel(text.replace(/ ?\(?\$[\d,.]+\)?/g, ''));
  const timingRole = { preTax: 'gross', postTax: 'net' }[meaning.timing];
  if (timingRole && (!meaning.role || meaning.role === 'payment')) {
    return { ...meaning, role: timingRole };
  }
  const isEarningsTotal = !meaning.role && /\bearn/i.test(text);
  return isEarningsTotal
    ? { ...meaning, role: 'earning', isTotal: true }
    : meaning;
}

function readClauseAmounts(clause, clauseMeaning) {
  const tokens = splitRow({ cells: [clause] });
  const getText = index => (tokens[index]?.figure ? null : tokens[index]);
  const amounts = tokens
    .map(({ figure, ...span }, index) => ({
      // Brackets in a sentence are an aside, not a minus sign.
      figure: {
        ...span,
        ...figure,
        cents: Math.abs(figure?.cents),
        suffix: getText(index + 1),
      },
      textBefore: getText(index - 1)?.text ?? '',
    }))
    .filter(
      ({ figure, textBefore }) =>
        figure.isMoney &&
        !getUnitRole(figure) &&
        !RATE_INTRODUCTION.test(textBefore),
    )
    .filter(
      ({ textBefore }, index) =>
        index === 0 || !BASE_INTRODUCTION.test(textBefore),
    );
  return amounts.map(({ figure, textBefore }) => {
    const meanings = [textBefore, figure.suffix?.text ?? ''].map(
      classifyClause,
    );
    const [before, after] = meanings;
    // "We withheld $80.00 for your HELP debt" needs both halves, which agree that it is tax.
    const isOneDescription =
      amounts.length === 1 && (!before.role || before.role === after.role);
    return {
      figure,
      meaning: isOneDescription
        ? clauseMeaning
        : (meanings.find(({ role }) => role) ?? before),
    };
  });
}
