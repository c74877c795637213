import proj4 from "proj4";
import shpjs from "shpjs";
import { BoundaryImportError } from "./BoundaryImportError.js";
import { decodeText } from "./fileContent.js";
import { flattenGeoJson } from "./readGeoJson.js";

const SHP_FILE_CODE = 9994;
const SHP_LENGTH_OFFSET = 24;
const SHP_HEADER_LENGTH = 100;
const SHP_RECORD_HEADER_LENGTH = 8;
const DBF_RECORD_COUNT_OFFSET = 4;
const DBF_RECORD_LENGTH_OFFSET = 10;
const WGS84_SEMI_MAJOR_AXIS_M = 6378137;

/** National datums that use the GRS 80 ellipsoid but are not geocentric. */
const OFFSET_GRS80_DATUMS = /ggrs|greek|israel/i;

/**
 * Returns the polygons and lines of one Shapefile layer in WGS 84. See `buildBoundaries` for their shape.
 *
 * @param {{ layerName: string, shp: Uint8Array, dbf?: Uint8Array, prj?: Uint8Array, cpg?: Uint8Array }} layer
 */
export function readShapefile(layer) {
  const features = readRecords(layer);
  if (features.length === 0) return [];
  const { projectToWgs84, unshiftedDatumName } = readProjection(layer);
  return features.map((feature) => ({
    ...feature,
    rings: feature.rings.map((ring) => ring.map(projectToWgs84)),
    unshiftedDatumName,
  }));
}

function readRecords({ layerName, shp, dbf, cpg }) {
  try {
    assertValidShp(shp);
    if (dbf) assertValidDbf(dbf);
    const attributes = dbf && shpjs.parseDbf(dbf, cpg && decodeText(cpg).trim());
    // shpjs ignores a .prj that it cannot parse, so it is not given one.
    return flattenGeoJson(shpjs.combine([shpjs.parseShp(shp), attributes]));
  } catch (error) {
    throw new BoundaryImportError("damagedShapefile", { layerName }, { cause: error });
  }
}

/** shpjs trusts each record's length: it returns part of a truncated file and never leaves a negative length. */
function assertValidShp(shp) {
  const view = createDataView(shp);
  const declaredLength = view.getInt32(SHP_LENGTH_OFFSET) * 2;
  let offset = SHP_HEADER_LENGTH;
  while (offset < declaredLength) offset += SHP_RECORD_HEADER_LENGTH + view.getUint32(offset + 4) * 2;
  if (view.getInt32(0) !== SHP_FILE_CODE || offset > shp.length) {
    throw new RangeError(`Invalid .shp file: records end at offset=${offset}, length=${shp.length}`);
  }
}

/** shpjs allocates as many rows as the header declares. */
function assertValidDbf(dbf) {
  const view = createDataView(dbf);
  const recordCount = view.getUint32(DBF_RECORD_COUNT_OFFSET, true);
  const recordLength = Math.max(1, view.getUint16(DBF_RECORD_LENGTH_OFFSET, true));
  if (recordCount * recordLength > dbf.length) {
    throw new RangeError(`Invalid .dbf file: recordCount=${recordCount}, length=${dbf.length}`);
  }
}

function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readProjection({ layerName, prj }) {
  const wkt = prj ? decodeText(prj).trim() : "";
  if (wkt === "") throw new BoundaryImportError("missingProjection", { layerName });
  // proj4 accepts a site grid, although it has no position on the Earth.
  if (/^(LOCAL_CS|ENGCRS)/i.test(wkt)) throw new BoundaryImportError("unsupportedProjection", { layerName });

  const callProj4 = (operation) => {
    try {
      return operation();
    } catch (error) {
      throw new BoundaryImportError("unsupportedProjection", { layerName }, { cause: error });
    }
  };
  const projection = callProj4(() => new proj4.Proj(wkt));
  const converter = proj4(projection, "WGS84");
  return {
    projectToWgs84: ([x, y]) => callProj4(() => converter.forward([x, y])),
    unshiftedDatumName: findUnshiftedDatumName(projection),
  };
}

/** proj4 treats a datum without shift parameters as WGS 84, which holds only for a geocentric datum. */
function findUnshiftedDatumName({
  a: semiMajorAxisM,
  datumCode = "",
  datum_params: shiftParameters,
  name = datumCode,
}) {
  const isGeocentric = semiMajorAxisM === WGS84_SEMI_MAJOR_AXIS_M && !OFFSET_GRS80_DATUMS.test(datumCode);
  return shiftParameters || isGeocentric ? undefined : name.replace(/_/g, " ");
}
