import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FrostedPanel } from "../components/FrostedPanel.js";
import { IconButton } from "../components/IconButton.js";
import { joinClassNames } from "../components/joinClassNames.js";
import { useMapInsets } from "../components/MapInsetsContext.js";
import { StatusBadge } from "../components/StatusBadge.js";
import { Text } from "../components/Text.js";
import { useLayout } from "../components/useLayout.js";
import { useFormatter } from "../state/useFormatter.js";
import { useIsOnline } from "../state/useIsOnline.js";
import { useSettings } from "../state/useSettings.js";
import { useMap, useMetersPerDp } from "./MapContext.js";
import { toPoint } from "./mercator.js";
import { getScaleBar } from "./scaleBar.js";
import { useImagerySource } from "./tiles/useImagerySource.js";
import { fromScreen, MAX_ZOOM, MIN_ZOOM } from "./viewport.js";

export const ZOOM_BUTTONS_SIZE_DP = { width: 48, height: 104 };
export const SCALE_BAR_HEIGHT_DP = 24;
/** A narrower row has no room for the full banner, the attribution and the scale bar together. */
const FULL_ROW_MIN_WIDTH_DP = 700;

/** Returns the box that the zoom buttons hide in `viewport`, as an obstacle for `placeLabels`. */
export function getZoomButtonsBox(viewport, insets) {
  const { width, height } = ZOOM_BUTTONS_SIZE_DP;
  const center = { x: viewport.width - insets.right - width / 2, y: viewport.height - insets.bottom - height / 2 };
  return { point: toPoint(fromScreen(center, viewport)), width, height };
}

function ScaleAndAttribution({ attribution, hasScale }) {
  const { formatQuantity } = useFormatter();
  const { lengthM, widthDp } = getScaleBar(useMetersPerDp(), useSettings().units);
  return (
    <View pointerEvents="none" className="shrink flex-row items-center gap-2 rounded-lg bg-overlay px-2 py-0.5">
      {attribution ? (
        <Text variant="caption" numberOfLines={2} className="shrink text-[11px] text-on-overlay">
          {attribution}
        </Text>
      ) : null}
      {hasScale && (
        <>
          <Text testID="map-scale" variant="caption" isNumeric className="shrink-0 text-[11px] font-bold text-white">
            {formatQuantity("distance", lengthM, 0)}
          </Text>
          <View className="h-1.5 border-x-2 border-b-2 border-white" style={{ width: widthDp }} />
        </>
      )}
    </View>
  );
}

function MissingTilesBanner({ isCompact, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { urlTemplate } = useImagerySource();
  const connectionCause = isOnline ? "failed" : "offline";
  const cause = urlTemplate ? connectionCause : "noSource";
  const canRetry = cause === "failed";
  const labelGroup = isCompact ? "missingTilesShort" : "missingTiles";
  // The negative margin keeps the touch target from making the row taller.
  return (
    <View pointerEvents={canRetry ? "auto" : "none"} className={joinClassNames("max-w-[70%]", canRetry && "-my-3")}>
      <StatusBadge
        testID="missing-tiles-banner"
        tone="warning"
        icon={canRetry ? "refresh" : "cloud-offline-outline"}
        label={t(`map.${labelGroup}.${cause}`)}
        onPress={canRetry ? onRetry : undefined}
      />
    </View>
  );
}

/**
 * The zoom buttons, scale bar, attribution and missing-tile banner, at the bottom right inside the map insets.
 * The banner shares the scale bar's row, which a framed site stays clear of.
 * `imagery` is what TileMap reports, or null on Google's map, which draws its own attribution.
 */
export const MapControls = memo(function MapControls({ imagery, onZoom }) {
  const { t } = useTranslation();
  const { right, bottom, left } = useMapInsets();
  const { zoom, width } = useMap().viewport;
  const { isNarrow } = useLayout();
  const { attribution, hasMissingTiles, retryFailedTiles } = imagery ?? {};
  const isCompact = width - left - right < FULL_ROW_MIN_WIDTH_DP;
  return (
    <View
      pointerEvents="box-none"
      className="absolute flex-row items-end gap-2 pb-2 pl-2"
      // On a phone in portrait the row needs the full width, and the toolbar ends above it.
      style={{ right, bottom, left: isNarrow ? 0 : left }}
    >
      <View pointerEvents="box-none" className="flex-1 flex-row items-center justify-end gap-1">
        {hasMissingTiles && <MissingTilesBanner isCompact={isCompact} onRetry={retryFailedTiles} />}
        <ScaleAndAttribution attribution={attribution} hasScale={!(isCompact && hasMissingTiles && attribution)} />
      </View>
      <FrostedPanel className="rounded-2xl">
        <IconButton icon="add" label={t("map.zoomIn")} disabled={zoom >= MAX_ZOOM} onPress={() => onZoom(1)} />
        <IconButton icon="remove" label={t("map.zoomOut")} disabled={zoom <= MIN_ZOOM} onPress={() => onZoom(-1)} />
      </FrostedPanel>
    </View>
  );
});
