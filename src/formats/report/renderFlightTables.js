import { BYTES_PER_MB } from "../../utils/units.js";
import { describeFlightEnd, getFlightDurationS } from "./describeReview.js";
import { html } from "./html.js";

const FLIGHTS_PER_CHECKLIST_TABLE = 4;
const RESULT_TONES = { ok: "success", manualOk: "success", warn: "warning", fail: "error" };

/** The checklist's items in reading order, each with the quantity of its stored value, if it is a number. */
const ITEM_QUANTITIES = {
  controller: null,
  model: null,
  gps: "count",
  battery: "percent",
  storage: "bytes",
  compass: null,
  imu: null,
  homePoint: null,
  propellers: null,
  siteClear: null,
  airspace: null,
};

/** Returns the section with one row for each flight. */
export function renderFlights({ flights, t, formatter }) {
  const { formatDatePattern, formatDuration, formatNumber, formatQuantity } = formatter;
  const renderFlight = (flight, index) =>
    html`<tr>
      <td>
        <b>${index + 1}</b> ${flight.isGapReflight && html`<span class="muted">${t("summary.gapReflight")}</span>`}
      </td>
      <td>${formatDatePattern(flight.startedAt, "dateTime")}</td>
      <td>${describeFlightEnd(flight, t)}</td>
      <td class="number">${flight.batteryIndex}</td>
      <td class="number">${formatDuration(getFlightDurationS(flight) ?? NaN)}</td>
      <td class="number">${formatNumber(flight.photosTaken)}</td>
      <td class="number">${formatQuantity("area", flight.areaM2)}</td>
    </tr>`;
  const renderHeader = (className) => (key) => html`<th class="${className}">${t(`report.flights.${key}`)}</th>`;
  return html`<section>
    <h2>${t("summary.flights")}</h2>
    <table>
      <thead>
        <tr>
          ${["flight", "start", "end"].map(renderHeader(""))}
          ${["battery", "duration", "photos", "area"].map(renderHeader("number"))}
        </tr>
      </thead>
      ${flights.map(renderFlight)}
    </table>
  </section>`;
}

/** Returns the section with each flight's pre-flight results. A resume from a hover has none. */
export function renderChecklist(report) {
  const { checklists, t } = report;
  const columns = checklists
    .map((results, index) => ({ flightNumber: index + 1, results }))
    .filter(({ results }) => results.length > 0);
  const tables = [];
  for (let index = 0; index < columns.length; index += FLIGHTS_PER_CHECKLIST_TABLE) {
    tables.push(renderChecklistTable(columns.slice(index, index + FLIGHTS_PER_CHECKLIST_TABLE), report));
  }
  return html`<section>
    <h2>${t("report.checklist.title")}</h2>
    ${tables.length > 0 ? tables : html`<p class="muted">${t("report.notRecorded")}</p>`}
  </section>`;
}

function renderChecklistTable(columns, report) {
  const { t } = report;
  const renderItem = (itemKey) =>
    html`<tr>
      <th>${t(`report.checklist.${itemKey}`)}</th>
      ${columns.map(
        ({ results }) =>
          html`<td>
            ${renderResult(
              results.find((result) => result.itemKey === itemKey),
              report,
            )}
          </td>`,
      )}
    </tr>`;
  return html`<table class="checklist unbroken">
    <thead>
      <tr>
        <th></th>
        ${columns.map(({ flightNumber }) => html`<th>${t("summary.flightNumber", { number: flightNumber })}</th>`)}
      </tr>
    </thead>
    ${Object.keys(ITEM_QUANTITIES).map(renderItem)}
  </table>`;
}

function renderResult(result, { t, formatter }) {
  if (!result) return "–";
  const quantity = ITEM_QUANTITIES[result.itemKey];
  const value = Number.parseFloat(result.value) * (quantity === "bytes" ? BYTES_PER_MB : 1);
  return html`<span class="badge ${RESULT_TONES[result.status]}">${t(`report.resultStatuses.${result.status}`)}</span>
    ${quantity && Number.isFinite(value) && formatter.formatQuantity(quantity, value)}`;
}
