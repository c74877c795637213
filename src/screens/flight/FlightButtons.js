import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useLayout } from "../../components/useLayout.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { EmergencyLandButton } from "./EmergencyLandButton.js";

const COMMAND_TONES = { sending: "info", accepted: "success", failed: "error" };

function FlightButton({ icon, label, color, className, onPress }) {
  const { hasSidePanel, isShort } = useLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-0.5 rounded-card px-1 ${hasSidePanel && !isShort ? "min-h-[84px]" : "min-h-[72px]"} ${className}`}
    >
      <Icon name={icon} size={26} color={color} />
      <Text variant="subheading" maxFontSizeMultiplier={1.3} className="text-center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

function CommandStatus() {
  const { t } = useTranslation();
  const command = useFlightStore((state) => (state.phase === "landed" ? null : state.command));
  if (!command) return null;
  const message = t(`flight.commandStatuses.${command.status}`, { command: t(`flight.commands.${command.name}`) });
  return <InlineAlert testID="command-status" tone={COMMAND_TONES[command.status]} message={message} />;
}

/** Pause or Resume, Return home and Emergency land. `onRequestLand` is a screen reader's way to land. */
export function FlightButtons({ onRequestLand }) {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const canResume = useFlightStore((state) => state.isAirborne && state.canResume);
  return (
    <>
      <CommandStatus />
      <View className="flex-row gap-2.5">
        <FlightButton
          icon={canResume ? "play" : "pause"}
          label={t(canResume ? "flight.resume" : "flight.pause")}
          color={colors.white}
          className={canResume ? "bg-success" : "bg-primary"}
          onPress={() => (canResume ? executor.resume() : executor.pause())}
        />
        <FlightButton
          icon="home"
          label={t("flight.returnHome")}
          color={colors.ink}
          className="bg-return-home"
          onPress={() => executor.returnToHome()}
        />
      </View>
      <EmergencyLandButton onHold={() => executor.emergencyLand()} onAccessibilityActivate={onRequestLand} />
    </>
  );
}
