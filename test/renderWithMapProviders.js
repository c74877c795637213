import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { createStore } from "zustand";
import { createI18n } from "../src/i18n/createI18n.js";
import { AccountContext } from "../src/state/AccountContext.js";
import { ServicesContext } from "../src/state/ServicesContext.js";
import { SessionContext } from "../src/state/SessionContext.js";
import { DEFAULT_SETTINGS } from "../src/storage/settingsRepository.js";
import { createMemoryTileStorage } from "./memoryTileStorage.js";

/** Advances Jest's fake timers by `durationMs` and renders what follows. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders `element` with the providers that a map needs, for an account with no offline areas, under fake timers.
 * `settings` and `services` override the defaults. Resolves to `{ setOnline(isOnline) }`.
 */
export async function renderWithMapProviders(element, { settings, services } = {}) {
  const connectivityStore = createStore(() => true);
  const allServices = {
    GoogleMap: null,
    tileStorage: createMemoryTileStorage(),
    connectivity: { isOnline: connectivityStore.getState, subscribe: connectivityStore.subscribe },
    clock: { now: Date.now, setTimeout, clearTimeout },
    config: { tileUrlTemplate: "https://tiles.example.com/{z}/{x}/{y}.jpg", tileAttribution: "Example imagery" },
    ...services,
  };
  const session = { store: createStore(() => ({ settings: { ...DEFAULT_SETTINGS, ...settings } })) };
  const account = { repositories: { localValues: { get: async () => null } } };
  const queryClient = new QueryClient();
  const i18n = createI18n("en");

  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={allServices}>
          <SessionContext value={session}>
            <AccountContext value={account}>
              <QueryClientProvider client={queryClient}>
                <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
              </QueryClientProvider>
            </AccountContext>
          </SessionContext>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  await advanceTime(500);
  return { setOnline: (isOnline) => act(async () => connectivityStore.setState(isOnline)) };
}
