import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { PressableScale } from './PressableScale';

/** A rounded surface. A `tone` colours its border, and `onPress` makes it a button. */
export function Card({ padded = true, tone, style, ...containerProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = containerProps.onPress ? PressableScale : View;
  return (
    <Container
      style={[
        styles.card,
        padded && styles.padded,
        tone && { borderColor: colors[tone] },
        style,
      ]}
      {...containerProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    padded: { padding: spacing.card },
  }),
);
