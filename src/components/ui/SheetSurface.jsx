import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  css,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useSheetRegistration } from '../../contexts/sheet-context';
import { useAndroidBack } from '../../hooks/use-android-back';
import {
  createThemedStyles,
  durationsMs,
  maxWidths,
  radii,
  spacing,
} from '../../theme';

const DISMISS_DRAG_DISTANCE = 80;

/**
 * The backdrop and panel of an open sheet, kept above the keyboard. A backdrop
 * press, a downward drag on the top, Android back and VoiceOver's escape
 * gesture all call `onDismiss`.
 */
export function SheetSurface({ label, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dragOffset = useSharedValue(0);
  useSheetRegistration();
  useAndroidBack(onDismiss);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
      dragOffset.set(withTiming(0, { duration: durationsMs.exit }));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={styles.overlay}
    >
      <Animated.View
        aria-hidden
        exiting={FadeOut.duration(durationsMs.exit)}
        style={[styles.backdrop, animations.fadeIn]}
      >
        <Pressable onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.dock, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View
          exiting={SlideOutDown.duration(durationsMs.exit)}
          style={[
            styles.frame,
            isMotionReduced ? animations.fadeIn : animations.slideIn,
          ]}
        >
          <Animated.View
            style={[
              styles.panel,
              { paddingBottom: insets.bottom + spacing.md },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const animations = css.create({
  fadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: durationsMs.enter,
  },
  slideIn: {
    animationName: {
      from: { transform: [{ translateY: '100%' }] },
      to: { transform: [{ translateY: '0%' }] },
    },
    animationDuration: durationsMs.enter,
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
    backdrop: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.backdrop,
    },
    dock: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    frame: { flexShrink: 1, width: '100%', maxWidth: maxWidths.content },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: { alignItems: 'center', height: 24, paddingTop: spacing.sm },
    handle: {
      width: 36,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.borderStrong,
      opacity: 0.55,
    },
  }),
);
