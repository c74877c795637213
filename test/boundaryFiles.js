import { strToU8, zipSync } from "fflate";

/** A counterclockwise ring of about 6 ha in Shenzhen, without its closing position. */
export const SITE_POSITIONS = [
  [114.057902, 22.540911],
  [114.061007, 22.541003],
  [114.060811, 22.543205],
  [114.057709, 22.543101],
];

export const closeRing = (positions) => [...positions, positions[0]];

export const SITE_POLYGON = { type: "Polygon", coordinates: [closeRing(SITE_POSITIONS)] };

/** Returns a KML Polygon element with the ring `positions` and the rings `holes`. */
export function buildKmlPolygon(positions, holes = []) {
  const buildRing = (ring) => `<LinearRing><coordinates>${ring.join(" ")}</coordinates></LinearRing>`;
  const innerBoundaries = holes.map((hole) => `<innerBoundaryIs>${buildRing(hole)}</innerBoundaryIs>`).join("");
  return `<Polygon><outerBoundaryIs>${buildRing(positions)}</outerBoundaryIs>${innerBoundaries}</Polygon>`;
}

/** Returns a KML document with one placemark for each `[name, geometryXml]` entry. */
export function buildKml(...placemarks) {
  const body = placemarks.map(([name, geometry]) => `<Placemark><name>${name}</name>${geometry}</Placemark>`).join("");
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

/** Returns a ZIP archive of `contentByPath`, whose values are text or bytes. */
export function buildZip(contentByPath) {
  const toBytes = (content) => (typeof content === "string" ? strToU8(content) : content);
  return zipSync(Object.fromEntries(Object.entries(contentByPath).map(([path, content]) => [path, toBytes(content)])));
}

/** Returns a .shp file with one single-ring Polygon record for each of the closed `rings`. */
export function buildShp(rings) {
  const [headerLength, polygonType] = [100, 5];
  const getContentLength = (ring) => 48 + 16 * ring.length;
  const bytes = Buffer.alloc(rings.reduce((length, ring) => length + 8 + getContentLength(ring), headerLength));
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(polygonType, 32);
  let offset = headerLength;
  for (const ring of rings) {
    bytes.writeInt32BE(getContentLength(ring) / 2, offset + 4);
    bytes.writeInt32LE(polygonType, offset + 8);
    bytes.writeInt32LE(1, offset + 44);
    bytes.writeInt32LE(ring.length, offset + 48);
    ring.flat().forEach((value, index) => bytes.writeDoubleLE(value, offset + 56 + 8 * index));
    offset += 8 + getContentLength(ring);
  }
  return new Uint8Array(bytes);
}

/** Returns a .dbf file with one NAME column. */
export function buildDbf(names) {
  const [headerLength, fieldLength] = [65, 40];
  const bytes = Buffer.alloc(headerLength + names.length * (fieldLength + 1), " ").fill(0, 0, headerLength);
  bytes.writeUInt32LE(names.length, 4);
  bytes.writeUInt16LE(headerLength, 8);
  bytes.writeUInt16LE(fieldLength + 1, 10);
  bytes.write("NAME", 32);
  bytes.write("C", 43);
  bytes.writeUInt8(fieldLength, 48);
  bytes.writeUInt8(0x0d, 64);
  names.forEach((name, index) => bytes.write(name, headerLength + index * (fieldLength + 1) + 1));
  return new Uint8Array(bytes);
}

/** Returns the .prj text of the Gauss-Krüger zone with central meridian 114° E, by default on CGCS2000. */
export function buildGaussKruegerPrj(datum = "China_2000", spheroid = '"CGCS2000",6378137.0,298.257222101') {
  return (
    `PROJCS["${datum}_GK_114E",GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],` +
    'UNIT["Degree",0.0174532925199433]],PROJECTION["Gauss_Kruger"],PARAMETER["False_Easting",500000.0],' +
    'PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",114.0],PARAMETER["Scale_Factor",1.0],' +
    'PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]'
  );
}
