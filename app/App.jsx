import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ExportSheet from "./components/export/ExportSheet";
import LaunchGate from "./components/launch/LaunchGate";
import RenderErrorScreen from "./components/launch/RenderErrorScreen";
import { RuntimeContext } from "./context/RuntimeContext";
import { createRuntime } from "./operations/createRuntime";
import RootStack from "./RootStack";

// Android mounts App again when it recreates the activity, while imports and exports keep running.
// A second runtime would overwrite the records that they store.
const runtimesByServices = new WeakMap();

function ensureRuntime(services) {
  if (!runtimesByServices.has(services)) runtimesByServices.set(services, createRuntime(services));
  return runtimesByServices.get(services);
}

/** `services` is the app's only access to the device; see app/services/createDeviceServices.js. */
export default function App({ services }) {
  const runtime = ensureRuntime(services);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <LaunchGate>
            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
              <RootStack />
              <ExportSheet />
            </ErrorBoundary>
          </LaunchGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
