import { groupBy, sortBy, sumBy } from '../collections.js';
import {
  describeDocument,
  getDocumentPeriod,
  getLines,
} from '../documents/index.js';
import { createEvidence, createFinding } from '../findings.js';
import { formatDollars, roundToCents } from '../money.js';
import { listWords } from '../names.js';
import { annualiseAmount } from './annualise.js';
import { resolveInclusion } from './components.js';

const REPEATED_REASON = 'Also entered on another document';
const YEAR_PATTERN = /\b(FY ?\d{2,4}|20\d\d)([-–/]\d{2,4})?\b/gi;

/** Years are ignored, so that "Rent 2025" and "Rent 2026" are one income. */
function getIncomeKey({ key, line }) {
  return `${key}/${listWords(line.label.replace(YEAR_PATTERN, '')).join(' ')}`;
}

function listEntries(document) {
  return getLines(document, 'otherIncome')
    .filter(line => line.frequency)
    .map(line => ({
      document,
      line,
      sourceKeys: [`other-${document.id}-${line.id}`],
      key: line.category === 'other' ? 'otherIncome' : line.category,
      calculation: annualiseAmount(line.amountCents, line.frequency),
      periodEnd: getDocumentPeriod(document).periodEnd,
    }));
}

function getAnnualCents(entry) {
  return roundToCents(entry.calculation.annual);
}

/** The entries of the latest document. When equal or missing dates leave several candidates, the lowest total wins. */
function selectCountedEntries(entries) {
  const latest = sortBy(entries, entry => entry.periodEnd ?? '').at(-1);
  const candidates = entries.filter(
    ({ periodEnd }) => periodEnd === null || periodEnd === latest.periodEnd,
  );
  const [countedEntries] = sortBy(
    groupBy(candidates, entry => entry.document.id),
    documentEntries => sumBy(documentEntries, getAnnualCents),
  );
  return countedEntries;
}

function createRepeatedFinding(context, entry, countedEntries) {
  const { sourceKeys, key } = entry;
  const annualCents = getAnnualCents(entry);
  const countedCents = sumBy(countedEntries, getAnnualCents);
  const { includePct } = resolveInclusion(context, {
    sourceKeys,
    key,
    exclusionReason: REPEATED_REASON,
  });
  const effect =
    includePct > 0
      ? `This entry is set to ${includePct}%: change it to 0% unless it is separate income`
      : 'This entry is listed at 0%: include it if it is separate income';
  return createFinding({
    code: 'otherIncomeRepeated',
    severity: 'warning',
    title: 'Same income on two documents',
    message: `“${entry.line.label}” is ${formatDollars(annualCents)} a year on this document and ${formatDollars(countedCents)} on another. They usually show the same income at different times. ${effect}.`,
    document: entry.document,
    subjects: sourceKeys,
    values: [annualCents, countedCents],
    evidence: [entry, ...countedEntries].map(shown =>
      createEvidence(shown.document, {
        label: `${shown.line.label}, a year`,
        valueCents: getAnnualCents(shown),
        location: shown.line,
      }),
    ),
  });
}

function assessEntry(context, entry, countedEntries) {
  const { document, line, sourceKeys, key, calculation, periodEnd } = entry;
  const isRepeated = !countedEntries.includes(entry);
  return {
    source: {
      type: 'other',
      sourceKeys,
      name: line.label,
      summary: `${describeDocument(document).name} · entered by the preparer`,
    },
    drafts: [
      {
        key,
        calculation,
        periodEnd,
        documentIds: [document.id],
        exclusionReason: isRepeated ? REPEATED_REASON : null,
      },
    ],
    findings: isRepeated
      ? [createRepeatedFinding(context, entry, countedEntries)]
      : [],
  };
}

/**
 * One source per rent, pension or other income line that the user entered. Lines with
 * one category and label on several documents are one income, which counts once.
 */
export function assessOtherIncome(context, documents) {
  return groupBy(documents.flatMap(listEntries), getIncomeKey).flatMap(
    entries => {
      const countedEntries = selectCountedEntries(entries);
      return entries.map(entry => assessEntry(context, entry, countedEntries));
    },
  );
}
