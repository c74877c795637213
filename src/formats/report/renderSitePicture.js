import { colors } from "../../components/theme.js";
import { getTurnIndexes } from "../../map/routeTurns.js";
import { getScaleBar } from "../../map/scaleBar.js";
import { getDestination } from "../../planning/geodesy.js";
import { createPolygon, getExclusionRings, getMissionOutline, getRingPoints } from "../../planning/polygons.js";
import { createPlanView } from "../planView.js";
import { html } from "./html.js";

const SIZE = { width: 720, height: 550, padding: 48 };
/** Past this many, photo dots merge into the route and only make the file large. */
const MAX_PHOTO_DOT_COUNT = 3000;
const MAX_LARGE_DOT_COUNT = 800;
const SIGHT_LINE_LENGTH = 18;
const COVERAGE_OPACITY = 0.45;
const BAND_COLORS = { high: colors.coverageGood, medium: colors.coverageLow, low: colors.coverageNone };

/** Returns the report's figure: coverage, boundary, route, photo positions, gaps and home, with a scale and a key. */
export function renderSitePicture({ mission, waypoints, photos, review, coverage, t, formatter, units }) {
  const outline = getMissionOutline(mission);
  const flownWaypoints = waypoints.slice(0, waypoints.length - review.unflownWaypoints.length);
  const [flownTurns, unflownTurns] = [flownWaypoints, review.unflownWaypoints].map(getTurns);
  const framedPoints = getRingPoints(outline.coordinates[0]).concat(flownTurns, unflownTurns, review.home ?? []);
  const view = createPlanView(framedPoints, SIZE);
  const zonePolygons = getExclusionRings(mission).map((ring) => createPolygon(ring));
  const showsPhotoDots = photos.length <= MAX_PHOTO_DOT_COUNT;
  const routeWidth = showsPhotoDots ? 0.7 : 0.3;

  const tracePolygons = (polygons) => polygons.map(view.buildPolygonPath).join("");
  const traceDots = (points) => points.map((point) => `${view.buildLinePath([point])}h0.01`).join("");
  const renderBand = ({ id, polygons }) =>
    html`<path d="${tracePolygons(polygons)}" fill="${BAND_COLORS[id]}" fill-opacity="${COVERAGE_OPACITY}" />`;

  return html`<figure>
    <svg
      viewBox="0 0 ${SIZE.width} ${SIZE.height}"
      role="img"
      aria-label="${t("report.picture")}"
      fill="none"
      fill-rule="evenodd"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      ${coverage ? coverage.bands.map(renderBand) : renderOrbitSightLines(outline, showsPhotoDots ? photos : [], view)}
      <path
        d="${tracePolygons(zonePolygons)}"
        fill="${colors.errorTint}"
        stroke="${colors.error}"
        stroke-dasharray="4 3"
      />
      <path d="${view.buildPolygonPath(outline)}" stroke="${colors.primary}" stroke-width="2" />
      <path d="${view.buildLinePath(flownTurns)}" stroke="${colors.muted}" stroke-width="${routeWidth}" />
      <path
        d="${view.buildLinePath(unflownTurns)}"
        stroke="${colors.outline}"
        stroke-width="${routeWidth}"
        stroke-dasharray="3 4"
      />
      <path
        d="${showsPhotoDots && traceDots(photos)}"
        stroke="${colors.ink}"
        stroke-width="${photos.length > MAX_LARGE_DOT_COUNT ? 1.8 : 3.2}"
      />
      <path
        d="${traceDots(review.missedWaypoints)}"
        stroke="${colors.emergency}"
        stroke-width="${showsPhotoDots ? 6 : 3}"
      />
      ${review.home && renderHome(view.toPicture(review.home), t)}
      ${renderScaleBar(getScaleBar(view.metersPerUnit, units), formatter)} ${renderNorthArrow(t)}
    </svg>
    <figcaption>
      ${renderKey(colors.primary, t("report.key.boundary"))}
      ${showsPhotoDots && renderKey(colors.ink, t("report.key.photo"))}
      ${review.missedWaypoints.length > 0 && renderKey(colors.emergency, t("report.key.missedPhoto"))}
      ${zonePolygons.length > 0 && renderKey(colors.errorTint, t("report.key.zone"))}
      <span class="grow"></span>
      ${coverage && renderCoverageKey(t)}
    </figcaption>
  </figure>`;
}

function getTurns(waypoints) {
  return waypoints.length === 0 ? [] : getTurnIndexes(waypoints).map((index) => waypoints[index]);
}

/** Draws the direction in which each photo looks. */
function renderOrbitSightLines(outline, photos, view) {
  const lengthM = SIGHT_LINE_LENGTH * view.metersPerUnit;
  const sightLines = photos.map((photo) =>
    view.buildLinePath([photo, getDestination(photo, photo.headingDeg, lengthM)]),
  );
  return html`<path d="${view.buildPolygonPath(outline)}" fill="${colors.primaryTint}" />
    <path d="${sightLines}" stroke="${colors.primary}" stroke-width="0.7" />`;
}

function renderKey(color, label, opacity = 1) {
  return html`<span><i class="swatch" style="background: ${color}; opacity: ${opacity}"></i>${label}</span>`;
}

function renderCoverageKey(t) {
  const keys = Object.entries(BAND_COLORS).map(([id, color]) =>
    renderKey(color, t(`map.coverage.${id}`), COVERAGE_OPACITY),
  );
  return html`<b>${t("map.coverage.title")}</b>${keys}`;
}

function renderHome({ x, y }, t) {
  return html`<g transform="translate(${x} ${y})">
    <rect
      x="-9"
      y="-9"
      width="18"
      height="18"
      rx="5"
      fill="${colors.home}"
      stroke="${colors.white}"
      stroke-width="1.5"
    />
    <text y="4" text-anchor="middle" font-size="11" font-weight="700" fill="${colors.white}"
      >${t("map.markers.homeLetter")}</text
    >
  </g>`;
}

function renderNorthArrow(t) {
  return html`<g transform="translate(${SIZE.width - 24} 22)" fill="${colors.ink}">
    <text text-anchor="middle" font-size="11" font-weight="700">${t("report.northSymbol")}</text>
    <path d="M0 6L6 24L0 20L-6 24Z" />
  </g>`;
}

function renderScaleBar({ lengthM, widthDp }, formatter) {
  const width = Math.round(widthDp);
  return html`<g transform="translate(16 ${SIZE.height - 16})">
    <path d="M0 -5V0H${width}V-5" stroke="${colors.ink}" stroke-width="1.2" />
    <text x="${width + 7}" font-size="10" fill="${colors.ink}">${formatter.formatQuantity("distance", lengthM)}</text>
  </g>`;
}
