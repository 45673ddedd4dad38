import {
  BUSINESS_LABELS,
  PROSE_BUSINESS_LABELS,
} from './business-vocabulary.js';
import { areCentsClose, isFullMatch, keyItems } from './figures.js';

const MAX_SCHEDULE_LINE_COUNT = 60;
const PRE_TAX_RESULT =
  /\b(?:profit|loss|surplus|earnings|result)\b(?! on (?:sale|disposal)).* before (?:income |company )?tax(?:ation)?(?: expense)?$/i;
const RESULT_WORD = /\b(?:profit|loss|surplus|deficit|result|net|left|made)\b/i;
const PRODUCTION_TYPE = /^(?:non\W*)?primary production/i;

// Each list is in order of preference.
export const INCOME_KEYS = [
  'businessIncome',
  'totalIncome',
  'totalSales',
  'sales',
];
export const NET_KEYS = [
  'businessNet',
  'preTaxNet',
  'net',
  'netPart',
  'interimNet',
];

/**
 * Adds to each item the `key` of its label. An income or a result under an
 * unknown label is recognised by the arithmetic that links it to the other.
 */
export function keyBusinessItems(items) {
  const labelled = keyItems(items, BUSINESS_LABELS)
    .map(keyProseItem)
    .map(keyResultPart)
    .map(keyWordyResult);
  const figures = labelled.filter(item => item.amount?.cents);
  const inferredKeys = new Map();
  for (const net of listPossibleResults(figures)) {
    const income = figures
      .slice(0, figures.indexOf(net))
      .slice(-MAX_SCHEDULE_LINE_COUNT)
      .find(
        item =>
          Math.abs(subtractLines(item, net, figures)) ===
          Math.abs(net.amount.cents),
      );
    if (income) {
      inferredKeys.set(income, 'totalSales').set(net, 'net');
    }
  }
  for (const item of listPreTaxResults(figures)) {
    inferredKeys.set(item, 'preTaxNet');
  }
  return labelled.map(item => ({
    ...item,
    key: item.key ?? inferredKeys.get(item) ?? null,
  }));
}

function keyProseItem(item) {
  const match = item.sentence && PROSE_BUSINESS_LABELS.matchWithin(item.label);
  return match
    ? {
        ...item,
        key: item.key ?? match.key,
        isWholeLabel: item.isWholeLabel || isFullMatch(item, match),
      }
    : item;
}

// "Profit from ordinary activities before income tax" has other words inside its phrase.
function keyWordyResult(item) {
  return PRE_TAX_RESULT.test(item.label) && !item.isWholeLabel
    ? { ...item, key: 'preTaxNet' }
    : item;
}

// The ATO's forms divide the result into primary and non-primary production, under one label.
function keyResultPart(item, index, items) {
  const isPart = ({ label }) => PRODUCTION_TYPE.test(label);
  const heading =
    isPart(item) && items.slice(0, index).findLast(other => !isPart(other));
  return heading?.key === 'businessNet' && !heading.amount
    ? { ...item, key: 'netPart', isWholeLabel: true }
    : item;
}

// A result under an unknown label repeats a labelled one. With none labelled, it
// follows the total expenses, or follows depreciation and has a word such as "profit".
function listPossibleResults(figures) {
  const nets = figures.filter(item => NET_KEYS.includes(item.key));
  const depreciation = figures.find(item => item.key === 'depreciation');
  const isPossibleResult = (item, index) =>
    nets.length > 0
      ? nets.some(net => net.amount.cents === item.amount.cents)
      : figures[index - 1]?.key === 'totalExpenses' ||
        (item.index > depreciation?.index && RESULT_WORD.test(item.label));
  return [
    ...nets,
    ...figures.filter(
      (item, index) => !item.key && isPossibleResult(item, index),
    ),
  ];
}

// The result before tax is the line that, less the income tax or drawings under it, gives the next.
// After a labelled result, such lines are a statement of retained profits.
function listPreTaxResults(figures) {
  const finalNet = figures.find(
    ({ key }) => NET_KEYS.includes(key) && key !== 'interimNet',
  );
  return figures.filter((item, index) => {
    const [appropriation, net] = figures.slice(index + 1, index + 3);
    return (
      appropriation?.key === 'appropriation' &&
      !(finalNet?.index < item.index) &&
      areCentsClose(
        item.amount.cents - Math.abs(appropriation.amount.cents),
        net?.amount.cents,
      )
    );
  });
}

/**
 * Returns the cents of `first` less every line between it and `last`, or null
 * when there is no such line. A subtotal or a running result is not a line.
 */
export function subtractLines(first, last, items) {
  const between = items.filter(
    item =>
      item.amount?.cents && item.index > first.index && item.index < last.index,
  );
  let resultCents = first.amount.cents;
  let subtotalCents = 0;
  for (const item of between) {
    const cents = Math.abs(item.amount.cents);
    const isSubtotal = [subtotalCents, Math.abs(resultCents)].some(sum =>
      areCentsClose(sum, cents),
    );
    subtotalCents = isSubtotal ? 0 : subtotalCents + cents;
    resultCents -= isSubtotal ? 0 : cents;
  }
  return resultCents === first.amount.cents ? null : resultCents;
}
