import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../functions/domain/actions';

export function getEmulatorOptions({ projectId }) {
  return { projectId, apiKey: 'emulator' };
}

/** Points the app's Firebase client at the emulators on `host`. */
export function connectToEmulators(firebase, { host, projectId, ports }) {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  firebase.functionsUrl = `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
}
