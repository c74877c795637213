import { createApiClient } from "../../src/api/createApiClient.js";
import { pushOutbox } from "../../src/sync/pushOutbox.js";
import { SERVER_URL } from "./environment.js";
import { getButton, getTextbox } from "./locators.js";

/** Fills in and submits the Sign-in screen. */
export async function submitLogin(page, t, { email, password }) {
  await getTextbox(page, t("signIn.email")).fill(email, { timeout: 90_000 });
  await page.getByLabel(t("signIn.password"), { exact: true }).fill(password);
  await getButton(page, t("signIn.submit")).click();
}

/** Signs in and waits for the Projects screen. */
export async function signIn(page, t, login) {
  await submitLogin(page, t, login);
  await page.getByRole("tablist").waitFor({ timeout: 60_000 });
}

/** Pushes `repositories` to `account` as another device would, then signs in. */
export async function signInToSeededAccount({ page, t, account }, repositories) {
  const apiClient = createApiClient({ baseUrl: SERVER_URL });
  const { token } = await apiClient.login(account);
  await pushOutbox({ repositories, apiClient, token });
  await signIn(page, t, account);
}
