import { IconButton } from "../../components/IconButton.js";
import { usePlannerState, usePlannerStore } from "./PlannerContext.js";

/**
 * The tool for `actionType` "undo" or "redo". It subscribes to the history itself, so that the first frame of a drag
 * does not render the whole planner.
 */
export function HistoryButton({ actionType, ...buttonProps }) {
  const { dispatch } = usePlannerStore();
  const isEmpty = usePlannerState(({ editor }) => editor[`${actionType}Stack`].length === 0);
  return <IconButton {...buttonProps} disabled={isEmpty} onPress={() => dispatch({ type: actionType })} />;
}
