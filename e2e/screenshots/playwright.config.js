import baseConfig from "../../playwright.config.js";

export default {
  ...baseConfig,
  testDir: ".",
  testMatch: "*.shots.js",
  outputDir: "../../test-results",
  timeout: 600_000,
  // With reduced motion, no screenshot catches a sheet between two heights.
  projects: ["en", "zh"].map((language) => ({ name: language, use: { language, reducedMotion: "reduce" } })),
};
