import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../components/StatusBadge.js";
import { selectIsRoutable } from "./editor/selectors.js";
import { usePlannerState } from "./PlannerContext.js";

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
  if (!status) return null;
  return (
    <StatusBadge
      testID="capture-standard"
      isSolid
      label={t(`planner.standard.badge.${status}`)}
      onPress={onPress}
      {...STANDARD_STYLES[status]}
    />
  );
}
