import {
  BUSINESS_LABELS,
  PROSE_BUSINESS_LABELS,
  WHOLE_BUSINESS_LABELS,
} from './business-vocabulary.js';
import { areCentsClose, isFullMatch, keyItems } from './figures.js';

const MAX_SCHEDULE_LINE_COUNT = 60;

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
  const labelled = keyItems(items, BUSINESS_LABELS).map(item => {
    const proseMatch = item.sentence
      ? PROSE_BUSINESS_LABELS.matchWithin(item.label)
      : null;
    return {
      ...item,
      key: findBusinessKey(item.label) ?? proseMatch?.key ?? null,
      isWholeLabel:
        item.isWholeLabel ||
        isFullMatch(item, proseMatch) ||
        Boolean(WHOLE_BUSINESS_LABELS.matchWhole(item.label)),
    };
  });
  const figures = labelled.filter(item => item.amount?.cents);
  const labelledNets = figures.filter(item => NET_KEYS.includes(item.key));
  const nets =
    labelledNets.length > 0
      ? labelledNets
      : figures.filter(
          (item, index) =>
            !item.key && figures[index - 1]?.key === 'totalExpenses',
        );
  const inferredKeys = new Map();
  for (const net of nets) {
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

// The result before tax is the line that, less the income tax under it, gives the next.
function listPreTaxResults(figures) {
  return figures.filter((item, index) => {
    const [tax, net] = figures.slice(index + 1, index + 3);
    return (
      tax?.key === 'incomeTax' &&
      areCentsClose(
        item.amount.cents - Math.abs(tax.amount.cents),
        net?.amount.cents,
      )
    );
  });
}

/** Returns the key of the business figure that `label` names, if any. */
export function findBusinessKey(label) {
  const match =
    BUSINESS_LABELS.matchWhole(label) ??
    WHOLE_BUSINESS_LABELS.matchWhole(label) ??
    BUSINESS_LABELS.matchWithin(label);
  return match?.key;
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
