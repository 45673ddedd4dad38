import {
  intersectRectangles,
  multiplyMatrices,
  transformRectangle,
  uniteRectangles,
} from '../geometry.js';
import {
  OUTPUT,
  pdfium,
  readOutputFloat,
  readOutputInteger,
} from './pdfium.js';

const OPTIONAL_CONTENT_MARK = Buffer.from('OC\0', 'utf16le');

/**
 * Describes a page or a form XObject, as the `parent` of the objects that it draws.
 * Chromium writes one object for each glyph, and they share their clip and marks, so
 * those are read once and cached by PDFium's pointer to them.
 */
export function createParent({ matrix, clip, isConditional }) {
  return {
    matrix,
    clip,
    isConditional,
    clipsByPointer: new Map(),
    isOptionalByMark: new Map(),
  };
}

/** Returns the matrix from the object's space to the viewport. */
export function readMatrix(handle, parent) {
  pdfium.FPDFPageObj_GetMatrix(handle, OUTPUT);
  const matrix = [
    readOutputFloat(0),
    readOutputFloat(1),
    readOutputFloat(2),
    readOutputFloat(3),
    readOutputFloat(4),
    readOutputFloat(5),
  ];
  return multiplyMatrices(matrix, parent.matrix);
}

/** Returns the object's rectangle in the viewport, before clipping. */
export function readBounds(handle, parent) {
  pdfium.FPDFPageObj_GetBounds(
    handle,
    OUTPUT,
    OUTPUT + 4,
    OUTPUT + 8,
    OUTPUT + 12,
  );
  return transformRectangle(
    parent.matrix,
    readOutputFloat(0),
    readOutputFloat(1),
    readOutputFloat(2),
    readOutputFloat(3),
  );
}

/** Returns luminance and alpha from 0 to 255. An unset colour is opaque black. */
export function readFill(handle) {
  const isSet = pdfium.FPDFPageObj_GetFillColor(
    handle,
    OUTPUT,
    OUTPUT + 4,
    OUTPUT + 8,
    OUTPUT + 12,
  );
  if (!isSet) return { luminance: 0, alpha: 255 };
  const luminance =
    0.3 * readOutputInteger(0) +
    0.59 * readOutputInteger(1) +
    0.11 * readOutputInteger(2);
  return { luminance, alpha: readOutputInteger(3) };
}

/** Whether an optional layer or a translucent parent decides if the object shows. */
export function isConditionalObject(handle, parent) {
  const { isOptionalByMark } = parent;
  const markCount = pdfium.FPDFPageObj_CountMarks(handle);
  for (let index = 0; index < markCount; index += 1) {
    const mark = pdfium.FPDFPageObj_GetMark(handle, index);
    if (!isOptionalByMark.has(mark))
      isOptionalByMark.set(mark, isOptionalContentMark(mark));
    if (isOptionalByMark.get(mark)) return true;
  }
  return parent.isConditional;
}

/** Returns the rectangle that encloses the object's clipping region. */
export function readClip(handle, parent) {
  const { clipsByPointer } = parent;
  const clipPath = pdfium.FPDFPageObj_GetClipPath(handle);
  const pathCount = pdfium.FPDFClipPath_CountPaths(clipPath);
  let { clip } = parent;
  for (let pathIndex = 0; pathIndex < pathCount; pathIndex += 1) {
    const pointer = pdfium.FPDFClipPath_GetPathSegment(clipPath, pathIndex, 0);
    if (!pointer) continue;
    if (!clipsByPointer.has(pointer))
      clipsByPointer.set(pointer, readPathBounds(clipPath, pathIndex, parent));
    clip = intersectRectangles(clip, clipsByPointer.get(pointer));
  }
  return clip;
}

function isOptionalContentMark(mark) {
  pdfium.FPDFPageObjMark_GetName(
    mark,
    OUTPUT,
    OPTIONAL_CONTENT_MARK.length,
    OUTPUT + 8,
  );
  return (
    readOutputInteger(2) === OPTIONAL_CONTENT_MARK.length &&
    readOutputInteger(0) === OPTIONAL_CONTENT_MARK.readInt32LE()
  );
}

function readPathBounds(clipPath, pathIndex, parent) {
  const length = pdfium.FPDFClipPath_CountPathSegments(clipPath, pathIndex);
  const points = Array.from({ length }, (_, index) => {
    const segment = pdfium.FPDFClipPath_GetPathSegment(
      clipPath,
      pathIndex,
      index,
    );
    pdfium.FPDFPathSegment_GetPoint(segment, OUTPUT, OUTPUT + 4);
    const x = readOutputFloat(0);
    const y = readOutputFloat(1);
    return transformRectangle(parent.matrix, x, y, x, y);
  });
  return uniteRectangles(points);
}
