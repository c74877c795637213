import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MapHandle } from "../../../map/overlay/MapHandle.js";
import { MapLabel } from "../../../map/overlay/MapLabel.js";
import { getBearingDeg, getDestination, getDistanceM } from "../../../planning/geodesy.js";
import { clampToLimits, LIMITS } from "../../../planning/limits.js";
import { getOrbitCenter } from "../../../planning/polygons.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { addOrbitAim } from "../editor/orbitPatches.js";
import { useDraftField, usePlannerStore } from "../PlannerContext.js";

const EAST_DEG = 90;
const LABEL_OFFSET = { x: 0, y: -32 };

/** The orbit's radius label and, while `isEditing`, the handles of its centre and radius. */
export function OrbitHandles({ isEditing }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const store = usePlannerStore();
  const center = getOrbitCenter({ centerLat: useDraftField("centerLat"), centerLon: useDraftField("centerLon") });
  const radiusM = useDraftField("radiusM");
  const [bearingDeg, setBearingDeg] = useState(EAST_DEG);
  if (!center || !(radiusM > 0)) return null;
  const radiusPoint = getDestination(center, bearingDeg, radiusM);

  function moveCenter(point) {
    store.dispatch({ type: "change", patch: { centerLat: point.lat, centerLon: point.lon } });
  }

  function moveRadius(point) {
    const patch = { radiusM: clampToLimits(Math.round(getDistanceM(center, point)), LIMITS.radiusM) };
    setBearingDeg(getBearingDeg(center, point));
    store.dispatch({ type: "change", patch: addOrbitAim(store.getState(), patch) });
  }

  const getDragProps = (onDrag) => ({
    onDragStart: () => store.dispatch({ type: "startDrag" }),
    onDrag,
    onDragEnd(point) {
      onDrag(point);
      store.dispatch({ type: "endGesture" });
    },
  });

  return (
    <>
      <MapLabel
        point={radiusPoint}
        offset={LABEL_OFFSET}
        text={t("planner.map.radius", { radius: formatQuantity("length", radiusM) })}
      />
      {isEditing && (
        <>
          <MapHandle
            testID="orbit-center"
            variant="center"
            point={center}
            label={t("planner.map.orbitCenter")}
            {...getDragProps(moveCenter)}
          />
          <MapHandle
            testID="orbit-radius"
            point={radiusPoint}
            label={t("planner.map.orbitRadius")}
            {...getDragProps(moveRadius)}
          />
        </>
      )}
    </>
  );
}
