import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getFullName } from '../../../functions/domain/applicants';
import { sortBy } from '../../../functions/domain/collections';
import {
  describeDocument,
  getEffectiveStatus,
  isAnalysed,
  isVerified,
} from '../../../functions/domain/documents';
import { formatCount } from '../../../functions/domain/text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AnalysisState } from '../../components/review/AnalysisState';
import { DocumentMenu } from '../../components/review/DocumentMenu';
import { MissingDocument } from '../../components/review/MissingDocument';
import { getOriginalPdfParams } from '../../components/review/original-pdf';
import { PageSkeleton } from '../../components/review/PageSkeleton';
import { ReviewWorkspace } from '../../components/review/ReviewWorkspace';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { StatusChip } from '../../components/ui/StatusChip';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useIsCompactLayout } from '../../hooks/use-is-compact-layout';
import { useNow } from '../../hooks/use-now';
import { useScreenExit } from '../../hooks/use-screen-exit';
import { useToast } from '../../hooks/use-toast';
import { spacing } from '../../theme';

/** The other documents that await review, grouped by kind and oldest first, starting after `documentId`. */
function listAwaitingDocuments(documents, documentId) {
  const ordered = sortBy(
    documents,
    ({ kind }) => kind,
    ({ periodEnd }) => periodEnd ?? '',
  );
  const index = ordered.findIndex(({ id }) => id === documentId);
  return [...ordered.slice(index + 1), ...ordered.slice(0, index)].filter(
    ({ status }) => status === 'needsReview',
  );
}

export function DocumentReviewScreen({ navigation, route }) {
  const { applicantId, documentId, flagId } = route.params;
  const showToast = useToast();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const fileQuery = useApplicantFile(applicantId);
  const file = fileQuery.data;
  const document = file?.documents.find(({ id }) => id === documentId);
  const access = useEditAccess(file?.applicant);
  const [menuSheet, setMenuSheet] = useState(null);
  const { isExiting, exitScreen } = useScreenExit();

  if (!document) {
    return (
      <Screen header={<ScreenHeader title="Document" />}>
        <QueryState query={fileQuery} skeleton={<PageSkeleton />}>
          {() => menuSheet !== 'delete' && !isExiting && <MissingDocument />}
        </QueryState>
      </Screen>
    );
  }

  function openNextDocument(confirmedDocument) {
    const awaitingDocuments = listAwaitingDocuments(file.documents, documentId);
    showToast({
      title: `${describeDocument(confirmedDocument).title} verified`,
      message:
        awaitingDocuments.length > 0
          ? `${formatCount(awaitingDocuments.length, 'more document')} to review`
          : 'Nothing left to review',
    });
    if (awaitingDocuments.length === 0) exitScreen();
    else
      navigation.setParams({
        documentId: awaitingDocuments[0].id,
        flagId: undefined,
      });
  }

  const originalPdfParams = getOriginalPdfParams(document);
  function openOriginal() {
    setMenuSheet(null);
    navigation.navigate('PdfViewer', originalPdfParams);
  }

  const { title, period, shortPeriod } = describeDocument(document);
  const status = getEffectiveStatus(document, now);
  const subtitleParts = isCompact
    ? [isVerified(document) && 'Verified', period]
    : [shortPeriod, getFullName(file.applicant)];
  const header = (
    <ScreenHeader
      title={title}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        <>
          {!isCompact && <StatusChip status={status} />}
          <IconButton
            icon={EllipsisVertical}
            label="More actions"
            onPress={() => setMenuSheet('menu')}
            style={styles.menuButton}
          />
        </>
      }
    />
  );

  return (
    <>
      {isAnalysed(document) ? (
        <ReviewWorkspace
          key={`${document.id}:${document.kind}`}
          header={header}
          file={file}
          storedDocument={document}
          initialFlagId={flagId}
          isExiting={isExiting}
          onConfirmed={openNextDocument}
          onReanalyse={() => setMenuSheet('reanalyse')}
          onDone={() => exitScreen()}
        />
      ) : (
        <Screen header={header}>
          <AnalysisState document={document} status={status} access={access} />
        </Screen>
      )}
      <DocumentMenu
        sheet={menuSheet}
        onChangeSheet={setMenuSheet}
        document={document}
        access={access}
        onOpenOriginal={originalPdfParams && openOriginal}
        onDeleted={() => exitScreen()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -6, marginRight: -spacing.screen },
});
