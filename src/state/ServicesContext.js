import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the services that the entry point handed to App. docs/architecture.md lists them. */
export function useServices() {
  return useContext(ServicesContext);
}
