import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/ui/BrandMark';
import { Spinner } from '../../components/ui/Spinner';
import { createThemedStyles, spacing } from '../../theme';

/** Continues the splash screen while the session and the plan load. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <BrandMark size={96} />
      <View style={styles.spinner}>
        <Spinner label="Loading" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
    // No height, so the mark stays centred where the splash screen drew it.
    spinner: { height: 0, top: spacing.xxl },
  }),
);
