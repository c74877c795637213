/** Returns an in-memory implementation of src/services/tileStorage.js. */
export function createMemoryTileStorage() {
  const areas = new Map();
  const getTiles = (areaId) => areas.get(areaId) ?? new Map();

  return {
    writeTile: async (areaId, tileName, bytes) => void areas.set(areaId, getTiles(areaId).set(tileName, bytes)),
    getTileUri: async (areaId, tileName) => (getTiles(areaId).has(tileName) ? `memory://${areaId}/${tileName}` : null),
    listTiles: async (areaId) => [...getTiles(areaId)].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    removeArea: async (areaId) => void areas.delete(areaId),
  };
}
