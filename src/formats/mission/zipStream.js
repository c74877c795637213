import { strToU8, Zip, ZipDeflate } from "fflate";

const BUFFER_LENGTH = 32_768;

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Compresses text files without holding their text in memory: the XML of 50,000 waypoints exceeds 100 MB.
 * Yields the progress from 0 to 1 and returns the archive as a Uint8Array.
 * @param {{ name: string, fragments: Iterable<string> }[]} files
 * @param {number} expectedFragmentCount Used only for the progress.
 */
export function* generateZip(files, expectedFragmentCount) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let fragmentCount = 0;
  for (const { name, fragments } of files) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    let buffer = "";
    for (const fragment of fragments) {
      if (buffer.length >= BUFFER_LENGTH) {
        entry.push(strToU8(buffer));
        buffer = "";
        yield Math.min(1, fragmentCount / expectedFragmentCount);
      }
      buffer += fragment;
      fragmentCount++;
    }
    entry.push(strToU8(buffer), true);
    yield Math.min(1, fragmentCount / expectedFragmentCount);
  }
  zip.end();
  return concatenateBytes(chunks);
}
