import { createRoot } from "react-dom/client";
import Workbench from "./Workbench";

export function mountWorkbench() {
  createRoot(document.getElementById("root")).render(<Workbench />);
}
