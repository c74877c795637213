import { findDroneModel } from "../../../drone/droneModels.js";
import { isSameDraft } from "./missionDraft.js";

export const isUndrawnAreaError = ({ code }) => code === "tooFewVertices" || code === "missingCenter";

/** Selects the draft as it was before the current drag, for components that need not follow each frame. */
export const selectSettledDraft = ({ editor }) => editor.dragStartDraft ?? editor.draft;

export const selectIsOrbit = ({ editor }) => editor.draft.mode === "orbit";

export const selectIsZoneActive = ({ editor }) => editor.activeShape.kind !== "boundary";

export const selectDroneModel = ({ editor }) => findDroneModel(editor.draft.droneModelId);

export const selectHasUnsavedChanges = ({ editor, savedDraft }) => !isSameDraft(editor.draft, savedDraft);

export const selectHasSavedRoute = ({ savedRoute }) => savedRoute !== null;

export const selectIsEditable = ({ savedMission }) => savedMission.state === "ready" || savedMission.state === "paused";

export const selectIsAreaUndrawn = ({ errors }) => errors.some(isUndrawnAreaError);

/** Selects the error that blocks saving, or null. A value or shape to correct comes before an area to draw. */
export function selectBlockingError({ errors, routeError }) {
  return errors.find((error) => !isUndrawnAreaError(error)) ?? errors[0] ?? routeError;
}

/** Selects whether the draft has a route, or will have one once editing pauses. */
export const selectIsRoutable = (state) => state.route !== null || selectBlockingError(state) === null;

/** Selects the index of the route's last flown waypoint, or -1. */
export function selectFlownEndIndex({ route, savedRoute, savedMission }) {
  if (!route || route !== savedRoute) return -1;
  return (savedMission.state === "completed" ? route.waypoints.length : savedMission.resumeWaypointIndex) - 1;
}

/** Selects the route's projection, or the preview's estimate until there is a route. */
export function selectProjection({ route, routeError, preview }) {
  return routeError ? null : ((route ?? preview)?.projection ?? null);
}
