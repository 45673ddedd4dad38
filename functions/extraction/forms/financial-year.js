import { groupBy, sumBy } from '../../domain/collections.js';
import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  sliceSpan,
} from '../layout/index.js';
import { findFinancialYears } from '../text/index.js';

const TITLE_ROW_COUNT = 10;
const TITLE_WEIGHT = 3;
const MIN_LEAD_RATIO = 2;
const YEAR_WORDS =
  '(?:return|(?:income|financial|tax|assessment|payroll) ?year|year:|year of income|summary|statement|assessment|estimate)';
const YEAR_AFTER_LABEL = new RegExp(
  String.raw`(?<=${YEAR_WORDS}(?: for [a-z]+)?[\s:–-]*)20\d\d(?! ?[-–—/] ?\d|\d)`,
  'gi',
);
const YEAR_BEFORE_LABEL = new RegExp(
  String.raw`(?<![-–—/\d]|\d [a-z]+ )20\d\d(?= (?:[a-z]+ ){0,3}${YEAR_WORDS})`,
  'gi',
);
const TITLE_WORDS = new RegExp(YEAR_WORDS, 'i');
const YEAR_AT_END =
  /(?<!\d(?:st|nd|rd|th)?,? ?[a-z]*,? ?[-–—/.]? ?)\b20\d\d$/gi;
const OTHER_YEAR_CONTEXT =
  /\b(?:prior|previous|earlier|last year|next|compar(?!ison)|carried|birth|due)[^,;]*$/i;

/** Lists each mention of a financial year on `page` as `{ year, span, isInTitle }`. */
export function listYearMentions(page) {
  return page.rows.flatMap(row => {
    const isInTitle = row.index < TITLE_ROW_COUNT;
    const isTitle = isInTitle && TITLE_WORDS.test(row.text);
    const bareYears = [
      YEAR_AFTER_LABEL,
      YEAR_BEFORE_LABEL,
      ...(isTitle ? [YEAR_AT_END] : []),
    ]
      .flatMap(pattern => [...row.text.matchAll(pattern)])
      .map(match => ({
        year: Number(match[0]),
        start: match.index,
        end: match.index + match[0].length,
      }));
    // Of the years in one row, the earlier are comparatives.
    const [latest] = [...findFinancialYears(row.text), ...bareYears]
      .filter(({ start }) => !OTHER_YEAR_CONTEXT.test(row.text.slice(0, start)))
      .sort((first, second) => second.year - first.year);
    if (!latest) {
      return [];
    }
    const span = sliceSpan(row, latest.start, latest.end);
    return { year: latest.year, span, isInTitle };
  });
}

/** Builds the financialYear field from the year that `pages` name most prominently. */
export function findFinancialYearField(pages) {
  return buildFinancialYearField(pages.flatMap(listYearMentions));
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
