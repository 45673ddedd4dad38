import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';
import { throwAppError } from './app-error';
import {
  createQueryClient,
  deleteStoredCache,
  startCachePersistence,
} from './cache/query-client';
import { callAction } from './firebase/call-action';
import { createTaskChain } from './task-chain';
import { watchDeletedApplicants } from './uploads/deleted-applicants';
import { createSavedDrafts, deleteSavedDrafts } from './uploads/saved-drafts';
import { createUploadQueue } from './uploads/upload-queue';

const USER_ID_STORAGE_NAME = 'user-id';

/** Restores a user's cached lists, upload queue and upload drafts. Once `close` resolves, the cache and the queue write nothing to the device. */
async function openSession(services, userId) {
  const { storage, diagnostics } = services;
  const queryClient = createQueryClient();
  const persistence = startCachePersistence({ queryClient, storage, userId });
  const uploadQueue = createUploadQueue(services, userId);
  const savedDrafts = createSavedDrafts(services);
  const steps = [persistence.restored, savedDrafts.loadRecords()];
  await Promise.all(steps.map(step => step.catch(diagnostics.reportError)));
  // The first screen does not wait for these. The queue and the storage each run later calls after them.
  uploadQueue.start().catch(diagnostics.reportError);
  storage.setItem(USER_ID_STORAGE_NAME, userId).catch(diagnostics.reportError);
  const stopWatchingDeletions = watchDeletedApplicants(services, {
    uploadQueue,
    savedDrafts,
  });
  return {
    userId,
    queryClient,
    uploadQueue,
    savedDrafts,
    close() {
      stopWatchingDeletions();
      persistence.stop();
      return uploadQueue.stop();
    },
  };
}

// When the server ends a session, its waiting uploads stay for that user's next sign-in.
async function deleteCachedData({ storage, files }) {
  await storage.removeItem(USER_ID_STORAGE_NAME);
  await deleteStoredCache(storage);
  await deleteSavedDrafts(storage);
  await files.deleteTemporaryFiles();
}

/**
 * Calls `onChange` with the signed-in user's session, or null, and returns a function that stops.
 * On a slow network Firebase Auth takes up to a minute to report the user at launch,
 * so the last user's session opens first and the cached lists show at once.
 */
export function watchSession(services, onChange) {
  const { firebase, storage, diagnostics } = services;
  const runInOrder = createTaskChain();
  let session = null;

  async function switchUser(userId) {
    if (session?.userId === userId) {
      return;
    }
    await session?.close();
    session = userId && (await openSession(services, userId));
    onChange(session);
    if (!session) {
      await deleteCachedData(services);
    }
  }

  async function restoreLastUser() {
    const lastUserId = await storage.getItem(USER_ID_STORAGE_NAME);
    if (lastUserId) {
      await switchUser(lastUserId);
    }
  }

  runInOrder(restoreLastUser).catch(diagnostics.reportError);
  const unsubscribe = onAuthStateChanged(firebase.auth, account =>
    runInOrder(() => switchUser(account?.uid ?? null)).catch(
      diagnostics.reportError,
    ),
  );
  return () => {
    unsubscribe();
    runInOrder(() => session?.close());
  };
}

export async function signInWithCode(firebase, email, code) {
  const { token } = await callAction(firebase, 'verifySignInCode', {
    email,
    code,
  });
  await signInWithCustomToken(firebase.auth, token).catch(throwAppError);
}

/** Deletes the encryption key, every stored record and every file, then signs out. A failed step does not skip the next. */
export async function wipeDeviceAndSignOut(
  { firebase, storage, files, diagnostics },
  session,
) {
  await session.close();
  await storage.clearStorage().catch(diagnostics.reportError);
  await files.deleteQueueFiles().catch(diagnostics.reportError);
  await files.deleteTemporaryFiles().catch(diagnostics.reportError);
  await firebase.auth.signOut();
}
