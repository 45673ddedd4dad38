import { HttpsError } from 'firebase-functions/https';
import { requirePlanAndConsent } from '../applicants/access.js';
import { commitChange } from '../applicants/commit-change.js';
import { getReportRef, getSubcollection } from '../applicants/references.js';
import { getFullName } from '../domain/applicants/index.js';
import { readRecord, readRecords } from '../platform/database.js';
import { readFile } from '../storage/files.js';
import { createAuditedDownload } from './audited-download.js';
import { requireEvidence } from './evidence.js';

async function readPackRecords(applicant, reportId) {
  const [report, documents] = await Promise.all([
    readRecord(getReportRef({ applicantId: applicant.id, reportId })),
    readRecords(getSubcollection(applicant.id, 'documents')),
  ]);
  if (!report) {
    throw new HttpsError('not-found', 'This report doesn’t exist.');
  }
  return { applicant, report, evidence: requireEvidence(report, documents) };
}

const hasPage = (document, { pageNumber }) =>
  document.pages.some(page => page.pageNumber === pageNumber);

/** Returns the document that `box` was drawn on. Ignoring a box without one would share what the user meant to remove. */
function requireBoxDocument(box, evidence) {
  const entry = evidence.find(
    ({ document }) => document.id === box.documentId && hasPage(document, box),
  );
  if (!entry) {
    throw new HttpsError(
      'invalid-argument',
      'A box is on a page that isn’t in this report. Remove it and try again.',
    );
  }
  return entry.document;
}

// A page is in the pack twice when it holds two payslips or its file was
// uploaded twice, so a box applies to every document with the same bytes.
function listRedactionBoxes(document, evidence, extraBoxes) {
  const userBoxes = extraBoxes.filter(
    box =>
      requireBoxDocument(box, evidence).sha256 === document.sha256 &&
      hasPage(document, box),
  );
  return [...document.taxFileNumberBoxes, ...userBoxes];
}

/** Returns a `readFile` that keeps its latest result, since consecutive documents are often periods of one file. */
function createCachingReader() {
  let cached = null;
  return document => {
    if (cached?.fileKey !== document.fileKey) {
      cached = { fileKey: document.fileKey, bytesPromise: readFile(document) };
    }
    return cached.bytesPromise;
  };
}

/** Builds one PDF of a report version and its evidence, with tax file numbers and `extraBoxes` removed. */
export async function createLenderPack(payload, { user }) {
  const { applicantId, reportId, extraBoxes } = payload;
  const request = { applicantId, user, precondition: requirePlanAndConsent };
  const { applicant, report, evidence } = await commitChange(request, change =>
    readPackRecords(change.applicant, reportId),
  );
  const { buildLenderPack } = await import('../redaction/index.js');
  const readOriginal = createCachingReader();
  const content = await buildLenderPack({
    reportPdf: await readFile({ applicantId, fileKey: report.pdfKey }),
    evidence: evidence.map(({ title, document }) => ({
      title,
      loadBytes: () => readOriginal(document),
      pages: document.pages,
      boxes: listRedactionBoxes(document, evidence, extraBoxes),
    })),
  });
  const { version } = report;
  return createAuditedDownload(request, {
    title: `Lender pack v${version} ${getFullName(applicant)}`,
    mimeType: 'application/pdf',
    content,
    auditEvent: {
      action: 'lenderPackCreated',
      detail: {
        version,
        documentCount: evidence.length,
        extraBoxCount: extraBoxes.length,
      },
    },
  });
}
