import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { playOutcomeHaptic } from "../../components/haptics.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";

function TakeOffControl({ error, onErrorChange }) {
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

  async function takeOff(isHomeConfirmed) {
    setIsConfirming(false);
    onErrorChange(null);
    onErrorChange((await executor.takeOff({ isHomeConfirmed })).error);
  }

  return (
    <>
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
        onDismiss={() => onErrorChange(null)}
      />
    </>
  );
}

/**
 * Sends `profile` to the drone unless `isBlocked`, and offers take-off once the drone has read it back.
 * `onTakeOffErrorChange` receives the executor's error for a take-off, or null.
 */
export function SafetyFooter({ profile, isBlocked, takeOffError, onTakeOffErrorChange }) {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const status = useFlightStore((state) => state.safetyCheck.status);
  if (!isBlocked && status === "confirmed") {
    return <TakeOffControl error={takeOffError} onErrorChange={onTakeOffErrorChange} />;
  }

  async function sendProfile() {
    onTakeOffErrorChange(null);
    const { error } = await executor.applySafety(profile);
    playOutcomeHaptic(error ? "error" : "success");
  }

  return (
    <Button label={t("safety.confirm")} disabled={isBlocked} isLoading={status === "sending"} onPress={sendProfile} />
  );
}
