import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { durationsMs, radii, spacing, useTheme } from '../../theme';

// Past this count the segments are too narrow to tell apart.
const MAX_SEGMENT_COUNT = 20;

/**
 * Shows `progress` (0 to 1), or `completedCount` of `segmentCount` segments.
 * `color` and `trackColor` are colour tokens; `label` is for screen readers.
 */
export function ProgressBar({
  label,
  segmentCount,
  completedCount,
  progress = segmentCount > 0 ? completedCount / segmentCount : 0,
  color = 'accent',
  trackColor = 'surfaceMuted',
  style,
}) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(progress, 1) * 100);
  const isSegmented = segmentCount > 0 && segmentCount <= MAX_SEGMENT_COUNT;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, segmentCount > 0 && styles.thickBar, style]}
    >
      {isSegmented ? (
        Array.from({ length: segmentCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.track,
              {
                backgroundColor:
                  colors[index < completedCount ? color : trackColor],
              },
            ]}
          />
        ))
      ) : (
        <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
          <Animated.View
            style={[
              styles.fill,
              {
                width: `${percent}%`,
                backgroundColor: colors[color],
                transitionProperty: 'width',
                transitionDuration: durationsMs.indicator,
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, height: 4 },
  thickBar: { height: 6 },
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
