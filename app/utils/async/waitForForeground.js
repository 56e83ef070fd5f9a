/** Resolves at the app's next return to the foreground. */
export function waitForForeground(system) {
  return new Promise((resolve) => {
    const unsubscribe = system.subscribeToForeground((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}
