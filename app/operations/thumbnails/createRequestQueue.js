import { yieldToEventLoop } from "../../utils/async/yieldToEventLoop";

/**
 * Runs requests one at a time: the visible ones first, and otherwise in order of arrival.
 * A request is `{ run, isVisible, onSuccess, onFailure }`.
 */
export function createRequestQueue() {
  const requests = new Set();
  let isRunning = false;

  async function runRequest(request) {
    try {
      await request.run();
      if (requests.delete(request)) request.onSuccess();
    } catch (error) {
      if (requests.delete(request)) request.onFailure(error);
    }
  }

  async function runRequests() {
    isRunning = true;
    // Each yield lets touches run, and lets the requests of one render arrive or be cancelled.
    await yieldToEventLoop();
    while (requests.size > 0) {
      const pending = [...requests];
      await runRequest(pending.find((request) => request.isVisible()) ?? pending[0]);
      await yieldToEventLoop();
    }
    isRunning = false;
  }

  return {
    /** Returns a function that cancels `request`, after which neither of its callbacks is called. */
    addRequest(request) {
      requests.add(request);
      if (!isRunning) runRequests();
      return () => {
        requests.delete(request);
      };
    },
  };
}
