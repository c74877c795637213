import { useIsFocused } from "@react-navigation/native";
import { useFlightStore } from "../state/FlightContext.js";

/** Unmounts a covered screen while the drone is in the air. It would otherwise query and draw again for every photo. */
export function UnmountedBelowFlight({ children }) {
  const isFocused = useIsFocused();
  const isAirborne = useFlightStore((state) => state.isAirborne);
  return isAirborne && !isFocused ? null : children;
}
