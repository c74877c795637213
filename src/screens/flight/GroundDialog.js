import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { DialogCard } from "../../components/DialogCard.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { Text } from "../../components/Text.js";
import { useHasElapsed } from "../../components/useHasElapsed.js";
import { useLayout } from "../../components/useLayout.js";
import { getFailedItems } from "../../flight/preflight.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { ItemAdvice } from "../preflight/Checklist.js";
import { describeFlightError } from "./describeFlightError.js";
import { selectIsStartUnanswered } from "./flightSelectors.js";
import { TAP_GUARD_MS } from "./tapGuard.js";

/** The pre-flight items and errors that only the Pre-flight and Safety screens can clear. */
const WIZARD_CODES = [
  "compassError",
  "imuError",
  "safetyBlocked",
  "safetyNotConfirmed",
  "manualChecksIncomplete",
  "missionChanged",
];

const HEADINGS = {
  notConfirmed: {
    icon: "help",
    tone: "error",
    titleKey: "flight.notConfirmed.title",
    messageKey: "flight.notConfirmed.message",
  },
  notStarted: {
    icon: "alert-circle-outline",
    tone: "warning",
    titleKey: "flight.notStarted.title",
    messageKey: "flight.notStarted.message",
  },
  swapped: {
    icon: "battery-full-outline",
    tone: "success",
    titleKey: "flight.landed.swappedTitle",
    messageKey: "flight.landed.message",
  },
  swapNeeded: {
    icon: "battery-half-outline",
    tone: "warning",
    titleKey: "flight.landed.swapTitle",
    messageKey: "flight.landed.swapMessage",
  },
  landed: { icon: "pause", tone: "info", titleKey: "flight.landed.title", messageKey: "flight.landed.message" },
};

function selectHeading(state) {
  if (selectIsStartUnanswered(state)) return HEADINGS.notConfirmed;
  if (state.phase === "idle") return HEADINGS.notStarted;
  if (state.isBatterySwapped) return HEADINGS.swapped;
  return state.pauseReason === "lowBattery" ? HEADINGS.swapNeeded : HEADINGS.landed;
}

/** A DialogCard whose `launchAction` starts the motors, and so ignores a tap that was meant for what it replaced. */
function LaunchCard({ launchAction, otherActions, ...cardProps }) {
  const isEnabled = useHasElapsed(TAP_GUARD_MS);
  const guardedAction = { ...launchAction, disabled: launchAction.disabled || !isEnabled };
  return <DialogCard {...cardProps} actions={[guardedAction, ...otherActions]} />;
}

function PhotoProgress() {
  const { t } = useTranslation();
  const [captured, total] = useFlightStore(useShallow((state) => [state.photoCount, state.plannedPhotoCount]));
  const label = t("flight.landed.progress", { captured, total });
  return (
    <>
      <ProgressBar label={label} fraction={captured / total} tone="success" />
      <Text variant="caption" className="-mt-1 text-center text-muted">
        {label}
      </Text>
    </>
  );
}

/** Shown while the mission is unfinished and the drone is on the ground: for a battery swap, or a failed take-off. */
export function GroundDialog({ onAbort }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { isShort } = useLayout();
  const navigation = useNavigation();
  const executor = useMissionExecutor();
  const { titleKey, messageKey, ...appearance } = useFlightStore(selectHeading);
  const { mission, isGapReflight, items, hasLanded, number, launchError } = useFlightStore(
    useShallow((state) => ({
      mission: state.mission,
      isGapReflight: state.isGapReflight,
      items: state.preflightItems,
      hasLanded: state.phase === "landed",
      number: state.nextPhotoNumber,
      launchError: state.launchError,
    })),
  );
  const [dismissedError, setDismissedError] = useState(null);
  const launch = (options) => (hasLanded ? executor.resume(options) : executor.takeOff(options));

  if (launchError?.code === "homeMoved" && launchError !== dismissedError) {
    const message = t("safety.homeMovedMessage", {
      distance: formatQuantity("distance", launchError.params.distanceM),
    });
    return (
      <LaunchCard
        key="homeMoved"
        icon="home-outline"
        tone="warning"
        title={t("safety.homeMovedTitle")}
        message={message}
        launchAction={{ label: t("safety.homeMovedConfirm"), onPress: () => launch({ isHomeConfirmed: true }) }}
        otherActions={[
          { label: t("common.cancel"), variant: "secondary", onPress: () => setDismissedError(launchError) },
        ]}
      />
    );
  }

  const [failedItem] = getFailedItems(items);
  const advisedItem = failedItem ?? items.find((item) => item.status === "warn");
  const errorText = describeFlightError(launchError, t);
  const wizardAction = {
    label: t("preflight.title"),
    onPress: () => resetToMission(navigation, "Preflight", mission, { isGapReflight }),
  };
  const getAction = ({ code }) => (WIZARD_CODES.includes(code) ? wizardAction : undefined);
  const launchAction = {
    label: hasLanded ? t("flight.resumeFrom", { number }) : t("safety.takeOffNow"),
    disabled: Boolean(failedItem),
    onPress: () => launch(),
  };
  const otherActions = [
    {
      label: t(hasLanded ? "flight.resumeLater" : "flight.notStarted.leave"),
      variant: "secondary",
      onPress: navigation.goBack,
    },
    hasLanded && !isGapReflight && { label: t("flight.abort"), variant: "plain", isCompact: true, onPress: onAbort },
  ];
  return (
    <LaunchCard
      testID="ground-dialog"
      {...appearance}
      title={t(titleKey)}
      message={t(messageKey)}
      launchAction={launchAction}
      otherActions={otherActions}
    >
      {hasLanded && !isShort && <PhotoProgress />}
      {errorText ? <InlineAlert tone="error" message={errorText} action={getAction(launchError)} /> : null}
      {advisedItem && <ItemAdvice item={advisedItem} action={getAction(advisedItem)} />}
    </LaunchCard>
  );
}
