import FileX from 'lucide-react-native/icons/file-x';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useAction } from '../../hooks/use-action';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FileSummary } from './FileSummary';

function getHeading({ status, failureReason, failureHint }) {
  if (status === 'failed') {
    return {
      icon: FileX,
      tone: 'danger',
      title: failureReason,
      message: failureHint ?? 'Retry, or delete it and upload another copy.',
    };
  }
  return {
    icon: ScanText,
    title: 'Reading the figures',
    message:
      'Photos and long scans take the longest. It carries on if you leave the app.',
  };
}

/** Explains a document that failed or is still being analysed, and lets its owner delete it. */
export function UnreadDocumentSheet({ document, access, onClose }) {
  const deleteAction = useAction('deleteDocument');
  const { applicantId, id: documentId } = document;

  return (
    <BottomSheet
      visible
      {...getHeading(document)}
      isSubmitting={deleteAction.isPending}
      onClose={onClose}
      footer={
        access.isOwner && (
          <>
            <ErrorBanner error={deleteAction.error} />
            <Button
              label="Delete document"
              variant="destructive"
              loading={deleteAction.isPending || deleteAction.isSuccess}
              disabledReason={access.disabledReason}
              onPress={() => deleteAction.mutate({ applicantId, documentId })}
            />
            <Button
              label="Keep it"
              variant="text"
              size="medium"
              disabled={deleteAction.isPending}
              onPress={onClose}
            />
          </>
        )
      }
    >
      <FileSummary file={document} />
    </BottomSheet>
  );
}
