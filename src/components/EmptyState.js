import { View } from "react-native";
import { Button } from "./Button.js";
import { IconTile } from "./IconTile.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { useLayout } from "./useLayout.js";

/** A centred explanation of why there is nothing to show. `action` is the props of a Button. */
export function EmptyState({ icon, tone, illustration, title, message, action }) {
  const { isShort } = useLayout();
  return (
    <View className={joinClassNames("grow items-center justify-center", isShort ? "gap-1 p-2" : "gap-2 p-6")}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={isShort ? 44 : 72} isRound />}
      <Text variant="heading" role="heading" className="mt-2 max-w-[300px] text-center sm:max-w-md">
        {title}
      </Text>
      {message ? (
        <Text className={joinClassNames("text-center text-muted", isShort ? "max-w-xl" : "max-w-[340px]")}>
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
