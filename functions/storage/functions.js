import { onSchedule } from 'firebase-functions/scheduler';
import { runBackgroundHandler } from '../platform/log-failure.js';
import { FILE_MASTER_KEYS } from '../platform/settings.js';

export const rewrapFileKeys = onSchedule(
  {
    schedule: 'every day 03:00',
    timeZone: 'Australia/Sydney',
    memory: '512MiB',
    concurrency: 1,
    timeoutSeconds: 1800,
    secrets: [FILE_MASTER_KEYS],
  },
  async () => {
    const { rewrapAllFileKeys } = await import('./key-rotation.js');
    await runBackgroundHandler('rewrapFileKeys', rewrapAllFileKeys);
  },
);
