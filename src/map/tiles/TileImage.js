import { Image } from "expo-image";
import { memo, useEffect, useState } from "react";
import { useServices } from "../../state/ServicesContext.js";
import { TILE_SIZE_DP } from "../mercator.js";
import { getTileName, getTileUrl } from "./tileGrid.js";

const IMAGE_STYLE = { width: TILE_SIZE_DP, height: TILE_SIZE_DP };

/** The image of one tile from `source`, a stored area or a server. Reports through `onLoadState(imageKey, state)`. */
export const TileImage = memo(function TileImage({ imageKey, zoom, column, row, source, onLoadState }) {
  const { tileStorage } = useServices();
  const [storedUri, setStoredUri] = useState(null);
  const areaId = source.area?.id;

  useEffect(() => {
    if (areaId) {
      const reportFailure = () => onLoadState(imageKey, "failed");
      tileStorage
        .getTileUri(areaId, getTileName({ zoom, column, row }))
        .then((uri) => (uri ? setStoredUri(uri) : reportFailure()), reportFailure);
    }
    return () => onLoadState(imageKey, "unmounted");
  }, [tileStorage, areaId, imageKey, zoom, column, row, onLoadState]);

  const uri = areaId ? storedUri : getTileUrl(source.urlTemplate, { zoom, column, row });
  if (!uri) return null;
  return (
    <Image
      testID="map-tile"
      accessibilityLabel=""
      source={{ uri }}
      style={IMAGE_STYLE}
      contentFit="fill"
      allowDownscaling={false}
      cachePolicy={areaId ? "memory" : "memory-disk"}
      transition={0}
      onLoad={() => onLoadState(imageKey, "loaded")}
      onError={() => onLoadState(imageKey, "failed")}
    />
  );
});
