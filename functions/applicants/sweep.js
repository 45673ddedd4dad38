import {
  failAnalysis,
  listOverdueAnalyses,
} from '../documents/analysis-state.js';
import { logFailure } from '../platform/log-failure.js';
import { deleteTemporaryFile, listExpiredFiles } from '../storage/files.js';
import {
  finishPolicyReassessment,
  listPolicyReassessments,
} from '../teams/policy-reassessment.js';
import { listUnpurgedApplicantIds, purgeApplicant } from './deletion.js';

// One item that keeps failing must not block the items after it.
async function runForEach(items, finishItem) {
  for (const item of items) {
    await finishItem(item).catch(error =>
      logFailure('Sweep step failed', error),
    );
  }
}

/** Finishes what a crashed or timed-out function left behind by `now`. */
export async function finishInterruptedWork(now = new Date()) {
  await runForEach(await listOverdueAnalyses(now), failAnalysis);
  await runForEach(await listUnpurgedApplicantIds(), applicantId =>
    purgeApplicant(applicantId, now),
  );
  await runForEach(await listExpiredFiles(now), deleteTemporaryFile);
  await runForEach(await listPolicyReassessments(), finishPolicyReassessment);
}
