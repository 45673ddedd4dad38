// The app in a browser, connected to the emulators, with stand-ins for the phone's modules.
// `?camera=denied` refuses camera access. `?plan=STATE` uses the fake PlanService.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../../App';
import { version } from '../../package.json';
import { createEncryptedStorage } from '../../src/lib/encrypted-storage';
import { createFirebaseClient } from '../../src/lib/firebase/client';
import { createPlanService } from '../../src/lib/plan-service';
import { appState } from '../../src/native/app-state';
import { cipher } from '../../src/native/cipher';
import { createCapture } from '../stand-ins/capture';
import { DatePicker } from '../stand-ins/DatePicker';
import {
  biometrics,
  diagnostics,
  haptics,
  network,
  screenPrivacy,
  secureStore,
  sharing,
  splashScreen,
} from '../stand-ins/device';
import { connectToEmulators, getEmulatorOptions } from '../stand-ins/emulators';
import { files } from '../stand-ins/files';
import { PdfView } from '../stand-ins/PdfView';
import { createFakePlanService } from '../stand-ins/plan-service';

const backend = JSON.parse(process.env.EXPO_PUBLIC_DEV_BACKEND);
const parameters = new URLSearchParams(window.location.search);

const firebase = createFirebaseClient(
  initializeApp(getEmulatorOptions(backend)),
  browserLocalPersistence,
);
connectToEmulators(firebase, { ...backend, host: window.location.hostname });

const services = {
  firebase,
  planService: parameters.has('plan')
    ? createFakePlanService(parameters.get('plan'))
    : createPlanService(firebase),
  diagnostics,
  appVersion: version,
  createUuid: () => crypto.randomUUID(),
  storage: createEncryptedStorage({
    asyncStorage: AsyncStorage,
    secureStore,
    cipher,
  }),
  files,
  capture: createCapture({
    isCameraDenied: parameters.get('camera') === 'denied',
  }),
  sharing,
  splashScreen,
  network,
  appState,
  haptics,
  biometrics,
  screenPrivacy,
  PdfView,
  DatePicker,
};

registerRootComponent(() => <App services={services} />);
