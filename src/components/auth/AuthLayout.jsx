import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, maxWidths, spacing } from '../../theme';
import { Screen } from '../layout/Screen';

// A window taller than this centres the content, so its parts stay together.
const MAX_CONTENT_HEIGHT = 900;

/** The frame of the screens that come before the app: no header, and one narrow column. */
export function AuthLayout({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const margin = Math.max(height - MAX_CONTENT_HEIGHT, 0) / 2;

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <Screen
        contentStyle={[
          styles.content,
          {
            paddingTop: margin + spacing.lg,
            paddingBottom: margin + Math.max(insets.bottom, spacing.lg),
          },
        ]}
      >
        {children}
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
    content: {
      maxWidth: maxWidths.auth,
      gap: spacing.xl,
      paddingHorizontal: spacing.xxl,
    },
  }),
);
