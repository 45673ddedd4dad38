import { sumBy } from '../collections.js';
import {
  describeDocument,
  getDocumentPeriod,
  getLines,
} from '../documents/index.js';
import { createEvidence, createFinding } from '../findings.js';
import { formatDollars, roundToCents } from '../money.js';
import { annualiseAmount } from './annualise.js';
import { resolveInclusion } from './components.js';
import { mapRepeatedEntries } from './repeated-entries.js';
import {
  REPEATED_PROFIT_REASON,
  createRepeatedProfitFinding,
  findDistributedProfit,
} from './repeated-profit.js';

const REPEATED_REASON = 'Also entered on another document';

function buildEntry(document, line) {
  const calculation = annualiseAmount(line.amountCents, line.frequency);
  return {
    document,
    line,
    sourceKeys: [`other-${document.id}-${line.id}`],
    key: line.category === 'other' ? 'otherIncome' : line.category,
    calculation,
    annualCents: roundToCents(calculation.annual),
    periodEnd: getDocumentPeriod(document).periodEnd,
  };
}

function listEntries(document) {
  return getLines(document, 'otherIncome')
    .filter(line => line.frequency)
    .map(line => buildEntry(document, line));
}

function createRepeatedFinding(context, entry, countedEntries) {
  const { sourceKeys, key, annualCents } = entry;
  const countedCents = sumBy(countedEntries, counted => counted.annualCents);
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
        valueCents: shown.annualCents,
        location: shown.line,
      }),
    ),
  });
}

/** Returns `{ reason, finding }` when the money of `entry` is counted elsewhere, else null. */
function findExclusion(context, entry, { countedEntries, profits }) {
  if (countedEntries) {
    return {
      reason: REPEATED_REASON,
      finding: createRepeatedFinding(context, entry, countedEntries),
    };
  }

  const { document, line, sourceKeys, annualCents } = entry;
  const profit = findDistributedProfit(line, profits);
  if (!profit) return null;
  return {
    reason: REPEATED_PROFIT_REASON,
    finding: createRepeatedProfitFinding(
      {
        document,
        sourceKeys,
        label: line.label,
        cents: annualCents,
        location: line,
      },
      profit,
    ),
  };
}

function assessEntry(entry, exclusion) {
  const { document, line, sourceKeys, key, calculation, periodEnd } = entry;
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
        exclusionReason: exclusion?.reason ?? null,
      },
    ],
    findings: exclusion ? [exclusion.finding] : [],
  };
}

/**
 * One source per rent, pension or other income line that the user entered. A line
 * defaults to 0% when it repeats another document's, or one of the business `profits`.
 */
export function assessOtherIncome(context, documents, profits) {
  const entries = documents.flatMap(listEntries);
  const countedByRepeated = mapRepeatedEntries(entries);
  return entries.map(entry =>
    assessEntry(
      entry,
      findExclusion(context, entry, {
        countedEntries: countedByRepeated.get(entry),
        profits,
      }),
    ),
  );
}
