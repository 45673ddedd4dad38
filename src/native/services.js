import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createEncryptedStorage } from '../lib/encrypted-storage';
import { createFirebaseClient } from '../lib/firebase/client';
import { createPlanService } from '../lib/plan-service';
import { appState } from './app-state';
import { biometrics } from './biometrics';
import { capture } from './capture';
import { cipher } from './cipher';
import { DatePicker } from './DatePicker';
import { createDiagnostics } from './diagnostics';
import { files } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { PdfView } from './PdfView';
import { screenPrivacy } from './screen-privacy';
import { secureStore } from './secure-store';
import { sharing } from './sharing';
import { splashScreen } from './splash-screen';

/** Builds the `services` prop of App from the phone's native modules. */
export function createNativeServices({ firebaseOptions, sentryDsn }) {
  const storage = createEncryptedStorage({
    asyncStorage: AsyncStorage,
    secureStore,
    cipher,
  });
  const firebase = createFirebaseClient(
    initializeApp(firebaseOptions),
    getReactNativePersistence(storage),
  );
  const appVersion = Constants.expoConfig.version;
  return {
    firebase,
    planService: createPlanService(firebase),
    diagnostics: createDiagnostics({ dsn: sentryDsn, appVersion }),
    appVersion,
    createUuid: randomUUID,
    storage,
    files,
    capture,
    sharing,
    network,
    appState,
    haptics,
    biometrics,
    screenPrivacy,
    splashScreen,
    PdfView,
    DatePicker,
  };
}
