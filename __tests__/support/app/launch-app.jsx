import { configure, render } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  doc,
  getDocFromServer,
  getFirestore,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { App } from '../../../App';
import { getInstance } from '../../../dev/environment/instance';
import {
  connectToEmulators,
  getEmulatorOptions,
} from '../../../dev/stand-ins/emulators';
import { createFirebaseClient } from '../../../src/lib/firebase/client';
import { createPlanService } from '../../../src/lib/plan-service';
import { TestDevice } from './test-device';

// The first call of each emulated function takes several seconds.
configure({ asyncUtilTimeout: 45_000 });

// The SDK logs a slow connection as well as reporting it to the listeners.
setLogLevel('silent');

let runningApp = null;

// The emulator reruns a closed client's remaining listeners on every later write.
// This refused read follows their removals on the same stream, so it waits for them.
function flushListenerRemovals(firebaseApp) {
  return getDocFromServer(
    doc(getFirestore(firebaseApp), 'unreadable/record'),
  ).catch(() => {});
}

export async function closeApp() {
  if (runningApp) {
    const { view, firebaseApp } = runningApp;
    runningApp = null;
    view.unmount();
    await flushListenerRemovals(firebaseApp);
    await deleteApp(firebaseApp);
  }
}

afterEach(closeApp);

/**
 * Renders the real App against the emulators, and returns its TestDevice.
 * `account` (from dev/client/accounts.js) starts it signed in, and `services` overrides any service.
 * Launching again with the same `device` is a restart.
 */
export async function launchApp({
  account,
  device = new TestDevice(),
  services: serviceOverrides,
} = {}) {
  await closeApp();
  const instance = getInstance();
  const deviceServices = device.createServices();
  const firebaseApp = initializeApp(getEmulatorOptions(instance));
  // xhr2 cannot stream. Firestore would find that out only after four times its
  // handshake's duration, which includes a first render of many seconds on a busy computer.
  initializeFirestore(firebaseApp, { experimentalForceLongPolling: true });
  const firebase = createFirebaseClient(
    firebaseApp,
    getReactNativePersistence(deviceServices.storage),
  );
  connectToEmulators(firebase, { ...instance, host: '127.0.0.1' });
  if (account) {
    await signInWithCustomToken(firebase.auth, account.customToken);
  }

  // Snapshots arrive from a real server at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const services = {
    ...deviceServices,
    firebase,
    planService: createPlanService(firebase),
    ...serviceOverrides,
  };
  runningApp = { view: render(<App services={services} />), firebaseApp };
  return device;
}
