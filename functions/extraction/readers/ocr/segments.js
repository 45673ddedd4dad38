import { getMedian } from '../geometry.js';

// A shorter segment's own angle is mostly rounding error.
const MIN_RELIABLE_ASPECT_RATIO = 12;
// Distances and sizes are in text heights.
const MIN_VERTICAL_LENGTH = 2.5;
const MAX_JOIN_GAP = 0.2;
const MAX_ROW_OFFSET = 0.3;
const MAX_HEIGHT_RATIO = 1.5;
const MAX_CHARACTER_ASPECT_RATIO = 1.5;

/** Returns the segments that run up or down an upright page, such as margin notes. */
export function listVerticalSegments(segments) {
  if (segments.length === 0) return [];
  const textHeight = getMedian(
    segments.map(({ width, height }) => Math.min(width, height)),
  );
  return segments.filter(
    ({ width, height }) =>
      height >= Math.max(width, textHeight) * MIN_VERTICAL_LENGTH,
  );
}

/**
 * Aligns segments with the page's rows, and joins those that touch: read apart,
 * both would report the character where they meet.
 */
export function alignSegments(segments, skew) {
  const joinedSegments = [];
  for (const segment of [...segments].sort(
    (first, second) => getLeft(first) - getLeft(second),
  )) {
    const isAngleReliable =
      segment.width >= segment.height * MIN_RELIABLE_ASPECT_RATIO;
    const aligned = isAngleReliable
      ? segment
      : { ...segment, angle: skew.getRowAngle(segment) };
    const index = joinedSegments.findIndex(previous =>
      continuesSegment(previous, aligned),
    );
    if (index === -1) joinedSegments.push(aligned);
    else joinedSegments[index] = joinSegments(joinedSegments[index], aligned);
  }
  return joinedSegments;
}

function continuesSegment(previous, next) {
  const height = Math.min(previous.height, next.height);
  return (
    getLeft(next) - getRight(previous) < height * MAX_JOIN_GAP &&
    Math.abs(getYAt(previous, getLeft(next)) - getYAt(next, getLeft(next))) <=
      height * MAX_ROW_OFFSET &&
    (Math.max(previous.height, next.height) <= height * MAX_HEIGHT_RATIO ||
      isSingleCharacter(previous) ||
      isSingleCharacter(next))
  );
}

/** The box around a lone character has an arbitrary angle, and so an unreliable height. */
function isSingleCharacter({ width, height }) {
  return width < height * MAX_CHARACTER_ASPECT_RATIO;
}

function joinSegments(first, second) {
  const longer = first.width >= second.width ? first : second;
  const right = Math.max(getRight(first), getRight(second));
  const x = (getLeft(first) + right) / 2;
  return {
    x,
    y: getYAt(longer, x),
    width: right - getLeft(first),
    height: longer.height,
    angle: longer.angle,
  };
}

function getLeft({ x, width }) {
  return x - width / 2;
}

function getRight({ x, width }) {
  return x + width / 2;
}

function getYAt(segment, x) {
  return segment.y + (x - segment.x) * Math.tan(segment.angle);
}
