import { useNavigation } from "@react-navigation/native";
import { getRepeatName } from "../utils/missionNames.js";
import { useSaveMutation } from "./useSaveMutation.js";

/** Returns the mutation that duplicates `mission` with identical waypoints and opens Pre-flight for the duplicate. */
export function useFlyAgain(mission) {
  const navigation = useNavigation();
  return useSaveMutation(
    async ({ missions }) => {
      const usedNames = (await missions.listByProject(mission.projectId)).map(({ name }) => name);
      return missions.duplicate(mission.id, { name: getRepeatName(mission.name, usedNames) });
    },
    { onSuccess: ({ id }) => navigation.navigate("Preflight", { missionId: id }) },
  );
}
