import { DOMParser } from "@xmldom/xmldom";
import { BoundaryImportError } from "./BoundaryImportError.js";

/** Returns the polygons and lines of a KML document. See `buildBoundaries` for their shape. */
export function readKml(text) {
  const kmlDocument = parseXml(text);
  const features = findElements(kmlDocument, "Placemark").flatMap(readPlacemark);
  if (features.length === 0 && findElements(kmlDocument, "NetworkLink").length > 0) {
    throw new BoundaryImportError("networkLink");
  }
  return features;
}

function parseXml(text) {
  const throwDamagedKml = (cause) => {
    throw new BoundaryImportError("damagedKml", {}, { cause });
  };
  const parser = new DOMParser({ errorHandler: { warning() {}, error: throwDamagedKml, fatalError: throwDamagedKml } });
  // HTML entities such as &nbsp; are common in descriptions and carry no geometry.
  const kmlDocument = parser.parseFromString(text.replace(/&(?!(amp|lt|gt|quot|apos);)(?=\w+;)/g, "&amp;"), "text/xml");
  // The parser closes open elements silently, which would turn a truncated file into a smaller boundary.
  const root = kmlDocument.documentElement;
  if (!root || (root.hasChildNodes() && !text.includes(`</${root.tagName}`))) throwDamagedKml();
  return kmlDocument;
}

function readPlacemark(placemark) {
  const name = Array.from(placemark.childNodes).find((child) => child.localName === "name")?.textContent ?? "";
  const polygons = findElements(placemark, "Polygon").map((polygon) => {
    const outerRings = findElements(polygon, "outerBoundaryIs").flatMap(readRings);
    const holes = findElements(polygon, "innerBoundaryIs").flatMap(readRings);
    return { name, rings: [outerRings[0] ?? [], ...holes] };
  });
  const bareRings = findElements(placemark, "LinearRing")
    .filter((ring) => !ring.parentNode.localName.endsWith("BoundaryIs"))
    .map((ring) => ({ name, rings: readRings(ring) }));
  const lines = findElements(placemark, "LineString").map((line) => ({ name, rings: readRings(line), isLine: true }));
  return [...polygons, ...bareRings, ...lines];
}

function readRings(element) {
  return findElements(element, "coordinates").map(({ textContent }) => {
    const text = textContent.replace(/\s+/g, " ");
    // Some writers put a space after every comma. After only a few, it marks a missing value.
    const tuples = (/,\S/.test(text) ? text : text.replace(/ ?, /g, ",")).split(" ");
    return tuples.filter((tuple) => tuple !== "").map((tuple) => tuple.split(","));
  });
}

/** Matches by local name, so that a namespace prefix changes nothing. */
function findElements(parent, localName) {
  return Array.from(parent.getElementsByTagNameNS("*", localName));
}
