import fs from "node:fs";
import path from "node:path";
import { createVirtualClock } from "../../../dev/simulator/virtualClock.js";
import { createFakeNativeModule } from "../../../test/dji/fakeNativeModule.js";
import { HOME } from "../../../test/droneLinkContract.js";

const SOURCE_DIRECTORY = path.resolve(
  __dirname,
  "../../../modules/dji-link/android/src/main/java/expo/modules/djilink",
);
const kotlinSource = fs
  .readdirSync(SOURCE_DIRECTORY)
  .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
  .join("\n");

const findKotlinNames = (pattern) => new Set(Array.from(kotlinSource.matchAll(pattern), ([, name]) => name));

describe("the fake native module has the Kotlin bridge's", () => {
  const { nativeModule, aircraft } = createFakeNativeModule({ clock: createVirtualClock(), home: HOME });

  test("functions", () => {
    const kotlinNames = findKotlinNames(/Function(?:<\w+>)?\("(\w+)"\)/g);
    expect(new Set(Object.keys(nativeModule))).toEqual(kotlinNames.add("addListener"));
  });

  test("listened values", () => {
    const names = [
      ...Object.keys(aircraft.readValues()),
      "isControllerConnected",
      "isAircraftConnected",
      "newMediaFile",
    ];
    expect(new Set(names)).toEqual(findKotlinNames(/(?:listen|onValue)\(\s*"(\w+)"/g));
  });

  test("settings", () => {
    expect(new Set(Object.keys(aircraft.settings))).toEqual(findKotlinNames(/"(\w+)" ->\s+(?:read|write)\(/g));
  });

  test("actions", () => {
    expect(new Set(Object.keys(aircraft.actions))).toEqual(findKotlinNames(/"(\w+)" ->\s+(?:keyManager\.)?perform/g));
  });
});
