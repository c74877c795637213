import { useMutation, useQuery } from "@tanstack/react-query";
import { useAccount } from "./AccountContext.js";

/**
 * Reads the account's database with `readData(repositories)`, and again whenever the data named by `queryKey[0]`
 * changes. `options` are react-query's.
 */
export function useLocalQuery(queryKey, readData, { enabled = true, ...options } = {}) {
  const account = useAccount();
  return useQuery({
    queryKey,
    queryFn: () => readData(account.repositories),
    enabled: account !== null && enabled,
    ...options,
  });
}

/** Returns a react-query mutation that calls `writeData(repositories, variables)`. */
export function useLocalMutation(writeData, options) {
  const account = useAccount();
  return useMutation({ mutationFn: (variables) => writeData(account.repositories, variables), ...options });
}
