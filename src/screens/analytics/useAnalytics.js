import { keepPreviousData } from "@tanstack/react-query";
import { useServices } from "../../state/ServicesContext.js";
import { useLocalQuery } from "../../state/useLocalQuery.js";
import { readAnalytics } from "./readAnalytics.js";

/** Queries `readAnalytics`. The previous figures stay on screen while another project or period loads. */
export function useAnalytics({ projectId, period }) {
  const { clock } = useServices();
  return useLocalQuery(
    ["flights", "analytics", projectId, period],
    ({ analytics }) => readAnalytics(analytics, { projectId, period, now: clock.now() }),
    { placeholderData: keepPreviousData },
  );
}
