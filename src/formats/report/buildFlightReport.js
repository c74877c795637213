import { colors } from "../../components/theme.js";
import { buildFileName } from "../text.js";
import { describeGaps, describeHeadlineFigures, STATE_TONES } from "./describeReview.js";
import { html } from "./html.js";
import { renderChecklist, renderFlights } from "./renderFlightTables.js";
import { renderCaptureSettings, renderCaptureStandard, renderSafetyProfile } from "./renderPlanTables.js";
import { renderSitePicture } from "./renderSitePicture.js";
import { REPORT_STYLE } from "./reportStyle.js";

/**
 * Builds the flight report as a self-contained HTML page, in the shape that `printing.sharePdf` takes.
 *
 * @param {object} report `project`, `mission`, `waypoints`, `flights` (at least one), `photos` and `safetyProfile`
 *   (or null) as stored, and:
 * @param {object[][]} report.checklists The ChecklistResults of each flight, in the order of `flights`.
 * @param {object} report.review The result of `reviewMission`.
 * @param {object | null} report.coverage The result of `generateCoverage` for `photos`; null for an orbit.
 * @param {Function} report.t
 * @param {object} report.formatter The result of `createFormatter` for `units`.
 * @param {"metric" | "imperial"} report.units
 * @param {number} report.createdAt Epoch milliseconds.
 * @returns {{ fileName: string, html: string }}
 */
export function buildFlightReport(report) {
  const { mission, t } = report;
  const page = html`<!doctype html>
    <html lang="${t("report.languageTag")}">
      <head>
        <meta charset="utf-8" />
        <title>${mission.name} – ${t("report.title")}</title>
        <style>
          ${REPORT_STYLE}
        </style>
      </head>
      <body>
        ${renderPageHeader(report)} ${renderTitle(report)} ${renderFigures(report)} ${renderSitePicture(report)}
        ${renderFindings(report)}
        <div class="details">
          <div class="columns">
            <div class="grow">${renderCaptureSettings(report)}</div>
            <div class="grow">${renderCaptureStandard(report)} ${renderSafetyProfile(report)}</div>
          </div>
          ${renderFlights(report)} ${renderChecklist(report)}
        </div>
      </body>
    </html>`;
  return { fileName: buildFileName(mission.name, `-${t("report.fileSuffix")}.pdf`), html: page.text };
}

function renderPageHeader({ createdAt, t, formatter }) {
  return html`<header class="page-header row">
    <svg width="28" height="28" viewBox="0 0 48 48" fill="none" stroke-width="3.4" stroke-linecap="round">
      <rect width="48" height="48" rx="13" fill="${colors.primary}" />
      <path d="M34 14H19a5 5 0 0 0 0 10h10a5 5 0 0 1 0 10H14" stroke="${colors.white}" />
    </svg>
    <span class="brand grow">${t("report.title")}</span>
    <span class="muted">${t("report.created", { date: formatter.formatDatePattern(createdAt, "dateTime") })}</span>
  </header>`;
}

function renderTitle({ project, mission, flights, t, formatter }) {
  const [firstDate, lastDate] = [flights[0], flights[flights.length - 1]].map(({ startedAt }) =>
    formatter.formatDatePattern(startedAt, "date"),
  );
  const date = firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
  const subtitleParts = [t(`common.jobTypes.${project.jobType}`), project.siteLabel, t("report.flown", { date })];
  return html`<div class="row">
    <div class="grow">
      <p class="project">${project.name}</p>
      <h1>${mission.name}</h1>
      <p class="subtitle muted">${subtitleParts.filter(Boolean).join(" · ")}</p>
    </div>
    <span class="badge ${STATE_TONES[mission.state]}">${t(`common.missionStates.${mission.state}`)}</span>
  </div>`;
}

function renderFigures({ mission, review, coverage, t, formatter }) {
  const figures = [
    ...describeHeadlineFigures({ mission, summary: review.summary, coverage, t, formatter }),
    { label: t("report.settings.gsd"), ...formatter.getQuantityParts("gsd", mission.projection.gsdCm) },
  ];
  const renderFigure = ({ label, value, unit }) =>
    html`<div class="metric muted">${label}<br /><b>${value}</b> ${unit}</div>`;
  return html`<div class="metrics">${figures.map(renderFigure)}</div>`;
}

function renderFindings({ mission, review: { gaps, pendingPhotoCount, summary, unflownPhotoCount }, coverage, t }) {
  const renderFinding = (tone, title, text) => html`<p class="finding ${tone}"><b>${title}</b>${text}</p>`;
  const gapText = gaps.length > 0 && describeGaps(gaps, { mission, t });
  return html`
    ${gapText && renderFinding("warning", gapText.title, gapText.lines.join(" · "))}
    ${unflownPhotoCount > 0 && renderFinding("warning", t("summary.unflown", { count: unflownPhotoCount }))}
    ${pendingPhotoCount > 0 && renderFinding("warning", t("summary.photosPending", { count: pendingPhotoCount }))}
    ${summary.gapCount === 0 && renderFinding("success", t("summary.noGaps"), t("summary.noGapsHelp"))}
    <p class="note">${coverage && t("report.coverageNote")} ${t("report.positionNote")}</p>
  `;
}
