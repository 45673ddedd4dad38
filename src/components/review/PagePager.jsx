import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  maxFontScales,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Steps through `pageCount` pages from the bottom edge of a page. `pageIndex` starts at 0. */
export function PagePager({ pageIndex, pageCount, onChange }) {
  const styles = useStyles();
  if (pageCount < 2) return null;
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text
        variant="caption"
        weight="semibold"
        tabular
        aria-live="polite"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        Page {pageIndex + 1} of {pageCount}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    pager: {
      position: 'absolute',
      bottom: spacing.sm,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.toast,
    },
  }),
);
