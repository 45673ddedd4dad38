import { info as logInfo } from 'firebase-functions/logger';
import { database } from '../platform/database.js';
import { logFailure } from '../platform/log-failure.js';
import { getPrimaryKeyId, unwrapDataKey, wrapDataKey } from './master-keys.js';

const PAGE_SIZE = 200;

async function rewrapFileKey(snapshot) {
  const file = snapshot.data();
  try {
    await snapshot.ref.update(wrapDataKey(unwrapDataKey(file), file), {
      lastUpdateTime: snapshot.updateTime,
    });
  } catch (error) {
    logFailure('Rewrapping a data key failed', error, {
      path: snapshot.ref.path,
    });
  }
}

/**
 * Wraps every file's data key with the primary master key; chunks stay as they
 * are. The other master keys are unused once `remainingFileCount` is 0.
 */
export async function rewrapAllFileKeys() {
  const primaryKeyId = getPrimaryKeyId();
  const outdatedFiles = database
    .collectionGroup('files')
    .where('masterKeyId', '!=', primaryKeyId)
    .orderBy('masterKeyId');
  let page = await outdatedFiles.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(page.docs.map(rewrapFileKey));
    page = await outdatedFiles
      .startAfter(page.docs.at(-1))
      .limit(PAGE_SIZE)
      .get();
  }
  const remaining = await outdatedFiles.count().get();
  const status = { primaryKeyId, remainingFileCount: remaining.data().count };
  logInfo('Master key rotation status', status);
  return status;
}
