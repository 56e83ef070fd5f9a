import { CodedError } from "../../app/utils/CodedError";

let worker;

/** Starts the worker that keeps pixel work off the JavaScript thread, as native modules do. */
export function startCodecWorker() {
  worker = new Worker(new URL("./codecWorker", window.location.href));
  return new Promise((resolve, reject) => {
    worker.onmessage = () => resolve();
    worker.onerror = (event) => reject(new Error(`Codec worker failed: ${event.message}`));
  });
}

/** Runs a task of codecWorker.js, and settles with its result or its CodedError. */
export function callCodecWorker(taskName, options) {
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ taskName, options }, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data: { result, error } }) => {
      port1.close();
      if (error) reject(new CodedError(error.code, error.message));
      else resolve(result);
    };
  });
}
