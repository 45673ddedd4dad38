// Extracts and assesses each case file, and prints one JSON object per line.
// A case file is `{ assessedOn, applicant, documents: [{ file, kind }] }`, with
// document paths relative to it. Every readable document counts as verified,
// unless its content is plainly another kind than `kind`.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runChecks } from '../../functions/domain/checks/index.js';
import { assessIncome } from '../../functions/domain/income/index.js';
import { extractDocuments } from '../../functions/extraction/index.js';
import { UnreadableFileError } from '../../functions/extraction/readers/unreadable-file-error.js';

async function readDocuments({ filePath, kind, fileKey, uploadedAt }) {
  const bytes = await readFile(filePath);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  try {
    const { documents, detectedKind } = await extractDocuments(bytes, { kind });
    return documents.map((document, index) => ({
      ...document,
      id: `${fileKey}-${index}`,
      fileKey,
      fileName: path.basename(filePath),
      sha256,
      uploadedAt,
      detectedKind,
      status: detectedKind ? 'needsReview' : 'verified',
    }));
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    console.error(`Skipped ${filePath}: ${error.reason}`);
    return [];
  }
}

async function assessCase(caseFile) {
  const {
    assessedOn,
    applicant,
    documents: entries,
  } = JSON.parse(await readFile(caseFile, 'utf8'));
  const documents = [];
  for (const [index, { file, kind }] of entries.entries()) {
    const filePath = path.resolve(path.dirname(caseFile), file);
    documents.push(
      ...(await readDocuments({
        filePath,
        kind,
        fileKey: `file-${index}`,
        uploadedAt: `${assessedOn}T00:00:00.000Z`,
      })),
    );
  }

  const assessment = assessIncome({ applicant, documents });
  const { findings } = runChecks({
    applicant,
    documents,
    assessment,
    assessedOn,
  });
  return {
    file: caseFile,
    annualIncomeCents: assessment.annualIncomeCents,
    flags: findings.map(({ code, severity, message }) => ({
      code,
      severity,
      message,
    })),
  };
}

const caseFiles = process.argv.slice(2);
if (caseFiles.length === 0) {
  console.error('Usage: npm run assess -- CASE_FILE...');
  process.exit(2);
}
for (const caseFile of caseFiles) {
  try {
    console.log(JSON.stringify(await assessCase(caseFile)));
  } catch (error) {
    // A fault fails this case and the exit code, but the remaining cases still run.
    console.error(caseFile, error);
    process.exitCode = 1;
  }
}
