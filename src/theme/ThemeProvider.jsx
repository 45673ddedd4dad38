import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './themes';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

/**
 * Provides the theme for `appearance` ('system', 'light' or 'dark'). It renders
 * nothing until Inter has loaded, and falls back to the system font on failure.
 */
export function ThemeProvider({ appearance = 'system', children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard, pickers and share sheet follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  if (!areFontsLoaded && !fontError) return null;

  const { paperTheme } = scheme === 'dark' ? darkTheme : lightTheme;
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
