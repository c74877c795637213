import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FrostedPanel } from "../components/FrostedPanel.js";
import { IconButton } from "../components/IconButton.js";
import { InlineAlert } from "../components/InlineAlert.js";
import { useMapInsets } from "../components/MapInsetsContext.js";
import { StatusBadge } from "../components/StatusBadge.js";
import { Text } from "../components/Text.js";
import { useLayout } from "../components/useLayout.js";
import { useFormatter } from "../state/useFormatter.js";
import { useIsOnline } from "../state/useIsOnline.js";
import { useSettings } from "../state/useSettings.js";
import { useMap, useMetersPerDp } from "./MapContext.js";
import { getScaleBar } from "./scaleBar.js";
import { useImagerySource } from "./tiles/useImagerySource.js";
import { MAX_ZOOM, MIN_ZOOM } from "./viewport.js";

export const ZOOM_BUTTONS_WIDTH_DP = 48;
export const SCALE_BAR_HEIGHT_DP = 24;

function ScaleAndAttribution({ attribution }) {
  const { formatQuantity } = useFormatter();
  const { lengthM, widthDp } = getScaleBar(useMetersPerDp(), useSettings().units);
  return (
    <View pointerEvents="none" className="max-w-full flex-row items-center gap-2 rounded-lg bg-overlay px-2 py-0.5">
      {attribution ? (
        <Text variant="caption" numberOfLines={2} className="shrink text-[11px] text-on-overlay">
          {attribution}
        </Text>
      ) : null}
      <Text testID="map-scale" variant="caption" isNumeric className="shrink-0 text-[11px] font-bold text-white">
        {formatQuantity("distance", lengthM, 0)}
      </Text>
      <View className="h-1.5 border-x-2 border-b-2 border-white" style={{ width: widthDp }} />
    </View>
  );
}

function MissingTilesBanner({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { urlTemplate } = useImagerySource();
  const { isNarrow, isShort } = useLayout();
  const connectionCause = isOnline ? "failed" : "offline";
  const cause = urlTemplate ? connectionCause : "noSource";
  const canRetry = cause === "failed";
  const appearance = { testID: "missing-tiles-banner", tone: "warning", icon: "cloud-offline-outline" };
  // On a phone the full banner would hide much of the site.
  return (
    <View pointerEvents={canRetry ? "auto" : "none"} className="max-w-full">
      {isNarrow || isShort ? (
        <StatusBadge
          {...appearance}
          label={t(`map.missingTilesShort.${cause}`)}
          onPress={canRetry ? onRetry : undefined}
        />
      ) : (
        <InlineAlert
          {...appearance}
          message={t(`map.missingTiles.${cause}`)}
          action={canRetry && { label: t("common.retry"), onPress: onRetry }}
        />
      )}
    </View>
  );
}

/**
 * The zoom buttons, scale bar, attribution and missing-tile banner, at the bottom right inside the map insets.
 * `imagery` is what TileMap reports, or null on Google's map, which draws its own attribution.
 */
export const MapControls = memo(function MapControls({ imagery, onZoom }) {
  const { t } = useTranslation();
  const { right, bottom, left } = useMapInsets();
  const { zoom } = useMap().viewport;
  return (
    <View
      pointerEvents="box-none"
      className="absolute flex-row items-end gap-2 pb-2 pl-2"
      style={{ right, bottom, left }}
    >
      <View pointerEvents="box-none" className="flex-1 items-end gap-1">
        {imagery?.hasMissingTiles && <MissingTilesBanner onRetry={imagery.retryFailedTiles} />}
        <ScaleAndAttribution attribution={imagery?.attribution} />
      </View>
      <FrostedPanel className="rounded-2xl">
        <IconButton icon="add" label={t("map.zoomIn")} disabled={zoom >= MAX_ZOOM} onPress={() => onZoom(1)} />
        <IconButton icon="remove" label={t("map.zoomOut")} disabled={zoom <= MIN_ZOOM} onPress={() => onZoom(-1)} />
      </FrostedPanel>
    </View>
  );
});
