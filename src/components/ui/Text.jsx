import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fontFamilies, maxFontScales, typography, useTheme } from '../../theme';

const ParentVariantContext = createContext('body');

/**
 * Text in one of the theme's styles. `color` is a colour token's name. Nested
 * text takes its parent's `variant`. Amounts set `tabular` so that digits align.
 */
export function Text({
  variant,
  weight,
  color = 'textPrimary',
  align,
  tabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const parentVariant = use(ParentVariantContext);
  const resolvedVariant = variant ?? parentVariant;

  return (
    <ParentVariantContext value={resolvedVariant}>
      <PaperText
        maxFontSizeMultiplier={
          maxFontScales[resolvedVariant] ?? maxFontScales.content
        }
        style={[
          typography[resolvedVariant],
          { color: colors[color] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          tabular && styles.tabular,
          style,
        ]}
        {...textProps}
      />
    </ParentVariantContext>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
