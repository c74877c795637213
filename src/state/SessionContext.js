import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { AccountContext, useAccount } from "./AccountContext.js";
import { createSession } from "./createSession.js";
import { useServices } from "./ServicesContext.js";

export const SessionContext = createContext(null);

/** Supplies the session, the settings, the signed-in account and the react-query client. */
export function SessionProvider({ children }) {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const account = useStore(session.store, (state) => state.account);

  useEffect(() => {
    const restoration = session.restore();
    return () => {
      restoration.then(session.close);
    };
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <AccountContext value={account}>{children}</AccountContext>
      </QueryClientProvider>
    </SessionContext>
  );
}

/**
 * Returns `{ status, user, expiredEmail, signIn, signOut, retry }`. `status` is "loading", "signedOut", "signedIn", or
 * "failed" when the device's storage did not open. `expiredEmail` is set when the server ended the session.
 */
export function useSession() {
  const { store, signIn, signOut, restore } = useContext(SessionContext);
  const selectSession = ({ status, account, expiredEmail }) => ({ status, user: account?.user ?? null, expiredEmail });
  return { ...useStore(store, useShallow(selectSession)), signIn, signOut, retry: restore };
}

/** While `isLocked`, the account stays signed in, even after a 401, and no other device's change is pulled. */
export function useSignOutLock(isLocked) {
  const syncEngine = useAccount()?.syncEngine;
  useEffect(() => (isLocked ? syncEngine?.acquireLock() : undefined), [isLocked, syncEngine]);
}
