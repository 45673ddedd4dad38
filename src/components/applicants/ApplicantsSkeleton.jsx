import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { HeroSkeleton } from '../ui/HeroSkeleton';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

const FILTER_WIDTHS = ['17%', '28%', '25%', '22%'];

/** The layout of ApplicantBrowser, while the first list loads. */
export function ApplicantsSkeleton() {
  return (
    <>
      <HeroSkeleton height={141} hasAction />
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
  row: { flexDirection: 'row', gap: 6 },
});
