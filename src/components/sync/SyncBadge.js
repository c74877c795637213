import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../state/useSyncStatus.js";
import { StatusBadge } from "../StatusBadge.js";
import { SyncDetailsDialog } from "./SyncDetailsDialog.js";
import { getShownState, SYNC_STATE_STYLES } from "./syncStates.js";
import { useBlockingReason } from "./useBlockingReason.js";

/** The sync state of `project` or of `mission`. A tap shows the reason and what to do. */
export function SyncBadge({ project, mission }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id: rowId, syncState } = mission ?? project;
  const blockingReason = useBlockingReason();
  const isPushing = useSyncStatus((status) => syncState === "local" && status.isPushing);
  const state = getShownState({ syncState, isPushing, blockingReason });

  return (
    <>
      <StatusBadge
        testID="sync-badge"
        {...SYNC_STATE_STYLES[state]}
        label={t(`sync.states.${state}`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SyncDetailsDialog state={state} rowId={rowId} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
