import { AppState } from "react-native";
import { subscribeToForeground } from "./system";

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("app state %s is reported as foreground: %s", (state, expected) => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(state);
  expect(listener).toHaveBeenCalledWith(expected);
});
