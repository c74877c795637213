import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../components/theme.js";
import { getWorldSize, TILE_SIZE_DP } from "../mercator.js";
import { TileImage } from "./TileImage.js";

/** Tiles overlap by this many dp, because abutting edges at a fractional position leave a visible seam. */
const SEAM_OVERLAP_DP = 1;
const GRID_CELLS_PER_TILE = 4;

// StyleSheet instead of classes: a pan restyles about a hundred of these views at once.
const styles = StyleSheet.create({
  tile: { position: "absolute", left: 0, top: 0, width: TILE_SIZE_DP, height: TILE_SIZE_DP },
  gridLine: { position: "absolute", backgroundColor: colors.mapGrid },
});

/** A transform positions the tile, because expo-image decodes an image again when its layout size changes. */
function getTileTransform({ zoom, column, row }, viewport) {
  const worldSize = getWorldSize(viewport.zoom);
  const sizeDp = worldSize / 2 ** zoom;
  return [
    { translateX: (column + 0.5) * sizeDp - viewport.x * worldSize + (viewport.width - TILE_SIZE_DP) / 2 },
    { translateY: (row + 0.5) * sizeDp - viewport.y * worldSize + (viewport.height - TILE_SIZE_DP) / 2 },
    { scale: (sizeDp + SEAM_OVERLAP_DP) / TILE_SIZE_DP },
  ];
}

/** The grid that shows where there is no imagery. Its lines are fixed to the ground. */
export const BlankGrid = memo(function BlankGrid({ viewport, overscanDp }) {
  const worldSize = getWorldSize(viewport.zoom);
  const spacingDp = worldSize / 2 ** Math.round(viewport.zoom) / GRID_CELLS_PER_TILE;
  function listOffsets(center, lengthDp) {
    const firstOffset = -overscanDp - ((center * worldSize - lengthDp / 2 - overscanDp) % spacingDp);
    const lineCount = Math.ceil((lengthDp + 2 * overscanDp) / spacingDp) + 1;
    return Array.from({ length: lineCount }, (_, index) => firstOffset + index * spacingDp);
  }
  const lines = [
    ...listOffsets(viewport.x, viewport.width).map((left) => ({
      left,
      width: 1,
      top: -overscanDp,
      bottom: -overscanDp,
    })),
    ...listOffsets(viewport.y, viewport.height).map((top) => ({
      top,
      height: 1,
      left: -overscanDp,
      right: -overscanDp,
    })),
  ];
  return (
    <View testID="map-grid" style={StyleSheet.absoluteFill}>
      {lines.map((line, index) => (
        <View key={index} style={[styles.gridLine, line]} />
      ))}
    </View>
  );
});

/** Draws `tiles`, the result of `useTileImages`, for `viewport`, over the blank grid when some are missing. */
export const TileLayer = memo(function TileLayer({ tiles, viewport, overscanDp }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {tiles.hasMissingTiles && <BlankGrid viewport={viewport} overscanDp={overscanDp} />}
      {tiles.images.map(({ key, tile, source }) => (
        <View key={key} style={[styles.tile, { transform: getTileTransform(tile, viewport) }]}>
          <TileImage imageKey={key} {...tile} source={source} onLoadState={tiles.setLoadState} />
        </View>
      ))}
    </View>
  );
});
