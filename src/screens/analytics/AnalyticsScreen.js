import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "../../components/EmptyState.js";
import { QueryState } from "../../components/QueryState.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { SyncNotice } from "../../components/sync/SyncNotice.js";
import { TabScreen, useScreenPadding } from "../../components/TabScreen.js";
import { useLayout } from "../../components/useLayout.js";
import { useFormatter } from "../../state/useFormatter.js";
import { AnalyticsDashboard } from "./AnalyticsDashboard.js";
import { AnalyticsSkeleton } from "./AnalyticsSkeleton.js";
import { PERIODS } from "./periods.js";
import { ProjectFilter } from "./ProjectFilter.js";
import { ProjectFilterDialog } from "./ProjectFilterDialog.js";
import { useAnalytics } from "./useAnalytics.js";

const MIN_WIDTH_FOR_HEADER_FILTERS_DP = 1100;
/** A phone in landscape needs the height for the chart, and its title is smaller. */
const SHORT_MIN_WIDTH_FOR_HEADER_FILTERS_DP = 830;

function describeTotals({ flightCount, missionCount }, t) {
  return `${t("analytics.flightCount", { count: flightCount })} · ${t("analytics.missionCount", { count: missionCount })}`;
}

export function AnalyticsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { width, isNarrow, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const [projectId, setProjectId] = useState(route.params?.projectId ?? null);
  const [period, setPeriod] = useState("all");
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const analyticsQuery = useAnalytics({ projectId, period });
  const totals = analyticsQuery.data?.totals;

  const safeWidth = width - insets.left - insets.right;
  const hasHeaderFilters =
    safeWidth >= (isShort ? SHORT_MIN_WIDTH_FOR_HEADER_FILTERS_DP : MIN_WIDTH_FOR_HEADER_FILTERS_DP);
  const filters = (projectId !== null || totals !== undefined || analyticsQuery.isPending) && (
    <View className={isNarrow ? "gap-2" : "flex-row gap-3"}>
      <ProjectFilter
        projectId={projectId}
        isCompact={hasHeaderFilters && isShort}
        onPress={() => setIsFilterOpen(true)}
        className={hasHeaderFilters ? "w-44 lg:w-72" : "sm:flex-1"}
      />
      <SegmentedControl
        label={t("analytics.period")}
        options={PERIODS.map((value) => ({ value, label: t(`analytics.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
        className={isShort ? "w-80" : "sm:w-[360px]"}
      />
    </View>
  );

  function selectProject(selectedId) {
    setIsFilterOpen(false);
    setProjectId(selectedId);
  }

  function renderAnalytics(analytics) {
    if (!analytics.hasFlights) {
      const action = projectId
        ? { label: t("analytics.openProject"), onPress: () => navigation.popTo("ProjectDetail", { projectId }) }
        : { label: t("analytics.openProjects"), onPress: () => navigation.popTo("Projects") };
      return (
        <EmptyState
          icon="stats-chart"
          title={t("analytics.emptyTitle")}
          message={t("analytics.emptyHelp")}
          action={action}
        />
      );
    }
    if (analytics.totals.flightCount === 0) {
      const action = { label: t("analytics.showAllTime"), variant: "tinted", onPress: () => setPeriod("all") };
      const message = t("analytics.emptyPeriodHelp", { day: formatDay(analytics.lastAt) });
      return (
        <EmptyState icon="calendar-outline" title={t("analytics.emptyPeriodTitle")} message={message} action={action} />
      );
    }
    const openMission = (missionId) => navigation.navigate("FlightSummary", { missionId });
    return <AnalyticsDashboard analytics={analytics} onSelectRow={analytics.projectId ? openMission : setProjectId} />;
  }

  return (
    <TabScreen
      title={t("analytics.title")}
      subtitle={analyticsQuery.isPending ? t("common.loading") : totals && describeTotals(totals, t)}
      actions={hasHeaderFilters && filters}
      onBack={route.params?.projectId && navigation.goBack}
    >
      <ScrollView contentContainerClassName="grow">
        <View className="grow gap-3 pb-4" style={{ paddingHorizontal: padding }}>
          <SyncNotice />
          {!hasHeaderFilters && filters}
          <QueryState queries={[analyticsQuery]} skeleton={<AnalyticsSkeleton />}>
            {renderAnalytics}
          </QueryState>
        </View>
      </ScrollView>
      {isFilterOpen && (
        <ProjectFilterDialog projectId={projectId} onSelect={selectProject} onDismiss={() => setIsFilterOpen(false)} />
      )}
    </TabScreen>
  );
}
