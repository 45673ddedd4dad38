import { isDeepStrictEqual } from 'node:util';
import { PDFDocument } from '@cantoo/pdf-lib';
import { readPages } from '../extraction/readers/index.js';
import { withPageRenderer } from '../extraction/readers/page-image.js';
import { inspectTextPages } from '../extraction/readers/pdf/inspect-text-pages.js';
import { addBookmarks } from './bookmarks.js';
import { addRasterPage } from './raster-page.js';
import { findTaxFileNumbers } from './tax-file-numbers.js';
import { loadVectorPages } from './vector-pages.js';

const PACK_TITLE = 'Lender pack';
const REPORT_BOOKMARK_TITLE = 'Income assessment report';
// About 190 dpi on A4.
const RASTER_SIDE_PIXELS = 2200;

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
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const boxes = await addRedactedPages(
    pdf,
    bytes,
    pages,
    findTaxFileNumbers(pages),
  );
  return { pdfBytes: Buffer.from(await pdf.save()), boxes };
}

/**
 * The pages of a PDF share resources, so a copied page could carry the content of a
 * redacted or omitted one. A file is therefore copied whole, or rasterised whole.
 * @returns {Promise<object[]>} `knownBoxes`, and those found in pictures on digital pages.
 */
async function addRedactedPages(pdf, bytes, pages, knownBoxes) {
  const inspections = await inspectTextPages(
    bytes,
    pages
      .filter(page => page.textSource === 'text')
      .map(page => page.pageNumber),
  );
  const foundBoxes = findTaxFileNumbers(inspections.map(({ page }) => page));
  const boxes = [
    ...knownBoxes,
    ...foundBoxes.filter(
      box => !knownBoxes.some(known => isDeepStrictEqual(known, box)),
    ),
  ];
  const isFullyVisible =
    inspections.length > 0 &&
    inspections.every(inspection => inspection.isFullyVisible);
  const source =
    isFullyVisible && boxes.length === 0 ? await loadVectorPages(bytes) : null;
  if (source) await addVectorPages(pdf, source);
  else await addRasterPages(pdf, bytes, { pages, boxes, inspections });
  return boxes;
}

async function addVectorPages(pdf, source) {
  for (const page of await pdf.copyPages(source, source.getPageIndices()))
    pdf.addPage(page);
}

function addRasterPages(pdf, bytes, { pages, boxes, inspections }) {
  return withPageRenderer(bytes, async renderPage => {
    for (const { pageNumber, rotation } of pages) {
      await addRasterPage(
        pdf,
        await renderPage({ pageNumber, rotation }, RASTER_SIDE_PIXELS),
        boxes
          .filter(box => box.pageNumber === pageNumber)
          .map(box => box.boundingBox),
        inspections.find(({ page }) => page.pageNumber === pageNumber)
          ?.textLayerWords,
      );
    }
  });
}
