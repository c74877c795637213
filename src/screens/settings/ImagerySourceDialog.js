import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Dialog } from "../../components/Dialog.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { TextField } from "../../components/TextField.js";
import { parseUrlTemplate } from "../../map/tiles/urlTemplate.js";
import { useServices } from "../../state/ServicesContext.js";
import { useSettings } from "../../state/useSettings.js";
import { useSaveSettings } from "./useSaveSettings.js";

const EXAMPLE_URL_TEMPLATE = "https://example.com/{z}/{x}/{y}.jpg";
const MAX_ATTRIBUTION_LENGTH = 120;

/** Edits the URL template and attribution of the user's own imagery source. */
export function ImagerySourceDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const { tileUrlTemplate, tileAttribution } = useSettings();
  const saveSettings = useSaveSettings();
  const [urlText, setUrlText] = useState(tileUrlTemplate ?? "");
  const [attributionText, setAttributionText] = useState(tileAttribution ?? "");
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { urlTemplate, error: urlError } = parseUrlTemplate(urlText);
  const attribution = attributionText.trim();
  const isEdited = urlText !== (tileUrlTemplate ?? "") || attributionText !== (tileAttribution ?? "");

  async function saveSource(changes) {
    if (await saveSettings(changes)) onDismiss();
  }

  function submit() {
    setIsSubmitted(true);
    if (urlTemplate && attribution) saveSource({ tileUrlTemplate: urlTemplate, tileAttribution: attribution });
  }

  return (
    <Dialog
      visible
      isWide
      icon="globe-outline"
      title={t("settings.imagery.title")}
      message={t("settings.imagery.help")}
      // A stray tap outside must not discard a long typed address.
      onDismiss={isEdited ? undefined : onDismiss}
      actions={[
        { label: t("common.save"), onPress: submit },
        { label: t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      <InlineAlert tone="warning" message={t("settings.imagery.datumWarning")} />
      <TextField
        label={t("settings.imagery.url")}
        value={urlText}
        onChangeText={setUrlText}
        placeholder={EXAMPLE_URL_TEMPLATE}
        hint={t("settings.imagery.urlHint")}
        error={isSubmitted && urlError ? t(`settings.imagery.errors.${urlError.code}`, urlError.params) : undefined}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label={t("settings.imagery.attribution")}
        value={attributionText}
        onChangeText={setAttributionText}
        maxLength={MAX_ATTRIBUTION_LENGTH}
        hint={t("settings.imagery.attributionHint")}
        error={isSubmitted && !attribution ? t("settings.imagery.errors.missingAttribution") : undefined}
      />
      {tileUrlTemplate !== null && (
        <Button
          isCompact
          variant="plain"
          label={t(config.tileUrlTemplate ? "settings.imagery.restore" : "settings.imagery.remove")}
          onPress={() => saveSource({ tileUrlTemplate: null, tileAttribution: null })}
        />
      )}
    </Dialog>
  );
}
