import { darkColors, lightColors } from '../../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES = ['neutral', 'primary', 'success', 'warning', 'danger', 'info'];
const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', ...TONES].flatMap(foreground =>
    ['background', 'surface', 'surfaceMuted'].map(background => [
      foreground,
      background,
    ]),
  ),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Subtle`],
    ['textPrimary', `${tone}Subtle`],
    ['onPrimary', tone],
  ]),
  ['inverseOnSurface', 'inverseSurface'],
  ['heroButtonLabel', 'onHero'],
];

/** The WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('defines the same tokens in light and dark', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (schemeName, colors) => {
  test('give all text a contrast of 4.5', () => {
    const passingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        computeContrast(colors[foreground], colors[background]) >=
        MIN_TEXT_CONTRAST,
    );

    expect(passingPairs).toEqual(TEXT_PAIRS);
  });

  test.each(colors.heroGradient)(
    'give hero labels a contrast of 4.5 on %s',
    color => {
      expect(computeContrast(colors.onHeroMuted, color)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each([colors.borderStrong, ...colors.chartSeries])(
    'give the border or chart colour %s a contrast of 3',
    color => {
      expect(computeContrast(color, colors.surface)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
