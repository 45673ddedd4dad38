import { markUncertain } from '../layout/index.js';

const TITLE_ROW_COUNT = 5;
const PROJECTION =
  /\b(?:projected|projections?|forecast|budgeted|pro[ -]?forma|tax planning)\b|\bbudget\b(?! \p{L})|\bbudget (?:for|profit)/iu;

/** Marks every amount of `fields` uncertain when the title calls them a projection and no column is "Actual". */
export function markProjectedFields(fields, [{ rows }]) {
  const isProjection =
    rows
      .slice(0, TITLE_ROW_COUNT)
      .some(row => PROJECTION.test(row.cells[0].text)) &&
    !rows.some(row => /\bactuals?\b/i.test(row.text));
  return fields.map(field =>
    isProjection && Number.isInteger(field?.valueCents)
      ? markUncertain(field)
      : field,
  );
}
