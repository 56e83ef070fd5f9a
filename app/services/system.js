import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import { AppState, BackHandler } from "react-native";
import { version } from "../../package.json";

/** app.config.js gives the native projects the same version. */
export const appVersion = version;

/** Opens the app's page in the system settings. */
export function openSettings() {
  return Linking.openSettings();
}

/** The splash screen stays until this is called. */
export function hideSplashScreen() {
  return SplashScreen.hideAsync();
}

/** Stops the screen from locking while `isEnabled` is true. */
export function setKeepAwake(isEnabled) {
  return isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
}

/** False from the moment iOS makes the app inactive, which precedes its ban on GPU work. */
export function isForeground() {
  return AppState.currentState === "active";
}

/**
 * @param {(isForeground: boolean) => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}

/**
 * Handles Android's back button. The newest handler is called first.
 *
 * @param {() => boolean} handler Returns true when it has handled the press.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToBackButton(handler) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", handler);
  return () => subscription.remove();
}
