import { createHash } from 'node:crypto';
import { containsCentre } from '../geometry.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { withDocument, withUnflattenedPage } from './document.js';
import { copyToMemory, pdfium, readOutputBuffer } from './pdfium.js';
import { readTextLayer } from './text-layer.js';

const MAX_SIGNALS_PER_PAGE = 10;
const END_OF_FILE_MARKER = '%%EOF';
const MAX_REVISION_ATTEMPTS = 10;
const PDF_EDITOR_NAME =
  /photoshop|illustrator|gimp|inkscape|canva\b|sejda|ilovepdf|smallpdf|pdfescape|pdffiller|pdfelement|dochub|phantompdf|nitro|pdf.{0,9}editor/i;

/** Reports each hidden figure that has a different figure drawn in its position. */
export function findCoveredFigures(pageNumber, { words, hiddenWords }) {
  const signals = [];
  for (const hiddenWord of hiddenWords.filter(hasDigit)) {
    const replacement = findWordAt(words.filter(hasDigit), hiddenWord);
    if (!replacement || getDigits(replacement) === getDigits(hiddenWord))
      continue;
    signals.push(
      createSignal('coveredText', pageNumber, hiddenWord, replacement),
    );
    if (signals.length === MAX_SIGNALS_PER_PAGE) break;
  }
  return signals;
}

/**
 * Reports pages whose content differs from the file's first revision. An incremental
 * update leaves that revision intact at the start of the file. Annotations are not
 * compared, so a signature or a filled form is no change; nor is an added page.
 */
export async function findLaterRevisions(bytes, pageNumbers) {
  const originalPages = await readFirstRevision(bytes);
  if (!originalPages) return [];
  const currentPages = await readPageContents(bytes);
  const replacedPages = excludePages(originalPages, currentPages);
  // Each original page that is gone accounts for one new page: the most similar.
  const newPages = excludePages(currentPages, originalPages);
  if (newPages.length === 0) return [];
  return replacedPages
    .flatMap(originalPage =>
      describeChanges(
        originalPage,
        findMostSimilarPage(newPages, originalPage),
      ),
    )
    .filter(signal => pageNumbers.includes(signal.pageNumber));
}

/** Reports a producer that is an editor. Honest users merge and compress with these too. */
export function findEditorMetadata(document) {
  const editorName = ['Producer', 'Creator']
    .map(key => readMetadata(document, key))
    .find(value => PDF_EDITOR_NAME.test(value));
  if (!editorName) return [];
  return [
    {
      type: 'editorMetadata',
      pageNumber: null,
      boundingBox: null,
      hiddenText: null,
      visibleText: editorName.slice(0, 100),
    },
  ];
}

/** Returns null for a file with one revision. */
async function readFirstRevision(bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const lastMarkerOffset = buffer.lastIndexOf(END_OF_FILE_MARKER);
  let markerOffset = -1;
  for (let attempt = 0; attempt < MAX_REVISION_ATTEMPTS; attempt += 1) {
    markerOffset = buffer.indexOf(END_OF_FILE_MARKER, markerOffset + 1);
    if (markerOffset === lastMarkerOffset) break;
    const revision = buffer.subarray(
      0,
      markerOffset + END_OF_FILE_MARKER.length,
    );
    try {
      const isComplete = await withDocument(revision, ({ handle }) =>
        pdfium.FPDF_DocumentHasValidCrossReferenceTable(handle),
      );
      if (isComplete) return await readPageContents(revision);
    } catch (error) {
      // Linearization and embedded PDFs leave markers that end no revision.
      if (!(error instanceof UnreadableFileError)) throw error;
    }
  }
  return null;
}

function readPageContents(bytes) {
  return withDocument(bytes, document =>
    Array.from({ length: document.pageCount }, (_, index) =>
      withUnflattenedPage(document, index + 1, pageHandle => {
        const { words, graphics } = readTextLayer(pageHandle);
        const imageHashes = graphics
          .filter(({ type }) => type === 'image')
          .map(hashImage);
        const tokens = [...words.map(word => word.text), ...imageHashes];
        return {
          pageNumber: index + 1,
          words,
          imageHashes,
          tokens,
          key: tokens.join(' '),
        };
      }),
    ),
  );
}

function hashImage({ handle }) {
  const data = readOutputBuffer((pointer, length) =>
    pdfium.FPDFImageObj_GetImageDataRaw(handle, pointer, length),
  );
  return createHash('sha256').update(data).digest('hex');
}

function excludePages(pages, excludedPages) {
  const excludedKeys = new Set(excludedPages.map(page => page.key));
  return pages.filter(page => !excludedKeys.has(page.key));
}

function findMostSimilarPage(pages, target) {
  const targetTokens = new Set(target.tokens);
  const sharedCounts = pages.map(
    page => page.tokens.filter(token => targetTokens.has(token)).length,
  );
  return pages[sharedCounts.indexOf(Math.max(...sharedCounts))];
}

/** Text that was only removed is a redaction, and added text with no amount is a stamp. */
function describeChanges(originalPage, currentPage) {
  const { pageNumber } = currentPage;
  const removedWords = excludeWords(originalPage.words, currentPage.words);
  const signals = [];
  for (const addedWord of excludeWords(currentPage.words, originalPage.words)) {
    const removedWord = findWordAt(removedWords, addedWord);
    if (removedWord || isAmount(addedWord))
      signals.push(
        createSignal('laterRevision', pageNumber, removedWord, addedWord),
      );
  }
  const hasOwnImage = (page, otherPage) =>
    page.imageHashes.some(hash => !otherPage.imageHashes.includes(hash));
  const isImageReplaced =
    hasOwnImage(originalPage, currentPage) &&
    hasOwnImage(currentPage, originalPage);
  const removedAmount = removedWords.find(isAmount);
  if (signals.length === 0 && (removedAmount || isImageReplaced))
    signals.push(createSignal('laterRevision', pageNumber, removedAmount));
  return signals.slice(0, MAX_SIGNALS_PER_PAGE);
}

function excludeWords(words, excludedWords) {
  return words.filter(
    word =>
      !excludedWords.some(
        excluded =>
          excluded.text === word.text && containsCentre(excluded, word),
      ),
  );
}

function findWordAt(words, target) {
  return words.find(
    word => containsCentre(word, target) || containsCentre(target, word),
  );
}

function createSignal(type, pageNumber, hiddenWord, visibleWord) {
  return {
    type,
    pageNumber,
    boundingBox: (visibleWord ?? hiddenWord)?.boundingBox ?? null,
    hiddenText: hiddenWord?.text ?? null,
    visibleText: visibleWord?.text ?? null,
  };
}

function readMetadata(document, key) {
  const keyPointer = copyToMemory(Buffer.from(`${key}\0`));
  const value = readOutputBuffer((pointer, length) =>
    pdfium.FPDF_GetMetaText(document.handle, keyPointer, pointer, length),
  );
  pdfium.free(keyPointer);
  return value.toString('utf16le').replace(/\0$/, '');
}

function hasDigit(word) {
  return /\d/.test(word.text);
}

function isAmount(word) {
  return /\$\d|\d,\d{3}\b|^[-(]?\d+\.\d{2}\)?$/.test(word.text);
}

function getDigits(word) {
  return word.text.replace(/\D/g, '');
}
