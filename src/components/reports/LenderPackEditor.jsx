import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatDollars } from '../../../functions/domain/money';
import { formatCount } from '../../../functions/domain/text';
import { useHaptics } from '../../hooks/use-haptics';
import { usePageSplitLayout } from '../../hooks/use-page-split-layout';
import { spacing } from '../../theme';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { FilterChip } from '../ui/FilterChip';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { LenderPackFooter } from './LenderPackFooter';
import { isMissingRedaction, PackDocumentRow } from './PackDocumentRow';
import { RedactedPage } from './RedactedPage';
import { getReportViewerParams } from './report-file';

const PREVIEW_HEIGHT_FRACTION = 0.38;

/** The index in `pages` of the first page of `document` with a tax file number, else of its first page. */
function findPageIndex(pages, document) {
  const pageNumber =
    document.taxFileNumberBoxes[0]?.pageNumber ?? document.firstPage;
  return pages.findIndex(
    entry =>
      entry.document === document && entry.page.pageNumber === pageNumber,
  );
}

/** The redacted pages of a report's evidence `documents`, on which the user can black out more before sharing. */
export function LenderPackEditor({
  header,
  applicant,
  report,
  documents,
  disabledReason,
}) {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const layout = usePageSplitLayout({
    heightFraction: PREVIEW_HEIGHT_FRACTION,
  });
  const pages = documents.flatMap(document =>
    document.pages.map(page => ({ document, page })),
  );
  const uncheckedDocuments = documents.filter(isMissingRedaction);
  const [pageIndex, setPageIndex] = useState(() =>
    findPageIndex(
      pages,
      uncheckedDocuments[0] ??
        documents.find(
          ({ taxFileNumberBoxes }) => taxFileNumberBoxes.length > 0,
        ) ??
        documents[0],
    ),
  );
  const [extraBoxes, setExtraBoxes] = useState([]);
  const [isDrawing, setIsDrawing] = useState(false);

  const { document, page } = pages[pageIndex];
  const isOnPage = box => box.pageNumber === page.pageNumber;
  const listOwnBoxes = ({ id }) =>
    extraBoxes.filter(box => box.documentId === id);
  const foundBoxes = document.taxFileNumberBoxes.filter(isOnPage);
  const ownBoxes = listOwnBoxes(document).filter(isOnPage);

  function addBox(boundingBox) {
    haptics.playSelection();
    setExtraBoxes([
      ...extraBoxes,
      { documentId: document.id, pageNumber: page.pageNumber, boundingBox },
    ]);
    setIsDrawing(false);
  }

  return (
    <Screen
      header={header}
      scrollable={false}
      footer={
        <LenderPackFooter
          report={report}
          extraBoxes={extraBoxes}
          disabledReason={disabledReason}
          panelWidth={layout.panelStyle.width}
        />
      }
    >
      <View style={layout.containerStyle}>
        <RedactedPage
          document={document}
          page={page}
          boxes={[...foundBoxes, ...ownBoxes]}
          focusBox={foundBoxes[0]?.boundingBox}
          onDraw={isDrawing ? addBox : undefined}
          pageIndex={pageIndex}
          pageCount={pages.length}
          onChangePage={setPageIndex}
          style={layout.pageStyle}
        />
        <View style={layout.panelStyle}>
          <ScrollView contentContainerStyle={styles.panel}>
            {isDrawing ? (
              <Banner
                tone="primary"
                icon={SquareDashed}
                title="Drag over what you want removed, or tap it"
                actionLabel="Cancel"
                onAction={() => setIsDrawing(false)}
              />
            ) : (
              <View style={styles.chips}>
                <FilterChip
                  icon={SquareDashed}
                  label="Add a box to this page"
                  onPress={() => setIsDrawing(true)}
                />
                {ownBoxes.map((box, index) => (
                  <FilterChip
                    key={index}
                    label={`Box ${index + 1}`}
                    onRemove={() =>
                      setExtraBoxes(extraBoxes.filter(other => other !== box))
                    }
                  />
                ))}
              </View>
            )}
            {uncheckedDocuments.length > 0 && (
              <Banner
                tone="warning"
                title={`No tax file number found in ${formatCount(uncheckedDocuments.length, 'tax document')}`}
                message="Look through the pages, and add a box over any that you see."
              />
            )}
            <SectionHeader title="In this pack" detail="One bookmarked PDF" />
            <ListCard>
              <ListRow
                icon={FileCheck}
                title="Income report"
                subtitle={`Version ${report.version} · ${formatDollars(report.annualIncomeCents)}`}
                showChevron
                onPress={() =>
                  navigation.navigate(
                    'PdfViewer',
                    getReportViewerParams(applicant, report),
                  )
                }
              />
              {documents.map(packDocument => (
                <PackDocumentRow
                  key={packDocument.id}
                  document={packDocument}
                  ownBoxCount={listOwnBoxes(packDocument).length}
                  isSelected={packDocument === document}
                  onPress={() =>
                    setPageIndex(findPageIndex(pages, packDocument))
                  }
                />
              ))}
            </ListCard>
            <Banner
              tone="neutral"
              message="Blacked-out areas can’t be recovered from the pack. Your originals don’t change, and the export is recorded in the audit trail."
            />
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
