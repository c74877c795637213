import { DroneLinkError } from "../droneLink.js";

const UNSUPPORTED_KEY_PATTERN = /UNSUPPORTED|NOT_SUPPORT|HANDLER_NOT_FOUND/;
const METERING_DURATION_MS = 1000;
const BASE_ISO = 100;
const MAX_ISO = 6400;

/** Returns 500 for "SHUTTER_SPEED1_500", and NaN for a speed that is not a whole fraction of a second. */
const parseShutterDenominator = (name) => Number(/^SHUTTER_SPEED1_(\d+)$/.exec(name)?.[1]);

/** Returns the slowest of the camera's `shutterSpeeds` that is at least as fast as 1/`denominator` s. */
function selectShutterSpeed(shutterSpeeds, denominator) {
  const denominators = shutterSpeeds.map(parseShutterDenominator).filter((candidate) => candidate >= denominator);
  if (denominators.length === 0)
    throw new DroneLinkError("refused", `The camera has no shutter speed of 1/${denominator} s.`);
  return `SHUTTER_SPEED1_${Math.min(...denominators)}`;
}

/** Returns the ISO, in whole stops, at which `shutterSpeed` gives the exposure that the camera has `metered`. */
function selectIso(metered, shutterSpeed) {
  const iso = (metered.iso * parseShutterDenominator(shutterSpeed)) / parseShutterDenominator(metered.shutterSpeed);
  const stopCount = iso > BASE_ISO ? Math.round(Math.log2(iso / BASE_ISO)) : 0;
  return `ISO_${Math.min(MAX_ISO, BASE_ISO * 2 ** stopCount)}`;
}

function ignoreUnsupportedKey(error) {
  if (!UNSUPPORTED_KEY_PATTERN.test(error.sdkCode)) throw error;
}

/** Returns `setCamera` and `readCamera` for the aircraft that `getAircraft` returns. */
export function createCameraCommands({ sdk, getAircraft, clock }) {
  /** A camera without a ratio setting has a 4:3 sensor and always stores all of it. */
  async function readAspectRatio(lens) {
    const photoRatio = await sdk.readValue("photoRatio", lens).catch(ignoreUnsupportedKey);
    return photoRatio?.replace("RATIO_", "").replace("COLON", ":") ?? "4:3";
  }

  /** Sets the slowest shutter speed that is at least as fast as 1/`denominator` s, and returns its name. */
  async function setShutterSpeed(denominator, lens) {
    const shutterSpeed = selectShutterSpeed(await sdk.readValue("shutterSpeedRange", lens), denominator);
    await sdk.writeValue("shutterSpeed", shutterSpeed, lens);
    return shutterSpeed;
  }

  async function setManualExposure(denominator, lens) {
    // The camera meters only in an automatic mode, and an earlier flight has left it in the manual one.
    await sdk.writeValue("exposureMode", "PROGRAM", lens);
    await new Promise((resolve) => clock.setTimeout(resolve, METERING_DURATION_MS));
    const metered = await sdk.readValue("meteredExposure", lens);
    await sdk.writeValue("exposureMode", "MANUAL", lens);
    // A fixed aperture would overexpose daylight at a speed slower than the metered one.
    const meteredDenominator = parseShutterDenominator(metered.shutterSpeed) || 0;
    const shutterSpeed = await setShutterSpeed(Math.max(denominator, meteredDenominator), lens);
    // DJI's reference says that manual exposure has no automatic ISO.
    await sdk
      .writeValue("iso", "ISO_AUTO", lens)
      .catch(() => sdk.writeValue("iso", selectIso(metered, shutterSpeed), lens));
  }

  return {
    async setCamera({ aspectRatio, shutterSpeedDenominator }) {
      const { lens, streamSource } = getAircraft();
      await sdk.writeValue("cameraMode", "PHOTO_NORMAL");
      if (streamSource) {
        // Exposure settings apply to the streamed lens, and each stored lens would report a file of its own.
        await sdk.writeValue("streamSource", streamSource);
        // A camera that stores only the streamed lens has no such setting.
        await sdk.writeValue("storedSource", streamSource).catch(ignoreUnsupportedKey);
      }
      if ((await readAspectRatio(lens)) !== aspectRatio) {
        await sdk.writeValue("photoRatio", `RATIO_${aspectRatio.replace(":", "COLON")}`, lens);
      }
      // Only JPEG files count as photos. RAW files would also lengthen the shortest interval.
      if ((await sdk.readValue("photoFormat", lens)) !== "JPEG") await sdk.writeValue("photoFormat", "JPEG", lens);
      if ((await sdk.readValue("exposureModeRange", lens)).includes("SHUTTER_PRIORITY")) {
        await sdk.writeValue("exposureMode", "SHUTTER_PRIORITY", lens);
        await setShutterSpeed(shutterSpeedDenominator, lens);
      } else {
        await setManualExposure(shutterSpeedDenominator, lens);
      }
    },
    async readCamera() {
      const { lens, streamSource } = getAircraft();
      const [cameraMode, currentSource, aspectRatio, shutterSpeed] = await Promise.all([
        sdk.readValue("cameraMode"),
        streamSource && sdk.readValue("streamSource"),
        readAspectRatio(lens),
        sdk.readValue("shutterSpeed", lens),
      ]);
      return {
        mode: cameraMode === "PHOTO_NORMAL" ? "photo" : cameraMode,
        lens: currentSource === streamSource ? "wide" : currentSource,
        aspectRatio,
        shutterSpeedDenominator: parseShutterDenominator(shutterSpeed),
      };
    },
  };
}
