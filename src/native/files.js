import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

// The system never purges the document directory, and never backs up the cache directory.
// Queue paths are relative, because iOS moves the app's directories on each update.
const queueDirectory = new Directory(Paths.document, 'upload-queue');
const temporaryDirectory = new Directory(Paths.cache, 'client-files');

const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function createDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

async function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

// Android backs up nothing, because app.config.js sets `allowBackup` to false.
async function excludeFromBackups(directory) {
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(
      directory.uri.replace('file://', ''),
    );
  }
}

/** Moves a file that a library wrote to the directory that sign-out deletes, and returns `{ uri, sizeBytes }`. */
export async function moveToTemporaryDirectory(sourceUri) {
  const source = new File(sourceUri);
  const destination = new File(
    createDirectory(temporaryDirectory),
    `${randomUUID()}${source.extension}`,
  );
  await source.move(destination);
  return { uri: destination.uri, sizeBytes: destination.size };
}

/**
 * Deletes what Android's image picker leaves in the cache directory: a second copy of
 * each library photo, and a camera photo when the app was killed before the camera returned.
 */
export function deleteImagePickerFiles() {
  Paths.cache
    .list()
    .filter(entry => entry.name.startsWith(IMAGE_PICKER_FILE_PREFIX))
    .forEach(entry => entry.delete());
}

export const files = {
  async readHeader(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(byteCount, handle.size));
    } finally {
      handle.close();
    }
  },

  /** Starts an empty temporary file. Its own directory lets it keep `fileName` in the share sheet. */
  createDownload({ applicantId, fileName }) {
    const file = new File(
      createDirectory(
        new Directory(temporaryDirectory, applicantId, randomUUID()),
      ),
      fileName,
    );
    file.create();
    return {
      append: bytes => file.write(bytes, { append: true }),
      getUri: () => file.uri,
    };
  },
  deleteDownloads: applicantId =>
    deleteIfExists(new Directory(temporaryDirectory, applicantId)),
  hasTemporaryFile: uri => new File(uri).exists,
  deleteTemporaryFile: uri => deleteIfExists(new File(uri)),
  // Names are compared, because iOS can list /var paths as /private/var.
  async deleteTemporaryFiles({ retainedUris = [] } = {}) {
    const retainedNames = retainedUris.map(uri => new File(uri).name);
    createDirectory(temporaryDirectory)
      .list()
      .filter(entry => !retainedNames.includes(entry.name))
      .forEach(entry => entry.delete());
    deleteImagePickerFiles();
  },

  async saveQueueFile(path, sourceUri) {
    const destination = new File(queueDirectory, path);
    createDirectory(destination.parentDirectory);
    await excludeFromBackups(queueDirectory);
    await new File(sourceUri).copy(destination);
  },
  hasQueueFile: async path => new File(queueDirectory, path).exists,
  async listQueueFiles(directoryName) {
    const directory = new Directory(queueDirectory, directoryName);
    return directory.exists
      ? directory.list().map(file => `${directoryName}/${file.name}`)
      : [];
  },
  /** Resolves to `{ status, body }` for any HTTP status, and rejects only when there is no response. */
  uploadQueueFile: (path, { url, headers, signal, onBytesSent }) =>
    new File(queueDirectory, path).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent }) => onBytesSent(bytesSent),
    }),
  deleteQueueFile: path => deleteIfExists(new File(queueDirectory, path)),
  deleteQueueFiles: () => deleteIfExists(queueDirectory),
};
