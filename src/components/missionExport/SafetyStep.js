import { useTranslation } from "react-i18next";
import { toSafetySettings } from "../../flight/safety.js";
import { isHazard } from "../../formats/mission/exportSafety.js";
import { Dialog } from "../Dialog.js";
import { BlockerAlert } from "../safety/BlockerAlert.js";
import { SafetyForm } from "../safety/SafetyForm.js";
import { useSafetyDraft } from "../safety/useSafetyDraft.js";

/** The safety wizard's questions, for a flight in another app. Without `home` it measures from the first waypoint. */
export function SafetyStep({ mission, waypoints, home, storedProfile, onConfirm, onBack }) {
  const { t } = useTranslation();
  const { profile, evaluation, updateProfile } = useSafetyDraft({
    mission,
    waypoints,
    home: home ?? waypoints[0],
    storedProfile,
  });
  // No setting clears a hazard, so it does not block this step. The next step repeats it.
  const blocker = evaluation.blockers.find((finding) => !isHazard(finding));
  const shownFinding = blocker ?? evaluation.blockers[0];
  const confirmAction = {
    label: t("missionExport.safety.confirm"),
    disabled: Boolean(blocker),
    onPress: () => onConfirm({ obstacleHeightM: profile.obstacleHeightM, ...toSafetySettings(profile) }),
  };
  return (
    <Dialog
      visible
      isWide
      title={t("missionExport.safety.title")}
      footer={shownFinding && <BlockerAlert blocker={shownFinding} onFix={updateProfile} />}
      actions={[confirmAction, { label: t("common.back"), variant: "secondary", onPress: onBack }]}
    >
      <SafetyForm profile={profile} evaluation={evaluation} onChange={updateProfile} />
    </Dialog>
  );
}
