import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isAnalysed } from '../../../functions/domain/documents';
import { useUploadQueue } from '../../contexts/upload-queue-context';
import { useFlags } from '../../hooks/use-flags';
import { useNow } from '../../hooks/use-now';
import { spacing } from '../../theme';
import { useScreenContentStyle } from '../layout/Screen';
import { ListCardItem } from '../ui/ListCardItem';
import { PullToRefresh } from '../ui/PullToRefresh';
import { Text } from '../ui/Text';
import { DocumentListHeader } from './DocumentListHeader';
import { DocumentRow } from './DocumentRow';
import { buildListItems } from './list-items';
import { UnreadDocumentSheet } from './UnreadDocumentSheet';
import { UploadEntryRow } from './UploadEntryRow';
import { UploadEntrySheet } from './UploadEntrySheet';

/** An applicant's waiting uploads and documents. An analysed document calls `onReview`, and any other row opens a sheet. */
export function DocumentList({
  applicant,
  documentsQuery,
  access,
  emptyState,
  onReview,
}) {
  const contentStyle = useScreenContentStyle();
  // A killed analysis writes nothing, so only the clock can turn its row to failed.
  const now = useNow();
  const { entries, retry } = useUploadQueue(applicant.id);
  const { data: flags = [] } = useFlags(applicant.id);
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const [selectedDocumentId, setSelectedDocumentId] = useState(null);

  const items = buildListItems({
    documents: documentsQuery.data ?? [],
    entries,
    flags,
    now,
  });
  const selectedEntry = items.find(({ id }) => id === selectedEntryId)?.entry;
  const selectedDocument = items.find(
    ({ id }) => id === selectedDocumentId,
  )?.document;
  if (selectedDocument && isAnalysed(selectedDocument)) {
    setSelectedDocumentId(null);
  }

  function renderItem({ item: { id, entry, document, openFlags }, index }) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
        {entry ? (
          <UploadEntryRow
            entry={entry}
            onPress={() => setSelectedEntryId(id)}
            onRetry={() => retry(id)}
          />
        ) : (
          <DocumentRow
            document={document}
            openFlags={openFlags}
            access={access}
            onPress={() =>
              isAnalysed(document) ? onReview(id) : setSelectedDocumentId(id)
            }
          />
        )}
      </ListCardItem>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        contentContainerStyle={[
          contentStyle,
          items.length === 0 && styles.empty,
        ]}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={documentsQuery.refetch} />}
        ListHeaderComponent={
          <DocumentListHeader
            applicant={applicant}
            documentsQuery={documentsQuery}
            itemCount={items.length}
            access={access}
          />
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          access.isOwner &&
          access.disabledReason && (
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {access.disabledReason}
            </Text>
          )
        }
      />
      {selectedEntry && (
        <UploadEntrySheet
          entry={selectedEntry}
          onClose={() => setSelectedEntryId(null)}
        />
      )}
      {selectedDocument && (
        <UnreadDocumentSheet
          document={selectedDocument}
          access={access}
          onClose={() => setSelectedDocumentId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  note: { marginTop: spacing.sm, paddingHorizontal: 2 },
});
