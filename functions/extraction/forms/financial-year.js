import { groupBy, sumBy } from '../../domain/collections.js';
import {
  buildTextField,
  CONFIDENCE,
  findColumn,
  getReadingConfidence,
  sliceSpan,
} from '../layout/index.js';
import { findFinancialYears } from '../text/index.js';
import { readValueColumns } from './value-columns.js';
import { findRowYear, hasRowPerYear, listLatestRows } from './year-rows.js';

const TITLE_ROW_COUNT = 10;
const TITLE_WEIGHT = 3;
const MIN_LEAD_RATIO = 2;
const YEAR_WORDS =
  '(?:return|(?:income|financial|tax|assessment|payroll) ?year|year:|year of income|summary|statement|assessment|estimate|lodge?ment|mytax|\\b(?:I?ITR|[CP]TR|NOA|form [CIPT])\\b)';
const YEAR_AFTER_LABEL = new RegExp(
  String.raw`(?<=${YEAR_WORDS}(?: for [a-z]+)?[\s:–-]*)20\d\d(?! ?[-–—/] ?\d|\d)`,
  'gi',
);
const YEAR_BEFORE_LABEL = new RegExp(
  String.raw`(?<![-–—/\d]|\d [a-z]+ )20\d\d(?= (?:[a-z]+ ){0,3}${YEAR_WORDS})`,
  'gi',
);
const TITLE_WORDS = new RegExp(
  `${YEAR_WORDS}|report|results|accounts|profit|P&L`,
  'i',
);
const YEAR_AT_END =
  /(?<!\d(?:st|nd|rd|th)?,? ?[a-z]*,? ?[-–—/.]? ?)\b20\d\d$/gi;
const LONE_YEAR = /(?<!\S)20\d\d(?!\S)/g;
const OTHER_YEAR_PREFIX =
  /\b(?:prior|previous|earlier|last year|next|compar(?!ison)|carried|birth|due|instalments? for)[^,;]*$/i;

/** Lists each mention of a financial year on `page` as `{ year, span, isInTitle }`. */
export function listYearMentions(page) {
  const hasYearRows = hasRowPerYear(page.rows);
  return page.rows.flatMap(row => {
    const isInTitle = row.index < TITLE_ROW_COUNT;
    // Of the years in one row, the earlier are comparatives.
    const [latest] = listYears(row, { isInTitle, hasYearRows })
      .filter(
        ({ start, end }) =>
          !OTHER_YEAR_PREFIX.test(row.text.slice(0, start)) &&
          !isInIgnoredColumn(sliceSpan(row, start, end), row),
      )
      .sort((first, second) => second.year - first.year);
    if (!latest) {
      return [];
    }
    const span = sliceSpan(row, latest.start, latest.end);
    return { year: latest.year, span, isInTitle };
  });
}

function listYears(row, { isInTitle, hasYearRows }) {
  const isTitle = isInTitle && TITLE_WORDS.test(row.text);
  const isInTable =
    (hasYearRows && findRowYear(row)) ||
    readValueColumns(row)?.filter(({ year }) => year).length > 1;
  const bareYears = [
    YEAR_AFTER_LABEL,
    YEAR_BEFORE_LABEL,
    ...(isTitle ? [YEAR_AT_END] : []),
  ].flatMap(pattern => [...row.text.matchAll(pattern)]);
  const yearCells = [...row.text.matchAll(LONE_YEAR)].filter(
    ([text]) => isInTable && row.cells.some(cell => cell.text === text),
  );
  return [
    ...findFinancialYears(row.text),
    ...[...bareYears, ...yearCells].map(match => ({
      year: Number(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    })),
  ];
}

function isInIgnoredColumn(span, row) {
  const columns = readValueColumns(row)?.filter(({ year }) => year) ?? [];
  return columns.length > 1 && findColumn(columns, span)?.key === 'ignored';
}

/** Builds the financialYear field from the year that `pages` name most prominently. */
export function findFinancialYearField(pages) {
  return buildFinancialYearField(
    listYearMentions({ rows: listLatestRows(pages) }),
  );
}

/** Builds the financialYear field from the most prominent year of `yearMentions`, or returns null. */
export function buildFinancialYearField(yearMentions) {
  const getWeight = mentions =>
    sumBy(mentions, ({ isInTitle }) => (isInTitle ? TITLE_WEIGHT : 1));
  const [best, runnerUp = []] = groupBy(
    yearMentions,
    mention => mention.year,
  ).sort((first, second) => getWeight(second) - getWeight(first));
  if (!best) {
    return null;
  }
  const [{ year, span }] = best;
  const clearConfidence =
    best.length > 1 ? CONFIDENCE.verified : getReadingConfidence(span);
  const isClear = getWeight(best) >= MIN_LEAD_RATIO * getWeight(runnerUp);
  return buildTextField(
    'financialYear',
    String(year),
    isClear ? clearConfidence : CONFIDENCE.uncertain,
    span,
  );
}
