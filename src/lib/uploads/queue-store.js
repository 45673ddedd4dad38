import { sumBy } from '../../../functions/domain/collections';
import { createTaskChain } from '../task-chain';

/**
 * Keeps one user's upload records and file copies on the device.
 *
 * Files are written before their record and deleted after it. Wherever the app is
 * killed, each record has its files, and `loadRecords` deletes the files that have no record.
 * `loadRecords` and each change resolve to the current records.
 */
export function createQueueStore({ storage, files, createUuid }, userId) {
  const storageName = `upload-queue:${userId}`;
  const runInOrder = createTaskChain();

  async function readRecords() {
    return JSON.parse(await storage.getItem(storageName)) ?? [];
  }

  async function deleteUnreferencedFiles(records) {
    const referencedPaths = new Set(
      records.flatMap(record => record.parts.map(part => part.path)),
    );
    for (const path of await files.listQueueFiles(userId)) {
      if (!referencedPaths.has(path)) {
        await files.deleteQueueFile(path);
      }
    }
  }

  async function loadRecords() {
    const records = await readRecords();
    await deleteUnreferencedFiles(records);
    return records;
  }

  function changeRecords(change) {
    return runInOrder(async () => {
      let storedRecords = await readRecords();
      try {
        const changedRecords = await change(storedRecords);
        await storage.setItem(storageName, JSON.stringify(changedRecords));
        storedRecords = changedRecords;
      } finally {
        // After a failure, such as a full disk, this deletes the copies made so far.
        await deleteUnreferencedFiles(storedRecords);
      }
      return storedRecords;
    });
  }

  // The record's id becomes the Document's id, which makes a repeated upload harmless.
  async function createRecord(
    applicantId,
    { kind, fileName, mimeType, parts },
  ) {
    const id = createUuid();
    const copiedParts = [];
    for (const { uri, sizeBytes } of parts) {
      const path = `${userId}/${id}-${copiedParts.length}`;
      await files.saveQueueFile(path, uri);
      copiedParts.push({ path, sizeBytes });
    }
    const sizeBytes = sumBy(parts, part => part.sizeBytes);
    return {
      id,
      applicantId,
      kind,
      fileName,
      mimeType,
      sizeBytes,
      parts: copiedParts,
      failureReason: null,
    };
  }

  return {
    waitUntilIdle: () => runInOrder(() => {}),
    loadRecords: () => runInOrder(loadRecords),
    add: (applicantId, drafts) =>
      changeRecords(async records => {
        const newRecords = [];
        for (const draft of drafts) {
          newRecords.push(await createRecord(applicantId, draft));
        }
        return [...records, ...newRecords];
      }),
    setFailureReason: (id, failureReason) =>
      changeRecords(records =>
        records.map(record =>
          record.id === id ? { ...record, failureReason } : record,
        ),
      ),
    remove: isRemoved =>
      changeRecords(records => records.filter(record => !isRemoved(record))),
  };
}
