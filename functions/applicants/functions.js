import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { runBackgroundHandler } from '../platform/log-failure.js';
import { listUnauditedFormEvents } from './form-changes.js';

export const runApplicantAction = onCall(
  { memory: '1GiB', concurrency: 16, timeoutSeconds: 300 },
  async request => {
    const { handleApplicantAction } = await import('./actions.js');
    return handleApplicantAction(request);
  },
);

export const auditApplicantForm = onDocumentWritten(
  {
    document: 'applicants/{applicantId}',
    memory: '1GiB',
    concurrency: 16,
    timeoutSeconds: 120,
    retry: true,
  },
  async event => {
    const applicant = event.data.after.data();
    // Most events come from the server's own commits, which leave nothing unaudited.
    if (!applicant || listUnauditedFormEvents(applicant).length === 0) {
      return;
    }
    const { reassessApplicant } = await import('./reassessment.js');
    await runBackgroundHandler(
      'auditApplicantForm',
      () => reassessApplicant(event.params),
      event.params,
    );
  },
);

export const sweepUnfinishedWork = onSchedule(
  {
    schedule: 'every 10 minutes',
    memory: '1GiB',
    concurrency: 1,
    timeoutSeconds: 540,
  },
  async () => {
    const { finishInterruptedWork } = await import('./sweep.js');
    await runBackgroundHandler('sweepUnfinishedWork', finishInterruptedWork);
  },
);
