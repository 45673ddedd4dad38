import { memo } from 'react';
import Pdf from 'react-native-pdf';

/** Shows a local PDF. It is memoised because rendering the Android viewer again while it draws can crash the app. */
export const PdfView = memo(function PdfView({
  uri,
  style,
  onLoad,
  onPageChange,
  onError,
}) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onPageChanged={pageNumber => onPageChange?.(pageNumber)}
      onError={error => onError?.(error)}
    />
  );
});
