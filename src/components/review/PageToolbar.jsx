import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, maxFontScales, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Paging and zoom under a page, where they cover none of it. `pageIndex` starts at 0; `children` are further buttons. */
export function PageToolbar({
  viewport,
  pageIndex,
  pageCount,
  onChangePage,
  children,
}) {
  const styles = useStyles();
  const hasSeveralPages = pageCount > 1;

  return (
    <View style={styles.toolbar}>
      <View aria-live="polite" style={styles.pager}>
        {hasSeveralPages && (
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={pageIndex === 0}
            onPress={() => onChangePage(pageIndex - 1)}
          />
        )}
        <Text
          variant="caption"
          weight="semibold"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.bar}
          style={!hasSeveralPages && styles.indented}
        >
          Page {pageIndex + 1} of {pageCount}
        </Text>
        {hasSeveralPages && (
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={pageIndex === pageCount - 1}
            onPress={() => onChangePage(pageIndex + 1)}
          />
        )}
      </View>
      <IconButton
        icon={viewport.isZoomed ? ZoomOut : ZoomIn}
        label={viewport.isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => viewport.toggleZoom()}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    pager: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    indented: { marginLeft: spacing.md },
  }),
);
