import { onCall } from 'firebase-functions/https';
import { FILE_MASTER_KEYS } from '../platform/settings.js';

export const runReportAction = onCall(
  {
    memory: '2GiB',
    concurrency: 2,
    timeoutSeconds: 540,
    secrets: [FILE_MASTER_KEYS],
  },
  async request => {
    const { handleReportAction } = await import('./actions.js');
    return handleReportAction(request);
  },
);
