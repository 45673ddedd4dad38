// Prints the text of the PDF on stdin. Jest runs it as a child process, because
// the readers need Node's own module loader and WebAssembly.
import { buffer } from 'node:stream/consumers';
import { readPages } from '../../functions/extraction/readers/index.js';

const { pages } = await readPages(await buffer(process.stdin));
process.stdout.write(
  pages.flatMap(page => page.words.map(word => word.text)).join(' '),
);
