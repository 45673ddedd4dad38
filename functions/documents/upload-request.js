import { unescape } from 'node:querystring';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { applicantRequestSchema } from '../applicants/request-schema.js';
import { MAX_CAMERA_PAGES, MAX_FILE_BYTES } from '../domain/limits.js';
import { detectMimeType } from '../domain/mime-type.js';
import { idSchema, parseInput } from '../platform/input.js';
import { maskTypedText } from '../redaction/typed-text.js';
import { kindSchema } from './document-record.js';

const MAX_FILE_NAME_LENGTH = 200;

const querySchema = applicantRequestSchema
  .extend({
    documentId: idSchema,
    kind: kindSchema,
    partIndex: z.coerce.number().int().min(0).default(0),
    partCount: z.coerce
      .number()
      .int()
      .max(MAX_CAMERA_PAGES, `Max ${MAX_CAMERA_PAGES} pages`)
      .default(1),
  })
  .refine(
    ({ partIndex, partCount }) => partIndex < partCount,
    'partIndex must be less than partCount',
  );

// The name is a percent-encoded header and not a query parameter, because the
// platform logs every URL and a file name often holds the client's name.
function parseFileName(header = '') {
  const name = unescape(header)
    .replace(/[\p{Cc}\p{Bidi_C}]/gu, '')
    .trim();
  return (
    [...maskTypedText(name)].slice(0, MAX_FILE_NAME_LENGTH).join('') ||
    'Document'
  );
}

function requireMimeType(bytes, partCount) {
  const mimeType = detectMimeType(bytes);
  if (!mimeType || (partCount > 1 && !mimeType.startsWith('image/'))) {
    throw new HttpsError(
      'invalid-argument',
      partCount > 1
        ? 'Each page must be a JPEG, PNG or HEIC photo.'
        : 'Cannot read file. Use a PDF, JPEG, PNG or HEIC file.',
      { reason: 'unsupportedType' },
    );
  }
  return mimeType;
}

/** Validates an upload's HTTP request. The type comes from the first bytes, never from the name or a header. */
export function parseUploadRequest(request) {
  const query = parseInput(querySchema, request.query);
  const bytes = request.rawBody ?? Buffer.alloc(0);
  if (bytes.length > MAX_FILE_BYTES) {
    throw new HttpsError('invalid-argument', 'Max 20 MB', {
      reason: 'fileTooLarge',
    });
  }
  return {
    ...query,
    bytes,
    mimeType: requireMimeType(bytes, query.partCount),
    fileName: parseFileName(request.get('x-file-name')),
  };
}
