import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { AppError } from '../lib/app-error';
import { getCompressedSize, JPEG_QUALITY } from '../lib/uploads/photo-size';
import { deleteImagePickerFiles, moveToTemporaryDirectory } from './files';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

// iOS deletes a picked file within minutes, and an Android content:// URI is not a readable path.
async function copyPickedDocument({ uri, name }) {
  const fileName = name ?? 'Document';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  return copy.status === 'success'
    ? { fileName, ...(await moveToTemporaryDirectory(copy.localUri)) }
    : { fileName, uri: null, sizeBytes: 0 };
}

async function readPickerResponse({ errorCode, assets = [] }) {
  if (errorCode === 'camera_unavailable') {
    throw new AppError('This device has no camera. Choose files instead.', {
      code: 'unavailable',
    });
  }
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode ${errorCode}`);
  }
  const photos = await Promise.all(
    assets.map(asset => moveToTemporaryDirectory(asset.uri)),
  );
  deleteImagePickerFiles();
  return photos;
}

/**
 * Each picker resolves to a list of temporary `{ uri, sizeBytes }` files, empty when the user cancels.
 * Only `pickFiles` gives a `fileName`, and its `uri` is null for a file that could not be read.
 */
export const capture = {
  async pickFiles() {
    try {
      const documents = await pick({
        type: [types.pdf, types.images],
        allowMultiSelection: true,
      });
      return await Promise.all(documents.map(copyPickedDocument));
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },

  async pickPhotos(selectionLimit) {
    return readPickerResponse(
      await launchImageLibrary({ mediaType: 'photo', selectionLimit }),
    );
  },

  // On iOS the picker opens a black camera when access is denied, and reports no error.
  async takePhoto() {
    const permission = await request(CAMERA_PERMISSION);
    if (permission === RESULTS.DENIED || permission === RESULTS.BLOCKED) {
      throw new AppError('Camera access is off', {
        code: 'permission-denied',
        reason: 'cameraDenied',
      });
    }
    return readPickerResponse(
      await launchCamera({
        mediaType: 'photo',
        saveToPhotos: false,
        presentationStyle: 'fullScreen',
      }),
    );
  },

  // A PNG stays one, because JPEG would turn a transparent background black.
  async compressPhoto(uri, mimeType) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const resized = await context
      .resize(getCompressedSize(original))
      .renderAsync();
    try {
      const format =
        mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const result = await resized.saveAsync({
        format,
        compress: JPEG_QUALITY,
      });
      return await moveToTemporaryDirectory(result.uri);
    } finally {
      // A decoded 12-megapixel photo holds 48 MB until it is released.
      [original, resized, context].forEach(nativeObject =>
        nativeObject.release(),
      );
    }
  },

  openSettings: () => openSettings(),
};
