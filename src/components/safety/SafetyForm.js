import { useTranslation } from "react-i18next";
import { useFormatter } from "../../state/useFormatter.js";
import { InlineAlert } from "../InlineAlert.js";
import { describeFinding } from "./describeFinding.js";
import { ObstacleQuestion, SafetyFields } from "./SafetyFields.js";
import { SideView } from "./SideView.js";

/** Edits a safety `profile`, with the side view and the warnings of its `evaluation`. `onChange` receives a patch. */
export function SafetyForm({ evaluation, ...fieldProps }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasBlocker = (blockerCode) => evaluation.blockers.some(({ code }) => code === blockerCode);
  return (
    <>
      <ObstacleQuestion {...fieldProps} />
      <SideView
        {...evaluation.sideView}
        isObstacleKnown={!hasBlocker("obstacleUnanswered")}
        isReturnBlocked={hasBlocker("returnClearance")}
      />
      <SafetyFields {...fieldProps} />
      {evaluation.warnings.map((warning) => (
        <InlineAlert key={warning.code} tone="warning" message={describeFinding(warning, t, formatter)} />
      ))}
    </>
  );
}
