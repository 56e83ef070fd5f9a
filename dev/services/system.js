import { version } from "../../package.json";
import { conditionStore, getConditions } from "../device/conditions";
import { showSystemBanner } from "../device/systemBars";

const backButtonHandlers = new Set();

/** Presses Android's back button. Returns false when no handler took it, which closes the app. */
export function pressBackButton() {
  const isHandled = [...backButtonHandlers].reverse().some((handler) => handler());
  if (!isHandled) showSystemBanner("No sheet or selection handled the back button.");
  return isHandled;
}

export const system = {
  appVersion: version,
  hideSplashScreen: async () => {},
  setKeepAwake: async () => {},
  isForeground: () => !getConditions().background,

  async openSettings() {
    showSystemBanner("A phone opens its Settings app here. Use the Photo access control instead.");
  },

  subscribeToForeground(listener) {
    return conditionStore.subscribe((current, previous) => {
      if (current.background !== previous.background) {
        listener(!current.background);
      } else if (current.access !== previous.access && !current.background) {
        // Access changes in the Settings app, so the user has left and returned.
        listener(false);
        listener(true);
      }
    });
  },

  subscribeToBackButton(handler) {
    backButtonHandlers.add(handler);
    return () => {
      backButtonHandlers.delete(handler);
    };
  },
};
