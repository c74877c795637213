import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog.js";
import { OptionRow } from "../../../components/OptionRow.js";
import { getDistanceM } from "../../../planning/geodesy.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { BoundaryShape } from "./BoundaryShape.js";

/** Asks which column is latitude, showing the shape and position that each of `readings` gives. */
export function AxisOrderDialog({ readings, sitePoint, onChoose, onBack }) {
  const { t } = useTranslation();
  const { formatQuantity, formatNumber } = useFormatter();

  function describeReading(polygon) {
    const [lon, lat] = polygon.coordinates[0][0];
    const position = [
      t(lat < 0 ? "import.south" : "import.north", { degrees: formatNumber(Math.abs(lat), 4) }),
      t(lon < 0 ? "import.west" : "import.east", { degrees: formatNumber(Math.abs(lon), 4) }),
    ].join(", ");
    if (!sitePoint) return position;
    const distance = formatQuantity("distance", getDistanceM(sitePoint, { lat, lon }), 0);
    return `${position}\n${t("import.distanceFromSite", { distance })}`;
  }

  return (
    <Dialog
      visible
      isWide
      icon="swap-horizontal"
      title={t("import.axisTitle")}
      message={t("import.axisMessage")}
      onDismiss={onBack}
      actions={[{ label: t("common.back"), variant: "secondary", onPress: onBack }]}
    >
      {readings.map((reading) => (
        <OptionRow
          key={reading.axisOrder}
          leading={<BoundaryShape polygon={reading.boundaries[0].polygon} />}
          title={t(`import.axisOrders.${reading.axisOrder}`)}
          description={describeReading(reading.boundaries[0].polygon)}
          onPress={() => onChoose(reading)}
        />
      ))}
    </Dialog>
  );
}
