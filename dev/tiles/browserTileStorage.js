/** The browser's stand-in for src/services/tileStorage.js: one Cache API cache for each area. */
export function createBrowserTileStorage() {
  const getCacheName = (areaId) => `offline-map-${areaId}`;
  const openCache = (areaId) => caches.open(getCacheName(areaId));
  const objectUrls = new Map();

  return {
    async writeTile(areaId, tileName, bytes) {
      const cache = await openCache(areaId);
      await cache.put(`/${tileName}`, new Response(bytes, { headers: { "Content-Length": bytes.length } }));
    },

    async getTileUri(areaId, tileName) {
      const response = await caches.match(`/${tileName}`, { cacheName: getCacheName(areaId) });
      if (!response) return null;
      const tilePath = `${areaId}/${tileName}`;
      if (!objectUrls.has(tilePath)) objectUrls.set(tilePath, URL.createObjectURL(await response.blob()));
      return objectUrls.get(tilePath);
    },

    async listTiles(areaId) {
      const cache = await openCache(areaId);
      const [requests, responses] = await Promise.all([cache.keys(), cache.matchAll()]);
      return requests.map((request, index) => ({
        name: new URL(request.url).pathname.slice(1),
        sizeBytes: Number(responses[index].headers.get("Content-Length")),
      }));
    },

    async removeArea(areaId) {
      await caches.delete(getCacheName(areaId));
    },
  };
}
