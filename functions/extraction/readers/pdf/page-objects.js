import { getArea, intersectRectangles } from '../geometry.js';
import {
  createParent,
  isConditionalObject,
  readBounds,
  readClip,
  readFill,
  readMatrix,
} from './graphics-state.js';
import {
  OUTPUT,
  pdfium,
  readOutputFloat,
  readOutputInteger,
} from './pdfium.js';

const OBJECT_TYPES = [null, 'text', 'path', 'image', 'shading', 'form'];
const FPDF_FILLMODE_NONE = 0;
const FPDF_SEGMENT_MOVETO = 2;
const RECTANGLE_SEGMENT_COUNT = 5;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
// A thinner stroke is a rule or a border, which cannot cover a character.
const MIN_COVERING_STROKE_POINTS = 4;
// In square points. A smaller loss to clipping is rounding, and cannot hide a number.
const MAX_TRIMMED_AREA = 100;

/**
 * Lists what a page draws, including the content of nested form XObjects.
 * Coordinates are the viewport's, and `zIndex` is the painting order.
 * @returns {{ texts: Map<number, object>, graphics: object[] }} Text objects by
 *   PDFium handle, and the images, shadings and paths that paint an area.
 */
export function listPageObjects(pageHandle, viewport) {
  const objects = { texts: new Map(), graphics: [] };
  const clip = {
    left: 0,
    top: 0,
    right: viewport.width,
    bottom: viewport.height,
  };
  const parent = createParent({
    matrix: viewport.matrix,
    clip,
    isConditional: false,
  });
  const objectCount = pdfium.FPDFPage_CountObjects(pageHandle);
  for (let index = 0; index < objectCount; index += 1) {
    collectObject(
      pdfium.FPDFPage_GetObject(pageHandle, index),
      parent,
      objects,
    );
  }
  return objects;
}

/** Calls `callback` while `objects` are left out of rendering and text extraction. */
export function withoutObjects(objects, callback) {
  for (const { handle } of objects) pdfium.FPDFPageObj_SetIsActive(handle, 0);
  try {
    return callback();
  } finally {
    for (const { handle } of objects) pdfium.FPDFPageObj_SetIsActive(handle, 1);
  }
}

function collectObject(handle, parent, objects) {
  const type = OBJECT_TYPES[pdfium.FPDFPageObj_GetType(handle)];
  const zIndex = objects.texts.size + objects.graphics.length;
  if (type === 'text') {
    objects.texts.set(handle, describeText(handle, parent, zIndex));
  } else if (type === 'form') {
    const form = createParent({
      matrix: readMatrix(handle, parent),
      clip: readClip(handle, parent),
      isConditional:
        isConditionalObject(handle, parent) || readFill(handle).alpha < 255,
    });
    const childCount = pdfium.FPDFFormObj_CountObjects(handle);
    for (let index = 0; index < childCount; index += 1) {
      collectObject(pdfium.FPDFFormObj_GetObject(handle, index), form, objects);
    }
  } else if (
    type !== 'path' ||
    isFilled(handle) ||
    hasWideStroke(handle, parent)
  ) {
    objects.graphics.push(describeGraphic(handle, type, parent, zIndex));
  }
}

function describeText(handle, parent, zIndex) {
  const matrix = readMatrix(handle, parent);
  pdfium.FPDFTextObj_GetFontSize(handle, OUTPUT);
  // A negative font size turns the text by 180 degrees.
  const size = readOutputFloat(0);
  return {
    handle,
    zIndex,
    fontSize: Math.abs(size) * Math.sqrt(matrix[2] ** 2 + matrix[3] ** 2),
    angleDegrees:
      (Math.atan2(matrix[1] * size, matrix[0] * size) * 180) / Math.PI,
    isPainted:
      pdfium.FPDFTextObj_GetTextRenderMode(handle) !==
      FPDF_TEXTRENDERMODE_INVISIBLE,
    fill: readFill(handle),
    isConditional: isConditionalObject(handle, parent),
    bounds: readBounds(handle, parent),
    clip: readClip(handle, parent),
  };
}

function describeGraphic(handle, type, parent, zIndex) {
  const unclippedBounds = readBounds(handle, parent);
  const bounds = intersectRectangles(unclippedBounds, readClip(handle, parent));
  return {
    handle,
    type,
    zIndex,
    bounds,
    isCropped: getArea(unclippedBounds) - getArea(bounds) > MAX_TRIMMED_AREA,
    fill:
      type === 'path' && isFilled(handle) && hasOneSubpath(handle)
        ? readFill(handle)
        : null,
    segmentCount: type === 'path' ? pdfium.FPDFPath_CountSegments(handle) : 0,
    pixelCount: type === 'image' ? readPixelCount(handle) : 0,
  };
}

/** A path with several subpaths may be a frame, whose colour does not fill its bounds. */
function hasOneSubpath(pathHandle) {
  const segmentCount = pdfium.FPDFPath_CountSegments(pathHandle);
  if (segmentCount <= RECTANGLE_SEGMENT_COUNT) return true;
  for (let index = 1; index < segmentCount; index += 1) {
    const segment = pdfium.FPDFPath_GetPathSegment(pathHandle, index);
    if (pdfium.FPDFPathSegment_GetType(segment) === FPDF_SEGMENT_MOVETO)
      return false;
  }
  return true;
}

function isFilled(pathHandle) {
  pdfium.FPDFPath_GetDrawMode(pathHandle, OUTPUT, OUTPUT + 4);
  return readOutputInteger(0) !== FPDF_FILLMODE_NONE;
}

function hasWideStroke(pathHandle, parent) {
  const [a, b] = readMatrix(pathHandle, parent);
  pdfium.FPDFPageObj_GetStrokeWidth(pathHandle, OUTPUT);
  return readOutputFloat(0) * Math.hypot(a, b) >= MIN_COVERING_STROKE_POINTS;
}

function readPixelCount(imageHandle) {
  const isSet = pdfium.FPDFImageObj_GetImagePixelSize(
    imageHandle,
    OUTPUT,
    OUTPUT + 4,
  );
  return isSet ? readOutputInteger(0) * readOutputInteger(1) : 0;
}
