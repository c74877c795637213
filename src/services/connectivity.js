import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** Returns the service that reports whether the device has a network, and when the app comes to the foreground. */
export function createConnectivity() {
  // The default reachability probe requests a Google host, which is blocked in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") listener();
      });
      return () => subscription.remove();
    },
  };
}
