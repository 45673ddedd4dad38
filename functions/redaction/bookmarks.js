import { PDFHexString, PDFName } from '@cantoo/pdf-lib';

/**
 * Gives a PDF a flat outline, for which pdf-lib has no high-level call.
 * @param {{ title: string, pageIndex: number }[]} bookmarks At least one.
 */
export function addBookmarks(pdf, bookmarks) {
  const { context, catalog } = pdf;
  const outlineReference = context.nextRef();
  const references = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, pageIndex }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: outlineReference,
      Prev: references[index - 1],
      Next: references[index + 1],
      Dest: [pdf.getPage(pageIndex).ref, 'Fit'],
    });
    context.assign(references[index], item);
  });
  const outline = context.obj({
    Type: 'Outlines',
    First: references[0],
    Last: references.at(-1),
    Count: references.length,
  });
  context.assign(outlineReference, outline);
  catalog.set(PDFName.of('Outlines'), outlineReference);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
}
