import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { selectIsAreaUndrawn, selectIsRoutable } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";

function BatteryWarning() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const advice = usePlannerState((state) => (selectIsRoutable(state) ? state.batteryAdvice : null));
  const lowBatteryPct = usePlannerState((state) => state.context.lowBatteryPct);
  if (!advice) return null;
  if (!advice.isFeasible) {
    return <InlineAlert tone="warning" icon="battery-dead-outline" message={t("planner.warnings.outOfReach")} />;
  }
  const threshold = formatQuantity("percent", lowBatteryPct);
  const message = t("planner.warnings.bringBatteries", { count: advice.batteries, threshold });
  return <InlineAlert icon="battery-half-outline" message={message} />;
}

/** What the pilot should know about a plan that can still be saved. */
export function PlanWarnings() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const warnings = usePlannerState((state) => state.warnings);

  function getAlertProps({ code, params }) {
    if (code !== "speedCapped") {
      return { message: t(`planner.warnings.${code}`, { limit: formatQuantity("length", params.limitM) }) };
    }
    const speed = formatQuantity("speed", params.speedMs);
    return { icon: "speedometer-outline", message: t(`planner.warnings.speedCapped.${params.limitedBy}`, { speed }) };
  }

  return (
    <>
      {warnings.map((warning) => (
        <InlineAlert key={warning.code} tone="warning" {...getAlertProps(warning)} />
      ))}
      <BatteryWarning />
    </>
  );
}

function selectIsGroundUnanswered({ editor, context }) {
  return context.jobType !== "objectModel" && (editor.draft.highestGroundM ?? context.projectHighestGroundM) === null;
}

/** Once an area is drawn, asks for the height of its highest ground until the project or the mission has one. */
export function HighestGroundPrompt({ onPress }) {
  const { t } = useTranslation();
  const isAsked = usePlannerState((state) => selectIsGroundUnanswered(state) && !selectIsAreaUndrawn(state));
  if (!isAsked) return null;
  return (
    <InlineAlert
      tone="warning"
      icon="trending-up-outline"
      message={t("planner.ground.question")}
      action={{ label: t("planner.ground.answer"), onPress }}
    />
  );
}
