import { createAdmin } from '../client/accounts.js';
import { renderSampleFiles } from '../seed/sample-applicants.js';

/** Creates an account whose one applicant, Priya Raman, has no documents. */
export async function createAccountWithApplicant() {
  const account = await createAdmin();
  return Object.assign(account, {
    applicantId: await account.createApplicant(),
  });
}

/** Creates an account whose one applicant has the analysed documents of `sample`, for a scene that changes them. */
export async function createSampleAccount(sample, { isVerified = false } = {}) {
  const account = await createAdmin();
  const applicantId = await account.createApplicant(sample.form);
  const documents = await account.uploadAndAnalyse(
    applicantId,
    await renderSampleFiles(sample),
  );
  for (const document of isVerified ? documents : []) {
    await account.confirmDocument(applicantId, document.id);
  }
  return Object.assign(account, { applicantId, documents });
}
