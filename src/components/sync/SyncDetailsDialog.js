import { useTranslation } from "react-i18next";
import { useLocalMutation } from "../../state/useLocalQuery.js";
import { useOutboxSummary } from "../../state/useSyncStatus.js";
import { Dialog } from "../Dialog.js";
import { InlineAlert } from "../InlineAlert.js";
import { SYNC_STATE_STYLES } from "./syncStates.js";
import { useBlockingReason } from "./useBlockingReason.js";
import { useRetrySync } from "./useRetrySync.js";

function describeRejection(t, { id, name, code }) {
  const message = t([`sync.rejections.${code}`, "sync.rejections.invalidChange"]);
  return { id, title: name ?? t("sync.settingsItem"), message };
}

function describeConflict(t, { id, name, code, copyName }) {
  // The copy's name is unknown until the next pull.
  const key = code === "missionCopied" && copyName === null ? "missionCopiedPending" : code;
  return { id, title: name, message: t(`sync.conflicts.${key}`, { copyName }) };
}

/** Explains `state` for the project or mission `rowId`, or for the whole account without one, and offers the remedy. */
export function SyncDetailsDialog({ state, rowId, onDismiss }) {
  const { t } = useTranslation();
  const { data: summary } = useOutboxSummary();
  const blockingReason = useBlockingReason();
  const retry = useRetrySync();
  const acknowledgement = useLocalMutation(({ outbox }, conflictIds) => outbox.acknowledgeConflicts(conflictIds), {
    onSuccess: onDismiss,
  });

  const referencesRow = (item) => !rowId || [item.projectId, item.missionId, item.copyMissionId].includes(rowId);
  const rejections = state === "failed" ? (summary?.rejections.filter(referencesRow) ?? []) : [];
  const conflicts = state === "conflict" ? (summary?.conflicts.filter(referencesRow) ?? []) : [];
  const items = [
    ...rejections.map((rejection) => describeRejection(t, rejection)),
    ...conflicts.map((conflict) => describeConflict(t, conflict)),
  ];
  const isUnsent = ["local", "syncing", "failed"].includes(state);
  const { tone, icon } = SYNC_STATE_STYLES[state];

  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon={icon}
      tone={tone}
      title={t(`sync.details.${state}.title`)}
      message={t(`sync.details.${state}.message`)}
      actions={[
        isUnsent &&
          blockingReason !== "offline" && {
            label: t(state === "failed" ? "common.retry" : "sync.syncNow"),
            isLoading: retry.isPending || state === "syncing",
            onPress: () => retry.mutate(),
          },
        conflicts.length > 0 && {
          label: t("sync.acknowledge"),
          onPress: () => acknowledgement.mutate(conflicts.map((conflict) => conflict.id)),
        },
        { label: t(conflicts.length > 0 ? "sync.later" : "common.close"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      {items.map(({ id, title, message }) => (
        <InlineAlert key={id} tone={tone} icon={icon} title={title} message={message} />
      ))}
      {isUnsent && blockingReason !== null && (
        <InlineAlert tone="neutral" icon="cloud-offline-outline" message={t(`sync.reasons.${blockingReason}`)} />
      )}
      {(retry.isError || acknowledgement.isError) && <InlineAlert tone="error" message={t("common.saveFailed")} />}
    </Dialog>
  );
}
