import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, shadows, useTheme } from '../../theme';

/** The violet-to-blue gradient with its two rings, behind any content. */
export function HeroSurface({ style, children, ...viewProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <LinearGradient
        colors={colors.heroGradient}
        start={{ x: 0, y: 0.1 }}
        end={{ x: 1, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) =>
  StyleSheet.create({
    surface: {
      overflow: 'hidden',
      borderRadius: radii.hero,
      boxShadow: isDark ? shadows.card : shadows.primary,
    },
    ring: {
      position: 'absolute',
      borderRadius: radii.pill,
      backgroundColor: colors.heroDecoration,
    },
    outerRing: { top: -125, right: -55, width: 220, height: 220 },
    innerRing: { top: -85, right: -40, width: 150, height: 150 },
  }),
);
