import { QueryClient } from "@tanstack/react-query";

/** A flight commits several times a second. Its rows are reloaded at most once in this interval. */
export const PROGRESS_REFRESH_INTERVAL_MS = 1000;

/** For each topic that a transaction marks, the first elements of the query keys that it makes stale. */
const QUERY_ROOTS_BY_TOPIC = {
  projects: ["projects", "missions", "flights", "outbox"],
  missions: ["missions", "projects", "flights", "outbox"],
  flights: ["flights", "missions", "projects"],
  photos: ["photos", "missions"],
  flightProgress: ["flights", "missions"],
  outboxEntries: ["outbox", "missions", "projects"],
  syncResults: ["outbox", "missions", "projects"],
};

const THROTTLED_TOPICS = ["flightProgress", "outboxEntries"];

/** Queries read SQLite, so they run offline and stay fresh until `refreshQueriesOnChange` says otherwise. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** A topic such as "waypoints:<missionId>" names its query key. */
const getQueryKeys = (topic) => QUERY_ROOTS_BY_TOPIC[topic]?.map((root) => [root]) ?? [topic.split(":")];

/** Reloads the queries that each commit to `database` affects. Returns the unsubscribe function. */
export function refreshQueriesOnChange({ queryClient, database, clock }) {
  const throttledTopics = new Set();
  let timerId = null;

  function refreshQueries(topics) {
    const queryKeys = topics.flatMap(getQueryKeys);
    const predicate = (query) => queryKeys.some((key) => key.every((part, index) => part === query.queryKey[index]));
    queryClient.invalidateQueries({ predicate });
  }

  function refreshThrottledQueries() {
    timerId = null;
    refreshQueries([...throttledTopics]);
    throttledTopics.clear();
  }

  const unsubscribe = database.subscribe((changedTopics) => {
    const immediateTopics = [];
    for (const topic of changedTopics) {
      if (THROTTLED_TOPICS.includes(topic)) throttledTopics.add(topic);
      else immediateTopics.push(topic);
    }
    refreshQueries(immediateTopics);
    if (throttledTopics.size > 0) timerId ??= clock.setTimeout(refreshThrottledQueries, PROGRESS_REFRESH_INTERVAL_MS);
  });

  return () => {
    unsubscribe();
    clock.clearTimeout(timerId);
  };
}
