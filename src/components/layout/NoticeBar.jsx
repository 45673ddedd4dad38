import { StyleSheet } from 'react-native';
import { maxFontScales, spacing, useTheme } from '../../theme';
import { FadeInView } from '../ui/FadeInView';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A full-width line under the header, for a state that applies to the whole screen. Colours are tokens. */
export function NoticeBar({ icon, message, color, backgroundColor }) {
  const { colors } = useTheme();
  return (
    <FadeInView
      accessible
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text
        variant="bodySmall"
        weight="semibold"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.message}
      >
        {message}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 11,
  },
  message: { flexShrink: 1 },
});
