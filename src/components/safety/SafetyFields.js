import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NumberField } from "../NumberField.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { SliderField } from "../SliderField.js";
import { Text } from "../Text.js";
import { SAFETY_LIMITS, SIGNAL_LOSS_ACTIONS } from "../../flight/safety.js";
import { useSettings } from "../../state/useSettings.js";

const OBSTACLE_ANSWERS = ["none", "height"];

function useFieldProps({ profile, onChange, disabled }) {
  const { t } = useTranslation();
  return (field, quantity) => ({
    label: t(`safety.fields.${field}`),
    quantity,
    value: profile[field],
    onChange: (value) => onChange({ [field]: value }),
    disabled,
    ...SAFETY_LIMITS[field],
  });
}

/** Asks for the tallest obstacle. Neither answer is selected until the pilot chooses. */
export function ObstacleQuestion(props) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(props);
  const { obstacleHeightM } = props.profile;
  const [answer, setAnswer] = useState(obstacleHeightM === null ? null : OBSTACLE_ANSWERS[obstacleHeightM > 0 ? 1 : 0]);

  function selectAnswer(nextAnswer) {
    if (nextAnswer === answer) return;
    setAnswer(nextAnswer);
    props.onChange({ obstacleHeightM: nextAnswer === "none" ? 0 : null });
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{t("safety.obstacleQuestion")}</Text>
      <SegmentedControl
        label={t("safety.obstacleQuestion")}
        options={OBSTACLE_ANSWERS.map((value) => ({ value, label: t(`safety.obstacleOptions.${value}`) }))}
        value={answer}
        onChange={selectAnswer}
        disabled={props.disabled}
      />
      {answer === "height" && (
        <NumberField {...getFieldProps("obstacleHeightM", "length")} hint={t("safety.obstacleHint")} />
      )}
    </View>
  );
}

/** The four settings that the drone stores. */
export function SafetyFields(props) {
  const { t } = useTranslation();
  const { altitudeLimitM } = useSettings();
  const getFieldProps = useFieldProps(props);
  return (
    <View>
      <SliderField {...getFieldProps("rthAltM", "length")} max={Math.floor(altitudeLimitM)} />
      <SliderField {...getFieldProps("lowBatteryPct", "percent")} />
      <NumberField {...getFieldProps("maxDistanceM", "length")} />
      <Text variant="label" className="pb-1.5 pt-1">
        {t("safety.fields.signalLossAction")}
      </Text>
      <SegmentedControl
        label={t("safety.fields.signalLossAction")}
        options={SIGNAL_LOSS_ACTIONS.map((value) => ({ value, label: t(`common.signalLossActions.${value}`) }))}
        value={props.profile.signalLossAction}
        onChange={(signalLossAction) => props.onChange({ signalLossAction })}
        disabled={props.disabled}
      />
    </View>
  );
}
