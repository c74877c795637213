import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";
import { BlockerAlert } from "../../components/safety/BlockerAlert.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { describeFlightError } from "../flight/describeFlightError.js";

const PLAN_BLOCKER_CODES = ["missionAboveLimit", "missionClearance"];

function ReadBackAlert({ readBack, camera }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const message = t("safety.readBack", {
    rthAlt: formatQuantity("length", readBack.rthAltM),
    battery: formatQuantity("percent", readBack.lowBatteryPct),
    geofence: formatQuantity("length", readBack.maxDistanceM),
    action: t(`common.signalLossActions.${readBack.signalLossAction}`),
    aspectRatio: camera.aspectRatio,
    shutter: camera.shutterSpeedDenominator,
  });
  return <InlineAlert testID="safety-read-back" tone="success" title={t("safety.confirmedTitle")} message={message} />;
}

/** Shows the first that exists: the `blocker`, the error of the read-back or of the take-off, or the read-back. */
export function SafetyAdvice({ blocker, takeOffError, onFix }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mission = useFlightStore((state) => state.mission);
  const safetyCheck = useFlightStore((state) => state.safetyCheck);
  if (blocker) {
    const planAction = PLAN_BLOCKER_CODES.includes(blocker.code)
      ? { label: t("preflight.openPlan"), onPress: () => resetToMission(navigation, "MissionPlanner", mission) }
      : undefined;
    return <BlockerAlert blocker={blocker} onFix={onFix} action={planAction} />;
  }
  const isConfirmed = safetyCheck.status === "confirmed";
  const errorText = describeFlightError(isConfirmed ? takeOffError : safetyCheck.error, t);
  if (errorText) return <InlineAlert tone="error" message={errorText} />;
  return isConfirmed && <ReadBackAlert {...safetyCheck} />;
}
