import { doc, onSnapshot } from 'firebase/firestore';

/**
 * Deletes the queued files and drafts of each applicant that was deleted on another device,
 * until the returned function is called. Only the server's tombstone counts as proof:
 * a refusal or an absence from a list can also mean a change of owner or a stale cache.
 */
export function watchDeletedApplicants(
  { firebase, diagnostics },
  { uploadQueue, savedDrafts },
) {
  const unsubscribesById = new Map();

  function deleteFiles(applicantId) {
    Promise.all([
      uploadQueue.cancelApplicantUploads(applicantId),
      savedDrafts.discardDrafts(applicantId),
    ]).catch(diagnostics.reportError);
  }

  function listenToTombstone(applicantId) {
    return onSnapshot(
      doc(firebase.firestore, 'deletedApplicants', applicantId),
      tombstone => {
        if (tombstone.exists()) {
          deleteFiles(applicantId);
        }
      },
      diagnostics.reportError,
    );
  }

  // The server refuses a deleted applicant's upload, so only failed entries need a listener.
  function updateListeners() {
    const applicantIds = new Set([
      ...savedDrafts.listApplicantIds(),
      ...uploadQueue
        .getEntries()
        .filter(entry => entry.status === 'failed')
        .map(entry => entry.applicantId),
    ]);
    for (const [applicantId, unsubscribe] of unsubscribesById) {
      if (!applicantIds.has(applicantId)) {
        unsubscribe();
        unsubscribesById.delete(applicantId);
      }
    }
    for (const applicantId of applicantIds) {
      if (!unsubscribesById.has(applicantId)) {
        unsubscribesById.set(applicantId, listenToTombstone(applicantId));
      }
    }
  }

  updateListeners();
  const unsubscribeFromQueue = uploadQueue.subscribe(updateListeners);
  return () => {
    unsubscribeFromQueue();
    unsubscribesById.forEach(unsubscribe => unsubscribe());
  };
}
