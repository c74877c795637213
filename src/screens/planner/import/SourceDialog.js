import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog.js";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { OptionRow } from "../../../components/OptionRow.js";
import { TextField } from "../../../components/TextField.js";
import { useLayout } from "../../../components/useLayout.js";

/** The first step of an import: pick a file or paste coordinates. `error.source` says which of them failed. */
export function SourceDialog({ text, error, fileName, busySource, onChangeText, onPickFile, onSubmitText, onDismiss }) {
  const { t } = useTranslation();
  const errorMessage = error && t(`import.errors.${error.code}`, error.params);
  const hasText = text.trim() !== "";
  const { isShort } = useLayout();
  // A phone in landscape needs the space for the text and its error.
  const showsFileOption = !(isShort && hasText);
  return (
    <Dialog
      visible
      isWide
      icon="download-outline"
      title={t("import.title")}
      // A stray tap outside the dialog must not discard typed coordinates.
      onDismiss={hasText ? undefined : onDismiss}
      actions={[
        hasText && { label: t("import.useCoordinates"), isLoading: busySource === "text", onPress: onSubmitText },
        { label: t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      {error?.source === "file" && (
        <InlineAlert
          tone="error"
          title={fileName ? t("import.fileFailed", { fileName }) : undefined}
          message={errorMessage}
        />
      )}
      {showsFileOption && (
        <OptionRow
          icon="folder-open-outline"
          title={t(busySource === "file" ? "import.reading" : "import.chooseFile")}
          description={t("import.formats")}
          isLoading={busySource === "file"}
          onPress={onPickFile}
        />
      )}
      <TextField
        multiline
        isLabelHidden={!showsFileOption}
        label={t("import.coordinates")}
        value={text}
        onChangeText={onChangeText}
        placeholder={t("import.example")}
        autoCapitalize="none"
        autoCorrect={false}
        hint={t("import.coordinatesHint")}
        error={error?.source === "text" ? errorMessage : undefined}
      />
    </Dialog>
  );
}
