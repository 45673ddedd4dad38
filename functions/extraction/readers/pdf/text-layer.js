import { MAX_IMAGE_PIXELS } from '../limits.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { buildAngledTexts, isAngled } from './angled-text.js';
import { readCharacters } from './characters.js';
import { getViewport } from './document.js';
import { listPageObjects, withoutObjects } from './page-objects.js';
import { findHiddenCharacters } from './visibility.js';
import { buildWords } from './words.js';

/**
 * Reads a page's text layer, turned so that most of its text is upright.
 * @returns {{ viewport, words, hiddenWords, angledTexts, graphics }} `words` are
 *   the visible, level ones.
 */
export function readTextLayer(pageHandle) {
  const { viewport, texts, graphics } = listUprightObjects(pageHandle);
  if (graphics.some(({ pixelCount }) => pixelCount > MAX_IMAGE_PIXELS))
    throw new UnreadableFileError('tooManyPixels');
  const readByVisibility = () => {
    const [angled, level] = partitionCharacters(
      readCharacters(pageHandle, viewport, texts),
      character => isAngled(character.object),
    );
    const hiddenCharacters = findHiddenCharacters(
      pageHandle,
      viewport,
      level,
      graphics,
    );
    if (hiddenCharacters.size === 0)
      return { visible: level, hidden: [], angled };
    const [hidden, visible] = partitionCharacters(level, character =>
      hiddenCharacters.has(character),
    );
    return { visible, hidden, angled };
  };

  const characters = readByVisibility();
  // PDFium drops a character that repeats an earlier one at the same position, even
  // when the earlier one is hidden. Reading again without hidden objects restores it.
  const hiddenObjects = listFullyHiddenObjects(characters);
  const { visible } =
    hiddenObjects.length > 0
      ? withoutObjects(hiddenObjects, readByVisibility)
      : characters;
  return {
    viewport,
    words: buildWords(visible, viewport),
    hiddenWords: buildWords(characters.hidden, viewport),
    angledTexts: buildAngledTexts(characters.angled, viewport),
    graphics,
  };
}

function partitionCharacters(characters, isMatch) {
  const matches = [];
  const others = [];
  for (const character of characters)
    (isMatch(character) ? matches : others).push(character);
  return [matches, others];
}

function listUprightObjects(pageHandle) {
  const displayedViewport = getViewport(pageHandle, 0);
  const objects = listPageObjects(pageHandle, displayedViewport);
  const rotation = findUprightRotation(objects.texts);
  if (rotation === 0) return { viewport: displayedViewport, ...objects };
  const viewport = getViewport(pageHandle, rotation);
  return { viewport, ...listPageObjects(pageHandle, viewport) };
}

/** Returns the clockwise rotation that makes the greatest length of text upright. */
function findUprightRotation(texts) {
  const lengthsByQuarterTurn = [0, 0, 0, 0];
  for (const { angleDegrees, bounds, fontSize, isPainted } of texts.values()) {
    if (!isPainted || fontSize === 0) continue;
    const quarterTurns = (4 - Math.round(angleDegrees / 90)) % 4;
    const length = Math.max(
      bounds.right - bounds.left,
      bounds.bottom - bounds.top,
    );
    lengthsByQuarterTurn[quarterTurns] += length / fontSize;
  }
  return lengthsByQuarterTurn.indexOf(Math.max(...lengthsByQuarterTurn)) * 90;
}

function listFullyHiddenObjects({ visible, hidden }) {
  if (hidden.length === 0) return [];
  const objects = new Set(hidden.map(character => character.object));
  for (const character of visible) objects.delete(character.object);
  return [...objects];
}
