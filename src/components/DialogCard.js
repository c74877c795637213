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
 * the props of a Button, the main one first. Falsy actions are skipped. `aside` fills a full-height column at the left.
 */
export function DialogCard({
  icon,
  tone = "info",
  title,
  message,
  actions = [],
  isWide = false,
  testID,
  aside,
  footer,
  children,
}) {
  const { isShort, isNarrow } = useLayout();
  const dividerProps = useScrollDivider();
  const shownActions = actions.filter(Boolean);
  const hasActionRow = isShort || (isWide && !isNarrow);
  // Three actions take the widths of their labels, and one that does not fit moves to a second row.
  const rowActionClassName = shownActions.length > 2 ? "grow px-3" : "flex-1";
  const widthClassName = isWide || isShort ? "max-w-[560px]" : "max-w-[400px]";
  return (
    <View
      testID={testID}
      role="dialog"
      aria-label={title}
      className={joinClassNames(
        "w-full shrink self-center rounded-panel bg-canvas",
        aside ? "flex-1 flex-row" : widthClassName,
      )}
      style={shadows.floating}
    >
      {aside && <View className="flex-1 py-3 pl-3">{aside}</View>}
      <View className={aside ? "w-80" : "shrink"}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className={aside ? "grow" : "grow-0"}
          contentContainerClassName={isShort ? "gap-2 px-5 pb-1 pt-4" : "gap-3 p-5 pb-2"}
          {...dividerProps}
        >
          <View className={isShort ? "items-center gap-1" : "items-center gap-2 pb-1"}>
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
          className={joinClassNames(
            "gap-2 px-5 pt-2",
            isShort ? "pb-3" : "pb-5",
            hasActionRow && "flex-row-reverse flex-wrap",
          )}
        >
          {shownActions.map((action) => (
            <Button key={action.label} className={hasActionRow ? rowActionClassName : undefined} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}
