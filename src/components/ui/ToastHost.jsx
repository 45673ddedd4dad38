import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  createThemedStyles,
  durationsMs,
  maxWidths,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';

// Clears the action footer, and the tab bar with its docked button.
const BOTTOM_CLEARANCE = 96;

const TOAST_CONFIG = {
  countdown: ({ props: { shownAt, ...content }, isVisible, hide }) => (
    <CountdownToast
      key={shownAt}
      isVisible={isVisible}
      onDismiss={() => hide()}
      {...content}
    />
  ),
};

/** Draws the toasts that `useToast` shows. Render it once, above the screens. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const createTiming = duration => ({
    type: 'timing',
    duration: isMotionReduced ? 0 : duration,
  });

  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
        visibilityTime={durationsMs.toast}
        animationConfig={{
          enter: createTiming(durationsMs.enter),
          exit: createTiming(durationsMs.exit),
        }}
      />
    </View>
  );
}

function CountdownToast({ tone, title, message, isVisible, onDismiss }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <FadeInView
      aria-hidden={!isVisible}
      style={[styles.toast, { width: width - 2 * spacing.screen }]}
    >
      <IconTile icon={TONE_ICONS[tone]} tone={tone} />
      <View accessible style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={4}>
            {message}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={X}
        label="Close message"
        color="textSecondary"
        onPress={onDismiss}
      />
      <Animated.View
        style={[
          styles.countdown,
          animations.shrink,
          { backgroundColor: colors[tone] },
        ]}
      />
    </FadeInView>
  );
}

const animations = css.create({
  shrink: {
    animationName: { from: { width: '100%' }, to: { width: '0%' } },
    animationDuration: durationsMs.toast,
    animationTimingFunction: 'linear',
  },
});

const useStyles = createThemedStyles(({ colors, isDark }) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      inset: 0,
      overflow: 'hidden',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: maxWidths.toast,
      overflow: 'hidden',
      paddingVertical: spacing.md,
      paddingLeft: spacing.card,
      paddingRight: spacing.xs,
      borderWidth: 1,
      borderColor: isDark ? colors.borderStrong : colors.border,
      borderRadius: radii.card,
      // A shadow cannot lift it above dark cards, so a lighter surface does.
      backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
      boxShadow: shadows.toast,
    },
    texts: { flex: 1, gap: 2, marginLeft: spacing.md },
    countdown: { position: 'absolute', left: 0, bottom: 0, height: 3 },
  }),
);
