import { dividePeriod } from "./periods.js";

/**
 * Reads all that the Analytics screen shows for `projectId` (null for all projects) and `period`, at the time `now`.
 * Resolves to `{ hasFlights: false }` if there is no flight in any period.
 */
export async function readAnalytics(analyticsRepository, { projectId, period, now }) {
  const { firstAt, lastAt } = await analyticsRepository.getFlightRange(projectId);
  if (firstAt === null) return { hasFlights: false };

  const { step, intervals } = dividePeriod(period, { now, firstAt, lastAt });
  const filter = { projectId, startAt: intervals[0].startAt, endAt: intervals.at(-1).endAt };
  return {
    hasFlights: true,
    projectId,
    period,
    lastAt,
    step,
    totals: await analyticsRepository.getTotals(filter),
    intervals: await analyticsRepository.listByInterval(projectId, intervals),
    breakdown: await analyticsRepository.listBreakdown(filter),
  };
}
