import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from './Card';
import { SkeletonBlock } from './SkeletonBlock';

const STAT_LABEL_WIDTHS = [62, 66, 80];

/** The loading state of a HeroCard of the given `height`. */
export function HeroSkeleton({ height, hasAction = false }) {
  return (
    <Card style={[styles.card, { height }]}>
      <View style={styles.row}>
        <View style={styles.column}>
          <SkeletonBlock width="55%" height={12} />
          <SkeletonBlock width="75%" height={26} />
        </View>
        {hasAction && <SkeletonBlock width={100} height={44} />}
      </View>
      <View style={styles.row}>
        {STAT_LABEL_WIDTHS.map(width => (
          <View key={width} style={styles.column}>
            <SkeletonBlock width={28} />
            <SkeletonBlock width={width} height={10} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
  row: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: spacing.sm },
});
