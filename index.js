import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./app/App";
import { createDeviceServices } from "./app/services/createDeviceServices";

// App hides the splash screen once stored data has loaded.
preventAutoHideAsync();

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
