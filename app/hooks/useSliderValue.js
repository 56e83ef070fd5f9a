import { useRef, useState } from "react";
import { roundToStep } from "../utils/edit/rangeValues";
import { useRuntime } from "./useRuntime";

/** Returns the value to display and the Slider's event props. A drag commits once, on release. */
export function useSliderValue({ range, value, onDrag, onCommit }) {
  const { haptics } = useRuntime().services;
  const isDraggingRef = useRef(false);
  const [dragValue, setDragValue] = useState(null);

  function commitValue(rawValue) {
    const nextValue = roundToStep(rawValue, range);
    isDraggingRef.current = false;
    setDragValue(null);
    onDrag?.(nextValue);
    if (nextValue !== value) onCommit(nextValue);
  }

  function changeValue(rawValue) {
    // On Android a keyboard changes the value without starting or completing a drag.
    if (!isDraggingRef.current) {
      commitValue(rawValue);
      return;
    }
    const nextValue = roundToStep(rawValue, range);
    if (nextValue === range.defaultValue) haptics.playSelection();
    setDragValue(nextValue);
    onDrag?.(nextValue);
  }

  function startDrag() {
    isDraggingRef.current = true;
  }

  return {
    displayValue: dragValue ?? value,
    commitValue,
    sliderProps: {
      onSlidingStart: startDrag,
      onValueChange: changeValue,
      onSlidingComplete: commitValue,
    },
  };
}
