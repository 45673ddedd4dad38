import {
  CHECK_STATUS_LABELS,
  FLAG_STATE_LABELS,
  SEVERITY_LABELS,
  isOpen,
} from '../../domain/checks/index.js';
import { lowerFirst } from '../../domain/text.js';
import { createIcon } from './icons.js';
import { createInstantFormatter } from './instants.js';
import {
  createHeading,
  createStack,
  createTable,
  createText,
} from './layout.js';
import { formatNoteNumbers } from './note-references.js';

function createResultCell({ status, hasOpenFlag }) {
  const label =
    status === 'flagged'
      ? createText(`Flagged, ${hasOpenFlag ? 'open' : 'noted'}`, 'strong')
      : createText(CHECK_STATUS_LABELS[status]);
  return {
    columnGap: 4,
    columns: [{ ...createIcon(status, 10), marginTop: 1 }, label],
  };
}

function describeResult({ summary, references, noteNumbers }) {
  if (noteNumbers.length === 0) return summary;
  return `${summary} (${[references, formatNoteNumbers(noteNumbers)].filter(Boolean).join('; ')})`;
}

export function createChecks({ checks }, sectionNumber) {
  return createTable({
    heading: createHeading(sectionNumber, 'Checks'),
    columns: [
      { title: 'Check', width: 196 },
      { title: 'Finding' },
      { title: 'Result', width: 80 },
    ],
    rows: checks.map(check => [
      check.title,
      describeResult(check),
      createResultCell(check),
    ]),
    rowPadding: 3.5,
  });
}

function createNoteRow(note, formatInstant) {
  const documentName = note.reference
    ? `${note.reference}, ${lowerFirst(note.documentName)}`
    : note.documentName;
  return [
    `${note.noteNumber}`,
    createStack([
      createText(
        `${SEVERITY_LABELS[note.severity]}: ${lowerFirst(note.title)}`,
        'strong',
      ),
      createText(`${documentName}. ${note.message}`, 'secondary'),
      note.isObsolete &&
        createText(
          'This no longer applies to the current values.',
          'secondary',
        ),
    ]),
    note.note ?? '–',
    createStack([
      createText(
        FLAG_STATE_LABELS[note.state],
        isOpen(note) ? 'strong' : undefined,
      ),
      note.resolvedByName && createText(note.resolvedByName, 'caption'),
      note.resolvedAt &&
        createText(formatInstant(note.resolvedAt).date, 'caption'),
    ]),
  ];
}

export function createVerificationNotes({ notes, timeZone }, sectionNumber) {
  const formatInstant = createInstantFormatter(timeZone);
  return createTable({
    heading: createHeading(sectionNumber, 'Verification notes'),
    columns: [
      { title: 'Note', width: 22 },
      { title: 'Flag' },
      { title: 'Preparer’s note', width: 168 },
      { title: 'Decision', width: 66, alignment: 'right' },
    ],
    rows:
      notes.length > 0
        ? notes.map(note => createNoteRow(note, formatInstant))
        : [['No flags were raised on the verified documents.']],
  });
}
