import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DialogCard } from "../../components/DialogCard.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { selectIsOnGround, selectMayHaveTakenOff } from "./flightSelectors.js";
import { GroundDialog } from "./GroundDialog.js";
import { InterruptedLaunchDialog } from "./InterruptedLaunchDialog.js";

function QuestionDialog({ question, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { missionId } = useRoute().params;
  const executor = useMissionExecutor();
  const mayHaveTakenOff = useFlightStore(selectMayHaveTakenOff);
  const isLinkLost = useFlightStore((state) => state.isLinkLost) || mayHaveTakenOff;
  const cancelAction = { label: t("common.cancel"), variant: "secondary", onPress: onClose };
  const createDangerAction = (label, run) => ({
    label,
    variant: "danger",
    onPress() {
      onClose();
      run();
    },
  });

  async function endFlight() {
    const { error } = await executor.close();
    if (error?.code === "droneAirborne") return;
    if (mayHaveTakenOff) navigation.goBack();
    else navigation.replace("FlightSummary", { missionId });
  }

  const propsByQuestion = {
    abort: {
      icon: "stop-circle-outline",
      actions: [createDangerAction(t("flight.abort"), executor.abort), cancelAction],
    },
    land: {
      icon: "warning-outline",
      actions: [createDangerAction(t("flight.emergencyLand"), executor.emergencyLand), cancelAction],
    },
    leave: {
      icon: "navigate-outline",
      tone: "warning",
      title: t(isLinkLost ? "flight.leaveDialog.linkLostTitle" : "flight.leaveDialog.title"),
      message: t(isLinkLost ? "flight.leaveDialog.linkLostMessage" : "flight.leaveDialog.message"),
      actions: [
        { label: t("flight.leaveDialog.stay"), onPress: onClose },
        isLinkLost && createDangerAction(t("flight.leaveDialog.leave"), endFlight),
      ],
    },
  };
  return (
    <DialogCard
      tone="error"
      title={t(`flight.${question}Dialog.title`)}
      message={t(`flight.${question}Dialog.message`)}
      {...propsByQuestion[question]}
    />
  );
}

/** Returns the dialog that the Flight screen shows beside its buttons, or null. `question` is the pilot's own. */
export function useFlightDialog(question, onQuestionChange) {
  const { t } = useTranslation();
  const isOnGround = useFlightStore(selectIsOnGround);
  const hasOutcome = useFlightStore((state) => state.outcome !== null);
  const interruptedLaunchStep = useFlightStore((state) => state.interruptedLaunchStep);
  const lowBatteryIndex = useFlightStore((state) =>
    state.pauseReason === "lowBattery" && state.isAirborne ? state.batteryIndex : null,
  );
  const [acknowledgedBatteryIndex, setAcknowledgedBatteryIndex] = useState(null);

  if (hasOutcome && isOnGround) return null;
  if (question !== null) {
    return <QuestionDialog question={question} onClose={() => onQuestionChange(null)} />;
  }
  if (interruptedLaunchStep !== null) return <InterruptedLaunchDialog step={interruptedLaunchStep} />;
  if (isOnGround) return <GroundDialog onAbort={() => onQuestionChange("abort")} />;
  if (lowBatteryIndex === null || lowBatteryIndex === acknowledgedBatteryIndex || hasOutcome) return null;
  const actions = [{ label: t("flight.understood"), onPress: () => setAcknowledgedBatteryIndex(lowBatteryIndex) }];
  return (
    <DialogCard
      icon="battery-half-outline"
      tone="warning"
      title={t("flight.lowBattery.title")}
      message={t("flight.lowBattery.message")}
      actions={actions}
    />
  );
}
