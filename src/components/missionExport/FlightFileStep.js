import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { getExportSafety } from "../../formats/mission/exportSafety.js";
import { needsTakeOffPoint } from "../../formats/mission/missionExport.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useSettings } from "../../state/useSettings.js";
import { Dialog } from "../Dialog.js";
import { InlineAlert } from "../InlineAlert.js";
import { ExportStatus } from "./ExportStatus.js";
import { FlightSettings } from "./FlightSettings.js";
import { TakeOffPointStep } from "./TakeOffPointStep.js";
import { useMissionExport } from "./useMissionExport.js";

function HazardAlert({ hazard: { code, params } }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const lengths = Object.fromEntries(
    Object.entries(params).map(([name, valueM]) => [name, formatQuantity("length", valueM)]),
  );
  return <InlineAlert tone="warning" message={t(`missionExport.hazards.${code}`, lengths)} />;
}

/** Exports a file that another app flies: asks for the take-off point if it matters, then shows the settings. */
export function FlightFileStep({ request, storedProfile, isRemainder, onBack, onDismiss }) {
  const { mission } = request;
  const [home, setHome] = useState(
    Number.isFinite(mission.homeLat) ? { lat: mission.homeLat, lon: mission.homeLon } : null,
  );
  const [isChoosingHome, setIsChoosingHome] = useState(needsTakeOffPoint(mission));
  if (isChoosingHome) {
    return (
      <TakeOffPointStep
        mission={mission}
        waypoints={request.waypoints}
        home={home}
        onHomeChange={setHome}
        onContinue={() => setIsChoosingHome(false)}
        onBack={onBack}
      />
    );
  }
  return (
    <ShareStep
      request={{ ...request, home }}
      storedProfile={storedProfile}
      isRemainder={isRemainder}
      onBack={needsTakeOffPoint(mission) ? () => setIsChoosingHome(true) : onBack}
      onDismiss={onDismiss}
    />
  );
}

function ShareStep({ request, storedProfile, isRemainder, onBack, onDismiss }) {
  const { t } = useTranslation();
  const { altitudeLimitM } = useSettings();
  const missionExport = useMissionExport();
  const { format, mission, waypoints, droneModel, home } = request;
  const { profile, hazards } = useMemo(
    () => getExportSafety({ mission, waypoints, home, altitudeLimitM, storedProfile }),
    [mission, waypoints, home, altitudeLimitM, storedProfile],
  );
  const isBuilding = missionExport.status === "building";
  const shareAction = {
    label: t(`missionExport.${format}.share`),
    icon: "share-outline",
    isLoading: isBuilding,
    onPress: () => missionExport.shareExport({ ...request, safetyProfile: profile }),
  };
  const leaveAction =
    missionExport.status === "shared"
      ? { label: t("common.done"), onPress: onDismiss }
      : { label: t(isBuilding ? "common.cancel" : "common.back"), onPress: onBack };

  return (
    <Dialog
      visible
      isWide
      onDismiss={onBack}
      title={t(`missionExport.${format}.title`)}
      message={t(`missionExport.${format}.importHelp`)}
      footer={missionExport.status !== "idle" && <ExportStatus missionExport={missionExport} />}
      actions={[shareAction, { ...leaveAction, variant: "secondary" }]}
    >
      {hazards.map((hazard) => (
        <HazardAlert key={hazard.code} hazard={hazard} />
      ))}
      {format === "kmz" && droneModel.id === "mini4Pro" && (
        <InlineAlert tone="warning" message={t("missionExport.kmz.miniWarning")} />
      )}
      {format === "litchi" && droneModel.flightMethod !== "litchi" && (
        <InlineAlert tone="warning" message={t("missionExport.litchi.supportWarning", { model: droneModel.name })} />
      )}
      {!Number.isFinite(profile.obstacleHeightM) && <InlineAlert message={t("missionExport.defaultProfile")} />}
      <FlightSettings format={format} mission={mission} droneModel={droneModel} profile={profile} />
      {isRemainder && <InlineAlert message={t("missionExport.sameHeight")} />}
    </Dialog>
  );
}
