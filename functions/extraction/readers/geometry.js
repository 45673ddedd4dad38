// A rectangle is { left, top, right, bottom } with top <= bottom.
// A bounding box is { x, y, width, height } in fractions of the page.
// A matrix is the PDF affine transform [a, b, c, d, e, f].

const BOUNDING_BOX_PRECISION = 10_000;

export function getArea({ left, top, right, bottom }) {
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

export function intersectRectangles(first, second) {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function uniteRectangles(rectangles) {
  let { left, top, right, bottom } = rectangles[0];
  for (const rectangle of rectangles) {
    left = Math.min(left, rectangle.left);
    top = Math.min(top, rectangle.top);
    right = Math.max(right, rectangle.right);
    bottom = Math.max(bottom, rectangle.bottom);
  }
  return { left, top, right, bottom };
}

export function hasOverlap(first, second) {
  return (
    first.top < second.bottom &&
    second.top < first.bottom &&
    first.left < second.right &&
    second.left < first.right
  );
}

/** Whether the centre of `inner` lies within `outer`. */
export function containsCentre(outer, inner) {
  const x = (inner.left + inner.right) / 2;
  const y = (inner.top + inner.bottom) / 2;
  return (
    y >= outer.top && y <= outer.bottom && x >= outer.left && x <= outer.right
  );
}

/** Returns the matrix that applies `first`, then `second`. */
export function multiplyMatrices(first, second) {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

/** Returns the rectangle that encloses the corners (x1, y1) and (x2, y2) after `matrix`. */
export function transformRectangle(matrix, x1, y1, x2, y2) {
  const x = (x1 + x2) / 2;
  const y = (y1 + y2) / 2;
  const centreX = matrix[0] * x + matrix[2] * y + matrix[4];
  const centreY = matrix[1] * x + matrix[3] * y + matrix[5];
  const radiusX =
    Math.abs(matrix[0] * (x2 - x)) + Math.abs(matrix[2] * (y2 - y));
  const radiusY =
    Math.abs(matrix[1] * (x2 - x)) + Math.abs(matrix[3] * (y2 - y));
  return {
    left: centreX - radiusX,
    top: centreY - radiusY,
    right: centreX + radiusX,
    bottom: centreY + radiusY,
  };
}

/** Converts a rectangle to a bounding box, clamped to a page of the given size. */
export function toBoundingBox(rectangle, { width, height }) {
  const left = quantiseFraction(rectangle.left / width);
  const top = quantiseFraction(rectangle.top / height);
  const right = quantiseFraction(rectangle.right / width);
  const bottom = quantiseFraction(rectangle.bottom / height);
  return {
    x: left / BOUNDING_BOX_PRECISION,
    y: top / BOUNDING_BOX_PRECISION,
    width: (right - left) / BOUNDING_BOX_PRECISION,
    height: (bottom - top) / BOUNDING_BOX_PRECISION,
  };
}

/** Converts a bounding box to a rectangle on a page of the given size. */
export function toRectangle(boundingBox, { width, height }) {
  return {
    left: boundingBox.x * width,
    top: boundingBox.y * height,
    right: (boundingBox.x + boundingBox.width) * width,
    bottom: (boundingBox.y + boundingBox.height) * height,
  };
}

/** Returns the lower median of a non-empty list. */
export function getMedian(values) {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)];
}

function quantiseFraction(fraction) {
  return Math.round(
    Math.min(1, Math.max(0, fraction)) * BOUNDING_BOX_PRECISION,
  );
}
