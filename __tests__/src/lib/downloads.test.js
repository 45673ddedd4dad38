import { downloadStoredFile } from '../../../src/lib/downloads';
import {
  buildErrorResponse,
  SIGNED_IN_FIREBASE,
} from '../../support/app/fake-upload-server';

const MEBIBYTE = 1024 * 1024;
const FILE = {
  applicantId: 'priya',
  fileKey: 'export',
  fileName: 'Export.zip',
};

let fetchSpy;
let appendedSizes;
let files;

function serveFile(totalBytes) {
  fetchSpy.mockImplementation(async (url, { headers }) => {
    const [start, requestedEnd] = headers.Range.match(/\d+/g).map(Number);
    const end = Math.min(requestedEnd, totalBytes - 1);
    return {
      status: 206,
      headers: new Map([
        ['content-range', `bytes ${start}-${end}/${totalBytes}`],
      ]),
      arrayBuffer: async () => new ArrayBuffer(end - start + 1),
    };
  });
}

function downloadFile(file = FILE, onProgress = () => {}) {
  return downloadStoredFile(
    { firebase: SIGNED_IN_FIREBASE, files },
    file,
    onProgress,
  );
}

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  appendedSizes = [];
  files = {
    createDownload: jest.fn(() => ({
      append: bytes => appendedSizes.push(bytes.length),
      getUri: () => 'file:///download',
    })),
  };
});

afterEach(() => fetchSpy.mockRestore());

test('writes a 121 MB file one 8 MB range at a time', async () => {
  serveFile(121 * MEBIBYTE);

  await downloadFile();

  expect(appendedSizes).toEqual([...Array(15).fill(8 * MEBIBYTE), MEBIBYTE]);
});

test('reports progress after each range', async () => {
  serveFile(16 * MEBIBYTE);
  const onProgress = jest.fn();

  await downloadFile(FILE, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('repeats only the range whose connection dropped', async () => {
  serveFile(9 * MEBIBYTE);
  fetchSpy
    .mockImplementationOnce(fetchSpy.getMockImplementation())
    .mockRejectedValueOnce(new Error('Connection reset'));

  await downloadFile();

  expect(appendedSizes).toEqual([8 * MEBIBYTE, MEBIBYTE]);
});

test('fails as a network error when the connection stays down', async () => {
  fetchSpy.mockRejectedValue(new Error('Connection reset'));

  await expect(downloadFile()).rejects.toMatchObject({ isNetworkError: true });
});

test('does not repeat a refused request', async () => {
  const { status, body } = buildErrorResponse(
    403,
    'permission-denied',
    'Access denied',
  );
  fetchSpy.mockResolvedValue({
    status,
    arrayBuffer: async () => Buffer.from(body),
  });

  await expect(downloadFile()).rejects.toThrow('Access denied');

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('replaces path separators in the file name', async () => {
  serveFile(1);

  await downloadFile({ ...FILE, fileName: '../Tax 2025/26.pdf' });

  expect(files.createDownload).toHaveBeenCalledWith({
    applicantId: 'priya',
    fileName: '..-Tax 2025-26.pdf',
    mimeType: 'application/pdf',
  });
});
