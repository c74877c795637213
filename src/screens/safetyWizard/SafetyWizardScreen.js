import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafetyForm } from "../../components/safety/SafetyForm.js";
import { useSafetyDraft } from "../../components/safety/useSafetyDraft.js";
import { MapLabel } from "../../map/overlay/MapLabel.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { getDestination } from "../../planning/geodesy.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { LaunchMap } from "../preflight/LaunchMap.js";
import { LaunchStepScreen } from "../preflight/LaunchStepScreen.js";
import { SafetyAdvice } from "./SafetyAdvice.js";
import { SafetyFooter } from "./SafetyFooter.js";

/** Clear of the badge above the circle and of the attribution below it. */
const GEOFENCE_LABEL_BEARING_DEG = 240;

/** Returns the drone's home point, or the last one that it reported. */
function useLastKnownHome() {
  const reportedHome = useFlightStore((state) => state.health?.home);
  const [home, setHome] = useState(reportedHome);
  if (reportedHome && reportedHome !== home) setHome(reportedHome);
  return home;
}

/** The step after Pre-flight, for the mission that it opened in the executor. */
export function SafetyWizardScreen({ navigation }) {
  const isMissionOpen = useFlightStore((state) => state.mission !== null);
  const executor = useMissionExecutor();

  // The flight buttons must be within reach from the start of the upload.
  useEffect(() => {
    const unsubscribe = executor.store.subscribe(({ phase, mission }) => {
      if (phase !== "uploading") return;
      unsubscribe();
      resetToMission(navigation, "Flight", mission);
    });
    return unsubscribe;
  }, [executor, navigation]);

  // Back during the checks that precede the upload cancels the take-off: no other screen would follow it.
  useEffect(() => {
    return navigation.addListener("beforeRemove", () => {
      if (executor.store.getState().phase === "preparing") executor.pause();
    });
  }, [executor, navigation]);

  // A confirmation from an earlier visit to this screen was for values that are no longer shown.
  useEffect(() => executor.resetSafetyCheck(), [executor]);

  return isMissionOpen && <SafetyWizard />;
}

function SafetyWizard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const executor = useMissionExecutor();
  const home = useLastKnownHome();
  const mission = useFlightStore((state) => state.mission);
  const waypoints = useFlightStore((state) => state.waypoints);
  const storedProfile = useFlightStore((state) => state.safetyProfile);
  const isLaunching = useFlightStore((state) => state.phase !== "idle");
  const { profile, defaultProfile, evaluation, updateProfile } = useSafetyDraft({
    mission,
    waypoints,
    home,
    storedProfile,
  });
  const [takeOffError, setTakeOffError] = useState(null);
  const [blocker] = evaluation.blockers;
  const radiusM = profile.maxDistanceM;

  function editProfile(patch) {
    executor.resetSafetyCheck();
    updateProfile(patch);
  }

  return (
    <LaunchStepScreen
      stepTitle={t("safety.title")}
      stepNumber={2}
      map={
        <LaunchMap geofenceRadiusM={radiusM} framedRadiusM={defaultProfile.maxDistanceM}>
          {radiusM > 0 && (
            <MapLabel
              point={getDestination(home, GEOFENCE_LABEL_BEARING_DEG, radiusM)}
              tone="dark"
              text={t("safety.geofenceLabel", { radius: formatter.formatQuantity("length", radiusM) })}
            />
          )}
        </LaunchMap>
      }
      advice={<SafetyAdvice blocker={blocker} takeOffError={takeOffError} onFix={editProfile} />}
      footer={
        <SafetyFooter
          profile={profile}
          isBlocked={Boolean(blocker)}
          takeOffError={takeOffError}
          onTakeOffErrorChange={setTakeOffError}
        />
      }
    >
      <SafetyForm profile={profile} evaluation={evaluation} onChange={editProfile} disabled={isLaunching} />
    </LaunchStepScreen>
  );
}
