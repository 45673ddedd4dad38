import { randomUUID } from 'node:crypto';

function deleteByPrefix(bytesByName, prefix) {
  [...bytesByName.keys()]
    .filter(name => name.startsWith(prefix))
    .forEach(name => bytesByName.delete(name));
}

/** Stands in for the `files` service. `temporaryFiles` (by URI) and `queueFiles` (by path) are what the device holds. */
export function createMemoryFiles() {
  const temporaryFiles = new Map();
  const queueFiles = new Map();

  return {
    temporaryFiles,
    queueFiles,
    addTemporaryFile(bytes) {
      const uri = `file:///temporary/${randomUUID()}`;
      temporaryFiles.set(uri, Buffer.from(bytes));
      return { uri, sizeBytes: bytes.length };
    },

    readHeader: async (uri, byteCount) =>
      temporaryFiles.get(uri).subarray(0, byteCount),
    createDownload({ applicantId, fileName }) {
      const uri = `file:///temporary/${applicantId}/${randomUUID()}/${fileName}`;
      const ranges = [];
      return {
        append: bytes => ranges.push(bytes),
        getUri() {
          temporaryFiles.set(uri, Buffer.concat(ranges));
          return uri;
        },
      };
    },
    deleteDownloads: async applicantId =>
      deleteByPrefix(temporaryFiles, `file:///temporary/${applicantId}/`),
    hasTemporaryFile: uri => temporaryFiles.has(uri),
    deleteTemporaryFile: async uri => temporaryFiles.delete(uri),
    deleteTemporaryFiles: async ({ retainedUris = [] } = {}) =>
      [...temporaryFiles.keys()]
        .filter(uri => !retainedUris.includes(uri))
        .forEach(uri => temporaryFiles.delete(uri)),

    saveQueueFile: async (path, sourceUri) =>
      queueFiles.set(path, temporaryFiles.get(sourceUri)),
    hasQueueFile: async path => queueFiles.has(path),
    listQueueFiles: async directoryName =>
      [...queueFiles.keys()].filter(path =>
        path.startsWith(`${directoryName}/`),
      ),
    async uploadQueueFile(path, { url, headers, signal, onBytesSent }) {
      const body = queueFiles.get(path);
      const response = await fetch(url, {
        method: 'POST',
        headers,
        signal,
        body,
      });
      onBytesSent(body.length);
      return { status: response.status, body: await response.text() };
    },
    deleteQueueFile: async path => queueFiles.delete(path),
    deleteQueueFiles: async () => queueFiles.clear(),
  };
}
