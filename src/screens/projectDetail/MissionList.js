import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState.js";
import { MissionExportDialog } from "../../components/missionExport/MissionExportDialog.js";
import { useSoftDelete } from "../../components/useSoftDelete.js";
import { useWaypoints } from "../../state/missionQueries.js";
import { MissionCard } from "./MissionCard.js";
import { PanelList } from "./PanelList.js";

export function MissionList({ missions, header, footer }) {
  const { t } = useTranslation();
  const [exportedMission, setExportedMission] = useState(null);
  const { data: exportedWaypoints } = useWaypoints(exportedMission?.id);
  const { deleteDialog, requestDelete } = useSoftDelete("missions", t("projects.detail.deleteMissionMessage"));
  return (
    <>
      <PanelList
        data={missions}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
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
