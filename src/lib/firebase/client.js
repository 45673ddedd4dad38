import { initializeAuth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../../functions/domain/actions';

/** Returns the Firebase SDK instances of `app`, and the base URL of its functions. */
export function createFirebaseClient(app, authPersistence) {
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`,
  };
}

/**
 * Firestore has no connectivity monitor on React Native. Without this call it
 * would wait out a backoff of up to a minute after the network returns.
 */
export function setFirestoreOnline({ firestore }, isOnline) {
  return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
}
