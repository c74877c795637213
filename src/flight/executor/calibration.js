const isInProgress = (calibration) => calibration?.status === "starting" || calibration?.status === "running";

export function failCalibration({ store, publish }, error) {
  const { calibration } = store.getState();
  if (isInProgress(calibration)) publish({ calibration: { ...calibration, status: "failed", step: null, error } });
}

export function trackCalibration({ store, publish }, event) {
  const { calibration } = store.getState();
  if (isInProgress(calibration) && calibration.sensor === event.sensor)
    publish({ calibration: { ...event, error: null } });
}

export async function startCalibration(context, sensor) {
  context.publish({ calibration: { sensor, status: "starting", step: null, completedSteps: [], error: null } });
  try {
    await context.callLink("startCalibration", sensor);
  } catch (error) {
    failCalibration(context, context.describeError(error));
    throw error;
  }
}

/** Stops a calibration that is in progress, or dismisses the result of one that has ended. */
export async function cancelCalibration({ store, publish, callLink }) {
  const { calibration } = store.getState();
  publish({ calibration: null });
  if (isInProgress(calibration)) await callLink("cancelCalibration", calibration.sensor);
}
