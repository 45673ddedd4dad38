import { CATEGORY_HEADINGS, LINE_TYPES } from '../vocabulary/headings.js';

/**
 * Reads what stands in for section headings in a single table: a "Type" cell before or after the
 * figures, or separate columns for payments and deductions.
 * @returns {{ sectionRole: string, sectionCategory: string|null, label?: string }|null}
 *   `label` is given when the type was part of it.
 */
export function readLineType(entry, amount, siblings) {
  const cell =
    findTrailingType(entry, siblings) ??
    findLeadingType(entry) ??
    findGroupType(entry, siblings);
  if (cell) {
    return {
      ...removeTypeCell(entry, cell),
      sectionRole: getType(cell),
      sectionCategory: CATEGORY_HEADINGS.matchWhole(cell.text)?.key ?? null,
    };
  }
  const { key, bottom } = amount?.column ?? {};
  const isTypedColumn =
    (key === 'earning' || key === 'deduction') && bottom > entry.section.top;
  return isTypedColumn ? { sectionRole: key, sectionCategory: null } : null;
}

function removeTypeCell({ labelCells }, typeCell) {
  const cells = labelCells.filter(cell => cell !== typeCell);
  const hasName =
    cells.length < labelCells.length &&
    cells.some(({ text }) => /[a-z]/i.test(text));
  return hasName ? { label: cells.map(({ text }) => text).join(' ') } : null;
}

function getType(cell) {
  return LINE_TYPES.matchWhole(cell.text)?.key;
}

// A single such cell is more likely the heading of a table on the right.
function findTrailingType(entry, siblings) {
  const getSuffix = ({ figures }) => figures.at(-1).suffix;
  const typed = siblings.filter(
    other => getSuffix(other)?.isLast && getType(getSuffix(other)),
  );
  return typed.length > 1 && typed.includes(entry)
    ? getSuffix(entry)
    : undefined;
}

function findLeadingType({ labelCells }) {
  return labelCells.length > 1 ? labelCells.find(getType) : undefined;
}

// A group's name is often printed on its first line only.
function findGroupType(entry, siblings) {
  const groupStart = siblings
    .slice(0, siblings.indexOf(entry))
    .findLast(other => other.labelCells[0]?.right < entry.left);
  const [cell, description] = groupStart?.labelCells ?? [];
  return description && getType(cell) ? cell : undefined;
}
