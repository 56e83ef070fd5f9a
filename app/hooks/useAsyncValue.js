import { useEffect, useState } from "react";

/**
 * Returns `{ value, error }` of the promise that `loadValue` returns; both are undefined while it
 * is pending. `loadValue` must be memoized: it runs again whenever its identity changes.
 */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ loadValue, value }),
      (error) => isCurrent && setResult({ loadValue, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result.loadValue === loadValue ? result : {};
}
