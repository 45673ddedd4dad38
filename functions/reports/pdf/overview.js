import { formatAbn } from '../../domain/abn.js';
import { groupBy, listUnique } from '../../domain/collections.js';
import {
  formatDate,
  formatDateRange,
  formatFinancialYear,
} from '../../domain/dates.js';
import { formatDollars } from '../../domain/money.js';
import { formatReferences } from '../../domain/reports/index.js';
import { formatCount, formatList, lowerFirst } from '../../domain/text.js';
import { createIcon } from './icons.js';
import {
  PANEL_CONTENT_WIDTH,
  createPanel,
  createStack,
  createText,
} from './layout.js';
import { formatNoteNumbers } from './note-references.js';
import { COLORS } from './theme.js';

const MAX_DETAILED_RISKS = 4;
const PARTY_WIDTH = 163;
const FACT_WIDTHS = { label: 62, value: 210 };
const RISK_ICON_WIDTH = 21;

function createParty(label, name, detail) {
  return {
    width: PARTY_WIDTH,
    ...createStack([
      createText(label, 'caption'),
      createText(name, 'name'),
      detail && createText(detail),
    ]),
  };
}

function createSourceParty([source, ...otherSources]) {
  if (!source)
    return createParty('Income source', 'None in the verified evidence');
  const labels = {
    employment: 'Employer',
    business: 'Business',
    other: 'Income source',
  };
  const details = [
    source.abn && `ABN ${formatAbn(source.abn)}`,
    otherSources.length > 0 && formatCount(otherSources.length, 'more source'),
  ];
  return createParty(
    labels[source.type],
    source.name,
    details.filter(Boolean).join(' · '),
  );
}

function createParties({ applicant, assessment, preparer }) {
  return {
    margin: [0, 10, 0, 5],
    columnGap: 11,
    columns: [
      createParty(
        'Applicant',
        applicant.name,
        `${applicant.typeLabel} · consent ${formatDate(applicant.consentDate)}`,
      ),
      createSourceParty(assessment.sources),
      createParty('Prepared by', preparer.name, preparer.teamName),
    ],
  };
}

function listFacts({
  assessment,
  evidenceSummary,
  excludedDocuments,
  checkCounts,
  policy,
}) {
  const periodDates = assessment.sources
    .flatMap(source =>
      source.periods.flatMap(period => [period.periodStart, period.periodEnd]),
    )
    .sort();
  const years = listUnique(
    assessment.sources.flatMap(source =>
      source.years.filter(year => year.isUsed).map(year => year.financialYear),
    ),
  ).sort();
  return [
    ['Evidence', evidenceSummary],
    excludedDocuments.length > 0 && [
      'Left out',
      formatCount(excludedDocuments.length, 'unverified document'),
    ],
    periodDates.length > 0 && [
      'Pay periods',
      formatDateRange(periodDates[0], periodDates.at(-1)),
    ],
    years.length > 0 && [
      'Tax years',
      formatList(years.map(formatFinancialYear)),
    ],
    [
      'Checks',
      `${checkCounts.passed} passed, ${checkCounts.flagged} flagged, ${checkCounts.notRun} not run`,
    ],
    ['Policy', policy.name],
  ].filter(Boolean);
}

function createTotalPanel(model) {
  const total = {
    width: PANEL_CONTENT_WIDTH - FACT_WIDTHS.label - FACT_WIDTHS.value,
    marginTop: 7,
    stack: [
      createText('Annual assessed income, before tax', 'secondary'),
      createText(formatDollars(model.annualIncomeCents), 'amount'),
    ],
  };
  const facts = listFacts(model).map(([label, value]) => ({
    margin: [0, 1.5],
    columns: [
      { ...createText(label, 'secondary'), width: FACT_WIDTHS.label },
      {
        ...createText(value, 'strong'),
        width: FACT_WIDTHS.value,
        alignment: 'right',
      },
    ],
  }));
  return createPanel(
    { columns: [total, createStack(facts)] },
    { fillColor: COLORS.panel, lineColor: COLORS.panel },
  );
}

function describeRisks([risk, ...otherRisks], evidence) {
  const reference = risk.reference ? ` (${risk.reference})` : '';
  const body = `${risk.documentName}${reference}. ${risk.message}`;
  if (otherRisks.length === 0)
    return { title: `Open risk: ${lowerFirst(risk.title)}`, body };

  const otherDocuments = [
    formatReferences(
      evidence,
      otherRisks.map(other => other.documentId),
    ),
    otherRisks.some(other => !other.reference) && 'unverified evidence',
  ].filter(Boolean);
  const otherNotes = formatNoteNumbers(
    otherRisks.map(other => other.noteNumber),
  );
  return {
    title: `${otherRisks.length + 1} open risks: ${lowerFirst(risk.title)}`,
    body: `${body} Also raised on ${formatList(otherDocuments)}: see ${otherNotes}.`,
  };
}

/** Many risks are grouped by code, so that each kind still appears on page 1. */
function createRiskPanel({ openRisks, evidence }) {
  const groups = groupBy(openRisks, risk =>
    openRisks.length > MAX_DETAILED_RISKS ? risk.code : risk.id,
  );
  const paragraphs = groups
    .map(risks => describeRisks(risks, evidence))
    .map(({ title, body }, index) => ({
      marginTop: index === 0 ? 0 : 6,
      columns: [
        { width: RISK_ICON_WIDTH, stack: [createIcon('risk', 14)] },
        {
          width: PANEL_CONTENT_WIDTH - RISK_ICON_WIDTH,
          stack: [createText(title, 'strong'), createText(body)],
        },
      ],
    }));
  return createPanel(createStack(paragraphs), { lineColor: COLORS.text });
}

/** The top of page 1: who, how much, and what is still in doubt. */
export function createOverview(model) {
  return createStack([
    createText('Income assessment report', 'title'),
    createParties(model),
    createTotalPanel(model),
    model.openRisks.length > 0 && createRiskPanel(model),
  ]);
}
