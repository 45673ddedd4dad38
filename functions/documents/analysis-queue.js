import { getFunctions } from 'firebase-admin/functions';
import { FUNCTIONS_REGION } from '../domain/actions.js';
import { firebaseApp } from '../platform/database.js';
import { logFailure } from '../platform/log-failure.js';
import { ANALYSIS_TIMEOUT_SECONDS } from './analysis-limits.js';
import { failAnalysis, getAnalysis } from './analysis-state.js';

const QUEUE_NAME = `locations/${FUNCTIONS_REGION}/functions/analyseDocument`;

/**
 * Enqueues the current analysis of `document`, or fails the document when the
 * queue is unavailable. The task has no id: Cloud Tasks refuses a reused one.
 */
export async function enqueueAnalysis(document, assessedOn) {
  const analysis = getAnalysis(document);
  try {
    await getFunctions(firebaseApp)
      .taskQueue(QUEUE_NAME)
      .enqueue(
        { analysis, assessedOn, queuedAt: new Date().toISOString() },
        { dispatchDeadlineSeconds: ANALYSIS_TIMEOUT_SECONDS },
      );
  } catch (error) {
    logFailure('Enqueuing an analysis failed', error, analysis);
    await failAnalysis(analysis);
  }
}
