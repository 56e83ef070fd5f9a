import Slider from "@react-native-community/slider";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { RuntimeContext } from "../../context/RuntimeContext";
import { getAdjustment } from "../../utils/edit/adjustments";
import SliderRow from "./SliderRow";

let onCommit;
beforeEach(() => {
  onCommit = jest.fn();
  render(
    <RuntimeContext value={{ services: createFakeServices() }}>
      <SliderRow
        label="Exposure"
        range={getAdjustment("exposureEv")}
        value={1}
        onCommit={onCommit}
      />
    </RuntimeContext>,
  );
});

const emitEvent = (name, value) => act(() => screen.UNSAFE_getByType(Slider).props[name](value));

test("a drag commits once, on release, rounded to the step", () => {
  emitEvent("onSlidingStart", 1);
  emitEvent("onValueChange", 1.2);
  emitEvent("onValueChange", Math.fround(1.35));
  emitEvent("onSlidingComplete", Math.fround(1.35));
  expect(onCommit.mock.calls).toEqual([[1.35]]);
});

test("a change without a drag commits at once", () => {
  emitEvent("onValueChange", 1.05);
  expect(onCommit).toHaveBeenCalledWith(1.05);
});

test("a screen reader's increment commits", () => {
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(onCommit).toHaveBeenCalledWith(1.25);
});

test("tapping the value resets it", () => {
  fireEvent.press(screen.getByText("+1.00 EV"));
  expect(onCommit).toHaveBeenCalledWith(0);
});
