import { StyleSheet, View } from 'react-native';
import { heights, radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

/** The layout of the Comparison screen, while the applicant's file loads. */
export function ComparisonSkeleton() {
  return (
    <>
      <SkeletonBlock height={heights.touchTarget} />
      <View style={styles.chips}>
        <SkeletonBlock width={104} height={36} radius={radii.pill} />
        <SkeletonBlock width={104} height={36} radius={radii.pill} />
      </View>
      <Card style={styles.summary}>
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock width="85%" height={12} />
      </Card>
      <SkeletonList rowCount={6} hasIcons={false} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  summary: { gap: spacing.md },
});
