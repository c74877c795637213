const FAILSAFE_ACTIONS = { rth: "GOHOME", hover: "HOVER", land: "LANDING" };

/** Returns `setSafety` and `readSafety`. A geofence that is switched off reads back as a `maxDistanceM` of null. */
export function createSafetyCommands(sdk) {
  return {
    async setSafety({ rthAltM, lowBatteryPct, maxDistanceM, signalLossAction }) {
      await sdk.writeValue("goHomeHeightM", Math.ceil(rthAltM));
      // The threshold only raises a warning. The aircraft's own return stays enabled in case the app stops.
      await sdk.writeValue("lowBatteryWarningPct", Math.ceil(lowBatteryPct));
      await sdk.writeValue("isLowBatteryRthEnabled", true);
      await sdk.writeValue("isDistanceLimitEnabled", true);
      await sdk.writeValue("distanceLimitM", Math.ceil(maxDistanceM));
      await sdk.writeValue("failsafeAction", FAILSAFE_ACTIONS[signalLossAction]);
    },
    async readSafety() {
      const names = [
        "goHomeHeightM",
        "lowBatteryWarningPct",
        "isDistanceLimitEnabled",
        "distanceLimitM",
        "failsafeAction",
      ];
      const [rthAltM, lowBatteryPct, isLimitEnabled, limitM, failsafeAction] = await Promise.all(
        names.map((name) => sdk.readValue(name)),
      );
      return {
        rthAltM,
        lowBatteryPct,
        maxDistanceM: isLimitEnabled ? limitM : null,
        signalLossAction:
          Object.keys(FAILSAFE_ACTIONS).find((action) => FAILSAFE_ACTIONS[action] === failsafeAction) ?? null,
      };
    },
  };
}
