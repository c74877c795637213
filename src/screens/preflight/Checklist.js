import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { IconTile } from "../../components/IconTile.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { Text } from "../../components/Text.js";
import { tones } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { CALIBRATION_STEPS } from "../../drone/droneLink.js";
import { useFormatter } from "../../state/useFormatter.js";
import { describeItemAdvice, describeItemValue } from "./describeItem.js";

const ITEM_ICONS = {
  controller: "game-controller-outline",
  model: "camera-outline",
  gps: "planet-outline",
  battery: "battery-full-outline",
  storage: "server-outline",
  compass: "compass-outline",
  imu: "cube-outline",
  homePoint: "home-outline",
};
const STATUS_TONES = { ok: "success", warn: "warning", fail: "error" };
const STATUS_ICONS = { ok: "checkmark-circle", warn: "alert-circle", fail: "close-circle" };

/** Says what to do about a pre-flight `item` that is red or amber. */
export function ItemAdvice({ item, action }) {
  const { t } = useTranslation();
  return (
    <InlineAlert
      tone={STATUS_TONES[item.status]}
      message={describeItemAdvice(item, t, useFormatter())}
      action={action}
    />
  );
}

function ChecklistRow({ item, isAdviceShown, onCalibrate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { key, status } = item;
  const hasData = item.code !== "noData";
  const tone = hasData ? STATUS_TONES[status] : "neutral";
  const name = t(`preflight.items.${key}`);
  const isProblem = hasData && status !== "ok";
  return (
    <View testID={`preflight-${key}`}>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <IconTile icon={ITEM_ICONS[key]} tone={tone} size={32} />
        <Text variant="label" className="shrink grow">
          {name}
        </Text>
        {hasData && key in CALIBRATION_STEPS ? (
          <Touchable
            aria-label={t("preflight.calibrateSensor", { sensor: name })}
            onPress={() => onCalibrate(key)}
            className="-my-0.5 min-h-12 min-w-12 justify-center pl-4"
          >
            <Text variant="caption" className="text-right font-bold text-primary-text">
              {t("preflight.calibrate")}
            </Text>
          </Touchable>
        ) : (
          <Text
            variant="caption"
            className={isProblem ? "shrink font-bold" : "shrink"}
            style={{ color: tones[isProblem ? tone : "neutral"].text }}
          >
            {describeItemValue(item, t, formatter)}
          </Text>
        )}
        <View
          accessible
          role="img"
          aria-label={t(hasData ? `preflight.statuses.${status}` : "preflight.advice.noData")}
        >
          <Icon name={hasData ? STATUS_ICONS[status] : "ellipse-outline"} size={24} color={tones[tone].bar} />
        </View>
      </View>
      {isProblem && isAdviceShown && (
        <View className="pb-1.5">
          <ItemAdvice item={item} />
        </View>
      )}
    </View>
  );
}

/** The automatic pre-flight `items`. Each problem has its advice below it, except `explainedItem`. */
export function Checklist({ items, explainedItem, onCalibrate }) {
  return (
    <Card className="px-3 py-1.5">
      {items.map((item) => (
        <ChecklistRow key={item.key} item={item} isAdviceShown={item !== explainedItem} onCalibrate={onCalibrate} />
      ))}
    </Card>
  );
}
