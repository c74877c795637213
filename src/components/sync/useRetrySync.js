import { useAccount } from "../../state/AccountContext.js";
import { useLocalMutation } from "../../state/useLocalQuery.js";

/** Returns a mutation that queues the rejected changes again and syncs at once. */
export function useRetrySync() {
  const { syncEngine } = useAccount();
  return useLocalMutation(async ({ outbox }) => {
    await outbox.retryRejected();
    await syncEngine.syncNow();
  });
}
