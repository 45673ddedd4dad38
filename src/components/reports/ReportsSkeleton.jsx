import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

/** The layout of ReportHistory, while the reports load. */
export function ReportsSkeleton() {
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <SkeletonBlock width={68} height={92} />
          <View style={styles.texts}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="60%" height={26} />
            <SkeletonBlock width="80%" height={10} />
          </View>
        </View>
        <SkeletonBlock height={heights.touchTarget} />
        <SkeletonBlock height={heights.touchTarget} />
      </Card>
      <SkeletonList rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.md },
});
