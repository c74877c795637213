/** Draws the low zoom levels: Natural Earth's coastlines (public domain), coloured by latitude and fractal noise. */
import { createRequire } from "node:module";
import sharp from "sharp";
import { feature } from "topojson-client";
import { getWorldSize, TILE_SIZE_DP as TILE_SIZE_PX, toPoint, toWorld, unwrapX } from "../../src/map/mercator.js";

const COLORS = {
  ocean: [16, 42, 78],
  shelf: [34, 88, 120],
  forest: [48, 76, 46],
  field: [116, 120, 76],
  desert: [200, 172, 122],
  ice: [228, 234, 240],
};
/** Dry regions as ellipses, in degrees. */
const DESERTS = [
  { lat: 23, lon: 10, latRadius: 12, lonRadius: 36 },
  { lat: 26, lon: 52, latRadius: 13, lonRadius: 20 },
  { lat: 41, lon: 85, latRadius: 9, lonRadius: 32 },
  { lat: -25, lon: 131, latRadius: 11, lonRadius: 20 },
  { lat: -24, lon: 19, latRadius: 8, lonRadius: 8 },
  { lat: 34, lon: -112, latRadius: 10, lonRadius: 9 },
  { lat: -32, lon: -68, latRadius: 16, lonRadius: 4 },
];
const NOISE_SIZE_PX = 768;

/** Returns a GeoJSON ring in world coordinates, continuous across 180°, with its bounds. */
function projectRing(ring) {
  const vertices = [];
  for (const [lon, lat] of ring) {
    const { x, y } = toWorld({ lat, lon });
    vertices.push({ x: unwrapX(x, vertices.at(-1)?.x ?? x), y });
  }
  // Antarctica's coast goes round the Earth, so it is closed along the bottom of the map.
  if (Math.abs(vertices.at(-1).x - vertices[0].x) > 0.5)
    vertices.push({ x: vertices.at(-1).x, y: 1 }, { x: vertices[0].x, y: 1 });
  const [xs, ys] = [vertices.map(({ x }) => x), vertices.map(({ y }) => y)];
  return { vertices, minX: Math.min(...xs), maxX: Math.max(...xs), minY: Math.min(...ys), maxY: Math.max(...ys) };
}

const topology = createRequire(import.meta.url)("world-atlas/land-50m.json");
const rings = feature(topology, topology.objects.land).features[0].geometry.coordinates.flat().map(projectRing);

/** Resolves to the tile's pixels, in which red marks the land and green the shallow water beside it. */
function renderLandMask(zoom, column, row) {
  const tilesPerSide = 2 ** zoom;
  const overlapsTile = (min, max, index) => max * tilesPerSide > index - 0.1 && min * tilesPerSide < index + 1.1;
  const toPixel = (coordinate, index) => ((coordinate * tilesPerSide - index) * TILE_SIZE_PX).toFixed(1);
  const pathData = [column - tilesPerSide, column, column + tilesPerSide]
    .flatMap((shiftedColumn) =>
      rings
        .filter((ring) => overlapsTile(ring.minX, ring.maxX, shiftedColumn) && overlapsTile(ring.minY, ring.maxY, row))
        .map(({ vertices }) => `M${vertices.map(({ x, y }) => `${toPixel(x, shiftedColumn)} ${toPixel(y, row)}`)}Z`),
    )
    .join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
    <path d="${pathData}" fill="red" fill-rule="evenodd" stroke="lime" stroke-width="4" stroke-linejoin="bevel" paint-order="stroke"/>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten().raw().toBuffer();
}

/** Returns a repeatable pseudo-random value from −0.5 to 0.5 for a lattice point. */
function hashLatticePoint(x, y) {
  const hash = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  return (Math.imul(hash ^ (hash >>> 13), 1274126177) >>> 8) / 2 ** 24 - 0.5;
}

const interpolate = (from, to, fraction) => from + (to - from) * Math.min(1, Math.max(0, fraction));

/** Returns a seamless square of value noise, about ±0.5, row by row. */
function createNoiseTexture() {
  const texture = new Float32Array(NOISE_SIZE_PX ** 2);
  for (let cellSizePx = 128, amplitude = 0.55; cellSizePx >= 2; cellSizePx /= 2, amplitude *= 0.8) {
    const cellCount = NOISE_SIZE_PX / cellSizePx;
    const getLatticeValue = (x, y) => hashLatticePoint(x % cellCount, y % cellCount);
    for (let index = 0; index < texture.length; index++) {
      const x = (index % NOISE_SIZE_PX) / cellSizePx;
      const y = Math.floor(index / NOISE_SIZE_PX) / cellSizePx;
      const left = Math.floor(x);
      const top = Math.floor(y);
      const upperValue = interpolate(getLatticeValue(left, top), getLatticeValue(left + 1, top), x - left);
      const lowerValue = interpolate(getLatticeValue(left, top + 1), getLatticeValue(left + 1, top + 1), x - left);
      texture[index] += amplitude * interpolate(upperValue, lowerValue, y - top);
    }
  }
  return texture;
}

const noiseTexture = createNoiseTexture();

/** Returns the distance to the centre of the nearest desert, in radii of that desert. */
function getDesertDistance(lat, lon) {
  let squaredDistance = Infinity;
  for (const desert of DESERTS) {
    const latOffset = (lat - desert.lat) / desert.latRadius;
    const lonOffset = (lon - desert.lon) / desert.lonRadius;
    squaredDistance = Math.min(squaredDistance, latOffset * latOffset + lonOffset * lonOffset);
  }
  return Math.sqrt(squaredDistance);
}

/** Replaces the mask values of the pixel at `offset` with its colour. */
function colorPixel(pixels, offset, lat, lon, noise) {
  const landFraction = pixels[offset] / 255;
  const shelfFraction = pixels[offset + 1] / 400;
  const desertFraction = 1.5 - getDesertDistance(lat, lon) + 0.6 * noise;
  const iceFraction = (Math.abs(lat) - 66) / 8 + noise;
  for (let channel = 0; channel < 3; channel++) {
    const water = interpolate(COLORS.ocean[channel], COLORS.shelf[channel], shelfFraction);
    const vegetation = interpolate(COLORS.forest[channel], COLORS.field[channel], 0.4 + noise);
    const land = interpolate(
      interpolate(vegetation, COLORS.desert[channel], desertFraction),
      COLORS.ice[channel],
      iceFraction,
    );
    pixels[offset + channel] = interpolate(water, land, landFraction);
  }
}

/** Resolves to the JPEG of the tile. */
export async function renderWorldTile(zoom, column, row) {
  const pixels = await renderLandMask(zoom, column, row);
  const worldSizePx = getWorldSize(zoom);
  let offset = 0;
  for (let y = row * TILE_SIZE_PX; y < (row + 1) * TILE_SIZE_PX; y++) {
    const { lat } = toPoint({ x: 0, y: y / worldSizePx });
    for (let x = column * TILE_SIZE_PX; x < (column + 1) * TILE_SIZE_PX; x++, offset += 3) {
      const noise = noiseTexture[(y % NOISE_SIZE_PX) * NOISE_SIZE_PX + (x % NOISE_SIZE_PX)];
      colorPixel(pixels, offset, lat, (x / worldSizePx - 0.5) * 360, noise);
    }
  }
  return sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } })
    .jpeg({ quality: 85 })
    .toBuffer();
}
