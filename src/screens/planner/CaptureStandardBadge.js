import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../components/StatusBadge.js";
import { useLayout } from "../../components/useLayout.js";
import { selectIsRoutable } from "./editor/selectors.js";
import { usePlannerState } from "./PlannerContext.js";

/** In a narrower window the full label would crowd out the title, with which the badge shares a row. */
const FULL_LABEL_MIN_WIDTH = 1100;

/** The tone and icon of each status of the capture standard. */
export const STANDARD_STYLES = {
  pass: { tone: "success", icon: "shield-checkmark" },
  warn: { tone: "warning", icon: "help-circle" },
  fail: { tone: "error", icon: "alert-circle" },
};

/** Shows the latest result of the capture standard, once the mission has a route. */
export function CaptureStandardBadge({ onPress }) {
  const { t } = useTranslation();
  const status = usePlannerState((state) => (selectIsRoutable(state) ? state.standard?.status : undefined));
  const { width, hasSidePanel } = useLayout();
  if (!status) return null;
  const labelGroup = hasSidePanel && width < FULL_LABEL_MIN_WIDTH ? "shortBadge" : "badge";
  return (
    <StatusBadge
      testID="capture-standard"
      isSolid
      label={t(`planner.standard.${labelGroup}.${status}`)}
      onPress={onPress}
      {...STANDARD_STYLES[status]}
    />
  );
}
