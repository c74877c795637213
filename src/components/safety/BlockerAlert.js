import { useTranslation } from "react-i18next";
import { useFormatter } from "../../state/useFormatter.js";
import { InlineAlert } from "../InlineAlert.js";
import { describeFinding } from "./describeFinding.js";

/** Says how to clear a `blocker` of `evaluateSafety`. Its button calls `onFix(blocker.fix)`, or else is `action`. */
export function BlockerAlert({ blocker, onFix, action }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fixAction = blocker.fix && {
    label: t("safety.applyFix", { value: formatter.formatQuantity("length", Object.values(blocker.fix)[0]) }),
    onPress: () => onFix(blocker.fix),
  };
  return (
    <InlineAlert
      tone={blocker.code === "obstacleUnanswered" ? "info" : "error"}
      message={describeFinding(blocker, t, formatter)}
      action={fixAction ?? action}
    />
  );
}
