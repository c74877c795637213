import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button.js";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { useSnackbar } from "../../../components/Snackbar.js";
import { selectBlockingError } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";
import { useSaveMission } from "../useSaveMission.js";
import { BlockingErrorAlert } from "./BlockingErrorAlert.js";

/** Save, and Pre-flight, which saves first. `onSaved` is called after either. */
export function EditFooter({ onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isBlocked = usePlannerState((state) => selectBlockingError(state) !== null);
  const { saveMission, isSaving, saveError } = useSaveMission();
  const [pressedButton, setPressedButton] = useState(null);

  function getButtonProps(buttonName, continueWith) {
    return {
      disabled: isBlocked || (isSaving && pressedButton !== buttonName),
      isLoading: isSaving && pressedButton === buttonName,
      onPress() {
        setPressedButton(buttonName);
        saveMission((mission) => {
          onSaved();
          continueWith(mission);
        });
      },
    };
  }

  return (
    <>
      <BlockingErrorAlert />
      {saveError ? <InlineAlert tone="error" message={saveError} /> : null}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t("common.save")}
          {...getButtonProps("save", () => showSnackbar(t("planner.saved")))}
        />
        <Button
          className="flex-1"
          trailingIcon="arrow-forward"
          label={t("planner.preflight")}
          {...getButtonProps("preflight", (mission) => navigation.navigate("Preflight", { missionId: mission.id }))}
        />
      </View>
    </>
  );
}
