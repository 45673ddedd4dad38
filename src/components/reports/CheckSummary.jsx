import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECK_STATUS_LABELS } from '../../../functions/domain/checks';
import { lowerFirst } from '../../../functions/domain/text';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { NoteRow } from './NoteRow';

const CHECK_STYLES = {
  passed: { icon: CircleCheck, tone: 'success' },
  flagged: { icon: TriangleAlert, tone: 'warning' },
  notRun: { icon: CircleDashed, tone: 'neutral' },
};

/** How many checks passed, were flagged or did not run, expanding to each result. */
export function CheckSummary({ checks, checkCounts }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SectionHeader
        title="Checks"
        actionLabel={isExpanded ? 'Hide results' : 'Show results'}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      <ListCard>
        <View accessible style={styles.counts}>
          {Object.entries(CHECK_STYLES).map(([status, { icon, tone }]) => (
            <View key={status} style={styles.count}>
              <Icon icon={icon} size={16} color={tone} />
              <Text variant="bodySmall">
                <Text weight="semibold">{checkCounts[status]}</Text>{' '}
                {lowerFirst(CHECK_STATUS_LABELS[status])}
              </Text>
            </View>
          ))}
        </View>
        {isExpanded &&
          checks.map(check => (
            <NoteRow
              key={check.code}
              title={check.title}
              text={check.summary}
              chip={
                <StatusChip
                  {...CHECK_STYLES[check.status]}
                  label={CHECK_STATUS_LABELS[check.status]}
                />
              }
            />
          ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 18,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
