import { createFakeAircraft, refuseUnless } from "./fakeAircraft.js";

const STEP_MS = 100;
const ANSWER_DELAY_MS = 50;
const UPLOAD_DURATION_MS = 600;
const PHOTO_REPORT_DELAY_MS = 400;
const POWER_CYCLE_MS = 3000;

/**
 * Returns a stand-in for modules/dji-link as `nativeModule`, with the `aircraft` behind it and the controls of a test.
 * It is written from DJI's reference, so it shows how the link handles the SDK as documented, not as it behaves.
 */
export function createFakeNativeModule({ clock, home, droneModelId = "mavic3Enterprise" }) {
  const aircraft = createFakeAircraft({ home, droneModelId });
  const listeners = new Set();
  /**
   * `callLog` has the name of each aircraft call. `nextAnswer` is "refuse", "ignore", a delay in ms, or null. Writing
   * one of `refusedValues` is refused.
   */
  const state = {
    refusedValues: [],
    registrationError: null,
    usbAccess: "granted",
    isLinked: true,
    isFrozen: false,
    nextAnswer: null,
    callLog: [],
  };
  let isListening = false;
  let fileIndex = 0;

  const wait = (durationMs) => new Promise((resolve) => clock.setTimeout(resolve, durationMs));
  const waitForever = () => new Promise(() => {});

  function emit(eventName, event) {
    for (const subscription of listeners) if (subscription.eventName === eventName) subscription.listener(event);
  }

  function emitValues() {
    if (!isListening || state.isFrozen) return;
    const isControllerConnected = state.usbAccess === "granted";
    const isAircraftConnected = isControllerConnected && state.isLinked;
    const values = { ...(isAircraftConnected && aircraft.readValues()), isControllerConnected, isAircraftConnected };
    for (const [name, value] of Object.entries(values)) emit("onValue", { name, value });
  }

  function reportPhoto(index) {
    if (state.isLinked) emit("onValue", { name: "newMediaFile", value: { type: "JPEG", index } });
  }

  function step() {
    clock.setTimeout(step, STEP_MS);
    if (aircraft.step(STEP_MS / 1000)) clock.setTimeout(reportPhoto.bind(null, ++fileIndex), PHOTO_REPORT_DELAY_MS);
    emitValues();
  }
  step();

  async function callAircraft(callName, execute, durationMs = ANSWER_DELAY_MS) {
    const answer = state.nextAnswer;
    state.nextAnswer = null;
    state.callLog.push(callName);
    if (answer === "ignore") return waitForever();
    await wait(typeof answer === "number" ? answer : durationMs);
    refuseUnless(answer !== "refuse", "EXECUTION_FAILED");
    refuseUnless(state.isLinked, "REQUEST_TIMEOUT");
    return execute();
  }

  function accessSetting(name, access) {
    refuseUnless(name in aircraft.settings, "REQUEST_HANDLER_NOT_FOUND");
    return access();
  }

  function parseSetting(name, text) {
    return ["number", "boolean"].includes(typeof aircraft.settings[name]) ? JSON.parse(text) : text;
  }

  const nativeModule = {
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => listeners.delete(subscription) };
      listeners.add(subscription);
      return subscription;
    },
    initialize: async () => void wait(ANSWER_DELAY_MS).then(() => emit("onSdkState", { state: "initialized" })),
    async registerApp() {
      const errorCode = state.registrationError;
      wait(ANSWER_DELAY_MS).then(() =>
        emit("onSdkState", { state: errorCode ? "registrationFailed" : "registered", errorCode }),
      );
    },
    startListening: async () => void (isListening = true),
    getUsbAccess: () => state.usbAccess,
    requestUsbAccess: async () => void (state.usbAccess = "granted"),
    readValue: (name) => callAircraft(`read ${name}`, () => accessSetting(name, () => aircraft.settings[name])),
    writeValue: (name, _lens, text) =>
      callAircraft(`write ${name}`, () => {
        refuseUnless(!state.refusedValues.includes(text), "PARAM_OUT_OF_RANGE");
        accessSetting(name, () => (aircraft.settings[name] = parseSetting(name, text)));
      }),
    performAction: (name) => callAircraft(name, () => aircraft.actions[name]()),
    uploadMission(_missionName, kmz) {
      wait(UPLOAD_DURATION_MS / 2).then(() => emit("onUploadProgress", { percent: 50 }));
      return callAircraft("uploadMission", () => aircraft.uploadMission(kmz), UPLOAD_DURATION_MS);
    },
    startMission: (_missionName, waylineIds) => callAircraft("startMission", () => aircraft.startMission(waylineIds)),
    stopMission: () => callAircraft("stopMission", aircraft.stopMission),
  };

  function loseLink() {
    state.isLinked = false;
    aircraft.loseLink();
    emitValues();
  }

  const restoreLink = () => void (state.isLinked = true);

  return {
    nativeModule,
    aircraft,
    state,
    loseLink,
    restoreLink,
    refuseNextCommand: () => void (state.nextAnswer = "refuse"),
    ignoreNextCommand: () => void (state.nextAnswer = "ignore"),
    powerCycle() {
      loseLink();
      aircraft.powerOff();
      clock.setTimeout(restoreLink, POWER_CYCLE_MS);
    },
    getUploadedChunkSizes: () =>
      aircraft.uploadedFiles.flatMap((file) => file.waylines.map((wayline) => wayline.length)),
  };
}
