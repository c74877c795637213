import { createContext, useContext } from "react";

export const AccountContext = createContext(null);

/** Returns the signed-in account's `{ repositories, syncEngine, user }`, or null while signed out. */
export function useAccount() {
  return useContext(AccountContext);
}
