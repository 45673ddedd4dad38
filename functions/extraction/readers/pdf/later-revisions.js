import { containsCentre } from '../geometry.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { withDocument, withUnflattenedPage } from './document.js';
import {
  createEditSignal,
  findWordAt,
  isAmount,
  isBlankField,
  isRedactionMask,
  MAX_SIGNALS_PER_PAGE,
} from './edit-signal.js';
import { pdfium } from './pdfium.js';
import { hashImage } from './pictures.js';
import { readTextLayer } from './text-layer.js';

const END_OF_FILE_MARKER = '%%EOF';
const MAX_REVISION_ATTEMPTS = 10;
// A new page that keeps less of an old page's text is another page, not an edit of it.
const MIN_SHARED_WORD_SHARE = 0.5;

/**
 * Reports pages whose content differs from the file's first revision. An incremental
 * update leaves that revision intact at the start of the file. Annotations are not
 * compared, so a signature or a filled form is no change; nor is an added page.
 */
export async function findLaterRevisions(bytes, pageNumbers) {
  const originalPages = await readFirstRevision(bytes);
  if (!originalPages) return [];
  const currentPages = await readPageContents(bytes);
  const newPages = excludePages(currentPages, originalPages);
  return excludePages(originalPages, currentPages).flatMap(originalPage => {
    const editedPage = findEditedPage(newPages, originalPage);
    return pageNumbers.includes(editedPage?.pageNumber)
      ? describeChanges(originalPage, editedPage)
      : [];
  });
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
        const key = [...words.map(word => word.text), ...imageHashes].join(' ');
        const hasForm =
          pdfium.FPDF_GetFormType(document.handle) !== 0 &&
          pdfium.FPDF_GetSignatureCount(document.handle) === 0;
        return { pageNumber: index + 1, words, imageHashes, hasForm, key };
      }),
    ),
  );
}

function excludePages(pages, excludedPages) {
  const excludedKeys = new Set(excludedPages.map(page => page.key));
  return pages.filter(page => !excludedKeys.has(page.key));
}

function findEditedPage(newPages, { words }) {
  const sharedCounts = newPages.map(page => {
    const texts = new Set(page.words.map(word => word.text));
    return words.filter(word => texts.has(word.text)).length;
  });
  const maxSharedCount = Math.max(...sharedCounts);
  if (maxSharedCount < words.length * MIN_SHARED_WORD_SHARE) return null;
  return newPages[sharedCounts.indexOf(maxSharedCount)];
}

/**
 * Reports replaced words, added or removed amounts, and a replaced scan. Other
 * removed text is a redaction, and other added text a stamp or a flattened form.
 */
function describeChanges(originalPage, currentPage) {
  const removedWords = excludeWords(originalPage.words, currentPage.words);
  const changes = excludeWords(currentPage.words, originalPage.words)
    .filter(addedWord => !isRedactionMask(addedWord))
    .map(addedWord => [findWordAt(removedWords, addedWord), addedWord])
    .filter(([removedWord]) => !removedWord || !isBlankField(removedWord))
    .filter(
      ([removedWord, addedWord]) =>
        removedWord || (isAmount(addedWord) && !originalPage.hasForm),
    );
  const removedAmount = removedWords.find(isAmount);
  if (
    changes.length === 0 &&
    (removedAmount || isScanReplaced(originalPage, currentPage))
  ) {
    changes.push([removedAmount]);
  }
  return changes
    .slice(0, MAX_SIGNALS_PER_PAGE)
    .map(([removedWord, addedWord]) =>
      createEditSignal(
        'laterRevision',
        currentPage.pageNumber,
        removedWord,
        addedWord,
      ),
    );
}

function isScanReplaced(originalPage, currentPage) {
  return (
    originalPage.words.length === 0 &&
    originalPage.imageHashes.some(
      hash => !currentPage.imageHashes.includes(hash),
    )
  );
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
