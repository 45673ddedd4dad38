import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';

const ACTION_HIT_SLOP = 13;

/**
 * A tinted message. `onPress` makes all of it a button with a chevron;
 * `actionLabel` and `onAction` put a link under the text.
 */
export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  style,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? PressableScale : View;

  return (
    <Container
      style={[
        styles.banner,
        isPressable && styles.pressable,
        { backgroundColor: colors[`${tone}Subtle`] },
        style,
      ]}
      {...containerProps}
    >
      <Icon icon={icon} size={18} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodySmall" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text
            variant="bodySmall"
            color={tone === 'neutral' ? 'textSecondary' : 'textPrimary'}
          >
            {message}
          </Text>
        ) : null}
        {actionLabel ? (
          <PressableScale
            hitSlop={ACTION_HIT_SLOP}
            onPress={onAction}
            style={styles.action}
          >
            <Text
              variant="bodySmall"
              weight="semibold"
              color={tone}
              style={styles.actionLabel}
            >
              {actionLabel}
            </Text>
          </PressableScale>
        ) : null}
      </View>
      {isPressable && <Icon icon={ChevronRight} size={18} color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  pressable: { alignItems: 'center', minHeight: 44 },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: 6 },
  actionLabel: { textDecorationLine: 'underline' },
});
