import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  describeDocument,
  isAnalysed,
} from '../../../functions/domain/documents';
import { ActionFooter } from '../../components/layout/ActionFooter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MissingDocument } from '../../components/review/MissingDocument';
import { getOriginalPdfParams } from '../../components/review/original-pdf';
import { PagePreview } from '../../components/review/PagePreview';
import { Button } from '../../components/ui/Button';
import { QueryState } from '../../components/ui/QueryState';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { createThemedStyles, spacing } from '../../theme';

/** A document's pages at full size, opened at `source`. Flag evidence from another document sets `canOpenReview`. */
export function PageViewerScreen({ navigation, route }) {
  const {
    applicantId,
    documentId,
    source,
    canOpenReview = false,
  } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fileQuery = useApplicantFile(applicantId);
  const document = fileQuery.data?.documents
    .filter(isAnalysed)
    .find(({ id }) => id === documentId);

  if (!document) {
    return (
      <Screen header={<ScreenHeader title="Document" />}>
        <QueryState query={fileQuery}>{() => <MissingDocument />}</QueryState>
      </Screen>
    );
  }

  const { title, period } = describeDocument(document);
  const originalPdfParams = getOriginalPdfParams(document);
  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={period ?? document.fileName}
          trailing={
            originalPdfParams && (
              <Button
                label="Original"
                accessibilityLabel="Open original PDF"
                variant="text"
                size="medium"
                style={styles.originalButton}
                onPress={() =>
                  navigation.navigate('PdfViewer', originalPdfParams)
                }
              />
            )
          }
        />
      }
      footer={
        canOpenReview && (
          <ActionFooter>
            <Button
              label="Review this document"
              variant="secondary"
              onPress={() =>
                navigation.replace('DocumentReview', {
                  applicantId,
                  documentId,
                })
              }
            />
          </ActionFooter>
        )
      }
    >
      <PagePreview
        document={document}
        source={source}
        style={[
          styles.preview,
          canOpenReview
            ? styles.aboveFooter
            : { borderBottomWidth: insets.bottom },
        ]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    originalButton: { marginRight: -spacing.sm },
    // The bottom border extends the toolbar under the home indicator.
    preview: { flex: 1, borderColor: colors.surface },
    // The toolbar's border and the footer's overlap as one line.
    aboveFooter: { marginBottom: -1 },
  }),
);
