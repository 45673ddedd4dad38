import { copyToMemory, pdfium, readOutputBuffer } from './pdfium.js';

const EDITOR_NAME =
  /photoshop|illustrator|gimp|inkscape|canva\b|sejda|ilovepdf|smallpdf|pdfescape|pdffiller|pdfelement|dochub|phantompdf|nitro|pdf.{0,9}editor/i;
const MAX_NAME_LENGTH = 100;

/** Reports a producer that is an editor. These also merge and compress unaltered files. */
export function findEditorMetadata(document) {
  const editorName = ['Producer', 'Creator']
    .map(key => readMetadata(document, key))
    .find(value => EDITOR_NAME.test(value));
  if (!editorName) return [];
  return [
    {
      type: 'editorMetadata',
      pageNumber: null,
      boundingBox: null,
      hiddenText: null,
      visibleText: editorName.slice(0, MAX_NAME_LENGTH),
    },
  ];
}

function readMetadata(document, key) {
  const keyPointer = copyToMemory(Buffer.from(`${key}\0`));
  const value = readOutputBuffer((pointer, length) =>
    pdfium.FPDF_GetMetaText(document.handle, keyPointer, pointer, length),
  );
  pdfium.free(keyPointer);
  return value.toString('utf16le').replace(/\0$/, '');
}
