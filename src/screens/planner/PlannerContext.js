import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const PlannerContext = createContext(null);

/** Returns the store made by `createPlannerStore`. A dialog's children render in a portal and cannot call this. */
export function usePlannerStore() {
  return useContext(PlannerContext);
}

/** Returns `selector(state)`, and renders again only when that value changes. */
export function usePlannerState(selector) {
  return useStore(usePlannerStore(), selector);
}

export function useDraftField(field) {
  return usePlannerState((state) => state.editor.draft[field]);
}
