const WRITE_METHODS = [
  ["storage", "setItem"],
  ["fileSystem", "writeBytes"],
  ["fileSystem", "copyFile"],
  ["fileSystem", "moveFile"],
  ["fileSystem", "deleteEntry"],
];

/**
 * Runs `operation` as if the process were killed at its write number `killIndex`: that write and
 * all later ones never return, and an interrupted `writeBytes` leaves half of its file.
 * Resolves to true when killed, and to false when `operation` finished first.
 */
export function runUntilKilled({ services }, killIndex, operation) {
  return new Promise((resolve, reject) => {
    let writeCount = 0;
    for (const [serviceName, methodName] of WRITE_METHODS) {
      const write = services[serviceName][methodName];
      services[serviceName][methodName] = (target, content) => {
        const writeIndex = writeCount++;
        if (writeIndex < killIndex) return write(target, content);
        if (writeIndex === killIndex && methodName === "writeBytes")
          write(target, content.subarray(0, content.length / 2));
        resolve(true);
        return new Promise(() => {});
      };
    }
    operation().then(() => resolve(false), reject);
  });
}
