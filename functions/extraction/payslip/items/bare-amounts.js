import { joinSpans } from '../../layout/index.js';
import { classifyLabel } from '../labels.js';

const MONEY_ROLES = ['earning', 'gross', 'tax', 'net'];
const MIN_BARE_AMOUNT_COUNT = 3;

/**
 * Treats plain numbers as money in a table that prints its pay that way: "3450" and "370.8" in a
 * spreadsheet, or dollars and cents in separate columns of a wage book. Elsewhere a plain number is
 * a code, a count or a misreading.
 */
export function markBareAmounts(entries) {
  const bareEntries = entries.filter(
    ({ label, figures }) =>
      figures.every(figure => !figure.isMoney && !figure.isPrecise) &&
      MONEY_ROLES.includes(classifyLabel(label?.text ?? '').role),
  );
  return entries.map(entry => {
    const siblings = bareEntries.filter(
      other => other.section === entry.section,
    );
    if (
      siblings.length < MIN_BARE_AMOUNT_COUNT ||
      !siblings.some(
        ({ label }) => classifyLabel(label.text).role !== 'earning',
      )
    ) {
      return entry;
    }
    const hasCentsColumn = siblings.every(sibling =>
      findCents(sibling.figures),
    );
    return {
      ...entry,
      figures: hasCentsColumn
        ? joinCents(entry.figures)
        : entry.figures.map(convertToMoney),
    };
  });
}

function convertToMoney(figure) {
  return figure.isPrecise
    ? figure
    : { ...figure, cents: Math.round(figure.value * 100), isMoney: true };
}

// "00" and "05" do not parse as numbers, so they arrive as the text after the dollars.
function findCents(figures) {
  return [figures.at(-1).suffix, figures.slice(1).at(-1)].find(span =>
    /^\d\d$/.test(span?.text),
  );
}

function joinCents(figures) {
  const cents = findCents(figures);
  if (!cents) {
    return figures;
  }
  const others = figures.filter(figure => figure !== cents);
  const dollars = others.pop();
  const value = Number(`${dollars.value}.${cents.text}`);
  return [
    ...others,
    convertToMoney({ ...dollars, ...joinSpans([dollars, cents]), value }),
  ];
}
