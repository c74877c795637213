import { LIMITS } from "../../planning/limits.js";
import { FlightError } from "../FlightError.js";
import { describeSession } from "./describeSession.js";
import { createFlightStore } from "./flightStore.js";
import { createWriteQueue } from "./writeQueue.js";

/** Returns what the executor's modules share: its dependencies, the store, the write queue and the open session. */
export function createExecutorContext(dependencies) {
  const { droneLink, clock, reportError } = dependencies;
  const store = createFlightStore();

  const context = {
    ...dependencies,
    store,
    altitudeLimitM: LIMITS.altitudeLimitM.default,
    session: null,
    latestIntent: null,
    recentSamples: [],
    isStopped: false,

    writeQueue: createWriteQueue({
      clock,
      isStopped: () => context.isStopped,
      onStatusChange(error) {
        if (error !== null) reportError(error);
        context.publish({ hasSaveError: error !== null });
      },
    }),

    /** Publishes `changes` and the session's present state as one store update. */
    publish(changes = {}) {
      const state = { ...store.getState(), ...changes };
      store.setState(context.session ? Object.assign(state, describeSession(context.session, state)) : state, true);
    },

    /** Returns the last telemetry sample, or null if it may be out of date. */
    getLiveSample() {
      const { telemetry, isTelemetryStale } = store.getState();
      return isTelemetryStale ? null : telemetry;
    },

    /** Sends a DroneLink command. A failure becomes a FlightError that names the command. */
    async callLink(command, ...parameters) {
      if (context.isStopped) throw new FlightError("cancelled", { command });
      try {
        return await droneLink[command](...parameters);
      } catch (error) {
        if (error.name !== "DroneLinkError") reportError(error);
        throw new FlightError(error.name === "DroneLinkError" ? error.code : "refused", { command });
      }
    },

    /** Returns `{ code, params }` for a screen. Whatever is not a FlightError came from the database, and is reported. */
    describeError(error) {
      if (error instanceof FlightError) return { code: error.code, params: error.params };
      reportError(error);
      return { code: "storageFailed", params: {} };
    },
  };
  return context;
}
