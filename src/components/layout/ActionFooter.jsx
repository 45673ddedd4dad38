import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, maxWidths, spacing } from '../../theme';

/**
 * The bar for a screen's main action. Pass it as the `footer` of a Screen.
 * `panelWidth` puts the content under a side panel of that width.
 */
export function ActionFooter({ panelWidth, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View
        style={[
          styles.content,
          panelWidth && { alignSelf: 'flex-end', width: panelWidth },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: {
      width: '100%',
      maxWidth: maxWidths.content,
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
    },
  }),
);
