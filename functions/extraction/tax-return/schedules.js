import {
  INCOME_KEYS,
  keyBusinessItems,
  NET_KEYS,
} from '../forms/business-items.js';
import { selectItems } from '../forms/figures.js';
import { explainsTotalIncome } from './total-income.js';

const BUSINESS_LABEL =
  /business|sole trader|self.employ|turnover|\bPSI\b|personal services|net profit(?! on)|(?:interest|depreciation) ?expense/i;
const SALARY_KEYS = ['salary', 'totalSalary', 'grossPayment'];
const END_KEYS = ['totalExpenses', ...NET_KEYS];

/**
 * Divides the keyed `items` of a return between the business and the person. A
 * person has income, interest and depreciation that are not the business's, and
 * wages that the business paid are an expense, not salary.
 */
export function partitionItems(items, { isEntity }) {
  const personalTotals = isEntity ? [] : listPersonalTotals(items);
  const scheduleItems = new Set(
    listSchedules(items.filter(item => !personalTotals.includes(item)))
      .filter(schedule => !isPersonalSchedule(schedule, items))
      .flat(),
  );
  const isBusinessItem = item =>
    item.sectionKey === 'investment'
      ? /business/i.test(item.label)
      : isEntity ||
        isInBusinessSchedule(item) ||
        scheduleItems.has(item) ||
        BUSINESS_LABEL.test(item.sentence ?? item.label);
  return {
    businessItems: items.filter(
      item => isBusinessItem(item) && !personalTotals.includes(item),
    ),
    personalItems: items.filter(
      item => !scheduleItems.has(item) && item.sectionKey !== 'spouse',
    ),
  };
}

/** Reports whether a heading or its item code puts `item` in a business schedule. */
export function isInBusinessSchedule({ sectionKey, code }) {
  return sectionKey === 'business' || /^P\d/.test(code ?? '');
}

// A total that adds a business result to salary is the person's, whichever heading it is under.
function listPersonalTotals(items) {
  const nets = selectItems(keyBusinessItems(items), ...NET_KEYS);
  const lines = items.filter(item => item.amount && item.key !== 'totalIncome');
  return selectItems(items, 'totalIncome').filter(total => {
    const salary = lines.findLast(
      ({ key, index }) => index < total.index && SALARY_KEYS.includes(key),
    );
    return (
      salary &&
      nets.some(net =>
        explainsTotalIncome(net.amount.cents + salary.amount.cents, [
          ...lines,
          total,
        ]),
      )
    );
  });
}

// A schedule runs from an income, or a heading of expenses, to the total expenses or the result.
function listSchedules(items) {
  const schedules = [];
  let startIndex = null;
  keyBusinessItems(items).forEach(
    ({ key, amount, isHeading, sectionKey }, index) => {
      if (isHeading && sectionKey !== 'business') {
        startIndex = null;
      } else if (amount && INCOME_KEYS.includes(key)) {
        startIndex = index;
      } else if (!amount && key === 'totalExpenses') {
        startIndex ??= index;
      } else if (amount && startIndex !== null && END_KEYS.includes(key)) {
        schedules.push(items.slice(startIndex, index + 1));
        startIndex = key === 'totalExpenses' ? startIndex : null;
      }
    },
  );
  return schedules;
}

// Salary or rent less deductions has the same arithmetic as a business.
function isPersonalSchedule(schedule, items) {
  if (
    schedule.some(
      item => isInBusinessSchedule(item) || BUSINESS_LABEL.test(item.label),
    )
  ) {
    return false;
  }
  const [first] = schedule;
  const totalsSalary =
    first.key === 'totalIncome' &&
    items.some(
      ({ key, index }) => index < first.index && SALARY_KEYS.includes(key),
    ) &&
    !schedule.some(({ label }) => /profit/i.test(label));
  return (
    totalsSalary ||
    SALARY_KEYS.includes(first.key) ||
    /\brent/i.test(first.label)
  );
}
