import { sumBy } from '../../../domain/collections.js';
import { getMedian } from '../geometry.js';

// On a photographed page, rows and columns are each a family of straight lines. A family
// is { slope, convergence }: the line that crosses the page's central axis at
// `offset` has the gradient slope + convergence * offset. Coordinates here are
// relative to the centre of the page, in units of its longer side.

const MIN_LINE_ASPECT_RATIO = 4;
const MIN_SEGMENT_COUNT = 12;
const SEARCH_STEP_COUNT = 8;
// Tolerances are in text heights, and radii in gradients.
const ROW_SEARCH = {
  tolerance: 0.15,
  slopeRadius: 0.006,
  convergenceRadius: 0.02,
};
const COLUMN_SEARCH = {
  tolerance: 0.25,
  slopeRadius: 0.06,
  convergenceRadius: 0.24,
};
const GRADIENT_OUTLIER_SCALE = 0.01;
const REWEIGHTING_PASS_COUNT = 5;
// Keeps the convergence near zero when all lines lie at about the same height.
const MIN_OFFSET_VARIANCE = 0.0005;

/**
 * Estimates a page's skew and perspective from its text segments.
 * @returns {{ getRowAngle(point): number, deskewPoint(point): { x, y } }} Both take
 *   pixels. After `deskewPoint`, a row has one y and a column has one x.
 */
export function estimateSkew(segments, { width, height }) {
  const unit = Math.max(width, height);
  const normalisePoint = ({ x, y }) => ({
    x: (x - width / 2) / unit,
    y: (y - height / 2) / unit,
  });
  const normalisedSegments = segments.map(segment => ({
    ...normalisePoint(segment),
    width: segment.width / unit,
    height: segment.height / unit,
    angle: segment.angle,
  }));
  const rows = fitRows(normalisedSegments);
  const columns = fitColumns(normalisedSegments, rows);
  return {
    getRowAngle(point) {
      const { x, y } = normalisePoint(point);
      return Math.atan(rows.slope + rows.convergence * getOffset(rows, x, y));
    },
    deskewPoint(point) {
      const { x, y } = normalisePoint(point);
      return {
        x: getOffset(columns, y, x) * unit + width / 2,
        y: getOffset(rows, x, y) * unit + height / 2,
      };
    },
  };
}

/** Returns the offset of the family's line through a point. */
function getOffset({ slope, convergence }, along, across) {
  return (across - slope * along) / (1 + convergence * along);
}

/** Segment angles give a first estimate; cells that share a row then refine it. */
function fitRows(segments) {
  const lineFamily = fitGradients(
    segments.filter(
      ({ width, height }) => width >= height * MIN_LINE_ASPECT_RATIO,
    ),
  );
  const centres = segments.map(({ x, y }) => ({ along: x, across: y }));
  return searchLineFamily(lineFamily, [centres], segments, ROW_SEARCH);
}

/** Columns show only in the left and right edges that segments share. */
function fitColumns(segments, rows) {
  const edges = [-0.5, 0.5].map(side =>
    segments.map(({ x, y, width }) => ({
      along: y + side * width * rows.slope,
      across: x + side * width,
    })),
  );
  return searchLineFamily(
    { slope: -rows.slope, convergence: 0 },
    edges,
    segments,
    COLUMN_SEARCH,
  );
}

/** Iteratively reweighted least squares of gradient on height, weighting long lines more. */
function fitGradients(lines) {
  if (lines.length === 0) return { slope: 0, convergence: 0 };
  const samples = lines.map(({ y, width, angle }) => ({
    y,
    width,
    gradient: Math.tan(angle),
  }));
  let slope = getMedian(samples.map(sample => sample.gradient));
  let convergence = 0;
  for (let pass = 0; pass < REWEIGHTING_PASS_COUNT; pass += 1) {
    const weightedSamples = samples.map(({ y, width, gradient }) => {
      const residual =
        (gradient - slope - convergence * y) / GRADIENT_OUTLIER_SCALE;
      return { y, gradient, weight: width ** 2 / (1 + residual ** 2) };
    });
    const getMean = getValue =>
      sumBy(weightedSamples, sample => getValue(sample) * sample.weight) /
      sumBy(weightedSamples, sample => sample.weight);
    const meanY = getMean(({ y }) => y);
    const variance = getMean(({ y }) => (y - meanY) ** 2);
    convergence =
      getMean(({ y, gradient }) => (y - meanY) * gradient) /
      (variance + MIN_OFFSET_VARIANCE);
    slope = getMean(({ gradient }) => gradient) - convergence * meanY;
  }
  return { slope, convergence };
}

/** Searches a coarse grid around `initialLineFamily`, then a fine one, for the best alignment. */
function searchLineFamily(
  initialLineFamily,
  pointSets,
  segments,
  { tolerance, slopeRadius, convergenceRadius },
) {
  if (segments.length < MIN_SEGMENT_COUNT) return initialLineFamily;
  const maxDistance =
    2 * tolerance * getMedian(segments.map(segment => segment.height));
  const scoreLineFamily = lineFamily => {
    // A departure from the first estimate must score higher than a coincidental alignment.
    const penalty =
      ((lineFamily.slope - initialLineFamily.slope) / slopeRadius) ** 2 +
      ((lineFamily.convergence - initialLineFamily.convergence) /
        convergenceRadius) **
        2;
    return (
      sumBy(pointSets, points =>
        countAlignedPairs(lineFamily, points, maxDistance),
      ) - penalty
    );
  };
  let best = {
    lineFamily: initialLineFamily,
    score: scoreLineFamily(initialLineFamily),
  };
  for (const stepSize of [1 / SEARCH_STEP_COUNT, 1 / SEARCH_STEP_COUNT ** 2]) {
    const centre = best.lineFamily;
    for (
      let slopeStep = -SEARCH_STEP_COUNT;
      slopeStep <= SEARCH_STEP_COUNT;
      slopeStep += 1
    ) {
      for (
        let convergenceStep = -SEARCH_STEP_COUNT;
        convergenceStep <= SEARCH_STEP_COUNT;
        convergenceStep += 1
      ) {
        const lineFamily = {
          slope: centre.slope + slopeStep * stepSize * slopeRadius,
          convergence:
            centre.convergence + convergenceStep * stepSize * convergenceRadius,
        };
        const score = scoreLineFamily(lineFamily);
        if (score > best.score) best = { lineFamily, score };
      }
    }
  }
  return best.lineFamily;
}

/** Counts the pairs of points on one line of the family; a near miss counts in part. */
function countAlignedPairs(lineFamily, points, maxDistance) {
  const offsets = new Float64Array(
    points.map(({ along, across }) => getOffset(lineFamily, along, across)),
  ).sort();
  let pairCount = 0;
  for (let first = 0; first < offsets.length; first += 1) {
    for (let second = first + 1; second < offsets.length; second += 1) {
      const distance = (offsets[second] - offsets[first]) / maxDistance;
      if (distance >= 1) break;
      pairCount += (1 - distance ** 2) ** 2;
    }
  }
  return pairCount;
}
