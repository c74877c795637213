import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useFlightStore, useMissionExecutor } from "../state/FlightContext.js";
import { resetToMission } from "./resetToMission.js";

/** Returns to the flight or the take-off during which the app was killed, once the executor has recovered it. */
export function FlightRecovery() {
  const navigation = useNavigation();
  const { store } = useMissionExecutor();
  const recoveredMissionId = useFlightStore((state) => state.recoveredMissionId);
  useEffect(() => {
    if (recoveredMissionId !== null) resetToMission(navigation, "Flight", store.getState().mission);
  }, [recoveredMissionId, navigation, store]);
  return null;
}
