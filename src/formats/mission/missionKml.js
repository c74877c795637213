import { getExclusionRings, getMissionOutline, getRingPoints } from "../../planning/polygons.js";
import { escapeXml } from "../text.js";
import { formatCoordinate, formatDecimal } from "./numbers.js";

/** KML colours are aabbggrr. */
const STYLES = [
  { id: "boundary", lineColor: "fff6823b", fillColor: "33f6823b" },
  { id: "exclusionZone", lineColor: "ff202dd9", fillColor: "55202dd9" },
  { id: "route", lineColor: "ffffffff", fillColor: "00ffffff" },
];

function buildStyle({ id, lineColor, fillColor }) {
  return (
    `<Style id="${id}"><LineStyle><color>${lineColor}</color><width>2</width></LineStyle>` +
    `<PolyStyle><color>${fillColor}</color></PolyStyle></Style>`
  );
}

function buildCoordinates(points) {
  const tuples = points.map(
    ({ lon, lat, altM = 0 }) => `${formatCoordinate(lon)},${formatCoordinate(lat)},${formatDecimal(altM)}`,
  );
  return `<coordinates>${tuples.join(" ")}</coordinates>`;
}

function buildPolygon(points) {
  const ring = `<LinearRing>${buildCoordinates([...points, points[0]])}</LinearRing>`;
  return `<Polygon><tessellate>1</tessellate><outerBoundaryIs>${ring}</outerBoundaryIs></Polygon>`;
}

function buildRoute(waypoints) {
  const geometryName = waypoints.length === 1 ? "Point" : "LineString";
  return `<${geometryName}><altitudeMode>relativeToGround</altitudeMode>${buildCoordinates(waypoints)}</${geometryName}>`;
}

function buildPlacemark(name, styleId, geometry) {
  return `<Placemark><name>${escapeXml(name)}</name><styleUrl>#${styleId}</styleUrl>${geometry}</Placemark>`;
}

/**
 * Returns a KML document with the boundary, each exclusion zone and the route.
 * @param {{ title: string, description: string, boundary: string, exclusionZone: string, route: string }} labels
 */
export function buildMissionKml({ mission, waypoints, labels }) {
  const boundaryPoints = getRingPoints(getMissionOutline(mission).coordinates[0]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    `<name>${escapeXml(labels.title)}</name>`,
    `<description>${escapeXml(labels.description)}</description>`,
    ...STYLES.map(buildStyle),
    buildPlacemark(labels.boundary, "boundary", buildPolygon(boundaryPoints)),
    ...getExclusionRings(mission).map((points, index) =>
      buildPlacemark(`${labels.exclusionZone} ${index + 1}`, "exclusionZone", buildPolygon(points)),
    ),
    buildPlacemark(labels.route, "route", buildRoute(waypoints)),
    "</Document></kml>\n",
  ].join("\n");
}
