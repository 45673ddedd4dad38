import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, heights, maxWidths, spacing } from '../../theme';
import { PullToRefresh } from '../ui/PullToRefresh';
import { OfflineBanner } from './OfflineBanner';

// Space under the caret for the rest of the field, its message and a button.
const CARET_CLEARANCE = 104;

/**
 * Returns the padding and maximum width of a screen's content, for a list that
 * scrolls by itself. It clears the home indicator, or the tab bar's docked button.
 */
export function useScreenContentStyle() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.content,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.lg + (isInTab ? heights.fab / 2 : insets.bottom),
  };
}

/**
 * The frame of a screen: a `header` with the offline banner, content that
 * scrolls clear of the keyboard, and a `footer` that stays above the keyboard.
 * With `scrollable={false}` the children fill the space without padding.
 */
export function Screen({
  header,
  footer,
  scrollable = true,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screenContentStyle = useScreenContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header}
      {header && <OfflineBanner />}
      <View
        style={[
          styles.body,
          { marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        {scrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={
              footer ? footerHeight + heights.input : CARET_CLEARANCE
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={
              onRefresh && <PullToRefresh onRefresh={onRefresh} />
            }
            contentContainerStyle={[
              screenContentStyle,
              styles.content,
              footer && styles.aboveFooter,
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.gap },
    aboveFooter: { paddingBottom: spacing.lg },
  }),
);
