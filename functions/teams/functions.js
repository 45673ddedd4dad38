import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { runBackgroundHandler } from '../platform/log-failure.js';
import { PLAN_WEBHOOK_SECRET, SMTP_PASSWORD } from '../platform/settings.js';

export const runTeamAction = onCall(
  {
    memory: '1GiB',
    concurrency: 20,
    timeoutSeconds: 540,
    secrets: [SMTP_PASSWORD],
  },
  async request => {
    const { handleTeamAction } = await import('./actions.js');
    return handleTeamAction(request);
  },
);

export const writePlanStatus = onRequest(
  {
    memory: '512MiB',
    concurrency: 10,
    timeoutSeconds: 30,
    secrets: [PLAN_WEBHOOK_SECRET],
  },
  async (request, response) => {
    const { handlePlanStatusRequest } = await import('./plan-status.js');
    await handlePlanStatusRequest(request, response);
  },
);

export const updateOwnerName = onDocumentUpdated(
  {
    document: 'users/{userId}',
    memory: '512MiB',
    concurrency: 10,
    timeoutSeconds: 300,
    retry: true,
  },
  async ({ data, params }) => {
    if (data.before.get('displayName') === data.after.get('displayName')) {
      return;
    }
    const { copyNameToApplicants } = await import('./owner-name.js');
    await runBackgroundHandler(
      'updateOwnerName',
      () => copyNameToApplicants(params.userId),
      params,
    );
  },
);
