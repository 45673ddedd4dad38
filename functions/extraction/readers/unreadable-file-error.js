import {
  MAX_IMAGE_PIXELS,
  MAX_OCR_PAGE_COUNT,
  MAX_PAGE_COUNT,
} from './limits.js';

const FAILURES = {
  empty: {
    reason: 'Cannot read file',
    hint: 'This file is empty. Ask for it again, or download a fresh copy.',
  },
  unsupported: {
    reason: 'Cannot read file',
    hint: 'This is not a PDF, JPEG, PNG or HEIC file. Save it as a PDF, or take a photo of it.',
  },
  corrupt: {
    reason: 'Cannot read file',
    hint: 'This file is damaged or incomplete. Ask for a fresh copy, or take a photo of the original.',
  },
  passwordProtected: {
    reason: 'Cannot read file',
    hint: 'This PDF needs a password. Open it with the password, print it to a new PDF and upload that copy.',
  },
  tooManyPages: {
    reason: 'Too many pages',
    hint: `Attesta reads up to ${MAX_PAGE_COUNT} pages in one PDF. Split it and upload each part.`,
  },
  tooManyOcrPages: {
    reason: 'Too many pages',
    hint: `Attesta reads up to ${MAX_OCR_PAGE_COUNT} scanned pages in one PDF. Split it, or ask for the original PDF.`,
  },
  tooManyPixels: {
    reason: 'Image too large',
    hint: `Attesta reads images up to ${MAX_IMAGE_PIXELS / 1e6} megapixels. Scan or photograph it at a lower resolution.`,
  },
};

/** A permanent failure of the file itself. `reason` and `hint` are shown to the user. */
export class UnreadableFileError extends Error {
  /**
   * @param {keyof FAILURES} code
   * @param {ErrorOptions} [options]
   */
  constructor(code, options) {
    const { reason, hint } = FAILURES[code];
    super(reason, options);
    this.name = 'UnreadableFileError';
    this.code = code;
    this.reason = reason;
    this.hint = hint;
  }
}
