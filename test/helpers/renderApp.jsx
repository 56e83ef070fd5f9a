import { render, screen } from "@testing-library/react-native";
import App from "../../app/App";
import { createFakeServices } from "../fakes/createFakeServices";

/** Renders the whole app and waits for the gallery. Returns `services`. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await screen.findByRole("button", { name: /^(Settings|Done)$/ });
  return services;
}
