import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useHaptics } from '../../hooks/use-haptics';
import {
  createThemedStyles,
  durationsMs,
  heights,
  maxFontScales,
  maxWidths,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { TabBarBackground } from './TabBarBackground';

const UNDERLINE_WIDTH = 18;
const FAB_OVERHANG = heights.fab / 2 + 2;

/**
 * The `tabBar` of a bottom tab navigator; each screen's options give its
 * `icon`. An `action` (`{ label, onPress }`) docks a button in a notch at the end.
 */
export function TabBar({ state, descriptors, navigation, insets, action }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();

  const height = heights.tabBar + Math.max(insets.bottom, spacing.md);
  const rowWidth = Math.min(width, maxWidths.content);
  const slotWidth = rowWidth / (state.routes.length + (action ? 1 : 0));
  const getSlotCenterX = index =>
    (width - rowWidth) / 2 + slotWidth * (index + 0.5);

  function selectTab(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (isSelected || event.defaultPrevented) return;
    haptics.playSelection();
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { height }]}>
      <TabBarBackground
        width={width}
        height={height}
        notchCenterX={action ? getSlotCenterX(state.routes.length) : null}
      />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              // iOS has no trait for the tab role.
              accessibilityHint={`Tab ${index + 1} of ${state.routes.length}`}
              onPress={() => selectTab(route, isSelected)}
              style={[styles.tab, { width: slotWidth }]}
            >
              <Icon
                icon={descriptors[route.key].options.icon}
                size={22}
                color={isSelected ? 'primary' : 'textSecondary'}
                strokeWidth={isSelected ? 2.1 : 1.8}
              />
              <TabLabel label={route.name} isSelected={isSelected} />
            </PressableScale>
          );
        })}
      </View>
      {action && (
        <PressableScale
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, { width: slotWidth }]}
        >
          <View style={styles.fab}>
            <Icon icon={Plus} size={24} color="onPrimary" />
          </View>
          <TabLabel label={action.label} />
        </PressableScale>
      )}
      <Animated.View
        style={[
          styles.underline,
          {
            left: getSlotCenterX(state.index) - UNDERLINE_WIDTH / 2,
            transitionProperty: 'left',
            transitionDuration: isMotionReduced ? 0 : durationsMs.indicator,
          },
        ]}
      />
    </View>
  );
}

function TabLabel({ label, isSelected = false }) {
  return (
    <Text
      variant="tabLabel"
      weight={isSelected ? 'semibold' : 'medium'}
      color={isSelected ? 'primary' : 'textSecondary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScales.bar}
    >
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
    tabs: { flexDirection: 'row' },
    tab: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 3,
      height: heights.tabBar - 1,
    },
    action: {
      alignItems: 'center',
      justifyContent: 'space-between',
      height: heights.tabBar - 1 + FAB_OVERHANG,
      marginTop: -FAB_OVERHANG,
      paddingHorizontal: 2,
    },
    fab: {
      width: heights.fab,
      height: heights.fab,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      boxShadow: shadows.primary,
    },
    underline: {
      position: 'absolute',
      top: heights.tabBar + 2,
      width: UNDERLINE_WIDTH,
      height: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  }),
);
