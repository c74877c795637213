import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Checkbox } from "../../components/Checkbox.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { Text } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { CALIBRATION_STEPS } from "../../drone/droneLink.js";
import { getFailedItems, MANUAL_CHECK_KEYS } from "../../flight/preflight.js";
import { resetToMission } from "../../navigation/resetToMission.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { CalibrationDialog } from "./CalibrationDialog.js";
import { Checklist, ItemAdvice } from "./Checklist.js";
import { ConnectionHelp, PERMANENT_STATUSES } from "./ConnectionHelp.js";
import { LaunchMap } from "./LaunchMap.js";
import { LaunchStepScreen } from "./LaunchStepScreen.js";

/** Fits the title and the export card, in dp. */
const EXPORT_SHEET_HEIGHT = 290;

function ManualChecks() {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const manualChecks = useFlightStore((state) => state.manualChecks);
  return (
    <>
      <Text variant="caption" className="-mb-1 font-semibold text-muted">
        {t("preflight.byEye")}
      </Text>
      <Card className="py-1">
        {MANUAL_CHECK_KEYS.map((key) => (
          <Checkbox
            key={key}
            label={t(`preflight.manual.${key}`)}
            isChecked={manualChecks[key]}
            onChange={(isChecked) => executor.setManualCheck(key, isChecked)}
          />
        ))}
      </Card>
    </>
  );
}

export function Preflight() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, isPhone } = useLayout();
  const mission = useFlightStore((state) => state.mission);
  const connectionStatus = useFlightStore((state) => state.connection.status);
  const items = useFlightStore((state) => state.preflightItems);
  const manualChecks = useFlightStore((state) => state.manualChecks);
  const [calibratedSensor, setCalibratedSensor] = useState(null);

  if (PERMANENT_STATUSES.includes(connectionStatus)) {
    return (
      <LaunchStepScreen
        stepTitle={t("preflight.title")}
        map={<LaunchMap />}
        sheetFraction={EXPORT_SHEET_HEIGHT / height}
      >
        <ConnectionHelp />
      </LaunchStepScreen>
    );
  }

  const [failedItem] = getFailedItems(items);
  const isTicked = MANUAL_CHECK_KEYS.every((key) => manualChecks[key]);
  // A phone has no room for both lists, and the footer names an item that is red or amber.
  const areManualChecksFirst = isPhone;
  const footerItem = failedItem ?? (isTicked ? items.find((item) => item.status === "warn") : undefined);

  function getAdviceAction({ key, code }) {
    if (code === "modelMismatch") {
      return { label: t("preflight.openPlan"), onPress: () => resetToMission(navigation, "MissionPlanner", mission) };
    }
    return key in CALIBRATION_STEPS
      ? { label: t("preflight.calibrate"), onPress: () => setCalibratedSensor(key) }
      : null;
  }

  function renderAdvice() {
    if (footerItem) return <ItemAdvice item={footerItem} action={getAdviceAction(footerItem)} />;
    return !isTicked && <InlineAlert message={t("preflight.tickAll")} />;
  }

  return (
    <>
      <LaunchStepScreen
        stepTitle={t("preflight.title")}
        stepNumber={1}
        map={<LaunchMap />}
        advice={renderAdvice()}
        footer={
          <Button
            label={t("common.continue")}
            disabled={Boolean(failedItem) || !isTicked}
            onPress={() => navigation.navigate("SafetyWizard")}
          />
        }
      >
        {connectionStatus !== "connected" && <ConnectionHelp />}
        {areManualChecksFirst && <ManualChecks />}
        <Checklist items={items} explainedItem={footerItem} onCalibrate={setCalibratedSensor} />
        {!areManualChecksFirst && <ManualChecks />}
      </LaunchStepScreen>
      {calibratedSensor && <CalibrationDialog sensor={calibratedSensor} onClose={() => setCalibratedSensor(null)} />}
    </>
  );
}
