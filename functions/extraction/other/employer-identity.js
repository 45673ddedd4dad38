import { listTitleNames } from '../forms/name-choice.js';
import { findParty, listAbns } from '../forms/parties.js';
import {
  cleanName,
  findDates,
  scoreBusinessName,
  scorePersonName,
} from '../text/index.js';
import { listLabelledParties } from './labelled-parties.js';
import { INCOME_STATEMENT_LABELS } from './vocabulary.js';

const MIN_UNLABELLED_NAME_SCORE = 0.7;
const MIN_PERSON_NAME_SCORE = 0.9;
const LEADING_POSITION_SCORE = 0.5;
const OTHER_ORGANISATION =
  /taxation office|australian government|\bsuper(?:annuation)?\b|\bfund\b/i;
const STATUS = /\btax ready\b/i;

/** Lists the candidates for an employer's name on an income statement whose items are `items`. */
export function listEmployerNames(page, items) {
  const { employers, employees } = listLabelledParties([page]);
  const rows = page.rows.filter(
    row => !OTHER_ORGANISATION.test(row.cells[0].text),
  );
  const leadingNames = rows
    .filter(row => STATUS.test(row.text) || isTableRow(row, items))
    .flatMap(listLeadingName)
    .filter(({ text }) => !employees.some(employee => employee.text === text));
  return [
    ...employers,
    ...leadingNames,
    ...listTitleNames([{ rows }], scoreUnlabelledName, Infinity),
  ];
}

/** Lists the ABNs on `page` that are not a tax agent's or a super fund's. */
export function listEmployerAbns(page) {
  return listAbns([page]).filter(
    ({ party, labelParty, row }) =>
      labelParty === 'employer' ||
      (party !== 'adviser' && !OTHER_ORGANISATION.test(row.cells[0].text)),
  );
}

function scoreUnlabelledName(text) {
  const score = scoreBusinessName(text);
  const isOther =
    OTHER_ORGANISATION.test(text) || findParty(text) === 'adviser';
  return score < MIN_UNLABELLED_NAME_SCORE || isOther ? 0 : score;
}

// The amounts of a table row are labelled by headings, not by its own text.
function isTableRow(row, items) {
  return (
    items.filter(
      item => item.row === row && item.key && !row.text.includes(item.label),
    ).length > 1
  );
}

// An employer starts the row that gives its status or its amounts.
function listLeadingName(row) {
  const span = row.cells.find(cell => /\p{L}{3}/u.test(cell.text));
  const text = cleanName(span?.text ?? '');
  const isName =
    scoreBusinessName(text) > 0 &&
    !isPeriodName(text) &&
    scorePersonName(text) < MIN_PERSON_NAME_SCORE &&
    !INCOME_STATEMENT_LABELS.matchStart(text);
  return isName
    ? [{ text, span, score: LEADING_POSITION_SCORE + scoreBusinessName(text) }]
    : [];
}

// An employer's own report has one row for each month, quarter or pay run.
function isPeriodName(text) {
  return (
    /^(?:Q|quarter|qtr|week|period|pay run) ?\d/i.test(text) ||
    findDates(`1 ${text}`).length > 0
  );
}
