import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SAFETY_LIMITS } from "../../flight/safety.js";
import { buildBoundaryLayer, buildLinesLayer, buildZonesLayer, getMissionPoints } from "../../map/layers.js";
import { LocationAlert } from "../../map/LocationAlert.js";
import { HomeMarker } from "../../map/overlay/markers.js";
import { SiteMap } from "../../map/SiteMap.js";
import { useOperatorPosition } from "../../map/useOperatorPosition.js";
import { getDistanceM } from "../../planning/geodesy.js";
import { PlanningError } from "../../planning/PlanningError.js";
import { createTransitPlanner } from "../../planning/transit.js";
import { useFormatter } from "../../state/useFormatter.js";
import { Button } from "../Button.js";
import { Dialog } from "../Dialog.js";
import { InlineAlert } from "../InlineAlert.js";
import { MapInsetsContext } from "../MapInsetsContext.js";
import { useLayout } from "../useLayout.js";

const MAP_INSETS = { top: 8, right: 8, bottom: 8, left: 8 };

/** Returns the map `layer` of the way from `home` and back, or the `errorCode` that says why there is none. */
function previewTransit(planTransit, waypoints, home) {
  if (!home) return {};
  if (getDistanceM(home, waypoints[0]) > SAFETY_LIMITS.maxDistanceM.max) return { errorCode: "homeTooFar" };
  const legs = [
    [home, waypoints[0]],
    [waypoints.at(-1), home],
  ];
  try {
    const lines = legs.map(([from, to]) => [from, ...planTransit(from, to), to]);
    return { layer: buildLinesLayer("transit", lines, "transit") };
  } catch (error) {
    if (error instanceof PlanningError) return { errorCode: error.code };
    throw error;
  }
}

/** Asks for the take-off point, from which the exported route avoids exclusion zones and an orbit's object. */
export function TakeOffPointStep({ mission, waypoints, home, onHomeChange, onContinue, onBack }) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const { isShort } = useLayout();
  const operator = useOperatorPosition();
  const mapRef = useRef(null);
  const [frame] = useState(() => [...getMissionPoints(mission), ...(home ? [home] : [])]);
  const siteLayers = useMemo(() => [buildBoundaryLayer(mission), buildZonesLayer(mission)], [mission]);
  const planTransit = useMemo(() => createTransitPlanner(mission), [mission]);
  const { layer, errorCode } = useMemo(
    () => previewTransit(planTransit, waypoints, home),
    [planTransit, waypoints, home],
  );

  async function setHomeToOperatorPosition() {
    const point = await operator.locate();
    if (!point) return;
    onHomeChange(point);
    if (!previewTransit(planTransit, waypoints, point).errorCode) mapRef.current?.fitTo([...frame, point]);
  }

  function getStatus() {
    if (errorCode) return { tone: "error", message: t(`missionExport.errors.${errorCode}`) };
    if (!home) return { icon: "hand-left-outline", message: t("missionExport.takeOff.hint") };
    return { tone: "success", message: t("missionExport.takeOff.chosen", { coordinates: formatCoordinates(home) }) };
  }

  const map = (
    <View testID="take-off-map" className={`overflow-hidden rounded-card ${isShort ? "flex-1" : "h-80"}`}>
      <MapInsetsContext value={MAP_INSETS}>
        <SiteMap ref={mapRef} frame={frame} layers={[...siteLayers, layer]} onPress={onHomeChange}>
          <HomeMarker point={home} />
        </SiteMap>
      </MapInsetsContext>
    </View>
  );

  return (
    <Dialog
      visible
      isWide
      onDismiss={onBack}
      title={t("missionExport.takeOff.title")}
      message={t(mission.mode === "orbit" ? "missionExport.takeOff.orbitHelp" : "missionExport.takeOff.zoneHelp")}
      aside={isShort && map}
      footer={<InlineAlert {...getStatus()} />}
      actions={[
        { label: t("common.continue"), disabled: !layer, onPress: onContinue },
        { label: t("common.back"), variant: "secondary", onPress: onBack },
      ]}
    >
      {!isShort && map}
      <Button
        label={t("missionExport.takeOff.useMyPosition")}
        icon="locate"
        variant="white"
        isCompact
        isLoading={operator.status === "locating"}
        onPress={setHomeToOperatorPosition}
      />
      <LocationAlert operator={operator} />
    </Dialog>
  );
}
