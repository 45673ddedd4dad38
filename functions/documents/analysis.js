import { requirePlanAndConsent } from '../applicants/access.js';
import { listTransactionPages } from '../applicants/applicant-records.js';
import { commitChange } from '../applicants/commit-change.js';
import { stageReassessment } from '../applicants/reassessment.js';
import { getApplicantRef } from '../applicants/references.js';
import { extractDocuments } from '../extraction/index.js';
import { UnreadableFileError } from '../extraction/readers/unreadable-file-error.js';
import { readRecord } from '../platform/database.js';
import { logFailure } from '../platform/log-failure.js';
import { readFile } from '../storage/files.js';
import { buildAnalysedDocuments } from './analysis-result.js';
import {
  failAnalysis,
  readAnalysisDocument,
  recordHeartbeat,
} from './analysis-state.js';
import { buildDocumentDetail } from './document-record.js';

const PROGRESS_INTERVAL_MS = 1000;

/** About 1 MB of transactions. A commit is limited to 10 MiB, and to 4 MiB in the emulator. */
const TRANSACTION_PAGES_PER_COMMIT = 50;

/** What the user is told for each `details.reason` of a refused commit. */
const REFUSAL_FAILURES = {
  consentMissing: {
    reason: 'Client consent required',
    hint: 'Record the client’s consent in their details, then tap Retry.',
  },
  planInactive: {
    reason: 'No active plan',
    hint: 'Renew your team’s plan on the web portal, then tap Retry.',
  },
  recordTooLarge: {
    reason: 'Too much in one file',
    hint: 'Check the document type, or split the file and upload each part.',
  },
};

function createProgressReporter(analysis) {
  let lastReportTime = Date.now();
  return async ({ completedPageCount, totalPageCount }) => {
    if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) {
      return;
    }
    lastReportTime = Date.now();
    await recordHeartbeat(analysis, {
      completedPageCount,
      totalPageCount,
    }).catch(error => logFailure('Recording progress failed', error, analysis));
  };
}

async function analyseFile(analysis, document) {
  const result = await extractDocuments(await readFile(document), {
    kind: document.kind,
    firstPage: document.firstPage ?? undefined,
    lastPage: document.lastPage ?? undefined,
    onProgress: createProgressReporter(analysis),
  });
  return buildAnalysedDocuments(document, result);
}

// The precondition is checked again, since consent can be withdrawn while a file is being read.
function commitIfCurrent(analysis, stageChange) {
  const { applicantId } = analysis;
  return commitChange(
    { applicantId, user: null, precondition: requirePlanAndConsent },
    async change => {
      if (await readAnalysisDocument(analysis)) {
        await stageChange(change);
      }
    },
  );
}

/** Stores all but the first group of transaction pages, which leaves the final commit within the size limit. */
async function storeExcessPages(analysis, documents) {
  const pages = documents.flatMap(listTransactionPages);
  const groupSize = TRANSACTION_PAGES_PER_COMMIT;
  for (let start = groupSize; start < pages.length; start += groupSize) {
    await commitIfCurrent(analysis, change => {
      for (const page of pages.slice(start, start + groupSize)) {
        change.setRecord('transactionPages', page);
      }
    });
  }
}

function storeDocuments({ analysis, assessedOn, queuedAt }, analysedDocuments) {
  return commitIfCurrent(analysis, change => {
    for (const document of analysedDocuments) {
      change.addAuditEvent('documentAnalysed', buildDocumentDetail(document));
    }
    const editRecords = ({ documents }) => ({
      documents: documents.flatMap(document =>
        document.id === analysis.documentId ? analysedDocuments : document,
      ),
    });
    return stageReassessment(change, { assessedOn, editRecords, queuedAt });
  });
}

async function runAnalysis(task) {
  const { analysis } = task;
  const [applicant, document] = await Promise.all([
    readRecord(getApplicantRef(analysis.applicantId)),
    recordHeartbeat(analysis),
  ]);
  if (!applicant || !document) {
    return;
  }
  await requirePlanAndConsent(applicant);
  const documents = await analyseFile(analysis, document);
  await storeExcessPages(analysis, documents);
  await storeDocuments(task, documents);
}

/**
 * Runs one delivery of an analysis task and leaves its document in needsReview
 * or failed. It throws only when the failure could not be stored, and the queue
 * then delivers the task again.
 */
export async function handleAnalysisTask(task) {
  const { analysis } = task;
  try {
    await runAnalysis(task);
  } catch (error) {
    const failure =
      error instanceof UnreadableFileError
        ? error
        : REFUSAL_FAILURES[error.details?.reason];
    if (!failure) {
      logFailure('Analysis failed', error, analysis);
    }
    await failAnalysis(analysis, failure);
  }
}
