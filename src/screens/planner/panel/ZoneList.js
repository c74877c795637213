import { useTranslation } from "react-i18next";
import { OptionRow } from "../../../components/OptionRow.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { useDraftField, usePlannerStore } from "../PlannerContext.js";

/** One row for each drawn exclusion zone, which opens it for editing. */
export function ZoneList() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { dispatch } = usePlannerStore();
  return useDraftField("exclusionZones").map(({ heightM }, index) => (
    <OptionRow
      key={index}
      icon="hand-left-outline"
      tone="error"
      title={t("planner.zone.title", { number: index + 1 })}
      description={
        heightM === undefined || heightM === null
          ? t("planner.zone.noHeight")
          : t("planner.zone.heightSummary", { height: formatQuantity("length", heightM) })
      }
      onPress={() => dispatch({ type: "selectShape", shape: { kind: "zone", index } })}
    />
  ));
}
