import { useCallback, useState } from "react";
import { useServices } from "../state/ServicesContext.js";

/**
 * Returns `{ position, status, locate, dismiss }`. `status` is idle, locating, granted, denied or unavailable.
 * Only `locate()` asks for the permission; it resolves to the point, or to null. `dismiss()` clears a failure.
 */
export function useOperatorPosition() {
  const { location } = useServices();
  const [position, setPosition] = useState(null);
  const [status, setStatus] = useState("idle");

  const locate = useCallback(async () => {
    setStatus("locating");
    const result = await location.getCurrentPosition();
    const point = result.status === "granted" ? { lat: result.lat, lon: result.lon } : null;
    setPosition(point);
    setStatus(result.status);
    return point;
  }, [location]);
  const dismiss = useCallback(() => setStatus("idle"), []);

  return { position, status, locate, dismiss };
}
