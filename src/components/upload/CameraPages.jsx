import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MAX_CAMERA_PAGES } from '../../../functions/domain/limits';
import { createThemedStyles, maxFontScales, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { CameraPageSheet } from './CameraPageSheet';

/** The thumbnails of a camera draft's `pages`. Each opens a sheet to retake, reorder or remove it. */
export function CameraPages({
  pages,
  disabled,
  onPhotograph,
  onMove,
  onRemove,
}) {
  const styles = useStyles();
  const [selectedUri, setSelectedUri] = useState(null);
  const selectedIndex = pages.findIndex(page => page.uri === selectedUri);

  function retakeSelectedPage() {
    setSelectedUri(null);
    onPhotograph(selectedIndex);
  }

  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {pages.map((page, index) => (
          <PressableScale
            key={page.uri}
            aria-label={`Page ${index + 1}`}
            disabled={disabled}
            onPress={() => setSelectedUri(page.uri)}
            style={styles.tile}
          >
            <Image
              source={{ uri: page.uri }}
              resizeMethod="resize"
              style={styles.image}
            />
            <View style={styles.pageNumber}>
              <Text
                variant="caption"
                weight="semibold"
                color="onPrimary"
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {index + 1}
              </Text>
            </View>
          </PressableScale>
        ))}
        {pages.length < MAX_CAMERA_PAGES && (
          <PressableScale
            disabled={disabled}
            onPress={() => onPhotograph(pages.length)}
            style={[styles.tile, styles.addTile]}
          >
            <Icon icon={Plus} color="primary" />
            <Text
              variant="caption"
              weight="semibold"
              color="primary"
              align="center"
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              Add page
            </Text>
          </PressableScale>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        Tap a page to retake, reorder or remove it.
      </Text>
      {selectedIndex >= 0 && (
        <CameraPageSheet
          uri={selectedUri}
          pageIndex={selectedIndex}
          pageCount={pages.length}
          onMove={toIndex => onMove(selectedIndex, toIndex)}
          onRetake={retakeSelectedPage}
          onRemove={() => onRemove(selectedIndex)}
          onClose={() => setSelectedUri(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: {
      gap: spacing.sm,
      paddingHorizontal: spacing.card,
      paddingBottom: spacing.md,
    },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      width: 76,
      height: 100,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    image: { flex: 1 },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.primarySubtle,
    },
    pageNumber: {
      position: 'absolute',
      left: 6,
      bottom: 6,
      minWidth: 20,
      alignItems: 'center',
      paddingVertical: 2,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  }),
);
