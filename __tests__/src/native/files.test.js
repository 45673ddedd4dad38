import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { files, moveToTemporaryDirectory } from '../../../src/native/files';

// expo-file-system's own JavaScript runs here, on the in-memory native module that it ships.
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn() },
}));

function writeSourceFile(content) {
  const file = new File(Paths.cache, 'source');
  file.write(content);
  return file.uri;
}

function downloadText(applicantId, fileName, ranges = ['content']) {
  const download = files.createDownload({ applicantId, fileName });
  ranges.forEach(range => download.append(new TextEncoder().encode(range)));
  return new File(download.getUri());
}

afterEach(() => files.deleteQueueFiles());

test('reads the header of a file shorter than the requested length', async () => {
  expect([...(await files.readHeader(writeSourceFile('%P'), 1024))]).toEqual([
    0x25, 0x50,
  ]);
});

test('keeps a queue file after its source is deleted', async () => {
  const sourceUri = writeSourceFile('payslip');
  await files.saveQueueFile('hannah/upload-0', sourceUri);

  await files.deleteTemporaryFile(sourceUri);

  expect(await files.listQueueFiles('hannah')).toEqual(['hannah/upload-0']);
});

test('lists no queue files for a user who has none', async () => {
  expect(await files.listQueueFiles('daniel')).toEqual([]);
});

test('excludes the queue from backups through the iOS-only call', async () => {
  ReactNativeBlobUtil.ios.excludeFromBackupKey.mockClear();

  await files.saveQueueFile('hannah/upload-0', writeSourceFile('payslip'));

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({
      ios: [[expect.stringMatching(/^\/mock\/document\/upload-queue\/?$/)]],
      android: [],
    }),
  );
});

test('reports all bytes as sent when an upload ends', async () => {
  await files.saveQueueFile('hannah/upload-0', writeSourceFile('payslip'));
  const onBytesSent = jest.fn();

  await files.uploadQueueFile('hannah/upload-0', {
    url: 'https://functions.test',
    onBytesSent,
  });

  expect(onBytesSent).toHaveBeenLastCalledWith(7);
});

test('joins the ranges of a download under its own file name', async () => {
  const file = downloadText('priya', 'Nguyễn report v2.pdf', [
    'first ',
    'second',
  ]);

  expect([file.name, await file.text()]).toEqual([
    'Nguyễn report v2.pdf',
    'first second',
  ]);
});

test('deletes the downloads of one applicant only', async () => {
  const downloads = [
    downloadText('priya', 'Report.pdf'),
    downloadText('tom', 'Report.pdf'),
  ];

  await files.deleteDownloads('priya');

  expect(downloads.map(file => file.exists)).toEqual([false, true]);
});

test('deletes every temporary file except the retained ones', async () => {
  const retainedPage = await moveToTemporaryDirectory(writeSourceFile('A'));
  const otherPage = await moveToTemporaryDirectory(writeSourceFile('B'));
  const download = downloadText('priya', 'Report.pdf');

  await files.deleteTemporaryFiles({ retainedUris: [retainedPage.uri] });

  expect(
    [retainedPage, otherPage, download].map(({ uri }) =>
      files.hasTemporaryFile(uri),
    ),
  ).toEqual([true, false, false]);
});

test('deletes a photo that the camera saved after the app was killed', async () => {
  const photo = new File(Paths.cache, 'rn_image_picker_lib_temp_1.jpg');
  photo.write('payslip');

  await files.deleteTemporaryFiles();

  expect(photo.exists).toBe(false);
});
