import { registerRootComponent } from "expo";
import App from "./app/App";
import { createDeviceServices } from "./app/services/createDeviceServices";

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
