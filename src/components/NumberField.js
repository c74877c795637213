import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, TextInput, View } from "react-native";
import { useFormatter } from "../state/useFormatter.js";
import { formatFieldValue, parseFieldValue } from "../utils/fieldValues.js";
import { FieldMessage } from "./FieldMessage.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors, FONT_FAMILY } from "./theme.js";

const INPUT_STYLE = {
  color: colors.ink,
  fontFamily: FONT_FAMILY,
  fontVariant: ["tabular-nums"],
  outlineStyle: "solid",
  outlineWidth: 0,
};

/**
 * A label with a typed value in the user's units. `value`, `min` and `max` are SI values of `quantity`.
 * `onChange` receives every keystroke's value, also out of range: null when empty and NaN when not a number.
 * `onCommit` is called when editing ends. `placeholder` stands for the value and the unit of an empty field.
 * `children` go between the row and its message.
 */
export function NumberField({
  label,
  quantity,
  value,
  min = -Infinity,
  max = Infinity,
  onChange,
  onCommit,
  error,
  hint,
  placeholder,
  disabled = false,
  testID,
  children,
}) {
  const { t } = useTranslation();
  const { getInputUnit, formatQuantity } = useFormatter();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [typedEntry, setTypedEntry] = useState(null);
  const unit = getInputUnit(quantity);
  const showsTypedText = typedEntry && Object.is(typedEntry.value, value) && (isFocused || Number.isNaN(value));
  const text = showsTypedText ? typedEntry.text : formatFieldValue(value, unit);
  const isUnitHidden = Boolean(placeholder && unit.label) && text === "";

  function getRangeError() {
    if (Number.isNaN(value)) return t("common.notANumber");
    if (value === null || (value >= min && value <= max)) return null;
    if (max === Infinity) return t("common.belowMinimum", { min: formatQuantity(quantity, min) });
    if (min === -Infinity) return t("common.aboveMaximum", { max: formatQuantity(quantity, max) });
    return t("common.outOfRange", { min: formatQuantity(quantity, min), max: formatQuantity(quantity, max) });
  }
  const shownError = error ?? getRangeError();

  function handleChangeText(typedText) {
    const typedValue = parseFieldValue(typedText, unit, { min, max });
    setTypedEntry({ text: typedText, value: typedValue });
    onChange(typedValue);
  }

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
          className="min-h-12 justify-center"
        >
          <View
            className={joinClassNames(
              "flex-row items-center gap-1 rounded-alert border-2 border-transparent px-2.5",
              !disabled && "border-fill bg-white",
              isFocused && "border-primary",
              shownError && "border-error",
            )}
          >
            <TextInput
              ref={inputRef}
              testID={testID}
              aria-label={label}
              value={text}
              placeholder={placeholder}
              placeholderTextColor={colors.muted}
              onChangeText={handleChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onCommit?.();
              }}
              readOnly={disabled}
              selectTextOnFocus
              // The decimal keypad has no minus sign on iOS.
              keyboardType={min < 0 ? "numbers-and-punctuation" : "decimal-pad"}
              returnKeyType="done"
              maxFontSizeMultiplier={1.2}
              className={joinClassNames(
                "h-9 p-0 text-[16px] font-bold placeholder:text-muted",
                isUnitHidden ? "w-[82px] text-center" : "w-[52px] text-right",
              )}
              style={INPUT_STYLE}
            />
            {unit.label && !isUnitHidden ? (
              <Text variant="caption" className="min-w-[26px] font-semibold text-muted">
                {unit.label}
              </Text>
            ) : null}
          </View>
        </Pressable>
      </View>
      {children && <View className={shownError || hint ? "pb-1" : "pb-0"}>{children}</View>}
      <FieldMessage error={shownError} hint={hint} />
    </View>
  );
}
