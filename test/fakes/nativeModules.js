import { EventEmitter } from "node:events";

/** The patched Android module: it queues intents, and emits them on `getShareIntent`. */
function createShareIntentModule() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const queuedValues = [];
  return {
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    async getShareIntent() {
      queuedValues.splice(0).forEach((value) => emitter.emit("onChange", { value }));
    },
    /** For tests: delivers an intent as the system would. */
    receiveIntent(value) {
      queuedValues.push(value);
      emitter.emit("onStateChange", { value: "pending" });
    },
  };
}

/** The native modules for which jest-expo has no mock, by registered name. */
export const nativeModules = {
  ExpoShareIntentModule: createShareIntentModule(),
  PhotoCodec: {
    decodePhoto: jest.fn(),
    encodeHeic: jest.fn(),
    isHeicSupported: jest.fn(async () => true),
  },
  PlatformFiles: {
    excludeFromBackup: jest.fn(async () => {}),
    getDisplayName: jest.fn(async () => null),
    shareFiles: jest.fn(async () => {}),
  },
};

/** A factory for `jest.mock("expo", ...)` that adds `nativeModules` to those Expo can find. */
export function createExpoMock() {
  const expo = jest.requireActual("expo");
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
}

/** A factory for `jest.mock("expo-share-intent", ...)`. */
export function createShareIntentMock() {
  return { ShareIntentModule: nativeModules.ExpoShareIntentModule };
}

/** A factory for `jest.mock("expo-media-library", ...)`, whose classes are native. */
export function createMediaLibraryMock() {
  return {
    Album: { get: jest.fn(), create: jest.fn() },
    Asset: { create: jest.fn() },
    getPermissionsAsync: jest.fn(async () => ({ status: "undetermined", granted: false })),
    requestPermissionsAsync: jest.fn(),
  };
}
