import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ExportSheet from "./components/export/ExportSheet";
import LaunchGate from "./components/launch/LaunchGate";
import RenderErrorScreen from "./components/launch/RenderErrorScreen";
import { RuntimeContext } from "./context/RuntimeContext";
import { createRuntime } from "./operations/createRuntime";
import RootStack from "./RootStack";

/** `services` is the app's only access to the device; see app/services/createDeviceServices.js. */
export default function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));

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
