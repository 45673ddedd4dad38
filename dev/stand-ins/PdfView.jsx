import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { renderPdfPages } from './render-pdf';

/** Shows a PDF as a column of page images, with the props of the phone's PdfView. */
export function PdfView({ uri, style, onLoad, onPageChange, onError }) {
  const [pageUris, setPageUris] = useState([]);
  const reportLoad = useEffectEvent(pageCount => onLoad?.(pageCount));
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    const renderedUris = [];
    let isUnmounted = false;
    async function showPages() {
      for await (const page of renderPdfPages(uri)) {
        if (isUnmounted) {
          return;
        }
        renderedUris.push(page.uri);
        setPageUris([...renderedUris]);
        if (renderedUris.length === 1) {
          reportLoad(page.pageCount);
        }
      }
    }
    showPages().catch(error => reportError(error));
    return () => {
      isUnmounted = true;
      renderedUris.forEach(pageUri => URL.revokeObjectURL(pageUri));
    };
  }, [uri]);

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const centreFraction =
      (contentOffset.y + layoutMeasurement.height / 2) / contentSize.height;
    onPageChange?.(Math.ceil(centreFraction * pageUris.length));
  }

  return (
    <ScrollView
      style={style}
      contentContainerStyle={styles.pages}
      scrollEventThrottle={100}
      onScroll={handleScroll}
    >
      {pageUris.map((pageUri, index) => (
        <img
          key={pageUri}
          src={pageUri}
          alt={`PDF page ${index + 1}`}
          width="100%"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { gap: 10 } });
