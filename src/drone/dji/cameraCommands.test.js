import { setUpDjiLink } from "../../../test/dji/setUpDjiLink.js";
import { CAMERA_SETTINGS } from "../../../test/droneLinkContract.js";

async function configureCamera({ droneModelId, prepare, changes }) {
  const { clock, link, aircraft } = await setUpDjiLink({ droneModelId, prepare });
  await clock.settle(link.setCamera({ ...CAMERA_SETTINGS, ...changes }));
  return { settings: aircraft.settings, readBack: await clock.settle(link.readCamera()) };
}

it("stores only the RGB lens of a multispectral camera", async () => {
  const { settings } = await configureCamera({ droneModelId: "mavic3Multispectral" });
  expect(settings).toMatchObject({ streamSource: "RGB_CAMERA", storedSource: "RGB_CAMERA" });
});

it("uses the next faster shutter speed when the camera lacks the one requested", async () => {
  const { readBack } = await configureCamera({ changes: { shutterSpeedDenominator: 240 } });
  expect(readBack.shutterSpeedDenominator).toBe(250);
});

it("reads 4:3 from a camera without a ratio setting", async () => {
  const { readBack } = await configureCamera({ prepare: ({ aircraft }) => delete aircraft.settings.photoRatio });
  expect(readBack.aspectRatio).toBe("4:3");
});

it("keeps a faster metered shutter speed, with automatic ISO, on a camera without shutter priority", async () => {
  const meteredExposure = { shutterSpeed: "SHUTTER_SPEED1_2000", iso: 100 };
  const cameraSettings = { exposureModeRange: ["PROGRAM", "MANUAL"], meteredExposure };
  const { settings } = await configureCamera({
    prepare: ({ aircraft }) => Object.assign(aircraft.settings, cameraSettings),
  });
  expect(settings).toMatchObject({ exposureMode: "MANUAL", iso: "ISO_AUTO", shutterSpeed: "SHUTTER_SPEED1_2000" });
});

it("keeps the metered exposure with a fixed ISO when the camera refuses automatic ISO", async () => {
  const { settings } = await configureCamera({
    prepare({ aircraft, state }) {
      aircraft.settings.exposureModeRange = ["PROGRAM", "MANUAL"];
      aircraft.settings.meteredExposure = { shutterSpeed: "SHUTTER_SPEED1_250", iso: 100 };
      state.refusedValues = ["ISO_AUTO"];
    },
  });
  expect(settings).toMatchObject({ iso: "ISO_400", shutterSpeed: "SHUTTER_SPEED1_1000" });
});

it("configures a camera that has no setting for the stored lenses", async () => {
  const { readBack } = await configureCamera({ prepare: ({ aircraft }) => delete aircraft.settings.storedSource });
  expect(readBack).toEqual(CAMERA_SETTINGS);
});

it("reads back a lens that the pilot has changed", async () => {
  const { clock, link, aircraft } = await setUpDjiLink();
  await clock.settle(link.setCamera(CAMERA_SETTINGS));
  aircraft.settings.streamSource = "ZOOM_CAMERA";
  expect((await clock.settle(link.readCamera())).lens).toBe("ZOOM_CAMERA");
});
