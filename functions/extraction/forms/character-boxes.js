import {
  buildLayoutPages,
  getBoundingBox,
  getHeight,
} from '../layout/index.js';

const MIN_BOX_COUNT = 3;
const MAX_PITCH_LINES = 4.5;
// An empty box doubles the pitch, and stands for a space.
const MIN_SPACE_PITCHES = 1.6;
const BOX_CHARACTER = /^[\p{L}\d,'&-]$/u;

/** Joins the characters that a form prints one to a box ("8 4 2 3 4") into words. */
export function joinCharacterBoxes(page) {
  const words = page.rows.flatMap(row => listRuns(row.words).flatMap(joinRun));
  const isChanged = words.some(word => word.isJoined);
  return isChanged ? buildLayoutPages([{ ...page, words }])[0] : page;
}

function getPitch(first, second) {
  return (second.left + second.right - first.left - first.right) / 2;
}

function isNextBox(previous, word) {
  const isNumeric = ({ text }) => /[\d,]/.test(text);
  return (
    BOX_CHARACTER.test(previous.text) &&
    BOX_CHARACTER.test(word.text) &&
    isNumeric(previous) === isNumeric(word) &&
    getPitch(previous, word) <= MAX_PITCH_LINES * getHeight(word)
  );
}

function groupAdjacent(words, areJoined) {
  const groups = [];
  words.forEach((word, index) => {
    if (index > 0 && areJoined(words[index - 1], word)) {
      groups.at(-1).push(word);
    } else {
      groups.push([word]);
    }
  });
  return groups;
}

function listRuns(words) {
  return groupAdjacent(words, isNextBox);
}

function joinRun(run) {
  // "T & J" and "D J & K M" are two people's initials.
  const parts = run
    .map(({ text }) => text)
    .join('')
    .split('&');
  if (parts.every(part => part.length < MIN_BOX_COUNT)) {
    return run;
  }
  const pitches = run.slice(1).map((word, index) => getPitch(run[index], word));
  const maxPitch = /\d/.test(run[0].text)
    ? Infinity
    : MIN_SPACE_PITCHES * Math.min(...pitches);
  const groups = groupAdjacent(
    run,
    (previous, word) => getPitch(previous, word) < maxPitch,
  );
  return groups.map((words, index) => ({
    ...words[0],
    text: words.map(word => word.text).join(''),
    // Reaching the next word keeps the words of one answer in one cell.
    right: groups[index + 1]?.[0].left ?? words.at(-1).right,
    confidence: Math.min(...words.map(word => word.confidence)),
    boundingBox: getBoundingBox({ words }),
    isJoined: true,
  }));
}
