import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, maxWidths, spacing } from '../../theme';

/** Centres its children on an opaque screen, for the states that are drawn outside the navigator. */
export function FullScreenMessage({ children }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      alignSelf: 'center',
      width: '100%',
      maxWidth: maxWidths.auth,
      padding: spacing.xxl,
    },
  }),
);
