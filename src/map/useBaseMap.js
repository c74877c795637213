import { useEffect, useState } from "react";
import { useServices } from "../state/ServicesContext.js";
import { useIsOnline } from "../state/useIsOnline.js";
import { useSettings } from "../state/useSettings.js";
import { TileMap } from "./TileMap.js";

/** Without Google Play services, or where Google is unreachable, its map reports no error and never loads. */
export const GOOGLE_READY_TIMEOUT_MS = 8000;

/** The services of an app in which Google's map has timed out, so that later screens do not wait for it again. */
const servicesWithoutGoogle = new WeakSet();

/** Returns `{ BaseMap, onReady }`: the map component to draw with, which does not change while `isGestureActive`. */
export function useBaseMap(isGestureActive) {
  const services = useServices();
  const { GoogleMap, clock } = services;
  const { mapProvider } = useSettings();
  const isOnline = useIsOnline();
  const [googleStatus, setGoogleStatus] = useState(servicesWithoutGoogle.has(services) ? "timedOut" : "loading");

  const prefersGoogle = Boolean(GoogleMap) && mapProvider === "google" && isOnline && googleStatus !== "timedOut";
  const [usesGoogle, setUsesGoogle] = useState(prefersGoogle);
  if (usesGoogle !== prefersGoogle && !isGestureActive) setUsesGoogle(prefersGoogle);

  useEffect(() => {
    if (!usesGoogle || googleStatus !== "loading") return undefined;
    const timer = clock.setTimeout(() => {
      servicesWithoutGoogle.add(services);
      setGoogleStatus("timedOut");
    }, GOOGLE_READY_TIMEOUT_MS);
    return () => clock.clearTimeout(timer);
  }, [usesGoogle, googleStatus, clock, services]);

  return { BaseMap: usesGoogle ? GoogleMap : TileMap, onReady: () => setGoogleStatus("ready") };
}
