const { version } = require("./package.json");

const { DJI_APP_KEY, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY, SENTRY_ORG, SENTRY_PROJECT } = process.env;

const RELEASE_VARIABLES = ["EXPO_PUBLIC_API_URL", "EXPO_PUBLIC_TILE_URL_TEMPLATE", "EXPO_PUBLIC_TILE_ATTRIBUTION"];
const missingVariables = RELEASE_VARIABLES.filter((name) => !process.env[name]);
if (process.env.NODE_ENV === "production" && missingVariables.length > 0) {
  throw new Error(`A release build requires ${missingVariables.join(", ")}. See .env.example.`);
}

const FONT_DEFINITIONS = [
  { path: "./assets/fonts/Inter-Medium.ttf", weight: 500 },
  { path: "./assets/fonts/Inter-SemiBold.ttf", weight: 600 },
  { path: "./assets/fonts/Inter-Bold.ttf", weight: 700 },
  { path: "./assets/fonts/Inter-ExtraBold.ttf", weight: 800 },
];

const plugins = [
  [
    "expo-font",
    {
      android: { fonts: [{ fontFamily: "Inter", fontDefinitions: FONT_DEFINITIONS }] },
      ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
    },
  ],
  ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 128, backgroundColor: "#F2F2F7" }],
  [
    "expo-location",
    {
      locationWhenInUsePermission: require("./assets/locales/en.json").ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  ["expo-localization", { supportedLocales: ["en", "zh-Hans"] }],
  ["expo-secure-store", { faceIDPermission: false }],
  "expo-sqlite",
  DJI_APP_KEY ? ["./plugins/withDjiLink.js", { appKey: DJI_APP_KEY }] : "./plugins/withoutDjiLink.js",
  [
    "react-native-maps",
    { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY },
  ],
  // This plugin uploads source maps, and fails a release build that has no Sentry project.
  SENTRY_PROJECT && ["@sentry/react-native/expo", { organization: SENTRY_ORG, project: SENTRY_PROJECT }],
].filter(Boolean);

module.exports = {
  name: "Swathline",
  slug: "swathline",
  version,
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", "zh-Hans": "./assets/locales/zh-Hans.json" },
  ios: { bundleIdentifier: "app.swathline", supportsTablet: true },
  android: {
    package: "app.swathline",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#2563EB",
    },
    // A restored backup would give two tablets one sync device id.
    allowBackup: false,
    // The project template requests it, but the app draws over no other app.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  extra: { hasGoogleMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY), ios: Boolean(GOOGLE_MAPS_IOS_API_KEY) } },
  plugins,
};
