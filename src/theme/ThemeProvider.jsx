import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './themes';

/** Provides the theme for `appearance`: 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard, pickers and share sheet follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  const { paperTheme } = scheme === 'dark' ? darkTheme : lightTheme;
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
