import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildPays, renderPayslip } from '../../dev/samples/payslip.js';

let directory;
let outputs;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'extract-'));
  const files = ['empty.pdf', 'payslip.pdf'].map(name =>
    path.join(directory, name),
  );
  await writeFile(files[0], '');
  await writeFile(files[1], (await renderPayslip(buildPays()[0])).bytes);
  const { stdout } = await promisify(execFile)(process.execPath, [
    'dev/commands/extract.js',
    '--kind',
    'payslip',
    ...files,
  ]);
  outputs = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
});

afterAll(() => rm(directory, { recursive: true }));

test('prints the failure reason of an unreadable file', () => {
  expect(outputs[0]).toEqual({
    file: path.join(directory, 'empty.pdf'),
    failureReason: 'Cannot read file',
  });
});

test('prints the fields and components of a payslip PDF', () => {
  expect(outputs[1]).toMatchObject({
    kind: 'payslip',
    pageCount: 1,
    fields: { grossPay: 300_000, netPay: 240_000, payFrequency: 'fortnightly' },
    components: { base: 300_000 },
    confidence: { grossPay: 0.99, base: 0.99 },
  });
});
