import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Stands in for AsyncStorage or the secure store. `items` is what the device holds. */
export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async name => items.get(name) ?? null,
    setItem: async (name, value) => {
      items.set(name, value);
    },
    removeItem: async name => {
      items.delete(name);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

/** AES-256-GCM from Node, in the format of the phone's cipher. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('hex'),
  async encrypt(plaintext, hexKey) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(
      'aes-256-gcm',
      Buffer.from(hexKey, 'hex'),
      iv,
    );
    return Buffer.concat([
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },
  async decrypt(ciphertext, hexKey) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(hexKey, 'hex'),
      bytes.subarray(0, IV_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  },
};
