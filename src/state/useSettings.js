import { useContext } from "react";
import { useStore } from "zustand";
import { SessionContext } from "./SessionContext.js";

/** Returns the account's settings, or the defaults with the Sign-in screen's language while signed out. */
export function useSettings() {
  return useStore(useContext(SessionContext).store, (state) => state.settings);
}

/** Returns `updateSettings(changes)`, which resolves once `useSettings` returns the new values. */
export function useUpdateSettings() {
  return useContext(SessionContext).updateSettings;
}
