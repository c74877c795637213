/** @jest-environment node */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const PROJECT_ENTRIES = ["package.json", "app.config.js", "assets", "plugins", "modules"];
const APP_KEY = "0a1b2c3d4e5f60718293a4b5";
const MANIFEST_PATH = "app/src/main/AndroidManifest.xml";
const APPLICATION_PATH = "app/src/main/java/app/swathline/MainApplication.kt";
const PREBUILD_TIMEOUT_MS = 240_000;

/** Copies the project to a temporary directory before the enclosing tests, and removes it after them. */
function setUpProject(appKey) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "swathline-prebuild-"));

  function runPackageCommand(name, commandArguments) {
    const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", DJI_APP_KEY: appKey };
    const executablePath = path.join(PROJECT_DIRECTORY, "node_modules/.bin", name);
    return execFileSync(executablePath, commandArguments, { cwd: directory, env, encoding: "utf8", stdio: "pipe" });
  }

  const runPrebuild = (...flags) =>
    runPackageCommand("expo", ["prebuild", "--platform=android", "--no-install", ...flags]);
  const readFile = (filePath) => fs.readFileSync(path.join(directory, "android", filePath), "utf8");

  /** Resolves the modules as Gradle does, with the exclusions of the generated settings.gradle. */
  function listLinkedModules() {
    const exclusions = JSON.parse(/expoAutolinking\.exclude = (.*)/.exec(readFile("settings.gradle"))?.[1] ?? "[]");
    const flags = ["--platform=android", "--json", ...exclusions.map((name) => `--exclude=${name}`)];
    const { modules } = JSON.parse(runPackageCommand("expo-modules-autolinking", ["resolve", ...flags]));
    return modules.map(({ packageName }) => packageName);
  }

  beforeAll(() => {
    for (const entry of PROJECT_ENTRIES) {
      fs.cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
    runPrebuild();
  }, PREBUILD_TIMEOUT_MS);
  afterAll(() => fs.rmSync(directory, { recursive: true }));

  return { runPrebuild, readFile, listLinkedModules };
}

describe("expo prebuild with DJI_APP_KEY", () => {
  const { runPrebuild, readFile, listLinkedModules } = setUpProject(APP_KEY);

  it("links the module", () => {
    expect(listLinkedModules()).toContain("dji-link");
  });

  it("puts the app key in the manifest", () => {
    expect(readFile(MANIFEST_PATH)).toContain(`android:name="com.dji.sdk.API_KEY" android:value="${APP_KEY}"`);
  });

  it("opens the app when a remote controller is attached", () => {
    const action = "android.hardware.usb.action.USB_ACCESSORY_ATTACHED";
    const [activity] = /<activity android:name=".MainActivity".*?<\/activity>/s.exec(readFile(MANIFEST_PATH));
    expect(activity).toContain(`<action android:name="${action}"/>`);
    expect(activity).toContain(`android:name="${action}" android:resource="@xml/dji_accessory_filter"`);
    expect(readFile("app/src/main/res/xml/dji_accessory_filter.xml")).toContain(
      'manufacturer="DJI" model="com.dji.logiclink"',
    );
  });

  it("does not require USB accessory support", () => {
    expect(readFile(MANIFEST_PATH)).toContain('"android.hardware.usb.accessory" android:required="false"');
  });

  it("installs the loader as soon as the application has a context", () => {
    expect(readFile(APPLICATION_PATH)).toMatch(
      /super\.attachBaseContext\(base\)\s+expo\.modules\.djilink\.DjiLoader\.install\(this\)/,
    );
  });

  it("packages the native libraries as the SDK needs them", () => {
    expect(readFile("gradle.properties").split("\n")).toEqual(
      expect.arrayContaining([
        "reactNativeArchitectures=arm64-v8a",
        "expo.useLegacyPackaging=true",
        "android.packagingOptions.pickFirsts=**/libc++_shared.so",
        "android.packagingOptions.doNotStrip=*/*/*.so",
      ]),
    );
  });

  it(
    "adds nothing twice when it runs over an existing project",
    () => {
      runPrebuild("--no-clean");
      expect(readFile(APPLICATION_PATH).match(/DjiLoader/g)).toHaveLength(1);
      expect(readFile(MANIFEST_PATH).match(/USB_ACCESSORY_ATTACHED/g)).toHaveLength(2);
    },
    PREBUILD_TIMEOUT_MS,
  );
});

describe("expo prebuild without DJI_APP_KEY", () => {
  const { readFile, listLinkedModules } = setUpProject("");

  it("links the other modules but not this one", () => {
    const moduleNames = listLinkedModules();
    expect(moduleNames).toContain("expo-sqlite");
    expect(moduleNames).not.toContain("dji-link");
  });

  it("leaves the manifest and the application without the SDK", () => {
    expect(readFile(MANIFEST_PATH) + readFile(APPLICATION_PATH)).not.toMatch(/dji|USB_ACCESSORY/i);
  });
});
