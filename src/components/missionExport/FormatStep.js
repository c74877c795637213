import { useTranslation } from "react-i18next";
import { useFormatter } from "../../state/useFormatter.js";
import { Dialog } from "../Dialog.js";
import { OptionRow } from "../OptionRow.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { ExportStatus } from "./ExportStatus.js";
import { useMissionExport } from "./useMissionExport.js";

/** The choice of scope and format. KML needs no settings, so it is shared from here. */
export function FormatStep({ request, nextPhotoNumber, scope, onScopeChange, onSelectFormat, onDismiss }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const missionExport = useMissionExport();
  const { mission, waypoints, droneModel } = request;
  const canFlyKmz = droneModel.flightMethod === "sdk";
  const photoCount = waypoints.filter(({ takePhoto }) => takePhoto).length;
  const summary = [mission.name, droneModel.name, t("common.photoCount", { count: photoCount })]
    .filter(Boolean)
    .join(" · ");
  const scopeOptions = [
    { value: "remainder", label: t("missionExport.remainder", { photoNumber: nextPhotoNumber }) },
    { value: "whole", label: t("missionExport.wholeMission") },
  ];

  function shareKml() {
    const highestAltM = waypoints.reduce((altM, waypoint) => Math.max(altM, waypoint.altM), 0);
    const labels = {
      title: mission.name || request.baseName,
      description: t("missionExport.kml.documentDescription", {
        model: droneModel.name,
        altitude: formatQuantity("length", highestAltM),
      }),
      boundary: t("missionExport.kml.boundary"),
      exclusionZone: t("missionExport.kml.exclusionZone"),
      route: t("missionExport.kml.route"),
    };
    missionExport.shareExport({ ...request, format: "kml", labels });
  }

  return (
    <Dialog
      visible
      isWide
      onDismiss={onDismiss}
      icon="share-outline"
      title={t("missionExport.title")}
      message={summary}
      footer={missionExport.status !== "idle" && <ExportStatus missionExport={missionExport} />}
      actions={[{ label: t("common.close"), variant: "secondary", onPress: onDismiss }]}
    >
      {nextPhotoNumber !== null && (
        <SegmentedControl
          label={t("missionExport.scope")}
          options={scopeOptions}
          value={scope}
          onChange={onScopeChange}
        />
      )}
      <OptionRow
        icon="game-controller-outline"
        title={t("missionExport.kmz.title")}
        description={t(canFlyKmz ? "missionExport.kmz.description" : "missionExport.kmz.unavailable", {
          model: droneModel.name,
        })}
        disabled={!canFlyKmz}
        onPress={() => onSelectFormat("kmz")}
      />
      <OptionRow
        icon="list-outline"
        title={t("missionExport.litchi.title")}
        description={t("missionExport.litchi.description")}
        onPress={() => onSelectFormat("litchi")}
      />
      <OptionRow
        icon="earth-outline"
        title={t("missionExport.kml.title")}
        description={t("missionExport.kml.description")}
        trailingIcon="share-outline"
        isLoading={missionExport.status === "building"}
        onPress={shareKml}
      />
    </Dialog>
  );
}
