import { useState } from "react";

/** Returns a view's size, null until measured, and its `onLayout`. An equal size keeps its object. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    if (layout.width === size?.width && layout.height === size?.height) return;
    setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
