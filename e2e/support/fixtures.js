import { randomUUID } from "node:crypto";
import { expect, test as baseTest } from "@playwright/test";
import { createI18n } from "../../src/i18n/createI18n.js";
import { DATABASE_URL } from "./environment.js";
import { signIn } from "./signIn.js";

/** Console errors that are not defects: requests that a test made fail, and a prop that victory-native leaks. */
const EXPECTED_CONSOLE_ERRORS = [/^Failed to load resource/, /accessibilityHint/];

/** Loads the app in `page`, and appends its console errors and uncaught errors to `errorMessages`. */
async function openApp(page, errorMessages) {
  page.on("pageerror", (error) => errorMessages.push(error.stack));
  page.on("console", (message) => {
    const isExpected = EXPECTED_CONSOLE_ERRORS.some((pattern) => pattern.test(message.text()));
    if (message.type() === "error" && !isExpected) errorMessages.push(message.text());
  });
  // Without Metro's sockets, a source edit cannot reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto("/");
}

export const test = baseTest.extend({
  language: ["en", { option: true }],
  isSignedIn: [true, { option: true }],
  locale: ({ language }, use) => use(language === "zh" ? "zh-CN" : "en-GB"),
  t: ({ language }, use) => use(createI18n(language).t),

  /** A new, empty account: `{ email, password }`. */
  account: async ({ language }, use) => {
    const { createAccount } = await import("../../dev/seedAccounts.mjs");
    const login = { email: `pilot-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
    await createAccount(DATABASE_URL, { ...login, language });
    await use(login);
  },

  errorMessages: async ({ browserName: _browserName }, use) => {
    const errorMessages = [];
    await use(errorMessages);
    expect([...new Set(errorMessages)], "console errors").toEqual([]);
  },

  page: async ({ page, t, account, isSignedIn, errorMessages }, use) => {
    await openApp(page, errorMessages);
    if (isSignedIn) await signIn(page, t, account);
    await use(page);
  },

  /** Resolves to a page in a second browser profile, signed in to the same account. */
  openSecondDevice: async ({ browser, t, account, errorMessages }, use) => {
    const context = await browser.newContext();
    await use(async () => {
      const page = await context.newPage();
      await openApp(page, errorMessages);
      await signIn(page, t, account);
      return page;
    });
    await context.close();
  },
});

export { expect };
