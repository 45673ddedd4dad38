// Android picks a custom font by family name alone, so each weight is its own
// family and no style sets fontWeight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

function createTextStyle(fontSize, lineHeight, weight, letterSpacing) {
  return {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight],
    letterSpacing,
  };
}

export const typography = {
  display: createTextStyle(36, 42, 'bold', -1.2),
  titleLarge: createTextStyle(26, 32, 'bold', -0.7),
  title: createTextStyle(20, 26, 'bold', -0.45),
  heading: createTextStyle(17, 22, 'semibold', -0.3),
  control: createTextStyle(16, 20, 'regular', -0.1),
  body: createTextStyle(15, 20, 'regular', -0.1),
  paragraph: createTextStyle(15, 22, 'regular', -0.1),
  bodySmall: createTextStyle(13, 18, 'regular', -0.1),
  caption: createTextStyle(12, 16, 'regular', 0),
  tabLabel: createTextStyle(11, 14, 'medium', 0),
};

/** Content follows the system text size to 200%; large type and bars stop sooner. */
export const maxFontScales = {
  content: 2,
  title: 1.7,
  titleLarge: 1.4,
  display: 1.4,
  bar: 1.25,
};
