import * as Location from "expo-location";
import { Linking } from "react-native";

const POSITION_TIMEOUT_MS = 20_000;
/** With the dialog, Android refuses a satellite position unless the user also turns on Google's network location. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

async function readPosition() {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    timerId = setTimeout(() => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)), POSITION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([Location.getCurrentPositionAsync(POSITION_OPTIONS), timeout]);
  } finally {
    clearTimeout(timerId);
  }
}

export const location = {
  /** Resolves to `{ status: "granted", lat, lon }`, or to the status "denied" or "unavailable". */
  async getCurrentPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: "denied" };
      const { coords } = await readPosition();
      return { status: "granted", lat: coords.latitude, lon: coords.longitude };
    } catch {
      return { status: "unavailable" };
    }
  },
  openSettings: () => Linking.openSettings(),
};
