import { MAX_PAGE_COUNT } from '../limits.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { withDocument, withPage } from './document.js';
import { readTextLayer } from './text-layer.js';

/** Implements `readPages` for a PDF. */
export function readPdf(bytes, { onProgress, firstPage, lastPage }) {
  return withDocument(bytes, async document => {
    if (document.pageCount > MAX_PAGE_COUNT)
      throw new UnreadableFileError('tooManyPages');
    const pages = [];
    const endPage = Math.min(lastPage ?? Infinity, document.pageCount);
    for (
      let pageNumber = firstPage ?? 1;
      pageNumber <= endPage;
      pageNumber += 1
    ) {
      const { viewport, words } = withPage(document, pageNumber, readTextLayer);
      const { width, height, rotation } = viewport;
      pages.push({
        pageNumber,
        width,
        height,
        rotation,
        textSource: 'text',
        words,
      });
    }
    await onProgress?.({
      completedPageCount: pages.length,
      totalPageCount: pages.length,
    });
    return { pageCount: document.pageCount, pages, editSignals: [] };
  });
}
