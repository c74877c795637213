import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Dialog } from "../../components/Dialog.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { NumberField } from "../../components/NumberField.js";
import { OptionRow } from "../../components/OptionRow.js";
import { generatePhotoPositions, hasImageName, PHOTO_POSITION_FORMATS } from "../../formats/photos/photoPositions.js";
import { useServices } from "../../state/ServicesContext.js";
import { useLocalMutation } from "../../state/useLocalQuery.js";
import { runStepsInSlices } from "../../utils/runSteps.js";

const FORMAT_ICONS = {
  spreadsheet: "grid-outline",
  openDroneMap: "map-outline",
  pix4d: "layers-outline",
  metashape: "cube-outline",
};
const ELEVATION_LIMITS_M = { min: -500, max: 9000 };

/** Shares the photo positions of `record` in the format that the user taps. It stays open for a second format. */
export function PhotoPositionsDialog({ visible, record, onDismiss }) {
  const { t } = useTranslation();
  const { clock, sharing, crashReporter } = useServices();
  const [takeOffElevationM, setTakeOffElevationM] = useState(null);
  const { photos } = record;
  const unnamedCount = useMemo(
    () => (visible ? photos.filter((photo) => !hasImageName(photo)).length : 0),
    [visible, photos],
  );
  const hasNames = unnamedCount < photos.length;
  const isElevationValid =
    takeOffElevationM === null ||
    (takeOffElevationM >= ELEVATION_LIMITS_M.min && takeOffElevationM <= ELEVATION_LIMITS_M.max);

  async function sharePositions(_, format) {
    const steps = generatePhotoPositions(format, { ...record, takeOffElevationM, t });
    await sharing.shareFile(await runStepsInSlices(steps, { clock }));
  }
  const positionsExport = useLocalMutation(sharePositions, {
    onError: (error) => crashReporter.captureException(error),
  });

  function findBlocker(format) {
    if (format === "spreadsheet") return null;
    if (!hasNames) return "needsNames";
    return isElevationValid ? null : "needsValidElevation";
  }

  return (
    <Dialog
      isWide
      visible={visible}
      title={t("summary.positions.title")}
      message={t("summary.positions.message", { count: photos.length })}
      onDismiss={onDismiss}
      actions={[{ label: t("common.close"), variant: "secondary", onPress: onDismiss }]}
    >
      {positionsExport.isError && <InlineAlert tone="error" message={t("summary.exportFailed")} />}
      {unnamedCount > 0 && (
        <InlineAlert
          tone={hasNames ? "warning" : "info"}
          message={
            hasNames ? t("summary.positions.someUnnamed", { count: unnamedCount }) : t("summary.positions.allUnnamed")
          }
        />
      )}
      <View className="gap-2">
        {PHOTO_POSITION_FORMATS.map((format) => (
          <OptionRow
            key={format}
            icon={FORMAT_ICONS[format]}
            trailingIcon="share-outline"
            title={t(`summary.formats.${format}.title`)}
            description={t(
              findBlocker(format)
                ? `summary.positions.${findBlocker(format)}`
                : `summary.formats.${format}.description`,
            )}
            disabled={findBlocker(format) !== null}
            isLoading={positionsExport.isPending && positionsExport.variables === format}
            onPress={() => positionsExport.isPending || positionsExport.mutate(format)}
          />
        ))}
      </View>
      {hasNames && (
        <Card className="pb-3 pt-2">
          <NumberField
            label={t("summary.positions.elevation")}
            quantity="length"
            value={takeOffElevationM}
            {...ELEVATION_LIMITS_M}
            hint={t("summary.positions.elevationHint")}
            onChange={setTakeOffElevationM}
          />
        </Card>
      )}
    </Dialog>
  );
}
