import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useHasElapsed } from "../../components/useHasElapsed.js";
import { useLayout } from "../../components/useLayout.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { EmergencyLandButton } from "./EmergencyLandButton.js";
import { selectIsParked } from "./flightSelectors.js";
import { TAP_GUARD_MS } from "./tapGuard.js";

const PARKED_OPACITY = 0.35;

function FlightButton({ icon, label, color, className, disabled, onPress }) {
  const { hasSidePanel, isShort } = useLayout();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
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

/** Takes the place of Pause, so it must not receive the second tap of a double tap. */
function ResumeButton() {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const isEnabled = useHasElapsed(TAP_GUARD_MS);
  return (
    <FlightButton
      icon="play"
      label={t("flight.resume")}
      color={colors.white}
      className="bg-success"
      disabled={!isEnabled}
      onPress={() => executor.resume()}
    />
  );
}

/** Pause or Resume, Return home and Emergency land. `onRequestLand` is a screen reader's way to land. */
export function FlightButtons({ onRequestLand }) {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const canResume = useFlightStore((state) => state.isAirborne && state.canResume);
  const isParked = useFlightStore(selectIsParked);
  return (
    <View className="gap-2" style={{ opacity: isParked ? PARKED_OPACITY : 1 }}>
      <View className="flex-row gap-2.5">
        {canResume ? (
          <ResumeButton />
        ) : (
          <FlightButton
            icon="pause"
            label={t("flight.pause")}
            color={colors.white}
            className="bg-primary"
            disabled={isParked}
            onPress={() => executor.pause()}
          />
        )}
        <FlightButton
          icon="home"
          label={t("flight.returnHome")}
          color={colors.ink}
          className="bg-return-home"
          disabled={isParked}
          onPress={() => executor.returnToHome()}
        />
      </View>
      <EmergencyLandButton
        disabled={isParked}
        onHold={() => executor.emergencyLand()}
        onAccessibilityActivate={onRequestLand}
      />
    </View>
  );
}
