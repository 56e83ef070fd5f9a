import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";
import { ensureStoredData } from "../operations/launch/ensureStoredData";
import { startBackgroundTasks } from "../operations/launch/startBackgroundTasks";
import { useRuntime } from "./useRuntime";

/** Loads the stored data and icons behind the splash screen, then starts the background tasks. */
export function useLaunch() {
  const runtime = useRuntime();
  const [{ status, error }, setResult] = useState({ status: "loading" });

  useEffect(() => {
    if (status === "loading") {
      // After a failure, each icon tries to load the font itself.
      const fontLoading = Ionicons.loadFont().catch(() => {});
      Promise.all([ensureStoredData(runtime), fontLoading]).then(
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
