import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCount } from '../../../functions/domain/text';
import { useSession } from '../../contexts/session-context';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { CacheNote } from '../ui/CacheNote';
import { EmptyState } from '../ui/EmptyState';
import { FilterChip } from '../ui/FilterChip';
import { HeroCard } from '../ui/HeroCard';
import { formatInteger } from '../ui/number-format';
import { SearchField } from '../ui/SearchField';
import { APPLICANT_FILTERS, summariseWorkload } from './applicant-list';
import { ApplicantList } from './ApplicantList';
import { HomeNotices } from './HomeNotices';
import { NoSearchResults } from './NoSearchResults';
import { useApplicantSearch } from './use-applicant-search';

/** The loaded Applicants screen: the workload hero, search, filters and rows. */
export function ApplicantBrowser({ query, onOpen }) {
  const { searchText, setSearchText, results } = useApplicantSearch(query.data);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [activeFilter, setActiveFilter] = useState(APPLICANT_FILTERS.all);
  const rows = useMemo(
    () => results.filter(activeFilter.matches),
    [results, activeFilter],
  );
  const handleSelect = useCallback(({ id }) => onOpen(id), [onOpen]);

  // Above an open keyboard there is room for the hero or for the results.
  const isSearching = isSearchFocused || searchText !== '';

  const header = (
    <>
      <HomeNotices />
      {!isSearching && <WorkloadHero applicants={query.data} onOpen={onOpen} />}
      <SearchField
        placeholder="Search name, employer or ABN"
        value={searchText}
        onChangeText={setSearchText}
        onFocus={() => setIsSearchFocused(true)}
        onBlur={() => setIsSearchFocused(false)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterScroller}
        contentContainerStyle={styles.filters}
      >
        {Object.values(APPLICANT_FILTERS).map(filter => (
          <FilterChip
            key={filter.label}
            label={filter.label}
            count={results.filter(filter.matches).length}
            selected={filter === activeFilter}
            onPress={() => setActiveFilter(filter)}
          />
        ))}
      </ScrollView>
      {!query.isRefreshing && <CacheNote query={query} />}
    </>
  );

  const emptyState =
    results.length === 0 ? (
      <NoSearchResults onClear={() => setSearchText('')} />
    ) : (
      <EmptyState
        icon={ListFilter}
        title="No one here right now"
        message={`No applicant is listed under “${activeFilter.label}”.`}
        action={{
          label: 'Show all',
          variant: 'secondary',
          onPress: () => setActiveFilter(APPLICANT_FILTERS.all),
        }}
      />
    );

  return (
    <ApplicantList
      applicants={rows}
      header={header}
      emptyState={emptyState}
      onSelect={handleSelect}
      onRefresh={query.refetch}
    />
  );
}

function WorkloadHero({ applicants, onOpen }) {
  const { user } = useSession();
  const isNarrowWindow = useIsNarrowWindow();
  const { reviewCount, nextApplicantId, openFlagCount, readyCount } = useMemo(
    () => summariseWorkload(applicants, user.id),
    [applicants, user.id],
  );

  return (
    <HeroCard
      size="medium"
      label={
        reviewCount > 0
          ? 'Waiting for your review'
          : 'Nothing is waiting for your review'
      }
      value={
        reviewCount > 0 ? formatCount(reviewCount, 'document') : 'All caught up'
      }
      action={
        nextApplicantId && (
          <Button
            label="Review"
            variant="hero"
            size="medium"
            trailingIcon={isNarrowWindow ? undefined : ArrowRight}
            onPress={() => onOpen(nextApplicantId)}
          />
        )
      }
      stats={[
        {
          label: applicants.length === 1 ? 'Applicant' : 'Applicants',
          value: formatInteger(applicants.length),
        },
        {
          label: openFlagCount === 1 ? 'Open flag' : 'Open flags',
          value: formatInteger(openFlagCount),
        },
        { label: 'Ready to report', value: formatInteger(readyCount) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The scroller reaches the screen's edges, and is tall enough for the chips' hitSlop.
  filterScroller: {
    marginHorizontal: -spacing.screen,
    marginVertical: -spacing.xs,
  },
  filters: {
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
});
