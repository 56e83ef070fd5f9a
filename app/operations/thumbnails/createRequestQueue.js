import { yieldToEventLoop } from "../../utils/async/yieldToEventLoop";

/**
 * Runs requests one at a time: the visible ones first, then those of the previous request's photo,
 * whose proxy is still decoded, and otherwise in order of arrival.
 * A request is `{ photo, run, isVisible, onSuccess, onFailure }`.
 */
export function createRequestQueue() {
  const requests = new Set();
  let isRunning = false;
  let previousPhoto = null;

  function findNextRequest() {
    const pending = [...requests];
    const ordered = [...pending.filter(({ photo }) => photo === previousPhoto), ...pending];
    return ordered.find((request) => request.isVisible()) ?? ordered[0];
  }

  async function runRequest(request) {
    previousPhoto = request.photo;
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
      await runRequest(findNextRequest());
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
