import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState.js";
import { MissionExportDialog } from "../../components/missionExport/MissionExportDialog.js";
import { useLayout } from "../../components/useLayout.js";
import { useSoftDelete } from "../../components/useSoftDelete.js";
import { useWaypoints } from "../../state/missionQueries.js";
import { MissionCard } from "./MissionCard.js";
import { PanelList } from "./PanelList.js";

export function MissionList({ missions, header }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const [exportedMission, setExportedMission] = useState(null);
  const { data: exportedWaypoints } = useWaypoints(exportedMission?.id);
  const { deleteDialog, requestDelete } = useSoftDelete("missions", t("projects.detail.deleteMissionMessage"));
  return (
    <>
      <PanelList
        data={missions}
        // A phone in landscape has room for one card, whose next step comes before the project's details.
        ListHeaderComponent={isShort ? null : header}
        ListFooterComponent={isShort ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="scan-outline"
            title={t("projects.detail.noMissionsTitle")}
            message={t("projects.detail.noMissionsHelp")}
          />
        }
        renderItem={({ item }) => <MissionCard mission={item} onExport={setExportedMission} onDelete={requestDelete} />}
      />
      {exportedMission && (
        <MissionExportDialog
          visible
          mission={exportedMission}
          waypoints={exportedWaypoints}
          onDismiss={() => setExportedMission(null)}
        />
      )}
      {deleteDialog}
    </>
  );
}
