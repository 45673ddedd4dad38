import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  compareItems,
  HIGHLIGHT_THRESHOLD_PCT,
  selectDefaultItems,
  summariseComparison,
} from '../../../functions/domain/comparison';
import { formatCount } from '../../../functions/domain/text';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckboxField } from '../ui/CheckboxField';
import { EmptyState } from '../ui/EmptyState';
import { FilterChip } from '../ui/FilterChip';
import { ListCard } from '../ui/ListCard';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { ComparisonTable } from './ComparisonTable';

/** Chooses among `items` and compares the chosen ones. `noun` is what the user calls an item. */
export function ComparisonPanel({ items, noun, onUpload }) {
  const [chosenIds, setChosenIds] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedItems = chosenIds
    ? items.filter(({ id }) => chosenIds.includes(id))
    : selectDefaultItems(items);
  const hasOneTitle = items.every(item => item.title === items[0].title);

  function toggleItem(item) {
    const otherIds = selectedItems
      .filter(other => other !== item)
      .map(({ id }) => id);
    setChosenIds(
      selectedItems.includes(item) ? otherIds : [...otherIds, item.id],
    );
  }

  if (items.length < 2) {
    return (
      <EmptyState
        isCentered
        icon={Columns2}
        title="Nothing to compare yet"
        message={`Comparing needs at least two ${noun}s with figures.`}
        action={
          onUpload && {
            label: 'Upload documents',
            icon: Plus,
            onPress: onUpload,
          }
        }
      />
    );
  }

  return (
    <>
      <View style={styles.chips}>
        {selectedItems.map(item => (
          <FilterChip
            key={item.id}
            label={[
              (!hasOneTitle || !item.shortPeriod) && item.title,
              item.shortPeriod,
            ]
              .filter(Boolean)
              .join(' · ')}
            onRemove={() => toggleItem(item)}
          />
        ))}
        {selectedItems.length < items.length && (
          <FilterChip
            icon={Plus}
            label={`Add ${noun}`}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      {selectedItems.length < 2 ? (
        <Banner
          tone="neutral"
          message={`Choose at least two ${noun}s to compare.`}
        />
      ) : (
        <ComparisonResult comparison={compareItems(selectedItems)} />
      )}
      <BottomSheet
        visible={isChoosing}
        title={`Choose ${noun}s`}
        onClose={() => setIsChoosing(false)}
        footer={<Button label="Done" onPress={() => setIsChoosing(false)} />}
      >
        <ListCard>
          {items.map(item => (
            <CheckboxField
              key={item.id}
              label={item.period ?? item.title}
              description={item.period && item.title}
              checked={selectedItems.includes(item)}
              onChange={() => toggleItem(item)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}

function ComparisonResult({ comparison }) {
  const { title, message } = summariseComparison(comparison);
  const { highlightedCount } = comparison;
  return (
    <>
      <Card accessible style={styles.summary}>
        <Text variant="heading">{title}</Text>
        {message ? (
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </Card>
      <ComparisonTable comparison={comparison} />
      <View accessible style={styles.legend}>
        {highlightedCount > 0 ? (
          <StatusChip
            tone="warning"
            icon={ArrowUpDown}
            label={formatCount(highlightedCount, 'difference')}
          />
        ) : (
          <StatusChip tone="success" icon={Check} label="No differences" />
        )}
        <Text variant="bodySmall" color="textSecondary">
          over {HIGHLIGHT_THRESHOLD_PCT}%
          {highlightedCount > 0 && ', highlighted above'}
        </Text>
      </View>
      {comparison.isAnnualised && (
        <Banner
          tone="neutral"
          message="These cover different lengths of time, so the figures are annualised. A bonus or other one-off pay is counted once, and that pay’s tax and net are left out."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  summary: { gap: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
