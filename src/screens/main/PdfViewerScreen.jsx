import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionFooter } from '../../components/layout/ActionFooter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { QueryState } from '../../components/ui/QueryState';
import { useServices } from '../../contexts/services-context';
import { useShareFile } from '../../hooks/use-share-file';
import { useStoredFile } from '../../hooks/use-stored-file';
import { createThemedStyles } from '../../theme';

/** Shows a stored PDF. Only reports and packs set `isShareable`: an original may hold a tax file number. */
export function PdfViewerScreen({ route }) {
  const {
    applicantId,
    fileKey,
    fileName,
    title,
    isShareable = false,
  } = route.params;
  const styles = useStyles();
  const { PdfView } = useServices();
  const file = { applicantId, fileKey, fileName };
  const download = useStoredFile(file);
  const shareFile = useShareFile();
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasRenderError, setHasRenderError] = useState(false);
  // PdfView is memoised: on Android, re-rendering the native viewer can crash it.
  const handleRenderError = useCallback(() => setHasRenderError(true), []);

  const isShown = Boolean(download.uri) && !hasRenderError;
  return (
    <Screen
      scrollable={!isShown}
      header={
        <ScreenHeader
          title={title}
          subtitle={
            pageCount > 1 ? `Page ${pageNumber} of ${pageCount}` : fileName
          }
        />
      }
      footer={
        isShareable &&
        download.uri && (
          <ActionFooter>
            <ErrorBanner error={shareFile.error} />
            <Button
              label="Share PDF"
              icon={Share}
              loading={shareFile.isPending}
              onPress={() => shareFile.mutate(file)}
            />
          </ActionFooter>
        )
      }
    >
      <QueryState
        query={{ ...download, data: download.uri ?? undefined }}
        skeleton={
          <EmptyState isCentered icon={FileText} title="Opening the PDF">
            <ProgressBar
              label="Download progress"
              progress={download.progress}
              trackColor="border"
              style={styles.progress}
            />
          </EmptyState>
        }
      >
        {uri =>
          hasRenderError ? (
            <EmptyState
              isCentered
              icon={FileX}
              tone="danger"
              title="We couldn’t show this PDF"
              message="The file downloaded, but this phone couldn’t draw it."
              action={{
                label: 'Retry',
                icon: RotateCw,
                onPress: () => setHasRenderError(false),
              }}
            />
          ) : (
            <PdfView
              uri={uri}
              style={styles.viewer}
              onLoad={setPageCount}
              onPageChange={setPageNumber}
              onError={handleRenderError}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.previewBackground },
    progress: { alignSelf: 'center', width: '50%' },
  }),
);
