// Temporary files are object URLs. Queue files are in Cache Storage, so they survive a reload.
const QUEUE_CACHE_NAME = 'upload-queue';

const applicantIdsByUri = new Map();

/** Returns `{ uri, sizeBytes }` of a temporary file that holds `blob`. */
export function createTemporaryFile(blob, applicantId = null) {
  const uri = URL.createObjectURL(blob);
  applicantIdsByUri.set(uri, applicantId);
  return { uri, sizeBytes: blob.size };
}

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function revokeUris(shouldRevoke) {
  for (const uri of [...applicantIdsByUri.keys()].filter(shouldRevoke)) {
    URL.revokeObjectURL(uri);
    applicantIdsByUri.delete(uri);
  }
}

// Unlike fetch, XMLHttpRequest reports upload progress.
function postBlob(blob, { url, headers, signal, onBytesSent }) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = event => onBytesSent(event.loaded);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () =>
      reject(new Error('The upload request got no response'));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

function findQueueFile(path) {
  return caches.match(`/${path}`, { cacheName: QUEUE_CACHE_NAME });
}

export const files = {
  async readHeader(uri, byteCount) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },

  createDownload({ applicantId, mimeType }) {
    const ranges = [];
    return {
      append: bytes => ranges.push(bytes),
      getUri: () =>
        createTemporaryFile(new Blob(ranges, { type: mimeType }), applicantId)
          .uri,
    };
  },
  deleteDownloads: applicantId =>
    revokeUris(uri => applicantIdsByUri.get(uri) === applicantId),
  hasTemporaryFile: uri => applicantIdsByUri.has(uri),
  deleteTemporaryFile: deletedUri => revokeUris(uri => uri === deletedUri),
  deleteTemporaryFiles: ({ retainedUris = [] } = {}) =>
    revokeUris(uri => !retainedUris.includes(uri)),

  async saveQueueFile(path, sourceUri) {
    const cache = await caches.open(QUEUE_CACHE_NAME);
    await cache.put(`/${path}`, new Response(await readBlob(sourceUri)));
  },
  hasQueueFile: async path => Boolean(await findQueueFile(path)),
  async listQueueFiles(directoryName) {
    const cache = await caches.open(QUEUE_CACHE_NAME);
    const paths = (await cache.keys()).map(request =>
      new URL(request.url).pathname.slice(1),
    );
    return paths.filter(path => path.startsWith(`${directoryName}/`));
  },
  async uploadQueueFile(path, request) {
    const response = await findQueueFile(path);
    return postBlob(await response.blob(), request);
  },
  async deleteQueueFile(path) {
    const cache = await caches.open(QUEUE_CACHE_NAME);
    await cache.delete(`/${path}`);
  },
  deleteQueueFiles: () => caches.delete(QUEUE_CACHE_NAME),
};
