import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../state/useSyncStatus.js";
import { IconButton } from "../IconButton.js";
import { StatusBadge } from "../StatusBadge.js";
import { tones } from "../theme.js";
import { SyncDetailsDialog } from "./SyncDetailsDialog.js";
import { getShownState, SYNC_STATE_STYLES } from "./syncStates.js";
import { useBlockingReason } from "./useBlockingReason.js";

function useShownState({ syncState }) {
  const blockingReason = useBlockingReason();
  const isPushing = useSyncStatus((status) => syncState === "local" && status.isPushing);
  return getShownState({ syncState, isPushing, blockingReason });
}

/** Explains the sync state of `row`, a project or a mission. */
export function SyncBadgeDialog({ row, onDismiss }) {
  return <SyncDetailsDialog state={useShownState(row)} rowId={row.id} onDismiss={onDismiss} />;
}

/**
 * The sync state of `project` or of `mission`, as an icon alone when `isCompact`. A tap opens its SyncBadgeDialog.
 * A list that remounts its rows passes `onPress` and renders the dialog itself.
 */
export function SyncBadge({ project, mission, isCompact = false, onPress }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const row = mission ?? project;
  const state = useShownState(row);
  const { tone, icon } = SYNC_STATE_STYLES[state];
  const buttonProps = {
    testID: "sync-badge",
    icon,
    label: t(`sync.states.${state}`),
    onPress: onPress ?? (() => setIsDialogOpen(true)),
  };

  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} color={tones[tone].text} />
      ) : (
        <StatusBadge {...buttonProps} tone={tone} />
      )}
      {isDialogOpen && <SyncBadgeDialog row={row} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
