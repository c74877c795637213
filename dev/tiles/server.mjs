/** Serves simulated imagery as XYZ tiles for development. Usage: PORT=8790 node dev/tiles/server.mjs */
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import sharp from "sharp";
import { TILE_SIZE_DP as TILE_SIZE_PX } from "../../src/map/mercator.js";
import { IMAGERY_SIZE_PX, IMAGERY_ZOOM } from "./imagery.js";
import { renderWorldTile } from "./worldTiles.mjs";

const MAX_ZOOM = 22;
/** Up to this zoom the tiles show the continents, because the repeated image would be a fine pattern. */
const MAX_WORLD_ZOOM = 12;
const TILE_PATH_PATTERN = /^\/(\d+)\/(\d+)\/(\d+)\.jpg$/;

const imageFile = await readFile(new URL("imagery.jpg", import.meta.url));
const { data: pixels, info } = await sharp(imageFile).raw().toBuffer({ resolveWithObject: true });

/** Returns the JPEG of a tile that covers a square part of the image. */
function cropImage(left, top, sizePx) {
  return sharp(pixels, { raw: info })
    .extract({ left, top, width: sizePx, height: sizePx })
    .resize(TILE_SIZE_PX)
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Returns the JPEG of a tile that covers `repeatCount` × `repeatCount` whole images. */
async function repeatImage(repeatCount) {
  const input = await sharp(imageFile)
    .resize(TILE_SIZE_PX / repeatCount)
    .png()
    .toBuffer();
  return sharp({ create: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, background: "black" } })
    .composite([{ input, tile: true, gravity: "northwest" }])
    .jpeg({ quality: 85 })
    .toBuffer();
}

const tileCache = new Map();

function getCachedTile(cacheKey, renderTile) {
  if (!tileCache.has(cacheKey)) tileCache.set(cacheKey, renderTile());
  return tileCache.get(cacheKey);
}

function getTile(zoom, column, row) {
  if (zoom <= MAX_WORLD_ZOOM)
    return getCachedTile(`world/${zoom}/${column}/${row}`, () => renderWorldTile(zoom, column, row));
  const sizePx = TILE_SIZE_PX * 2 ** (IMAGERY_ZOOM - zoom);
  const left = (column * sizePx) % IMAGERY_SIZE_PX;
  const top = (row * sizePx) % IMAGERY_SIZE_PX;
  return getCachedTile(`site/${zoom}/${left}/${top}`, () =>
    sizePx > IMAGERY_SIZE_PX ? repeatImage(sizePx / IMAGERY_SIZE_PX) : cropImage(left, top, sizePx),
  );
}

/** Returns the JPEG at `path`, or null when there is none. */
function findImage(path) {
  if (path === "/imagery.jpg") return imageFile;
  const match = TILE_PATH_PATTERN.exec(path);
  if (!match) return null;
  const [zoom, column, row] = match.slice(1).map(Number);
  return zoom <= MAX_ZOOM && Math.max(column, row) < 2 ** zoom ? getTile(zoom, column, row) : null;
}

createServer(async (request, response) => {
  const [path] = request.url.split("?");
  response.setHeader("Access-Control-Allow-Origin", "*");
  if (path === "/health") return response.end("ok");
  const image = await findImage(path);
  if (!image) return response.writeHead(404).end("Not found");
  response.writeHead(200, { "Content-Type": "image/jpeg", "Cache-Control": "max-age=3600" }).end(image);
}).listen(Number(process.env.PORT ?? 8790));
