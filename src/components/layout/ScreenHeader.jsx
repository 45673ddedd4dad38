import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  heights,
  maxFontScales,
  spacing,
} from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/**
 * The bar at the top of a screen. `leading` is 'back', 'close' or an element;
 * both buttons go back.
 */
export function ScreenHeader({
  title,
  titleVariant = 'heading',
  subtitle,
  leading = 'back',
  trailing,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.row}>
        {isValidElement(leading) ? (
          leading
        ) : (
          <IconButton
            {...LEADING_BUTTONS[leading]}
            onPress={() => navigation.goBack()}
            style={styles.leadingButton}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={titleVariant}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: heights.header,
      paddingHorizontal: spacing.screen,
    },
    leadingButton: { marginHorizontal: -spacing.md },
    titles: { flex: 1 },
    trailing: { flexDirection: 'row', alignItems: 'center' },
  }),
);
