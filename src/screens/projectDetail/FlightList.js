import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState.js";
import { OptionRow } from "../../components/OptionRow.js";
import { useLayout } from "../../components/useLayout.js";
import { useFormatter } from "../../state/useFormatter.js";
import { PanelList } from "./PanelList.js";

const END_REASON_APPEARANCES = {
  completed: { tone: "success", icon: "checkmark" },
  lowBattery: { tone: "info", icon: "battery-half-outline" },
  userPause: { tone: "info", icon: "pause" },
  rth: { tone: "warning", icon: "home-outline" },
  emergency: { tone: "error", icon: "warning-outline" },
  linkLost: { tone: "warning", icon: "cellular-outline" },
};
const AIRBORNE_APPEARANCE = { tone: "info", icon: "navigate" };

function FlightRow({ flight }) {
  const { t } = useTranslation();
  const { formatDatePattern, formatDuration } = useFormatter();
  const navigation = useNavigation();
  const { isShort } = useLayout();
  const { endReason, missionId, missionName, isMissionDeleted } = flight;
  const outcome = endReason ? t(`common.endReasons.${endReason}`) : t("projects.detail.inTheAir");
  const startTime = formatDatePattern(flight.startedAt, "dateTime");
  const battery = flight.isGapReflight
    ? t("projects.detail.gapReflight")
    : t("projects.detail.battery", { number: flight.batteryIndex });
  const photoCount = t("common.photoCount", { count: flight.photosTaken });
  const duration = flight.endedAt && formatDuration((flight.endedAt - flight.startedAt) / 1000);
  // The side panel of a phone in landscape is too narrow for two lines.
  const lines = isShort
    ? [[startTime], [outcome, battery], [photoCount, duration]]
    : [
        [startTime, outcome],
        [battery, photoCount, duration],
      ];
  return (
    <OptionRow
      testID="flight-row"
      {...(END_REASON_APPEARANCES[endReason] ?? AIRBORNE_APPEARANCE)}
      title={isMissionDeleted ? t("projects.detail.deletedMission", { name: missionName }) : missionName}
      description={lines.map((parts) => parts.filter(Boolean).join(" · ")).join("\n")}
      disabled={Boolean(isMissionDeleted)}
      onPress={() => navigation.navigate("FlightSummary", { missionId })}
    />
  );
}

export function FlightList({ flights }) {
  const { t } = useTranslation();
  return (
    <PanelList
      data={flights}
      ListEmptyComponent={
        <EmptyState
          icon="navigate-outline"
          title={t("projects.detail.noFlightsTitle")}
          message={t("projects.detail.noFlightsHelp")}
        />
      }
      renderItem={({ item }) => <FlightRow flight={item} />}
    />
  );
}
