import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { ListCard } from './ListCard';
import { SkeletonBlock } from './SkeletonBlock';

const TITLE_WIDTH_PERCENTS = [58, 48, 66, 60, 52];

/** The loading state of a ListCard. `hasAvatars` makes the icons' blocks round. */
export function SkeletonList({
  rowCount = 4,
  hasIcons = true,
  hasAvatars = false,
}) {
  return (
    <ListCard accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => {
        const titlePercent =
          TITLE_WIDTH_PERCENTS[index % TITLE_WIDTH_PERCENTS.length];
        return (
          <View key={index} style={styles.row}>
            {hasIcons && (
              <SkeletonBlock
                width={40}
                height={40}
                radius={hasAvatars ? radii.pill : radii.control}
              />
            )}
            <View style={styles.texts}>
              <SkeletonBlock width={`${titlePercent}%`} />
              <SkeletonBlock width={`${titlePercent + 12}%`} height={10} />
            </View>
            <SkeletonBlock width={70} height={24} />
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 62,
    paddingHorizontal: spacing.card,
  },
  texts: { flex: 1, gap: spacing.sm },
});
