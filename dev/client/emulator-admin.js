import { getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { getInstance } from '../environment/instance.js';

const APP_NAME = 'emulator-admin';

// The emulator lets the token "owner" bypass the security rules. The lite SDK
// needs only `fetch`, so this module also loads under the React Native presets.
function getAdminFirestore() {
  const existingApp = getApps().find(app => app.name === APP_NAME);
  if (existingApp) {
    return getFirestore(existingApp);
  }
  const { projectId, ports } = getInstance();
  const firestore = getFirestore(initializeApp({ projectId }, APP_NAME));
  connectFirestoreEmulator(firestore, '127.0.0.1', ports.firestore, {
    mockUserToken: 'owner',
  });
  return firestore;
}

const convertSnapshot = snapshot =>
  snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;

/** Reads the record at `path`, bypassing the rules. Returns null when it does not exist. */
export async function readRecord(path) {
  return convertSnapshot(await getDoc(doc(getAdminFirestore(), path)));
}

/** Reads the collection at `path`, bypassing the rules. */
export async function listRecords(path) {
  const snapshot = await getDocs(collection(getAdminFirestore(), path));
  return snapshot.docs.map(convertSnapshot);
}

/** Merges `fields` into the record at `path`, bypassing the rules. */
export function writeRecord(path, fields) {
  return setDoc(doc(getAdminFirestore(), path), fields, { merge: true });
}

/** Adds `records` to the collection at `path` in one commit, bypassing the rules. Returns a function that deletes them. */
export async function addRecords(path, records) {
  const firestore = getAdminFirestore();
  const references = records.map(() => doc(collection(firestore, path)));
  const additions = writeBatch(firestore);
  const deletions = writeBatch(firestore);
  references.forEach((reference, index) => {
    additions.set(reference, records[index]);
    deletions.delete(reference);
  });
  await additions.commit();
  return () => deletions.commit();
}

export async function clearRateLimits() {
  const counters = await listRecords('rateLimits');
  await Promise.all(
    counters.map(({ id }) =>
      deleteDoc(doc(getAdminFirestore(), 'rateLimits', id)),
    ),
  );
}
