import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { joinClassNames } from "../../src/components/joinClassNames.js";
import { Text } from "../../src/components/Text.js";
import { shadows } from "../../src/components/theme.js";
import { Touchable } from "../../src/components/Touchable.js";
import { SimulatorPanel } from "./SimulatorPanel.js";

const MIN_TABLET_SIZE_DP = 900;
const TAB_LENGTH_DP = 84;
/** The tab fits within the margin that every screen leaves at its edge. */
const TAB_THICKNESS_DP = { phone: 11, tablet: 15 };
const TAB_HIT_SLOP = { right: 8 };
/** Leaves the flight buttons uncovered where they lie across the bottom of the screen. */
const PORTRAIT_PANEL_HEIGHT_FRACTION = 0.6;
const LANDSCAPE_PANEL_HEIGHT_FRACTION = 0.88;

/** A tab on the left edge of the screen that opens the simulator's panel. Render it after App, as a sibling. */
export function SimulatorControls({ simulator }) {
  const [isOpen, setIsOpen] = useState(false);
  const { width, height } = useWindowDimensions();

  if (isOpen) {
    const maxHeight = height * (height > width ? PORTRAIT_PANEL_HEIGHT_FRACTION : LANDSCAPE_PANEL_HEIGHT_FRACTION);
    return (
      <View
        testID="simulator-controls"
        className="absolute left-2 top-[6%] w-[364px] max-w-[95%] rounded-card bg-ink"
        style={[shadows.floating, { maxHeight }]}
      >
        <SimulatorPanel simulator={simulator} onClose={() => setIsOpen(false)} />
      </View>
    );
  }

  const isTablet = width >= MIN_TABLET_SIZE_DP;
  return (
    <View testID="simulator-controls" className="absolute left-0" style={{ top: height * (isTablet ? 0.55 : 0.36) }}>
      <Touchable
        aria-label="Simulator"
        hitSlop={TAB_HIT_SLOP}
        onPress={() => setIsOpen(true)}
        className="items-center justify-center overflow-hidden rounded-r-lg bg-ink"
        style={{ width: isTablet ? TAB_THICKNESS_DP.tablet : TAB_THICKNESS_DP.phone, height: TAB_LENGTH_DP }}
      >
        <Text
          allowFontScaling={false}
          className={joinClassNames(
            "text-center font-semibold text-white",
            isTablet ? "text-[11px] leading-[14px]" : "text-[9px] leading-[11px]",
          )}
          style={{ width: TAB_LENGTH_DP, maxWidth: TAB_LENGTH_DP, transform: [{ rotate: "-90deg" }] }}
        >
          Simulator
        </Text>
      </Touchable>
    </View>
  );
}
