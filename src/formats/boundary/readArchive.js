import { unzipSync } from "fflate";
import { BoundaryImportError } from "./BoundaryImportError.js";
import { assertFileSize, decodeText, splitFileName } from "./fileContent.js";
import { readGeoJson } from "./readGeoJson.js";
import { readKml } from "./readKml.js";
import { readShapefile } from "./readShapefile.js";

const EXTRACTED_EXTENSIONS = ["shp", "dbf", "prj", "cpg", "kml", "geojson", "json"];
const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

/** Returns the features of every Shapefile in a ZIP or KMZ archive, else of its KML files, else of its GeoJSON. */
export function readArchive(archiveBytes) {
  const entries = extractEntries(archiveBytes);
  const filterEntries = (...extensions) => entries.filter((entry) => extensions.includes(entry.extension));

  const shpEntries = filterEntries("shp");
  if (shpEntries.length > 0) return shpEntries.flatMap((shpEntry) => readShapefile(collectLayer(shpEntry, entries)));
  const kmlEntries = filterEntries("kml");
  if (kmlEntries.length > 0) return kmlEntries.flatMap(({ bytes }) => readKml(decodeText(bytes).trim()));
  const geoJsonEntries = filterEntries("geojson", "json");
  if (geoJsonEntries.length > 0) return geoJsonEntries.flatMap(({ bytes }) => readGeoJson(decodeText(bytes)));
  throw new BoundaryImportError("emptyArchive");
}

function extractEntries(archiveBytes) {
  let unzippedSizeBytes = 0;
  // fflate calls this before it inflates an entry, so an oversized one is never allocated.
  const filter = ({ name, originalSize }) => {
    if (MACOS_METADATA_PATH.test(name) || !EXTRACTED_EXTENSIONS.includes(splitFileName(name).extension)) return false;
    unzippedSizeBytes += originalSize;
    assertFileSize(unzippedSizeBytes, "unzippedTooLarge");
    return true;
  };
  try {
    return Object.entries(unzipSync(archiveBytes, { filter })).map(([path, bytes]) => ({
      ...splitFileName(path),
      layerKey: path.slice(0, path.lastIndexOf(".")).toLowerCase(),
      bytes,
    }));
  } catch (error) {
    throw error instanceof BoundaryImportError
      ? error
      : new BoundaryImportError("damagedArchive", {}, { cause: error });
  }
}

/** Returns the layer's name and the bytes of its files by extension. */
function collectLayer(shpEntry, entries) {
  const layerEntries = entries.filter((entry) => entry.layerKey === shpEntry.layerKey);
  return {
    layerName: shpEntry.baseName,
    ...Object.fromEntries(layerEntries.map(({ extension, bytes }) => [extension, bytes])),
  };
}
