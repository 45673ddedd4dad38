import { randomUUID } from 'node:crypto';
import { format } from 'date-fns';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  inMemoryPersistence,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {
  FUNCTIONS_REGION,
  getFunctionName,
} from '../../functions/domain/actions.js';
import { DOWNLOAD_RANGE_BYTES } from '../../functions/domain/limits.js';
import { getInstance } from '../environment/instance.js';
import { getFunctionUrl } from './function-url.js';
import { requestCustomToken } from './sign-in.js';
import { waitUntil } from './wait-until.js';

const ACTION_TIMEOUT_MS = 300_000;
const PENDING_STATUSES = ['queued', 'uploading', 'analysing'];

// The SDK logs each refusal as well as throwing it.
setLogLevel('silent');

const getToday = () => format(new Date(), 'yyyy-MM-dd');

/** A signed-in user of the local backend, with the same access as the app. The seed, benchmarks and tests use it. */
export class UserClient {
  /** Signs in by emailed code. A first sign-in creates the account. */
  static async signIn(email) {
    return UserClient.signInWithToken(await requestCustomToken(email), email);
  }

  static async signInWithToken(customToken, email = null) {
    const client = new UserClient();
    const { user } = await signInWithCustomToken(client.auth, customToken);
    return Object.assign(client, { userId: user.uid, email, customToken });
  }

  constructor() {
    const { projectId, ports } = getInstance();
    this.app = initializeApp({ projectId, apiKey: 'emulator' }, randomUUID());
    this.auth = initializeAuth(this.app, { persistence: inMemoryPersistence });
    this.firestore = getFirestore(this.app);
    this.functions = getFunctions(this.app, FUNCTIONS_REGION);
    connectAuthEmulator(this.auth, `http://127.0.0.1:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(this.firestore, '127.0.0.1', ports.firestore);
    connectFunctionsEmulator(this.functions, '127.0.0.1', ports.functions);
  }

  close() {
    return deleteApp(this.app);
  }

  async readRecord(path) {
    const snapshot = await getDoc(doc(this.firestore, path));
    return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
  }

  async listRecords(path) {
    const { docs } = await getDocs(collection(this.firestore, path));
    return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
  }

  readUser() {
    return this.readRecord(`users/${this.userId}`);
  }

  setDisplayName(displayName) {
    return updateDoc(doc(this.firestore, 'users', this.userId), {
      displayName,
    });
  }

  async callAction(action, payload = {}) {
    const callFunction = httpsCallable(
      this.functions,
      getFunctionName(action),
      { timeout: ACTION_TIMEOUT_MS },
    );
    const { data } = await callFunction({
      action,
      payload: { assessedOn: getToday(), ...payload },
    });
    return data;
  }

  /** Sends an HTTP request with the user's ID token and returns the Response, whatever its status. */
  async fetchFunction(functionName, parameters, { headers, ...options } = {}) {
    const idToken = await this.auth.currentUser?.getIdToken();
    return fetch(
      `${getFunctionUrl(functionName)}?${new URLSearchParams(parameters)}`,
      {
        ...options,
        headers: {
          ...(idToken && { Authorization: `Bearer ${idToken}` }),
          ...headers,
        },
      },
    );
  }

  /** Creates an applicant from form `fields` and returns its id. */
  async createApplicant(fields = {}) {
    const applicantId = randomUUID();
    const { teamId } = await this.readUser();
    await setDoc(doc(this.firestore, 'applicants', applicantId), {
      givenName: 'Priya',
      familyName: 'Raman',
      type: 'payg',
      employerName: 'Wattlebrook Health Pty Ltd',
      abn: null,
      consentGiven: true,
      consentDate: getToday(),
      teamId,
      ownerId: this.userId,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
      ...fields,
    });
    return applicantId;
  }

  updateApplicant(applicantId, fields) {
    return updateDoc(doc(this.firestore, 'applicants', applicantId), {
      ...fields,
      updatedAt: serverTimestamp(),
    });
  }

  /** Uploads one file, or one camera page, and returns the document id. */
  async uploadDocument(
    applicantId,
    {
      bytes,
      kind,
      fileName,
      documentId = randomUUID(),
      partIndex = 0,
      partCount = 1,
    },
  ) {
    const response = await this.fetchFunction(
      'uploadDocument',
      {
        applicantId,
        documentId,
        kind,
        partIndex,
        partCount,
        assessedOn: getToday(),
      },
      {
        method: 'POST',
        body: bytes,
        headers: {
          'Content-Type': 'application/octet-stream',
          'X-File-Name': encodeURIComponent(fileName),
        },
      },
    );
    await requireSuccess(response);
    return documentId;
  }

  /** Waits until no document of the applicant is pending, and returns the documents. */
  waitForAnalysis(applicantId) {
    return waitUntil(async () => {
      const documents = await this.listRecords(
        `applicants/${applicantId}/documents`,
      );
      return (
        documents.every(({ status }) => !PENDING_STATUSES.includes(status)) &&
        documents
      );
    });
  }

  /** Uploads `files` one at a time, each after the previous analysis, and returns all of the applicant's documents. */
  async uploadAndAnalyse(applicantId, files) {
    let documents = [];
    for (const file of files) {
      await this.uploadDocument(applicantId, file);
      documents = await this.waitForAnalysis(applicantId);
    }
    return documents;
  }

  async confirmDocument(applicantId, documentId, changes = {}) {
    const { revision } = await this.readRecord(
      `applicants/${applicantId}/documents/${documentId}`,
    );
    return this.callAction('saveDocument', {
      applicantId,
      documentId,
      expectedRevision: revision,
      changes,
      confirm: true,
    });
  }

  async downloadPageImage(applicantId, documentId, pageNumber) {
    const response = await this.fetchFunction('downloadPageImage', {
      applicantId,
      documentId,
      pageNumber,
    });
    await requireSuccess(response);
    return Buffer.from(await response.arrayBuffer());
  }

  /** Downloads a stored file range by range. */
  async downloadFile(applicantId, fileKey) {
    const ranges = [];
    let sizeBytes = Infinity;
    for (let start = 0; start < sizeBytes; start += DOWNLOAD_RANGE_BYTES) {
      const headers = {
        Range: `bytes=${start}-${start + DOWNLOAD_RANGE_BYTES - 1}`,
      };
      const response = await this.fetchFunction(
        'downloadFile',
        { applicantId, fileKey },
        { headers },
      );
      await requireSuccess(response);
      sizeBytes = Number(response.headers.get('content-range').split('/')[1]);
      ranges.push(Buffer.from(await response.arrayBuffer()));
    }
    return Buffer.concat(ranges);
  }
}

/** Throws an HTTP function's error in the shape of a callable's, so that callers handle both alike. */
async function requireSuccess(response) {
  if (!response.ok) {
    const { error } = await response.json();
    throw Object.assign(new Error(error.message), {
      code: `functions/${error.status}`,
      details: { reason: error.reason },
    });
  }
}
