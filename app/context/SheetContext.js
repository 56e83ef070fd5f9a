import { createContext } from "react";

/** Gives a SheetPage its SheetFrame's `{ dragGesture, dismissSheet }`. */
export const SheetContext = createContext(null);
