import { createContext, useContext } from "react";

export const MapInsetsContext = createContext({ top: 0, right: 0, bottom: 0, left: 0 });

/** Returns the dp at each edge of the map that panels and controls hide. */
export function useMapInsets() {
  return useContext(MapInsetsContext);
}

/** The `{ width, height }` in dp that a thumbnail also hides at the bottom left, inside the insets; or null. */
export const MapCornerContext = createContext(null);
