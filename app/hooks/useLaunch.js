import { useEffect, useState } from "react";
import { loadStoredData } from "../operations/launch/loadStoredData";
import { startBackgroundTasks } from "../operations/launch/startBackgroundTasks";
import { useRuntime } from "./useRuntime";

/** Loads the stored data behind the splash screen, then starts the background tasks. */
export function useLaunch() {
  const runtime = useRuntime();
  const [{ status, error }, setResult] = useState({ status: "loading" });

  useEffect(() => {
    if (status === "loading") {
      loadStoredData(runtime).then(
        () => setResult({ status: "ready" }),
        (loadError) => setResult({ status: "failed", error: loadError }),
      );
      return undefined;
    }
    runtime.services.system.hideSplashScreen();
    return status === "ready" ? startBackgroundTasks(runtime) : undefined;
  }, [runtime, status]);

  return { status, error, retryLaunch: () => setResult({ status: "loading" }) };
}
