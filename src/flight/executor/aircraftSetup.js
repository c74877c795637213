import { getCameraSettings } from "../cameraSettings.js";
import { FlightError } from "../FlightError.js";
import { evaluateSafety, toSafetySettings } from "../safety.js";
import { IDLE_SAFETY_CHECK } from "./flightStore.js";

function requireSameValues(errorCode, sent, readBack) {
  const fields = Object.keys(sent).filter((field) => sent[field] !== readBack[field]);
  if (fields.length > 0) throw new FlightError(errorCode, { fields, sent, readBack });
}

/** Throws "safetyBlocked" unless `profile` is safe for the session's mission from the present home point. */
export function requireSafeProfile({ session, store, altitudeLimitM }, profile) {
  const home = store.getState().health?.home;
  if (!home) throw new FlightError("preflightFailed", { itemKeys: ["homePoint"] });
  const { mission, waypoints } = session;
  const { blockers } = evaluateSafety({ mission, waypoints, home, altitudeLimitM, profile });
  if (blockers.length > 0) throw new FlightError("safetyBlocked", { blockers });
}

/** Sends the safety profile and the camera settings, and throws unless the aircraft reads both back unchanged. */
export async function configureAircraft({ session, callLink }, profile) {
  const safetySettings = toSafetySettings(profile);
  await callLink("setSafety", safetySettings);
  const readBack = await callLink("readSafety");
  requireSameValues("safetyMismatch", safetySettings, readBack);

  const cameraSettings = getCameraSettings(session.mission, session.droneModel);
  await callLink("setCamera", cameraSettings);
  const camera = await callLink("readCamera");
  // A camera that lacks the requested shutter speed takes the next faster one, which blurs no more.
  const shutterSpeedDenominator = Math.max(cameraSettings.shutterSpeedDenominator, camera.shutterSpeedDenominator ?? 0);
  requireSameValues("cameraMismatch", { ...cameraSettings, shutterSpeedDenominator }, camera);
  return { readBack, camera };
}

export function resetSafetyCheck(context) {
  context.publish({ safetyCheck: IDLE_SAFETY_CHECK });
}

/** Checks, sends, reads back and stores `profile`, publishing the progress as `safetyCheck`. */
export async function applySafety(context, profile) {
  const { session, store, repositories } = context;
  if (session.flight !== null || session.launch !== null) throw new FlightError("busy");
  const sending = { ...IDLE_SAFETY_CHECK, status: "sending" };
  // An edit during the exchange resets the check, and the result for the old values must not confirm the new ones.
  const isCurrent = () => store.getState().safetyCheck === sending;
  context.publish({ safetyCheck: sending });
  try {
    requireSafeProfile(context, profile);
    const readBacks = await configureAircraft(context, profile);
    if (!isCurrent()) throw new FlightError("cancelled");
    const { obstacleHeightM } = profile;
    const safetyProfile = { missionId: session.mission.id, obstacleHeightM, ...toSafetySettings(profile) };
    await repositories.safetyProfiles.save(safetyProfile);
    session.safetyProfile = safetyProfile;
    if (isCurrent()) context.publish({ safetyCheck: { ...sending, ...readBacks, status: "confirmed" } });
  } catch (cause) {
    const error = context.describeError(cause);
    const readBack = error.code === "safetyMismatch" ? error.params.readBack : null;
    if (isCurrent()) context.publish({ safetyCheck: { ...sending, status: "failed", error, readBack } });
    throw new FlightError(error.code, error.params);
  }
}
