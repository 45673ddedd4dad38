import {
  addCalendarDays,
  addCalendarMonths,
  getFinancialYear,
} from '../../domain/dates.js';
import { findBusinessFigures } from '../forms/business-figures.js';
import { buildFigureFields } from '../forms/figures.js';
import { findFinancialYearField } from '../forms/financial-year.js';
import { readItems } from '../forms/items.js';
import { chooseNameField, listTitleNames } from '../forms/name-choice.js';
import {
  buildAbnField,
  findLabelledNames,
  findParty,
  listAbns,
  preferNamedAbns,
} from '../forms/parties.js';
import { buildTextField, getReadingConfidence } from '../layout/index.js';
import {
  findDateRange,
  findMonthRange,
  parseDate,
  scoreBusinessName,
} from '../text/index.js';
import { REPORT_NAME_LABELS, REPORT_SECTIONS, TITLES } from './vocabulary.js';

const TITLE_ROW_COUNT = 12;
const LABEL_SCORE = 1.6;
const FIRST_NAME_SCORE = 0.75;
const PERIOD_ENDED =
  /(?:(?<count>\d+|three|six|nine|twelve) ?months|(?<unit>half[ -]year|year|quarter|month)) ?(?:end(?:ed|ing)|to)\b/i;
const MONTH_COUNTS = {
  month: 1,
  quarter: 3,
  three: 3,
  half: 6,
  six: 6,
  nine: 9,
  year: 12,
  twelve: 12,
};

/** Reads a profit and loss statement. Only the latest period's column counts. */
export function readProfitAndLoss(pages) {
  const items = readItems(pages, REPORT_SECTIONS).filter(
    item => item.sectionKey !== 'position',
  );
  const businessName = findBusinessName(pages);
  const abns = listAbns(pages).filter(({ party }) => party !== 'adviser');
  return {
    fields: [
      businessName,
      buildAbnField('abn', preferNamedAbns(abns, [businessName?.valueText])),
      ...findPeriodFields(pages),
      ...buildFigureFields(findBusinessFigures(items)),
    ],
  };
}

function scoreReportName(text) {
  const isOtherText =
    findParty(text) === 'adviser' ||
    TITLES.matchWithin(text) ||
    /\d{4}|\b(?:accrual|cash|draft|unaudited)\b/i.test(text);
  return isOtherText ? 0 : scoreBusinessName(text);
}

// Reports print the business first, beside their title.
function findBusinessName(pages) {
  const labelled = findLabelledNames(
    pages.slice(0, 1),
    REPORT_NAME_LABELS,
    text => scoreReportName(text) > 0,
  ).filter(({ text }) => text.includes(' '));
  const titles = listTitleNames(pages.slice(0, 2), scoreReportName);
  return chooseNameField('businessName', [
    ...labelled.map(name => ({ ...name, score: LABEL_SCORE })),
    ...titles.map((name, index) => ({
      ...name,
      score: name.score + (index === 0 ? FIRST_NAME_SCORE : 0),
    })),
  ]);
}

function findPeriodEnded(text) {
  const match = PERIOD_ENDED.exec(text);
  const rest = match && text.slice(match.index + match[0].length);
  const endDate = match && (parseDate(rest) ?? findMonthRange(rest)?.endDate);
  if (!endDate) {
    return null;
  }
  const [length] = (match.groups.count ?? match.groups.unit)
    .toLowerCase()
    .split(/[ -]/);
  const monthCount = MONTH_COUNTS[length] ?? Number(length);
  const startDate = addCalendarMonths(addCalendarDays(endDate, 1), -monthCount);
  return { startDate, endDate };
}

// A single month is a column heading or the date of printing, not the period.
function findMonthSpan(text) {
  const range = findMonthRange(text);
  return range?.startDate.slice(0, 7) === range?.endDate.slice(0, 7)
    ? null
    : range;
}

function findPeriodFields(pages) {
  const rows = pages.flatMap(page => page.rows.slice(0, TITLE_ROW_COUNT));
  for (const cell of rows.flatMap(row => row.cells)) {
    const { text } = cell;
    const period =
      findDateRange(text) ?? findPeriodEnded(text) ?? findMonthSpan(text);
    if (period) {
      const valueTexts = {
        financialYear: String(getFinancialYear(period.endDate)),
        periodStart: period.startDate,
        periodEnd: period.endDate,
      };
      return Object.entries(valueTexts).map(([name, valueText]) =>
        buildTextField(name, valueText, getReadingConfidence(cell), cell),
      );
    }
  }
  return [findFinancialYearField(pages)];
}
