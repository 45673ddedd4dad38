import { groupBy, sortBy } from '../../../domain/collections.js';
import { getHorizontalOverlap, readEntries } from '../../layout/index.js';
import { findDates } from '../../text/index.js';
import { markBareAmounts } from './bare-amounts.js';
import { classifyEntry } from './entry-labels.js';
import { getUnitRole, MAX_HOURS } from './figure-roles.js';
import { assignFigures } from './figures.js';
import { getColumnKey, getSectionKey } from '../labels.js';
import { mergeLeadingColumns } from './leading-columns.js';
import { readLineType } from './line-types.js';
import { isProduct } from './products.js';
import { findParagraphs, readParagraphAmounts } from './prose.js';
import { findColumnFactors, getQuantityRowKey } from './quantity-rows.js';
import { readSummaryRow } from './summary-rows.js';

const EARLIER_PAY =
  /^(?:(?:last|previous|prev|prior|earlier|opening)\.? (?:pays?|(?:pay )?periods?|week|fortnight|month|(?:financial )?year(?: to date)?|ytd|totals?)|(?:ytd )?(?:brought forward|b\/f(?:wd)?))\W*$/i;
const ANNUAL_SUFFIX =
  /^\W*(?:a year|per year|per annum|p\.? ?a\b|annually|year\W*$|yr\b)/i;

/**
 * One labelled amount of a payslip. It also has every property that `classifyLabel` returns.
 * @typedef {object} Item
 * @property {string|null} role From the label alone, until `resolveRoles` has run.
 * @property {string|null} sectionRole From its section heading, column or "Type" cell.
 * @property {string|null} sectionCategory The earnings category that those imply.
 * @property {object} block The layout section. Items of one table share it.
 * @property {object[]} figures All of its figures.
 * @property {object} [amount] The figure for this pay.
 * @property {object} [ytd] The figure for the year to date.
 */

/** Reads every labelled amount of a page, from tables and from sentences, in reading order. */
export function readItems(page) {
  const paragraphs = findParagraphs(page);
  const isProse = ({ figures: [figure] }) =>
    paragraphs
      .flat()
      .some(
        cell =>
          cell.rowIndex === figure.rowIndex &&
          getHorizontalOverlap(cell, figure) > 0,
      );
  const tableEntries = readEntries(page, {
    getColumnKey,
    getSectionKey,
  }).filter(entry => !isProse(entry) && !isEarlierPay(entry));
  const entries = markBareAmounts(mergeLeadingColumns(tableEntries));
  const proseSection = { key: null, parentKey: null, isProse: true };
  const proseItems = paragraphs
    .flatMap(readParagraphAmounts)
    .map(amount => buildSingleItem(amount, proseSection));
  return sortBy(
    [...readTableItems(entries, page), ...proseItems],
    item => item.figures[0].rowIndex,
  );
}

function isEarlierPay({ section, label }) {
  const text = label?.text ?? '';
  return section.key?.role === 'history'
    ? findDates(text).length > 0
    : EARLIER_PAY.test(text);
}

function readTableItems(entries, page) {
  const tables = groupBy(entries, entry => entry.section).map(table => ({
    table,
    rows: assignFigures(table),
  }));
  const items = [];
  // "Year to date: Gross 900.00 Tax 90.00": a scope word covers the rest of its row.
  let rowScope = null;
  entries.forEach((entry, index) => {
    const { table, rows } = tables.find(other => other.table.includes(entry));
    const row = rows[table.indexOf(entry)];
    const meaning = classifyEntry(entry, page);
    const summary = readSummaryRow(entry, meaning, page);
    rowScope =
      meaning.scope ??
      (entries[index - 1]?.rowIndex === entry.rowIndex ? rowScope : null);
    if (getQuantityRowKey(entry)) {
      return;
    }
    if (summary) {
      items.push(...summary.map(amount => buildSummaryItem(amount, table)));
    } else if (isYtdOfPrevious(entry, meaning, items.at(-1))) {
      items.at(-1).ytd = entry.figures[0];
      rowScope = null;
    } else if (isWorkingOfPrevious(row, items.at(-1))) {
      Object.assign(items.at(-1), {
        hours: row.hours,
        rate: row.rate,
        isProduct: true,
      });
    } else {
      const item = applyScope(buildItem(entry, meaning, row), rowScope);
      items.push({ ...item, ...readLineType(entry, item.amount, table) });
    }
  });
  return items;
}

