import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { ANALYSIS_TIMEOUT_REASON } from '../../../functions/domain/documents';
import { useAction } from '../../hooks/use-action';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ProgressBar } from '../ui/ProgressBar';

/** What review shows for a document that is being analysed again, or whose analysis failed. */
export function AnalysisState({ document, status, access }) {
  const retryDocument = useAction('retryDocument');
  const { progress } = document;

  if (status !== 'failed') {
    return (
      <EmptyState
        isCentered
        icon={ScanText}
        title="Reading the figures"
        message="They will appear here when they’re ready. You can leave this screen."
      >
        {progress?.totalPageCount > 1 && (
          <ProgressBar
            label="Pages read"
            segmentCount={progress.totalPageCount}
            completedCount={progress.completedPageCount}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isCentered
      icon={FileX}
      tone="danger"
      title={document.failureReason ?? ANALYSIS_TIMEOUT_REASON}
      message={document.failureHint}
      action={
        access.isOwner && {
          label: 'Retry',
          icon: RotateCw,
          loading: retryDocument.isPending,
          disabledReason: access.disabledReason,
          onPress: () =>
            retryDocument.mutate({
              applicantId: document.applicantId,
              documentId: document.id,
            }),
        }
      }
    >
      <ErrorBanner error={retryDocument.error} />
    </EmptyState>
  );
}
