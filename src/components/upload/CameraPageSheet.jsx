import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

const PREVIEW_HEIGHT_FRACTION = 0.45;

/** Shows one camera page large enough to check that it is legible. */
export function CameraPageSheet({
  uri,
  pageIndex,
  pageCount,
  onMove,
  onRetake,
  onRemove,
  onClose,
}) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const buttonProps = {
    size: 'medium',
    variant: 'outline',
    style: styles.button,
  };

  return (
    <BottomSheet
      visible
      title={`Page ${pageIndex + 1} of ${pageCount}`}
      message="Check that the whole page shows and is sharp."
      onClose={onClose}
      footer={
        <>
          {pageCount > 1 && (
            <View style={styles.buttons}>
              <Button
                {...buttonProps}
                label="Earlier"
                accessibilityLabel="Move earlier"
                icon={ArrowLeft}
                disabled={pageIndex === 0}
                onPress={() => onMove(pageIndex - 1)}
              />
              <Button
                {...buttonProps}
                label="Later"
                accessibilityLabel="Move later"
                trailingIcon={ArrowRight}
                disabled={pageIndex === pageCount - 1}
                onPress={() => onMove(pageIndex + 1)}
              />
            </View>
          )}
          <View style={styles.buttons}>
            <Button
              {...buttonProps}
              label="Remove"
              accessibilityLabel="Remove page"
              icon={Trash}
              onPress={onRemove}
            />
            <Button
              {...buttonProps}
              label="Retake"
              variant="secondary"
              icon={Camera}
              onPress={onRetake}
            />
          </View>
        </>
      }
    >
      <View style={styles.preview}>
        <Image
          accessible
          aria-label={`Photo of page ${pageIndex + 1}`}
          source={{ uri }}
          resizeMode="contain"
          style={{ height: height * PREVIEW_HEIGHT_FRACTION }}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    preview: {
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.previewBackground,
    },
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1 },
  }),
);
