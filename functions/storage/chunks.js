import { database } from '../platform/database.js';
import { decryptBytes, encryptBytes } from './encryption.js';

/** A Firestore field holds at most 1,048,487 bytes. Part of the stored format. */
const CHUNK_BYTES = 900_000;

const MAX_CONCURRENT_WRITES = 8;

const getChunkRef = (fileRef, index) =>
  fileRef.collection('chunks').doc(String(index));

async function* splitIntoChunks(buffers) {
  let remainder = Buffer.alloc(0);
  for await (const buffer of buffers) {
    remainder = Buffer.concat([remainder, buffer]);
    while (remainder.length >= CHUNK_BYTES) {
      yield remainder.subarray(0, CHUNK_BYTES);
      remainder = remainder.subarray(CHUNK_BYTES);
    }
  }
  if (remainder.length > 0) {
    yield remainder;
  }
}

// Each chunk is its own request, since a batch of them exceeds the request size
// limit. All requests settle before a failure is thrown, so that none completes
// after the caller has deleted the partial file.
async function writeChunkGroup(chunks, dataKey) {
  const writes = chunks.map(({ chunkRef, plaintext }) =>
    chunkRef.set({ data: encryptBytes(plaintext, dataKey, [chunkRef.path]) }),
  );
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/**
 * Encrypts the iterable or async iterable `buffers` into chunks of `fileRef`.
 * A chunk's path, which holds the applicant id, file key and index, is authenticated.
 */
export async function writeChunks(fileRef, dataKey, buffers) {
  let sizeBytes = 0;
  let chunkCount = 0;
  let group = [];
  for await (const plaintext of splitIntoChunks(buffers)) {
    group.push({ chunkRef: getChunkRef(fileRef, chunkCount), plaintext });
    sizeBytes += plaintext.length;
    chunkCount += 1;
    if (group.length === MAX_CONCURRENT_WRITES) {
      await writeChunkGroup(group, dataKey);
      group = [];
    }
  }
  await writeChunkGroup(group, dataKey);
  return { sizeBytes, chunkCount };
}

/** Returns the plaintext from offset `start` up to but excluding `end`, reading only the chunks that hold it. */
export async function readChunks(fileRef, dataKey, { start, end }) {
  if (end <= start) {
    return Buffer.alloc(0);
  }
  const firstIndex = Math.floor(start / CHUNK_BYTES);
  const chunkRefs = Array.from(
    { length: Math.ceil(end / CHUNK_BYTES) - firstIndex },
    (_, offset) => getChunkRef(fileRef, firstIndex + offset),
  );
  const snapshots = await database.getAll(...chunkRefs);
  const plaintexts = snapshots.map(snapshot => {
    if (!snapshot.exists) {
      throw new Error(`Chunk ${snapshot.ref.path} is missing`);
    }
    return decryptBytes(snapshot.get('data'), dataKey, [snapshot.ref.path]);
  });
  const skippedBytes = firstIndex * CHUNK_BYTES;
  return Buffer.concat(plaintexts).subarray(
    start - skippedBytes,
    end - skippedBytes,
  );
}

/**
 * Deletes the chunks of `fileRef`, one to a request. Firestore counts deleted
 * records towards a request's 10 MiB limit, and `recursiveDelete` sends 20 at once.
 */
export async function deleteChunks(fileRef) {
  const { docs } = await fileRef.collection('chunks').select().get();
  for (let start = 0; start < docs.length; start += MAX_CONCURRENT_WRITES) {
    const group = docs.slice(start, start + MAX_CONCURRENT_WRITES);
    await Promise.all(group.map(chunk => chunk.ref.delete()));
  }
}
