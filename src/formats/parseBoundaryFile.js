import { BoundaryImportError } from "./boundary/BoundaryImportError.js";
import { buildBoundaries } from "./boundary/buildBoundaries.js";
import { assertFileSize, decodeText, splitFileName } from "./boundary/fileContent.js";
import { readArchive } from "./boundary/readArchive.js";
import { readCoordinateList } from "./boundary/readCoordinateList.js";
import { readGeoJson } from "./boundary/readGeoJson.js";
import { readKml } from "./boundary/readKml.js";

const TEXT_EXTENSIONS = ["", "kml", "xml", "geojson", "json", "csv", "tsv", "txt", "dat"];
const ARCHIVE_EXTENSIONS = ["kmz", "zip"];
const SHAPEFILE_EXTENSIONS = ["shp", "shx", "dbf", "prj"];
const WORKBOOK_EXTENSIONS = ["xlsx", "xls", "ods", "numbers"];

/**
 * @typedef {object} Boundary
 * @property {string} name The feature's name, else the file's.
 * @property {{ type: "Polygon", coordinates: number[][][] }} polygon WGS 84, wound as RFC 7946 requires.
 * @property {string} [unshiftedDatumName] Set when the file's datum has no known shift to WGS 84, so that the polygon
 *   can be tens of metres off.
 */

/**
 * Reads the polygons and closed lines of a KML, KMZ, GeoJSON, zipped Shapefile, CSV or TXT file.
 *
 * @param {string} fileName
 * @param {Uint8Array} fileBytes
 * @param {{ axisOrder?: "latLon" | "lonLat" }} [options] `axisOrder` resolves an `ambiguousAxisOrder` error.
 * @returns {Boundary[]} At least one boundary, in file order.
 * @throws {BoundaryImportError}
 */
export function parseBoundaryFile(fileName, fileBytes, { axisOrder } = {}) {
  assertFileSize(fileBytes.length);
  if (fileBytes.length === 0) throw new BoundaryImportError("emptyFile");
  const { baseName, extension } = splitFileName(fileName);
  return buildBoundaries(readFeatures(extension, fileBytes, axisOrder), baseName);
}

/** Reads pasted coordinates, KML or GeoJSON. Options, result and errors are those of `parseBoundaryFile`. */
export function parseBoundaryText(text, { axisOrder } = {}) {
  assertFileSize(text.length);
  return buildBoundaries(readTextFeatures(text, axisOrder), "");
}

function readFeatures(extension, fileBytes, axisOrder) {
  if (SHAPEFILE_EXTENSIONS.includes(extension)) throw new BoundaryImportError("shapefileNotZipped");
  if (WORKBOOK_EXTENSIONS.includes(extension)) throw new BoundaryImportError("workbook");
  // The content decides between the supported formats, because mail and chat apps rename attachments.
  if (hasZipSignature(fileBytes)) return readArchive(fileBytes);
  if (![...TEXT_EXTENSIONS, ...ARCHIVE_EXTENSIONS].includes(extension)) {
    throw new BoundaryImportError("unsupportedFormat", { extension });
  }
  if (ARCHIVE_EXTENSIONS.includes(extension)) throw new BoundaryImportError("damagedArchive");
  return readTextFeatures(decodeText(fileBytes), axisOrder);
}

function readTextFeatures(text, axisOrder) {
  const trimmedText = text.trim();
  if (trimmedText === "") throw new BoundaryImportError("emptyFile");
  if (trimmedText.startsWith("<")) return readKml(trimmedText);
  if (/^\[?\s*\{|"type"\s*:/.test(trimmedText)) return readGeoJson(trimmedText);
  return readCoordinateList(text, axisOrder);
}

function hasZipSignature(fileBytes) {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => fileBytes[index] === byte);
}
