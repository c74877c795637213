import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../state/SessionContext.js";
import { useOutboxSummary, useSyncStatus } from "../../state/useSyncStatus.js";
import { Dialog } from "../Dialog.js";
import { InlineAlert } from "../InlineAlert.js";
import { useBlockingReason } from "./useBlockingReason.js";
import { useRetrySync } from "./useRetrySync.js";

function OpenSignOutDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const summaryQuery = useOutboxSummary();
  const isInFlight = useSyncStatus((status) => status.isLocked);
  const blockingReason = useBlockingReason();
  const retry = useRetrySync();
  const signOutMutation = useMutation({ mutationFn: signOut });

  const unsentCount = summaryQuery.data?.unsentCount ?? 0;
  const hasUnsentChanges = unsentCount > 0;
  const isOffline = blockingReason === "offline";

  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon="log-out-outline"
      tone={hasUnsentChanges || isInFlight ? "warning" : "info"}
      title={t("sync.signOut.title")}
      message={t(isOffline ? "sync.signOut.offlineMessage" : "sync.signOut.message")}
      actions={[
        hasUnsentChanges &&
          !isOffline && { label: t("sync.syncNow"), isLoading: retry.isPending, onPress: () => retry.mutate() },
        {
          label: t(hasUnsentChanges ? "sync.signOut.confirmUnsent" : "sync.signOut.confirm"),
          variant: hasUnsentChanges ? "danger" : "primary",
          disabled: isInFlight,
          isLoading: summaryQuery.isPending || signOutMutation.isPending,
          onPress: () => signOutMutation.mutate(),
        },
        { label: t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      {hasUnsentChanges && (
        <InlineAlert
          tone="warning"
          icon="cloud-offline-outline"
          title={t("sync.signOut.unsent", { count: unsentCount })}
          message={t("sync.signOut.unsentHelp", { email: user.email })}
        />
      )}
      {hasUnsentChanges && blockingReason !== null && !isOffline && (
        <InlineAlert tone="neutral" icon="information-circle-outline" message={t(`sync.reasons.${blockingReason}`)} />
      )}
      {isInFlight && <InlineAlert tone="error" message={t("sync.signOut.inFlight")} />}
      {signOutMutation.isError && <InlineAlert tone="error" message={t("sync.signOut.failed")} />}
    </Dialog>
  );
}

/** Confirms and performs sign-out. It warns of unsent changes, and refuses during a flight. */
export function SignOutDialog({ visible, onDismiss }) {
  return visible ? <OpenSignOutDialog onDismiss={onDismiss} /> : null;
}
