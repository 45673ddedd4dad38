import { sumBy } from '../../domain/collections.js';
import { selectItems } from '../forms/figures.js';
import { listYearMentions } from '../forms/financial-year.js';
import { listNameWords } from '../forms/name-choice.js';
import { listEmployerAbns, listEmployerNames } from './employer-identity.js';

const GROSS_KEYS = ['totalGross', 'gross'];
const TAX_KEYS = ['totalTax', 'tax'];

/**
 * What consecutive rows say about one employer in one year.
 * @typedef {{ pages: object[], items: Item[], names: object[], abns: object[], years: object[] }} Block
 */

/**
 * Splits the keyed `items` of `pages` by employer and year. A block is a row
 * of a table, a panel of a page, or whole pages.
 * @returns {Block[]}
 */
export function splitEmployerBlocks(pages, items) {
  const rows = pages.flatMap(page => describeRows(page, items));
  const startIndexes = listStartIndexes(rows);
  const blocks = startIndexes.map((startIndex, index) =>
    mergeBlocks(rows.slice(startIndex, startIndexes[index + 1])),
  );
  return blocks.length === 1
    ? [{ ...blocks[0], pages }]
    : removeCombinedTotals(mergeRepeats(inheritIdentities(blocks)));
}

// Returns one Block for each row of `page`.
function describeRows(page, items) {
  const names = listEmployerNames(page, items);
  const abns = listEmployerAbns(page);
  const years = page.yearMention ? [page.yearMention] : listYearMentions(page);
  return page.rows.map(row => {
    const isInRow = ({ span }) => startsInRow(span, row);

    return {
      pages: [page],
      items: items.filter(item => item.row === row),
      names: names.filter(isInRow),
      abns: abns.filter(isInRow),
      years: page.yearMention ? years : years.filter(isInRow),
    };
  });
}

function startsInRow({ words: [first] }, row) {
  return row.words.some(
    ({ top, left, right }) =>
      top === first.top && left <= first.left && first.left < right,
  );
}

function hasAmount({ items }, keys) {
  return selectItems(items, ...keys).length > 0;
}

function mergeBlocks(blocks) {
  return Object.fromEntries(
    ['pages', 'items', 'names', 'abns', 'years'].map(key => [
      key,
      [...new Set(blocks.flatMap(block => block[key]))],
    ]),
  );
}

// Reports whether both blocks give an ABN, a name or a year, and share none of that kind.
function areDifferent(first, second) {
  return [
    ({ abns }) => abns.filter(({ isValid }) => isValid).map(({ abn }) => abn),
    ({ names }) => names.map(({ text }) => listNameWords(text).join(' ')),
    ({ years }) => years.map(({ year }) => year),
  ].some(listKeys => {
    const [firstKeys, secondKeys] = [first, second].map(listKeys);
    return (
      firstKeys.length > 0 &&
      secondKeys.length > 0 &&
      !firstKeys.some(key => secondKeys.includes(key))
    );
  });
}

// A block ends once it has its gross, where another employer or year is named with a gross of its own.
function listStartIndexes(rows) {
  const startIndexes = [0];
  rows.forEach((row, index) => {
    const blockStartIndex = startIndexes.at(-1);
    if (!areDifferent(mergeBlocks(rows.slice(blockStartIndex, index)), row)) {
      return;
    }
    const startIndex = findStartIndex(rows, blockStartIndex, index);
    const hasGross = part => part.some(other => hasAmount(other, GROSS_KEYS));
    if (
      hasGross(rows.slice(blockStartIndex, startIndex)) &&
      hasGross(rows.slice(startIndex))
    ) {
      startIndexes.push(startIndex);
    }
  });
  return startIndexes;
}

// A form can name its payer under the amounts, so a repeat of its first row marks the next form.
function findStartIndex(rows, blockStartIndex, namingIndex) {
  const getWording = ({ items }) => items[0].row.text.replace(/\P{L}/gu, '');
  const repeatIndex = rows.findLastIndex(
    (row, index) =>
      index > blockStartIndex &&
      index <= namingIndex &&
      getWording(row) === getWording(rows[blockStartIndex]),
  );
  const isFormComplete = hasAmount(
    mergeBlocks(rows.slice(blockStartIndex, repeatIndex)),
    TAX_KEYS,
  );
  return repeatIndex !== -1 && isFormComplete ? repeatIndex : namingIndex;
}

// A year can head several employers, and an employer several years.
function inheritIdentities(blocks) {
  const completed = [];
  for (const block of blocks) {
    const previous = completed.at(-1) ?? block;
    const { names, abns } =
      block.names.length + block.abns.length > 0 ? block : previous;
    const { years } = block.years.length > 0 ? block : previous;
    completed.push({ ...block, names, abns, years });
  }
  return completed;
}

// An employer can have both a row in a summary and a panel of details.
function mergeRepeats(blocks) {
  const merged = [];
  for (const block of blocks) {
    const index = merged.findIndex(other => !areDifferent(other, block));
    if (index === -1) {
      merged.push(block);
    } else {
      merged[index] = mergeBlocks([merged[index], block]);
    }
  }
  return merged;
}

// A total over all employers falls in the first or last block, beside that employer's own amount.
function removeCombinedTotals(blocks) {
  return blocks.map(block => {
    const others = blocks.filter(other => other !== block);
    const totals = [GROSS_KEYS, TAX_KEYS].flatMap(keys => {
      const otherCents = sumBy(
        others,
        ({ items }) => selectItems(items, ...keys)[0]?.amount.cents ?? 0,
      );
      const own = selectItems(block.items, ...keys);
      return own.filter(total =>
        own.some(
          ({ amount }) =>
            otherCents > 0 && amount.cents + otherCents === total.amount.cents,
        ),
      );
    });
    return {
      ...block,
      items: block.items.filter(item => !totals.includes(item)),
    };
  });
}
