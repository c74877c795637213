import { useTranslation } from "react-i18next";
import { getShapeHeightM, listExclusionShapes } from "./editor/shapes.js";
import { useDraftField } from "./PlannerContext.js";

/** Returns the name of the exclusion zone or hole `shape` in the user's language. */
export function getShapeTitle({ kind, index }, t) {
  return t(kind === "hole" ? "planner.zone.holeTitle" : "planner.zone.title", { number: index + 1 });
}

/** Returns the draft's exclusion zones and holes as `{ shape, title, heightM }`. */
export function useExclusionShapes() {
  const { t } = useTranslation();
  const draft = {
    mode: useDraftField("mode"),
    polygon: useDraftField("polygon"),
    exclusionZones: useDraftField("exclusionZones"),
  };
  return listExclusionShapes(draft).map((shape) => ({
    shape,
    title: getShapeTitle(shape, t),
    heightM: getShapeHeightM(draft, shape),
  }));
}
