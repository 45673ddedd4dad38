import { createUploadQueue } from '../../../../src/lib/uploads/upload-queue';
import {
  attachUploadServer,
  buildErrorResponse,
  SIGNED_IN_FIREBASE,
} from '../../../support/app/fake-upload-server';
import { TestDevice } from '../../../support/app/test-device';

const CONSENT_REFUSAL = buildErrorResponse(
  400,
  'failed-precondition',
  'Client consent required',
  'consentMissing',
);

let device;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
  server = attachUploadServer(device.files);
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listDocuments = () => [...server.documents.values()];

async function startQueue({ userId = 'hannah', isOnline = true } = {}) {
  const queue = createUploadQueue(
    { ...device.createServices(), firebase: SIGNED_IN_FIREBASE },
    userId,
  );
  queue.setOnline(isOnline);
  await queue.start();
  await flushPromises();
  return queue;
}

function buildDraft(partTexts = ['page 1']) {
  return {
    kind: 'payslip',
    fileName: 'Nguyễn payslip.jpg',
    mimeType: 'image/jpeg',
    parts: partTexts.map(text => device.files.addTemporaryFile(text)),
  };
}

async function enqueueDraft(queue, draft = buildDraft()) {
  await queue.enqueue('priya', [draft]);
  await flushPromises();
}

