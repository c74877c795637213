import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Menu } from "react-native-paper";
import { Icon } from "./Icon.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";
import { colors, radii } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** An ellipsis button that opens `items`, each `{ icon, label, onPress, isDestructive? }`. Falsy items are skipped. */
export function ActionMenu({ label, items }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const anchor = (
    <IconButton icon="ellipsis-horizontal" label={label} color={colors.muted} onPress={() => setIsOpen(true)} />
  );
  if (!isOpen) return anchor;
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={t("common.dismissMenu")}
      contentStyle={{ borderRadius: radii.button }}
    >
      {items.filter(Boolean).map((item) => {
        const color = item.isDestructive ? colors.error : colors.ink;
        return (
          <Touchable
            key={item.label}
            aria-label={item.label}
            onPress={() => {
              setIsOpen(false);
              item.onPress();
            }}
            className="min-h-12 min-w-52 flex-row items-center gap-3 px-4"
          >
            <Icon name={item.icon} size={20} color={color} />
            <Text variant="label" style={{ color }}>
              {item.label}
            </Text>
          </Touchable>
        );
      })}
    </Menu>
  );
}
