import { FlashList } from '@shopify/flash-list';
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

// FlashList's default on iOS and Android, in points.
const SCROLLING_DRAW_DISTANCE = 250;

/**
 * A virtualised list of applicants under a scrolling `header`. While `isTyping` it
 * draws no rows past its edges: each keystroke replaces them, and a drag ends the typing.
 */
export function ApplicantList({
  applicants,
  header,
  emptyState,
  isTyping = false,
  onSelect,
  onRefresh,
}) {
  const { user } = useSession();
  const contentStyle = useScreenContentStyle();
  const now = useNow();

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
      drawDistance={isTyping ? 0 : SCROLLING_DRAW_DISTANCE}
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
