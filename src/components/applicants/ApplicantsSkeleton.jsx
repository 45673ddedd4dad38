import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

const STAT_LABEL_WIDTHS = [62, 66, 80];
const FILTER_WIDTHS = ['17%', '28%', '25%', '22%'];

/** The layout of ApplicantBrowser, while the first list loads. */
export function ApplicantsSkeleton() {
  return (
    <>
      <Card style={styles.hero}>
        <View style={styles.row}>
          <View style={styles.column}>
            <SkeletonBlock width="70%" height={12} />
            <SkeletonBlock width="85%" height={26} />
          </View>
          <SkeletonBlock width={100} height={44} />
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
      <SkeletonBlock height={46} />
      <View style={styles.row}>
        {FILTER_WIDTHS.map(width => (
          <SkeletonBlock
            key={width}
            width={width}
            height={36}
            radius={radii.pill}
          />
        ))}
      </View>
      <SkeletonList rowCount={5} hasAvatars />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 29, padding: spacing.lg, borderRadius: radii.hero },
  row: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: spacing.sm },
});
