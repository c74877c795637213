import { createContext, useContext, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { createMissionExecutor } from "../flight/createMissionExecutor.js";
import { useAccount } from "./AccountContext.js";
import { useServices } from "./ServicesContext.js";
import { useSignOutLock } from "./SessionContext.js";
import { useSettings } from "./useSettings.js";

const FlightContext = createContext(null);

/** True from the upload until the mission is closed, so that neither a sign-out nor a pull changes it meanwhile. */
const isMissionActive = (state) => state.phase !== "idle";

/** Supplies the signed-in account's mission executor, which outlives every screen. */
export function FlightProvider({ children }) {
  const { droneLink, clock, createId, crashReporter } = useServices();
  const { repositories } = useAccount();
  const { altitudeLimitM } = useSettings();

  const executor = useMemo(() => {
    const reportError = (error) => crashReporter.captureException(error);
    return createMissionExecutor({ droneLink, repositories, clock, createId, reportError });
  }, [droneLink, repositories, clock, createId, crashReporter]);

  useEffect(() => executor.setAltitudeLimit(altitudeLimitM), [executor, altitudeLimitM]);
  useEffect(() => {
    executor.start();
    return executor.stop;
  }, [executor]);
  useSignOutLock(useStore(executor.store, isMissionActive));

  return <FlightContext.Provider value={executor}>{children}</FlightContext.Provider>;
}

export function useMissionExecutor() {
  return useContext(FlightContext);
}

/** Returns `selector(state)` of the flight store, and renders again only when that value changes. */
export function useFlightStore(selector) {
  return useStore(useMissionExecutor().store, selector);
}
