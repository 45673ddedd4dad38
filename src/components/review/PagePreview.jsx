import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageViewport } from '../../hooks/use-page-viewport';
import { createThemedStyles } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { PageBox } from './PageBox';
import { PageToolbar } from './PageToolbar';
import { PageViewport } from './PageViewport';

/**
 * A document's pages with zoom and paging. It turns and pans to each new `source`
 * (`{ pageNumber, boundingBox }`) and boxes it. `isCollapsed` suits a strip a few
 * lines high. `onExpand` receives the page and box in view.
 */
export function PagePreview({
  document,
  source,
  isCollapsed = false,
  onExpand,
  style,
}) {
  const styles = useStyles();
  const [position, setPosition] = useState({
    source,
    pageNumber: source?.pageNumber,
  });
  if (position.source !== source) {
    setPosition({
      source,
      pageNumber: source?.pageNumber ?? position.pageNumber,
    });
  }

  const { pages } = document;
  const page =
    pages.find(({ pageNumber }) => pageNumber === position.pageNumber) ??
    pages[0];
  const { pageNumber } = page;
  const boundingBox =
    source?.pageNumber === pageNumber ? source.boundingBox : null;
  const viewport = usePageViewport(page, boundingBox);

  return (
    <View style={[styles.preview, style]}>
      <PageViewport
        document={document}
        pageNumber={pageNumber}
        viewport={viewport}
      >
        {boundingBox && <PageBox box={boundingBox} />}
      </PageViewport>
      {!isCollapsed && (
        <PageToolbar
          viewport={viewport}
          pageIndex={pages.indexOf(page)}
          pageCount={pages.length}
          onChangePage={index =>
            setPosition({ source, pageNumber: pages[index].pageNumber })
          }
        >
          {onExpand && (
            <IconButton
              icon={Maximize2}
              label="Show full screen"
              onPress={() => onExpand({ pageNumber, boundingBox })}
            />
          )}
        </PageToolbar>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    preview: { backgroundColor: colors.previewBackground },
  }),
);
