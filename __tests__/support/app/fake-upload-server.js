export const SIGNED_IN_FIREBASE = {
  functionsUrl: 'https://functions.test',
  auth: {
    authStateReady: async () => {},
    currentUser: { getIdToken: async () => 'id-token' },
  },
};

export function buildErrorResponse(httpStatus, status, message, reason = null) {
  return {
    status: httpStatus,
    body: JSON.stringify({ error: { status, message, reason } }),
  };
}

/** Answers the uploads of `files` as uploadDocument does. `documents` maps each id to the text of its parts. */
export function attachUploadServer(files) {
  const partsById = new Map();
  const documents = new Map();

  files.uploadQueueFile = jest.fn(async (path, { url }) => {
    const { documentId, partIndex, partCount } = Object.fromEntries(
      new URL(url).searchParams,
    );
    const parts = partsById.get(documentId) ?? [];
    parts[partIndex] = files.queueFiles.get(path).toString();
    partsById.set(documentId, parts);
    if (parts.length === Number(partCount)) {
      documents.set(documentId, parts);
    }
    return {
      status: 200,
      body: JSON.stringify({ isComplete: documents.has(documentId) }),
    };
  });

  return { documents, handleRequest: files.uploadQueueFile };
}
