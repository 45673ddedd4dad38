import { groupBy } from './collections.js';

/** "1 payslip", "4 payslips". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c". */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Lower-cases a label for use inside a sentence. A leading acronym such as "ABN" is kept. */
export function lowerFirst(label) {
  return /^[A-Z]{2}/.test(label)
    ? label
    : label.charAt(0).toLowerCase() + label.slice(1);
}

/** Distinct ascending integers as "1–4, 6", or as "E1–E4, E6" with a `prefix`. */
export function formatRanges(numbers, prefix = '') {
  // A number minus its index is constant within a consecutive run.
  return groupBy(numbers, number => number - numbers.indexOf(number))
    .map(run => run.map(number => `${prefix}${number}`))
    .map(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', ')))
    .join(', ');
}
