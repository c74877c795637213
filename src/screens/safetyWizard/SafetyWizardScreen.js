import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";
import { MapLabel } from "../../map/overlay/MapLabel.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { getDestination } from "../../planning/geodesy.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { LaunchMap } from "../preflight/LaunchMap.js";
import { LaunchStepScreen } from "../preflight/LaunchStepScreen.js";
import { describeFinding } from "./describeFinding.js";
import { ObstacleQuestion, SafetyFields } from "./SafetyFields.js";
import { SafetyFooter } from "./SafetyFooter.js";
import { SideView } from "./SideView.js";
import { useSafetyProfile } from "./useSafetyProfile.js";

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
  const { store } = useMissionExecutor();

  // The flight buttons must be within reach from the start of the upload.
  useEffect(() => {
    const unsubscribe = store.subscribe(({ phase, mission }) => {
      if (phase !== "uploading") return;
      unsubscribe();
      resetToMission(navigation, "Flight", mission);
    });
    return unsubscribe;
  }, [store, navigation]);

  return isMissionOpen && <SafetyWizard />;
}

function SafetyWizard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const home = useLastKnownHome();
  const isLaunching = useFlightStore((state) => state.phase !== "idle");
  const { profile, defaultProfile, evaluation, updateProfile } = useSafetyProfile(home);
  const fieldProps = { profile, onChange: updateProfile, disabled: isLaunching };
  const radiusM = profile.maxDistanceM;

  return (
    <LaunchStepScreen
      stepTitle={t("safety.title")}
      stepNumber={2}
      map={
        <LaunchMap geofenceRadiusM={radiusM} framedRadiusM={defaultProfile.maxDistanceM}>
          {radiusM > 0 && (
            <MapLabel
              point={getDestination(home, 180, radiusM)}
              tone="dark"
              text={t("safety.geofenceLabel", { radius: formatter.formatQuantity("length", radiusM) })}
            />
          )}
        </LaunchMap>
      }
      footer={<SafetyFooter profile={profile} blockers={evaluation.blockers} onFix={updateProfile} />}
    >
      <ObstacleQuestion {...fieldProps} />
      <SideView
        {...evaluation.sideView}
        isReturnBlocked={evaluation.blockers.some(({ code }) => code === "returnClearance")}
      />
      <SafetyFields {...fieldProps} />
      {evaluation.warnings.map((warning) => (
        <InlineAlert key={warning.code} tone="warning" message={describeFinding(warning, t, formatter)} />
      ))}
    </LaunchStepScreen>
  );
}
