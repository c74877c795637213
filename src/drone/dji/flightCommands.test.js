import { setUpDjiLink } from "../../../test/dji/setUpDjiLink.js";
import { createRoute } from "../../../test/droneLinkContract.js";

const countCalls = (state, callName) => state.callLog.filter((name) => name === callName).length;

async function setUpInFlight({ droneModelId, photoCount = 20, takenPhotoCount = 10 } = {}) {
  const setup = await setUpDjiLink({ droneModelId });
  await setup.startRoute(photoCount);
  await setup.waitForPhotos(takenPhotoCount);
  setup.state.callLog.length = 0;
  return setup;
}

describe("upload", () => {
  it("sends the chunks as waylines of one file", async () => {
    const { clock, link, aircraft } = await setUpDjiLink();
    await clock.settle(link.uploadWaypoints(createRoute(250)));
    expect(aircraft.uploadedFiles.map((file) => file.waylines.length)).toEqual([3]);
  });

  it("sends no more than a full battery could fly", async () => {
    const { clock, link, aircraft } = await setUpDjiLink();
    await clock.settle(link.uploadWaypoints({ ...createRoute(2000), speedMs: 1 }));
    // 45 minutes at 1 m/s cover 270 legs of 10 m.
    expect(aircraft.uploadedFiles[0].waylines.flat().length).toBeCloseTo(271, -1);
  });

  it("is refused while a route is being flown", async () => {
    const { clock, link } = await setUpInFlight();
    await expect(clock.settle(link.uploadWaypoints(createRoute(5)))).rejects.toMatchObject({ code: "refused" });
  });
});

describe("resume", () => {
  it("uploads only the remainder", async () => {
    const { clock, link, aircraft } = await setUpInFlight();
    await clock.settle(link.pause());
    await clock.settle(link.resume(12));
    expect(aircraft.uploadedFiles.at(-1).waylines.flat()).toHaveLength(8);
  });

  it("reports route indexes of the whole route", async () => {
    const { clock, link, latest, waitForPhotos } = await setUpInFlight();
    await clock.settle(link.pause());
    await clock.settle(link.resume(15));
    await waitForPhotos(13);
    expect(latest.telemetry.routeIndex).toBe(16);
  });

  it("leaves a return to fly the route", async () => {
    const { clock, link, photos, waitForMode } = await setUpInFlight();
    await clock.settle(link.returnToHome());
    await clock.settle(link.resume(10));
    await waitForMode("onGround");
    expect(photos).toHaveLength(20);
  });

  it("does not start the route when a return is commanded during its upload", async () => {
    const { clock, link, state } = await setUpInFlight();
    await clock.settle(link.pause());
    await clock.advance(500);
    const resumption = link.resume(12).catch((error) => error);
    await clock.advance(100);
    await clock.settle(link.returnToHome());
    expect(await clock.settle(resumption)).toMatchObject({ code: "cancelled" });
    expect(state.callLog).not.toContain("startMission");
  });

  it("does not start the route when its upload is answered after the timeout", async () => {
    const { clock, link, state } = await setUpInFlight();
    await clock.settle(link.pause());
    await clock.advance(500);
    state.nextAnswer = 40_000;
    await expect(clock.settle(link.resume(12))).rejects.toMatchObject({ code: "timeout" });
    await clock.advance(20_000);
    expect(state.callLog).not.toContain("startMission");
  });
});

describe("pause", () => {
  it("stops the route again when the aircraft acknowledges and flies on", async () => {
    const { clock, link, aircraft } = await setUpInFlight();
    jest.spyOn(aircraft, "stopMission").mockImplementationOnce(() => {});
    await clock.settle(link.pause());
    expect(aircraft.body.flightMode).toBe("hovering");
  });

  it("is rejected when the aircraft never stops", async () => {
    const { clock, link, aircraft } = await setUpInFlight();
    aircraft.stopMission = () => {};
    await expect(clock.settle(link.pause())).rejects.toMatchObject({ code: "refused" });
  });

  it("stops a route during which the aircraft is avoiding an obstacle", async () => {
    const { clock, link, aircraft } = await setUpInFlight();
    aircraft.overrides.flightMode = "AUTO_AVOIDANCE";
    await clock.advance(200);
    await clock.settle(link.pause());
    expect(aircraft.body.flightMode).toBe("hovering");
  });

  it("keeps reporting the route when the aircraft refuses", async () => {
    const { clock, link, latest, refuseNextCommand } = await setUpInFlight();
    refuseNextCommand();
    await expect(clock.settle(link.pause())).rejects.toMatchObject({ code: "refused" });
    await clock.advance(300);
    expect(latest.telemetry.flightMode).toBe("mission");
  });
});

