import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { UnreadableFileError } from '../../functions/extraction/readers/index.js';
import { redactFile } from '../../functions/redaction/index.js';

const USAGE = 'Usage: npm run --silent redact -- INPUT OUTPUT.pdf';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length !== 2) exitWithError(USAGE);
// npm runs scripts in the project root; INIT_CWD is where the command was typed.
const [inputPath, outputPath] = fileArguments.map(file =>
  path.resolve(process.env.INIT_CWD ?? '.', file),
);
if (inputPath === outputPath)
  exitWithError('OUTPUT.pdf must differ from INPUT.');

try {
  const { pdfBytes, boxes } = await redactFile(await readFile(inputPath));
  await writeFile(outputPath, pdfBytes);
  const [file, output] = fileArguments;
  console.log(JSON.stringify({ file, output, redactionCount: boxes.length }));
  if (boxes.length === 0)
    console.error(
      'No tax file number was found. Check the output before sharing it.',
    );
} catch (error) {
  if (error instanceof UnreadableFileError)
    exitWithError(`${error.reason}. ${error.hint}`);
  if (error.syscall) exitWithError(error.message);
  throw error;
}
