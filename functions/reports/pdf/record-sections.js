import { formatCents } from '../../domain/money.js';
import { hasMissingGlyphs } from './fonts.js';
import { createInstantFormatter } from './instants.js';
import {
  createHeading,
  createStack,
  createTable,
  createText,
} from './layout.js';

const REGISTER_COLUMNS = [
  { title: 'Ref', width: 22 },
  { title: 'Document' },
  { title: 'Gross', width: 62, alignment: 'right' },
  { title: 'Net', width: 62, alignment: 'right' },
  { title: 'Verified', width: 58, alignment: 'right' },
];

function describeCorrection({ label, from, to }) {
  if (from === null) return `† ${label} entered by the preparer: ${to}`;
  if (to === null)
    return `† ${label} removed by the preparer; first read as ${from}`;
  return `† ${label} corrected to ${to}; first read as ${from}`;
}

function formatOptionalCents(cents) {
  return cents === null ? '–' : formatCents(cents);
}

function createRegisterRow(entry, formatInstant) {
  const { firstPage, lastPage } = entry;
  const pages =
    firstPage === lastPage
      ? `page ${firstPage}`
      : `pages ${firstPage}–${lastPage}`;
  return [
    entry.reference,
    createStack([
      createText(entry.name),
      createText(`${entry.fileName}, ${pages}`, 'caption'),
      createText(`SHA-256 ${entry.sha256}`, 'digest'),
      ...entry.corrections.map(correction =>
        createText(describeCorrection(correction), 'footnote'),
      ),
    ]),
    formatOptionalCents(entry.grossCents),
    formatOptionalCents(entry.netCents),
    formatInstant(entry.verifiedAt).date,
  ];
}

export function createEvidenceRegister({ evidence, timeZone }, sectionNumber) {
  const formatInstant = createInstantFormatter(timeZone);
  return createTable({
    heading: createHeading(sectionNumber, 'Evidence register'),
    columns: REGISTER_COLUMNS,
    rows: evidence.map(entry => createRegisterRow(entry, formatInstant)),
  });
}

export function createExcludedDocuments({ excludedDocuments }, sectionNumber) {
  return createTable({
    heading: createHeading(sectionNumber, 'Documents left out'),
    columns: [
      { title: 'Document', width: 196 },
      { title: 'File' },
      { title: 'Reason', width: 100, alignment: 'right' },
    ],
    rows: excludedDocuments.map(({ name, fileName, reason }) => [
      name,
      fileName,
      reason,
    ]),
  });
}

export function createAuditTrail({ auditTrail, timeZone }, sectionNumber) {
  const instants = auditTrail
    .map(event => event.at)
    .map(createInstantFormatter(timeZone));
  const rows = auditTrail.map(({ text, actorName }, index) => {
    const { date, time } = instants[index];
    // A quoted note may hold line breaks; on one line it always fits a page.
    return [date, time, text.replace(/\s+/g, ' '), actorName];
  });
  return {
    style: 'footnote',
    ...createTable({
      heading: createHeading(sectionNumber, 'Audit trail'),
      columns: [
        { title: 'Date', width: 53 },
        { title: 'Time', width: 64 },
        { title: 'Action' },
        { title: 'By', width: 84, alignment: 'right' },
      ],
      rows: rows.length > 0 ? rows : [['No events were recorded.']],
      rowPadding: 3,
    }),
  };
}

export function createDisclaimer(model, sectionNumber) {
  return {
    marginTop: 17,
    ...createStack([
      { ...createHeading(sectionNumber, 'Disclaimer'), marginBottom: 4 },
      createText(model.disclaimer),
      hasMissingGlyphs(JSON.stringify(model)) &&
        createText(
          'A character that this report’s fonts cannot print is shown by its Unicode number in square brackets.',
          'secondary',
        ),
    ]),
  };
}
