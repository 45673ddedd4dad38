import { useTheme as usePaperTheme } from 'react-native-paper';
import { darkTheme, lightTheme } from './themes';

/** Returns the current `{ colors, isDark }`; the light theme outside a provider. */
export function useTheme() {
  return usePaperTheme().dark ? darkTheme : lightTheme;
}

/**
 * Builds a style sheet once per theme and returns a hook that picks the current one.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) =>
 *   StyleSheet.create({ card: { backgroundColor: colors.surface } }),
 * );
 */
export function createThemedStyles(createStyles) {
  const lightStyles = createStyles(lightTheme);
  const darkStyles = createStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
