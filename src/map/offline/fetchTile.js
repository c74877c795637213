import axios from "axios";
import { TileDownloadError } from "./TileDownloadError.js";

const TIMEOUT_MS = 20_000;
const ABSENT_STATUSES = [204, 404];
const REFUSED_STATUSES = [400, 401, 402, 403];
/** The leading bytes of JPEG, PNG and WebP files, read as Latin-1. */
const IMAGE_SIGNATURE_PATTERN = /^(\xFF\xD8\xFF|\x89PNG|RIFF[^]{4}WEBP)/;

/** Checks the content, because captive portals and some tile servers send an error page with status 200. */
function isImage(bytes) {
  return IMAGE_SIGNATURE_PATTERN.test(String.fromCharCode(...bytes.subarray(0, 12)));
}

/**
 * Resolves to the bytes of the image at `url`, or to null when the server has no tile there. Rejects with a
 * TileDownloadError, whose message omits `url` because that may hold an access key and reveals a position.
 */
export async function fetchTile(url, signal) {
  const { status, data } = await axios
    .get(url, { responseType: "arraybuffer", timeout: TIMEOUT_MS, validateStatus: null, signal })
    .catch((error) => {
      throw new TileDownloadError("unreachable", `Tile request failed with code ${error.code}.`);
    });
  if (ABSENT_STATUSES.includes(status)) return null;
  if (status !== 200) {
    const code = REFUSED_STATUSES.includes(status) ? "refused" : "serverError";
    throw new TileDownloadError(code, `Tile request returned status ${status}.`);
  }
  const bytes = new Uint8Array(data);
  if (!isImage(bytes)) throw new TileDownloadError("notImage", "Tile response is not a JPEG, PNG or WebP image.");
  return bytes;
}
