import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { selectIsLive } from "./flightSelectors.js";

const DOT_COLORS = {
  takingOff: colors.routeFlown,
  transit: colors.routeFlown,
  capturing: colors.routeFlown,
  linkLost: colors.exclusion,
  stale: colors.exclusion,
};

function selectStatus(state) {
  if (state.isLinkLost) return "linkLost";
  // After an unanswered start, only telemetry can tell that the drone is on the ground.
  if (state.phase === "idle" && !selectIsLive(state)) return "stale";
  return state.isAirborne && state.isTelemetryStale ? "stale" : state.phase;
}

function LinkReading({ icon, labelKey, quantity, field }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const value = formatQuantity(
    quantity,
    useFlightStore((state) => (selectIsLive(state) ? state.telemetry[field] : null)),
  );
  return (
    <View accessible role="img" aria-label={t(labelKey, { value })} className="flex-row items-center gap-1">
      <Icon name={icon} size={18} color={colors.white} />
      <Text isNumeric className="text-white">
        {value}
      </Text>
    </View>
  );
}

/** What the drone is doing, its satellite count and its signal. */
export function FlightStatusBar() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [status, lineNumber, lineCount, uploadFraction] = useFlightStore(
    useShallow((state) => [selectStatus(state), state.lineNumber, state.lineCount, state.uploadFraction]),
  );
  return (
    <View className="min-h-[50px] shrink flex-row items-center gap-3 rounded-2xl bg-overlay px-4 py-1">
      <View className="shrink flex-row items-center gap-2">
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: DOT_COLORS[status] ?? colors.returnHome }}
        />
        <Text testID="flight-status" variant="label" aria-live="polite" className="shrink font-bold text-white">
          {t(`flight.phases.${status}`, {
            lineNumber,
            lineCount,
            percent: formatQuantity("percent", uploadFraction * 100),
          })}
        </Text>
      </View>
      <LinkReading icon="planet-outline" labelKey="flight.satellites" quantity="count" field="satellites" />
      <LinkReading icon="cellular" labelKey="flight.signal" quantity="percent" field="signalPct" />
    </View>
  );
}
