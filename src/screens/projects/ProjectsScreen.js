import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { IconButton } from "../../components/IconButton.js";
import { QueryState } from "../../components/QueryState.js";
import { SurveyIllustration } from "../../components/SurveyIllustration.js";
import { SyncNotice } from "../../components/sync/SyncNotice.js";
import { TabScreen, useScreenPadding } from "../../components/TabScreen.js";
import { TextField } from "../../components/TextField.js";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";
import { useProjects } from "../../state/projectQueries.js";
import { useChartPreload } from "../analytics/loadChartPlot.js";
import { filterProjects } from "./filterProjects.js";
import { ProjectGrid } from "./ProjectGrid.js";

function describeProjects(projects, t) {
  const pausedCount = projects.reduce((sum, project) => sum + project.pausedMissionCount, 0);
  const siteText = t("projects.siteCount", { count: projects.length });
  return pausedCount > 0 ? `${siteText} · ${t("projects.pausedCount", { count: pausedCount })}` : siteText;
}

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasSidePanel, isNarrow, isShort } = useLayout();
  const padding = useScreenPadding();
  const projectsQuery = useProjects();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const hasProjects = projectsQuery.data?.length > 0;
  useChartPreload(hasProjects && projectsQuery.data.some((project) => project.lastFlownAt !== null));
  const createAction = { label: t("projects.create"), icon: "add", onPress: () => navigation.navigate("ProjectForm") };

  const searchField = hasProjects && (
    <TextField
      label={t("projects.search")}
      isLabelHidden
      placeholder={t("projects.search")}
      icon="search"
      value={searchText}
      onChangeText={setSearchText}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        searchText !== "" && (
          <IconButton
            icon="close-circle"
            label={t("projects.clearSearch")}
            color={colors.outline}
            onPress={() => setSearchText("")}
          />
        )
      }
      className={hasSidePanel ? "w-64 lg:w-72" : undefined}
    />
  );

  function renderProjects(projects) {
    if (projects.length === 0) {
      const illustration = (
        <View className={isShort ? "h-28 w-40" : "h-52 w-72"}>
          <SurveyIllustration />
        </View>
      );
      return (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            illustration={illustration}
            title={t("projects.emptyTitle")}
            message={t("projects.emptyHelp")}
            action={createAction}
          />
        </ScrollView>
      );
    }
    const matchingProjects = filterProjects(projects, deferredSearchText);
    if (matchingProjects.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          tone="neutral"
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
      subtitle={hasProjects ? describeProjects(projectsQuery.data, t) : undefined}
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
      <QueryState queries={[projectsQuery]}>{renderProjects}</QueryState>
    </TabScreen>
  );
}
