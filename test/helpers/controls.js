import { act, fireEvent, screen } from "@testing-library/react-native";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

/** Resolves once the control's handler has settled. */
export function pressControl(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name) {
  return pressControl("button", name);
}
