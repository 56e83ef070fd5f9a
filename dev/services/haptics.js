/** A computer has no haptic engine. Tests read these calls with `getCalls`. */
export const haptics = {
  playSelection() {},
  playToggle() {},
  playCompletion() {},
};
