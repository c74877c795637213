import { View } from "react-native";
import { Icon } from "./Icon.js";
import { tones } from "./theme.js";

/** An icon on a tinted square of `size` dp, or a disc when `isRound`. */
export function IconTile({ icon, tone = "info", size = 44, isRound = false }) {
  const borderRadius = isRound ? size / 2 : size * 0.28;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor: tones[tone].tint }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tones[tone].text} />
    </View>
  );
}
