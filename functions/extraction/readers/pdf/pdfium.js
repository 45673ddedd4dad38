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
export const OUTPUT = allocateMemory(OUTPUT_BYTE_COUNT);

let outputView = createOutputView();

export function readOutputFloat(index) {
  return getOutputView().floats[index];
}

export function readOutputDouble(index) {
  return getOutputView().doubles[index];
}

export function readOutputInteger(index) {
  return getOutputView().integers[index];
}

function getOutputView() {
  // Growing the WebAssembly memory detaches its buffer, which empties every view.
  if (outputView.floats.length === 0) outputView = createOutputView();
  return outputView;
}

function createOutputView() {
  const { buffer } = library.pdfium.HEAPU8;
  return {
    floats: new Float32Array(buffer, OUTPUT),
    doubles: new Float64Array(buffer, OUTPUT),
    integers: new Int32Array(buffer, OUTPUT),
  };
}

/** Returns a view of PDFium's memory, valid until PDFium next allocates. */
export function viewMemory(pointer, byteCount) {
  return library.pdfium.HEAPU8.subarray(pointer, pointer + byteCount);
}

/** Copies `bytes` into PDFium's memory. The caller frees the returned pointer. */
export function copyToMemory(bytes) {
  const pointer = allocateMemory(bytes.length);
  viewMemory(pointer, bytes.length).set(bytes);
  return pointer;
}

/**
 * Copies out the result of a C function that takes (buffer, length), fills the
 * buffer if it is large enough, and returns the length that it needs.
 */
export function readOutputBuffer(fillBuffer) {
  const byteCount = fillBuffer(0, 0);
  const pointer = allocateMemory(byteCount);
  try {
    fillBuffer(pointer, byteCount);
    return Buffer.from(viewMemory(pointer, byteCount));
  } finally {
    pdfium.free(pointer);
  }
}

/** Address 0 is writable in WebAssembly, so an unchecked null pointer would corrupt PDFium. */
function allocateMemory(byteCount) {
  const pointer = pdfium.malloc(byteCount);
  if (!pointer) throw new RangeError(`malloc(${byteCount}) failed in PDFium.`);
  return pointer;
}
