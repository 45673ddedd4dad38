import { sumBy } from '../../../functions/domain/collections';
import {
  MAX_FILE_BYTES,
  MAX_FILES_PER_UPLOAD,
} from '../../../functions/domain/limits';
import { getDefaultKind } from './default-kind';
import { prepareFile, refuseFile } from './prepare-file';

const EXTENSIONS_BY_MIME_TYPE = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

/** Names an unnamed photo after what the server will store, which is one PDF for several camera pages. */
export function toUpload({ kind, title, fileName, mimeType, parts }) {
  const extension =
    parts.length > 1 ? 'pdf' : EXTENSIONS_BY_MIME_TYPE[mimeType];
  return {
    kind,
    mimeType,
    parts,
    fileName: fileName ?? `${title}.${extension}`,
  };
}

/**
 * Returns an external store of the files chosen for one upload. Its state is
 * `{ drafts, refusedFiles }`. A draft becomes one document, and only a camera draft
 * has several `parts`. The store deletes each temporary file that it stops using.
 * It starts from the applicant's drafts in `savedDrafts`, and saves each change there.
 */
export function createDraftList(services, applicant, savedDrafts) {
  const { capture, files, haptics, createUuid } = services;
  const listeners = new Set();
  let state = { drafts: savedDrafts.getDrafts(applicant.id), refusedFiles: [] };
  let photoCount = 0;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function setDrafts(drafts) {
    const retainedParts = drafts.flatMap(draft => draft.parts);
    state.drafts
      .flatMap(draft => draft.parts)
      .filter(part => !retainedParts.includes(part))
      .forEach(part => files.deleteTemporaryFile(part.uri));
    updateState({ drafts: drafts.filter(draft => draft.parts.length > 0) });
    savedDrafts.setDrafts(applicant.id, state.drafts);
  }

  function updateDraft(id, changes) {
    setDrafts(
      state.drafts.map(draft =>
        draft.id === id ? { ...draft, ...changes } : draft,
      ),
    );
  }

  function copyParts(id) {
    return [...state.drafts.find(draft => draft.id === id).parts];
  }

  function addRefusedFile(refusedFile) {
    haptics.playError();
    updateState({
      refusedFiles: [
        ...state.refusedFiles,
        { id: createUuid(), ...refusedFile },
      ],
    });
  }

  function createPhotoTitle() {
    photoCount += 1;
    const title = `Photo ${photoCount}`;
    const isRestoredTitle = state.drafts.some(draft => draft.title === title);
    return isRestoredTitle ? createPhotoTitle() : title;
  }

  async function addFile(file, isFromCamera) {
    const { fileName, sizeBytes } = file;
    const title = fileName ?? createPhotoTitle();
    const isFull = state.drafts.length === MAX_FILES_PER_UPLOAD;
    const { refusal, part, ...format } = await (isFull
      ? refuseFile(services, file, 'tooMany')
      : prepareFile(services, file));
    if (refusal) {
      addRefusedFile({ title, sizeBytes, refusal });
      return;
    }
    const kind = getDefaultKind(title, applicant.type);
    setDrafts([
      ...state.drafts,
      {
        id: createUuid(),
        title,
        fileName,
        kind,
        isFromCamera,
        parts: [part],
        ...format,
      },
    ]);
  }

  // One at a time, because a decoded photo takes tens of megabytes.
  async function addFiles(pickedFiles, { isFromCamera = false } = {}) {
    for (const file of pickedFiles) {
      await addFile(file, isFromCamera);
    }
  }

  /** Photographs the page at `pageIndex` of a camera draft: a retake, or a new last page. */
  async function photographPage(id, pageIndex) {
    const [photo] = await capture.takePhoto();
    if (!photo) {
      return;
    }
    const title = `Page ${pageIndex + 1}`;
    const { refusal, part } = await prepareFile(services, photo);
    if (refusal) {
      addRefusedFile({ title, sizeBytes: photo.sizeBytes, refusal });
      return;
    }
    const parts = copyParts(id);
    parts[pageIndex] = part;
    if (sumBy(parts, ({ sizeBytes }) => sizeBytes) > MAX_FILE_BYTES) {
      addRefusedFile({
        title,
        ...(await refuseFile(services, part, 'documentFull')),
      });
      return;
    }
    updateDraft(id, { parts });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pickFiles: async () => addFiles(await capture.pickFiles()),
    pickPhotos: async () =>
      addFiles(
        await capture.pickPhotos(MAX_FILES_PER_UPLOAD - state.drafts.length),
      ),
    takePhoto: async () =>
      addFiles(await capture.takePhoto(), { isFromCamera: true }),
    photographPage,
    movePage(id, fromIndex, toIndex) {
      const parts = copyParts(id);
      const [movedPart] = parts.splice(fromIndex, 1);
      parts.splice(toIndex, 0, movedPart);
      updateDraft(id, { parts });
    },
    removePage: (id, pageIndex) =>
      updateDraft(id, {
        parts: copyParts(id).filter((_, index) => index !== pageIndex),
      }),
    setKind: (id, kind) => updateDraft(id, { kind }),
    removeDraft: id => updateDraft(id, { parts: [] }),
    dismissRefusedFile: id =>
      updateState({
        refusedFiles: state.refusedFiles.filter(file => file.id !== id),
      }),
    clear: () => setDrafts([]),
  };
}
