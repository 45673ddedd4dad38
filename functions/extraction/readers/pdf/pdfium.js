import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';

const OUTPUT_BYTE_COUNT = 32;

const wasmPath = createRequire(import.meta.url).resolve(
  '@embedpdf/pdfium/pdfium.wasm',
);
const library = await init({ wasmBinary: await readFile(wasmPath) });
library.PDFiumExt_Init();

/**
 * PDFium's C API. Every argument that the readers pass is a number, so they call
 * the WebAssembly exports and skip the per-call marshalling of the `cwrap` wrappers.
 */
export const pdfium = library.pdfium.wasmExports;

/** Shared destination of C output parameters, valid until the next call that uses it. */
export const OUTPUT = pdfium.malloc(OUTPUT_BYTE_COUNT);

export function readOutputFloat(index) {
  return library.pdfium.HEAPF32[OUTPUT / 4 + index];
}

export function readOutputDouble(index) {
  return library.pdfium.HEAPF64[OUTPUT / 8 + index];
}

export function readOutputInteger(index) {
  return library.pdfium.HEAP32[OUTPUT / 4 + index];
}

/** Returns a view of PDFium's memory, valid until PDFium next allocates. */
export function viewMemory(pointer, byteCount) {
  return library.pdfium.HEAPU8.subarray(pointer, pointer + byteCount);
}

/** Copies `bytes` into PDFium's memory. The caller frees the returned pointer. */
export function copyToMemory(bytes) {
  const pointer = pdfium.malloc(bytes.length);
  viewMemory(pointer, bytes.length).set(bytes);
  return pointer;
}

/**
 * Copies out the result of a C function that takes (buffer, length), fills the
 * buffer if it is large enough, and returns the length that it needs.
 */
export function readOutputBuffer(fillBuffer) {
  const byteCount = fillBuffer(0, 0);
  const pointer = pdfium.malloc(byteCount);
  try {
    fillBuffer(pointer, byteCount);
    return Buffer.from(viewMemory(pointer, byteCount));
  } finally {
    pdfium.free(pointer);
  }
}
