import { useState } from "react";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { colors } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** A titled section that expands on a tap. `isForcedOpen` keeps it open, for example while it holds an error. */
export function Disclosure({ title, isForcedOpen = false, children }) {
  const [isOpened, setIsOpened] = useState(isForcedOpen);
  if (isForcedOpen && !isOpened) setIsOpened(true);
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={isOpened}
        onPress={() => setIsOpened(!isOpened)}
        className="min-h-12 flex-row items-center gap-3"
      >
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <Icon name={isOpened ? "chevron-up" : "chevron-down"} size={20} color={colors.muted} />
      </Touchable>
      {isOpened && <View className="gap-2">{children}</View>}
    </View>
  );
}
