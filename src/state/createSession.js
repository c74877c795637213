import { createStore } from "zustand/vanilla";
import { openRepositories } from "../storage/openRepositories.js";
import { DEFAULT_SETTINGS } from "../storage/settingsRepository.js";
import { createSyncEngine } from "../sync/createSyncEngine.js";
import { createQueryClient, refreshQueriesOnChange } from "./queryClient.js";

/** JSON of `{ token, user }`. */
export const SESSION_KEY = "session";

/** JSON of `{ language, isChosen }`: the language of the Sign-in screen, and whether the user picked it there. */
const SIGN_IN_LANGUAGE_KEY = "signInLanguage";

/**
 * Owns the signed-in account: its token, database and sync engine.
 * Its `store` holds `{ status, account, settings, expiredEmail }`.
 */
export function createSession(services) {
  const { apiClient, secureStorage, crashReporter, clock } = services;
  const queryClient = createQueryClient();
  const getSignedOutSettings = (language) => ({ ...DEFAULT_SETTINGS, language });
  const store = createStore(() => ({
    status: "loading",
    account: null,
    settings: getSignedOutSettings(services.config.deviceLanguage),
    expiredEmail: null,
  }));

  const readItem = async (key) => JSON.parse((await secureStorage.getItem(key)) ?? "null");
  const writeItem = (key, value) => secureStorage.setItem(key, JSON.stringify(value));

  async function reloadSettings({ settings: settingsRepository }) {
    const settings = await settingsRepository.get();
    const { account, settings: shownSettings } = store.getState();
    const hasChanged = JSON.stringify(settings) !== JSON.stringify(shownSettings);
    if (account?.repositories.settings === settingsRepository && hasChanged) store.setState({ settings });
  }

  async function openAccount({ token, user }) {
    const repositories = await openRepositories({ ...services, userId: user.id });
    const { database } = repositories;
    await repositories.settings.initialize(user);
    const signInLanguage = await readItem(SIGN_IN_LANGUAGE_KEY);
    if (signInLanguage?.isChosen) {
      await repositories.settings.update({ language: signInLanguage.language });
      await writeItem(SIGN_IN_LANGUAGE_KEY, { ...signInLanguage, isChosen: false });
    }
    const settings = await repositories.settings.get();

    const onUnauthorized = () => endSession({ expiredEmail: user.email }).catch(crashReporter.captureException);
    const syncEngine = createSyncEngine({ ...services, repositories, token, onUnauthorized });
    const unsubscribeFunctions = [
      refreshQueriesOnChange({ queryClient, database, clock }),
      database.subscribe((changedTopics) => {
        if (changedTopics.has("settings")) reloadSettings(repositories).catch(crashReporter.captureException);
      }),
    ];
    function close() {
      syncEngine.stop();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      queryClient.clear();
      return database.close();
    }

    const account = { repositories, syncEngine, token, user: { id: user.id, email: user.email }, close };
    store.setState({ status: "signedIn", account, settings, expiredEmail: null });
    syncEngine.start();
  }

  /** Deletes the token. The account's database stays, with its unsent changes. */
  async function endSession({ expiredEmail }) {
    const { account, settings } = store.getState();
    if (account === null) return;
    await secureStorage.deleteItem(SESSION_KEY);
    await writeItem(SIGN_IN_LANGUAGE_KEY, { language: settings.language, isChosen: false });
    const signedOutSettings = getSignedOutSettings(settings.language);
    store.setState({ status: "signedOut", account: null, settings: signedOutSettings, expiredEmail });
    await account.close();
  }

  return {
    store,
    queryClient,

    /** Opens the stored session, without the network. The status becomes "failed" if the device's storage fails. */
    async restore() {
      store.setState({ status: "loading" });
      try {
        const signInLanguage = await readItem(SIGN_IN_LANGUAGE_KEY);
        if (signInLanguage) store.setState({ settings: getSignedOutSettings(signInLanguage.language) });
        const storedSession = await readItem(SESSION_KEY);
        if (storedSession) await openAccount(storedSession);
        else store.setState({ status: "signedOut" });
      } catch (error) {
        crashReporter.captureException(error);
        store.setState({ status: "failed" });
      }
    },

    /** Rejects with an ApiError when the server refuses `credentials` or is unreachable. */
    async signIn(credentials) {
      const { token, user } = await apiClient.login(credentials);
      await writeItem(SESSION_KEY, { token, user });
      await openAccount({ token, user });
    },

    async signOut() {
      const { token } = store.getState().account;
      await endSession({ expiredEmail: null });
      // Signing out must work offline. The server then keeps the deleted token's session until it expires.
      apiClient.logout(token).catch(({ code }) => {
        crashReporter.addBreadcrumb({ category: "sync", message: `Logout failed: code=${code}` });
      });
    },

    /** While signed out only `language` is stored, and it becomes the account's at the next sign-in. */
    async updateSettings(changes) {
      const { account } = store.getState();
      if (account) {
        await account.repositories.settings.update(changes);
        await reloadSettings(account.repositories);
      } else {
        store.setState({ settings: getSignedOutSettings(changes.language) });
        await writeItem(SIGN_IN_LANGUAGE_KEY, { language: changes.language, isChosen: true });
      }
    },

    /** Releases the account's database and timers, and keeps the session for the next launch. */
    close: () => store.getState().account?.close(),
  };
}
