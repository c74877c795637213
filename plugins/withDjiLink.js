const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withMainApplication,
  withPlugins,
  XML,
} = require("expo/config-plugins");

const ACCESSORY_ACTION = "android.hardware.usb.action.USB_ACCESSORY_ATTACHED";
const ACCESSORY_FILTER_NAME = "dji_accessory_filter";
const ACCESSORY_MODELS = ["T600", "AG410", "com.dji.logiclink", "WM160"];
const USB_FEATURES = ["android.hardware.usb.host", "android.hardware.usb.accessory"];

const PERMISSIONS = [
  "INTERNET",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

/** The SDK has only arm64 libraries, which must stay unstripped and be extracted at installation. */
const GRADLE_PROPERTIES = {
  reactNativeArchitectures: "arm64-v8a",
  "expo.useLegacyPackaging": "true",
  "android.packagingOptions.pickFirsts": "**/libc++_shared.so",
  "android.packagingOptions.doNotStrip": "*/*/*.so",
  "android.enableMinifyInReleaseBuilds": "false",
};

const LOADER_CALL = "expo.modules.djilink.DjiLoader.install(this)";
const ON_CREATE_DECLARATION = "  override fun onCreate() {";
const LOADER_METHOD = `  override fun attachBaseContext(base: android.content.Context?) {
    super.attachBaseContext(base)
    ${LOADER_CALL}
  }

`;

/** Returns the manifest `elements` with `element` in place of any that has its name. */
function replaceElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $["android:name"] !== element.$["android:name"]), element];
}

function withManifestEntries(config, appKey) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, "com.dji.sdk.API_KEY", appKey);

    // Not required, so that a device without USB accessory support can still install the app and plan.
    for (const name of USB_FEATURES) {
      const feature = { $: { "android:name": name, "android:required": "false" } };
      modResults.manifest["uses-feature"] = replaceElement(modResults.manifest["uses-feature"], feature);
    }

    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modResults);
    const otherFilters = activity["intent-filter"].filter(
      ({ action }) => action?.[0].$["android:name"] !== ACCESSORY_ACTION,
    );
    activity["intent-filter"] = [...otherFilters, { action: [{ $: { "android:name": ACCESSORY_ACTION } }] }];
    activity["meta-data"] = replaceElement(activity["meta-data"], {
      $: { "android:name": ACCESSORY_ACTION, "android:resource": `@xml/${ACCESSORY_FILTER_NAME}` },
    });
    return manifestConfig;
  });
}

function withAccessoryFilter(config) {
  async function writeFilter(modConfig) {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
    const accessories = ACCESSORY_MODELS.map((model) => ({ $: { manufacturer: "DJI", model } }));
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, "xml", `${ACCESSORY_FILTER_NAME}.xml`),
      xml: { resources: { "usb-accessory": accessories } },
    });
    return modConfig;
  }
  return withDangerousMod(config, ["android", writeFilter]);
}

function withPackaging(config) {
  return withGradleProperties(config, (gradleConfig) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradleConfig.modResults, name, value);
    }
    return gradleConfig;
  });
}

function withLoader(config) {
  return withMainApplication(config, (applicationConfig) => {
    const { contents } = applicationConfig.modResults;
    if (contents.includes(LOADER_CALL)) return applicationConfig;
    if (!contents.includes(ON_CREATE_DECLARATION)) throw new Error("MainApplication.kt has no onCreate to precede.");
    applicationConfig.modResults.contents = contents.replace(
      ON_CREATE_DECLARATION,
      LOADER_METHOD + ON_CREATE_DECLARATION,
    );
    return applicationConfig;
  });
}

/** Configures the Android project for DJI Mobile SDK v5. `appKey` is the key that DJI issued for the package name. */
module.exports = function withDjiLink(config, { appKey }) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    [withManifestEntries, appKey],
    withAccessoryFilter,
    withPackaging,
    withLoader,
  ]);
};
