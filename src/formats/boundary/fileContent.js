import { MAX_IMPORT_BYTES } from "../../planning/limits.js";
import { BoundaryImportError } from "./BoundaryImportError.js";

const MAX_FILE_SIZE_MB = MAX_IMPORT_BYTES / 2 ** 20;

/** Throws a `BoundaryImportError` with `errorCode` when `sizeBytes` exceeds the import limit. */
export function assertFileSize(sizeBytes, errorCode = "fileTooLarge") {
  if (sizeBytes > MAX_IMPORT_BYTES) throw new BoundaryImportError(errorCode, { limitMb: MAX_FILE_SIZE_MB });
}

/** Decodes UTF-8. Bytes of a legacy encoding become U+FFFD, which corrupts names and headers but no digits. */
export function decodeText(bytes) {
  const text = new TextDecoder().decode(bytes);
  if (text.includes("\0")) throw new BoundaryImportError("notUtf8");
  return text;
}

/** Splits the last segment of `path` into its base name and its lower-case extension, which may be empty. */
export function splitFileName(path) {
  const fileName = path.split(/[\\/]/).pop();
  const dotIndex = fileName.lastIndexOf(".");
  if (dotIndex === -1) return { baseName: fileName, extension: "" };
  return { baseName: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1).toLowerCase() };
}
