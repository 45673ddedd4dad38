import { error as logError } from 'firebase-functions/logger';
import { FILE_MASTER_KEYS, readSetting } from '../platform/settings.js';
import { KEY_BYTES, decryptBytes, encryptBytes } from './encryption.js';

function createSettingError(problem) {
  const message = `${FILE_MASTER_KEYS.name} ${problem}`;
  // Logged here because `logFailure` omits error messages.
  logError(message);
  return new Error(message);
}

function readMasterKeys() {
  const masterKeys = new Map();
  const entries = readSetting(FILE_MASTER_KEYS).split(',');
  for (const [index, entry] of entries.entries()) {
    const [keyId, base64Key = ''] = entry.trim().split(':');
    const key = Buffer.from(base64Key, 'base64');
    if (!keyId || masterKeys.has(keyId) || key.length !== KEY_BYTES) {
      throw createSettingError(
        `entry at index ${index} must be a unique key id, a colon and ${KEY_BYTES} bytes in base64`,
      );
    }
    masterKeys.set(keyId, key);
  }
  return masterKeys;
}

function getMasterKey(keyId) {
  const key = readMasterKeys().get(keyId);
  if (!key) {
    throw createSettingError(`has no key with id ${keyId}`);
  }
  return key;
}

// Authenticating the size and chunk count with the data key makes a truncated
// file fail on every read, including a read of a range that is still intact.
function buildKeyContext(file) {
  const { formatVersion, applicantId, fileKey, sizeBytes, chunkCount } = file;
  return [formatVersion, applicantId, fileKey, sizeBytes, chunkCount];
}

/** Returns the id of the master key that wraps new data keys. */
export function getPrimaryKeyId() {
  const [keyId] = readMasterKeys().keys();
  return keyId;
}

/** Encrypts the data key of `file` with the primary master key, and returns the fields to store. */
export function wrapDataKey(dataKey, file) {
  const masterKeyId = getPrimaryKeyId();
  const masterKey = getMasterKey(masterKeyId);
  return {
    masterKeyId,
    wrappedKey: encryptBytes(dataKey, masterKey, buildKeyContext(file)),
  };
}

/** Returns the data key of a stored `file` record. */
export function unwrapDataKey(file) {
  const masterKey = getMasterKey(file.masterKeyId);
  return decryptBytes(file.wrappedKey, masterKey, buildKeyContext(file));
}
