import { usePreventRemove } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { CrashNotice, ErrorBoundary } from "../../components/ErrorBoundary.js";
import { playOutcomeHaptic } from "../../components/haptics.js";
import { LoadingState } from "../../components/LoadingState.js";
import { ScreenBackground } from "../../components/ScreenBackground.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { FlightButtons } from "./FlightButtons.js";
import { selectCanAbort, selectCanLeave, selectIsOnGround } from "./flightSelectors.js";
import { FlightView } from "./FlightView.js";
import { useCommandStatus } from "./useCommandStatus.js";

/** What remains if the map or the panel crashes: the pilot keeps the flight buttons. */
function CrashFallback({ onReload }) {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const commandStatus = useCommandStatus();
  const [isConfirmingLand, setIsConfirmingLand] = useState(false);
  return (
    <ScreenBackground>
      <CrashNotice onReload={onReload} />
      <View className="w-full max-w-md gap-2 self-center p-4">
        {commandStatus}
        <FlightButtons onRequestLand={() => setIsConfirmingLand(true)} />
      </View>
      <ConfirmDialog
        visible={isConfirmingLand}
        isDestructive
        icon="warning-outline"
        title={t("flight.landDialog.title")}
        message={t("flight.landDialog.message")}
        confirmLabel={t("flight.emergencyLand")}
        onDismiss={() => setIsConfirmingLand(false)}
        onConfirm={() => {
          setIsConfirmingLand(false);
          executor.emergencyLand();
        }}
      />
    </ScreenBackground>
  );
}

/** The route that shows the flight of the executor's open mission: `{ missionId }`. */
export function FlightScreen({ navigation, route }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { missionId } = route.params;
  const executor = useMissionExecutor();
  const isMissionOpen = useFlightStore((state) => state.mission?.id === missionId);
  const isOnGround = useFlightStore(selectIsOnGround);
  const canAbort = useFlightStore(selectCanAbort);
  const canLeave = useFlightStore(selectCanLeave);
  const outcome = useFlightStore((state) => state.outcome);
  // The question that the pilot has raised: "leave", "abort", "land" or null.
  const [question, setQuestion] = useState(null);
  const isQuestionObsolete = question === "abort" ? !canAbort : canLeave;
  if (question !== null && isQuestionObsolete) setQuestion(null);

  usePreventRemove(isMissionOpen, async ({ data }) => {
    if (!selectCanLeave(executor.store.getState())) return setQuestion("leave");
    const { error } = await executor.close();
    if (error?.code !== "droneAirborne") navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isOnGround || outcome === null) return;
    playOutcomeHaptic(outcome === "completed" ? "success" : "warning");
    navigation.replace("FlightSummary", { missionId });
  }, [isOnGround, outcome, navigation, missionId]);

  if (!isMissionOpen) {
    return (
      <ScreenBackground>
        <LoadingState />
      </ScreenBackground>
    );
  }
  return (
    <ErrorBoundary renderFallback={(reload) => <CrashFallback onReload={reload} />}>
      <FlightView question={question} onQuestionChange={setQuestion} />
    </ErrorBoundary>
  );
}
