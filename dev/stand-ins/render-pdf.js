import { init } from '@embedpdf/pdfium';
import wasmUrl from '@embedpdf/pdfium/pdfium.wasm';

const PAGE_WIDTH_PIXELS = 1200;
const BYTES_PER_PIXEL = 4;
const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

async function fetchBytes(url) {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

function renderPage(pdfium, page) {
  const aspectRatio =
    pdfium.FPDF_GetPageWidthF(page) / pdfium.FPDF_GetPageHeightF(page);
  const width = PAGE_WIDTH_PIXELS;
  const height = Math.round(width / aspectRatio);
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    page,
    0,
    0,
    width,
    height,
    0,
    FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
  );
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = new Uint8ClampedArray(
    pdfium.pdfium.HEAPU8.subarray(
      start,
      start + width * height * BYTES_PER_PIXEL,
    ),
  );
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.FPDF_ClosePage(page);

  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    .putImageData(new ImageData(pixels, width, height), 0, 0);
  return canvas.convertToBlob();
}

/** Yields `{ uri, pageCount }` with an image of each page in turn. Headless Chromium has no PDF viewer of its own. */
export async function* renderPdfPages(pdfUri) {
  const pdfium = await init({
    wasmBinary: await fetchBytes(wasmUrl),
    locateFile: () => wasmUrl,
  });
  pdfium.PDFiumExt_Init();
  const bytes = await fetchBytes(pdfUri);
  const address = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.pdfium.HEAPU8.set(bytes, address);
  const pdfDocument = pdfium.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!pdfDocument) {
    throw new Error(
      `FPDF_LoadMemDocument failed with error ${pdfium.FPDF_GetLastError()}`,
    );
  }
  const pageCount = pdfium.FPDF_GetPageCount(pdfDocument);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const image = await renderPage(
      pdfium,
      pdfium.FPDF_LoadPage(pdfDocument, pageIndex),
    );
    yield { uri: URL.createObjectURL(image), pageCount };
  }
}
