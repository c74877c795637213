const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Packages that publish only ES modules and so need Babel, in addition to the preset's list. */
const ES_MODULE_PACKAGES = ["clipper2-ts", "nativewind", "victory"];

const sharedConfig = {
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/server/", "<rootDir>/e2e/"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
  ),
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/emptyModule.js",
    "^(victory-(?!native|vendor)[a-z-]+)(/es)?$": "<rootDir>/node_modules/$1/lib",
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: "android", preset: "jest-expo/android" },
    // Only the production entry and the dialog differ by platform.
    {
      ...sharedConfig,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/index.test.js", "<rootDir>/src/components/Dialog.test.js"],
    },
  ],
};
