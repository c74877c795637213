import { CALIBRATION_STEPS, DroneLinkError } from "../droneLink.js";

const IMU_STEPS = {
  BOTTOM_DOWN: "bottomDown",
  RIGHT_DOWN: "rightDown",
  LEFT_DOWN: "leftDown",
  NOSE_DOWN: "noseDown",
  TAIL_DOWN: "tailDown",
  TOP_DOWN: "topDown",
};

const COMPASS_PROGRESS = {
  HORIZONTAL: { status: "running", step: "horizontal", completedSteps: [] },
  VERTICAL: { status: "running", step: "vertical", completedSteps: ["horizontal"] },
  SUCCEEDED: { status: "succeeded", step: null, completedSteps: CALIBRATION_STEPS.compass },
  FAILED: { status: "failed", step: null, completedSteps: [] },
};

const IMU_STATUSES = { CALIBRATING: "running", SUCCESSFUL: "succeeded", FAILED: "failed" };

function readImuProgress(calibration) {
  const status = IMU_STATUSES[calibration?.state];
  if (!status) return undefined;
  const toSteps = (orientations) => (orientations ?? []).map((name) => IMU_STEPS[name]).filter(Boolean);
  const completedSteps = toSteps(calibration.completedOrientations);
  const step = status === "running" ? (toSteps(calibration.remainingOrientations)[0] ?? null) : null;
  return { status, step, completedSteps };
}

/** Returns the calibration commands, and `reportProgress`, which emits the running calibration's changes. */
export function createCalibration({ sdk, values, events }) {
  let session = null;

  function reportProgress() {
    if (!session) return;
    const { sensor } = session;
    const progress =
      sensor === "compass" ? COMPASS_PROGRESS[values.compassCalibration] : readImuProgress(values.imuCalibration);
    // Until the new calibration runs, the SDK still reports the result of the previous one.
    if (!progress || (session.lastReport === null && progress.status !== "running")) return;
    const report = JSON.stringify(progress);
    if (report === session.lastReport) return;
    session = progress.status === "running" ? { sensor, lastReport: report } : null;
    events.emit("calibration", { sensor, ...progress });
  }

  const commands = {
    async startCalibration(sensor) {
      if (values.isFlying || values.areMotorsOn)
        throw new DroneLinkError("refused", "Calibration needs the motors off.");
      session = { sensor, lastReport: null };
      await sdk.performAction(sensor === "compass" ? "startCompassCalibration" : "startImuCalibration");
    },
    async cancelCalibration(sensor) {
      session = null;
      // The SDK cannot stop an IMU calibration; the aircraft leaves it when it is switched off.
      if (sensor === "compass") await sdk.performAction("stopCompassCalibration");
    },
  };

  return { commands, reportProgress };
}
