function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The `system` service, with `setForeground` and `pressBackButton` for tests to call. */
export function createFakeSystem() {
  const foregroundListeners = new Set();
  const backHandlers = new Set();
  let isForeground = true;

  return {
    appVersion: "1.0.0",
    openSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(async () => {}),
    setKeepAwake: jest.fn(async () => {}),
    isForeground: () => isForeground,
    subscribeToForeground: (listener) => subscribe(foregroundListeners, listener),
    subscribeToBackButton: (handler) => subscribe(backHandlers, handler),

    setForeground(value) {
      isForeground = value;
      [...foregroundListeners].forEach((listener) => listener(value));
    },
    pressBackButton: () => [...backHandlers].reverse().some((handler) => handler()),
  };
}
