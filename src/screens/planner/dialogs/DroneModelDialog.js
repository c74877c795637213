import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog } from "../../../components/Dialog.js";
import { OptionRow } from "../../../components/OptionRow.js";
import { Text } from "../../../components/Text.js";
import { useLayout } from "../../../components/useLayout.js";
import { DRONE_MODELS } from "../../../drone/droneModels.js";
import { describeCamera } from "../describeCamera.js";
import { useDraftField, usePlannerStore } from "../PlannerContext.js";

const FLIGHT_METHODS = [
  { flightMethod: "sdk", icon: "game-controller-outline", tone: "info" },
  { flightMethod: "litchi", icon: "share-outline", tone: "warning" },
];

/** Lists the supported models, grouped by how each is flown. */
export function DroneModelDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { dispatch } = usePlannerStore();
  const selectedId = useDraftField("droneModelId");

  function chooseModel(droneModelId) {
    dispatch({ type: "change", patch: { droneModelId } });
    onDismiss();
  }

  return (
    <Dialog
      visible
      isWide
      onDismiss={onDismiss}
      title={t("planner.drone.title")}
      actions={[{ label: t("common.cancel"), variant: "secondary", onPress: onDismiss }]}
    >
      {FLIGHT_METHODS.map(({ flightMethod, icon, tone }) => (
        <View
          key={flightMethod}
          role="radiogroup"
          aria-label={t(`planner.drone.methods.${flightMethod}.title`)}
          className="gap-1.5"
        >
          <View className="px-1">
            <Text variant="label" className="font-bold">
              {t(`planner.drone.methods.${flightMethod}.title`)}
            </Text>
            <Text variant="caption" className="text-muted">
              {t(`planner.drone.methods.${flightMethod}.help`)}
            </Text>
          </View>
          {DRONE_MODELS.filter((droneModel) => droneModel.flightMethod === flightMethod).map((droneModel) => (
            <OptionRow
              key={droneModel.id}
              icon={isNarrow ? undefined : icon}
              tone={tone}
              className="min-h-14 py-1"
              title={droneModel.name}
              description={t("planner.drone.description", {
                camera: describeCamera(droneModel, t),
                minutes: droneModel.flightMinutes,
              })}
              isSelected={droneModel.id === selectedId}
              onPress={() => chooseModel(droneModel.id)}
            />
          ))}
        </View>
      ))}
    </Dialog>
  );
}
