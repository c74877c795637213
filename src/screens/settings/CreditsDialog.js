import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Dialog } from "../../components/Dialog.js";
import { Disclosure } from "../../components/Disclosure.js";
import { Text } from "../../components/Text.js";
import { useImagerySource } from "../../map/tiles/useImagerySource.js";
import { useServices } from "../../state/ServicesContext.js";
import libraries from "./libraries.json";

const FIXED_CREDITS = ["gazetteer", "captureStandard", "typeface", "icons"];

function Credit({ title, text }) {
  return (
    <View accessible>
      <Text variant="label">{title}</Text>
      <Text variant="caption" className="text-muted">
        {text}
      </Text>
    </View>
  );
}

/** The credits of the data and assets in the app, and the licence of each library. */
export function CreditsDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { GoogleMap } = useServices();
  const { attribution } = useImagerySource();
  const creditNames = [attribution && "imagery", GoogleMap && "google", ...FIXED_CREDITS].filter(Boolean);
  return (
    <Dialog
      visible
      isWide
      title={t("settings.credits.title")}
      onDismiss={onDismiss}
      actions={[{ label: t("common.close"), variant: "secondary", onPress: onDismiss }]}
    >
      <Card className="gap-3">
        {creditNames.map((name) => (
          <Credit
            key={name}
            title={t(`settings.credits.${name}.title`)}
            text={t(`settings.credits.${name}.text`, { attribution })}
          />
        ))}
      </Card>
      <Card className="py-1">
        <Disclosure title={t("settings.credits.libraries", { count: libraries.length })}>
          <View className="gap-3 pb-3">
            {libraries.map(({ name, license, copyright }) => (
              <Credit key={name} title={name} text={[license, copyright].filter(Boolean).join(" · ")} />
            ))}
          </View>
        </Disclosure>
      </Card>
    </Dialog>
  );
}
