import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DialogCard } from "../../components/DialogCard.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { selectIsParked } from "./flightSelectors.js";

/** Explains a take-off whose `step`, "upload" or "start", an app restart interrupted. Pre-flight must be repeated. */
export function InterruptedLaunchDialog({ step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mission = useFlightStore((state) => state.mission);
  const isGapReflight = useFlightStore((state) => state.isGapReflight);
  const isParked = useFlightStore(selectIsParked);
  const messageName = step === "start" && isParked ? "onGround" : step;
  const mayBeFlying = messageName === "start";
  const actions = [
    // Pre-flight closes the recovered session, which is what follows a drone that did take off.
    !mayBeFlying && {
      label: t("flight.interrupted.openPreflight"),
      onPress: () => resetToMission(navigation, "Preflight", mission, { isGapReflight }),
    },
    { label: t("flight.notStarted.leave"), variant: "secondary", onPress: navigation.goBack },
  ];
  return (
    <DialogCard
      icon="alert-circle-outline"
      tone={mayBeFlying ? "error" : "warning"}
      title={t(mayBeFlying ? "flight.notConfirmed.title" : "flight.interrupted.title")}
      message={t(`flight.interrupted.${messageName}`)}
      actions={actions}
    />
  );
}
