import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

const LINE_WIDTHS = ['38%', '30%', '46%', '26%', '42%', '34%'];

/** The loading state of a screen that shows a page above a list. */
export function PageSkeleton() {
  return (
    <>
      <Card style={styles.page}>
        <SkeletonBlock width="52%" height={16} />
        {LINE_WIDTHS.map(width => (
          <View key={width} style={styles.line}>
            <SkeletonBlock width={width} height={10} />
            <SkeletonBlock width="18%" height={10} />
          </View>
        ))}
      </Card>
      <SkeletonBlock height={heights.touchTarget} />
      <SkeletonList hasIcons={false} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xl, padding: spacing.xxl },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
