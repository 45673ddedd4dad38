import { StyleSheet, View } from 'react-native';
import { isVerified } from '../../../functions/domain/documents';
import { useEvidenceChecklist } from '../../hooks/use-evidence-checklist';
import { spacing } from '../../theme';
import { CacheNote } from '../ui/CacheNote';
import { SectionHeader } from '../ui/SectionHeader';
import {
  EvidenceChecklistCard,
  EvidenceChecklistSkeleton,
} from './EvidenceChecklistCard';

function getListDetail(documentsQuery, itemCount) {
  if (!documentsQuery.data) {
    return 'Showing waiting uploads only';
  }
  if (documentsQuery.isFromCache) {
    return <CacheNote query={documentsQuery} />;
  }
  return `${documentsQuery.data.filter(isVerified).length} of ${itemCount} verified`;
}

/** The evidence checklist, and the heading of a list with `itemCount` rows. */
export function DocumentListHeader({
  applicant,
  documentsQuery,
  itemCount,
  access,
}) {
  const { checklist, isLoading } = useEvidenceChecklist(applicant.id);
  return (
    <View style={styles.header}>
      {isLoading && <EvidenceChecklistSkeleton />}
      {checklist && (
        <EvidenceChecklistCard
          applicant={applicant}
          checklist={checklist}
          canRequest={access.canUpload}
        />
      )}
      {itemCount > 0 && (
        <SectionHeader
          title="Documents"
          detail={getListDetail(documentsQuery, itemCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
