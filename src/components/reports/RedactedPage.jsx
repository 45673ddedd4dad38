import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageImage } from '../../hooks/use-page-image';
import { usePageViewport } from '../../hooks/use-page-viewport';
import { createThemedStyles, spacing } from '../../theme';
import { PageBox } from '../review/PageBox';
import { PageViewport } from '../review/PageViewport';
import { ZoomButton } from '../review/ZoomButton';
import { BoxDrawingLayer } from './BoxDrawingLayer';

/** A page as the lender will get it, with `boxes` blacked out. `onDraw` makes it a surface for a new box. */
export function RedactedPage({
  document,
  page,
  boxes,
  focusBox,
  onDraw,
  style,
  children,
}) {
  const styles = useStyles();
  const viewport = usePageViewport(page, focusBox);
  const isPageShown = Boolean(
    usePageImage(document.applicantId, document.id, page.pageNumber).uri,
  );
  const [draftBox, setDraftBox] = useState(null);

  return (
    <View style={[styles.preview, style]}>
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
      {!onDraw && (
        <>
          <ZoomButton viewport={viewport} style={styles.zoomButton} />
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    preview: { backgroundColor: colors.previewBackground },
    zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  }),
);
