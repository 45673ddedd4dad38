import { formatDate } from '../dates.js';
import {
  FREQUENCY_LABELS,
  LINE_CATEGORY_LABELS,
  LINE_TYPE_LABELS,
} from '../documents/index.js';
import { formatCents } from '../money.js';
import { markChecked } from './confirmation.js';

/** The category of a line, or its type when the type has no categories. */
export function getLineCategoryLabel({ type, category }) {
  return LINE_CATEGORY_LABELS[type]?.[category] ?? LINE_TYPE_LABELS[type];
}

/** Statements are printed oldest first or newest first; a new row goes after the others of its date. */
function findTransactionIndex(transactions, { date }) {
  const isNewestFirst = transactions[0]?.date > transactions.at(-1)?.date;
  const index = transactions.findIndex(transaction =>
    isNewestFirst ? transaction.date < date : transaction.date > date,
  );
  return index === -1 ? transactions.length : index;
}

// `formatters` lists the editable properties. `summaryProperties` describe an added or removed row.
const ROW_TYPES = {
  line: {
    formatters: {
      amountCents: line => formatCents(line.amountCents),
      label: line => `“${line.label}”`,
      type: line => LINE_TYPE_LABELS[line.type],
      category: getLineCategoryLabel,
      frequency: line => FREQUENCY_LABELS[line.frequency],
      ytdCents: line => `${formatCents(line.ytdCents)} year to date`,
      hours: line => `${line.hours} hours`,
      rateCents: line => `rate ${formatCents(line.rateCents)}`,
      isPreTax: line => (line.isPreTax ? 'before tax' : 'after tax'),
    },
    summaryProperties: ['amountCents', 'category', 'frequency'],
    getLabel: line => line.label,
    findInsertionIndex: lines => lines.length,
  },
  transaction: {
    formatters: {
      amountCents: row => formatCents(row.amountCents),
      date: row => formatDate(row.date),
      description: row => `“${row.description}”`,
      balanceCents: row => `balance ${formatCents(row.balanceCents)}`,
    },
    summaryProperties: ['amountCents', 'description'],
    getLabel: row => `Transaction on ${formatDate(row.date)}`,
    findInsertionIndex: findTransactionIndex,
  },
};

function pickValues(row, { formatters }) {
  return Object.fromEntries(
    Object.keys(formatters).map(property => [property, row[property] ?? null]),
  );
}

function listChangedProperties(before, after, { formatters }) {
  return Object.keys(formatters).filter(
    property => (before[property] ?? null) !== (after[property] ?? null),
  );
}

function formatProperties(row, properties, { formatters }) {
  const texts = properties
    .filter(property => row[property] != null)
    .map(property => formatters[property](row));
  return texts.join(', ') || 'blank';
}

/** The engine's values that differ from a corrected line's or transaction's, or null for a row that the user added. */
export function formatOriginalValues(target, row) {
  if (!row.original) return null;
  const rowType = ROW_TYPES[target];
  const properties = listChangedProperties(row.original, row, rowType);
  return formatProperties(row.original, properties, rowType);
}

function updateRow(row, change, rowType) {
  const original = row.corrected ? row.original : pickValues(row, rowType);
  const values = pickValues(change.removed ? row : change, rowType);
  const corrected =
    change.removed ||
    original === null ||
    listChangedProperties(original, values, rowType).length > 0;
  return {
    ...markChecked(row),
    ...values,
    removed: change.removed,
    corrected,
    original: corrected ? original : null,
  };
}

function createRow(change, pageNumber, rowType) {
  return {
    id: change.id,
    ...pickValues(change, rowType),
    confidence: 1,
    pageNumber,
    boundingBox: null,
    corrected: true,
    original: null,
    removed: false,
  };
}

/** Returns `{ from, to }` as display text, or null when `change` leaves `row` as it is. */
function describeChange(row, change, rowType) {
  const isPresent = row !== undefined && !row.removed;
  const summariseRow = values =>
    formatProperties(values, rowType.summaryProperties, rowType);
  if (change.removed)
    return isPresent ? { from: summariseRow(row), to: null } : null;
  if (!isPresent) return { from: null, to: summariseRow(change) };

  const properties = listChangedProperties(row, change, rowType);
  if (properties.length === 0) return null;
  return {
    from: formatProperties(row, properties, rowType),
    to: formatProperties(change, properties, rowType),
  };
}

/**
 * Applies `changes` to the lines or transactions of a document. Unchanged rows
 * keep their identity, so a caller can tell which transaction pages to store.
 *
 * @param {'line'|'transaction'} target
 */
export function applyRowChanges(target, { storedRows, changes, firstPage }) {
  const rowType = ROW_TYPES[target];
  const rows = [...storedRows];
  const corrections = [];

  for (const change of changes) {
    const index = rows.findIndex(row => row.id === change.id);
    const description = describeChange(rows[index], change, rowType);
    if (!description) continue;

    if (index === -1) {
      const insertionIndex = rowType.findInsertionIndex(rows, change);
      const neighbour = rows[insertionIndex - 1] ?? rows[insertionIndex];
      const pageNumber = neighbour?.pageNumber ?? firstPage;
      rows.splice(insertionIndex, 0, createRow(change, pageNumber, rowType));
    } else {
      rows[index] = updateRow(rows[index], change, rowType);
    }
    const label = rowType.getLabel(change);
    corrections.push({ target, name: change.id, label, ...description });
  }
  return { rows, corrections };
}
