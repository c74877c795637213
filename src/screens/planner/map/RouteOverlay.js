import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { MapLabel } from "../../../map/overlay/MapLabel.js";
import { HomeMarker } from "../../../map/overlay/markers.js";
import { PhotoPoints } from "../../../map/overlay/PhotoPoints.js";
import { useSpacedIndexes } from "../../../map/overlay/useSpacedIndexes.js";
import { getCenter } from "../../../planning/geodesy.js";
import { selectIsOrbit } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";

const END_LABEL_OFFSET_DP = { x: 32, y: 30 };
const SWAP_LABEL_SPACING_DP = 88;
/** With more swaps than this, each label is only its icon and number. */
const MAX_FULL_SWAP_LABEL_COUNT = 4;

function SwapLabels({ swapPoints }) {
  const { t } = useTranslation();
  return useSpacedIndexes(swapPoints, SWAP_LABEL_SPACING_DP).map((index) => (
    <MapLabel
      key={index}
      point={swapPoints[index]}
      tone="warning"
      icon="battery-half"
      label={t("planner.map.swap", { number: index + 1 })}
      text={
        swapPoints.length > MAX_FULL_SWAP_LABEL_COUNT ? String(index + 1) : t("planner.map.swap", { number: index + 1 })
      }
    />
  ));
}

/** Each label lies towards the route's centre, clear of the handles and lengths on the boundary. */
function EndLabels({ waypoints, hasEnd }) {
  const { t } = useTranslation();
  const center = useMemo(() => getCenter(waypoints), [waypoints]);
  const getPlacement = (point) => ({
    point,
    offset: {
      x: point.lon < center.lon ? END_LABEL_OFFSET_DP.x : -END_LABEL_OFFSET_DP.x,
      y: point.lat > center.lat ? END_LABEL_OFFSET_DP.y : -END_LABEL_OFFSET_DP.y,
    },
  });
  return (
    <>
      <MapLabel {...getPlacement(waypoints[0])} tone="success" text={t("planner.map.start")} />
      {hasEnd && <MapLabel {...getPlacement(waypoints.at(-1))} tone="dark" text={t("planner.map.end")} />}
    </>
  );
}

/** Marks the route's photos, its ends, the battery swaps and the last take-off point. */
export const RouteOverlay = memo(function RouteOverlay() {
  const waypoints = usePlannerState((state) => state.route?.waypoints);
  const swapPoints = usePlannerState((state) => state.swapPlan?.swapPoints);
  const home = usePlannerState((state) => state.context.home);
  const isOrbit = usePlannerState(selectIsOrbit);
  return (
    <>
      {waypoints && (
        <>
          <PhotoPoints points={waypoints} />
          {swapPoints && <SwapLabels swapPoints={swapPoints} />}
          <EndLabels waypoints={waypoints} hasEnd={!isOrbit} />
        </>
      )}

      <HomeMarker point={home ?? null} />
    </>
  );
});
