import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageImage } from '../../hooks/use-page-image';
import { usePageViewport } from '../../hooks/use-page-viewport';
import { createThemedStyles } from '../../theme';
import { PageBox } from '../review/PageBox';
import { PageToolbar } from '../review/PageToolbar';
import { PageViewport } from '../review/PageViewport';
import { BoxDrawingLayer } from './BoxDrawingLayer';

/** A page as the lender will get it, with `boxes` blacked out. `onDraw` makes it a surface for a new box. */
export function RedactedPage({
  document,
  page,
  boxes,
  focusBox,
  onDraw,
  style,
  ...pagingProps
}) {
  const styles = useStyles();
  const viewport = usePageViewport(page, focusBox);
  const isPageShown = Boolean(
    usePageImage(document.applicantId, document.id, page.pageNumber).uri,
  );
  const [draftBox, setDraftBox] = useState(null);

  return (
    <View style={[styles.preview, style]}>
      <View style={styles.page}>
        <PageViewport
          document={document}
          pageNumber={page.pageNumber}
          viewport={viewport}
        >
          {boxes.map(({ boundingBox }, index) => (
            <PageBox key={index} box={boundingBox} variant="redaction" />
          ))}
          {onDraw && draftBox && <PageBox box={draftBox} variant="redaction" />}
        </PageViewport>
        {onDraw && isPageShown && (
          <BoxDrawingLayer
            viewport={viewport}
            onDraftChange={setDraftBox}
            onDraw={onDraw}
          />
        )}
      </View>
      <PageToolbar viewport={viewport} {...pagingProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    preview: { backgroundColor: colors.previewBackground },
    page: { flex: 1 },
  }),
);
