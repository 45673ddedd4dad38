import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet, View } from 'react-native';
import { ANALYSIS_TIMEOUT_REASON } from '../../../functions/domain/documents';
import { useAction } from '../../hooks/use-action';
import { spacing } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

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
          <View style={styles.progress}>
            <ProgressBar
              label="Pages read"
              segmentCount={progress.totalPageCount}
              completedCount={progress.completedPageCount}
              trackColor="border"
            />
            <Text
              variant="bodySmall"
              color="textSecondary"
              align="center"
              tabular
            >
              {progress.completedPageCount} of {progress.totalPageCount} pages
              read
            </Text>
          </View>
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

const styles = StyleSheet.create({
  progress: { alignSelf: 'center', gap: spacing.sm, width: 210 },
});
