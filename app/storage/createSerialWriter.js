/**
 * Returns a function that schedules `write`. Writes never overlap, and all requests made while
 * one is running share the next. `write` must not reject.
 */
export function createSerialWriter(write) {
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;

  return function requestWrite() {
    if (!isWriteQueued) {
      isWriteQueued = true;
      lastWrite = lastWrite.then(() => {
        isWriteQueued = false;
        return write();
      });
    }
    return lastWrite;
  };
}
