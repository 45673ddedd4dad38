import { describeDocument } from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { getGrossCents } from '../income/payslip.js';
import { formatCents } from '../money.js';
import { lowerFirst } from '../text.js';
import { PASSED, skipSubject, summariseCheck } from './check-result.js';

const MAX_SIGNALS_SHOWN = 3;
const SIGNAL_LABELS = {
  coveredText: 'Covered figure',
  laterRevision: 'Changed page',
};

function describeChange({ hiddenText, visibleText }) {
  return hiddenText && visibleText
    ? `“${visibleText}” in place of “${hiddenText}”`
    : null;
}

function describeSignal(signal) {
  const change = describeChange(signal);
  const observation =
    signal.type === 'coveredText'
      ? 'A figure is drawn over a covered one'
      : 'Page content changed after the PDF was first saved';
  return change ? `${observation}: it shows ${change}.` : `${observation}.`;
}

function inspectEditSignals(document) {
  const signals = document.editSignals ?? [];
  const edits = signals.filter(signal => signal.type in SIGNAL_LABELS);
  if (edits.length > 0) {
    return createFinding({
      code: 'fileEdited',
      severity: 'risk',
      title: 'File was changed after it was made',
      message: `${describeSignal(edits.find(describeChange) ?? edits[0])} The issuer may have corrected it. Ask for a copy direct from the issuer.`,
      document,
      values: edits
        .slice(0, MAX_SIGNALS_SHOWN)
        .map(signal => [signal.type, describeChange(signal)]),
      evidence: edits.slice(0, MAX_SIGNALS_SHOWN).map(signal =>
        createEvidence(document, {
          label: SIGNAL_LABELS[signal.type],
          detail: describeChange(signal),
          location: signal,
        }),
      ),
    });
  }
  if (signals.length > 0) {
    return createFinding({
      code: 'fileEdited',
      severity: 'info',
      title: 'Saved with a PDF editor',
      message:
        'The file’s properties name an editing program, but no changed content was found. Merging, signing or compressing a file leaves the same trace.',
      document,
    });
  }
  const hasTextLayer = document.pages?.some(page => page.textSource === 'text');
  return hasTextLayer
    ? PASSED
    : skipSubject('A scan or photo has no edit history');
}

/** A careful edit keeps the arithmetic right, but the PDF's structure still records it. */
export function checkFileEdits({ documents }) {
  return summariseCheck({
    code: 'fileEdited',
    title: 'PDFs show no later edits',
    subjectNoun: 'document',
    noSubjectReason: 'No document to check',
    outcomes: documents.map(inspectEditSignals),
  });
}

function createCopyFinding(copy, original) {
  return createFinding({
    code: 'duplicateDocument',
    severity: 'warning',
    title: 'Same file supplied twice',
    message: `${copy.fileName} is identical to ${original.fileName}, the ${lowerFirst(describeDocument(original).name)}. It was probably uploaded twice, and it counts once.`,
    document: copy,
    // Either copy can become the one that counts, so the flag is identified by the pair.
    subjects: [[copy.id, original.id].sort().join('_')],
    values: [copy.sha256],
    evidence: [
      createEvidence(original, { label: 'Counted copy' }),
      createEvidence(copy, { label: 'Duplicate' }),
    ],
  });
}

function createSamePeriodFinding({ duplicate, counted }) {
  const [countedCents, duplicateCents] = [counted, duplicate].map(
    getGrossCents,
  );
  return createFinding({
    code: 'duplicateDocument',
    severity: 'warning',
    title: 'Same pay period supplied twice',
    message: `Two payslips cover ${describeDocument(counted).period}, with gross pay of ${formatCents(countedCents)} and ${formatCents(duplicateCents)}. One may be a reissue or a second copy. The period counts once, at the lower gross.`,
    document: duplicate,
    subjects: [[duplicate.id, counted.id].sort().join('_')],
    values: [countedCents, duplicateCents],
    evidence: [counted, duplicate].map(payslip =>
      createFieldEvidence(payslip, 'grossPay'),
    ),
    differenceCents: duplicateCents - countedCents,
  });
}

/** A repeated document would pass for a second pay period, which decides whether variable pay counts. */
export function checkDuplicates({ suppliedDocuments, documents, periods }) {
  const samePeriodPairs = periods.flatMap(period => period.duplicates);
  return summariseCheck({
    code: 'duplicateDocument',
    title: 'No document is supplied twice',
    subjectNoun: 'document',
    noSubjectReason: 'No document to check',
    outcomes: suppliedDocuments.map(document => {
      const original = documents.find(
        other =>
          other.sha256 === document.sha256 &&
          other.firstPage === document.firstPage,
      );
      if (document.sha256 && original.fileKey !== document.fileKey)
        return createCopyFinding(document, original);

      const pair = samePeriodPairs.find(
        ({ duplicate }) => duplicate === document,
      );
      return pair ? createSamePeriodFinding(pair) : PASSED;
    }),
  });
}
