import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import { startCodecWorker } from "./codec/codecClient";
import { devApi } from "./devApi";
import { interceptCalls } from "./device/serviceCalls";
import { matchNativeCanvas } from "./device/skiaCanvas";
import { syncSystemBars } from "./device/systemBars";
import { applyTextScale } from "./device/textScale";
import { registerFileServiceWorker } from "./files/registerFileServiceWorker";
import { runLaunchActions } from "./seed/launchActions";
import { browserServices } from "./services/browserServices";

export async function launchApp() {
  syncSystemBars();
  applyTextScale();
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    registerFileServiceWorker(),
    startCodecWorker().then(runLaunchActions),
  ]);

  // Skia's modules read the CanvasKit global when they are evaluated, so App cannot be imported.
  const App = require("../app/App").default;
  matchNativeCanvas();
  const services = interceptCalls(browserServices);
  registerRootComponent(() => <App services={services} />);
  window.printlightDev = devApi;
}
