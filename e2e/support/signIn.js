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
