import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { playOutcomeHaptic } from "../../components/haptics.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { useLayout } from "../../components/useLayout.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { describeFlightError } from "./describeFlightError.js";

/** The pauses that the pilot did not ask for in the app. */
const ANNOUNCED_PAUSE_REASONS = ["lowBattery", "controllerRth", "takeOver", "linkLost", "storageFull"];

/** Returns the catalogue key of the most urgent message about the flight, or null. */
function selectNoticeKey(state) {
  if (!state.isAirborne) return state.phase === "uploading" ? "flight.notices.uploading" : null;
  if (state.isLinkLost && state.phase === "landing") return "flight.notices.linkLostHelp.landing";
  if (state.isLinkLost) return `flight.notices.linkLostHelp.${state.safetyProfile.signalLossAction}`;
  if (state.isTelemetryStale) return "flight.notices.stale";
  const isAnnounced = state.outcome === null && ANNOUNCED_PAUSE_REASONS.includes(state.pauseReason);
  return isAnnounced ? `flight.notices.pauseReasons.${state.pauseReason}` : null;
}

/** The messages over the map during the upload and in the air. */
export function FlightNotices() {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const navigation = useNavigation();
  const noticeKey = useFlightStore(selectNoticeKey);
  const isLinkLost = useFlightStore((state) => state.isLinkLost);
  const hasSaveError = useFlightStore((state) => state.hasSaveError);
  const resumeErrorText = describeFlightError(
    useFlightStore((state) => (state.isAirborne ? state.launchError : null)),
    t,
  );

  useEffect(() => {
    if (noticeKey) playOutcomeHaptic("warning");
  }, [noticeKey]);

  return (
    <>
      {noticeKey && (
        <InlineAlert
          testID="flight-notice"
          tone={isLinkLost ? "error" : "warning"}
          title={isLinkLost && !isPhone ? t("flight.notices.linkLost") : undefined}
          message={t(noticeKey)}
          action={isLinkLost ? { label: t("flight.notices.leave"), onPress: navigation.goBack } : undefined}
        />
      )}
      {resumeErrorText ? <InlineAlert tone="error" message={resumeErrorText} /> : null}
      {hasSaveError && <InlineAlert tone="error" message={t("flight.notices.saveError")} />}
    </>
  );
}
