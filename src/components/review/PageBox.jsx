import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';

/**
 * Marks `box`, in fractions of the page, on a PageViewport. `variant` is source
 * (an outline around a value) or redaction (solid).
 */
export function PageBox({ box, variant = 'source' }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        {
          left: `${box.x * 100}%`,
          top: `${box.y * 100}%`,
          width: `${box.width * 100}%`,
          height: `${box.height * 100}%`,
        },
      ]}
    >
      <View style={styles[variant]} />
    </View>
  );
}

// These lengths are in the page's layout units, which are about a third of a point on screen.
const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: { position: 'absolute', pointerEvents: 'none' },
    source: {
      position: 'absolute',
      top: -6,
      bottom: -6,
      left: -11,
      right: -11,
      borderWidth: 3.5,
      borderRadius: 9,
      borderColor: colors.sourceBox,
      backgroundColor: colors.sourceBoxFill,
    },
    redaction: { flex: 1, backgroundColor: colors.redaction },
  }),
);
