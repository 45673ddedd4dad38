import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/use-is-online';
import { createThemedStyles, maxFontScales, spacing } from '../../theme';
import { FadeInView } from '../ui/FadeInView';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A bar that stays under the header for as long as the phone is offline. */
export function OfflineBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <FadeInView
      accessible
      role="alert"
      aria-live="polite"
      style={styles.banner}
    >
      <Icon icon={WifiOff} size={16} color="inverseOnSurface" />
      <Text
        variant="bodySmall"
        weight="semibold"
        color="inverseOnSurface"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.message}
      >
        Offline – will upload when connected
      </Text>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
      paddingVertical: 11,
      backgroundColor: colors.inverseSurface,
    },
    message: { flexShrink: 1 },
  }),
);
