import { loadStoredData } from "./loadStoredData";

/**
 * Loads the stored data once for `runtime`, and again only after a failure. A second load would
 * delete the temporary files of a running import, and treat a running export as interrupted.
 */
export function ensureStoredData(runtime) {
  const { launch } = runtime;
  launch.loading ??= loadStoredData(runtime).catch((error) => {
    launch.loading = null;
    throw error;
  });
  return launch.loading;
}
