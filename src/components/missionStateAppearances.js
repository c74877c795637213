/** The tone and icon of each mission state, as props of StatusBadge or IconTile. */
export const MISSION_STATE_APPEARANCES = {
  draft: { tone: "neutral", icon: "pencil" },
  ready: { tone: "info", icon: "checkmark" },
  inProgress: { tone: "info", icon: "navigate" },
  paused: { tone: "warning", icon: "pause" },
  completed: { tone: "success", icon: "checkmark-circle" },
  aborted: { tone: "error", icon: "stop-circle" },
};
