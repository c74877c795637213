import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { playOutcomeHaptic } from "../../components/haptics.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { BlockerAlert } from "../../components/safety/BlockerAlert.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { describeFlightError } from "../flight/describeFlightError.js";

const PLAN_BLOCKER_CODES = ["missionAboveLimit", "missionClearance"];

function ReadBackAlert({ readBack, camera }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const message = t("safety.readBack", {
    rthAlt: formatQuantity("length", readBack.rthAltM),
    battery: formatQuantity("percent", readBack.lowBatteryPct),
    geofence: formatQuantity("length", readBack.maxDistanceM),
    action: t(`common.signalLossActions.${readBack.signalLossAction}`),
    aspectRatio: camera.aspectRatio,
    shutter: camera.shutterSpeedDenominator,
  });
  return <InlineAlert testID="safety-read-back" tone="success" title={t("safety.confirmedTitle")} message={message} />;
}

function TakeOffControl({ safetyCheck }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const executor = useMissionExecutor();
  const altitudeM = useFlightStore(
    (state) => state.waypoints[state.mission.resumeWaypointIndex]?.altM ?? state.mission.altitudeM,
  );
  const resumeNumber = useFlightStore((state) =>
    state.isResume && !state.isGapReflight ? state.nextPhotoNumber : null,
  );
  const isLaunching = useFlightStore((state) => state.phase !== "idle");
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState(null);
  const errorText = describeFlightError(error, t);

  async function takeOff(isHomeConfirmed) {
    setIsConfirming(false);
    setError(null);
    setError((await executor.takeOff({ isHomeConfirmed })).error);
  }

  return (
    <>
      {errorText ? <InlineAlert tone="error" message={errorText} /> : <ReadBackAlert {...safetyCheck} />}
      <Button
        label={resumeNumber ? t("flight.resumeFrom", { number: resumeNumber }) : t("safety.takeOff")}
        icon="arrow-up-circle"
        isLoading={isLaunching}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="arrow-up"
        title={t("safety.takeOffTitle")}
        message={t("safety.takeOffMessage", { altitude: formatQuantity("length", altitudeM) })}
        confirmLabel={t("safety.takeOffNow")}
        onConfirm={() => takeOff(false)}
        onDismiss={() => setIsConfirming(false)}
      />
      <ConfirmDialog
        visible={error?.code === "homeMoved"}
        icon="home-outline"
        tone="warning"
        title={t("safety.homeMovedTitle")}
        message={t("safety.homeMovedMessage", { distance: formatQuantity("distance", error?.params.distanceM) })}
        confirmLabel={t("safety.homeMovedConfirm")}
        onConfirm={() => takeOff(true)}
        onDismiss={() => setError(null)}
      />
    </>
  );
}

/** Sends `profile` to the drone unless it has `blockers`, and offers take-off once the drone has read it back. */
export function SafetyFooter({ profile, blockers, onFix }) {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const navigation = useNavigation();
  const mission = useFlightStore((state) => state.mission);
  const safetyCheck = useFlightStore((state) => state.safetyCheck);
  const [blocker] = blockers;
  if (!blocker && safetyCheck.status === "confirmed") return <TakeOffControl safetyCheck={safetyCheck} />;

  async function sendProfile() {
    const { error } = await executor.applySafety(profile);
    playOutcomeHaptic(error ? "error" : "success");
  }

  const errorText = describeFlightError(safetyCheck.error, t);
  const planAction = PLAN_BLOCKER_CODES.includes(blocker?.code)
    ? { label: t("preflight.openPlan"), onPress: () => resetToMission(navigation, "MissionPlanner", mission) }
    : undefined;
  return (
    <>
      {blocker && <BlockerAlert blocker={blocker} onFix={onFix} action={planAction} />}
      {!blocker && errorText ? <InlineAlert tone="error" message={errorText} /> : null}
      <Button
        label={t("safety.confirm")}
        disabled={Boolean(blocker)}
        isLoading={safetyCheck.status === "sending"}
        onPress={sendProfile}
      />
    </>
  );
}
