// `toLocaleString` would build a formatter on each call.
const integerFormatter = new Intl.NumberFormat('en-AU');

/** "2,000". */
export function formatInteger(value) {
  return integerFormatter.format(value);
}
