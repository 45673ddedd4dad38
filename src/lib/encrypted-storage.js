import { createTaskChain } from './task-chain';

const ENCRYPTION_KEY_NAME = 'storage-encryption-key';
const NAME_PREFIX = 'attesta:';

/**
 * Wraps `asyncStorage` so that every value is encrypted with a key held in `secureStore`.
 * Operations run in call order, so a write that began before `clearStorage` cannot outlast it.
 */
export function createEncryptedStorage({ asyncStorage, secureStore, cipher }) {
  const runInOrder = createTaskChain();
  let encryptionKey = null;

  async function readEncryptionKey() {
    encryptionKey ??= await secureStore.getItem(ENCRYPTION_KEY_NAME);
    return encryptionKey;
  }

  async function createEncryptionKey() {
    const key = await cipher.generateKey();
    await secureStore.setItem(ENCRYPTION_KEY_NAME, key);
    return key;
  }

  async function getItem(name) {
    const ciphertext = await asyncStorage.getItem(NAME_PREFIX + name);
    const key = await readEncryptionKey();
    if (ciphertext === null || key === null) {
      return null;
    }
    // A value that fails authentication is corrupt or belongs to a lost key, and cannot be recovered.
    return cipher.decrypt(ciphertext, key).catch(() => null);
  }

  async function setItem(name, value) {
    const key = (await readEncryptionKey()) ?? (await createEncryptionKey());
    await asyncStorage.setItem(
      NAME_PREFIX + name,
      await cipher.encrypt(value, key),
    );
  }

  // The key goes first: from then on, an interrupted wipe leaves nothing readable.
  async function clearStorage() {
    await secureStore.removeItem(ENCRYPTION_KEY_NAME);
    encryptionKey = null;
    const names = await asyncStorage.getAllKeys();
    await Promise.all(
      names
        .filter(name => name.startsWith(NAME_PREFIX))
        .map(name => asyncStorage.removeItem(name)),
    );
  }

  return {
    getItem: name => runInOrder(() => getItem(name)),
    setItem: (name, value) => runInOrder(() => setItem(name, value)),
    removeItem: name =>
      runInOrder(() => asyncStorage.removeItem(NAME_PREFIX + name)),
    clearStorage: () => runInOrder(clearStorage),
  };
}
