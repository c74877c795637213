// Hermes has no Intl.PluralRules, and i18next reads it while it initialises.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { en } from "./en/index.js";
import { zh } from "./zh/index.js";

export const LANGUAGES = ["en", "zh"];

/** Returns an initialised i18next instance in `language`. Interpolated values are not escaped. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, zh: { translation: zh } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
