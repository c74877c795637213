import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { MapScreen } from "../../components/MapScreen.js";
import { QueryScreen } from "../../components/QueryScreen.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { useLayout } from "../../components/useLayout.js";
import { useProjectFlights } from "../../state/flightQueries.js";
import { useMissions } from "../../state/missionQueries.js";
import { useProject } from "../../state/projectQueries.js";
import { FlightList } from "./FlightList.js";
import { MissionList } from "./MissionList.js";
import { ProjectHeader, ProjectNotes } from "./ProjectHeader.js";
import { ProjectMap } from "./ProjectMap.js";

/** Memoized, because the list queries render the screen again whenever it gains or loses the focus. */
const ProjectDetail = memo(function ProjectDetail({ navigation, project, missions, flights }) {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useLayout();
  const [listName, setListName] = useState("missions");
  const params = { projectId: project.id };
  const listOptions = Object.entries({ missions, flights }).map(([value, rows]) => {
    const name = t(`projects.detail.${value}`);
    return { value, label: rows.length > 0 ? `${name} · ${rows.length}` : name };
  });

  return (
    <MapScreen
      title={project.name}
      subtitle={project.siteLabel}
      onBack={navigation.goBack}
      sheetFraction={isNarrow ? 0.62 : 0.5}
      map={<ProjectMap project={project} missions={missions} />}
      header={
        <SegmentedControl
          label={t("projects.detail.lists")}
          options={listOptions}
          value={listName}
          onChange={setListName}
        />
      }
      list={
        listName === "missions" ? (
          <MissionList
            missions={missions}
            header={<ProjectHeader project={project} />}
            footer={isShort ? <ProjectNotes project={project} /> : null}
          />
        ) : (
          <FlightList flights={flights} />
        )
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            label={t("projects.detail.analytics")}
            variant="secondary"
            className="px-4"
            onPress={() => navigation.push("Analytics", params)}
          />
          <Button
            label={t("projects.detail.newMission")}
            icon="add"
            className="flex-1"
            onPress={() => navigation.navigate("MissionPlanner", params)}
          />
        </View>
      }
    />
  );
});

export function ProjectDetailScreen({ navigation, route }) {
  const { projectId } = route.params;
  const projectQuery = useProject(projectId);
  const liveProjectQuery = projectQuery.data?.deletedAt ? { ...projectQuery, data: null } : projectQuery;
  const queries = [liveProjectQuery, useMissions(projectId), useProjectFlights(projectId)];
  return (
    <QueryScreen queries={queries}>
      {(project, missions, flights) => (
        <ProjectDetail navigation={navigation} project={project} missions={missions} flights={flights} />
      )}
    </QueryScreen>
  );
}
