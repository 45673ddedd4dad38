import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useIsOnline } from '../../hooks/use-is-online';
import { usePageImage } from '../../hooks/use-page-image';
import {
  createThemedStyles,
  maxFontScales,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/**
 * The image of one page, moved by the `viewport` of `usePageViewport`.
 * `children` are drawn on the page and move with it.
 */
export function PageViewport({ document, pageNumber, viewport, children }) {
  const styles = useStyles();
  const image = usePageImage(document.applicantId, document.id, pageNumber);

  return (
    <View onLayout={viewport.onLayout} style={styles.viewport}>
      {image.uri ? (
        <GestureDetector gesture={viewport.gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[styles.page, viewport.pageStyle]}>
              <Image
                accessible
                aria-label={`Page ${pageNumber} of ${document.fileName}`}
                source={{ uri: image.uri }}
                resizeMode="stretch"
                accessibilityIgnoresInvertColors
                style={styles.image}
              />
              {children}
            </Animated.View>
          </View>
        </GestureDetector>
      ) : (
        <View style={styles.placeholder}>
          {image.error ? (
            <PageUnavailable image={image} />
          ) : (
            <Spinner label="Loading page" />
          )}
        </View>
      )}
    </View>
  );
}

function PageUnavailable({ image }) {
  const isOnline = useIsOnline();
  const onlineMessage = image.isDenied
    ? 'Access denied'
    : 'We couldn’t load this page';
  return (
    <>
      <Icon icon={ImageOff} color="textSecondary" />
      <Text
        variant="bodySmall"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {isOnline ? onlineMessage : 'The page will load when you’re online'}
      </Text>
      {isOnline && !image.isDenied && (
        <Button
          label="Retry"
          variant="text"
          size="medium"
          onPress={() => image.refetch()}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    page: {
      position: 'absolute',
      transformOrigin: 'top left',
      borderRadius: radii.control,
      backgroundColor: colors.paper,
      boxShadow: shadows.toast,
    },
    image: { width: '100%', height: '100%', borderRadius: radii.control },
    placeholder: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
  }),
);
