import { UnreadableFileError } from '../unreadable-file-error.js';
import { copyToMemory, OUTPUT, pdfium, readOutputDouble } from './pdfium.js';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ANNOT_LINK = 2;
const FLAT_NORMALDISPLAY = 0;

/**
 * Opens a PDF, awaits `callback({ handle, formHandle, pageCount })` and closes it.
 * A PDF with only an owner password opens like any other.
 * @throws {UnreadableFileError}
 */
export async function withDocument(bytes, callback) {
  const pointer = copyToMemory(bytes);
  const handle = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, 0);
  if (!handle) {
    const needsPassword = pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD;
    pdfium.free(pointer);
    throw new UnreadableFileError(
      needsPassword ? 'passwordProtected' : 'corrupt',
    );
  }
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const formHandle = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  try {
    const pageCount = pdfium.FPDF_GetPageCount(handle);
    if (pageCount === 0) throw new UnreadableFileError('empty');
    return await callback({ handle, formHandle, pageCount });
  } finally {
    pdfium.PDFiumExt_ExitFormFillEnvironment(formHandle);
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
    pdfium.FPDF_CloseDocument(handle);
    pdfium.free(pointer);
  }
}

/**
 * Calls the synchronous `callback(pageHandle)` on a page as a viewer shows it,
 * form values and annotations included.
 */
export function withPage(document, pageNumber, callback) {
  const pageHandle = loadPage(document, pageNumber);
  if (!hasDrawnAnnotation(pageHandle))
    return callAndClose(pageHandle, callback);
  // Flattening takes effect only when the page is loaded again.
  callAndClose(pageHandle, () => flattenAnnotations(document, pageHandle));
  return withUnflattenedPage(document, pageNumber, callback);
}

/** Like `withPage`, but on the page's own content, without its annotations. */
export function withUnflattenedPage(document, pageNumber, callback) {
  return callAndClose(loadPage(document, pageNumber), callback);
}

/** Moves a page's form values and annotations into its content, in memory only. */
export function flattenPage(document, pageNumber) {
  withUnflattenedPage(document, pageNumber, pageHandle => {
    if (hasDrawnAnnotation(pageHandle))
      flattenAnnotations(document, pageHandle);
  });
}

/**
 * Describes the page after its /Rotate and a further `rotation` (clockwise degrees):
 * its size in points, and the matrix from PDF space to top-left coordinates.
 */
export function getViewport(pageHandle, rotation) {
  const sides = [
    pdfium.FPDF_GetPageWidthF(pageHandle),
    pdfium.FPDF_GetPageHeightF(pageHandle),
  ];
  const [width, height] = rotation % 180 === 0 ? sides : sides.reverse();
  const getCorner = (x, y) => {
    pdfium.FPDF_DeviceToPage(
      pageHandle,
      0,
      0,
      1,
      1,
      rotation / 90,
      x,
      y,
      OUTPUT,
      OUTPUT + 8,
    );
    return { x: readOutputDouble(0), y: readOutputDouble(1) };
  };
  const origin = getCorner(0, 0);
  const topRight = getCorner(1, 0);
  const bottomLeft = getCorner(0, 1);
  const a = (topRight.x - origin.x) / width;
  const b = (bottomLeft.x - origin.x) / height;
  const c = (topRight.y - origin.y) / width;
  const d = (bottomLeft.y - origin.y) / height;
  const e = -(a * origin.x + c * origin.y);
  const f = -(b * origin.x + d * origin.y);
  return { width, height, rotation, matrix: [a, b, c, d, e, f] };
}

function loadPage({ handle }, pageNumber) {
  const pageHandle = pdfium.FPDF_LoadPage(handle, pageNumber - 1);
  if (!pageHandle) throw new UnreadableFileError('corrupt');
  return pageHandle;
}

function callAndClose(pageHandle, callback) {
  try {
    return callback(pageHandle);
  } finally {
    pdfium.FPDF_ClosePage(pageHandle);
  }
}

function flattenAnnotations({ formHandle }, pageHandle) {
  // The form environment generates the appearance of fields that lack one.
  pdfium.FORM_OnAfterLoadPage(pageHandle, formHandle);
  pdfium.FORM_OnBeforeClosePage(pageHandle, formHandle);
  pdfium.FPDFPage_Flatten(pageHandle, FLAT_NORMALDISPLAY);
}

/** EPDFPage_GetAnnotRaw needs no loaded page, but leaks memory on every call. */
function hasDrawnAnnotation(pageHandle) {
  const annotationCount = pdfium.FPDFPage_GetAnnotCount(pageHandle);
  for (let index = 0; index < annotationCount; index += 1) {
    const annotation = pdfium.FPDFPage_GetAnnot(pageHandle, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    if (subtype !== FPDF_ANNOT_LINK) return true;
  }
  return false;
}