function holdNextRequest() {
  server.handleRequest.mockImplementationOnce(
    (path, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
}

describe('when the app is killed', () => {
  // A call that never returns is how a killed process looks to the code after it.
  function killAt(service, methodName, callNumber, moment) {
    const method = service[methodName];
    const kill = jest.fn(() => new Promise(() => {}));
    let callCount = 0;
    service[methodName] = async (...args) => {
      callCount += 1;
      if (callCount !== callNumber) {
        return method(...args);
      }
      return moment === 'after' ? method(...args).then(kill) : kill();
    };
    return kill;
  }

  async function enqueueAndRestart() {
    const queue = await startQueue();
    queue.enqueue('priya', [buildDraft(['page 1', 'page 2'])]);
    await flushPromises();
    await device.files.deleteTemporaryFiles();
    return startQueue();
  }

  test.each([
    ['after', 'copying the first file', 'files', 'saveQueueFile', 1],
    ['before', 'storing the record', 'asyncStorage', 'setItem', 1],
  ])(
    '%s %s, the unconfirmed upload leaves no file behind',
    async (moment, step, serviceName, methodName, callNumber) => {
      const kill = killAt(device[serviceName], methodName, callNumber, moment);

      const queue = await enqueueAndRestart();

      expect(kill).toHaveBeenCalled();
      expect(queue.getEntries()).toEqual([]);
      expect(device.files.queueFiles.size).toBe(0);
    },
  );

  test.each([
    ['after', 'storing the record', 'asyncStorage', 'setItem', 1],
    ['before', 'sending the first page', 'files', 'uploadQueueFile', 1],
    ['after', 'sending the first page', 'files', 'uploadQueueFile', 1],
    ['after', 'sending the last page', 'files', 'uploadQueueFile', 2],
    ['before', 'removing the record', 'asyncStorage', 'setItem', 2],
    ['after', 'removing the record', 'asyncStorage', 'setItem', 2],
    ['after', 'deleting the first file', 'files', 'deleteQueueFile', 1],
  ])(
    '%s %s, a restart ends with one whole document',
    async (moment, step, serviceName, methodName, callNumber) => {
      const kill = killAt(device[serviceName], methodName, callNumber, moment);

      const queue = await enqueueAndRestart();

      expect(kill).toHaveBeenCalled();
      expect(listDocuments()).toEqual([['page 1', 'page 2']]);
      expect(queue.getEntries()).toEqual([]);
      expect(device.files.queueFiles.size).toBe(0);
    },
  );
});

test('sends nothing while offline, and resumes on reconnect', async () => {
  const queue = await startQueue({ isOnline: false });
  await enqueueDraft(queue);
  expect(server.handleRequest).not.toHaveBeenCalled();

  queue.setOnline(true);
  await flushPromises();

  expect(listDocuments()).toEqual([['page 1']]);
});

test('returns an upload to queued when the connection drops', async () => {
  const queue = await startQueue();
  holdNextRequest();
  await enqueueDraft(queue);

  queue.setOnline(false);
  await flushPromises();

  expect(queue.getEntries()).toMatchObject([{ status: 'queued' }]);
});

test('reports progress across all the pages of a document', async () => {
  const queue = await startQueue();
  holdNextRequest();
  await enqueueDraft(queue, buildDraft(['1234', '5678']));

  server.handleRequest.mock.calls[0][1].onBytesSent(2);

  expect(queue.getEntries()).toMatchObject([
    { status: 'uploading', progress: 0.25 },
  ]);
});

test('keeps the file name out of the URL', async () => {
  await enqueueDraft(await startQueue());

  const { url, headers } = server.handleRequest.mock.calls[0][1];
  expect(url).not.toContain('Nguy');
  expect(headers['X-File-Name']).toBe('Nguy%E1%BB%85n%20payslip.jpg');
});

test('doubles the delay after each transient error', async () => {
  server.handleRequest.mockRejectedValue(new Error('No response'));
  await enqueueDraft(await startQueue());

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);

  expect(server.handleRequest).toHaveBeenCalledTimes(3);
});

test('skips the remaining delay when resumed', async () => {
  const queue = await startQueue();
  server.handleRequest.mockRejectedValueOnce(new Error('No response'));
  await enqueueDraft(queue);

  queue.resumeUploads();
  await flushPromises();

  expect(listDocuments()).toEqual([['page 1']]);
});

test.each([
  ['a gateway error', { status: 502, body: 'Bad Gateway' }],
  ['a captive portal’s page', { status: 200, body: '<html>Free Wi-Fi</html>' }],
  ['an expired token', buildErrorResponse(401, 'unauthenticated', 'Sign in')],
  [
    'a missing part',
    buildErrorResponse(409, 'aborted', 'Send again', 'partMissing'),
  ],
])('sends again after %s', async (description, response) => {
  server.handleRequest.mockResolvedValueOnce(response);
  await enqueueDraft(await startQueue());

  await jest.advanceTimersByTimeAsync(2_000);

  expect(listDocuments()).toEqual([['page 1']]);
});

test('keeps a refused upload stopped with its reason across a restart', async () => {
  server.handleRequest.mockResolvedValueOnce(CONSENT_REFUSAL);
  await enqueueDraft(await startQueue());

  const restartedQueue = await startQueue();
  await jest.runAllTimersAsync();

  expect(restartedQueue.getEntries()).toMatchObject([
    { status: 'failed', failureReason: 'Client consent required' },
  ]);
  expect(server.handleRequest).toHaveBeenCalledTimes(1);
});

test('sends a refused upload again on retry', async () => {
  const queue = await startQueue();
  server.handleRequest.mockResolvedValueOnce(CONSENT_REFUSAL);
  await enqueueDraft(queue);

  await queue.retry(queue.getEntries()[0].id);
  await flushPromises();

  expect(listDocuments()).toEqual([['page 1']]);
});

test('aborts a cancelled upload and deletes its copy', async () => {
  const queue = await startQueue();
  holdNextRequest();
  await enqueueDraft(queue);

  await queue.cancel(queue.getEntries()[0].id);
  await jest.runAllTimersAsync();

  expect(server.handleRequest.mock.calls).toMatchObject([
    [expect.any(String), { signal: { aborted: true } }],
  ]);
  expect(device.files.queueFiles.size).toBe(0);
});

describe('when the device is full', () => {
  beforeEach(() => {
    jest
      .spyOn(device.asyncStorage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
  });

  test('rejects and queues nothing', async () => {
    const queue = await startQueue();

    await expect(enqueueDraft(queue)).rejects.toThrow('Disk full');

    expect(queue.getEntries()).toEqual([]);
  });

  test('deletes the copies that it made', async () => {
    await expect(enqueueDraft(await startQueue())).rejects.toThrow('Disk full');

    expect(device.files.queueFiles.size).toBe(0);
  });
});

test('keeps its files when the records cannot be read at launch', async () => {
  await enqueueDraft(await startQueue({ isOnline: false }));
  jest
    .spyOn(device.secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(startQueue()).rejects.toThrow('Keychain locked');

  await startQueue();

  expect(listDocuments()).toEqual([['page 1']]);
});

test('neither sends nor deletes another user’s uploads', async () => {
  await enqueueDraft(await startQueue({ userId: 'hannah', isOnline: false }));

  await startQueue({ userId: 'daniel' });

  expect(server.handleRequest).not.toHaveBeenCalled();
  expect(device.files.queueFiles.size).toBe(1);
});
