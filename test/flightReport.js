import { buildFlightReport } from "../src/formats/report/buildFlightReport.js";
import { reviewMission } from "../src/formats/report/reviewMission.js";
import { createFormatter } from "../src/utils/createFormatter.js";
import { computeCoverage } from "./computeCoverage.js";

/** Returns a function that builds the report of `record`, a result of `createFlownMission`, as the summary does. */
export function prepareFlightReport(record, { t, units = "metric" }) {
  const createdAt = record.flights.at(-1).endedAt;
  const formatter = createFormatter({ t, units, getNow: () => createdAt });
  const review = reviewMission(record);
  const coverage =
    record.mission.mode === "orbit" ? null : computeCoverage({ ...record, droneModel: review.droneModel });
  return () => buildFlightReport({ ...record, review, coverage, createdAt, t, formatter, units });
}
