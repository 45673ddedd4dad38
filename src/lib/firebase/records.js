import { onSnapshot, Timestamp } from 'firebase/firestore';
import { createDeniedError, toAppError } from '../app-error';

function toRecord(snapshot) {
  const record = { ...snapshot.data(), id: snapshot.id };
  for (const [name, value] of Object.entries(record)) {
    if (value instanceof Timestamp) {
      record[name] = value.toDate().toISOString();
    }
  }
  return record;
}

/** Returns a function that converts a query's consecutive snapshots, decoding only the changed documents. */
function createListReader() {
  const recordsById = new Map();
  return function readList(snapshot) {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') {
        recordsById.delete(doc.id);
      } else {
        recordsById.set(doc.id, toRecord(doc));
      }
    }
    return snapshot.docs.map(doc => recordsById.get(doc.id));
  };
}

/**
 * Listens to a Firestore document or query and returns the unsubscribe function.
 *
 * `onData` receives only results that the server confirmed. Firestore's own cache
 * is empty after a restart, so its snapshots go to `onUnconfirmed({ isEmpty })`.
 * A deleted document is reported to `onError` as a refusal, as the rules report it.
 */
export function listenToRecords(source, { onData, onUnconfirmed, onError }) {
  const isDocument = source.type === 'document';
  const readSnapshot = isDocument ? toRecord : createListReader();
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    snapshot => {
      const data = readSnapshot(snapshot);
      const isEmpty = isDocument ? !snapshot.exists() : snapshot.empty;
      if (snapshot.metadata.fromCache) {
        onUnconfirmed({ isEmpty });
      } else if (isDocument && isEmpty) {
        onError(createDeniedError({ reason: 'deleted' }));
      } else {
        onData(data);
      }
    },
    error => onError(toAppError(error)),
  );
}
