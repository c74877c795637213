import { APP_URL, DATABASE_URL, isReusingPreview, PORTS, ROOT_DIRECTORY } from "./e2e/support/environment.js";
import { findChromium } from "./e2e/support/findChromium.js";

export default {
  testDir: "e2e",
  testMatch: "*.spec.js",
  globalSetup: require.resolve("./e2e/support/compileApp.js"),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  projects: [{ name: "flows" }],
  use: {
    baseURL: APP_URL,
    viewport: { width: 1280, height: 800 },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "npm run dev",
    cwd: ROOT_DIRECTORY,
    url: `${APP_URL}/status`,
    env: { ...PORTS, DATABASE_URL },
    reuseExistingServer: isReusingPreview,
    timeout: 300_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
  },
};
