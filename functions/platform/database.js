import { initializeApp } from 'firebase-admin/app';
import { Timestamp, getFirestore } from 'firebase-admin/firestore';

// Without `serviceAccountId`, enqueuing a task asks the metadata server for it.
// That suits a deployed function, so only a local environment sets the variable.
export const firebaseApp = initializeApp({
  serviceAccountId: process.env.SERVICE_ACCOUNT_EMAIL,
});
export const database = getFirestore(firebaseApp);

/** Converts a snapshot to a plain record with its `id` and ISO timestamps, or null when it does not exist. */
export function convertSnapshot(snapshot) {
  if (!snapshot.exists) {
    return null;
  }
  const entries = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

function readSnapshot(source, transaction) {
  return transaction ? transaction.get(source) : source.get();
}

/** Reads one record, inside `transaction` when one is given. */
export async function readRecord(reference, transaction) {
  return convertSnapshot(await readSnapshot(reference, transaction));
}

/** Reads the records that match `query`, inside `transaction` when one is given. */
export async function readRecords(query, transaction) {
  const snapshot = await readSnapshot(query, transaction);
  return snapshot.docs.map(convertSnapshot);
}
