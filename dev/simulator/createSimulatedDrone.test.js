import { describeDroneLinkContract } from "../../test/droneLinkContract.js";
import { createSimulatedDrone } from "./createSimulatedDrone.js";
import { createSimulatorState } from "./simulatorState.js";

describeDroneLinkContract("simulator", ({ clock, home }) => {
  const { droneLink, simulator } = createSimulatedDrone({ clock, state: createSimulatorState({ home }) });
  return {
    droneLink,
    loseLink: () => simulator.injectFault("linkLoss"),
    restoreLink: () => simulator.clearFault("linkLoss"),
    refuseNextCommand: () => simulator.injectFault("refusedCommand"),
    ignoreNextCommand: () => simulator.injectFault("commandTimeout"),
    powerCycle: simulator.swapBattery,
    getUploadedChunkSizes: () => simulator.getState().chunkSizes,
  };
});
