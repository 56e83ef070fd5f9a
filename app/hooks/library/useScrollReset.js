import { useEffect, useRef } from "react";

/** Returns a ref for a FlashList, and scrolls that list to its start when `listKey` changes. */
export function useScrollReset(listKey) {
  const listRef = useRef(null);
  const previousKeyRef = useRef(listKey);

  useEffect(() => {
    if (listKey === previousKeyRef.current) return;
    previousKeyRef.current = listKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  return listRef;
}
