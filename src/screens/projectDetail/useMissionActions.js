import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSnackbar } from "../../components/Snackbar.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { useFlyAgain } from "../../state/useFlyAgain.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";
import { appendNameSuffix } from "../../utils/missionNames.js";

/** Returns what a mission's card can do. `nextAction` is the Button props of the step that its state calls for. */
export function useMissionActions(mission) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const flyAgain = useFlyAgain(mission);
  const { id: missionId, projectId } = mission;

  const isMissionAirborne = useFlightStore((state) => state.isAirborne && state.mission.id === missionId);

  const duplicate = useSaveMutation(
    ({ missions }) =>
      missions.duplicate(missionId, { name: appendNameSuffix(mission.name, t("projects.detail.copySuffix")) }),
    {
      onSuccess: ({ name }) => showSnackbar(t("projects.detail.duplicated", { name })),
    },
  );
  const openPlanner = () => navigation.navigate("MissionPlanner", { projectId, missionId });
  const openPreflight = () => navigation.navigate("Preflight", { missionId });
  const openSummary = () => navigation.navigate("FlightSummary", { missionId });

  const flyAgainAction = {
    label: t("projects.detail.flyAgain"),
    icon: "repeat",
    isLoading: flyAgain.isPending,
    onPress: () => flyAgain.mutate(),
  };
  const returnToFlightAction = {
    label: t("preflight.returnToFlight"),
    onPress: () => navigation.navigate("Flight", { missionId }),
  };
  const nextActionsByState = {
    draft: { label: t("projects.detail.plan"), icon: "pencil", onPress: openPlanner },
    ready: { label: t("projects.detail.fly"), icon: "navigate", onPress: openPreflight },
    inProgress: { label: t("projects.detail.viewProgress"), onPress: openSummary },
    paused: { label: t("projects.detail.resume"), icon: "play", variant: "primary", onPress: openPreflight },
    completed: flyAgainAction,
    aborted: flyAgainAction,
  };
  return {
    openPlanner,
    openSummary,
    duplicateMission: () => duplicate.mutate(),
    nextAction: isMissionAirborne ? returnToFlightAction : nextActionsByState[mission.state],
  };
}
