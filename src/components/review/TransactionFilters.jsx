import { StyleSheet, View } from 'react-native';
import { TRANSACTION_VIEWS } from '../../../functions/domain/review';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { FilterChip } from '../ui/FilterChip';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';

/** The heading, search and view chips above a statement's transactions. */
export function TransactionFilters({
  transactions,
  matchCount,
  filter,
  onChange,
  onAdd,
}) {
  return (
    <View style={styles.filters}>
      <SectionHeader
        title="Transactions"
        actionLabel={onAdd && 'Add transaction'}
        onAction={onAdd}
      />
      <SearchField
        placeholder="Search text, date or amount"
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
      />
      <View style={styles.chips}>
        {Object.entries(TRANSACTION_VIEWS).map(
          ([view, { label, isIncluded }]) => (
            <FilterChip
              key={view}
              label={label}
              count={transactions.filter(isIncluded).length}
              selected={view === filter.view}
              onPress={() => onChange({ ...filter, view })}
            />
          ),
        )}
      </View>
      {matchCount === 0 && (
        <Banner
          tone="neutral"
          message={
            transactions.length === 0
              ? 'No transactions were read from this statement.'
              : 'No transactions match.'
          }
          actionLabel={transactions.length > 0 ? 'Show all' : undefined}
          onAction={() => onChange({ view: 'all', query: '' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.gap, marginBottom: spacing.gap },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
