import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../state/useSyncStatus.js";
import { Icon } from "../Icon.js";
import { StatusBadge } from "../StatusBadge.js";
import { tones } from "../theme.js";
import { Touchable } from "../Touchable.js";
import { SyncDetailsDialog } from "./SyncDetailsDialog.js";
import { getShownState, SYNC_STATE_STYLES } from "./syncStates.js";
import { useBlockingReason } from "./useBlockingReason.js";

/**
 * The sync state of `project` or of `mission`. A tap shows the reason and what to do.
 * With `isCompact`, the synced state is only an icon.
 */
export function SyncBadge({ project, mission, isCompact = false }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id: rowId, syncState } = mission ?? project;
  const blockingReason = useBlockingReason();
  const isPushing = useSyncStatus((status) => syncState === "local" && status.isPushing);
  const state = getShownState({ syncState, isPushing, blockingReason });
  const { tone, icon } = SYNC_STATE_STYLES[state];
  const buttonProps = { testID: "sync-badge", onPress: () => setIsDialogOpen(true) };
  const label = t(`sync.states.${state}`);

  return (
    <>
      {isCompact && state === "synced" ? (
        <Touchable aria-label={label} className="h-12 w-12 items-center justify-center" {...buttonProps}>
          <Icon name={icon} size={20} color={tones[tone].text} />
        </Touchable>
      ) : (
        <StatusBadge tone={tone} icon={icon} label={label} {...buttonProps} />
      )}
      {isDialogOpen && <SyncDetailsDialog state={state} rowId={rowId} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
