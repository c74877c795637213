import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { getExportSafety } from "../../formats/mission/exportSafety.js";
import { needsTakeOffPoint } from "../../formats/mission/missionExport.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";
import { useSettings } from "../../state/useSettings.js";
import { Button } from "../Button.js";
import { Dialog } from "../Dialog.js";
import { InlineAlert } from "../InlineAlert.js";
import { formatFindingParams } from "../safety/describeFinding.js";
import { ExportStatus } from "./ExportStatus.js";
import { FlightSettings } from "./FlightSettings.js";
import { SafetyStep } from "./SafetyStep.js";
import { TakeOffPointStep } from "./TakeOffPointStep.js";
import { useMissionExport } from "./useMissionExport.js";

function HazardAlert({ hazard: { code, params } }) {
  const { t } = useTranslation();
  const lengths = formatFindingParams(params, useFormatter());
  return <InlineAlert tone="warning" message={t(`missionExport.hazards.${code}`, lengths)} />;
}

/** Exports a file that another app flies: asks for the take-off point if it matters, then shows the settings. */
export function FlightFileStep({ request, storedProfile, isRemainder, onBack, onDismiss }) {
  const { mission } = request;
  const [home, setHome] = useState(
    Number.isFinite(mission.homeLat) ? { lat: mission.homeLat, lon: mission.homeLon } : null,
  );
  const [isChoosingHome, setIsChoosingHome] = useState(needsTakeOffPoint(mission));
  const [isEditingSafety, setIsEditingSafety] = useState(false);
  const [editedProfile, setEditedProfile] = useState(null);
  const saveProfile = useSaveMutation(({ safetyProfiles }, profile) =>
    safetyProfiles.save({ ...profile, missionId: mission.id }),
  );

  function confirmProfile(profile) {
    setEditedProfile(profile);
    setIsEditingSafety(false);
    // An unsaved mission has no id, so its profile lasts for this export only.
    if (mission.id) saveProfile.mutate(profile);
  }

  if (isEditingSafety) {
    return (
      <SafetyStep
        mission={mission}
        waypoints={request.waypoints}
        home={home}
        storedProfile={editedProfile ?? storedProfile}
        onConfirm={confirmProfile}
        onBack={() => setIsEditingSafety(false)}
      />
    );
  }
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
      storedProfile={editedProfile ?? storedProfile}
      isRemainder={isRemainder}
      onEditSafety={() => setIsEditingSafety(true)}
      onBack={needsTakeOffPoint(mission) ? () => setIsChoosingHome(true) : onBack}
      onDismiss={onDismiss}
    />
  );
}

function ShareStep({ request, storedProfile, isRemainder, onEditSafety, onBack, onDismiss }) {
  const { t } = useTranslation();
  const { altitudeLimitM } = useSettings();
  const missionExport = useMissionExport();
  const { format, mission, waypoints, droneModel, home } = request;
  const { profile, hazards } = useMemo(
    () => getExportSafety({ mission, waypoints, home, altitudeLimitM, storedProfile }),
    [mission, waypoints, home, altitudeLimitM, storedProfile],
  );
  const isObstacleAnswered = Number.isFinite(profile.obstacleHeightM);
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
      {!isObstacleAnswered && (
        <InlineAlert
          message={t("missionExport.defaultProfile")}
          action={{ label: t("missionExport.safety.check"), onPress: onEditSafety }}
        />
      )}
      {isRemainder && <InlineAlert message={t("missionExport.sameHeight")} />}
      <FlightSettings format={format} mission={mission} droneModel={droneModel} profile={profile} />
      {isObstacleAnswered && (
        <Button isCompact variant="tinted" label={t("missionExport.safety.edit")} onPress={onEditSafety} />
      )}
    </Dialog>
  );
}
