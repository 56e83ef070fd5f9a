import { createContext } from "react";

/** Holds the result of createRuntime. It never changes: components subscribe to its stores. */
export const RuntimeContext = createContext(null);
