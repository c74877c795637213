import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormatter } from "../utils/createFormatter.js";
import { useServices } from "./ServicesContext.js";
import { useSettings } from "./useSettings.js";

/** Returns the formatter for the user's language and units. See `createFormatter`. */
export function useFormatter() {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { clock } = useServices();
  return useMemo(() => createFormatter({ t, units, getNow: () => clock.now() }), [t, units, clock]);
}
