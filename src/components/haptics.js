import * as Haptics from "expo-haptics";

/** Plays the light impact that accompanies a tap or a grabbed handle. */
export function playTapHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** Plays the notification pattern for `outcome`: "success", "warning" or "error". */
export function playOutcomeHaptic(outcome) {
  Haptics.notificationAsync(outcome);
}
