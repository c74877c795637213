import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { IconButton } from "../../components/IconButton.js";
import { Metric } from "../../components/Metric.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { StatusBadge } from "../../components/StatusBadge.js";
import { Text } from "../../components/Text.js";
import { tones } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { selectIsLive, selectMayHaveTakenOff } from "./flightSelectors.js";

/** The battery's bar turns amber this many points above the level at which the drone returns. */
const BATTERY_WARNING_MARGIN_PCT = 10;

const COMPACT_CARD_CLASS_NAME = "flex-1 justify-between gap-1.5 px-2.5 py-2";
const STALE_CARD_STYLE = { backgroundColor: tones.warning.tint };

/** A Metric that renders again only when its displayed text changes. */
function Reading({ label, quantity, selectValue, isCompact }) {
  const { getQuantityParts } = useFormatter();
  const parts = useFlightStore(useShallow((state) => getQuantityParts(quantity, selectValue(state))));
  return <Metric label={label} isCompact={isCompact} {...parts} />;
}

function TimeLeft() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const duration = useFlightStore((state) => formatDuration(state.timeLeftS));
  return (
    <Text variant="caption" className="text-muted">
      {t("flight.timeLeft", { duration })}
    </Text>
  );
}

function PhotoProgress({ isCompact }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const photoCount = useFlightStore((state) => state.photoCount);
  const total = useFlightStore((state) => state.plannedPhotoCount);
  return (
    <Card className={isCompact ? COMPACT_CARD_CLASS_NAME : "gap-2"}>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text testID="photo-count" variant={isCompact ? "heading" : "display"} isNumeric>
          {formatNumber(photoCount)}
        </Text>
        <Text variant={isCompact ? "caption" : "label"} className="grow text-muted">
          {t("flight.ofPhotos", { total })}
        </Text>
        {!isCompact && (
          <Text variant="label" isNumeric className="font-bold text-success">
            {formatQuantity("percent", Math.floor((photoCount / total) * 100))}
          </Text>
        )}
      </View>
      <ProgressBar label={t("flight.photoProgress")} fraction={photoCount / total} tone="success" />
      <TimeLeft />
    </Card>
  );
}

function getBatteryTone(batteryPct, returnAtPct) {
  if (batteryPct <= returnAtPct) return "error";
  return batteryPct <= returnAtPct + BATTERY_WARNING_MARGIN_PCT ? "warning" : "success";
}

/** Returns the StatusBadge props of the battery's forecast, or null. Stale telemetry supports no forecast. */
function describeForecast({ isStale, willFinish }, t) {
  if (isStale) return { tone: "warning", icon: "time", label: t("flight.staleValues") };
  if (willFinish === null) return null;
  return willFinish
    ? { tone: "success", label: t("flight.enoughBattery") }
    : { tone: "warning", icon: "swap-horizontal", label: t("flight.swapNeeded") };
}

function BatteryLevel({ isCompact, isStale }) {
  const { t } = useTranslation();
  const { formatQuantity, getQuantityParts } = useFormatter();
  const [batteryPct, number, returnAtPct, willFinish] = useFlightStore(
    useShallow((state) => [
      state.telemetry?.batteryPct,
      state.isBatterySwapped ? state.batteryIndex + 1 : state.batteryIndex,
      state.returnAtPct,
      state.willBatteryFinish,
    ]),
  );
  const label = t("flight.battery", { number });
  const forecast = describeForecast({ isStale, willFinish }, t);
  const cardStyle = isStale && STALE_CARD_STYLE;
  const returnText = t(isCompact ? "flight.returnsAtShort" : "flight.returnsAt", {
    percent: formatQuantity("percent", returnAtPct),
  });
  const bar = (
    <ProgressBar
      label={label}
      fraction={(batteryPct ?? 0) / 100}
      tone={getBatteryTone(batteryPct, returnAtPct)}
      markerFraction={returnAtPct / 100}
    />
  );

  if (isCompact) {
    return (
      <Card testID="battery-level" className={COMPACT_CARD_CLASS_NAME} style={cardStyle}>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="heading" isNumeric>
            {formatQuantity("percent", batteryPct)}
          </Text>
          <Text variant="caption" className="text-muted">
            {label}
          </Text>
        </View>
        {bar}
        <Text variant="caption" className="font-semibold" style={{ color: tones[forecast?.tone ?? "neutral"].text }}>
          {forecast?.label ?? returnText}
        </Text>
      </Card>
    );
  }
  return (
    <Card testID="battery-level" className="gap-2" style={cardStyle}>
      <View className="flex-row items-start justify-between gap-2">
        <Metric label={label} {...getQuantityParts("percent", batteryPct)} />
        {forecast && <StatusBadge {...forecast} />}
      </View>
      {bar}
      <Text variant="caption" className="text-muted">
        {returnText}
      </Text>
    </Card>
  );
}

/** A compact panel has no room for another row, so the button is then a tile beside the readings. */
function AbortButton({ isCompact, onPress }) {
  const { t } = useTranslation();
  const buttonProps = { icon: "stop-circle-outline", label: t("flight.abort"), onPress };
  return isCompact ? (
    <IconButton {...buttonProps} caption={t("flight.abortShort")} className="h-auto w-14 rounded-card bg-fill" />
  ) : (
    <Button {...buttonProps} isCompact variant="secondary" />
  );
}

/** Photos, time left, battery, altitude, speed and distance, and an Abort button if there is an `onAbort`. */
export function Instruments({ onAbort }) {
  const { t } = useTranslation();
  const { hasSidePanel, isShort } = useLayout();
  const isStale = useFlightStore((state) => (state.isAirborne ? !selectIsLive(state) : selectMayHaveTakenOff(state)));
  const isCompact = !hasSidePanel || isShort;
  return (
    <View className="gap-2">
      <View className={isCompact ? "flex-row gap-2" : "gap-2"}>
        <PhotoProgress isCompact={isCompact} />
        <BatteryLevel isCompact={isCompact} isStale={isStale} />
      </View>
      <View className={isCompact ? "flex-row gap-2" : "gap-3"}>
        <Card
          className={isCompact ? "flex-1 flex-row flex-wrap justify-between px-2.5 py-2" : "flex-row justify-between"}
          style={isStale && STALE_CARD_STYLE}
        >
          <Reading
            label={t("flight.altitude")}
            quantity="length"
            selectValue={(state) => state.telemetry?.altM}
            isCompact={isCompact}
          />
          <Reading
            label={t("flight.speed")}
            quantity="speed"
            selectValue={(state) => state.telemetry?.speedMs}
            isCompact={isCompact}
          />
          <Reading
            label={t("flight.fromHome")}
            quantity="distance"
            selectValue={(state) => state.distanceFromHomeM}
            isCompact={isCompact}
          />
        </Card>
        {onAbort && <AbortButton isCompact={isCompact} onPress={onAbort} />}
      </View>
    </View>
  );
}
