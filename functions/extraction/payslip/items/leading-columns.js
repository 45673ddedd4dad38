import { getHorizontalOverlap } from '../../layout/index.js';
import { classifyLabel } from '../labels.js';

const FIGURE_COLUMN_KEYS = ['hours', 'rate', 'period', 'amount', 'ytd'];

/**
 * Moves the figures of columns that are printed left of the labels into the entry on their right.
 * Such figures have no label, or one from a sidebar that happens to share their row.
 */
export function mergeLeadingColumns(entries) {
  const candidates = entries.filter((entry, index) =>
    isComplementedBy(entry, entries[index + 1]),
  );
  const leadingEntries = candidates.filter(entry =>
    candidates.some(
      other =>
        !other.label &&
        getHorizontalOverlap(other.figures[0], entry.figures[0]) > 0,
    ),
  );
  return entries.flatMap((entry, index) => {
    const previous = entries[index - 1];
    if (!leadingEntries.includes(previous)) {
      return leadingEntries.includes(entry) ? [] : entry;
    }
    const leadingFigures = previous.figures.map(figure => ({
      ...figure,
      column: getLeadingColumn(figure, entry),
      suffix: null,
    }));
    return { ...entry, figures: [...leadingFigures, ...entry.figures] };
  });
}

// Reports whether `next` has the label and the remaining columns of the row that `entry` begins.
function isComplementedBy(entry, next) {
  if (next?.rowIndex !== entry.rowIndex || !next.label) {
    return false;
  }
  return entry.figures
    .map(figure => getLeadingColumn(figure, next)?.key)
    .every(
      key =>
        FIGURE_COLUMN_KEYS.includes(key) &&
        next.figures.every(({ column }) => column && column.key !== key),
    );
}

// With narrow padding, "YTD" shares a cell with the heading of the labels.
function getLeadingColumn({ column, heading }, { label }) {
  const hasSharedHeading =
    heading &&
    classifyLabel(heading.text).scope === 'ytd' &&
    getHorizontalOverlap(heading, label) > 0;
  return hasSharedHeading ? { ...heading, key: 'ytd' } : column;
}
