import { useRef } from "react";
import { useChangeEffect } from "./useChangeEffect";

/** Returns a ref for a FlashList, and scrolls that list to its start when `listKey` changes. */
export function useScrollReset(listKey) {
  const listRef = useRef(null);
  useChangeEffect(listKey, () => listRef.current?.scrollToOffset({ offset: 0, animated: false }));
  return listRef;
}