describe("return and landing", () => {
  it("stops a take-off that the aircraft begins after the return was commanded", async () => {
    const { clock, link, aircraft, state } = await setUpDjiLink();
    await clock.settle(link.uploadWaypoints(createRoute(20)));
    state.nextAnswer = 2000;
    const start = link.start();
    await clock.advance(100);
    await clock.settle(link.returnToHome());
    await clock.settle(start);
    await clock.advance(20_000);
    expect(aircraft.body.altM).toBeLessThan(3);
  });

  it("stops the route when the aircraft ignores a return during it", async () => {
    const { clock, link, aircraft, state } = await setUpInFlight();
    jest.spyOn(aircraft.actions, "startGoHome").mockImplementationOnce(() => {});
    await clock.settle(link.returnToHome());
    expect(state.callLog).toEqual(["startGoHome", "stopMission", "startGoHome"]);
  });

  it("returns although the first attempt is refused", async () => {
    const { clock, link, aircraft, refuseNextCommand } = await setUpInFlight();
    refuseNextCommand();
    await clock.settle(link.returnToHome());
    expect(aircraft.body.flightMode).toBe("returning");
  });

  it.each([
    ["returnToHome", "returning"],
    ["land", "landing"],
  ])("completes %s although its first call is never answered", async (commandName, expectedMode) => {
    const { clock, link, aircraft, ignoreNextCommand } = await setUpInFlight();
    ignoreNextCommand();
    await clock.settle(link[commandName]());
    expect(aircraft.body.flightMode).toBe(expectedMode);
  });

  it("stops the mission before a return during take-off", async () => {
    const { clock, link, state, startRoute } = await setUpDjiLink();
    await startRoute(20);
    await clock.advance(2000);
    await clock.settle(link.returnToHome());
    expect(state.callLog.slice(-2)).toEqual(["stopMission", "startGoHome"]);
  });

  it("sends only the return once the route is being executed", async () => {
    const { clock, link, state } = await setUpInFlight();
    await clock.settle(link.returnToHome());
    expect(state.callLog).toEqual(["startGoHome"]);
  });

  it("confirms a return that the aircraft asks about", async () => {
    const { clock, aircraft, state } = await setUpInFlight();
    aircraft.overrides.goHomeConfirmation = "NORMAL";
    await clock.advance(3000);
    expect(countCalls(state, "confirmGoHome")).toBe(1);
  });

  it("lands although the first attempt to stop the route is refused", async () => {
    const { clock, link, latest, refuseNextCommand } = await setUpInFlight();
    refuseNextCommand();
    await clock.settle(link.land());
    await clock.advance(100);
    expect(latest.telemetry.flightMode).toBe("landing");
  });

  it("rejects a landing that the aircraft acknowledges but never begins", async () => {
    const { clock, link, aircraft } = await setUpInFlight();
    aircraft.actions.startAutoLanding = () => {};
    await expect(clock.settle(link.land())).rejects.toMatchObject({ code: "refused" });
  });

  it("confirms the touchdown again after a refusal", async () => {
    const { clock, link, state, refuseNextCommand, waitForMode } = await setUpInFlight();
    await clock.settle(link.land());
    refuseNextCommand();
    await waitForMode("onGround");
    expect(countCalls(state, "confirmLanding")).toBe(2);
  });

  it("does not confirm a touchdown that the pilot flies", async () => {
    const { clock, link, aircraft, state } = await setUpInFlight();
    await clock.settle(link.pause());
    aircraft.overrides.isLandingConfirmationNeeded = true;
    await clock.advance(3000);
    expect(state.callLog).not.toContain("confirmLanding");
  });
});

describe("on an aircraft that accepts one wayline", () => {
  const setUpBeforeBoundary = () =>
    setUpInFlight({ droneModelId: "matrice350RtkP1", photoCount: 110, takenPhotoCount: 98 });

  it("returns home only after the last file", async () => {
    const { aircraft, waitForMode } = await setUpBeforeBoundary();
    await waitForMode("onGround");
    expect(aircraft.uploadedFiles.map((file) => file.config.finishAction)).toEqual(["noAction", "goHome"]);
  });

  it("reports the mission mode between two files", async () => {
    const { link, waitForPhotos } = await setUpBeforeBoundary();
    const flightModes = new Set();
    link.subscribe("telemetry", ({ flightMode }) => flightModes.add(flightMode));
    await waitForPhotos(102);
    expect([...flightModes]).toEqual(["mission"]);
  });

  it("does not start the next file when the controller's pause is reported after the flight mode", async () => {
    const { clock, aircraft, state } = await setUpBeforeBoundary();
    aircraft.overrides.missionState = "EXECUTING";
    await clock.runUntil(() => aircraft.body.flightMode === "hovering");
    await clock.advance(300);
    aircraft.overrides.missionState = "INTERRUPTED";
    await clock.advance(10_000);
    expect(state.callLog).not.toContain("startMission");
  });

  it("does not start the next file when the pilot later flies past the last waypoint", async () => {
    const { clock, aircraft, state } = await setUpInFlight({ droneModelId: "matrice350RtkP1", photoCount: 110 });
    aircraft.leaveRoute("hovering", "FINISHED");
    await clock.advance(5000);
    const { lat, lon } = aircraft.uploadedFiles[0].waylines[0].at(-1);
    aircraft.overrides.location = { lat, lon };
    await clock.advance(10_000);
    expect(state.callLog).not.toContain("startMission");
  });

  it("hovers when the next file is refused", async () => {
    const { clock, latest, refuseNextCommand } = await setUpBeforeBoundary();
    refuseNextCommand();
    await clock.advance(5000);
    expect(latest.telemetry.flightMode).toBe("hovering");
  });

  it("does not start the next file after a pause between two files", async () => {
    const { clock, link, state } = await setUpBeforeBoundary();
    await clock.runUntil(() => state.callLog.includes("uploadMission"));
    await clock.settle(link.pause());
    await clock.advance(60_000);
    expect(state.callLog).not.toContain("startMission");
  });

  it("does not start the next file after a link loss between two files", async () => {
    const { clock, aircraft, state, loseLink, restoreLink } = await setUpBeforeBoundary();
    aircraft.settings.failsafeAction = "HOVER";
    await clock.runUntil(() => state.callLog.includes("uploadMission"));
    loseLink();
    await clock.advance(200);
    restoreLink();
    await clock.advance(60_000);
    expect(state.callLog).not.toContain("startMission");
  });

  it("does not start the next file when the controller has commanded a return", async () => {
    const { clock, aircraft, state } = await setUpBeforeBoundary();
    await clock.runUntil(() => state.callLog.includes("uploadMission"));
    aircraft.leaveRoute("returning", "FINISHED");
    await clock.advance(10_000);
    expect(state.callLog).not.toContain("startMission");
  });
});
