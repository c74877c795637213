import { strToU8, Zip, ZipPassThrough } from "fflate";
import pako from "pako";

const BUFFER_LENGTH = 32_768;
const ZIP_DEFLATE_METHOD = 8;
/** Up to this level, pako does not hash the bytes inside a long match, which are most of a mission file. */
const DEFLATE_LEVEL = 3;

/** A ZIP entry that pako compresses, because fflate's own ZipDeflate hashes every byte at every level. */
class DeflatedEntry extends ZipPassThrough {
  constructor(name) {
    super(name);
    this.compression = ZIP_DEFLATE_METHOD;
    this.deflater = new pako.Deflate({ raw: true, level: DEFLATE_LEVEL });
  }

  process(chunk, isFinal) {
    this.deflater.push(chunk, isFinal);
    if (isFinal) this.ondata(null, this.deflater.result, true);
  }
}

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
    const entry = new DeflatedEntry(name);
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
