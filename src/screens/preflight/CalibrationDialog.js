import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/Dialog.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { Text } from "../../components/Text.js";
import { CALIBRATION_STEPS } from "../../drone/droneLink.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { describeFlightError } from "../flight/describeFlightError.js";
import { CalibrationIllustration } from "./CalibrationIllustration.js";

/** Guides the calibration of `sensor`, "compass" or "imu", from its introduction to its result. */
export function CalibrationDialog({ sensor, onClose }) {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const calibration = useFlightStore((state) => state.calibration);
  const steps = CALIBRATION_STEPS[sensor];
  const textKey = `preflight.calibration.${sensor}`;

  function closeDialog() {
    executor.cancelCalibration();
    onClose();
  }
  function startCalibration() {
    // The propellers come off for an IMU calibration, so they must be checked again.
    if (sensor === "imu") executor.setManualCheck("propellers", false);
    executor.startCalibration(sensor);
  }
  const cancelAction = { label: t("common.cancel"), variant: "secondary", onPress: closeDialog };

  if (calibration?.status === "succeeded") {
    const actions = [{ label: t("common.done"), onPress: closeDialog }];
    return (
      <Dialog
        visible
        onDismiss={closeDialog}
        icon="checkmark"
        tone="success"
        title={t("preflight.calibration.succeeded")}
        message={t(`${textKey}.succeeded`)}
        actions={actions}
      />
    );
  }
  if (calibration?.status === "failed") {
    const message = describeFlightError(calibration.error, t) ?? t(`${textKey}.failed`);
    const actions = [{ label: t("common.retry"), onPress: startCalibration }, cancelAction];
    return (
      <Dialog
        visible
        onDismiss={closeDialog}
        icon="close"
        tone="error"
        title={t("preflight.calibration.failed")}
        message={message}
        actions={actions}
      />
    );
  }
  if (!calibration?.step) {
    const actions = [
      { label: t("preflight.calibration.start"), isLoading: calibration !== null, onPress: startCalibration },
      cancelAction,
    ];
    return (
      <Dialog
        visible
        onDismiss={closeDialog}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.intro`)}
        actions={actions}
      >
        <CalibrationIllustration step={steps[0]} />
      </Dialog>
    );
  }

  const completedCount = calibration.completedSteps.length;
  const progressText = t("preflight.calibration.progress", {
    number: Math.min(steps.length, completedCount + 1),
    total: steps.length,
  });
  return (
    <Dialog
      visible
      title={t(`${textKey}.title`)}
      message={t(`preflight.calibration.steps.${calibration.step}`)}
      actions={[cancelAction]}
    >
      <CalibrationIllustration step={calibration.step} />
      <ProgressBar label={progressText} fraction={(completedCount + 0.5) / steps.length} />
      <Text variant="caption" aria-live="polite" className="text-center text-muted">
        {progressText}
      </Text>
    </Dialog>
  );
}
