import * as Haptics from "expo-haptics";

/** Feedback is optional: a phone without a vibrator must not fail the action that it accompanies. */
function ignoreFailure() {}

/** For choosing an option, and for a slider reaching its neutral value. */
export function playSelection() {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playToggle() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
}

/** For the end of an export. */
export function playCompletion(isSuccess) {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Warning).catch(ignoreFailure);
}
