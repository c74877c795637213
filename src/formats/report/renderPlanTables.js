import { checkCaptureStandard } from "../../planning/captureStandard.js";
import { getShutterDenominator } from "../../planning/camera.js";
import { getCenter } from "../../planning/geodesy.js";
import { getMissionOutline, getRingPoints } from "../../planning/polygons.js";
import { html } from "./html.js";

const STATUS_TONES = { pass: "success", warn: "warning", fail: "error" };

/** Returns the section with the aircraft, the pattern and the camera's settings. */
export function renderCaptureSettings({ mission, review: { droneModel }, t, formatter }) {
  const { formatQuantity, formatCoordinates } = formatter;
  const { projection } = mission;
  const isOrbit = mission.mode === "orbit";
  const formatPct = (pct) => formatQuantity("percent", pct);
  return renderValues("settings", t, {
    drone: droneModel.name,
    mode: t(`common.modes.${mission.mode}`),
    center: formatCoordinates(getCenter(getRingPoints(getMissionOutline(mission).coordinates[0]))),
    [isOrbit ? "radius" : "area"]: isOrbit
      ? formatQuantity("length", mission.radiusM)
      : formatQuantity("area", projection.areaM2),
    altitude: formatQuantity("length", mission.altitudeM),
    gsd: formatQuantity("gsd", projection.gsdCm),
    frontOverlap: formatPct(mission.frontOverlapPct),
    ...(!isOrbit && { sideOverlap: formatPct(mission.sideOverlapPct) }),
    gimbalPitch: (mission.mode === "doubleGrid" ? [-90, mission.gimbalPitchDeg] : [mission.gimbalPitchDeg])
      .map((pitchDeg) => formatQuantity("angle", pitchDeg))
      .join(" / "),
    speed: formatQuantity("speed", projection.speedMs),
    shutter: t("report.shutterSpeed", { denominator: getShutterDenominator(mission, droneModel) }),
    [isOrbit ? "rings" : "lines"]: formatQuantity("count", projection.lineCount),
    distance: formatQuantity("distance", projection.distanceM),
  });
}

/** Returns the section with the job type's capture standard, whose coverage check uses the photos taken. */
export function renderCaptureStandard({ project, mission, review: { droneModel }, coverage, t, formatter }) {
  const { checks } = checkCaptureStandard({
    mission: { ...mission, highestGroundM: mission.highestGroundM ?? project.highestGroundM },
    droneModel,
    jobType: project.jobType,
    coverage,
  });
  const renderCheck = ({ code, status, params }) => {
    const heightM = params.highestGroundM ?? params.objectHeightM;
    const values = {
      ...params,
      height: formatter.formatQuantity("length", heightM),
      mode: params.mode && t(`common.modes.${params.mode}`),
    };
    return html`<tr>
      <td>
        ${t(`report.checks.${code}.title`)}<br />
        <small class="muted"
          >${t(status === "warn" ? "report.heightNotRecorded" : `report.checks.${code}.result`, values)}</small
        >
      </td>
      <td class="number"><span class="badge ${STATUS_TONES[status]}">${t(`report.checkStatuses.${status}`)}</span></td>
    </tr>`;
  };
  return html`<section>
    <h2>${t("report.standard")}</h2>
    <table>
      ${checks.map(renderCheck)}
    </table>
    <p class="note">${t("report.standardNote")}</p>
  </section>`;
}

/** Returns the section with the settings that the pilot confirmed in the safety wizard. */
export function renderSafetyProfile({ safetyProfile, t, formatter: { formatQuantity } }) {
  if (!safetyProfile) {
    return html`<section>
      <h2>${t("report.safety.title")}</h2>
      <p class="muted">${t("report.notRecorded")}</p>
    </section>`;
  }
  const { rthAltM, lowBatteryPct, maxDistanceM, signalLossAction, obstacleHeightM } = safetyProfile;
  return renderValues("safety", t, {
    obstacle: obstacleHeightM === 0 ? t("report.noObstacle") : formatQuantity("length", obstacleHeightM),
    rthAltitude: formatQuantity("length", rthAltM),
    lowBattery: formatQuantity("percent", lowBatteryPct),
    geofence: formatQuantity("length", maxDistanceM),
    signalLoss: t(`common.signalLossActions.${signalLossAction}`),
  });
}

function renderValues(sectionKey, t, valuesByKey) {
  const renderRow = ([key, value]) =>
    html`<tr>
      <th>${t(`report.${sectionKey}.${key}`)}</th>
      <td>${value}</td>
    </tr>`;
  return html`<section>
    <h2>${t(`report.${sectionKey}.title`)}</h2>
    <table class="values">
      ${Object.entries(valuesByKey).map(renderRow)}
    </table>
  </section>`;
}
