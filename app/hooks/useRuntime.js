import { useContext } from "react";
import { RuntimeContext } from "../context/RuntimeContext";

export function useRuntime() {
  return useContext(RuntimeContext);
}
