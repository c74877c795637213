import { DOMParser } from "@xmldom/xmldom";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";

/** Parses `text` as XML and throws if it is not well formed. */
export function parseXml(text) {
  const errorHandler = (level, message) => {
    throw new Error(`XML ${level}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, "text/xml");
}

const findElements = (parent, name) => Array.from(parent.getElementsByTagName(name));
const readText = (parent, name) => findElements(parent, `wpml:${name}`)[0]?.textContent;
const readNumber = (parent, name) => Number(readText(parent, name));

function parsePlacemark(placemark) {
  const [lon, lat] = findElements(placemark, "coordinates")[0].textContent.split(",").map(Number);
  const actions = findElements(placemark, "wpml:actionActuatorFunc").map((element) => element.textContent);
  return {
    index: readNumber(placemark, "index"),
    lat,
    lon,
    altM: Number(readText(placemark, "executeHeight") ?? readText(placemark, "height")),
    speedMs: readNumber(placemark, "waypointSpeed"),
    headingDeg: readNumber(placemark, "waypointHeadingAngle"),
    turnMode: readText(placemark, "waypointTurnMode"),
    dampingM: readNumber(placemark, "waypointTurnDampingDist"),
    actions,
    takePhoto: actions.includes("takePhoto"),
    actionGroupId: actions.length > 0 ? readNumber(placemark, "actionGroupId") : null,
    actionPitchDeg: actions.includes("gimbalRotate") ? readNumber(placemark, "gimbalPitchRotateAngle") : null,
  };
}

function parseWpmlDocument(bytes) {
  const xmlDocument = parseXml(strFromU8(bytes));
  const configElements = findElements(findElements(xmlDocument, "wpml:missionConfig")[0], "*");
  const config = Object.fromEntries(configElements.map((element) => [element.localName, element.textContent]));
  const waylines = findElements(xmlDocument, "Folder").map((element) => {
    // The gimbal keeps the pitch of the last action.
    let gimbalPitchDeg = null;
    return findElements(element, "Placemark")
      .map(parsePlacemark)
      .map((waypoint) => ({
        ...waypoint,
        gimbalPitchDeg: (gimbalPitchDeg = waypoint.actionPitchDeg ?? gimbalPitchDeg),
      }));
  });
  return { config, waylines };
}

/** Returns `{ config, waylines }` of one file of a WPML archive, by default the one that the aircraft executes. */
export function parseKmz(kmzBytes, fileName = "wpmz/waylines.wpml") {
  return parseWpmlDocument(unzipSync(kmzBytes)[fileName]);
}

/** Returns the rows of a Litchi CSV as objects, each with `lat`, `lon` and its `photoCount` added. */
export function parseLitchiCsv(text) {
  const { data, errors } = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`CSV row ${errors[0].row}: ${errors[0].message}`);
  return data.map((row) => ({
    ...row,
    lat: row.latitude,
    lon: row.longitude,
    photoCount: Object.keys(row).filter((name) => name.startsWith("actiontype") && row[name] === 1).length,
  }));
}
