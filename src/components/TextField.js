import { useState } from "react";
import { View } from "react-native";
import { TextInput } from "react-native-paper";
import { FieldMessage } from "./FieldMessage.js";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors, radii, textStyles } from "./theme.js";
import { useLayout } from "./useLayout.js";

const HEIGHT = 52;
const MULTILINE_HEIGHT = 104;
/** A phone in landscape needs the room for the message under the field. */
const SHORT_MULTILINE_HEIGHT = 88;

/** A labelled text input with its error or hint. `icon` leads the text and `trailing` is a 48 dp control after it. */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  error,
  hint,
  icon,
  trailing,
  multiline = false,
  className,
  ...inputProps
}) {
  const multilineHeight = useLayout().isShort ? SHORT_MULTILINE_HEIGHT : MULTILINE_HEIGHT;
  // A dialog's portal delivers `value` one commit late, which would cancel an input method's composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <View className={joinClassNames("gap-1.5", className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View className="justify-center">
        <TextInput
          mode="outlined"
          aria-label={label}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText(nextText);
          }}
          error={Boolean(error)}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          outlineStyle={{ borderRadius: radii.button }}
          style={{ height: multiline ? multilineHeight : HEIGHT, fontSize: textStyles.subheading.fontSize }}
          contentStyle={{ paddingLeft: icon ? 44 : 16, paddingRight: trailing ? 52 : 16 }}
          {...inputProps}
        />
        {icon && (
          <View className="pointer-events-none absolute left-4">
            <Icon name={icon} size={20} color={colors.muted} />
          </View>
        )}
        {trailing && <View className="absolute right-1">{trailing}</View>}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
