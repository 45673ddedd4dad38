import { createQueueStore } from './queue-store';
import { isPermanentError, sendUpload } from './send-upload';

const MAX_CONCURRENT_UPLOADS = 2;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Returns the upload queue of `userId`, an external store of entries. An entry is a
 * stored record with its `status` (queued, uploading or failed), `progress` and `isRetrying`.
 */
export function createUploadQueue(services, userId) {
  const store = createQueueStore(services, userId);
  const listeners = new Set();
  const attemptsById = new Map();
  const backoffsById = new Map();
  let records = [];
  let entries = [];
  let isRunning = false;
  let isOnline = false;

  function getStatus(record) {
    if (record.failureReason) {
      return 'failed';
    }
    return attemptsById.has(record.id) ? 'uploading' : 'queued';
  }

  function publishEntries() {
    entries = records.map(record => ({
      ...record,
      status: getStatus(record),
      progress: attemptsById.get(record.id)?.progress ?? 0,
      isRetrying: backoffsById.has(record.id),
    }));
    listeners.forEach(listener => listener());
  }

  function startDueUploads() {
    if (isRunning && isOnline) {
      records
        .filter(
          record =>
            getStatus(record) === 'queued' &&
            !backoffsById.get(record.id)?.timer,
        )
        .slice(0, MAX_CONCURRENT_UPLOADS - attemptsById.size)
        .forEach(attemptUpload);
    }
    publishEntries();
  }

  function scheduleRetry(id) {
    const previousDelayMs = backoffsById.get(id)?.delayMs;
    const delayMs = previousDelayMs
      ? Math.min(previousDelayMs * 2, MAX_RETRY_DELAY_MS)
      : FIRST_RETRY_DELAY_MS;
    const timer = setTimeout(() => {
      backoffsById.set(id, { delayMs, timer: null });
      startDueUploads();
    }, delayMs);
    backoffsById.set(id, { delayMs, timer });
  }

  function clearBackoffs() {
    backoffsById.forEach(({ timer }) => clearTimeout(timer));
    backoffsById.clear();
  }

  function abortAttempts() {
    attemptsById.forEach(({ controller }) => controller.abort());
  }

  /** Resolves to null on success and to the reason on a permanent refusal. Rejects on a transient error. */
  async function sendRecord(record, attempt) {
    try {
      await sendUpload(services, record, {
        signal: attempt.controller.signal,
        onProgress(progress) {
          attempt.progress = progress;
          publishEntries();
        },
      });
      return null;
    } catch (error) {
      if (isPermanentError(error)) {
        return error.message;
      }
      throw error;
    }
  }

  async function attemptUpload(record) {
    const attempt = { controller: new AbortController(), progress: 0 };
    attemptsById.set(record.id, attempt);
    try {
      const failureReason = await sendRecord(record, attempt);
      backoffsById.delete(record.id);
      if (isRunning) {
        records = await (failureReason
          ? store.setFailureReason(record.id, failureReason)
          : store.remove(({ id }) => id === record.id));
      }
    } catch {
      if (!attempt.controller.signal.aborted) {
        scheduleRetry(record.id);
      }
    }
    attemptsById.delete(record.id);
    startDueUploads();
  }

  async function applyChange(changedRecords) {
    records = await changedRecords;
    startDueUploads();
  }

  // The records go first, or an aborted attempt would be started again.
  async function cancelUploads(isCancelled) {
    const cancelledRecords = records.filter(isCancelled);
    await applyChange(store.remove(isCancelled));
    cancelledRecords.forEach(({ id }) =>
      attemptsById.get(id)?.controller.abort(),
    );
  }

  function resumeUploads() {
    clearBackoffs();
    startDueUploads();
  }

  return {
    getEntries: () => entries,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      isRunning = true;
      return applyChange(store.loadRecords());
    },
    stop() {
      isRunning = false;
      clearBackoffs();
      abortAttempts();
      return store.waitUntilIdle();
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        abortAttempts();
      }
      resumeUploads();
    },
    resumeUploads,
    enqueue: (applicantId, drafts) =>
      applyChange(store.add(applicantId, drafts)),
    retry: id => applyChange(store.setFailureReason(id, null)),
    cancel: id => cancelUploads(record => record.id === id),
    cancelApplicantUploads: applicantId =>
      cancelUploads(record => record.applicantId === applicantId),
  };
}
