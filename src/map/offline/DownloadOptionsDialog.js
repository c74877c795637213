import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card.js";
import { Dialog } from "../../components/Dialog.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { Metric } from "../../components/Metric.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { useLayout } from "../../components/useLayout.js";
import { useServices } from "../../state/ServicesContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useIsOnline } from "../../state/useIsOnline.js";
import { useImagerySource } from "../tiles/useImagerySource.js";
import { AreaPreview } from "./AreaPreview.js";
import {
  countAreaTiles,
  DETAIL_ZOOMS,
  estimateAreaBytes,
  findCoveringArea,
  getAreaBounds,
  getAreaResolutionM,
  MAX_AREA_TILE_COUNT,
} from "./offlineArea.js";
import { useOfflineAreas } from "./useOfflineAreas.js";

const isOverLimit = (area) => countAreaTiles(area) > MAX_AREA_TILE_COUNT;

/** Returns the key under `map.offline.blockers` of the reason why `area` cannot be downloaded now, or null. */
function getBlocker({ area, storedArea, isOnline }) {
  if (storedArea?.isComplete) return "alreadyStored";
  if (isOverLimit({ ...area, maxZoom: DETAIL_ZOOMS.standard })) return "areaTooLarge";
  if (isOverLimit(area)) return "detailTooHigh";
  return isOnline ? null : "offline";
}

/** Shows the extent and size of the download around `points`, and calls `onStart(area)` with the chosen detail. */
export function DownloadOptionsDialog({ name, points, onStart, onDismiss }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, getQuantityParts } = useFormatter();
  const { createId, clock } = useServices();
  const { isShort } = useLayout();
  const isOnline = useIsOnline();
  const imagerySource = useImagerySource();
  const areasQuery = useOfflineAreas();
  const bounds = useMemo(() => getAreaBounds(points), [points]);
  const [detail, setDetail] = useState(isOverLimit({ bounds, maxZoom: DETAIL_ZOOMS.high }) ? "standard" : "high");

  const area = { name, bounds, maxZoom: DETAIL_ZOOMS[detail], ...imagerySource };
  const storedArea = findCoveringArea(areasQuery.data ?? [], area);
  const blocker = getBlocker({ area, storedArea, isOnline });
  const tileCount = countAreaTiles(area);

  function startDownload() {
    onStart(storedArea ?? { ...area, id: createId(), createdAt: clock.now(), finishedTileCount: 0, sizeBytes: 0 });
  }

  const startAction = {
    label: t(storedArea ? "map.offline.resume" : "map.offline.download"),
    icon: "cloud-download-outline",
    disabled: Boolean(blocker),
    isLoading: areasQuery.isPending,
    onPress: startDownload,
  };
  const isStored = blocker === "alreadyStored";
  return (
    <Dialog
      visible
      isWide
      testID="offline-map-dialog"
      title={t("map.offline.title")}
      message={isShort && (blocker || storedArea) ? undefined : t("map.offline.help")}
      onDismiss={onDismiss}
      actions={[
        !isStored && startAction,
        { label: t(isStored ? "common.close" : "common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      {blocker && (
        <InlineAlert
          tone={isStored ? "success" : "warning"}
          message={t(`map.offline.blockers.${blocker}`, { limit: formatNumber(MAX_AREA_TILE_COUNT) })}
        />
      )}
      {storedArea && !blocker && (
        <InlineAlert message={t("map.offline.partlyStored", { size: formatQuantity("bytes", storedArea.sizeBytes) })} />
      )}
      <SegmentedControl
        label={t("map.offline.detail")}
        options={Object.keys(DETAIL_ZOOMS).map((value) => ({ value, label: t(`map.offline.details.${value}`) }))}
        value={detail}
        onChange={setDetail}
      />
      <Card className="flex-row flex-wrap justify-between gap-3">
        <Metric
          isCompact
          label={t("map.offline.estimatedSize")}
          {...getQuantityParts("bytes", estimateAreaBytes(area), 0)}
        />
        <Metric isCompact label={t("map.offline.tiles")} value={formatNumber(tileCount)} />
        <Metric
          isCompact
          label={t("map.offline.resolution")}
          {...getQuantityParts("gsd", getAreaResolutionM(area) * 100, 0)}
        />
      </Card>
      {!isShort && <AreaPreview bounds={bounds} points={points} className="h-52 w-full rounded-card" />}
    </Dialog>
  );
}
