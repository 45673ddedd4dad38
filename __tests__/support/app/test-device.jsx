import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { View } from 'react-native';
import { createEncryptedStorage } from '../../../src/lib/encrypted-storage';
import { createMemoryFiles } from './memory-files';
import { createMemoryStorage, nodeCipher } from './memory-storage';

const PdfView = props => <View testID="pdf-view" {...props} />;
const DatePicker = props => <View testID="date-picker" {...props} />;

/** A phone in memory. Its storage and files outlast a restart of the app. */
export class TestDevice {
  asyncStorage = createMemoryStorage();
  secureStore = createMemoryStorage();
  files = createMemoryFiles();
  events = new EventEmitter();
  isOnline = true;
  pickerSelections = [];

  /** What reached the share sheet: `{ fileName, mimeType, bytes }` files, and texts. */
  sharedFiles = [];
  sharedTexts = [];

  diagnostics = { start: jest.fn(), stop: jest.fn(), reportError: jest.fn() };
  haptics = {
    playSelection: jest.fn(),
    playSuccess: jest.fn(),
    playError: jest.fn(),
  };
  biometrics = {
    isEnrolled: jest.fn(async () => true),
    authenticate: jest.fn(async () => true),
  };
  screenPrivacy = { enable: jest.fn(), disable: jest.fn() };
  capture = {
    pickFiles: jest.fn(async () => this.takeSelection()),
    pickPhotos: jest.fn(async () => this.takeSelection()),
    takePhoto: jest.fn(async () => this.takeSelection()),
    compressPhoto: jest.fn(async uri =>
      this.files.addTemporaryFile(this.files.temporaryFiles.get(uri)),
    ),
    openSettings: jest.fn(async () => {}),
  };

  /** Sets the `{ fileName, bytes }` files that the next picker or camera returns. */
  selectFiles(files) {
    this.pickerSelections.push(files);
  }

  takeSelection() {
    const files = this.pickerSelections.shift() ?? [];
    return files.map(({ fileName, bytes }) => ({
      fileName,
      ...this.files.addTemporaryFile(bytes),
    }));
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.events.emit('network', isOnline);
  }

  setAppState(state) {
    this.events.emit('appState', state);
  }

  subscribe(eventName, listener) {
    this.events.on(eventName, listener);
    return () => {
      this.events.off(eventName, listener);
    };
  }

  /** Returns the device's services for one launch of the app. */
  createServices() {
    const {
      asyncStorage,
      secureStore,
      files,
      capture,
      diagnostics,
      haptics,
      biometrics,
      screenPrivacy,
    } = this;
    return {
      appVersion: '1.0.0',
      createUuid: randomUUID,
      storage: createEncryptedStorage({
        asyncStorage,
        secureStore,
        cipher: nodeCipher,
      }),
      network: {
        subscribe: listener => {
          listener(this.isOnline);
          return this.subscribe('network', listener);
        },
      },
      appState: { subscribe: listener => this.subscribe('appState', listener) },
      sharing: {
        shareFile: async ({ uri, ...file }) =>
          this.sharedFiles.push({
            ...file,
            bytes: files.temporaryFiles.get(uri),
          }),
        shareText: async text => this.sharedTexts.push(text),
      },
      splashScreen: { hide() {} },
      files,
      capture,
      diagnostics,
      haptics,
      biometrics,
      screenPrivacy,
      PdfView,
      DatePicker,
    };
  }
}
