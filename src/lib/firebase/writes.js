import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { isDeniedError, throwAppError } from '../app-error';

// Without a connection, a plain write waits in memory and is lost when the app
// closes. A transaction fails instead, so the form can say so and keep its input.
function commitWrite(firestore, write) {
  return runTransaction(
    firestore,
    async transaction => {
      write(transaction);
    },
    { maxAttempts: 1 },
  ).catch(throwAppError);
}

function toApplicantFields(values) {
  return {
    givenName: values.givenName,
    familyName: values.familyName,
    type: values.type,
    employerName: values.employerName || null,
    abn: values.abn || null,
    consentGiven: values.consentGiven,
    consentDate: values.consentDate,
    updatedAt: serverTimestamp(),
  };
}

/** Writes only the `values` that differ from `applicant`, so that a stale form cannot restore withdrawn consent. */
export function updateApplicant({ firestore }, applicant, values) {
  const changedEntries = Object.entries(toApplicantFields(values)).filter(
    ([name, value]) => value !== applicant[name],
  );
  return commitWrite(firestore, transaction =>
    transaction.update(
      doc(firestore, 'applicants', applicant.id),
      Object.fromEntries(changedEntries),
    ),
  );
}

/** Creates an applicant for `owner`. Repeating the call with the same `applicantId` creates no duplicate. */
export async function createApplicant(firebase, applicantId, values, owner) {
  try {
    await commitWrite(firebase.firestore, transaction =>
      transaction.set(doc(firebase.firestore, 'applicants', applicantId), {
        ...toApplicantFields(values),
        teamId: owner.teamId,
        ownerId: owner.id,
        createdAt: serverTimestamp(),
      }),
    );
  } catch (error) {
    if (!isDeniedError(error)) {
      throw error;
    }
    // The rules refuse a second create when only the response to the first was lost.
    await updateApplicant(firebase, { id: applicantId }, values).catch(() => {
      throw error;
    });
  }
}

export function updateDisplayName({ firestore }, userId, displayName) {
  return commitWrite(firestore, transaction =>
    transaction.update(doc(firestore, 'users', userId), { displayName }),
  );
}
