import { onRequest } from 'firebase-functions/https';
import { defineInt } from 'firebase-functions/params';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { runBackgroundHandler } from '../platform/log-failure.js';
import { FILE_MASTER_KEYS } from '../platform/settings.js';
import { ANALYSIS_TIMEOUT_SECONDS } from './analysis-limits.js';

const ANALYSIS_CONCURRENCY = defineInt('ANALYSIS_CONCURRENCY', {
  description: 'Number of documents analysed at once, each on its own instance',
  default: 50,
});

// Any origin may call these: they authenticate by bearer token and set no cookie.
const HTTP_OPTIONS = { cors: true, secrets: [FILE_MASTER_KEYS] };

export const uploadDocument = onRequest(
  { ...HTTP_OPTIONS, memory: '2GiB', concurrency: 6, timeoutSeconds: 540 },
  async (request, response) => {
    const { handleUpload } = await import('./upload.js');
    await handleUpload(request, response);
  },
);

export const downloadFile = onRequest(
  { ...HTTP_OPTIONS, memory: '1GiB', concurrency: 12, timeoutSeconds: 300 },
  async (request, response) => {
    const { handleFileDownload } = await import('./downloads.js');
    await handleFileDownload(request, response);
  },
);

export const downloadPageImage = onRequest(
  { ...HTTP_OPTIONS, memory: '2GiB', concurrency: 3, timeoutSeconds: 120 },
  async (request, response) => {
    const { handlePageImageDownload } = await import('./downloads.js');
    await handlePageImageDownload(request, response);
  },
);

export const analyseDocument = onTaskDispatched(
  {
    memory: '2GiB',
    concurrency: 1,
    timeoutSeconds: ANALYSIS_TIMEOUT_SECONDS,
    secrets: [FILE_MASTER_KEYS],
    retryConfig: { maxAttempts: 3, minBackoffSeconds: 5 },
    rateLimits: { maxConcurrentDispatches: ANALYSIS_CONCURRENCY },
  },
  async request => {
    const { handleAnalysisTask } = await import('./analysis.js');
    await runBackgroundHandler(
      'analyseDocument',
      () => handleAnalysisTask(request.data),
      request.data.analysis,
    );
  },
);
