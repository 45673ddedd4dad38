import { Zip, ZipDeflate } from 'fflate';

/**
 * Yields a ZIP archive of `entries`, each `{ path, loadBytes }`, holding one
 * entry in memory at a time.
 */
export async function* streamZip(entries) {
  const output = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });
  for (const { path, loadBytes } of entries) {
    // PDFs and photos are compressed already. Level 0 is used in place of the
    // "stored" method, which Java's ZipInputStream rejects in a streamed archive.
    const entry = new ZipDeflate(path, { level: 0 });
    zip.add(entry);
    entry.push(await loadBytes(), true);
    yield* output.splice(0);
  }
  zip.end();
  yield* output;
}
