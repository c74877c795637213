import { DroneLinkError } from "../droneLink.js";

const UNSUPPORTED_KEY_PATTERN = /UNSUPPORTED|NOT_SUPPORT|HANDLER_NOT_FOUND/;

/** Returns 500 for "SHUTTER_SPEED1_500", and NaN for a speed that is not a whole fraction of a second. */
const parseShutterDenominator = (name) => Number(/^SHUTTER_SPEED1_(\d+)$/.exec(name)?.[1]);

/** Returns the slowest of the camera's `shutterSpeeds` that is at least as fast as 1/`denominator` s. */
function selectShutterSpeed(shutterSpeeds, denominator) {
  const denominators = shutterSpeeds.map(parseShutterDenominator).filter((candidate) => candidate >= denominator);
  if (denominators.length === 0)
    throw new DroneLinkError("refused", `The camera has no shutter speed of 1/${denominator} s.`);
  return `SHUTTER_SPEED1_${Math.min(...denominators)}`;
}

/** Returns `setCamera` and `readCamera` for the aircraft that `getAircraft` returns. */
export function createCameraCommands({ sdk, getAircraft }) {
  /** A camera without a ratio setting has a 4:3 sensor and always stores all of it. */
  async function readAspectRatio(lens) {
    try {
      return (await sdk.readValue("photoRatio", lens)).replace("RATIO_", "").replace("COLON", ":");
    } catch (error) {
      if (UNSUPPORTED_KEY_PATTERN.test(error.sdkCode)) return "4:3";
      throw error;
    }
  }

  /** Returns the slowest shutter speed to use, after choosing an exposure mode in which it can be set. */
  async function setExposureMode(denominator, lens) {
    if ((await sdk.readValue("exposureModeRange", lens)).includes("SHUTTER_PRIORITY")) {
      await sdk.writeValue("exposureMode", "SHUTTER_PRIORITY", lens);
      return denominator;
    }
    // A fixed aperture would overexpose daylight at a speed slower than the one that the camera has metered.
    const meteredDenominator = parseShutterDenominator(await sdk.readValue("shutterSpeed", lens)) || 0;
    await sdk.writeValue("exposureMode", "MANUAL", lens);
    await sdk.writeValue("iso", "ISO_AUTO", lens);
    return Math.max(denominator, meteredDenominator);
  }

  return {
    async setCamera({ aspectRatio, shutterSpeedDenominator }) {
      const { lens, streamSource } = getAircraft();
      await sdk.writeValue("cameraMode", "PHOTO_NORMAL");
      if (streamSource) {
        // Exposure settings apply to the streamed lens, and each stored lens would report a file of its own.
        await sdk.writeValue("streamSource", streamSource);
        await sdk.writeValue("storedSource", streamSource);
      }
      if ((await readAspectRatio(lens)) !== aspectRatio) {
        await sdk.writeValue("photoRatio", `RATIO_${aspectRatio.replace(":", "COLON")}`, lens);
      }
      // Only JPEG files count as photos. RAW files would also lengthen the shortest interval.
      if ((await sdk.readValue("photoFormat", lens)) !== "JPEG") await sdk.writeValue("photoFormat", "JPEG", lens);
      const denominator = await setExposureMode(shutterSpeedDenominator, lens);
      const shutterSpeeds = await sdk.readValue("shutterSpeedRange", lens);
      await sdk.writeValue("shutterSpeed", selectShutterSpeed(shutterSpeeds, denominator), lens);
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
