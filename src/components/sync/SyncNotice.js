import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../state/useFormatter.js";
import { useOutboxSummary, useSyncStatus } from "../../state/useSyncStatus.js";
import { InlineAlert } from "../InlineAlert.js";
import { joinClassNames } from "../joinClassNames.js";
import { ProgressBar } from "../ProgressBar.js";
import { Text } from "../Text.js";
import { SyncDetailsDialog } from "./SyncDetailsDialog.js";
import { SYNC_STATE_STYLES } from "./syncStates.js";
import { useBlockingReason } from "./useBlockingReason.js";
import { useRetrySync } from "./useRetrySync.js";

function PullProgress({ fraction }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <View className="gap-2 rounded-alert border border-line bg-white px-3 py-2.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" className="shrink font-semibold text-ink">
          {t("sync.notice.pulling")}
        </Text>
        <Text variant="caption" isNumeric className="font-bold text-ink">
          {formatQuantity("percent", fraction * 100, 0)}
        </Text>
      </View>
      <ProgressBar label={t("sync.notice.pulling")} fraction={fraction} />
    </View>
  );
}

function ConnectionAlert({ reason, pendingCount }) {
  const { t } = useTranslation();
  const retry = useRetrySync();
  const retryLabel = t(retry.isPending ? "sync.states.syncing" : "common.retry");
  return (
    <InlineAlert
      tone="warning"
      icon="cloud-offline-outline"
      title={pendingCount > 0 ? t("sync.notice.pending", { count: pendingCount }) : undefined}
      message={t(`sync.reasons.${reason}`)}
      action={reason === "offline" ? undefined : { label: retryLabel, onPress: () => retry.mutate() }}
    />
  );
}

/** Strips for what concerns the whole account: no connection, a long pull, rejected changes and conflicts. */
export function SyncNotice({ className }) {
  const { t } = useTranslation();
  const [reviewedState, setReviewedState] = useState(null);
  const { data: summary } = useOutboxSummary();
  const blockingReason = useBlockingReason();
  const pullFraction = useSyncStatus((status) => status.pullFraction);

  const itemCounts = { failed: summary?.rejections.length ?? 0, conflict: summary?.conflicts.length ?? 0 };
  const statesToReview = Object.keys(itemCounts).filter((state) => itemCounts[state] > 0);
  // After a failure, the reason stays until a page has arrived.
  const isPulling = blockingReason === null ? pullFraction !== null : pullFraction > 0;
  if (reviewedState !== null && itemCounts[reviewedState] === 0) setReviewedState(null);
  if (!isPulling && blockingReason === null && statesToReview.length === 0) return null;

  return (
    <View testID="sync-notice" className={joinClassNames("gap-2", className)}>
      {isPulling && <PullProgress fraction={pullFraction} />}
      {!isPulling && blockingReason !== null && (
        <ConnectionAlert reason={blockingReason} pendingCount={summary?.pendingCount} />
      )}
      {statesToReview.map((state) => (
        <InlineAlert
          key={state}
          {...SYNC_STATE_STYLES[state]}
          message={t(`sync.notice.${state}`, { count: itemCounts[state] })}
          action={{ label: t("sync.notice.review"), onPress: () => setReviewedState(state) }}
        />
      ))}
      {reviewedState !== null && <SyncDetailsDialog state={reviewedState} onDismiss={() => setReviewedState(null)} />}
    </View>
  );
}
