import { groupBy, listUnique } from '../../domain/collections.js';
import { findColumn } from '../layout/index.js';

/**
 * In a table with one row for each employer or business, the headings are the
 * labels. Splits each such row of `items` into one item for each amount.
 * @param {(text: string) => string|undefined} findKey Returns the key of a heading.
 */
export function splitTableRows(items, findKey) {
  const countKeys = cells =>
    listUnique(
      cells
        .map(cell => findKey(cell.text))
        .filter(key => key && key !== 'unrelated'),
    ).length;
  let headings = [];
  return groupBy(items, item => item.row)
    .flatMap(rowItems => {
      const [{ row }] = rowItems;
      const amounts = rowItems.flatMap(item => item.amounts);
      if (amounts.length === 0) {
        headings = countKeys(row.cells) >= 2 ? row.cells : headings;
        return rowItems;
      }
      const columns = amounts.map(({ span }) => findColumn(headings, span));
      if (countKeys(columns.filter(Boolean)) < 2) {
        headings = [];
        return rowItems;
      }
      return amounts.map((amount, index) => ({
        ...rowItems[0],
        label: columns[index] ? buildLabel(row, columns[index]) : '',
        amount,
        amounts: [amount],
      }));
    })
    .map((item, index) => ({ ...item, index }));
}

function buildLabel(row, heading) {
  const needsPrefix =
    /^(?:grand |year )?total|^\P{L}+$/iu.test(row.text) &&
    !/^total/i.test(heading.text);
  return needsPrefix ? `Total ${heading.text}` : heading.text;
}
