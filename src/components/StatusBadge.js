import { View } from "react-native";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors, shadows, tones } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** A warning's text colour is brown, so its solid pill is amber with dark text. */
function getSolidColors(tone) {
  if (tone === "warning") return { color: colors.ink, backgroundColor: colors.returnHome };
  return { color: colors.white, backgroundColor: tones[tone].text };
}

/** A pill with an icon and a status word. `isSolid` is for use over the map. With `onPress` it is a 48 dp button. */
export function StatusBadge({ tone = "neutral", icon, label, isSolid = false, onPress, testID }) {
  const { text, tint, icon: toneIcon } = tones[tone];
  const { color, backgroundColor } = isSolid ? getSolidColors(tone) : { color: text, backgroundColor: tint };
  const pill = (
    <View
      testID={onPress ? undefined : testID}
      className={joinClassNames(
        "shrink flex-row items-center gap-1.5 rounded-full",
        isSolid ? "px-3.5 py-2" : "px-2.5 py-1",
      )}
      style={[{ backgroundColor }, isSolid && shadows.floating]}
    >
      <Icon name={icon ?? toneIcon} size={16} color={color} />
      <Text variant="caption" className="shrink font-bold" style={{ color }}>
        {label}
      </Text>
      {onPress && isSolid && <Icon name="chevron-forward" size={14} color={color} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable testID={testID} aria-label={label} onPress={onPress} className="min-h-12 shrink flex-row items-center">
      {pill}
    </Touchable>
  );
}
