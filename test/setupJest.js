jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// fireEvent does no hit testing, so the guard would only fire its timer outside act.
jest.mock("../app/components/common/DoubleTapGuard", () => () => null);

require("react-native-reanimated").setUpTests();
