export { lightColors } from './colors';
export {
  durationsMs,
  heights,
  maxWidths,
  radii,
  shadows,
  spacing,
} from './metrics';
export { ThemeProvider } from './ThemeProvider';
export { fontFamilies, maxFontScales, typography } from './typography';
export { createThemedStyles, useTheme } from './use-theme';
export { useThemeFonts } from './use-theme-fonts';
