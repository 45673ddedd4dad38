import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
} from '@cantoo/pdf-lib';
import { exportPages } from '../extraction/readers/pdf/export-pages.js';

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
const DRAW_OPERATOR = /\/([^\s/]+)\s+Do\b/g;

/**
 * Loads a PDF's pages for copying as they are drawn.
 * @returns {Promise<PDFDocument|null>} Null when a copy would carry undrawn content.
 */
export async function loadVectorPages(bytes) {
  const source = await PDFDocument.load(await exportPages(bytes));
  for (const { node } of source.getPages()) {
    for (const key of node.keys()) {
      if (!COPIED_PAGE_ENTRIES.has(key.decodeText())) node.delete(key);
    }
  }
  return hasUndrawnXObject(source) ? null : source;
}

/** A page that the client deleted can survive in the resources that it shared with the rest. */
function hasUndrawnXObject(source) {
  const listedReferences = new Set();
  const drawnReferences = new Set();
  const visitContent = (streams, resources) => {
    const xObjects = resources?.lookup(PDFName.XObject);
    if (!(xObjects instanceof PDFDict) || xObjects.keys().length === 0) return;
    for (const reference of xObjects.values()) listedReferences.add(reference);
    const content = streams.map(decodeContent).join('\n');
    for (const [, name] of content.matchAll(DRAW_OPERATOR)) {
      const reference = xObjects.get(PDFName.of(name));
      if (drawnReferences.has(reference)) continue;
      drawnReferences.add(reference);
      const xObject = source.context.lookup(reference);
      if (xObject?.dict?.get(PDFName.of('Subtype')) === PDFName.of('Form'))
        visitContent(
          [xObject],
          xObject.dict.lookupMaybe(PDFName.Resources, PDFDict) ?? resources,
        );
    }
  };
  for (const { node } of source.getPages())
    visitContent(listContentStreams(node), node.Resources());
  return [...listedReferences].some(
    reference => !drawnReferences.has(reference),
  );
}

function listContentStreams(node) {
  const contents = node.Contents();
  return contents instanceof PDFArray
    ? contents.asArray().map(reference => node.context.lookup(reference))
    : [contents];
}

function decodeContent(stream) {
  try {
    return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  } catch {
    // A missing or corrupt stream counts as drawing nothing, so the file is rasterised.
    return '';
  }
}
