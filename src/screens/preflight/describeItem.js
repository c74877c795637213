import { CONNECTION_STATUSES } from "../../drone/droneLink.js";
import { BYTES_PER_MB } from "../../utils/units.js";

/** Returns the catalogue key of the texts for a connection `status` other than "connected". */
export function getConnectionKey(status) {
  return `preflight.connection.${status === "disconnected" ? "connecting" : status}`;
}

/** Returns the reading shown beside a pre-flight item. */
export function describeItemValue({ key, status, code, params }, t, { formatQuantity }) {
  if (code === "noData") return "–";
  switch (key) {
    case "controller":
      return t(status === "ok" ? "preflight.values.linked" : "preflight.values.notLinked");
    case "model":
      return params.connectedName || t(`${getConnectionKey(code)}.badge`);
    case "gps":
      return t("preflight.values.satellites", { count: params.satellites });
    case "battery":
      return formatQuantity("percent", params.batteryPct);
    case "storage":
      if (code === "noCard") return t("preflight.values.noCard");
      return t("preflight.values.free", { size: formatQuantity("bytes", params.freeMb * BYTES_PER_MB) });
    case "homePoint":
      return t(status === "ok" ? "preflight.values.set" : "preflight.values.notSet");
    default:
      return "";
  }
}

/** Returns what to do about a pre-flight item that is red or amber. */
export function describeItemAdvice({ code, params }, t, { formatQuantity }) {
  if (CONNECTION_STATUSES.includes(code)) return t(`${getConnectionKey(code)}.title`);
  return t(`preflight.advice.${code}`, { ...params, needed: formatQuantity("bytes", params.neededMb * BYTES_PER_MB) });
}
