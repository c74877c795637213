import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Icon } from "../../src/components/Icon.js";
import { joinClassNames } from "../../src/components/joinClassNames.js";
import { Text } from "../../src/components/Text.js";
import { colors } from "../../src/components/theme.js";
import { Touchable } from "../../src/components/Touchable.js";
import { DRONE_MODELS } from "../../src/drone/droneModels.js";
import { getDroneModel, LASTING_FAULTS, MAX_SPEED_FACTOR, ONE_TIME_FAULTS } from "./simulatorState.js";

const SPEED_FACTORS = [1, 5, 10, 20, MAX_SPEED_FACTOR];
const SATELLITE_COUNTS = [0, 7, 10, 18];
const BATTERY_PERCENTAGES = [15, 30, 40, 60, 85, 100];
const HOME_MOVE_M = 50;

const CONNECTION_LABELS = {
  connected: "Connected",
  noController: "No controller",
  usbDenied: "USB denied",
  noAircraft: "Aircraft off",
  unsupportedModel: "Unsupported model",
  unsupportedPlatform: "iPad",
  missingAppKey: "No app key",
  registrationNeeded: "Not registered",
  registrationFailed: "Key rejected",
};

const FAULT_LABELS = {
  refusedCommand: "Refused command",
  commandTimeout: "Timeout",
  lostAcknowledgement: "Lost acknowledgement",
  missedPhoto: "Missed photo",
  duplicatedPhoto: "Duplicated photo event",
  failedCalibration: "Failed calibration",
  controllerRth: "Controller RTH",
  takeOver: "Manual take-over",
  linkLoss: "Link loss",
  staleTelemetry: "Stale telemetry",
  compassError: "Compass error",
  imuError: "IMU error",
  fullStorage: "Full storage",
  wrongReadBack: "Wrong read-back",
};

const selectPanelState = (drone) => ({
  speedFactor: drone.speedFactor,
  satellites: drone.satellites,
  batteryPct: Math.ceil(drone.batteryPct),
  selectedModelId: drone.selectedModelId,
  modelName: getDroneModel(drone).name,
  connectionStatus: drone.connectionStatus,
  isAutoSwapEnabled: drone.isAutoSwapEnabled,
  faults: drone.faults,
  isOnGround: drone.flightMode === "onGround",
  photoCount: drone.photoCount,
});

function Chip({ label, isSelected = false, disabled = false, onPress }) {
  return (
    <Touchable
      aria-pressed={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        "min-h-10 min-w-11 items-center justify-center rounded-alert px-3",
        isSelected ? "bg-primary" : "bg-white/15",
        disabled && "opacity-40",
      )}
    >
      <Text variant="caption" className="font-semibold text-white">
        {label}
      </Text>
    </Touchable>
  );
}

function ChipGroup({ title, children }) {
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text variant="caption" className="text-on-overlay">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

/** `options` is an array of `[value, label]`. */
function renderChoices(options, selectedValue, onSelect) {
  return options.map(([value, label]) => (
    <Chip key={label} label={label} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
  ));
}

const labelValues = (values, suffix = "") => values.map((value) => [value, `${value}${suffix}`]);

/** Everything that a person beside the drone could do to it, and its faults. */
export function SimulatorPanel({ simulator, onClose }) {
  const drone = useStore(simulator.store, useShallow(selectPanelState));
  const modelOptions = [[null, "The mission's"], ...DRONE_MODELS.map(({ id, name }) => [id, name])];

  function renderFault(faultName) {
    const isActive = drone.faults.includes(faultName);
    const toggleFault = () => (isActive ? simulator.clearFault(faultName) : simulator.injectFault(faultName));
    return <Chip key={faultName} label={FAULT_LABELS[faultName]} isSelected={isActive} onPress={toggleFault} />;
  }

  return (
    <>
      <View className="flex-row items-center pl-4 pr-1 pt-2">
        <View className="flex-1">
          <Text variant="subheading" className="text-white">
            Simulated drone
          </Text>
          <Text variant="caption" isNumeric className="text-on-overlay">
            {drone.modelName} · {drone.batteryPct}% · {drone.photoCount} photos
          </Text>
        </View>
        <Touchable aria-label="Close the simulator" onPress={onClose} className="h-12 w-12 items-center justify-center">
          <Icon name="close" color={colors.white} />
        </Touchable>
      </View>
      <ScrollView contentContainerClassName="gap-3 p-4 pt-3">
        <ChipGroup title="Flight speed">
          {renderChoices(labelValues(SPEED_FACTORS, "×"), drone.speedFactor, simulator.setSpeed)}
        </ChipGroup>
        <ChipGroup title="Battery">
          {renderChoices(labelValues(BATTERY_PERCENTAGES, "%"), drone.batteryPct, simulator.setBattery)}
          <Chip label="Swap battery" disabled={!drone.isOnGround} onPress={simulator.swapBattery} />
          <Chip
            label="Swap after landing"
            isSelected={drone.isAutoSwapEnabled}
            onPress={() => simulator.setAutoSwap(!drone.isAutoSwapEnabled)}
          />
        </ChipGroup>
        <ChipGroup title="Satellites">
          {renderChoices(labelValues(SATELLITE_COUNTS), drone.satellites, simulator.setSatellites)}
        </ChipGroup>
        <ChipGroup title="Faults that last until cleared">{LASTING_FAULTS.map(renderFault)}</ChipGroup>
        <ChipGroup title="Faults that occur once">{ONE_TIME_FAULTS.map(renderFault)}</ChipGroup>
        <ChipGroup title="Connection">
          {renderChoices(Object.entries(CONNECTION_LABELS), drone.connectionStatus, simulator.setConnection)}
        </ChipGroup>
        <ChipGroup title="Model">{renderChoices(modelOptions, drone.selectedModelId, simulator.setModel)}</ChipGroup>
        <ChipGroup title="Other">
          <Chip
            label={`Move home ${HOME_MOVE_M} m west`}
            disabled={!drone.isOnGround}
            onPress={() => simulator.moveHome(-HOME_MOVE_M, 0)}
          />
          <Chip label="Reset the drone" onPress={simulator.reset} />
        </ChipGroup>
      </ScrollView>
    </>
  );
}
