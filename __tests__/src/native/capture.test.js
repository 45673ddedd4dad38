import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { capture } from '../../../src/native/capture';
import { files } from '../../../src/native/files';

// The results and errors below are those in each library's iOS and Android source.
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA' },
    ANDROID: { CAMERA: 'android.permission.CAMERA' },
  },
  RESULTS: { DENIED: 'denied', BLOCKED: 'blocked' },
}));

function writeLibraryFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

describe('pickFiles', () => {
  const pickedUri = Platform.select({
    ios: 'file:///tmp/Inbox/Payslip.pdf',
    android: 'content://com.google.android.apps.docs.storage/document/1',
  });

  beforeEach(() =>
    pick.mockResolvedValue([
      { uri: pickedUri, name: 'Payslip.pdf', size: null },
    ]),
  );

  test('returns a local copy with its measured size', async () => {
    keepLocalCopy.mockResolvedValue([
      {
        status: 'success',
        sourceUri: pickedUri,
        localUri: writeLibraryFile('picked', '%PDF-'),
      },
    ]);

    expect(await capture.pickFiles()).toEqual([
      {
        fileName: 'Payslip.pdf',
        uri: expect.stringContaining('/cache/client-files/'),
        sizeBytes: 5,
      },
    ]);
  });

  test('names a file that could not be copied', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: pickedUri, copyError: 'Permission Denial' },
    ]);

    expect(await capture.pickFiles()).toEqual([
      { fileName: 'Payslip.pdf', uri: null, sizeBytes: 0 },
    ]);
  });

  test('returns nothing when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await capture.pickFiles()).toEqual([]);
  });
});

describe('takePhoto', () => {
  test.each(['denied', 'blocked'])(
    'does not open the camera when the permission is %s',
    async permission => {
      request.mockResolvedValue(permission);

      await expect(capture.takePhoto()).rejects.toMatchObject({
        reason: 'cameraDenied',
      });

      expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test('leaves no copy of the photo after temporary files are deleted', async () => {
    const pickerUri = writeLibraryFile(
      'rn_image_picker_lib_temp_1.jpg',
      'photo',
    );
    launchCamera.mockResolvedValue({
      assets: [{ uri: pickerUri, type: 'image/jpg' }],
    });
    const [photo] = await capture.takePhoto();

    await files.deleteTemporaryFiles();

    expect([new File(pickerUri).exists, new File(photo.uri).exists]).toEqual([
      false,
      false,
    ]);
  });

  test('keeps the photo out of the photo library', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    await capture.takePhoto();

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ saveToPhotos: false }),
    );
  });

  test('says when the device has no camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(capture.takePhoto()).rejects.toThrow(
      'This device has no camera',
    );
  });
});

describe('pickPhotos', () => {
  test('deletes the second copy that Android’s picker makes', async () => {
    const uri = writeLibraryFile('rn_image_picker_lib_temp_1.jpg', 'photo');
    const copyUri = writeLibraryFile('rn_image_picker_lib_temp_2.jpg', 'photo');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });

    await capture.pickPhotos(10);

    expect(new File(copyUri).exists).toBe(false);
  });

  test('returns nothing when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await capture.pickPhotos(10)).toEqual([]);
  });

  test('rejects when the picker resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(capture.pickPhotos(10)).rejects.toThrow('errorCode others');
  });
});

test.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])(
  'compressPhoto saves a 12-megapixel %s as a 2400 px %s',
  async (mimeType, expectedFormat) => {
    const image = {
      width: 3024,
      height: 4032,
      release() {},
      saveAsync: jest.fn(async () => ({
        uri: writeLibraryFile('result', 'small'),
      })),
    };
    const context = {
      release() {},
      resize: jest.fn(() => context),
      renderAsync: async () => image,
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    await capture.compressPhoto('file:///photo', mimeType);

    expect(context.resize).toHaveBeenCalledWith({ width: 1800, height: 2400 });
    expect(image.saveAsync).toHaveBeenCalledWith({
      format: expectedFormat,
      compress: 0.8,
    });
  },
);
