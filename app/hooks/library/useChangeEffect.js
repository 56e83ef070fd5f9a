import { useEffect, useEffectEvent, useRef } from "react";

/** Calls `onChange` after each render in which `value` changed, and not at mount. */
export function useChangeEffect(value, onChange) {
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (value === previousValueRef.current) return;
    previousValueRef.current = value;
    handleChange();
  }, [value]);
}
