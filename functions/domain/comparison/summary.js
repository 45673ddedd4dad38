import { sortBy } from '../collections.js';
import { EARNING_CATEGORIES } from '../income/payslip.js';
import { formatCents, formatDollars } from '../money.js';
import { formatList, lowerFirst } from '../text.js';

// The first of these that both ends of the comparison have is the headline; its parts explain it.
const PART_KEYS_BY_HEADLINE = {
  gross: EARNING_CATEGORIES,
  businessTotal: ['businessNet', 'addBacks'],
  businessNet: ['businessIncome'],
  taxableIncome: [],
  base: [],
  deposits: [],
};

/** The change from the first column to the last, for each row that has both. */
function listOverallChanges(rows) {
  return rows
    .filter(({ values }) => values[0] !== null && values.at(-1) !== null)
    .map(({ key, label, values }) => ({
      key,
      label,
      differenceCents: values.at(-1) - values[0],
    }));
}

/** Says in plain words how the last column of a comparison differs from the first, as `{ title, message }`. */
export function summariseComparison({ items, rows, isAnnual, isAnnualised }) {
  const changes = listOverallChanges(rows);
  const headline = Object.keys(PART_KEYS_BY_HEADLINE)
    .map(key => changes.find(change => change.key === key))
    .find(Boolean);
  if (!headline) {
    return {
      title: 'No figure in common',
      message:
        'The first and last of these report different things, so there is no overall change to show.',
    };
  }

  const formatAmount = isAnnual ? formatDollars : formatCents;
  const describeChange = ({ label, differenceCents }) =>
    differenceCents === 0
      ? `${label} did not change`
      : `${label} ${differenceCents > 0 ? 'rose' : 'fell'} by ${formatAmount(Math.abs(differenceCents))}`;

  const parts = changes.filter(({ key }) =>
    PART_KEYS_BY_HEADLINE[headline.key].includes(key),
  );
  const clauses = sortBy(
    parts.filter(part => part.differenceCents !== 0),
    part => -Math.abs(part.differenceCents),
  ).map((part, index) =>
    index === 0 ? describeChange(part) : lowerFirst(describeChange(part)),
  );
  const isBaseUnchanged = parts.some(
    part => part.key === 'base' && part.differenceCents === 0,
  );

  const scope = `From ${items[0].columnLabel} to ${items.at(-1).columnLabel}.`;
  const sentences = [
    items.length > 2 && scope,
    isAnnualised && 'On annualised figures.',
    clauses.length > 0 && `${formatList(clauses)}.`,
    isBaseUnchanged && 'Base pay did not change.',
  ];
  return {
    title: describeChange(headline),
    message: sentences.filter(Boolean).join(' '),
  };
}
