import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog } from "../../../components/Dialog.js";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { OptionRow } from "../../../components/OptionRow.js";
import { Text } from "../../../components/Text.js";
import { TextField } from "../../../components/TextField.js";
import { describeBoundary } from "../../../formats/boundary/describeBoundary.js";
import { MAX_AREA_M2, MAX_VERTEX_COUNT } from "../../../planning/limits.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { waitForPaint } from "../../../utils/waitForPaint.js";
import { BoundaryShape } from "./BoundaryShape.js";

/** A cadastral file has thousands of parcels. Past this many, a search narrows the list. */
const MAX_LISTED_COUNT = 20;
const TYPICAL_DATUM_OFFSET_M = 100;

const isUsable = ({ polygon }) => describeBoundary(polygon).exceededLimit === null;

/** The last step of an import: shows each boundary's shape and area, and calls `onChoose` with the selected one. */
export function BoundaryChoiceDialog({ fileName, boundaries, onChoose, onBack }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [selectedBoundary, setSelectedBoundary] = useState(() => boundaries.find(isUsable));
  const [searchText, setSearchText] = useState("");
  const [isApplying, setIsApplying] = useState(false);
  const matches = findMatches(boundaries, searchText);
  const listedBoundaries = matches.slice(0, MAX_LISTED_COUNT);

  function handleSearch(nextSearchText) {
    setSearchText(nextSearchText);
    setSelectedBoundary(findMatches(boundaries, nextSearchText).slice(0, MAX_LISTED_COUNT).find(isUsable));
  }

  async function applySelection() {
    setIsApplying(true);
    await waitForPaint();
    onChoose(selectedBoundary);
  }

  return (
    <Dialog
      visible
      isWide
      icon="shapes-outline"
      title={t("import.choiceTitle", { count: boundaries.length })}
      message={fileName}
      onDismiss={isApplying ? undefined : onBack}
      actions={[
        selectedBoundary && { label: t("import.useBoundary"), isLoading: isApplying, onPress: applySelection },
        { label: t("common.back"), variant: "secondary", disabled: isApplying, onPress: onBack },
      ]}
    >
      {boundaries.length > MAX_LISTED_COUNT && (
        <TextField
          isLabelHidden
          icon="search"
          label={t("import.search")}
          placeholder={t("import.search")}
          value={searchText}
          onChangeText={handleSearch}
        />
      )}
      {selectedBoundary?.unshiftedDatumName ? (
        <InlineAlert
          tone="warning"
          message={t("import.datumWarning", {
            datum: selectedBoundary.unshiftedDatumName,
            offset: formatQuantity("length", TYPICAL_DATUM_OFFSET_M),
          })}
        />
      ) : null}
      <View role="radiogroup" aria-label={t("import.boundaries")} className="gap-2">
        {listedBoundaries.map((boundary, index) => (
          <BoundaryRow
            key={index}
            boundary={boundary}
            ordinal={index + 1}
            isSelected={boundary === selectedBoundary}
            onPress={() => setSelectedBoundary(boundary)}
          />
        ))}
      </View>
      {matches.length > MAX_LISTED_COUNT && (
        <Text variant="caption" className="text-center text-muted">
          {t("import.moreBoundaries", { count: matches.length - MAX_LISTED_COUNT })}
        </Text>
      )}
      {matches.length === 0 && <InlineAlert message={t("import.noMatches")} />}
      {matches.length > 0 && !selectedBoundary && <InlineAlert tone="error" message={t("import.noneUsable")} />}
    </Dialog>
  );
}

function findMatches(boundaries, searchText) {
  const query = searchText.trim().toLowerCase();
  return boundaries.filter(({ name }) => name.toLowerCase().includes(query));
}

function BoundaryRow({ boundary, ordinal, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatQuantity, formatCoordinates } = useFormatter();
  const { areaM2, vertexCount, holeCount, center, exceededLimit } = describeBoundary(boundary.polygon);
  const figures = `${formatQuantity("area", areaM2)} · ${t("import.vertexCount", { count: vertexCount })}`;
  const holes = holeCount > 0 && t("import.holeCount", { count: holeCount });
  const detail = exceededLimit
    ? t(`import.limits.${exceededLimit}`, { maxArea: formatQuantity("area", MAX_AREA_M2, 0), limit: MAX_VERTEX_COUNT })
    : formatCoordinates(center);
  return (
    <OptionRow
      leading={<BoundaryShape polygon={boundary.polygon} isMuted={exceededLimit !== null} />}
      title={boundary.name || t("import.unnamedBoundary", { ordinal })}
      description={[figures, holes, detail].filter(Boolean).join("\n")}
      isSelected={isSelected}
      disabled={exceededLimit !== null}
      onPress={onPress}
    />
  );
}
