import { createStore } from "zustand/vanilla";

/** States of the simulated phone. Each key is also a URL parameter; a boolean is 1 or 0. */
const DEFAULT_CONDITIONS = {
  // Not "platform", a parameter that Expo’s dev server answers with a native manifest.
  os: "ios",
  screen: "390x844",
  textScale: 100,
  insets: true,
  background: false,
  access: "full",
  heicEncoder: true,
  lowStorage: false,
  failStorageWrite: false,
  failFileWrite: false,
  failEncode: false,
  download: true,
};

function parseValue(text, defaultValue) {
  if (text === null) return defaultValue;
  if (typeof defaultValue === "boolean") return text !== "0" && text !== "false";
  return typeof defaultValue === "number" ? Number(text) : text;
}

function readUrlConditions() {
  const parameters = new URLSearchParams(location.search);
  return Object.fromEntries(
    Object.entries(DEFAULT_CONDITIONS).map(([key, defaultValue]) => [
      key,
      parseValue(parameters.get(key), defaultValue),
    ]),
  );
}

export const conditionStore = createStore(readUrlConditions);

export const getConditions = conditionStore.getState;

export function isAndroid() {
  return getConditions().os === "android";
}

/** Applies `changes` at once, and writes them to the URL so that they survive a reload. */
export function setConditions(changes) {
  const url = new URL(location.href);
  for (const [key, value] of Object.entries(changes)) {
    if (!(key in DEFAULT_CONDITIONS)) throw new Error(`Unknown condition "${key}"`);
    if (value === DEFAULT_CONDITIONS[key]) url.searchParams.delete(key);
    else url.searchParams.set(key, typeof value === "boolean" ? Number(value) : value);
  }
  history.replaceState(null, "", url);
  conditionStore.setState(changes);
}
