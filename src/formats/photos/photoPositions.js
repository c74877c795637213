import Papa from "papaparse";
import { normalizeBearing } from "../../planning/geodesy.js";
import { buildFileName } from "../text.js";

const BYTE_ORDER_MARK = "\ufeff";
const LINES_PER_STEP = 200;

/** Text that a spreadsheet would evaluate. */
const FORMULA = /^\s*[=+\-@\t\r＝＋－＠]/;

const SPREADSHEET_COLUMNS = [
  "photo",
  "fileName",
  "fileNumber",
  "latitude",
  "longitude",
  "altitude",
  "heading",
  "gimbalPitch",
  "takenAt",
  "flight",
  "battery",
  "waypoint",
  "mission",
  "project",
];

/** `createLayout(source)` returns the format's `header`, its `lineEnding` and `formatLine(photo, index)`. */
const FORMATS = {
  spreadsheet: { suffix: "-photos.csv", mimeType: "text/csv", createLayout: createSpreadsheetLayout },
  openDroneMap: { fileName: "geo.txt", mimeType: "text/plain", createLayout: createOpenDroneMapLayout },
  pix4d: {
    suffix: "-pix4d.csv",
    mimeType: "text/csv",
    createLayout: (source) => createCsvLayout("#imagename,latitude,longitude,z,yaw,pitch,roll", ["lat", "lon"], source),
  },
  metashape: {
    suffix: "-metashape.csv",
    mimeType: "text/csv",
    createLayout: (source) =>
      createCsvLayout("#label,longitude,latitude,altitude,yaw,pitch,roll", ["lon", "lat"], source),
  },
};

export const PHOTO_POSITION_FORMATS = Object.keys(FORMATS);

/**
 * Builds the list of a mission's photo positions. Yields the progress from 0 to 1 and returns
 * `{ fileName, content, mimeType }`, the shape that `sharing.shareFile` takes.
 *
 * @param {"spreadsheet" | "openDroneMap" | "pix4d" | "metashape"} format
 * @param {object} source `project`, `mission`, `flights`, and:
 * @param {object[]} source.photos Photo rows in capture order.
 * @param {number | null} [source.takeOffElevationM] Processing software reads altitude as absolute, so its formats
 *   have one only when this is known. The spreadsheet's altitude is always relative to take-off.
 * @param {Function} source.t Translates the spreadsheet's header.
 */
export function* generatePhotoPositions(format, { photos, takeOffElevationM = null, ...source }) {
  const { fileName, suffix, mimeType, createLayout } = FORMATS[format];
  const { header, lineEnding, formatLine } = createLayout({ ...source, takeOffElevationM });
  const exportedPhotos = format === "spreadsheet" ? photos : photos.filter(hasImageName);
  const lines = [header];
  for (const [index, photo] of exportedPhotos.entries()) {
    lines.push(formatLine(photo, index));
    if (lines.length % LINES_PER_STEP === 0) yield index / exportedPhotos.length;
  }
  return {
    fileName: fileName ?? buildFileName(source.mission.name, suffix),
    content: lines.join(lineEnding) + lineEnding,
    mimeType,
  };
}

/** Whether the camera reported a name by which processing software can find the image. */
export function hasImageName({ fileName }) {
  return /^\w[\w.-]*$/.test(fileName ?? "");
}

function createSpreadsheetLayout({ project, mission, flights, t }) {
  const flightCellsById = new Map(flights.map((flight, index) => [flight.id, `${index + 1},${flight.batteryIndex}`]));
  const nameCells = encodeTextCells([mission.name, project.name]);
  const formatLine = (photo, index) =>
    [
      index + 1,
      hasImageName(photo) ? photo.fileName : encodeTextCells([photo.fileName ?? ""]),
      photo.fileNumber,
      formatCoordinate(photo.lat),
      formatCoordinate(photo.lon),
      formatDecimal(photo.altM),
      formatDecimal(photo.headingDeg),
      formatDecimal(photo.pitchDeg),
      new Date(photo.takenAt).toISOString(),
      flightCellsById.get(photo.flightId) ?? ",",
      photo.waypointIndex,
      nameCells,
    ].join();
  const headerCells = encodeTextCells(SPREADSHEET_COLUMNS.map((column) => t(`summary.csvColumns.${column}`)));
  // Without the byte-order mark, Excel reads UTF-8 in the system's legacy encoding.
  return { header: BYTE_ORDER_MARK + headerCells, lineEnding: "\r\n", formatLine };
}

/** Quotes and joins text cells. Numbers bypass it: they need no quoting, and a negative one must stay a number. */
function encodeTextCells(cells) {
  return Papa.unparse([cells], { escapeFormulae: FORMULA });
}

/** Columns are positional, so the angles can follow only an altitude. */
function createOpenDroneMapLayout({ takeOffElevationM }) {
  function formatLine(photo) {
    const position = [photo.fileName, formatCoordinate(photo.lon), formatCoordinate(photo.lat)];
    if (takeOffElevationM === null) return position.join(" ");
    return [...position, formatAltitude(photo, takeOffElevationM), ...formatAngles(photo)].join(" ").trimEnd();
  }
  return { header: "EPSG:4326", lineEnding: "\n", formatLine };
}

/** `axes` is the order of the "lat" and "lon" columns. */
function createCsvLayout(header, axes, { takeOffElevationM }) {
  function formatLine(photo) {
    const coordinates = axes.map((axis) => formatCoordinate(photo[axis]));
    return [photo.fileName, ...coordinates, formatAltitude(photo, takeOffElevationM), ...formatAngles(photo)].join();
  }
  return { header, lineEnding: "\n", formatLine };
}

/** Yaw, pitch and roll. All three programs put pitch 0 at nadir, where DJI's gimbal reads −90. */
function formatAngles({ headingDeg, pitchDeg }) {
  if (!Number.isFinite(headingDeg)) return ["", "", ""];
  return [normalizeBearing(headingDeg), pitchDeg + 90, 0].map(formatDecimal);
}

function formatAltitude(photo, takeOffElevationM) {
  return takeOffElevationM === null ? "" : formatDecimal(takeOffElevationM + photo.altM);
}

/** Seven decimals resolve about 1 cm. */
function formatCoordinate(degrees) {
  return degrees.toFixed(7);
}

function formatDecimal(value) {
  return Number.isFinite(value) ? value.toFixed(2) : "";
}
