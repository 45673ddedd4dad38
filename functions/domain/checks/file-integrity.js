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
const ADJUSTMENT_EFFECT_TEXTS = {
  reversed:
    'They cancel out, so neither counts. If the pay was reissued, check that the new payslip is on file.',
  added: 'The two count together as that period’s pay.',
  ignored:
    'It is not counted. Ask the employer what was paid for the period, and delete any payslip that was replaced.',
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

/** Either document can become the one that counts, so their flag is identified by both. */
function getPairId(documents) {
  return documents
    .map(({ id }) => id)
    .sort()
    .join('_');
}

function createCopyFinding(copy, original) {
  return createFinding({
    code: 'duplicateDocument',
    severity: 'warning',
    title: 'Same file supplied twice',
    message: `${copy.fileName} is identical to ${original.fileName}, the ${lowerFirst(describeDocument(original).name)}. It was probably uploaded twice, and it counts once.`,
    document: copy,
    subjects: [getPairId([copy, original])],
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
    message: `Two payslips cover ${describeDocument(counted).period}, with gross pay of ${formatCents(countedCents)} and ${formatCents(duplicateCents)}. One may be a reissue or a second copy. The period counts once, at the lower gross. If that one is not the period’s real pay, delete it.`,
    document: duplicate,
    subjects: [getPairId([duplicate, counted])],
    values: [countedCents, duplicateCents],
    evidence: [counted, duplicate].map(payslip =>
      createFieldEvidence(payslip, 'grossPay'),
    ),
    differenceCents: duplicateCents - countedCents,
  });
}

function createAdjustmentFinding({ payslip, original, effect }) {
  const payslips = [payslip, original].filter(Boolean);
  const amounts = payslips.map(getGrossCents);
  const adjustedPay = original
    ? `the ${formatCents(amounts[1])} paid for ${describeDocument(original).period}`
    : 'a pay that is not on file';
  return createFinding({
    code: 'duplicateDocument',
    severity: 'warning',
    title: effect === 'reversed' ? 'Pay was reversed' : 'Pay was adjusted',
    message: `This payslip’s gross of ${formatCents(amounts[0])} looks like a payroll correction to ${adjustedPay}. ${ADJUSTMENT_EFFECT_TEXTS[effect]}`,
    document: payslip,
    subjects: [getPairId(payslips)],
    values: amounts,
    evidence: payslips.map(shown => createFieldEvidence(shown, 'grossPay')),
  });
}

/** A repeated document would pass for a second pay period, which decides whether variable pay counts. */
export function checkDuplicates({
  suppliedDocuments,
  documents,
  employers,
  periods,
}) {
  const adjustments = employers.flatMap(employer => employer.adjustments);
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

      const adjustment = adjustments.find(
        ({ payslip }) => payslip === document,
      );
      if (adjustment) return createAdjustmentFinding(adjustment);

      const pair = samePeriodPairs.find(
        ({ duplicate }) => duplicate === document,
      );
      return pair ? createSamePeriodFinding(pair) : PASSED;
    }),
  });
}
