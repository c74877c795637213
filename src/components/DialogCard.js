import { ScrollView, View } from "react-native";
import { Button } from "./Button.js";
import { IconTile } from "./IconTile.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { shadows } from "./theme.js";
import { useLayout } from "./useLayout.js";
import { useScrollDivider } from "./useScrollDivider.js";

/**
 * The surface of a dialog: icon, title, message, scrolling `children`, a pinned `footer`, and pinned `actions`, each
 * the props of a Button, the main one first. Falsy actions are skipped.
 */
export function DialogCard({
  icon,
  tone = "info",
  title,
  message,
  actions = [],
  isWide = false,
  testID,
  footer,
  children,
}) {
  const { isShort, isNarrow } = useLayout();
  const dividerProps = useScrollDivider();
  const shownActions = actions.filter(Boolean);
  const hasActionRow = isShort || (isWide && !isNarrow);
  // Three equal widths would wrap the longest label.
  const rowActionClassName = shownActions.length > 2 ? "shrink grow px-2" : "flex-1";
  return (
    <View
      testID={testID}
      role="dialog"
      aria-label={title}
      className={joinClassNames(
        "w-full shrink self-center rounded-panel bg-canvas",
        isWide || isShort ? "max-w-[560px]" : "max-w-[400px]",
      )}
      style={shadows.floating}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-3 p-5 pb-2"
        {...dividerProps}
      >
        <View className="items-center gap-2 pb-1">
          {icon && !isShort && <IconTile icon={icon} tone={tone} size={60} isRound />}
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          {message ? <Text className="text-center text-muted">{message}</Text> : null}
        </View>
        {children}
      </ScrollView>
      {footer && <View className="px-5 pt-2">{footer}</View>}
      <View
        className={joinClassNames("gap-2 px-5 pt-2", isShort ? "pb-3" : "pb-5", hasActionRow && "flex-row-reverse")}
      >
        {shownActions.map((action) => (
          <Button key={action.label} className={hasActionRow ? rowActionClassName : undefined} {...action} />
        ))}
      </View>
    </View>
  );
}
