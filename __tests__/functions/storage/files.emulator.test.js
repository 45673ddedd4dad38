import { generateMasterKey } from '../../support/isolated-project.js';
import { randomBytes, randomUUID } from 'node:crypto';
import { WriteBatch } from 'firebase-admin/firestore';
import { database } from '../../../functions/platform/database.js';
import {
  deleteTemporaryFile,
  readFile,
  readFileRange,
  requireFile,
  retainFile,
  writeFile,
} from '../../../functions/storage/files.js';
import { rewrapAllFileKeys } from '../../../functions/storage/key-rotation.js';

const TWO_CHUNKS = randomBytes(900_100);
const TEXT = Buffer.from('Priya Raman, net pay $2,400.00');
const AUTHENTICATION_ERROR = 'unable to authenticate data';
const OLD_KEY = generateMasterKey('old');
const NEW_KEY = generateMasterKey('new');

const getFileRef = ({ applicantId, fileKey }) =>
  database.doc(`applicants/${applicantId}/files/${fileKey}`);
const getChunkRef = (file, index) =>
  getFileRef(file).collection('chunks').doc(String(index));
const readChunk = async (file, index) =>
  (await getChunkRef(file, index).get()).get('data');

function storeFile(content, applicantId = randomUUID()) {
  return writeFile({ applicantId, mimeType: 'application/pdf', content });
}

function setMasterKeys(...keys) {
  process.env.FILE_MASTER_KEYS = keys.join(',');
}

beforeEach(async () => {
  setMasterKeys(OLD_KEY);
  await database.recursiveDelete(database.collection('applicants'));
});

describe('reading and writing', () => {
  test.each([0, 1, 899_999, 900_000, 900_001, 8_100_001])(
    'returns a file of %i bytes unchanged',
    async sizeBytes => {
      const bytes = randomBytes(sizeBytes);

      const stored = await readFile(await storeFile(bytes));

      expect(stored.equals(bytes)).toBe(true);
    },
  );

  test('reads a range that spans two chunks', async () => {
    const file = await requireFile(await storeFile(TWO_CHUNKS));

    const bytes = await readFileRange(file, { start: 899_990, end: 900_010 });

    expect(bytes).toEqual(TWO_CHUNKS.subarray(899_990, 900_010));
  });

  test('stores no plaintext', async () => {
    const file = await storeFile(TEXT);

    expect((await readChunk(file, 0)).includes('Priya')).toBe(false);
  });

  test('leaves no chunk when the content fails halfway', async () => {
    async function* generateContent() {
      yield Buffer.alloc(8_000_000);
      throw new Error('Connection reset');
    }

    await expect(storeFile(generateContent())).rejects.toThrow(
      'Connection reset',
    );

    expect(await database.listCollections()).toEqual([]);
  });

  test('deletes each chunk and the record in a request of its own', async () => {
    const file = await storeFile(TWO_CHUNKS);
    const addDeletion = vi.spyOn(WriteBatch.prototype, 'delete');

    await deleteTemporaryFile(file);

    expect(new Set(addDeletion.mock.contexts).size).toBe(3);
  });

  test('does not delete a retained file', async () => {
    const file = await storeFile(TEXT);
    const batch = database.batch();
    retainFile(batch, file);
    await batch.commit();

    await deleteTemporaryFile(file);

    expect(await readFile(file)).toEqual(TEXT);
  });

  test('refuses a temporary file after its expiry', async () => {
    const file = await storeFile(TEXT);
    await getFileRef(file).update({ expiresAt: new Date(0) });

    await expect(readFile(file)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('integrity', () => {
  test('rejects a modified chunk', async () => {
    const file = await storeFile(TEXT);
    const data = await readChunk(file, 0);
    data[20] ^= 1;
    await getChunkRef(file, 0).set({ data });

    await expect(readFile(file)).rejects.toThrow(AUTHENTICATION_ERROR);
  });

  test('rejects swapped chunks', async () => {
    const file = await storeFile(TWO_CHUNKS);
    const firstChunk = await readChunk(file, 0);
    await getChunkRef(file, 0).set({ data: await readChunk(file, 1) });
    await getChunkRef(file, 1).set({ data: firstChunk });

    await expect(readFile(file)).rejects.toThrow(AUTHENTICATION_ERROR);
  });

  test('rejects a missing chunk', async () => {
    const file = await storeFile(TWO_CHUNKS);
    await getChunkRef(file, 1).delete();

    await expect(readFile(file)).rejects.toThrow('chunks/1 is missing');
  });

  test('rejects a file whose record was shortened to its first chunk', async () => {
    const file = await storeFile(TWO_CHUNKS);
    await getFileRef(file).update({ sizeBytes: 900_000, chunkCount: 1 });

    await expect(readFile(file)).rejects.toThrow(AUTHENTICATION_ERROR);
  });

  test.each(['applicantId', 'fileKey'])(
    'rejects a whole file copied to another %s',
    async name => {
      const file = await storeFile(TEXT);
      const copy = { ...file, [name]: randomUUID() };
      await getFileRef(copy).set((await getFileRef(file).get()).data());
      await getChunkRef(copy, 0).set({ data: await readChunk(file, 0) });

      await expect(readFile(copy)).rejects.toThrow(AUTHENTICATION_ERROR);
    },
  );
});

describe('master keys', () => {
  test('reads a file under a key that is no longer the primary one', async () => {
    const file = await storeFile(TEXT);
    setMasterKeys(NEW_KEY, OLD_KEY);

    expect(await readFile(file)).toEqual(TEXT);
  });

  test('reads a rewrapped file without the old key', async () => {
    const file = await storeFile(TEXT);
    setMasterKeys(NEW_KEY, OLD_KEY);

    const status = await rewrapAllFileKeys();
    setMasterKeys(NEW_KEY);

    expect(status).toEqual({ primaryKeyId: 'new', remainingFileCount: 0 });
    expect(await readFile(file)).toEqual(TEXT);
  });

  test('counts a file that could not be rewrapped and continues past it', async () => {
    await storeFile(TEXT);
    setMasterKeys(generateMasterKey('lost'));
    await storeFile(TEXT);
    setMasterKeys(NEW_KEY, OLD_KEY);

    expect((await rewrapAllFileKeys()).remainingFileCount).toBe(1);
  });

  test('names the key id when its key was removed too early', async () => {
    const file = await storeFile(TEXT);
    setMasterKeys(NEW_KEY);

    await expect(readFile(file)).rejects.toThrow(
      'FILE_MASTER_KEYS has no key with id old',
    );
  });

  test.each([
    ['missing', ''],
    ['too short', 'k1:c2hvcnQ='],
    ['listed twice', `${OLD_KEY},${generateMasterKey('old')}`],
  ])('names the setting when a key is %s', async (_, keys) => {
    setMasterKeys(keys);

    await expect(storeFile(TEXT)).rejects.toThrow('FILE_MASTER_KEYS');
  });
});
