import { readEntries } from '../layout/index.js';
import { findDates } from '../text/index.js';
import { classifyEntry, classifyFigure } from './entry-labels.js';
import { assignFigures, MAX_HOURS } from './figures.js';
import { getColumnKey, getSectionKey, isSummaryRole } from './labels.js';
import { readLineType } from './line-types.js';

const MIN_LABELLED_SUMMARY_WIDTH = 3;
const ANNUAL_SUFFIX =
  /^\W*(?:a year|per year|per annum|p\.? ?a\b|annually|year\W*$|yr\b)/i;

/**
 * One labelled amount of a payslip.
 * @typedef {object} Item
 * @property {string} label
 * @property {string|null} role From the label alone, until `resolveRoles` has run.
 * @property {string|null} category
 * @property {boolean} isTotal
 * @property {'preTax'|'postTax'|null} timing
 * @property {string|null} sectionRole From its section heading, column or "Type" cell.
 * @property {string|null} sectionCategory The earnings category that those imply.
 * @property {object} block The layout section. Items of one table share it.
 * @property {object} [amount] The figure for this pay.
 * @property {object} [ytd] The figure for the year to date.
 * @property {boolean} isYtdInferred True when only its position makes `ytd` a year to date.
 */

/** Reads every labelled amount of a page, in reading order. */
export function readItems(page) {
  const entries = readEntries(page, { getColumnKey, getSectionKey }).filter(
    entry => !isEarlierPay(entry),
  );
  const items = [];
  let rowScope = null;
  entries.forEach((entry, index) => {
    const isRowContinued = entries[index - 1]?.rowIndex === entry.rowIndex;
    const meaning = classifyEntry(entry, page);
    rowScope = meaning.scope ?? (isRowContinued ? rowScope : null);
    if (isSummaryRow(entry, meaning, page)) {
      items.push(...readSummaryRow(entry, meaning, page));
    } else if (isYtdOfPrevious(entry, meaning, items.at(-1))) {
      items.at(-1).ytd = entry.figures[0];
      rowScope = null;
    } else {
      const siblings = entries.filter(other => other.section === entry.section);
      const item = buildItem(
        entry,
        meaning,
        assignFigures(entry, siblings),
        rowScope,
      );
      items.push({ ...item, ...readLineType(entry, item.amount, siblings) });
    }
  });
  return items;
}

function isEarlierPay({ section, label }) {
  const text = label?.text ?? '';
  return section.key?.role === 'history'
    ? findDates(text).length > 0
    : /^(?:last|previous) (?:pay|period)$/i.test(text);
}

// A row whose figures are named by the headings over them: "Gross | Tax | Net".
function isSummaryRow(entry, meaning, page) {
  const isScopeOnly = !entry.label || (meaning.isEmpty && meaning.scope);
  if (
    meaning.role &&
    !isScopeOnly &&
    entry.figures.length < MIN_LABELLED_SUMMARY_WIDTH
  ) {
    return false;
  }
  const meanings = entry.figures
    .map(figure => classifyFigure(figure, page))
    .filter(({ role }) => role && role !== 'ignored');
  const hasRole = role => meanings.some(other => other.role === role);
  const kindCount = new Set(
    meanings.map(({ role, category }) => `${role} ${category}`),
  ).size;
  if (isScopeOnly) {
    return kindCount > (entry.figures.length > 2 ? 1 : 0);
  }
  if (meaning.role) {
    return hasRole('net') && kindCount >= MIN_LABELLED_SUMMARY_WIDTH;
  }
  const isAmountRow =
    meaning.isTotal ||
    getColumnKey(meaning.label) === 'amount' ||
    hasRole('gross');
  return hasRole('annualSalary') || (kindCount > 1 && isAmountRow);
}

function readSummaryRow(entry, rowMeaning, page) {
  return entry.figures.map(figure => {
    const meaning = classifyFigure(figure, page);
    const scope = rowMeaning.scope ?? meaning.scope;
    const item = buildItem(
      { ...entry, figures: [figure] },
      { ...meaning, scope },
      { amount: figure },
    );
    return { ...item, sectionRole: 'summary' };
  });
}

// "Gross $3,000.00 (YTD $30,000.00)"
function isYtdOfPrevious(entry, meaning, previous) {
  return (
    meaning.isEmpty &&
    meaning.scope === 'ytd' &&
    entry.figures.length === 1 &&
    entry.figures[0].isMoney &&
    previous?.amount &&
    !previous.ytd &&
    entry.rowIndex - previous.amount.rowIndex <= 1
  );
}

function buildItem(entry, meaning, figures, rowScope) {
  const { key, parentKey } = entry.section;
  const annualFigure = entry.figures.find(
    figure => figure.isMoney && ANNUAL_SUFFIX.test(figure.suffix?.text ?? ''),
  );
  const item = {
    ...meaning,
    ...figures,
    figures: entry.figures,
    timing: meaning.timing ?? key?.timing ?? null,
    sectionRole: key?.role ?? null,
    sectionCategory: key?.category ?? null,
    block: entry.section,
    isYtdInferred: meaning.scope !== 'ytd',
  };
  if (isHourCount(item)) {
    return { ...item, role: 'ignored' };
  }
  if (
    annualFigure === entry.figures.at(-1) &&
    !/super|package|remuneration/i.test(item.label)
  ) {
    return {
      ...item,
      role: 'annualSalary',
      amount: annualFigure,
      ytd: undefined,
    };
  }
  const scope = meaning.scope ?? rowScope ?? key?.scope ?? parentKey?.scope;
  const hasPeriodColumn =
    !meaning.scope && !rowScope && isUnderOwnPeriodColumn(item);
  if (scope === 'ytd' && !(item.amount && item.ytd) && !hasPeriodColumn) {
    return {
      ...item,
      amount: undefined,
      ytd: item.ytd ?? item.amount ?? getOnlyMoney(entry),
    };
  }
  if (meaning.scope === 'period' || (!item.ytd && isStandalone(item))) {
    const amount = item.amount ?? getOnlyMoney(entry);
    return { ...item, amount, ytd: item.ytd === amount ? undefined : item.ytd };
  }
  return item;
}

// A "This pay" heading counts against a year-to-date section only when it is printed inside it.
function isUnderOwnPeriodColumn({ amount, block }) {
  return amount?.column?.key === 'period' && amount.column.bottom > block.top;
}

// Totals are often set apart from the table above them, under whichever column happens to be there.
function isStandalone({ role }) {
  return (
    isSummaryRole(role) ||
    role === 'tax' ||
    role === 'super' ||
    role === 'payment'
  );
}

function isHourCount({ label, isProduct, amount }) {
  return (
    /^(?:hours|hours worked)\W*$/i.test(label) &&
    !isProduct &&
    amount?.value <= MAX_HOURS &&
    !amount.text.includes('$')
  );
}

function getOnlyMoney(entry) {
  const figures = entry.figures.filter(figure => figure.isMoney);
  return figures.length === 1 ? figures[0] : undefined;
}
