import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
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
      <NativeText
        maxFontSizeMultiplier={
          maxFontScales[resolvedVariant] ?? maxFontScales.content
        }
        style={[
          styles.text,
          variantStyles[resolvedVariant],
          weight && weightStyles[weight],
          tabular && styles.tabular,
          { color: colors[color] },
          align && { textAlign: align },
          style,
        ]}
        {...textProps}
      />
    </ParentVariantContext>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '400', textAlign: 'left', writingDirection: 'ltr' },
  tabular: { fontVariant: ['tabular-nums'] },
});

const variantStyles = StyleSheet.create(typography);

const weightStyles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
});
