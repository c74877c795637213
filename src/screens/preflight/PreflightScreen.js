import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState.js";
import { MapScreenSkeleton } from "../../components/MapScreenSkeleton.js";
import { ScreenBackground } from "../../components/ScreenBackground.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { describeFlightError } from "../flight/describeFlightError.js";
import { Preflight } from "./Preflight.js";

/** The route that opens a mission in the executor and checks the drone: `{ missionId, isGapReflight? }`. */
export function PreflightScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { missionId, isGapReflight = false } = route.params;
  const executor = useMissionExecutor();
  const isMissionOpen = useFlightStore((state) => state.mission?.id === missionId);
  const [openResult, setOpenResult] = useState(null);

  useEffect(() => {
    executor.open({ missionId, isGapReflight }).then(setOpenResult);
  }, [executor, missionId, isGapReflight]);

  // A failure to connect leaves the mission open, and the checklist explains it.
  if (openResult && isMissionOpen) return <Preflight />;
  if (!openResult?.error) return <MapScreenSkeleton />;

  const { error } = openResult;
  const action =
    error.code === "anotherMissionInFlight"
      ? { label: t("preflight.returnToFlight"), onPress: () => navigation.replace("Flight", error.params) }
      : { label: t("common.back"), onPress: navigation.goBack };
  return (
    <ScreenBackground>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t("preflight.cannotOpen")}
        message={describeFlightError(error, t)}
        action={action}
      />
    </ScreenBackground>
  );
}
