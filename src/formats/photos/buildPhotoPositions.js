import Papa from "papaparse";
import { normalizeBearing } from "../../planning/geodesy.js";
import { buildFileName } from "../text.js";

const BYTE_ORDER_MARK = "\ufeff";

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

const FORMATS = {
  spreadsheet: { suffix: "-photos.csv", mimeType: "text/csv", buildContent: buildSpreadsheet },
  openDroneMap: { fileName: "geo.txt", mimeType: "text/plain", buildContent: buildOpenDroneMap },
  pix4d: { suffix: "-pix4d.csv", mimeType: "text/csv", buildContent: buildPix4d },
  metashape: { suffix: "-metashape.csv", mimeType: "text/csv", buildContent: buildMetashape },
};

export const PHOTO_POSITION_FORMATS = Object.keys(FORMATS);

/**
 * Builds the list of a mission's photo positions, in the shape that `sharing.shareFile` takes.
 *
 * @param {"spreadsheet" | "openDroneMap" | "pix4d" | "metashape"} format
 * @param {object} source
 * @param {object[]} source.photos Photo rows in capture order.
 * @param {number | null} [source.takeOffElevationM] Processing software reads altitude as absolute, so its formats
 *   have one only when this is known. The spreadsheet's altitude is always relative to take-off.
 * @param {Function} source.t Translates the spreadsheet's header.
 * @returns {{ fileName: string, content: string, mimeType: string }}
 */
export function buildPhotoPositions(format, { project, mission, flights, photos, takeOffElevationM = null, t }) {
  const { fileName, suffix, mimeType, buildContent } = FORMATS[format];
  const exportedPhotos = format === "spreadsheet" ? photos : photos.filter(hasImageName);
  return {
    fileName: fileName ?? buildFileName(mission.name, suffix),
    content: buildContent({ project, mission, flights, photos: exportedPhotos, takeOffElevationM, t }),
    mimeType,
  };
}

/** Whether the camera reported a name by which processing software can find the image. */
export function hasImageName({ fileName }) {
  return /^\w[\w.-]*$/.test(fileName ?? "");
}

function buildSpreadsheet({ project, mission, flights, photos, t }) {
  const flightCellsById = new Map(flights.map((flight, index) => [flight.id, `${index + 1},${flight.batteryIndex}`]));
  const nameCells = encodeTextCells([mission.name, project.name]);
  const rows = photos.map((photo, index) => [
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
  ]);
  const header = encodeTextCells(SPREADSHEET_COLUMNS.map((column) => t(`summary.csvColumns.${column}`)));
  // Without the byte-order mark, Excel reads UTF-8 in the system's legacy encoding.
  return `${BYTE_ORDER_MARK}${header}\r\n${rows.map((cells) => `${cells.join()}\r\n`).join("")}`;
}

/** Quotes and joins text cells. Numbers bypass it: they need no quoting, and a negative one must stay a number. */
function encodeTextCells(cells) {
  return Papa.unparse([cells], { escapeFormulae: FORMULA });
}

/** Columns are positional, so the angles can follow only an altitude. */
function buildOpenDroneMap({ photos, takeOffElevationM }) {
  const lines = photos.map((photo) => {
    const position = [photo.fileName, formatCoordinate(photo.lon), formatCoordinate(photo.lat)];
    if (takeOffElevationM === null) return position.join(" ");
    return [...position, formatAltitude(photo, takeOffElevationM), ...formatAngles(photo)].join(" ").trimEnd();
  });
  return joinLines("EPSG:4326", lines);
}

function buildPix4d({ photos, takeOffElevationM }) {
  const lines = photos.map((photo) => {
    const position = [
      formatCoordinate(photo.lat),
      formatCoordinate(photo.lon),
      formatAltitude(photo, takeOffElevationM),
    ];
    return [photo.fileName, ...position, ...formatAngles(photo)].join();
  });
  return joinLines("#imagename,latitude,longitude,z,yaw,pitch,roll", lines);
}

function buildMetashape({ photos, takeOffElevationM }) {
  const lines = photos.map((photo) => {
    const position = [
      formatCoordinate(photo.lon),
      formatCoordinate(photo.lat),
      formatAltitude(photo, takeOffElevationM),
    ];
    return [photo.fileName, ...position, ...formatAngles(photo)].join();
  });
  return joinLines("#label,longitude,latitude,altitude,yaw,pitch,roll", lines);
}

function joinLines(header, lines) {
  return `${[header].concat(lines).join("\n")}\n`;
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
