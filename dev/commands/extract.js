// Runs the extraction engine on files and prints one JSON object per line.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { sumBy } from '../../functions/domain/collections.js';
import { extractDocuments } from '../../functions/extraction/index.js';
import { UnreadableFileError } from '../../functions/extraction/readers/unreadable-file-error.js';

const KINDS = ['payslip', 'bankStatement', 'taxReturn', 'other'];
const USAGE = `Usage: npm run extract -- --kind ${KINDS.join('|')} FILE...`;

function mapValues(object, getValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(value)]),
  );
}

function getFieldValue({ name, valueText, valueCents }) {
  return name === 'financialYear'
    ? Number(valueText)
    : (valueCents ?? valueText);
}

function summariseDocument({
  subtype,
  firstPage,
  lastPage,
  fields,
  lines,
  transactions,
}) {
  const earnings = lines.filter(line => line.type === 'earning');
  const linesByCategory = Object.fromEntries(
    earnings.map(({ category }) => [
      category,
      earnings.filter(line => line.category === category),
    ]),
  );
  return {
    subtype,
    firstPage,
    lastPage,
    fields: mapValues(fields, getFieldValue),
    components: mapValues(linesByCategory, group =>
      sumBy(group, line => line.amountCents),
    ),
    confidence: {
      ...mapValues(fields, field => field.confidence),
      // An uncertain line may belong to any category, so it makes every category's sum uncertain.
      ...mapValues(linesByCategory, () =>
        Math.min(...earnings.map(line => line.confidence)),
      ),
    },
    transactions: transactions.map(({ date, description, amountCents }) => ({
      date,
      description,
      amountCents,
    })),
  };
}

// The first document of a file is at the top level. Any others are under `laterDocuments`.
async function extractFile(file, kind) {
  const bytes = await readFile(file);
  const startTime = performance.now();
  try {
    const { pageCount, detectedKind, documents } = await extractDocuments(
      bytes,
      { kind },
    );
    const durationMs = Math.round(performance.now() - startTime);
    const [firstDocument, ...laterDocuments] = documents.map(summariseDocument);
    return {
      file,
      kind,
      detectedKind,
      pageCount,
      durationMs,
      ...firstDocument,
      laterDocuments,
    };
  } catch (error) {
    if (error instanceof UnreadableFileError) {
      return { file, failureReason: error.reason };
    }
    // An engine fault fails this file and the exit code, but the remaining files still run.
    console.error(file, error);
    process.exitCode = 1;
    return { file, failureReason: 'Analysis failed' };
  }
}

const { values, positionals: files } = parseArgs({
  allowPositionals: true,
  options: { kind: { type: 'string' } },
});
if (!KINDS.includes(values.kind) || files.length === 0) {
  console.error(USAGE);
  process.exit(2);
}
for (const file of files) {
  console.log(JSON.stringify(await extractFile(file, values.kind)));
}
