import { useTranslation } from "react-i18next";
import { useLayout } from "../../components/useLayout.js";
import { selectIsOrbit, selectIsZoneActive, selectSettledDraft } from "./editor/selectors.js";
import { HistoryButton } from "./HistoryButton.js";
import { usePlannerState, usePlannerStore } from "./PlannerContext.js";

/**
 * Returns `{ tools, menuItems }`: the map's toolbar and the overflow menu. On a phone the toolbar has room for four
 * tools without captions, so the others move into the menu.
 */
export function usePlannerTools({ isCoverageShown, onToggleCoverage, onLocate, onFrameSite, onOpenDialog }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { dispatch } = usePlannerStore();
  const isEditing = usePlannerState((state) => state.isEditing);
  const hasBoundary = usePlannerState((state) => !selectIsOrbit(state) && selectSettledDraft(state).polygon !== null);
  const isZoneActive = usePlannerState(selectIsZoneActive);

  const createAction = (key, icon, onPress, options) => ({
    icon,
    label: t(`planner.tools.${key}`),
    caption: isPhone ? undefined : t(`planner.toolCaptions.${key}`),
    onPress,
    ...options,
  });
  const createHistoryTool = (actionType) =>
    createAction(actionType, `arrow-${actionType}-outline`, undefined, { Button: HistoryButton, actionType });

  const importBoundary = createAction("import", "document-attach-outline", () => onOpenDialog("import"));
  const addZone = createAction("addZone", "hand-left-outline", () => dispatch({ type: "startZone" }));
  const coverage = createAction("coverage", "layers-outline", onToggleCoverage, { isActive: isCoverageShown });
  const locate = createAction("locate", "locate-outline", onLocate);
  const downloadMap = createAction("downloadMap", "cloud-download-outline", () => onOpenDialog("offlineMap"));
  const exportMission = createAction("export", "share-outline", () => onOpenDialog("export"));
  const frameSite = { icon: "scan-outline", label: t("planner.tools.frameSite"), onPress: onFrameSite };
  const clearBoundary = {
    icon: "trash-outline",
    label: t("planner.tools.clearBoundary"),
    isDestructive: true,
    onPress: () => dispatch({ type: "deleteShape" }),
  };

  const editingActions = isEditing ? [importBoundary, addZone] : [];
  const outputActions = [downloadMap, exportMission];
  const historyTools = isEditing ? ["undo", "redo"].map(createHistoryTool) : [];
  return {
    tools: isPhone
      ? [...historyTools, coverage, locate]
      : [...historyTools, ...editingActions, coverage, locate, ...outputActions],
    menuItems: [
      ...editingActions,
      ...outputActions,
      frameSite,
      isEditing && hasBoundary && !isZoneActive && clearBoundary,
    ],
  };
}
