import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { Text } from "../../../components/Text.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { isUndrawnAreaError, selectBlockingError } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";

/** Returns the text of a validation or routing error, in the user's language and units. */
export function describePlanError({ code, field, params }, t, { formatQuantity }) {
  return t(`planner.errors.${code}`, {
    field: code === "outOfRange" ? t(`planner.fields.${field}`) : undefined,
    min: params.min,
    max: formatQuantity("count", params.max),
    photos: formatQuantity("count", params.photoCount),
    area: formatQuantity("area", params.areaM2),
    maxArea: formatQuantity("area", params.maxAreaM2, 0),
    topAltitude: formatQuantity("length", params.topAltitudeM),
    maxAltitude: formatQuantity("length", params.maxAltitudeM),
    number: params.zoneIndex + 1,
  });
}

/** Says why the mission cannot be saved. An area that is not drawn yet is a next step, not an error. */
export function BlockingErrorAlert() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const error = usePlannerState(selectBlockingError);
  if (!error) return null;
  const message = describePlanError(error, t, formatter);
  if (!isUndrawnAreaError(error)) return <InlineAlert testID="plan-error" tone="error" message={message} />;
  return (
    <Text variant="caption" className="text-center text-muted">
      {message}
    </Text>
  );
}
