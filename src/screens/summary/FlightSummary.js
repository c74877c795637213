import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/IconTile.js";
import { MapScreen } from "../../components/MapScreen.js";
import { Metric } from "../../components/Metric.js";
import { Text } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { hasUnreportedLanding } from "../../flight/endInterruptedFlights.js";
import { describeHeadlineFigures, STATE_TONES } from "../../formats/report/describeReview.js";
import { reviewMission } from "../../formats/report/reviewMission.js";
import { CoverageLegend } from "../../map/CoverageLegend.js";
import { useFormatter } from "../../state/useFormatter.js";
import { AbortButton } from "./AbortButton.js";
import { Deliverables } from "./Deliverables.js";
import { Findings } from "./Findings.js";
import { FlightList } from "./FlightList.js";
import { SummaryFooter } from "./SummaryFooter.js";
import { SummaryMap } from "./SummaryMap.js";
import { UnreportedLanding } from "./UnreportedLanding.js";
import { useCoverage } from "./useCoverage.js";

const STATE_ICONS = {
  inProgress: "airplane",
  paused: "pause-circle",
  completed: "checkmark-circle",
  aborted: "close-circle",
};

/** The summary of a flown mission. `record` is `{ project, mission, waypoints, flights, photos }`. */
export function FlightSummary({ record, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { hasSidePanel, isNarrow, isShort } = useLayout();
  const { mission, waypoints, flights, photos } = record;
  const review = useMemo(
    () => reviewMission({ mission, waypoints, flights, photos }),
    [mission, waypoints, flights, photos],
  );
  const coverageQuery = useCoverage({ mission, photos, droneModel: review.droneModel });
  const coverage = coverageQuery.data;
  const { startedAt } = flights[flights.length - 1];
  const isLandingUnreported = hasUnreportedLanding(mission, flights);
  const openPreflight = (params) => navigation.navigate("Preflight", { missionId: mission.id, ...params });

  return (
    <MapScreen
      title={mission.name}
      subtitle={t("summary.flown", {
        day: formatter.formatDay(startedAt),
        time: formatter.formatDatePattern(startedAt, "time"),
      })}
      onBack={onLeave}
      sheetFraction={0.56}
      legend={mission.mode === "orbit" ? null : <CoverageLegend />}
      map={<SummaryMap mission={mission} waypoints={waypoints} photos={photos} review={review} coverage={coverage} />}
      header={<SummaryHeader state={mission.state} />}
      footer={
        <SummaryFooter
          mission={mission}
          waypoints={waypoints}
          review={review}
          onResume={() => openPreflight()}
          onRefly={() => openPreflight({ isGapReflight: true })}
          onLeave={onLeave}
        />
      }
    >
      {isLandingUnreported && <UnreportedLanding record={record} />}
      <Card className={isShort ? "flex-row flex-wrap gap-y-1 py-2" : "flex-row flex-wrap gap-y-3"}>
        {describeHeadlineFigures({ mission, summary: review.summary, coverage, t, formatter }).map(
          ({ key, ...figure }) => (
            <Metric
              key={key}
              testID={`summary-${key}`}
              isCompact={isShort}
              className={hasSidePanel || isNarrow ? "w-1/2 pr-2" : "w-1/4 pr-2"}
              {...figure}
            />
          ),
        )}
      </Card>
      <Findings mission={mission} review={review} coverageQuery={coverageQuery} />
      <Deliverables record={record} review={review} coverageQuery={coverageQuery} />
      <FlightList flights={flights} />
      {mission.state === "paused" && !isLandingUnreported && <AbortButton missionId={mission.id} />}
    </MapScreen>
  );
}

function SummaryHeader({ state }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  // Flights can arrive by sync before the state that they caused.
  const shownState = state in STATE_ICONS ? state : "inProgress";
  return (
    <View className="flex-row items-center gap-3">
      <IconTile isRound size={isShort ? 32 : 52} icon={STATE_ICONS[shownState]} tone={STATE_TONES[shownState]} />
      <View className="flex-1">
        <Text variant="heading" role="heading">
          {t(`summary.states.${shownState}.title`)}
        </Text>
        <Text variant="caption" className="text-muted">
          {t(`summary.states.${shownState}.help`)}
        </Text>
      </View>
    </View>
  );
}
