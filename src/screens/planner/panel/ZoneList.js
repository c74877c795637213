import { useTranslation } from "react-i18next";
import { OptionRow } from "../../../components/OptionRow.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { usePlannerStore } from "../PlannerContext.js";
import { useExclusionShapes } from "../useExclusionShapes.js";

/** One row for each exclusion zone and hole, which opens it for editing. */
export function ZoneList() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { dispatch } = usePlannerStore();
  return useExclusionShapes().map(({ shape, title, heightM }) => (
    <OptionRow
      key={title}
      icon="hand-left-outline"
      tone="error"
      title={title}
      description={
        heightM === null
          ? t("planner.zone.noHeight")
          : t("planner.zone.heightSummary", { height: formatQuantity("length", heightM) })
      }
      onPress={() => dispatch({ type: "selectShape", shape })}
    />
  ));
}
