import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../contexts/session-context';
import { useNow } from '../../hooks/use-now';
import { spacing } from '../../theme';
import { useScreenContentStyle } from '../layout/Screen';
import { ListCardItem } from '../ui/ListCardItem';
import { PullToRefresh } from '../ui/PullToRefresh';
import { ApplicantRow } from './ApplicantRow';

// An updated applicant moves to the top, and the scroll position must not follow it.
const FIXED_SCROLL_POSITION = { disabled: true };

// Each search or filter change renders every drawn row again. At 0, FlashList still draws
// a header's height of rows past the edge of an unscrolled list. 250 is its default on phones.
const DRAW_DISTANCES = { unscrolled: 0, scrolled: 250 };

/** A virtualised list of applicants under a scrolling `header`. */
export function ApplicantList({
  applicants,
  header,
  emptyState,
  onSelect,
  onRefresh,
}) {
  const { user } = useSession();
  const contentStyle = useScreenContentStyle();
  const now = useNow();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <FlashList
      data={applicants}
      keyExtractor={applicant => applicant.id}
      renderItem={({ item, index }) => (
        <ListCardItem
          isFirst={index === 0}
          isLast={index === applicants.length - 1}
        >
          <ApplicantRow
            applicant={item}
            showsOwner={item.ownerId !== user.id}
            now={now}
            onSelect={onSelect}
          />
        </ListCardItem>
      )}
      drawDistance={
        isScrolled ? DRAW_DISTANCES.scrolled : DRAW_DISTANCES.unscrolled
      }
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
