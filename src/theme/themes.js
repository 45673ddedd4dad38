import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

function createTheme(colors, basePaperTheme, baseNavigationTheme) {
  return {
    isDark: basePaperTheme.dark,
    colors,
    paperTheme: {
      ...basePaperTheme,
      fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
      colors: {
        ...basePaperTheme.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        primaryContainer: colors.primarySubtle,
        onPrimaryContainer: colors.primary,
        background: colors.background,
        onBackground: colors.textPrimary,
        surface: colors.surface,
        onSurface: colors.textPrimary,
        surfaceVariant: colors.surfaceMuted,
        onSurfaceVariant: colors.textSecondary,
        outline: colors.borderStrong,
        outlineVariant: colors.border,
        error: colors.danger,
        errorContainer: colors.dangerSubtle,
        backdrop: colors.backdrop,
      },
    },
    navigationTheme: {
      ...baseNavigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.danger,
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, MD3LightTheme, DefaultTheme);
export const darkTheme = createTheme(darkColors, MD3DarkTheme, DarkTheme);
