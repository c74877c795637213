import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { IconButton } from "../../components/IconButton.js";
import { QueryState } from "../../components/QueryState.js";
import { SyncNotice } from "../../components/sync/SyncNotice.js";
import { TabScreen, useScreenPadding } from "../../components/TabScreen.js";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";
import { useProjects } from "../../state/projectQueries.js";
import { useChartPreload } from "../analytics/loadChartPlot.js";
import { filterProjects } from "./filterProjects.js";
import { NoProjectsState } from "./NoProjectsState.js";
import { ProjectGrid } from "./ProjectGrid.js";
import { ProjectGridSkeleton } from "./ProjectGridSkeleton.js";
import { ProjectSearchField } from "./ProjectSearchField.js";

function describeProjects(projects, t) {
  const pausedCount = projects.reduce((sum, project) => sum + project.pausedMissionCount, 0);
  const siteText = t("projects.siteCount", { count: projects.length });
  return pausedCount > 0 ? `${siteText} · ${t("projects.pausedCount", { count: pausedCount })}` : siteText;
}

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasSidePanel, isNarrow } = useLayout();
  const padding = useScreenPadding();
  const projectsQuery = useProjects();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const hasProjects = projectsQuery.data?.length > 0;
  useChartPreload(hasProjects && projectsQuery.data.some((project) => project.lastFlownAt !== null));
  const createAction = { label: t("projects.create"), icon: "add", onPress: () => navigation.navigate("ProjectForm") };

  const searchField = hasProjects && (
    <ProjectSearchField
      value={searchText}
      onChangeText={setSearchText}
      className={hasSidePanel ? "w-64 lg:w-72" : undefined}
    />
  );

  function renderProjects(projects) {
    if (projects.length === 0) return <NoProjectsState createAction={createAction} />;
    const matchingProjects = filterProjects(projects, deferredSearchText);
    if (matchingProjects.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t("projects.noMatchTitle", { query: deferredSearchText.trim() })}
          message={t("projects.noMatchHelp")}
        />
      );
    }
    return <ProjectGrid projects={matchingProjects} />;
  }

  return (
    <TabScreen
      title={t("projects.title")}
      subtitle={projectsQuery.isPending ? t("common.loading") : hasProjects && describeProjects(projectsQuery.data, t)}
      actions={
        <>
          {hasSidePanel && searchField}
          {hasProjects &&
            (isNarrow ? (
              <IconButton {...createAction} color={colors.white} className="bg-primary" />
            ) : (
              <Button {...createAction} />
            ))}
        </>
      }
    >
      <View style={{ paddingHorizontal: padding }}>
        {!hasSidePanel && hasProjects && <View className="pb-3">{searchField}</View>}
        <SyncNotice className="mb-3" />
      </View>
      <QueryState queries={[projectsQuery]} skeleton={<ProjectGridSkeleton />}>
        {renderProjects}
      </QueryState>
    </TabScreen>
  );
}
