const STORAGE_NAME = 'upload-drafts';
const MAX_AGE_MS = 24 * 60 * 60_000;

function listUris(drafts) {
  return drafts.flatMap(draft => draft.parts.map(part => part.uri));
}

/**
 * Keeps each applicant's upload drafts across a restart, because Android can kill
 * the app while the camera is open. Their files stay in the temporary directory.
 */
export function createSavedDrafts({ storage, files, diagnostics }) {
  let records = [];

  /** Leaves out a draft that lacks a file: the system can empty the temporary directory at any time. */
  function getDrafts(applicantId) {
    return records
      .filter(record => record.applicantId === applicantId)
      .flatMap(record => record.drafts)
      .filter(draft =>
        draft.parts.every(part => files.hasTemporaryFile(part.uri)),
      );
  }

  function listApplicantIds() {
    return records.map(record => record.applicantId);
  }

  function setDrafts(applicantId, drafts) {
    records = records.filter(record => record.applicantId !== applicantId);
    if (drafts.length > 0) {
      records.push({ applicantId, drafts, savedAtMs: Date.now() });
    }
    return storage
      .setItem(STORAGE_NAME, JSON.stringify(records))
      .catch(diagnostics.reportError);
  }

  return {
    /** Restores the records that are younger than MAX_AGE_MS, and deletes each temporary file that no draft uses. */
    async loadRecords() {
      const storedRecords =
        JSON.parse(await storage.getItem(STORAGE_NAME)) ?? [];
      records = storedRecords.filter(
        record => Date.now() - record.savedAtMs < MAX_AGE_MS,
      );
      await files.deleteTemporaryFiles({
        retainedUris: listUris(listApplicantIds().flatMap(getDrafts)),
      });
      if (records.length < storedRecords.length) {
        await storage.setItem(STORAGE_NAME, JSON.stringify(records));
      }
    },
    listApplicantIds,
    getDrafts,
    setDrafts,
    async discardDrafts(applicantId) {
      const uris = listUris(getDrafts(applicantId));
      await setDrafts(applicantId, []);
      await Promise.all(uris.map(uri => files.deleteTemporaryFile(uri)));
    },
  };
}

export function deleteSavedDrafts(storage) {
  return storage.removeItem(STORAGE_NAME);
}
