import { useServices } from "../../state/ServicesContext.js";
import { useSettings } from "../../state/useSettings.js";

/** Returns `{ urlTemplate, attribution }` from Settings, or else from the build. `urlTemplate` is null with neither. */
export function useImagerySource() {
  const settings = useSettings();
  const { config } = useServices();
  const { tileUrlTemplate, tileAttribution } = settings.tileUrlTemplate ? settings : config;
  return { urlTemplate: tileUrlTemplate || null, attribution: tileAttribution ?? "" };
}
