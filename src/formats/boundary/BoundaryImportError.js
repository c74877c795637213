const MESSAGES = {
  ambiguousAxisOrder: "Latitude and longitude could be in either order; set options.axisOrder",
  coordinateOutOfRange: "A position is outside the range of latitude and longitude",
  damagedArchive: "The ZIP archive is truncated, encrypted or invalid",
  damagedGeoJson: "The file is not valid GeoJSON",
  damagedKml: "The file is not well-formed KML",
  damagedShapefile: "A .shp or .dbf file is truncated or invalid",
  emptyArchive: "The archive contains no .shp, .kml or .geojson file",
  emptyFile: "The file is empty",
  fileTooLarge: "The file exceeds the size limit",
  invalidCoordinate: "A position is not a pair of numbers",
  invalidRow: "A row has no valid latitude and longitude",
  missingProjection: "The Shapefile has no .prj file",
  networkLink: "The KML file contains only a NetworkLink",
  noCoordinates: "The text has no columns of latitude and longitude in decimal degrees",
  noPolygons: "The file contains no polygon or closed line",
  notUtf8: "The file is not UTF-8 text",
  openLine: "The file contains only lines that are not closed",
  projectedCoordinates: "Coordinates are projected, not latitude and longitude",
  shapefileNotZipped: "A Shapefile must be a ZIP archive of its .shp, .dbf and .prj files",
  tooFewVertices: "A boundary needs at least 3 distinct vertices",
  tooManyVertices: "The boundary exceeds the vertex limit",
  unsupportedFormat: "The file format is not supported",
  unsupportedProjection: "The .prj file names no supported coordinate reference system",
  unzippedTooLarge: "The unzipped content exceeds the size limit",
  workbook: "Workbooks are not supported; save the sheet as CSV",
};

/** The longest excerpt of a file that an error quotes, in characters. */
export const MAX_QUOTED_LENGTH = 60;

export const BOUNDARY_IMPORT_ERROR_CODES = Object.keys(MESSAGES);

/** A file that cannot be imported. Screens translate `code` with `params`. */
export class BoundaryImportError extends Error {
  constructor(code, params = {}, options = undefined) {
    const details = Object.entries(params).map(([key, value]) => `${key}=${JSON.stringify(value)}`);
    super(details.length > 0 ? `${MESSAGES[code]} (${details.join(", ")})` : MESSAGES[code], options);
    this.name = "BoundaryImportError";
    this.code = code;
    this.params = params;
  }
}
