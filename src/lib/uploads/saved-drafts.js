const STORAGE_NAME = 'upload-drafts';
const MAX_AGE_MS = 24 * 60 * 60_000;

function listUris({ drafts }) {
  return drafts.flatMap(draft => draft.parts.map(part => part.uri));
}

/**
 * Keeps each applicant's upload drafts across a restart, because Android can kill
 * the app while the camera is open. Their files stay in the temporary directory.
 */
export function createSavedDrafts({ storage, files, diagnostics }) {
  let records = [];

  function getDrafts(applicantId) {
    return (
      records.find(record => record.applicantId === applicantId)?.drafts ?? []
    );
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
    /** Restores the records that are younger than MAX_AGE_MS and have all their files, and deletes every other temporary file. */
    async loadRecords() {
      const storedRecords = JSON.parse(await storage.getItem(STORAGE_NAME));
      records = (storedRecords ?? []).filter(
        record =>
          Date.now() - record.savedAtMs < MAX_AGE_MS &&
          listUris(record).every(uri => files.hasTemporaryFile(uri)),
      );
      await files.deleteTemporaryFiles({
        retainedUris: records.flatMap(listUris),
      });
      await storage.setItem(STORAGE_NAME, JSON.stringify(records));
    },
    getDrafts,
    setDrafts,
    async discardDrafts(applicantId) {
      const uris = listUris({ drafts: getDrafts(applicantId) });
      await setDrafts(applicantId, []);
      await Promise.all(uris.map(uri => files.deleteTemporaryFile(uri)));
    },
  };
}

export function deleteSavedDrafts(storage) {
  return storage.removeItem(STORAGE_NAME);
}
