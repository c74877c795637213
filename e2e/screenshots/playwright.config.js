import baseConfig from "../../playwright.config.js";

export default {
  ...baseConfig,
  testDir: ".",
  testMatch: "*.shots.js",
  outputDir: "../../test-results",
  timeout: 600_000,
  projects: ["en", "zh"].map((language) => ({ name: language, use: { language } })),
};
