import FilePlus from 'lucide-react-native/icons/file-plus';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  MAX_FILE_BYTES,
  MAX_FILES_PER_UPLOAD,
} from '../../../functions/domain/limits';
import { useScreenExit } from '../../hooks/use-screen-exit';
import { useUploadDrafts } from '../../hooks/use-upload-drafts';
import { spacing } from '../../theme';
import { Screen } from '../layout/Screen';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/SkeletonList';
import { CameraDeniedSheet } from './CameraDeniedSheet';
import { CameraPages } from './CameraPages';
import { DraftCard } from './DraftCard';
import { formatFileSize } from './file-labels';
import { RefusedFileCard } from './RefusedFileCard';
import { SourceButtons } from './SourceButtons';
import { UploadFooter } from './UploadFooter';

/** Returns a ref for a scroll view that follows each added card, so that a refusal below the fold is seen. */
function useScrollToNewCard(cardCount) {
  const scrollRef = useRef(null);
  const previousCountRef = useRef(cardCount);
  useEffect(() => {
    if (cardCount > previousCountRef.current) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
    previousCountRef.current = cardCount;
  }, [cardCount]);
  return scrollRef;
}

/** Collects files and camera pages for `applicant`, and goes back once they are in the upload queue. */
export function UploadForm({ applicant, header }) {
  const { draftList, drafts, refusedFiles, capture, submission } =
    useUploadDrafts(applicant);
  const { isExiting, exitScreen } = useScreenExit();
  const cardCount = drafts.length + refusedFiles.length;
  const scrollRef = useScrollToNewCard(cardCount);
  const isBusy = capture.isPending || submission.isPending || isExiting;
  const isFull = drafts.length === MAX_FILES_PER_UPLOAD;
  const isCameraDenied = capture.error?.reason === 'cameraDenied';
  const pickFiles = () => capture.mutate(draftList.pickFiles);

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <UploadFooter
          consentDate={applicant.consentDate}
          fileCount={drafts.length}
          error={submission.error}
          isSubmitting={submission.isPending || isExiting}
          onSubmit={() =>
            submission.mutate(undefined, { onSuccess: () => exitScreen() })
          }
          disabled={capture.isPending}
        />
      }
    >
      <SourceButtons
        disabled={isBusy || isFull}
        onPickFiles={pickFiles}
        onTakePhoto={() => capture.mutate(draftList.takePhoto)}
        onPickPhotos={() => capture.mutate(draftList.pickPhotos)}
      />
      {!isCameraDenied && <ErrorBanner error={capture.error} />}
      <SectionHeader
        title={`${drafts.length} of ${MAX_FILES_PER_UPLOAD} files`}
        detail={isFull ? 'Upload these to add more' : 'PDF, JPEG, PNG or HEIC'}
      />
      {drafts.map(draft => (
        <DraftCard
          key={draft.id}
          draft={draft}
          disabled={isBusy}
          onKindChange={kind => draftList.setKind(draft.id, kind)}
          onRemove={() => draftList.removeDraft(draft.id)}
        >
          {draft.isFromCamera && (
            <CameraPages
              pages={draft.parts}
              disabled={isBusy}
              onPhotograph={pageIndex =>
                capture.mutate(() =>
                  draftList.photographPage(draft.id, pageIndex),
                )
              }
              onMove={(fromIndex, toIndex) =>
                draftList.movePage(draft.id, fromIndex, toIndex)
              }
              onRemove={pageIndex => draftList.removePage(draft.id, pageIndex)}
            />
          )}
        </DraftCard>
      ))}
      {refusedFiles.map(file => (
        <RefusedFileCard
          key={file.id}
          file={file}
          onDismiss={() => draftList.dismissRefusedFile(file.id)}
        />
      ))}
      {capture.isPending && <SkeletonList rowCount={1} />}
      {cardCount === 0 && !capture.isPending && (
        <EmptyState
          icon={FilePlus}
          title="Add income evidence"
          titleVariant="heading"
          message={`Payslips, bank statements and tax returns, up to ${formatFileSize(MAX_FILE_BYTES)} each. Several photographed pages make one document.`}
        />
      )}
      <CameraDeniedSheet
        visible={isCameraDenied}
        onPickFiles={pickFiles}
        onClose={capture.reset}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={drafts.length > 0 && !isExiting}
        message="The files and photos you added haven’t been uploaded."
        onDiscard={draftList.clear}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.gap } });
