import { useNavigation } from "@react-navigation/native";
import { memo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionMenu } from "../../components/ActionMenu.js";
import { FrostedPanel } from "../../components/FrostedPanel.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { MapScreen } from "../../components/MapScreen.js";
import { MapTitle } from "../../components/MapTitle.js";
import { useLayout } from "../../components/useLayout.js";
import { CoverageLegend } from "../../map/CoverageLegend.js";
import { getMissionPoints } from "../../map/layers.js";
import { hasLocationFailed, LocationAlert } from "../../map/LocationAlert.js";
import { useOperatorPosition } from "../../map/useOperatorPosition.js";
import { CaptureStandardBadge } from "./CaptureStandardBadge.js";
import { LeaveDialog } from "./dialogs/LeaveDialog.js";
import { PlannerDialogs } from "./dialogs/PlannerDialogs.js";
import { selectIsZoneActive } from "./editor/selectors.js";
import { EditingHint } from "./map/EditingHint.js";
import { PlannerMap } from "./map/PlannerMap.js";
import { SelectedCornerHint } from "./map/SelectedCornerHint.js";
import { EditFooter } from "./panel/EditFooter.js";
import { EditPanel } from "./panel/EditPanel.js";
import { ReviewFooter } from "./panel/ReviewFooter.js";
import { ReviewPanel } from "./panel/ReviewPanel.js";
import { ZoneFooter, ZonePanel } from "./panel/ZonePanel.js";
import { useDraftField, usePlannerState, usePlannerStore } from "./PlannerContext.js";
import { ProjectionsCard } from "./ProjectionsCard.js";
import { usePlannerTools } from "./usePlannerTools.js";

const PANELS = {
  review: { Panel: ReviewPanel, Footer: ReviewFooter },
  edit: { Panel: EditPanel, Footer: EditFooter },
  zone: { Panel: ZonePanel, Footer: ZoneFooter },
};

function selectPanelName(state) {
  if (!state.isEditing) return "review";
  return selectIsZoneActive(state) ? "zone" : "edit";
}

function getFramedPoints(draft, projectPoints) {
  const missionPoints = getMissionPoints(draft);
  return missionPoints.length > 0 ? missionPoints : projectPoints;
}

/**
 * The planner's layout. It subscribes to nothing that changes during a drag or a flight; its parts do that themselves.
 * The map frames `projectPoints` until the mission has an area.
 */
export const Planner = memo(function Planner({ project, projectPoints }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSidePanel, isNarrow, isShort } = useLayout();
  const store = usePlannerStore();
  const name = useDraftField("name");
  const panelName = usePlannerState(selectPanelName);
  const operator = useOperatorPosition();
  const mapRef = useRef(null);
  const getCurrentSitePoints = () => getFramedPoints(store.getState().editor.draft, projectPoints);
  const [frame, setFrame] = useState(getCurrentSitePoints);
  const [dialogName, setDialogName] = useState(null);
  const [isCoverageShown, setIsCoverageShown] = useState(false);

  function frameSite() {
    const points = getCurrentSitePoints();
    setFrame(points);
    mapRef.current?.fitTo(points);
  }

  async function locateOperator() {
    const position = await operator.locate();
    if (position) mapRef.current?.centerOn(position);
  }

  const { tools, menuItems } = usePlannerTools({
    isCoverageShown,
    onToggleCoverage: () => setIsCoverageShown(!isCoverageShown),
    onLocate: locateOperator,
    onFrameSite: frameSite,
    onOpenDialog: setDialogName,
  });
  const { Panel, Footer } = PANELS[panelName];
  // On a phone in landscape, two notices would cover the map.
  const hasRoomForHint = !(isShort && hasLocationFailed(operator));
  const renameAction = { icon: "create-outline", label: t("planner.rename"), onPress: () => setDialogName("name") };

  return (
    <>
      <MapScreen
        topBar={
          <View pointerEvents="box-none" className="flex-1 flex-row items-start gap-2">
            <MapTitle
              title={name}
              subtitle={project.name}
              onBack={() => navigation.goBack()}
              titleAction={panelName === "review" ? undefined : renameAction}
            />
            <FrostedPanel className={joinClassNames("rounded-2xl", isNarrow && "ml-auto")}>
              <ActionMenu label={t("planner.moreActions")} items={menuItems} />
            </FrostedPanel>
          </View>
        }
        badge={<CaptureStandardBadge onPress={() => setDialogName("standard")} />}
        notice={
          <>
            {hasSidePanel && <LocationAlert operator={operator} />}
            {!isShort && <SelectedCornerHint />}
            {hasRoomForHint && <EditingHint hasSite={frame.length > 0} onImport={() => setDialogName("import")} />}
          </>
        }
        tools={tools}
        legend={
          (isCoverageShown || hasSidePanel) && (
            <>
              {isCoverageShown && !isShort && <CoverageLegend />}
              {hasSidePanel && (
                <ProjectionsCard isOnDark footer={isCoverageShown && isShort && <CoverageLegend isInline />} />
              )}
            </>
          )
        }
        map={<PlannerMap ref={mapRef} frame={frame} isCoverageShown={isCoverageShown} operator={operator} />}
        header={
          !hasSidePanel && (
            <>
              <LocationAlert operator={operator} />
              <ProjectionsCard />
            </>
          )
        }
        footer={
          <>
            {/* On a phone in landscape, it would cover corners on the map. */}
            {isShort && <SelectedCornerHint />}
            <Footer onSaved={frameSite} />
          </>
        }
        sheetFraction={isNarrow ? 0.5 : 0.44}
      >
        <Panel onOpenDialog={setDialogName} />
      </MapScreen>
      <PlannerDialogs name={dialogName} project={project} onChange={setDialogName} onImported={frameSite} />
      <LeaveDialog />
    </>
  );
});
