import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createAdmin, createMember } from '../client/accounts.js';
import { SAMPLE_APPLICANTS, renderSampleFiles } from './sample-applicants.js';
import { TEST_LOGINS } from './test-logins.js';

const INDIVIDUAL_PLAN = { planTier: 'individual', seatLimit: 1 };

const getAccountFields = ({ email, displayName }) => ({ email, displayName });

/** Sends the sample's files through the real pipeline and confirms the first `verifiedCount` of them. */
async function seedApplicant(client, sample, { verifiedCount }) {
  const applicantId = await client.createApplicant(sample.form);
  const documentIds = [];
  for (const file of await renderSampleFiles(sample)) {
    documentIds.push(await client.uploadDocument(applicantId, file));
  }
  await client.waitForAnalysis(applicantId);
  for (const documentId of documentIds.slice(0, verifiedCount)) {
    await client.confirmDocument(applicantId, documentId);
  }
  return applicantId;
}

async function seedReport(client, applicantId) {
  const { summary } = await client.readRecord(`applicants/${applicantId}`);
  await client.callAction('generateReport', {
    applicantId,
    requestId: randomUUID(),
    expectedIncomeCents: summary.annualIncomeCents,
    timeZone: 'Australia/Sydney',
  });
}

/** Fills an empty backend with the test logins and their applicants. */
export async function seedBackend() {
  const admin = await createAdmin(getAccountFields(TEST_LOGINS.admin));
  const member = await createMember(admin, TEST_LOGINS.member);
  await createMember(admin, TEST_LOGINS.secondMember);
  await createAdmin({
    ...getAccountFields(TEST_LOGINS.solo),
    ...INDIVIDUAL_PLAN,
    name: 'Marsh Home Loans',
  });
  await createAdmin({
    ...getAccountFields(TEST_LOGINS.expired),
    ...INDIVIDUAL_PLAN,
    name: 'Tan Lending',
    planStatus: 'expired',
  });

  const { nurse, soleTrader, mixedIncome, salaried, newClient } =
    SAMPLE_APPLICANTS;
  await admin.createApplicant(newClient.form);
  await seedReport(
    member,
    await seedApplicant(member, salaried, { verifiedCount: 3 }),
  );
  await seedApplicant(admin, mixedIncome, { verifiedCount: 0 });
  await seedReport(
    admin,
    await seedApplicant(admin, soleTrader, { verifiedCount: 2 }),
  );
  await seedApplicant(admin, nurse, { verifiedCount: 4 });
}

/** Writes the documents of the one seeded applicant who has none, for a newcomer to upload. */
export async function writeUploadSamples(outputDirectory) {
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  for (const { fileName, bytes } of await renderSampleFiles(
    SAMPLE_APPLICANTS.newClient,
  )) {
    writeFileSync(path.join(outputDirectory, fileName), bytes);
  }
}
