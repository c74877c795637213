import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { StatusBadge } from "../../components/StatusBadge.js";
import { Text } from "../../components/Text.js";
import { describeFlightEnd, getFlightDurationS } from "../../formats/report/describeReview.js";
import { useFormatter } from "../../state/useFormatter.js";

const INITIAL_FLIGHT_COUNT = 8;

const END_BADGES = {
  completed: { tone: "success" },
  lowBattery: { tone: "neutral", icon: "battery-dead" },
  userPause: { tone: "neutral", icon: "pause" },
  rth: { tone: "neutral", icon: "home" },
  linkLost: { tone: "warning" },
  emergency: { tone: "error" },
};
const OPEN_BADGE = { tone: "info", icon: "airplane" };

/** A mission's flights, oldest first. */
export function FlightList({ flights }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shownFlights = showsAll ? flights : flights.slice(0, INITIAL_FLIGHT_COUNT);
  return (
    <Card className="pb-1">
      <Text variant="subheading" role="heading" className="pb-2">
        {t("summary.flights")}
      </Text>
      {shownFlights.map((flight, index) => (
        <FlightRow key={flight.id} flight={flight} number={index + 1} />
      ))}
      {shownFlights.length < flights.length && (
        <Button
          isCompact
          variant="plain"
          label={t("summary.showAllFlights", { total: flights.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

function FlightRow({ flight, number }) {
  const { t } = useTranslation();
  const { formatDatePattern, formatDuration } = useFormatter();
  const durationS = getFlightDurationS(flight);
  const captionParts = [
    `${formatDatePattern(flight.startedAt, "day")} ${formatDatePattern(flight.startedAt, "time")}`,
    durationS !== null && formatDuration(durationS),
    t("common.photoCount", { count: flight.photosTaken }),
    t("summary.batteryNumber", { number: flight.batteryIndex }),
  ];
  return (
    <View accessible testID="summary-flight" className="gap-1 border-t border-fill py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">
          {t(flight.isGapReflight ? "summary.reflightNumber" : "summary.flightNumber", { number })}
        </Text>
        <StatusBadge label={describeFlightEnd(flight, t)} {...(END_BADGES[flight.endReason] ?? OPEN_BADGE)} />
      </View>
      <Text variant="caption" className="text-muted">
        {captionParts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
