import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { isOpen, sortFlags } from '../../../functions/domain/checks';
import {
  getLines,
  getText,
  getTransactions,
  listFieldDefinitions,
} from '../../../functions/domain/documents';
import { useDocumentDraft } from '../../hooks/use-document-draft';
import { useDocumentSave } from '../../hooks/use-document-save';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { usePageSplitLayout } from '../../hooks/use-page-split-layout';
import { useReviewSelection } from '../../hooks/use-review-selection';
import { spacing } from '../../theme';
import { Screen } from '../layout/Screen';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { formatInteger } from '../ui/number-format';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DocumentNotices } from './DocumentNotices';
import { FigureList } from './FigureList';
import { FlagList } from './FlagList';
import { LineSheet } from './LineSheet';
import { PagePreview } from './PagePreview';
import { ReviewFooter } from './ReviewFooter';
import { ReviewPrompts } from './ReviewPrompts';
import { TotalsNotices } from './TotalsNotices';
import { TransactionSheet } from './TransactionSheet';

const PREVIEW_HEIGHT_FRACTION = 0.3;

function countFigures(document) {
  const fieldCount = listFieldDefinitions(document).filter(
    ({ name }) => getText(document, name) !== null,
  ).length;
  return (
    fieldCount + getLines(document).length + getTransactions(document).length
  );
}

/** An analysed document's page with its figures and flags, and the draft of the reviewer's edits. */
export function ReviewWorkspace({
  header,
  file,
  storedDocument,
  initialFlagId,
  isExiting,
  onConfirmed,
  onReanalyse,
  onDone,
}) {
  const navigation = useNavigation();
  const access = useEditAccess(file.applicant);
  const flags = sortFlags(
    file.flags.filter(flag => flag.documentId === storedDocument.id),
  );
  const openFlags = flags.filter(isOpen);
  const draft = useDocumentDraft(storedDocument);
  const { document } = draft;
  const selection = useReviewSelection({ document, flags, initialFlagId });
  const save = useDocumentSave({ draft, selection, onConfirmed });
  const [lineEditor, setLineEditor] = useState(null);
  const [transactionEditor, setTransactionEditor] = useState(null);
  const editTransaction = useCallback(
    transaction => setTransactionEditor({ transaction }),
    [],
  );

  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const layout = usePageSplitLayout({
    heightFraction: PREVIEW_HEIGHT_FRACTION,
    prefersCollapsed: isKeyboardVisible || selection.tab === 'flags',
  });

  return (
    <Screen
      header={header}
      scrollable={false}
      footer={
        <ReviewFooter
          draft={draft}
          selection={selection}
          save={save}
          access={access}
          isKeyboardVisible={isKeyboardVisible}
          panelWidth={layout.panelStyle.width}
          onDone={onDone}
        />
      }
    >
      <View style={layout.containerStyle}>
        <PagePreview
          document={document}
          source={selection.source}
          isCollapsed={layout.isCollapsed}
          onExpand={source =>
            navigation.push('PageViewer', {
              applicantId: document.applicantId,
              documentId: document.id,
              source,
            })
          }
          style={layout.pageStyle}
        />
        <View style={[styles.panel, layout.panelStyle]}>
          {!isKeyboardVisible && (
            <ReviewTabs
              selection={selection}
              figureCount={countFigures(document)}
              openFlagCount={openFlags.length}
            />
          )}
          {selection.tab === 'flags' ? (
            <FlagList
              flags={flags}
              file={file}
              access={access}
              onSelect={selection.selectFlag}
            />
          ) : (
            <FigureList
              draft={draft}
              selection={selection}
              openFlags={openFlags}
              fieldProblems={save.fieldProblems}
              canEdit={access.canEdit}
              onEditLine={setLineEditor}
              onEditTransaction={editTransaction}
              totalsNotices={
                <TotalsNotices
                  document={document}
                  openFlags={openFlags}
                  onSelectFlag={selection.selectFlag}
                  onFixMismatch={
                    access.canEdit
                      ? () => save.setPrompt('earningsMismatch')
                      : undefined
                  }
                />
              }
            >
              <DocumentNotices
                draft={draft}
                selection={selection}
                canEdit={access.canEdit}
                isEmpty={countFigures(storedDocument) === 0}
                onReanalyse={onReanalyse}
              />
            </FigureList>
          )}
        </View>
      </View>

      {lineEditor && (
        <LineSheet
          document={document}
          {...lineEditor}
          onChange={draft.setLine}
          onClose={() => setLineEditor(null)}
        />
      )}
      {transactionEditor && (
        <TransactionSheet
          document={document}
          {...transactionEditor}
          onChange={draft.setTransaction}
          onClose={() => setTransactionEditor(null)}
        />
      )}
      <ReviewPrompts
        draft={draft}
        selection={selection}
        save={save}
        onAddLine={setLineEditor}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={draft.unsavedCount > 0 && !isExiting}
        message="Your corrections to this document haven’t been saved."
      />
    </Screen>
  );
}

function ReviewTabs({ selection, figureCount, openFlagCount }) {
  const isLargeText = useIsLargeText();
  return (
    <SegmentedControl
      label="Review section"
      options={[
        {
          value: 'figures',
          label: isLargeText
            ? 'Figures'
            : `Figures · ${formatInteger(figureCount)}`,
        },
        {
          value: 'flags',
          label: isLargeText
            ? `Flags · ${openFlagCount}`
            : `Flags · ${openFlagCount || 'none'} open`,
        },
      ]}
      value={selection.tab}
      onChange={selection.selectTab}
      style={styles.tabs}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.gap, paddingTop: spacing.gap },
  tabs: { marginHorizontal: spacing.screen },
});
