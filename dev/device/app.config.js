// The development build already contains the plugins' output and the assets, whose paths are relative to the app root.
const { plugins, icon, locales, android, ...appConfig } = require("../../app.config.js");

module.exports = { ...appConfig, android: { package: android.package } };
