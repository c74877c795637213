const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const globals = require("globals");

const DEV_IMPORTS = { regex: "^[./]+/(dev|test)/", message: "Production code must not import dev/ or test/." };
const UI_IMPORTS = { regex: "^(react|expo|@expo|@react-)", message: "This directory must not import React or Expo." };

module.exports = defineConfig([
  globalIgnores(["android/", "ios/", "dist/", "test-results/", "**/.expo/", "**/*.d.ts"]),
  expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // These rules parse every imported package, which multiplies the lint time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.js", "**/*.mjs", "{server,dev,e2e,test,bench,plugins,.ci}/**", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["**/*.test.js", "test/**"], ignores: ["server/**"], languageOptions: { globals: globals.jest } },
  // Node evaluates this file, so its variables are not inlined by the bundler.
  { files: ["app.config.js"], rules: { "expo/no-env-var-destructuring": "off" } },
  // Playwright fixtures call a function named `use`, which is not React's.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  {
    files: ["src/**", "App.js", "index.js"],
    ignores: ["**/*.test.js"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": "error",
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
      "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ["src/{planning,flight,formats,storage,sync}/**"],
    ignores: ["**/*.test.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, UI_IMPORTS] }] },
  },
]);
