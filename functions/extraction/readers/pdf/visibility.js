import {
  containsCentre,
  getArea,
  hasOverlap,
  intersectRectangles,
} from '../geometry.js';
import { ASCENT_EM } from './characters.js';
import { withoutObjects } from './page-objects.js';
import { renderBitmap } from './render.js';

const RENDER_SIDE_PIXELS = 1400;
const MIN_COVER_SIDE_POINTS = 2.5;
// Luminance, alpha and channel differences, on a scale of 0 to 255.
const WHITE_LUMINANCE = 255;
const MIN_CERTAIN_CONTRAST = 48;
const MIN_VISIBLE_DIFFERENCE = 16;
// Neighbouring glyphs and the tips that a cover misses reach into these margins.
const GLYPH_MARGIN_SHARE = 0.2;

/**
 * Finds the characters that a reader of the page cannot see: unpainted, clipped,
 * covered, or the colour of their background.
 *
 * Geometry only selects candidates, since a later graphic may be a frame, a
 * highlight or a transparent watermark. A candidate is hidden when removing its
 * text object changes no pixel. Most pages have none and are never rendered.
 * @returns {Set<object>} A subset of `characters`.
 */
export function findHiddenCharacters(
  pageHandle,
  viewport,
  characters,
  graphics,
) {
  const areas = graphics.filter(
    ({ bounds }) =>
      Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top) >=
      MIN_COVER_SIDE_POINTS,
  );
  const hiddenCharacters = new Set();
  const candidatesByObject = new Map();
  let band = null;
  let context = null;
  for (const character of characters) {
    const { object } = character;
    if (context?.object !== object) {
      if (!band || !isWithinBand(object, band))
        band = createBand(object, areas);
      context = describeContext(object, band.areas);
    }
    if (!object.isPainted) {
      hiddenCharacters.add(character);
    } else if (mayBeHidden(character, context)) {
      if (!candidatesByObject.has(object)) candidatesByObject.set(object, []);
      candidatesByObject.get(object).push(character);
    }
  }
  if (candidatesByObject.size === 0) return hiddenCharacters;

  const renderPage = () =>
    renderBitmap(pageHandle, viewport, RENDER_SIDE_PIXELS);
  const bitmap = renderPage();
  for (const batch of batchWithoutOverlap(candidatesByObject.keys())) {
    const bitmapWithoutBatch = withoutObjects(batch, renderPage);
    for (const character of batch.flatMap(object =>
      candidatesByObject.get(object),
    )) {
      const region = getGlyphRegion(character, bitmap, viewport);
      if (!hasPixelDifference(bitmap, bitmapWithoutBatch, region))
        hiddenCharacters.add(character);
    }
  }
  return hiddenCharacters;
}

/** Selects the `areas` at an object's height, which the rest of its line can reuse. */
function createBand({ bounds, fontSize }, areas) {
  const top = bounds.top - fontSize;
  const bottom = bounds.bottom + fontSize;
  return {
    top,
    bottom,
    areas: areas.filter(
      area => area.bounds.top < bottom && area.bounds.bottom > top,
    ),
  };
}

function isWithinBand({ bounds }, band) {
  return bounds.top >= band.top && bounds.bottom <= band.bottom;
}

/** Finds the graphics painted over a text object, and its contrast with the one beneath. */
function describeContext(object, areas) {
  const covers = [];
  let backgroundLuminance = WHITE_LUMINANCE;
  for (const area of areas) {
    if (!hasOverlap(area.bounds, object.bounds)) continue;
    if (area.zIndex > object.zIndex) covers.push(area);
    else if (containsCentre(area.bounds, object.bounds)) {
      backgroundLuminance = area.fill?.luminance ?? WHITE_LUMINANCE;
    }
  }
  const { luminance, alpha } = object.fill;
  const contrast = (Math.abs(luminance - backgroundLuminance) * alpha) / 255;
  return { object, covers, contrast };
}

function mayBeHidden(character, { object, covers, contrast }) {
  return (
    object.isConditional ||
    contrast < MIN_CERTAIN_CONTRAST ||
    !containsCentre(object.clip, character) ||
    covers.some(cover => containsCentre(cover.bounds, character))
  );
}

/** Overlapping objects go in different batches, so a changed pixel has one cause. */
function batchWithoutOverlap(objects) {
  const batches = [];
  for (const object of objects) {
    const batch = batches.find(
      members => !members.some(member => sharesPixels(member, object)),
    );
    if (batch) batch.push(object);
    else batches.push([object]);
  }
  return batches;
}

function sharesPixels(first, second) {
  const sharedArea = getArea(intersectRectangles(first.bounds, second.bounds));
  return (
    sharedArea >
    Math.min(getArea(first.bounds), getArea(second.bounds)) * GLYPH_MARGIN_SHARE
  );
}

/** Returns the pixels of a character's core, above its baseline. */
function getGlyphRegion({ left, top, right, bottom }, bitmap, viewport) {
  const scale = bitmap.width / viewport.width;
  const margin = (right - left) * GLYPH_MARGIN_SHARE;
  const height = bottom - top;
  return {
    left: Math.max(0, Math.floor((left + margin) * scale)),
    top: Math.max(0, Math.floor((top + height * GLYPH_MARGIN_SHARE) * scale)),
    right: Math.min(bitmap.width, Math.ceil((right - margin) * scale)),
    bottom: Math.min(
      bitmap.height,
      Math.ceil((top + height * ASCENT_EM) * scale),
    ),
  };
}

function hasPixelDifference(first, second, region) {
  for (let y = region.top; y < region.bottom; y += 1) {
    const startOffset = (y * first.width + region.left) * first.channels;
    const endOffset = (y * first.width + region.right) * first.channels;
    for (let offset = startOffset; offset < endOffset; offset += 1) {
      if (
        Math.abs(first.data[offset] - second.data[offset]) >=
        MIN_VISIBLE_DIFFERENCE
      )
        return true;
    }
  }
  return false;
}
