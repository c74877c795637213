const NEXT_STATES = {
  draft: ["ready"],
  ready: ["inProgress"],
  inProgress: ["paused", "completed", "aborted"],
  paused: ["inProgress", "completed", "aborted"],
  completed: [],
  aborted: [],
};

export function canTransition(fromState, toState) {
  return NEXT_STATES[fromState].includes(toState);
}

/** A mission that is "inProgress" can be flown too: the device that flew it may have been lost in flight. */
export function canFlyMission(mission) {
  return mission.state === "ready" || hasMissionStarted(mission);
}

/** Returns whether the mission has been flown in part, so that its next flight is a resume. */
export function hasMissionStarted(mission) {
  return mission.state === "inProgress" || mission.state === "paused";
}

export function isMissionFinished(mission) {
  return mission.state === "completed" || mission.state === "aborted";
}
