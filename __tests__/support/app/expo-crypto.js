// The part of expo-crypto that the app uses, on Node's AES-256-GCM.
import { nodeCipher } from './memory-storage';

export { randomUUID } from 'node:crypto';

export const AESEncryptionKey = {
  generate: async () => ({ encoded: nodeCipher.generateKey }),
  import: async hexKey => ({ hexKey }),
};

export const AESSealedData = {
  fromCombined: bytes => ({ base64: Buffer.from(bytes).toString('base64') }),
};

export async function aesEncryptAsync(bytes, { hexKey }) {
  return { combined: () => nodeCipher.encrypt(bytes, hexKey) };
}

export async function aesDecryptAsync({ base64 }, { hexKey }) {
  return new TextEncoder().encode(await nodeCipher.decrypt(base64, hexKey));
}
