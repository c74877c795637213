import { createContext, useContext } from "react";
import { getMetersPerDp } from "./viewport.js";

/** How far beyond the screen content is drawn, in dp. The viewport follows the camera before this is used up. */
export const OVERSCAN_DP = 128;

export const MapContext = createContext(null);

/**
 * Returns `{ camera, viewport, anchor, reportGesture }` of the enclosing SiteMap. `camera` is a shared value that changes on every
 * frame of a gesture. `viewport` is the recent camera that React has drawn. See MapPlane for `anchor`.
 * `reportGesture(isActive)` tells the map that a drag has started or ended.
 */
export function useMap() {
  return useContext(MapContext);
}

/** Returns the ground length in metres of one dp on the enclosing SiteMap. */
export function useMetersPerDp() {
  return getMetersPerDp(useMap().viewport);
}
