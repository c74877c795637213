import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState.js";
import { QueryScreen } from "../../components/QueryScreen.js";
import { ScreenBackground } from "../../components/ScreenBackground.js";
import { useMissionFlights, useMissionPhotos } from "../../state/flightQueries.js";
import { useMission, useWaypoints } from "../../state/missionQueries.js";
import { useProject } from "../../state/projectQueries.js";
import { FlightSummary } from "./FlightSummary.js";

/** The route that reviews a mission's flights: `{ missionId }`. */
export function FlightSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { missionId } = route.params;
  const missionQuery = useMission(missionId);
  const queries = [
    missionQuery,
    useProject(missionQuery.data?.projectId),
    useWaypoints(missionId),
    useMissionFlights(missionId),
    useMissionPhotos(missionId),
  ];

  function renderSummary(mission, project, waypoints, flights, photos) {
    const leave = () => navigation.popTo("ProjectDetail", { projectId: project.id });
    if (flights.length > 0)
      return <FlightSummary record={{ project, mission, waypoints, flights, photos }} onLeave={leave} />;
    return (
      <ScreenBackground>
        <EmptyState
          icon="airplane-outline"
          title={t("summary.notFlown")}
          message={t("summary.notFlownHelp")}
          action={{ label: t("summary.backToProject"), onPress: leave }}
        />
      </ScreenBackground>
    );
  }

  return <QueryScreen queries={queries}>{renderSummary}</QueryScreen>;
}
