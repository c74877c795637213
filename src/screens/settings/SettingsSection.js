import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/IconTile.js";
import { Text } from "../../components/Text.js";

/** One card of the Settings screen: an icon, a title, one line of help and its controls. */
export function SettingsSection({ icon, title, description, children }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="subheading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" className="text-muted">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
