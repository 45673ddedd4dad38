import { PDFDocument } from '@cantoo/pdf-lib';
import { readPages } from '../extraction/readers/index.js';
import { withPageRenderer } from '../extraction/readers/page-image.js';
import {
  exportPages,
  inspectTextPages,
} from '../extraction/readers/pdf/export-pages.js';
import { addBookmarks } from './bookmarks.js';
import { addRasterPage } from './raster-page.js';
import { findTaxFileNumbers } from './tax-file-numbers.js';

const PACK_TITLE = 'Lender pack';
const REPORT_BOOKMARK_TITLE = 'Income assessment report';
// About 190 dpi on A4.
const RASTER_SIDE_PIXELS = 2200;
// Other entries, such as annotations, thumbnails and metadata, can hold unseen text.
const COPIED_PAGE_ENTRIES = new Set([
  'Type',
  'Parent',
  'MediaBox',
  'CropBox',
  'Rotate',
  'UserUnit',
  'Resources',
  'Contents',
  'Group',
]);

/**
 * Builds one bookmarked PDF: the report, then each piece of evidence with its
 * `boxes` removed. Files are loaded one at a time.
 * @param {object} pack
 * @param {Buffer} pack.reportPdf
 * @param {{ title: string, loadBytes: () => Promise<Buffer>, pages: object[], boxes: object[] }[]} pack.evidence
 *   `pages` are the `{ pageNumber, rotation, textSource }` to include, and `boxes`
 *   the `{ pageNumber, boundingBox }` to remove.
 * @returns {Promise<Buffer>}
 */
export async function buildLenderPack({ reportPdf, evidence }) {
  const pdf = await PDFDocument.load(reportPdf, { updateMetadata: false });
  const bookmarks = [{ title: REPORT_BOOKMARK_TITLE, pageIndex: 0 }];
  for (const { title, loadBytes, pages, boxes } of evidence) {
    bookmarks.push({ title, pageIndex: pdf.getPageCount() });
    await addRedactedPages(pdf, await loadBytes(), pages, boxes);
  }
  addBookmarks(pdf, bookmarks);
  pdf.setTitle(PACK_TITLE);
  return Buffer.from(await pdf.save());
}

/**
 * Reads one file and removes its tax file numbers, as a lender pack does.
 * @returns {Promise<{ pdfBytes: Buffer, boxes: object[] }>}
 * @throws {UnreadableFileError}
 */
export async function redactFile(bytes) {
  const { pages } = await readPages(bytes);
  const boxes = findTaxFileNumbers(pages);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await addRedactedPages(pdf, bytes, pages, boxes);
  return { pdfBytes: Buffer.from(await pdf.save()), boxes };
}

/**
 * The pages of a PDF share resources, so a copied page could carry the content of a
 * redacted or omitted one. A file is therefore copied whole, or rasterised whole.
 */
async function addRedactedPages(pdf, bytes, pages, boxes) {
  const textPageNumbers = pages
    .filter(page => page.textSource === 'text')
    .map(page => page.pageNumber);
  const { wordsByPageNumber, isFullyVisible } = await inspectTextPages(
    bytes,
    textPageNumbers,
  );
  if (isFullyVisible && boxes.length === 0) {
    await copyPages(pdf, bytes);
    return;
  }
  await withPageRenderer(bytes, async renderPage => {
    for (const page of pages) {
      const boundingBoxes = boxes
        .filter(box => box.pageNumber === page.pageNumber)
        .map(box => box.boundingBox);
      const rendering = await renderPage(page, RASTER_SIDE_PIXELS);
      await addRasterPage(
        pdf,
        rendering,
        boundingBoxes,
        wordsByPageNumber.get(page.pageNumber),
      );
    }
  });
}

async function copyPages(pdf, bytes) {
  const source = await PDFDocument.load(await exportPages(bytes));
  for (const { node } of source.getPages()) {
    for (const key of node.keys()) {
      if (!COPIED_PAGE_ENTRIES.has(key.decodeText())) node.delete(key);
    }
  }
  for (const page of await pdf.copyPages(source, source.getPageIndices()))
    pdf.addPage(page);
}
