import { Directory, File, Paths } from "expo-file-system";

const TEMPORARY_SUFFIX = ".part";

/** Returns the store of offline map tiles: one directory for each area, under the document directory. */
export function createTileStorage() {
  // The system may empty the cache directory, which would remove a map while its user is offline.
  const getDirectory = (areaId) => new Directory(Paths.document, "offline-maps", areaId);

  return {
    /** Stores `bytes` under a temporary name first, so that an interrupted write never leaves a truncated tile. */
    async writeTile(areaId, tileName, bytes) {
      const directory = getDirectory(areaId);
      directory.create({ intermediates: true, idempotent: true });
      const file = new File(directory, tileName + TEMPORARY_SUFFIX);
      file.create({ overwrite: true });
      file.write(bytes);
      await file.move(new File(directory, tileName), { overwrite: true });
    },

    /** Resolves to the tile's `file://` URI, or null when it is not stored. */
    async getTileUri(areaId, tileName) {
      const file = new File(getDirectory(areaId), tileName);
      return file.exists ? file.uri : null;
    },

    /** Resolves to `{ name, sizeBytes }` of each stored tile of the area. */
    async listTiles(areaId) {
      const directory = getDirectory(areaId);
      const files = directory.exists ? directory.list() : [];
      return files
        .filter((file) => !file.name.endsWith(TEMPORARY_SUFFIX))
        .map((file) => ({ name: file.name, sizeBytes: file.size }));
    },

    async removeArea(areaId) {
      const directory = getDirectory(areaId);
      if (directory.exists) directory.delete();
    },
  };
}
