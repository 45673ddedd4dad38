import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const KEY_BYTES = 32;

const encodeContext = context => Buffer.from(JSON.stringify(context));

/**
 * Returns the IV, ciphertext and tag of `plaintext` as one buffer. `context` is
 * an array that is authenticated but not stored, which binds the result to the
 * location that it was written for.
 */
export function encryptBytes(plaintext, key, context) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  cipher.setAAD(encodeContext(context));
  return Buffer.concat([
    iv,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Reverses `encryptBytes`. Throws unless `encrypted`, `key` and `context` are all unchanged. */
export function decryptBytes(encrypted, key, context) {
  const decipher = createDecipheriv(
    ALGORITHM,
    key,
    encrypted.subarray(0, IV_BYTES),
    { authTagLength: TAG_BYTES },
  );
  decipher.setAAD(encodeContext(context));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(encrypted.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}
