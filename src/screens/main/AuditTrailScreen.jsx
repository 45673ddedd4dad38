import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { StyleSheet } from 'react-native';
import { getFullName } from '../../../functions/domain/applicants';
import { formatCount } from '../../../functions/domain/text';
import { Screen, useScreenContentStyle } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AuditEntry } from '../../components/reports/AuditEntry';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCardItem } from '../../components/ui/ListCardItem';
import { QueryState } from '../../components/ui/QueryState';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useApplicant } from '../../hooks/use-applicant';
import { useAuditEvents } from '../../hooks/use-audit-events';
import { spacing } from '../../theme';

/** Every audit event of an applicant, latest first. */
export function AuditTrailScreen({ route }) {
  const { applicantId } = route.params;
  const contentStyle = useScreenContentStyle();
  const applicant = useApplicant(applicantId).data;
  const auditQuery = useAuditEvents(applicantId);
  const subtitle = [
    applicant && getFullName(applicant),
    auditQuery.data && formatCount(auditQuery.data.length, 'event'),
  ];

  return (
    <Screen
      scrollable={!auditQuery.data}
      header={
        <ScreenHeader
          title="Audit trail"
          subtitle={subtitle.filter(Boolean).join(' · ')}
        />
      }
    >
      <QueryState
        query={auditQuery}
        skeleton={<SkeletonList rowCount={8} hasIcons={false} />}
      >
        {events => (
          <FlashList
            data={[...events].reverse()}
            keyExtractor={event => event.id}
            renderItem={({ item, index }) => {
              const isLast = index === events.length - 1;
              return (
                <ListCardItem
                  isFirst={index === 0}
                  isLast={isLast}
                  style={[
                    styles.item,
                    index === 0 && styles.firstItem,
                    isLast && styles.lastItem,
                  ]}
                >
                  <AuditEntry event={item} isLast={isLast} />
                </ListCardItem>
              );
            }}
            ListEmptyComponent={
              <EmptyState
                icon={History}
                title="Nothing recorded yet"
                message="Every upload, correction, decision and report will be listed here."
              />
            }
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.card, borderBottomWidth: 0 },
  firstItem: { paddingTop: spacing.card },
  lastItem: { paddingBottom: spacing.card, borderBottomWidth: 1 },
});
