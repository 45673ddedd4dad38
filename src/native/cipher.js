import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';

/** AES-256-GCM over strings. Keys are hex, and ciphertexts are base64. */
export const cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('hex');
  },

  async encrypt(plaintext, hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      key,
    );
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    // The types allow a base64 string here, but the Android module accepts only bytes.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
  },
};