function buildSummaryItem({ figure, meaning }, table) {
  return {
    ...buildSingleItem({ figure, meaning }, table[0].section),
    ...(meaning.role === 'earning' && findColumnFactors(figure, table)),
    // The section's timing may come from the heading of a neighbouring figure.
    timing: meaning.timing,
    sectionRole: 'summary',
  };
}

// "Gross $3,000.00 (YTD $30,000.00)"
function isYtdOfPrevious({ figures, rowIndex }, meaning, previous) {
  const isBareYtd =
    meaning.isEmpty &&
    meaning.scope === 'ytd' &&
    figures.length === 1 &&
    figures[0].isMoney;
  return (
    isBareYtd && !previous?.ytd && rowIndex - previous?.amount?.rowIndex <= 1
  );
}

// "38 × $28.26" on a line of its own, under the amount that it comes to.
function isWorkingOfPrevious({ hours, rate, amount }, previous) {
  return (
    hours &&
    rate &&
    !amount &&
    previous?.amount &&
    isProduct({ hours, rate, amount: previous.amount })
  );
}

function buildSingleItem({ figure, meaning }, section) {
  return applyScope(
    buildItem({ figures: [figure], section }, meaning, { amount: figure }),
    meaning.scope,
  );
}

function buildItem({ figures, section }, meaning, assignedFigures) {
  const item = {
    ...meaning,
    ...assignedFigures,
    figures,
    timing: meaning.timing ?? section.key?.timing ?? null,
    sectionRole: section.key?.role ?? null,
    sectionCategory: section.key?.category ?? null,
    block: section,
  };
  if (ANNUAL_SUFFIX.test(figures.at(-1).suffix?.text ?? '')) {
    const isPackage = /super|package|remuneration/i.test(item.label);
    return { ...item, role: isPackage ? 'ignored' : 'annualSalary' };
  }
  return isHourCount(item) ? { ...item, role: 'ignored' } : item;
}

function isHourCount({ label, rate, amount }) {
  return (
    /^hours(?: worked)?\W*$/i.test(label) &&
    !rate &&
    amount?.value <= MAX_HOURS &&
    !amount.text.includes('$')
  );
}

// Words such as "YTD" in the label or the section heading take precedence over the column that a figure is under.
function applyScope(item, wordedScope) {
  const { amount, ytd, block, figures, role } = item;
  const moneyFigures = figures.filter(
    figure => figure.isMoney && getUnitRole(figure) !== 'hours',
  );
  const onlyMoney = moneyFigures.length === 1 ? moneyFigures[0] : undefined;
  const hasOwnPeriodColumn =
    amount?.column?.key === 'period' && amount.column.bottom > block.top;
  const scope =
    wordedScope ??
    (hasOwnPeriodColumn ? null : (block.key?.scope ?? block.parentKey?.scope));
  if (amount && ytd) {
    return item;
  }
  if (scope === 'ytd') {
    return { ...item, amount: undefined, ytd: ytd ?? amount ?? onlyMoney };
  }
  // Totals are often set apart from the table above them, under whichever column happens to be there.
  const isSetApart = !ytd && ![null, 'earning', 'ignored'].includes(role);
  const isUnderPeriodTitle =
    block.key?.scope === 'period' && ytd?.column?.bottom < block.top;
  return item.scope === 'period' || isUnderPeriodTitle || isSetApart
    ? { ...item, amount: amount ?? onlyMoney, ytd: undefined }
    : item;
}
