import { getCharacterClass } from '../../../../functions/extraction/readers/ocr/alphabet.js';
import { decodeWords } from '../../../../functions/extraction/readers/ocr/decoding.js';
import { estimateSkew } from '../../../../functions/extraction/readers/ocr/deskew.js';
import { alignSegments } from '../../../../functions/extraction/readers/ocr/segments.js';

const CLASS_COUNT = 6625;
const BLANK_FRAME = { '': 1 };

/** Each part is text that is read with certainty, or one frame's probabilities by character. */
function decodeParts(...parts) {
  const frames = parts.flatMap(part =>
    typeof part === 'string'
      ? [...part].flatMap(character => [{ [character]: 1 }, BLANK_FRAME])
      : [part],
  );
  const data = new Float32Array(frames.length * CLASS_COUNT);
  frames.forEach((frame, index) => {
    for (const [character, probability] of Object.entries(frame)) {
      data[index * CLASS_COUNT + getCharacterClass(character).classIndexes[0]] =
        probability;
    }
  });
  return decodeWords({ data, dims: [1, frames.length, CLASS_COUNT] });
}

describe('decodeWords', () => {
  test.each([
    [
      'splits words at a faint space',
      ['Net', { '': 0.95, ' ': 0.05 }, 'pay'],
      ['Net', 'pay'],
    ],
    [
      'keeps a number whole at a faint space',
      ['1,6', { '': 0.95, ' ': 0.05 }, '18.00'],
      ['1,618.00'],
    ],
    [
      'restores a faint decimal point',
      ['90200', { '': 0.9, '.': 0.1 }, '00'],
      ['90200.00'],
    ],
    [
      'restores a faint leading minus',
      [{ '': 0.9, '-': 0.1 }, '68.81'],
      ['-68.81'],
    ],
    [
      'restores a faint trailing minus',
      ['68.81', { '': 0.9, '-': 0.1 }],
      ['68.81-'],
    ],
    [
      'splits off cents that stand apart',
      ['90200', BLANK_FRAME, BLANK_FRAME, '00'],
      ['90200', '00'],
    ],
  ])('%s', (_, parts, expected) => {
    expect(decodeParts(...parts).map(word => word.text)).toEqual(expected);
  });

  test('gives a word the confidence of its least certain digit', () => {
    expect(decodeParts('1', { 3: 0.5, 8: 0.4 }, '0.00')).toMatchObject([
      { text: '130.00', confidence: 0.5 },
    ]);
  });
});

describe('alignSegments', () => {
  const LEVEL = { getRowAngle: () => 0 };
  const buildSegment = (x, y) => ({ x, y, width: 100, height: 20, angle: 0 });

  test('joins overlapping segments of one row', () => {
    expect(
      alignSegments([buildSegment(100, 50), buildSegment(190, 50)], LEVEL),
    ).toMatchObject([{ x: 145, width: 190 }]);
  });

  test('keeps segments of adjacent rows apart', () => {
    expect(
      alignSegments([buildSegment(100, 50), buildSegment(100, 68)], LEVEL),
    ).toHaveLength(2);
  });
});

test('estimateSkew straightens columns that converge in perspective', () => {
  const projectPoint = (x, y) => ({
    x: 750 + (x - 750) * (1 + (y - 1000) / 16_000),
    y,
  });
  const segments = [200, 700, 1300].flatMap(x =>
    Array.from({ length: 15 }, (_, row) => ({
      ...projectPoint(x, 300 + row * 100),
      width: 120,
      height: 20,
      angle: 0,
    })),
  );

  const { deskewPoint } = estimateSkew(segments, { width: 1500, height: 2000 });

  expect(deskewPoint(projectPoint(1300, 1700)).x).toBeCloseTo(1300, -1);
});
