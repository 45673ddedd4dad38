import { AppError } from '../../src/lib/app-error';
import {
  getCompressedSize,
  JPEG_QUALITY,
} from '../../src/lib/uploads/photo-size';
import { createTemporaryFile, readBlob } from './files';

const PHOTO_TYPES = 'image/jpeg,image/png,.heic';

function openFileDialog({ accept, multiple }) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept,
      multiple,
    });
    function finishSelection() {
      resolve([...input.files]);
      input.remove();
    }
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    document.body.append(input);
    input.click();
  });
}

async function pickImages({ multiple }) {
  const images = await openFileDialog({ accept: PHOTO_TYPES, multiple });
  return images.map(image => createTemporaryFile(image));
}

async function compressPhoto(uri, mimeType) {
  const blob = await readBlob(uri);
  // Chromium cannot decode HEIC, so the server gets it uncompressed.
  if (mimeType === 'image/heic') {
    return createTemporaryFile(blob);
  }
  const bitmap = await createImageBitmap(blob);
  const { width, height } = getCompressedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), {
    imageSmoothingQuality: 'high',
  });
  context.drawImage(bitmap, 0, 0, width, height);
  return createTemporaryFile(
    await canvas.convertToBlob({ type: mimeType, quality: JPEG_QUALITY }),
  );
}

/** Returns pickers and a camera that all open the browser's file dialog. */
export function createCapture({ isCameraDenied }) {
  return {
    async pickFiles() {
      const pickedFiles = await openFileDialog({
        accept: `application/pdf,${PHOTO_TYPES}`,
        multiple: true,
      });
      return pickedFiles.map(file => ({
        fileName: file.name,
        ...createTemporaryFile(file),
      }));
    },
    pickPhotos: () => pickImages({ multiple: true }),
    async takePhoto() {
      if (isCameraDenied) {
        throw new AppError('Camera access is off', {
          code: 'permission-denied',
          reason: 'cameraDenied',
        });
      }
      return pickImages({ multiple: false });
    },
    compressPhoto,
    openSettings: async () => window.alert('On a phone, this opens Settings.'),
  };
}
