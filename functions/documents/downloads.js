import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { requireReadAccess } from '../applicants/access.js';
import { getDocumentRef } from '../applicants/references.js';
import { DOWNLOAD_RANGE_BYTES } from '../domain/limits.js';
import { readRecord } from '../platform/database.js';
import { authenticateRequest, handleRequest } from '../platform/http.js';
import { idSchema, parseInput } from '../platform/input.js';
import { readFile, readFileRange, requireFile } from '../storage/files.js';

const HTTP_PARTIAL_CONTENT = 206;

const fileQuerySchema = z.object({ applicantId: idSchema, fileKey: idSchema });

const pageQuerySchema = z.object({
  applicantId: idSchema,
  documentId: idSchema,
  pageNumber: z.coerce.number().int(),
});

async function authorizeDownload(request, querySchema) {
  const user = await authenticateRequest(request);
  const query = parseInput(querySchema, request.query);
  await requireReadAccess(user, query.applicantId);
  return query;
}

/** Returns the first requested byte range, with an exclusive `end`, cut to the response limit. */
function parseRange(request, sizeBytes) {
  // `request.range` returns undefined without the header, and a negative number for an invalid one.
  const ranges = request.range(sizeBytes);
  if (ranges === undefined && sizeBytes <= DOWNLOAD_RANGE_BYTES) {
    return { start: 0, end: sizeBytes };
  }
  if (ranges?.type !== 'bytes') {
    throw new HttpsError(
      'out-of-range',
      `Expected a Range header within bytes 0-${sizeBytes - 1}`,
    );
  }
  const [{ start, end }] = ranges;
  return { start, end: Math.min(end + 1, start + DOWNLOAD_RANGE_BYTES) };
}

function sendPrivateBytes(response, mimeType, bytes) {
  response
    .set({
      'Content-Type': mimeType,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    })
    .end(bytes);
}

async function sendFileRange(request, response) {
  const address = await authorizeDownload(request, fileQuerySchema);
  const file = await requireFile(address);
  const { start, end } = parseRange(request, file.sizeBytes);
  const bytes = await readFileRange(file, { start, end });
  if (request.get('range')) {
    response.status(HTTP_PARTIAL_CONTENT).set({
      'Content-Range': `bytes ${start}-${end - 1}/${file.sizeBytes}`,
      'Access-Control-Expose-Headers': 'Content-Range',
    });
  }
  sendPrivateBytes(response, file.mimeType, bytes);
}

// Page images are rendered for each request, so the original is the only stored copy.
async function sendPageImage(request, response) {
  const query = await authorizeDownload(request, pageQuerySchema);
  const document = await readRecord(getDocumentRef(query));
  const page = document?.pages.find(
    ({ pageNumber }) => pageNumber === query.pageNumber,
  );
  if (!page) {
    throw new HttpsError('not-found', 'This page is no longer available.');
  }
  const { renderPageImage } = await import('../extraction/readers/index.js');
  const image = await renderPageImage(await readFile(document), page);
  sendPrivateBytes(response, 'image/jpeg', image);
}

export function handleFileDownload(request, response) {
  return handleRequest(
    { method: 'GET', handler: sendFileRange },
    request,
    response,
  );
}

export function handlePageImageDownload(request, response) {
  return handleRequest(
    { method: 'GET', handler: sendPageImage },
    request,
    response,
  );
}
