import { expect, test } from "./support/fixtures.js";
import { signIn, submitLogin } from "./support/signIn.js";
import { SYNC_URL_PATTERN } from "./support/sync.js";

test.use({ isSignedIn: false });

test("a wrong password is reported", async ({ page, t, account }) => {
  await submitLogin(page, t, { ...account, password: "not the password" });
  await expect(page.getByRole("alert")).toContainText("The email or password is not right.");
});

test("an unreachable server is reported", async ({ page, t, account }) => {
  await page.route("**/auth/login", (route) => route.abort());
  await submitLogin(page, t, account);
  await expect(page.getByRole("alert")).toContainText("The server cannot be reached.");
});

test("the language choice translates the screen before sign-in", async ({ page }) => {
  await page.getByRole("radio", { name: "简体中文" }).click();
  await expect(page.getByRole("heading", { name: "登录" })).toBeVisible();
});

test("the account is not called empty before its first sync ends", async ({ page, t, account }) => {
  await page.route(SYNC_URL_PATTERN, () => {});
  await signIn(page, t, account);
  await expect(page.getByText("Looking for your projects…")).toBeVisible();
});

test("a later launch skips Sign-in", async ({ page, t, account }) => {
  await signIn(page, t, account);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Projects", exact: true })).toBeVisible();
});
